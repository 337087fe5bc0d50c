import { AppError, toAppError } from '../../domain/errors';
import type { VideoDelivery } from '../../domain/ports/platform';
import type { StoredPath } from '../../domain/video';
import { getStoredFile, prepareDestination, removeEntry, type FileSystem } from './files/file-system';

export interface SystemDelivery {
  /** Asks for add-only access to the photo library, and resolves to whether the app has it. */
  requestAddPermission(): Promise<boolean>;
  /** The library reads the new item's date and location from the file's metadata. */
  addToLibrary(uri: string): Promise<void>;
  openShareSheet(uri: string): Promise<void>;
}

const CACHE_DIRECTORIES = { save: 'save', share: 'share' };
const RESERVED_FILE_NAME_CHARACTERS = /["*/:<>?\\|[\]^]/g;

export function createPhoneDelivery(fileSystem: FileSystem, system: SystemDelivery): VideoDelivery {
  const { Directory, File, cacheUri } = fileSystem;
  const clearCache = (directoryName: string) => removeEntry(new Directory(cacheUri, directoryName));
  Object.values(CACHE_DIRECTORIES).forEach(clearCache);

  /** Photos and the share sheet show a file's own name, which for an output is the id of its job. */
  async function createNamedCopy(path: StoredPath, directoryName: string, fileName: string): Promise<string> {
    const output = getStoredFile(fileSystem, path);
    if (!output.exists) throw new AppError('outputMissing', `No file at ${path}`);
    clearCache(directoryName);
    try {
      const copy = new File(cacheUri, directoryName, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '_'));
      await output.copy(prepareDestination(copy));
      return copy.uri;
    } catch {
      // On Android a copy takes real space. Without it the video is still delivered, under its stored name.
      clearCache(directoryName);
      return output.uri;
    }
  }

  return {
    saveTarget: 'photos',
    canShare: true,
    async saveVideo(path, fileName) {
      try {
        if (!(await system.requestAddPermission())) {
          throw new AppError('savePermissionDenied', 'Add-only access to the photo library was denied');
        }
        await system.addToLibrary(await createNamedCopy(path, CACHE_DIRECTORIES.save, fileName));
        return 'confirmed';
      } catch (error) {
        throw toAppError(error, 'saveFailed');
      } finally {
        clearCache(CACHE_DIRECTORIES.save);
      }
    },
    // An Android app may read the file after the sheet has closed, so the copy stays until the next share or launch.
    async shareVideo(path, fileName) {
      await system.openShareSheet(await createNamedCopy(path, CACHE_DIRECTORIES.share, fileName));
    },
  };
}
