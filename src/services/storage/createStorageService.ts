import type { TranslationKey } from '../../i18n/TranslationKey';
import type { KeyValueStore } from '../../platform/KeyValueStore';
import type { CancelTimer, Scheduler } from '../../platform/Scheduler';
import type { NoticeService } from '../notices/createNoticeService';
import { getRecordKey, loadRecord } from './loadRecord';
import { encodeEntries } from './recordEncoding';
import type { RecordDefinition, StorageService, StoredRecord } from './StorageService';

/** After the last delay, the next save of any record retries, so that an idle app runs no timer. */
const RETRY_DELAYS_MS = [1000, 5000, 30_000];
/** Longer than all retries together, so that only a new save repeats the notice. */
export const FAILURE_REPORT_INTERVAL_MS = 60_000;

interface RecordState {
  key: string;
  chunkCount: number;
  isRead: boolean;
  /** Set when the stored value must never be overwritten; it explains why to the user. */
  lockMessageKey?: TranslationKey;
  serializeData(): string;
}

interface Dependencies {
  keyValueStore: KeyValueStore;
  scheduler: Scheduler;
  notices: NoticeService;
}

export function createStorageService(dependencies: Dependencies): StorageService {
  const { keyValueStore, scheduler, notices } = dependencies;
  const dirtyRecords = new Set<RecordState>();
  let lastOperation: Promise<unknown> = Promise.resolve();
  let scheduledWrite: Promise<boolean> | undefined;
  let failureCount = 0;
  const failureReportTimesMs = new Map<RecordState, number>();
  let cancelRetry: CancelTimer | undefined;

  /** AsyncStorage merges concurrent reads, so one unreadable key would fail them all. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function reportError(messageKey: TranslationKey): void {
    notices.showNotice({ messageKey, isError: true });
  }

  function scheduleWrite(): Promise<boolean> {
    scheduledWrite ??= enqueueOperation(writeDirtyRecords);
    return scheduledWrite;
  }

  /** Reports the failure and restarts the retries, unless it only repeats a recent one. */
  function handleFailedWrite(records: readonly RecordState[]): void {
    const timeMs = scheduler.getTimeMs();
    const isUnreported = (record: RecordState): boolean =>
      timeMs - (failureReportTimesMs.get(record) ?? -Infinity) >= FAILURE_REPORT_INTERVAL_MS;
    if (records.some(isUnreported)) {
      for (const record of records) failureReportTimesMs.set(record, timeMs);
      reportError('storage.writeFailed');
      failureCount = 0;
    }
    const delayMs = RETRY_DELAYS_MS[failureCount++];
    if (delayMs !== undefined) cancelRetry = scheduler.startTimer(delayMs, scheduleWrite);
  }

  async function writeDirtyRecords(): Promise<boolean> {
    scheduledWrite = undefined;
    cancelRetry?.();
    const records = [...dirtyRecords];
    dirtyRecords.clear();
    try {
      const writes = records.map((record) => ({
        record,
        ...encodeEntries(record.key, record.serializeData(), record.chunkCount),
      }));
      await keyValueStore.writeEntries(writes.flatMap((write) => write.entries));
      for (const write of writes) write.record.chunkCount = write.chunkCount;
      failureReportTimesMs.clear();
      return true;
    } catch {
      for (const record of records) dirtyRecords.add(record);
      handleFailedWrite(records);
      return false;
    }
  }

  /** Moves `text` to a recovery key and empties the record's key in one write. */
  async function preserveDamagedText(record: RecordState, text: string): Promise<void> {
    const recoveryKey = `${record.key}/recovery/${scheduler.getTimeMs()}`;
    try {
      await keyValueStore.writeEntries([
        ...encodeEntries(recoveryKey, text, 0).entries,
        ...encodeEntries(record.key, '', record.chunkCount).entries,
      ]);
      reportError('storage.recordDamaged');
    } catch {
      record.lockMessageKey = 'storage.readFailed';
    }
  }

  function defineRecord<Data>(definition: RecordDefinition<Data>): StoredRecord<Data> {
    const { formatVersion, getData } = definition;
    const record: RecordState = {
      key: getRecordKey(definition.name),
      chunkCount: 0,
      isRead: false,
      serializeData: () => JSON.stringify({ formatVersion, data: getData() }),
    };
    const isWritable = (): boolean => record.isRead && !record.lockMessageKey;

    async function readData(): Promise<Data | undefined> {
      const result = await loadRecord(keyValueStore, definition);
      if ('chunkCount' in result) record.chunkCount = result.chunkCount;
      if (result.status === 'damaged') await preserveDamagedText(record, result.text);
      if (result.status === 'unreadable') record.lockMessageKey = 'storage.readFailed';
      if (result.status === 'newerVersion') record.lockMessageKey = 'storage.newerVersion';
      if (record.lockMessageKey) reportError(record.lockMessageKey);
      record.isRead = true;
      return result.status === 'loaded' ? result.data : undefined;
    }

    let hasReportedRefusedSave = false;
    function saveData(): Promise<boolean> {
      if (isWritable()) {
        dirtyRecords.add(record);
        return scheduleWrite();
      }
      if (record.lockMessageKey && !hasReportedRefusedSave) {
        hasReportedRefusedSave = true;
        reportError(record.lockMessageKey);
      }
      return Promise.resolve(false);
    }

    return { isWritable, saveData, readData: () => enqueueOperation(readData) };
  }

  async function waitUntilIdle(): Promise<void> {
    const operation = lastOperation;
    await operation;
    if (operation !== lastOperation) await waitUntilIdle();
  }

  return { defineRecord, waitUntilIdle };
}
