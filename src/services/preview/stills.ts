import { limitSize, rotateSize } from '../../domain/geometry';
import type { RgbaImage } from '../../domain/ports/files';
import type { VideoInput } from '../../domain/ports/media';
import type { StoredPath } from '../../domain/video';
import { readInput, type EngineTask } from '../pipeline/engine-task';
import { readFrameWindow } from './frame-window';
import { convertToRgba } from './rgba-conversion';

const THUMBNAIL_MAX_EDGE = 640;
/** Past a fade-in, yet near enough to the first key frame to decode quickly. */
const THUMBNAIL_TIME_MS = 500;

export function renderStills(
  task: EngineTask,
  uri: StoredPath,
  timesMs: number[],
  maxEdge: number,
): Promise<string[]> {
  return readInput(task.media, uri, async (input) => {
    const images: RgbaImage[] = [];
    // One at a time: a phone has few hardware decoder instances.
    for (const timeMs of timesMs) images.push(await renderStill(task, input, timeMs, maxEdge));
    return Promise.all(images.map((image) => task.images.createImage(image)));
  });
}

export function saveThumbnail(task: EngineTask, uri: StoredPath, thumbnailUri: StoredPath): Promise<void> {
  return readInput(task.media, uri, async (input) => {
    const timeMs = Math.min(THUMBNAIL_TIME_MS, input.info.durationMs / 2);
    await task.images.saveJpeg(await renderStill(task, input, timeMs, THUMBNAIL_MAX_EDGE), thumbnailUri);
  });
}

async function renderStill(
  task: EngineTask,
  input: VideoInput,
  timeMs: number,
  maxEdge: number,
): Promise<RgbaImage> {
  const { center, info } = await readFrameWindow(task, input, Math.round(timeMs * 1000));
  return convertToRgba(task.session, center, info, rotateSize(limitSize(info, maxEdge), info.rotationDeg));
}
