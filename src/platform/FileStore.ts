export interface PickedFile {
  /** Relative to its volume, such as `Music/Run.m3u`; null when the provider's ids are opaque. */
  path: string | null;
  /** 0 when the provider does not report it. */
  sizeBytes: number;
  /** Decodes as UTF-8. A byte order mark is kept, and each invalid sequence becomes U+FFFD. */
  readText(): Promise<string>;
}

export interface TextFile {
  /** One path segment. */
  fileName: string;
  mimeType: string;
  text: string;
}

/** Writes to a temporary file, so that a reader never sees partial content. */
export interface CacheFileWriter {
  /** `text` must not end inside a surrogate pair. */
  appendText(text: string): Promise<void>;
  /** Renames the temporary file over the cache file. */
  commitFile(): Promise<void>;
  /** Deletes the temporary file, if there is one. Never rejects. */
  discardFile(): Promise<void>;
}

export interface FileStore {
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /**
   * Opens the system's directory picker and creates `file` there; the system numbers a name that is
   * in use. Resolves to false when the user cancels.
   */
  exportFile(file: TextFile): Promise<boolean>;

  /** Starts an empty temporary file. Use one writer at a time for each `fileName`. */
  openCacheWriter(fileName: string): Promise<CacheFileWriter>;
  /** Resolves to null when the file is absent. The system may delete a cache file at any time. */
  getCacheModifiedTimeMs(fileName: string): Promise<number | null>;
  /**
   * Passes the text to `onChunk` in chunks of at most 64 KB, and awaits each call: yield to the
   * event loop there. Rejects when the file is absent or `onChunk` throws.
   */
  readCacheFile(fileName: string, onChunk: (text: string) => void | Promise<void>): Promise<void>;
}

export const CACHE_CHUNK_BYTES = 64 * 1024;
