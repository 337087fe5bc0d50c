import {
  rotateSize,
  roundToEven,
  toCodedRect,
  toDisplayRect,
  type NormalizedRect,
} from '../../domain/geometry';
import { computeOutputSize } from '../../domain/output-size';
import type { EnhanceRequest, Preview } from '../../domain/ports/video-engine';
import { DENOISE_CONTEXT_FRAMES } from '../denoise/denoise-stage';
import { cropFrame, normalizeRect, toPixelRect } from '../frames/crop-frame';
import type { EngineTask } from '../pipeline/engine-task';
import { enhanceFrames } from '../pipeline/frame-pipeline';
import { NO_NEIGHBORS, type FrameWindowCache } from './frame-window';
import { createPreview } from './preview-images';

export interface PreviewRequest extends EnhanceRequest {
  frameMs: number;
  cropRect: NormalizedRect;
}

/** A multiple of 20 source pixels is an even number of output pixels at every scale step of 0.1. */
const CROP_ALIGNMENT = 20;
/** Keeps the networks' border effects outside the visible region. */
const CROP_MARGIN = 16;

/** Runs the export pipeline on the visible part of one frame. */
export async function renderLivePreview(
  task: EngineTask,
  frameWindows: FrameWindowCache,
  { sourceUri, settings, frameMs, cropRect }: PreviewRequest,
): Promise<Preview> {
  const { info, center, frames } = await frameWindows.read(
    task,
    sourceUri,
    frameMs * 1000,
    settings.denoise ? DENOISE_CONTEXT_FRAMES : NO_NEIGHBORS,
  );
  const pixelRect = toPixelRect(toCodedRect(cropRect, info), center, CROP_ALIGNMENT, CROP_MARGIN);
  const region = normalizeRect(pixelRect, center);
  const fullSize = rotateSize(computeOutputSize(info, settings, task.capability), info.rotationDeg);

  const crops = frames
    .filter(({ width, height }) => width === center.width && height === center.height)
    .map((frame) => cropFrame(frame, pixelRect));
  const size = { width: pixelRect.width, height: pixelRect.height };
  const context = { session: task.session, loadModel: task.loadModel, size, accuracy: settings.accuracy };
  const enhanced = await enhanceFrames(context, crops, {
    denoise: settings.denoise,
    targetFps: 'original',
    interlaced: info.interlaced,
    onlyTimestampUs: center.timestampUs,
    outputSize: {
      width: roundToEven(region.width * fullSize.width),
      height: roundToEven(region.height * fullSize.height),
    },
    pixelFormat: info.bitDepth === 10 ? 'I420P10' : 'I420',
  }).next();
  if (enhanced.done) throw new Error(`The pipeline returned no frame for timestamp ${center.timestampUs} us`);

  const rect = toDisplayRect(region, info);
  return createPreview(
    task,
    { frame: cropFrame(center, pixelRect), info, rect },
    { frame: enhanced.value, info: { ...info, interlaced: false }, rect },
  );
}
