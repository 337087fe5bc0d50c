import type { FileStore } from '../../../domain/ports/files';
import { openFileReader, openFileWriter } from './file-access';
import { getStoredFile, removeEntry, type FileSystem } from './file-system';

export function createPhoneFileStore(fileSystem: FileSystem): FileStore {
  return {
    openReader: async (path) => openFileReader(fileSystem, getStoredFile(fileSystem, path)),
    openWriter: async (path) => openFileWriter(fileSystem, getStoredFile(fileSystem, path)),
    exists: async (path) => getStoredFile(fileSystem, path).exists,
    async list(directoryName) {
      const directory = new fileSystem.Directory(fileSystem.storageUri, directoryName);
      return directory.exists ? directory.list().map(({ name }) => `${directoryName}/${name}`) : [];
    },
    remove: async (path) => removeEntry(getStoredFile(fileSystem, path)),
    getFreeBytes: async () => fileSystem.getFreeBytes(),
    resolveUri: async (path) => getStoredFile(fileSystem, path).uri,
  };
}
