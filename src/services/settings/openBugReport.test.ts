import { createDemoPlatform, startServices } from '../../../tests/support/startServices';
import { openBugReport } from './openBugReport';

async function reportBug(configureState = (_state) => {}) {
  const platform = createDemoPlatform();
  configureState(platform.systemInfo.state);
  const services = await startServices(platform);
  await openBugReport(services);
  const [mailtoUrl] = platform.systemInfo.state.openedMailtoUrls;
  return { url: mailtoUrl && new URL(mailtoUrl), notice: services.notices.store.getState().notice };
}

test('the draft holds a prompt and the app, Android and model versions only', async () => {
  const { url } = await reportBug();
  expect(url.searchParams.get('body').split('\r\n').filter(Boolean)).toEqual([
    'What did you do, and what happened?',
    'Foldtone 0.1.0-beta.1',
    'Android 16',
    'Example Phone 1',
  ]);
});

test('the recipient is empty while the configuration names none', async () => {
  expect((await reportBug()).url.pathname).toBe('');
});

test('the recipient is the configured address', async () => {
  const { url } = await reportBug(
    (state) => (state.buildInfo.bugReportEmail = 'bugs@example.test'),
  );
  expect(url.pathname).toBe('bugs@example.test');
});

test('a model name with URL syntax adds no mail header', async () => {
  const { url } = await reportBug((state) => (state.buildInfo.model = 'X&bcc=a@example.test'));
  expect([...url.searchParams.keys()]).toEqual(['subject', 'body']);
});

test('a phone without a mail app shows an error', async () => {
  const { notice } = await reportBug((state) => (state.hasMailApp = false));
  expect(notice.messageKey).toBe('settings.noMailApp');
});
