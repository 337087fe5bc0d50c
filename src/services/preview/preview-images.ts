import type { FrameBuffer } from '../../domain/frame';
import { countPixels, scaleSize, type NormalizedRect } from '../../domain/geometry';
import type { Preview } from '../../domain/ports/video-engine';
import type { VideoInfo } from '../../domain/video';
import type { EngineTask } from '../pipeline/engine-task';
import { convertToRgba } from './rgba-conversion';

export interface PreviewSide {
  frame: FrameBuffer;
  info: VideoInfo;
  rect: NormalizedRect;
}

/** More than a phone or tablet screen shows. A larger region is zoomed out, so it loses nothing visible. */
const MAX_IMAGE_PIXELS = 2560 * 1600;

export async function createPreview(
  task: EngineTask,
  original: PreviewSide,
  enhanced: PreviewSide,
): Promise<Preview> {
  const [originalImage, enhancedImage] = await Promise.all([
    convertSide(task, original),
    convertSide(task, enhanced),
  ]);
  return {
    original: { uri: await task.images.createImage(originalImage), rect: original.rect },
    enhanced: { uri: await task.images.createImage(enhancedImage), rect: enhanced.rect },
  };
}

function convertSide({ session }: EngineTask, { frame, info }: PreviewSide) {
  const divisor = Math.ceil(Math.sqrt(countPixels(frame) / MAX_IMAGE_PIXELS));
  return convertToRgba(session, frame, info, divisor === 1 ? frame : scaleSize(frame, 1 / divisor));
}
