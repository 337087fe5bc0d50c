import type { Size } from '../../domain/geometry';
import type { Value } from '../../domain/graph/graph-builder';
import type { ComputeSession } from '../../domain/ports/compute';
import type { StripGraphBuilder, StripWindow } from '../tiling/strip-graph-builder';
import { planStrips, type StripPlan, type TilingOptions } from '../tiling/strips';
import { createResamplingFilter, type AxisMapping, type Kernel } from './resampling-filter';
import { addHorizontalResampling, addVerticalResampling } from './resampling-graph';

/** Enlarges a plane by a whole factor. */
export interface Enlarger {
  factor: number;
  /** Input pixels that it consumes on each side. */
  radius: number;
  /** Elements per input pixel in its largest tensor. */
  channelCount: number;
  /** `plane` holds the samples of `window`. */
  addToGraph(builder: StripGraphBuilder, plane: Value, window: StripWindow): Value;
}

/** How to resize luma or chroma: through `enlarger`, if there is one, then through `kernel` to `outputSize`. */
export interface PlaneResize {
  channelCount: number;
  inputSize: Size;
  outputSize: Size;
  horizontal: AxisMapping;
  vertical: AxisMapping;
  kernel: Kernel;
  enlarger?: Enlarger;
}

const NO_ENLARGER: Enlarger = { factor: 1, radius: 0, channelCount: 1, addToGraph: (_, plane) => plane };

/** Divides the output plane into strips. */
export function planResizeStrips(
  session: ComputeSession,
  resize: PlaneResize,
  tiling?: TilingOptions,
): StripPlan {
  const { channelCount, inputSize, outputSize, vertical, kernel, enlarger = NO_ENLARGER } = resize;
  const enlargerSamplesPerRow = enlarger.channelCount * inputSize.width * vertical.step;
  const constraints = {
    rowCount: outputSize.height,
    // At a whole scale, a strip then starts on an input row and needs no resampling.
    alignment: enlarger.factor,
    overlap: (enlarger.radius + kernel.radius) / vertical.step,
    bytesPerRow:
      Float32Array.BYTES_PER_ELEMENT * Math.max(enlargerSamplesPerRow, channelCount * outputSize.width),
  };
  // Without an enlarger, a strip is too little work to repay its round trip to a worker.
  return planStrips({ concurrency: resize.enlarger ? session.concurrency : 1 }, constraints, tiling);
}

/** Adds the input `plane`, and returns one strip of the resized plane. */
export function addResizedStrip(builder: StripGraphBuilder, resize: PlaneResize, plan: StripPlan): Value {
  const { channelCount, inputSize, outputSize, enlarger = NO_ENLARGER } = resize;
  const { factor, radius } = enlarger;
  const createFilter = ({ step, siting }: AxisMapping, length: number) =>
    createResamplingFilter(resize.kernel, { step: step * factor, siting }, length);

  const { tapCount, starts, weights } = createFilter(
    resize.vertical,
    plan.startRows.length * plan.stripHeight,
  );
  const strips = plan.startRows.map((startRow) => {
    const endRow = startRow + plan.stripHeight;
    const inputTop = Math.floor(starts[startRow]! / factor);
    return {
      inputTop,
      inputRowCount: Math.ceil((starts[endRow - 1]! + tapCount) / factor) - inputTop,
      filter: {
        tapCount,
        starts: starts.slice(startRow, endRow).map((start) => start - inputTop * factor),
        weights: weights.slice(startRow, endRow),
      },
    };
  });
  const inputRowCount = Math.max(...strips.map((strip) => strip.inputRowCount));

  const window = {
    left: -radius,
    tops: strips.map(({ inputTop }) => inputTop - radius),
    width: inputSize.width + 2 * radius,
    height: inputRowCount + 2 * radius,
  };
  const plane = builder.addWindow('plane', channelCount, inputSize, window);
  const enlarged = enlarger.addToGraph(builder, plane, window);
  const horizontalFilter = createFilter(resize.horizontal, outputSize.width);
  const widened = addHorizontalResampling(builder, enlarged, inputSize.width * factor, horizontalFilter);
  const verticalFilters = strips.map(({ filter }) => filter);
  return addVerticalResampling(builder, widened, inputRowCount * factor, verticalFilters);
}
