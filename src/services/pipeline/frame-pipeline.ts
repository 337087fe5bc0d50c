import { allocateFrameBuffer, type FrameBuffer, type RawFrame } from '../../domain/frame';
import { clamp, countPixels, type Size } from '../../domain/geometry';
import type { JobSettings } from '../../domain/job';
import { createDenoiseStage } from '../denoise/denoise-stage';
import { createFrameUploader } from '../frames/frame-uploader';
import { createInterpolationStage } from '../interpolation/interpolation-stage';
import { createUpscaleStage } from '../upscale/upscale-stage';
import { createUpscaler } from '../upscale/upscaler';
import { releasePicture, type StageContext, type TensorFrame, type UpscalerOptions } from './stage';

export type FrameSource = AsyncIterable<RawFrame> | Iterable<RawFrame>;

export interface PipelineOptions extends UpscalerOptions, Pick<JobSettings, 'denoise' | 'targetFps'> {
  interlaced: boolean;
  /** If set, only the frame with this timestamp is output; the others serve as its temporal context. */
  onlyTimestampUs?: number;
}

/** Output pixels in flight at once: one 8K frame, which keeps a job of that size within the memory of a phone. */
const IN_FLIGHT_PIXEL_BUDGET = 7680 * 4320;

/** The stages hold several frames of each size as floats. 1080p in and 4K out stay under 1 GB. */
const UPSCALE_FIRST_PIXEL_BUDGET = 1920 * 1080 + 3840 * 2160;

/**
 * The one path from decoded frames to encoder input: upload, denoise, upscale and interpolate.
 * An output frame's `data` is valid until the next frame is requested.
 */
export async function* enhanceFrames(
  context: StageContext,
  source: FrameSource,
  options: PipelineOptions,
): AsyncGenerator<RawFrame> {
  const { denoise, targetFps, outputSize, onlyTimestampUs } = options;
  let { size } = context;
  let frames = uploadFrames(context, source, options.interlaced);
  if (denoise) frames = (await createDenoiseStage(context))(frames);
  if (targetFps !== 'original') {
    if (shouldUpscaleFirst(size, outputSize)) {
      frames = (await createUpscaleStage(context, outputSize))(frames);
      size = outputSize;
    }
    frames = (await createInterpolationStage({ ...context, size }, { targetFps }))(frames);
  }
  if (onlyTimestampUs !== undefined) frames = selectFrame(frames, onlyTimestampUs);
  yield* downloadFrames({ ...context, size }, frames, options);
}

/** The upscaler then runs on source frames only, and reads their aliasing before a warp has blurred it. */
function shouldUpscaleFirst(inputSize: Size, outputSize: Size): boolean {
  const [inputPixelCount, outputPixelCount] = [countPixels(inputSize), countPixels(outputSize)];
  return (
    outputPixelCount > inputPixelCount && inputPixelCount + outputPixelCount <= UPSCALE_FIRST_PIXEL_BUDGET
  );
}

async function* uploadFrames(
  { session, size }: StageContext,
  source: FrameSource,
  interlaced: boolean,
): AsyncIterable<TensorFrame> {
  const uploadFrame = createFrameUploader(session, { size, interlaced });
  for await (const frame of source) {
    yield { ...(await uploadFrame(frame)), timestampUs: frame.timestampUs, durationUs: frame.durationUs };
  }
}

async function* selectFrame(
  frames: AsyncIterable<TensorFrame>,
  timestampUs: number,
): AsyncIterable<TensorFrame> {
  for await (const frame of frames) {
    if (frame.timestampUs === timestampUs) return yield frame;
    releasePicture(frame);
  }
}

/** Resizes and downloads several frames at a time, so that decoding, compute and encoding overlap. */
async function* downloadFrames(
  context: StageContext,
  frames: AsyncIterable<TensorFrame>,
  { outputSize, pixelFormat }: UpscalerOptions,
): AsyncGenerator<RawFrame> {
  const upscaler = await createUpscaler(context, { outputSize, pixelFormat });
  const affordableFrameCount = Math.floor(IN_FLIGHT_PIXEL_BUDGET / countPixels(outputSize));
  const maxInFlight = clamp(affordableFrameCount, 1, 2 * context.session.concurrency + 1);
  const inFlight: Promise<RawFrame>[] = [];
  let freeBuffer: FrameBuffer | undefined;

  for await (const frame of frames) {
    const buffer = freeBuffer ?? allocateFrameBuffer(pixelFormat, outputSize);
    const output = { ...buffer, timestampUs: frame.timestampUs, durationUs: frame.durationUs };
    const pending = upscaler.upscale(frame, output).then(() => output);
    // A failure is thrown when the frame's turn comes; until then it must not count as unhandled.
    pending.catch(() => {});
    inFlight.push(pending);
    releasePicture(frame);

    if (inFlight.length === maxInFlight) {
      const oldest = await inFlight.shift()!;
      yield oldest;
      freeBuffer = oldest;
    }
  }
  for (const pending of inFlight) yield await pending;
}
