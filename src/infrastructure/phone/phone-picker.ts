import { AppError } from '../../domain/errors';
import type { PickedVideo, VideoPicker } from '../../domain/ports/platform';
import { getExtension } from '../../domain/storage-paths';
import type { VideoOrigin } from '../../domain/video';
import {
  getStoredFile,
  prepareDestination,
  removeEntry,
  toWriteError,
  type FileSystem,
} from './files/file-system';

export interface PickedFile {
  uri: string;
  /** Undefined if the picker does not know the original's name. */
  fileName: string | undefined;
  /** True if the picker made this copy for the app, which then moves it instead of copying it again. */
  isTemporaryCopy: boolean;
}

/** Each picker resolves to null if the user dismisses it. */
export interface SystemPickers extends Record<VideoOrigin, () => Promise<PickedFile | null>> {
  sample(): Promise<PickedFile>;
}

/** expo-image-picker copies a video here, and leaves the copy behind if it then fails or the app is killed. */
const PHOTO_PICKER_CACHE_DIRECTORY = 'ImagePicker';
const PERMISSION_ERROR_CODE = /permission/i;

export function createPhonePicker(fileSystem: FileSystem, pickers: SystemPickers): VideoPicker {
  const clearPickerCache = () =>
    removeEntry(new fileSystem.Directory(fileSystem.cacheUri, PHOTO_PICKER_CACHE_DIRECTORY));
  clearPickerCache();

  return {
    async pickVideo(origin) {
      try {
        const pickedFile = await pickers[origin]();
        return pickedFile && toPickedVideo(fileSystem, pickedFile);
      } catch (error) {
        clearPickerCache();
        if (isPermissionError(error))
          throw new AppError('importPermissionDenied', error.message, { cause: error });
        throw toWriteError(fileSystem, error, 'unreadable');
      }
    },
    getSample: async () => toPickedVideo(fileSystem, await pickers.sample()),
  };
}

function toPickedVideo(fileSystem: FileSystem, { uri, fileName, isTemporaryCopy }: PickedFile): PickedVideo {
  return {
    fileName: fileName ?? `Video${getExtension(uri)}`,
    async copyTo(path) {
      const source = new fileSystem.File(uri);
      const destination = getStoredFile(fileSystem, path);
      try {
        prepareDestination(destination);
        await (isTemporaryCopy ? source.move(destination) : source.copy(destination));
      } catch (error) {
        // Classified first, while the partial copy still fills the disk.
        const appError = toWriteError(fileSystem, error, 'unreadable');
        removeEntry(destination);
        if (isTemporaryCopy) removeEntry(source);
        throw appError;
      }
    },
  };
}

function isPermissionError(error: unknown): error is Error {
  return error instanceof Error && 'code' in error && PERMISSION_ERROR_CODE.test(String(error.code));
}
