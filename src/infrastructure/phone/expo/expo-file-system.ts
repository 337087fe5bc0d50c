import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileSystem } from '../files/file-system';

export function createExpoFileSystem(): FileSystem {
  return {
    File,
    Directory,
    FileMode,
    storageUri: new Directory(Paths.document, 'library').uri,
    cacheUri: Paths.cache.uri,
    getFreeBytes: () => Paths.availableDiskSpace,
  };
}
