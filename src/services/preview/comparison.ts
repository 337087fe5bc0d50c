import type { RawFrame } from '../../domain/frame';
import { clamp, toCodedRect, toDisplayRect, type NormalizedRect } from '../../domain/geometry';
import type { Preview } from '../../domain/ports/video-engine';
import { toTimeRange } from '../../domain/trim';
import type { StoredPath, VideoInfo } from '../../domain/video';
import { cropFrame, normalizeRect, toPixelRect } from '../frames/crop-frame';
import { readInput, type EngineTask } from '../pipeline/engine-task';
import { NO_NEIGHBORS, type FrameWindowCache } from './frame-window';
import type { PreviewRequest } from './live-preview';
import { createPreview, type PreviewSide } from './preview-images';

/** Among five consecutive frames at 24, 25, 30 or 50 fps, one falls on the 60 fps grid. */
const SEARCH_NEIGHBORS = { before: 2, after: 2 };
/** Containers round timestamps, so a frame is looked up just after its start. */
const LOOKUP_DELAY_US = 2000;

/** Reads the same instant from a source and from its finished output. */
export async function renderComparison(
  task: EngineTask,
  frameWindows: FrameWindowCache,
  { sourceUri, settings, frameMs, cropRect }: PreviewRequest,
  outputUri: StoredPath,
): Promise<Preview> {
  const range = await readInput(task.media, sourceUri, (input) => input.alignRange(toTimeRange(settings)));
  const timeUs = clamp(frameMs * 1000, range.startUs, range.endUs - 1);
  const neighbors = settings.targetFps === 'original' ? NO_NEIGHBORS : SEARCH_NEIGHBORS;
  const source = await frameWindows.read(task, sourceUri, timeUs, neighbors);

  /** Time, in the output, of the output frame nearest to `frame`. */
  function getOutputTimeUs(frame: RawFrame): number {
    const offsetUs = frame.timestampUs - range.startUs;
    if (settings.targetFps === 'original') return offsetUs;
    const periodUs = 1e6 / settings.targetFps;
    return Math.round(Math.round(offsetUs / periodUs) * periodUs);
  }

  function getMismatchUs(frame: RawFrame): number {
    return Math.abs(range.startUs + getOutputTimeUs(frame) - frame.timestampUs);
  }

  const sourceFrame = source.frames
    .filter(({ timestampUs }) => timestampUs >= range.startUs && timestampUs < range.endUs)
    .reduce((best, frame) => (getMismatchUs(frame) < getMismatchUs(best) ? frame : best), source.center);
  const output = await frameWindows.read(task, outputUri, getOutputTimeUs(sourceFrame) + LOOKUP_DELAY_US);
  return createPreview(
    task,
    cropSide(sourceFrame, source.info, cropRect),
    cropSide(output.center, output.info, cropRect),
  );
}

function cropSide(frame: RawFrame, info: VideoInfo, cropRect: NormalizedRect): PreviewSide {
  const pixelRect = toPixelRect(toCodedRect(cropRect, info), frame, 2);
  return {
    frame: cropFrame(frame, pixelRect),
    info,
    rect: toDisplayRect(normalizeRect(pixelRect, frame), info),
  };
}
