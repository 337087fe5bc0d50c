import type { EncoderPixelFormat, FrameBuffer, FrameTiming } from '../../domain/frame';
import type { Size } from '../../domain/geometry';
import type { Accuracy } from '../../domain/job';
import type { ComputeSession, ModelLoader, Tensor } from '../../domain/ports/compute';

/**
 * A 4:2:0 picture on the compute back end, in the source's own range and matrix. Values are code / 255 at
 * 8 bits and code / 1020 at 10, so that black, white and neutral chroma are equal at both depths.
 */
export interface TensorPicture {
  /** float32 [1, 1, height, width]. */
  luma: Tensor;
  /** float32 [1, 2, ceil(height / 2), ceil(width / 2)]. */
  chroma: Tensor;
}

export type TensorFrame = TensorPicture & FrameTiming;

export interface StageContext {
  session: ComputeSession;
  loadModel: ModelLoader;
  /** Luma size of the incoming frames. */
  size: Size;
  accuracy: Accuracy;
}

/**
 * Transforms a stream of frames. A stage owns the frames that it pulls, and its consumer owns those that it
 * yields. After an error or an early exit, disposing the session frees whatever is still held.
 */
export type FrameStage = (frames: AsyncIterable<TensorFrame>) => AsyncIterable<TensorFrame>;

/** The last step of the pipeline: resizes a picture and quantises it into host memory. */
export interface Upscaler {
  /** Enqueues all work before it returns, so the caller may release `picture` at once. Calls may overlap. */
  upscale(picture: TensorPicture, destination: FrameBuffer): Promise<void>;
}

export interface UpscalerOptions {
  outputSize: Size;
  /** Format of each `destination`, which comes from `allocateFrameBuffer`. */
  pixelFormat: EncoderPixelFormat;
}

export function retainPicture({ luma, chroma }: TensorPicture): TensorPicture {
  return { luma: luma.retain(), chroma: chroma.retain() };
}

export function releasePicture({ luma, chroma }: TensorPicture): void {
  luma.release();
  chroma.release();
}
