import type { ZodType } from 'zod';

export interface RecordDefinition<Data> {
  name: string;
  formatVersion: number;
  schema: ZodType<Data>;
  /** Called when a write starts, so that a retry stores the current state. */
  getData: () => Data;
}

export interface StoredRecord<Data> {
  /** Resolves to undefined when the record is absent, damaged or unreadable. Never rejects. */
  readData(): Promise<Data | undefined>;
  /**
   * Schedules a write. Records saved in the same synchronous run share one atomic write.
   * Resolves to false when the write fails or the record is not writable. Never rejects.
   */
  saveData(): Promise<boolean>;
  /** False before `readData` finishes, after a failed read, and for a newer format version. */
  isWritable(): boolean;
}

export interface StorageService {
  defineRecord<Data>(definition: RecordDefinition<Data>): StoredRecord<Data>;
  /** Resolves when no read or write is in flight or scheduled, other than a delayed retry. */
  waitUntilIdle(): Promise<void>;
}
