import { getChromaSize } from '../../domain/frame';
import type { Size } from '../../domain/geometry';
import type { StageContext, TensorPicture } from '../pipeline/stage';
import { CHROMA_SITING, createGuidedChromaEnlarger } from './guided-chroma';
import type { PlaneResize } from './plane-graph';
import { CATMULL_ROM, LANCZOS_3 } from './resampling-filter';
import { loadUpscaleNetwork } from './upscale-network';

const CENTERED = 0.5;

/** How pictures of `context.size` reach `outputSize`: luma through a network, chroma guided by luma. */
export async function planPictureResize(
  context: StageContext,
  outputSize: Size,
): Promise<Record<keyof TensorPicture, PlaneResize>> {
  const { size } = context;
  const horizontalStep = getSamplingStep(size.width, outputSize.width);
  const verticalStep = getSamplingStep(size.height, outputSize.height);
  const scale = 1 / Math.min(horizontalStep, verticalStep);

  const luma: PlaneResize = {
    channelCount: 1,
    inputSize: size,
    outputSize,
    horizontal: { step: horizontalStep, siting: CENTERED },
    vertical: { step: verticalStep, siting: CENTERED },
    kernel: LANCZOS_3,
    enlarger: scale > 1 ? await loadUpscaleNetwork(context, scale) : undefined,
  };
  const chroma: PlaneResize = {
    channelCount: 2,
    inputSize: getChromaSize(size),
    outputSize: getChromaSize(outputSize),
    horizontal: { step: horizontalStep, siting: CHROMA_SITING.horizontal },
    vertical: { step: verticalStep, siting: CHROMA_SITING.vertical },
    kernel: CATMULL_ROM,
    enlarger: scale > 1 ? createGuidedChromaEnlarger(size) : undefined,
  };
  return { luma, chroma };
}

/** Input pixels per output pixel. An odd length that was only rounded down to even is cropped, not resampled. */
function getSamplingStep(inputLength: number, outputLength: number): number {
  return inputLength - 1 === outputLength ? 1 : inputLength / outputLength;
}
