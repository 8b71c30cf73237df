import type { SystemInfo } from '../../platform/SystemInfo';
import type { NoticeService } from '../notices/createNoticeService';
import type { SettingsService } from './createSettingsService';

interface Dependencies {
  notices: NoticeService;
  settings: SettingsService;
  systemInfo: SystemInfo;
}

/** Opens a mail draft that holds the app and device versions and nothing personal. */
export async function openBugReport({
  notices,
  settings,
  systemInfo,
}: Dependencies): Promise<void> {
  const { translate } = settings.store.getState().translator;
  const { appVersion, androidVersion, manufacturer, model, bugReportEmail } =
    systemInfo.getBuildInfo();
  const subject = translate('settings.bugReportSubject', { version: appVersion });
  const bodyLines = [
    translate('settings.bugReportPrompt'),
    '',
    '',
    `Foldtone ${appVersion}`,
    `Android ${androidVersion}`,
    `${manufacturer} ${model}`,
  ];
  const recipient = bugReportEmail.split('@').map(encodeURIComponent).join('@');
  const body = encodeURIComponent(bodyLines.join('\r\n'));
  const mailtoUrl = `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${body}`;

  if (!(await systemInfo.openMailDraft(mailtoUrl))) {
    notices.showNotice({ messageKey: 'settings.noMailApp', isError: true });
  }
}
