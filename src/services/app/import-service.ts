import { AppError } from '../../domain/errors';
import { createDefaultSettings, type Job } from '../../domain/job';
import { computeOutputSize, getMax8kScale, MIN_SCALE } from '../../domain/output-size';
import type { PickedVideo } from '../../domain/ports/platform';
import { DIRECTORIES, getExtension, removeExtension } from '../../domain/storage-paths';
import { getTrimMidpointMs } from '../../domain/trim';
import type { SourceVideo, VideoOrigin } from '../../domain/video';
import type { ServiceContext } from './context';
import { getOwnerLock, runLocked } from './locks';
import type { AppState } from './state';

export interface ImportService {
  /**
   * Opens the picker and resolves to the new draft's id, or to null if the picker is dismissed.
   * `onPicked` fires when copying starts. A failed import stores nothing.
   */
  importVideo(origin: VideoOrigin, onPicked?: () => void): Promise<string | null>;
  importSample(): Promise<string>;
}

export function createImportService({
  picker,
  device,
  engine,
  files,
  records,
  store,
}: ServiceContext): ImportService {
  function importPickedVideo(picked: PickedVideo, origin: VideoOrigin): Promise<string> {
    // A job and its source share one id, which also names all of their files.
    const id = device.createId();
    const uri = `${DIRECTORIES.sources}/${id}${getExtension(picked.fileName).toLowerCase()}`;
    const thumbnailUri = `${DIRECTORIES.thumbnails}/${id}.jpg`;
    return runLocked(device, getOwnerLock(id), async () => {
      try {
        await picked.copyTo(uri);
        const info = await engine.probe(uri);
        if (getMax8kScale(info) < MIN_SCALE) {
          throw new AppError('sourceTooLarge', `Source size ${info.width}x${info.height} exceeds 8K`);
        }
        await engine.saveThumbnail(uri, thumbnailUri);
        const source = { ...info, id, uri, origin, thumbnailUri, name: removeExtension(picked.fileName) };
        await records.add({ source, job: createDraft(source, store.getState()) });
        return id;
      } catch (error) {
        await Promise.all([files.remove(uri), files.remove(thumbnailUri)]);
        throw error;
      }
    });
  }

  return {
    async importVideo(origin, onPicked) {
      const picked = await picker.pickVideo(origin);
      if (!picked) return null;
      onPicked?.();
      return importPickedVideo(picked, origin);
    },
    importSample: async () => importPickedVideo(await picker.getSample(), 'files'),
  };
}

function createDraft(source: SourceVideo, { preferences, capability }: AppState): Job {
  const settings = createDefaultSettings(source.durationMs, preferences);
  const outputSize = computeOutputSize(source, settings, capability);
  const now = new Date().toISOString();
  return {
    ...settings,
    id: source.id,
    sourceId: source.id,
    state: 'draft',
    previewFrameMs: getTrimMidpointMs(settings),
    outWidth: outputSize.width,
    outHeight: outputSize.height,
    progress: 0,
    savedToPhotos: false,
    createdAt: now,
    updatedAt: now,
  };
}
