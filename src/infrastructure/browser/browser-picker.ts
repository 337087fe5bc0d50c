import { Asset } from 'expo-asset';
import sampleAsset from '../../../assets/sample/sample.mp4';
import type { PickedVideo, VideoPicker } from '../../domain/ports/platform';
import { fetchAsset } from './engine-urls';
import type { PrivateFileStore } from './private-file-store';

/** Some systems give these containers no video MIME type. */
const VIDEO_EXTENSIONS = '.mkv,.mov,.m4v,.ts,.mts,.m2ts,.3gp';

export function createBrowserPicker(files: PrivateFileStore): VideoPicker {
  function toPickedVideo(fileName: string, blob: Blob): PickedVideo {
    return {
      fileName,
      async copyTo(path) {
        await files.writeBlob(path, blob);
        // Storage that is not persistent may be evicted, outputs included.
        void navigator.storage.persist();
      },
    };
  }

  return {
    async pickVideo(origin) {
      // Phone browsers open the photo library only for a pure media filter.
      const file = await chooseFile(origin === 'photos' ? 'video/*' : `video/*,${VIDEO_EXTENSIONS}`);
      return file && toPickedVideo(file.name, file);
    },
    getSample: async () => toPickedVideo('Sample.mp4', await fetchAsset(Asset.fromModule(sampleAsset).uri)),
  };
}

function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
  // Safari fires no change event on a detached input.
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}
