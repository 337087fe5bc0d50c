import { toAppError } from '../../domain/errors';
import type { SaveOutcome, VideoDelivery } from '../../domain/ports/platform';
import { isDomException } from './dom-exception';
import type { PrivateFileStore } from './private-file-store';

declare global {
  interface Window {
    /** File System Access API; Chromium only. */
    showSaveFilePicker?(options: { suggestedName: string }): Promise<FileSystemFileHandle>;
  }
}

export function createBrowserDelivery(files: PrivateFileStore): VideoDelivery {
  return {
    saveTarget: 'download',
    canShare: navigator.canShare?.({ files: [new File([], 'video.mp4', { type: 'video/mp4' })] }) ?? false,

    async saveVideo(path, fileName, { needsConfirmation }): Promise<SaveOutcome> {
      if (!needsConfirmation || !window.showSaveFilePicker) {
        const href = await files.resolveUri(path);
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
        return 'unconfirmed';
      }
      try {
        const destination = await window.showSaveFilePicker({ suggestedName: fileName });
        await (await files.getFile(path)).stream().pipeTo(await destination.createWritable());
        return 'confirmed';
      } catch (error) {
        if (isDomException(error, 'AbortError')) return 'cancelled';
        throw toAppError(error, 'saveFailed');
      }
    },

    async shareVideo(path, fileName) {
      const file = await files.getFile(path);
      try {
        await navigator.share({ files: [new File([file], fileName, { type: file.type })] });
      } catch (error) {
        if (!isDomException(error, 'AbortError')) throw toAppError(error);
      }
    },
  };
}
