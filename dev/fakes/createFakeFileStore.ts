import { CACHE_CHUNK_BYTES, type FileStore, type TextFile } from '../../src/platform/FileStore';
import type { Scheduler } from '../../src/platform/Scheduler';

export interface FakePickedFile {
  path: string | null;
  content: string | Uint8Array;
  /** The size that the provider reports; defaults to the size of `content`. */
  sizeBytes?: number;
}

export interface FakeFileStore extends FileStore {
  /** What the user picks from now on; null cancels the file picker. */
  setPickedFile(file: FakePickedFile | null): void;
  setExportCancelled(isCancelled: boolean): void;
  setReadsFailing(isFailing: boolean): void;
  setWritesFailing(isFailing: boolean): void;
  exportedFiles: TextFile[];
  /** Committed files by name. A test may add, age or delete entries. */
  cacheFiles: Map<string, { text: string; modifiedTimeMs: number }>;
  /** The text of uncommitted files by name. */
  temporaryFiles: Map<string, string>;
}

function encodeContent(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

export function createFakeFileStore(clock: Pick<Scheduler, 'getTimeMs'>): FakeFileStore {
  const exportedFiles: FakeFileStore['exportedFiles'] = [];
  const cacheFiles: FakeFileStore['cacheFiles'] = new Map();
  const temporaryFiles: FakeFileStore['temporaryFiles'] = new Map();
  let pickedFile: FakePickedFile | null = null;
  let isExportCancelled = false;
  let areReadsFailing = false;
  let areWritesFailing = false;

  function assertReadable(): void {
    if (areReadsFailing) throw new Error('EIO: read failed');
  }

  function assertWritable(fileName: string): void {
    if (/[/\\]/.test(fileName)) throw new Error(`fileName=${fileName} is not one path segment`);
    if (areWritesFailing) throw new Error(`ENOSPC: no space left for fileName=${fileName}`);
  }

  function getTemporaryText(fileName: string): string {
    assertWritable(fileName);
    const text = temporaryFiles.get(fileName);
    if (text === undefined) throw new Error(`ENOENT: no temporary file for fileName=${fileName}`);
    return text;
  }

  return {
    exportedFiles,
    cacheFiles,
    temporaryFiles,
    setPickedFile: (file) => void (pickedFile = file),
    setExportCancelled: (isCancelled) => void (isExportCancelled = isCancelled),
    setReadsFailing: (isFailing) => void (areReadsFailing = isFailing),
    setWritesFailing: (isFailing) => void (areWritesFailing = isFailing),

    async pickFile() {
      if (!pickedFile) return null;
      const bytes = encodeContent(pickedFile.content);
      return {
        path: pickedFile.path,
        sizeBytes: pickedFile.sizeBytes ?? bytes.length,
        async readText() {
          assertReadable();
          return new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
        },
      };
    },

    async exportFile(file) {
      if (isExportCancelled) return false;
      assertWritable(file.fileName);
      exportedFiles.push(file);
      return true;
    },

    async openCacheWriter(fileName) {
      assertWritable(fileName);
      temporaryFiles.set(fileName, '');
      return {
        async appendText(text) {
          temporaryFiles.set(fileName, getTemporaryText(fileName) + text);
        },
        async commitFile() {
          const text = getTemporaryText(fileName);
          cacheFiles.set(fileName, { text, modifiedTimeMs: clock.getTimeMs() });
          temporaryFiles.delete(fileName);
        },
        async discardFile() {
          temporaryFiles.delete(fileName);
        },
      };
    },

    getCacheModifiedTimeMs: async (fileName) => cacheFiles.get(fileName)?.modifiedTimeMs ?? null,

    async readCacheFile(fileName, onChunk) {
      assertReadable();
      const file = cacheFiles.get(fileName);
      if (!file) throw new Error(`ENOENT: no cache file with fileName=${fileName}`);
      const bytes = encodeContent(file.text);
      const decoder = new TextDecoder();
      for (let offset = 0; offset < bytes.length; offset += CACHE_CHUNK_BYTES) {
        const chunk = bytes.subarray(offset, offset + CACHE_CHUNK_BYTES);
        await onChunk(decoder.decode(chunk, { stream: true }));
      }
    },
  };
}
