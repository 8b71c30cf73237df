import { File, FileMode, Paths } from 'expo-file-system';

import { CACHE_CHUNK_BYTES, type CacheFileWriter, type FileStore } from '../FileStore';
import { pickDirectory } from './pickDirectory';

const STORAGE_DOCUMENT_URI =
  /^content:\/\/com\.android\.externalstorage\.documents\/document\/(.+)/;

/** The external storage provider's document ids have the form `volumeId:relativePath`. */
function getDocumentPath(uri: string): string | null {
  const encodedId = STORAGE_DOCUMENT_URI.exec(uri)?.[1];
  if (!encodedId) return null;
  const documentId = decodeURIComponent(encodedId);
  return documentId.slice(documentId.indexOf(':') + 1);
}

function deleteIncompleteFile(file: File): void {
  try {
    file.delete();
  } catch {
    // The file is absent or its volume is gone. The caller reports the failure that led here.
  }
}

async function openCacheWriter(fileName: string): Promise<CacheFileWriter> {
  // `move` changes the URI of the object that it is called on, so each step takes a new object.
  const getTemporaryFile = (): File => new File(Paths.cache, `${fileName}.tmp`);
  getTemporaryFile().create({ overwrite: true });
  return {
    async appendText(text) {
      const file = getTemporaryFile();
      // `write` would recreate a file that the system has evicted, without its earlier chunks.
      if (!file.exists) throw new Error(`The temporary file for fileName=${fileName} is gone`);
      file.write(text, { append: true });
    },
    commitFile: () => getTemporaryFile().move(new File(Paths.cache, fileName), { overwrite: true }),
    discardFile: async () => deleteIncompleteFile(getTemporaryFile()),
  };
}

export function createAndroidFileStore(): FileStore {
  return {
    openCacheWriter,

    async pickFile() {
      // Providers disagree on the MIME types of M3U and JSON files, so a filter would hide some.
      const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
      if (!file) return null;
      return {
        path: getDocumentPath(file.uri),
        sizeBytes: file.size ?? 0,
        readText: () => file.text(),
      };
    },

    async exportFile({ fileName, mimeType, text }) {
      const directory = await pickDirectory();
      if (!directory) return false;
      const file = directory.createFile(fileName, mimeType);
      try {
        file.write(text);
      } catch (error) {
        deleteIncompleteFile(file);
        throw error;
      }
      return true;
    },

    async getCacheModifiedTimeMs(fileName) {
      const file = new File(Paths.cache, fileName);
      return file.exists ? file.lastModified : null;
    },

    async readCacheFile(fileName, onChunk) {
      const handle = new File(Paths.cache, fileName).open(FileMode.ReadOnly);
      const decoder = new TextDecoder();
      try {
        let bytes = handle.readBytes(CACHE_CHUNK_BYTES);
        while (bytes.length > 0) {
          await onChunk(decoder.decode(bytes, { stream: true }));
          bytes = handle.readBytes(CACHE_CHUNK_BYTES);
        }
      } finally {
        handle.close();
      }
    },
  };
}
