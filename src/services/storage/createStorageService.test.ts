import fc from 'fast-check';
import { z } from 'zod';

import { createFakeKeyValueStore } from '../../../dev/fakes/createFakeKeyValueStore';
import { createFakeScheduler } from '../../../dev/fakes/createFakeScheduler';
import { createNoticeService } from '../notices/createNoticeService';
import { createStorageService, FAILURE_REPORT_INTERVAL_MS } from './createStorageService';
import { MAX_CHUNK_LENGTH, splitIntoChunks } from './recordEncoding';

function createSubject(values = new Map()) {
  const keyValueStore = createFakeKeyValueStore(values);
  const scheduler = createFakeScheduler();
  const notices = createNoticeService();
  const storage = createStorageService({ keyValueStore, scheduler, notices });
  const state = { first: '', second: '' };
  const [first, second] = ['first', 'second'].map((name) =>
    storage.defineRecord({
      name,
      formatVersion: 1,
      schema: z.string(),
      getData: () => state[name],
    }),
  );
  const getMessageKey = () => notices.store.getState().notice?.messageKey;
  const saveFirst = (text) => {
    state.first = text;
    return first.saveData();
  };
  return {
    keyValueStore,
    scheduler,
    notices,
    storage,
    values,
    first,
    second,
    saveFirst,
    getMessageKey,
  };
}

async function createRestoredSubject(values?) {
  const subject = createSubject(values);
  await Promise.all([subject.first.readData(), subject.second.readData()]);
  return subject;
}

const readAfterRestart = ({ values }) => createSubject(values).first.readData();

test('a 6 MB record reads back whole after a restart', async () => {
  const subject = await createRestoredSubject();
  const text = '音🎵'.repeat(900_000);
  await subject.saveFirst(text);
  expect((await readAfterRestart(subject)) === text).toBe(true);
});

test('splitIntoChunks keeps a surrogate pair at the chunk boundary together', () => {
  const chunks = splitIntoChunks(`${'a'.repeat(MAX_CHUNK_LENGTH - 1)}🎵`);
  expect(chunks[1]).toBe('🎵');
});

test('a record that shrinks leaves no text in its old chunks', async () => {
  const subject = await createRestoredSubject();
  await subject.saveFirst('a'.repeat(MAX_CHUNK_LENGTH * 3));
  await subject.saveFirst('short');
  expect([...subject.values.values()].join('')).toBe('{"formatVersion":1,"data":"short"}');
});

test('records saved in one synchronous run share one write', async () => {
  const { first, second, keyValueStore } = await createRestoredSubject();
  await Promise.all([first.saveData(), second.saveData()]);
  expect(keyValueStore.getWriteCount()).toBe(1);
});

test('a save before the read writes nothing', async () => {
  const { saveFirst, values } = createSubject();
  expect(await saveFirst('early')).toBe(false);
  expect(values.size).toBe(0);
});

test('a failed write shows an error', async () => {
  const subject = await createRestoredSubject();
  subject.keyValueStore.setWritesFailing(true);
  await subject.saveFirst('text');
  expect(subject.getMessageKey()).toBe('storage.writeFailed');
});

test('the retry of a failed write stores the latest state', async () => {
  const subject = await createRestoredSubject();
  subject.keyValueStore.setWritesFailing(true);
  await subject.saveFirst('old');
  await subject.saveFirst('latest');
  subject.keyValueStore.setWritesFailing(false);
  await subject.scheduler.advanceTime(5000);
  expect(await readAfterRestart(subject)).toBe('latest');
});

test('after the last retry fails, saving another record stores the failed one too', async () => {
  const subject = await createRestoredSubject();
  subject.keyValueStore.setWritesFailing(true);
  await subject.saveFirst('text');
  await subject.scheduler.advanceTime(60_000);
  subject.keyValueStore.setWritesFailing(false);
  await subject.second.saveData();
  expect(await readAfterRestart(subject)).toBe('text');
});

test('a damaged record is reported and kept under a recovery key', async () => {
  const subject = await createRestoredSubject(new Map([['foldtone/first', '{"formatVer']]));
  await subject.saveFirst('new');
  const recovery = [...subject.values].find(([key]) => key.includes('/recovery/'));
  expect(recovery[1]).toBe('{"formatVer');
  expect(subject.getMessageKey()).toBe('storage.recordDamaged');
});

test('a damaged record that cannot be preserved is never overwritten', async () => {
  const subject = createSubject(new Map([['foldtone/first', 'damaged']]));
  subject.keyValueStore.setWritesFailing(true);
  await subject.first.readData();
  subject.keyValueStore.setWritesFailing(false);
  await subject.saveFirst('new');
  expect(subject.values.get('foldtone/first')).toBe('damaged');
});

test('a record of a newer format version is reported and never overwritten', async () => {
  const storedText = '{"formatVersion":2,"data":[]}';
  const subject = await createRestoredSubject(new Map([['foldtone/first', storedText]]));
  await subject.saveFirst('new');
  expect(subject.values.get('foldtone/first')).toBe(storedText);
  expect(subject.getMessageKey()).toBe('storage.newerVersion');
});

test('an unreadable record is never overwritten', async () => {
  const subject = createSubject(new Map([['foldtone/first', 'original']]));
  subject.keyValueStore.unreadableKeys.add('foldtone/first');
  await subject.first.readData();
  await subject.saveFirst('new');
  expect(subject.values.get('foldtone/first')).toBe('original');
});

test('an unreadable record does not prevent another from loading', async () => {
  const subject = createSubject(new Map([['foldtone/second', '{"formatVersion":1,"data":"b"}']]));
  subject.keyValueStore.unreadableKeys.add('foldtone/first');
  const results = await Promise.all([subject.first.readData(), subject.second.readData()]);
  expect(results).toEqual([undefined, 'b']);
});

test('any stored text either loads or is reported and still present', async () => {
  const storedText = fc.oneof(
    fc.string({ minLength: 1 }),
    fc.json(),
    fc.record({ chunkCount: fc.integer() }).map(JSON.stringify),
    fc.record({ formatVersion: fc.integer(), data: fc.jsonValue() }).map(JSON.stringify),
  );
  await fc.assert(
    fc.asyncProperty(storedText, async (text) => {
      const subject = createSubject(new Map([['foldtone/first', text]]));
      const data = await subject.first.readData();
      expect(data ?? subject.getMessageKey()).toBeDefined();
      expect([...subject.values.values()]).toContain(text);
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe('after a failed write', () => {
  let subject;
  beforeEach(async () => {
    subject = await createRestoredSubject();
    subject.keyValueStore.setWritesFailing(true);
    await subject.saveFirst('old');
    subject.notices.store.setState({ notice: null });
  });

  it('the failed retries show no further notice', async () => {
    await subject.scheduler.advanceTime(FAILURE_REPORT_INTERVAL_MS);
    expect(subject.getMessageKey()).toBeUndefined();
  });

  it('a failed save of another record shows the notice again', async () => {
    await subject.second.saveData();
    expect(subject.getMessageKey()).toBe('storage.writeFailed');
  });

  it('a later failed save of the same record shows the notice again and is retried', async () => {
    await subject.scheduler.advanceTime(FAILURE_REPORT_INTERVAL_MS);
    await subject.saveFirst('new');
    expect(subject.getMessageKey()).toBe('storage.writeFailed');
    subject.keyValueStore.setWritesFailing(false);
    await subject.scheduler.advanceTime(1000);
    expect(await readAfterRestart(subject)).toBe('new');
  });
});

test('a schema that throws does not block later writes', async () => {
  const subject = await createRestoredSubject(
    new Map([['foldtone/third', '{"formatVersion":1,"data":"{"}']]),
  );
  const schema = z.string().transform((text) => JSON.parse(text));
  const third = subject.storage.defineRecord({ name: 'third', formatVersion: 1, schema });
  await expect(third.readData()).rejects.toThrow();
  expect(await subject.saveFirst('new')).toBe(true);
});
