import type { FrameTiming } from '../../domain/frame';
import { countPixels } from '../../domain/geometry';
import { releasePicture, type FrameStage, type StageContext, type TensorFrame } from '../pipeline/stage';
import type { TilingOptions } from '../tiling/strips';
import { createFrameDenoiser } from './frame-denoiser';
import { createMotionEstimator, type AnalyzedPicture } from './motion-estimator';

/** The most neighbours that any accuracy level reads. */
export const DENOISE_CONTEXT_FRAMES = { before: 2, after: 2 };

/** The order in which the models take their neighbours. A model may take only the first two. */
const NEIGHBOR_OFFSETS = [-1, 1, -2, 2];
/** Larger frames pass their nearest neighbours twice, because holding one 4K frame costs 58 MB. */
const MAX_WIDE_WINDOW_PIXELS = 2560 * 1440;

/**
 * Denoises each frame with its motion-compensated neighbours. Only source frames are read, never earlier
 * results, so an error cannot persist as a trail.
 */
export async function createDenoiseStage(context: StageContext, tiling?: TilingOptions): Promise<FrameStage> {
  const [motion, denoiser] = await Promise.all([
    createMotionEstimator(context),
    createFrameDenoiser(context, tiling),
  ]);
  const modelOffsets = NEIGHBOR_OFFSETS.slice(0, denoiser.neighborCount);
  const offsets =
    countPixels(context.size) > MAX_WIDE_WINDOW_PIXELS ? modelOffsets.map(Math.sign) : modelOffsets;
  const temporalRadius = Math.max(...offsets);

  function denoiseFrame(window: (AnalyzedPicture & FrameTiming)[], index: number): TensorFrame {
    const current = window[index]!;
    const neighbors = offsets.map((offset) => {
      // The models are trained with these substitutes for the frames beyond a clip's ends.
      const picture = window[index + offset] ?? window[index - offset] ?? current;
      return { picture, flow: motion.estimateFlow(current, picture) };
    });
    const denoised = denoiser.denoise(current, neighbors);
    for (const { flow } of neighbors) flow.release();
    return { ...denoised, timestampUs: current.timestampUs, durationUs: current.durationUs };
  }

  return async function* (frames) {
    const window: (AnalyzedPicture & FrameTiming)[] = [];
    let nextIndex = 0;
    for await (const frame of frames) {
      window.push({ ...frame, reducedLuma: motion.reduceLuma(frame.luma) });
      if (nextIndex + temporalRadius < window.length) yield denoiseFrame(window, nextIndex++);
      if (nextIndex > temporalRadius) {
        releaseAnalyzedPicture(window.shift()!);
        nextIndex--;
      }
    }
    while (nextIndex < window.length) yield denoiseFrame(window, nextIndex++);
    window.forEach(releaseAnalyzedPicture);
  };
}

function releaseAnalyzedPicture(picture: AnalyzedPicture): void {
  releasePicture(picture);
  picture.reducedLuma.release();
}
