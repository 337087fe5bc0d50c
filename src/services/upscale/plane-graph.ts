import type { Size } from '../../domain/geometry';
import type { Value } from '../../domain/graph/graph-builder';
import type { StripGraphBuilder } from '../tiling/strip-graph-builder';
import type { StripConstraints, StripPlan } from '../tiling/strips';
import { createResamplingFilter, type AxisMapping, type Kernel } from './resampling-filter';
import { addHorizontalResampling, addVerticalResampling } from './resampling-graph';
import type { UpscaleNetwork } from './upscale-network';

/** How to resize luma or chroma: through `network`, if there is one, then through `kernel` to `outputSize`. */
export interface PlaneResize {
  channelCount: number;
  inputSize: Size;
  outputSize: Size;
  horizontal: AxisMapping;
  vertical: AxisMapping;
  kernel: Kernel;
  network?: UpscaleNetwork;
}

const NO_NETWORK: UpscaleNetwork = { factor: 1, radius: 0, channelCount: 1, addToGraph: (_, plane) => plane };

/** Constraints on strips of the output plane. */
export function getStripConstraints(resize: PlaneResize): StripConstraints {
  const { channelCount, inputSize, outputSize, vertical, kernel, network = NO_NETWORK } = resize;
  const networkSamplesPerRow = network.channelCount * inputSize.width * vertical.step;
  return {
    rowCount: outputSize.height,
    // At a whole scale, a strip then starts on an input row and needs no resampling.
    alignment: network.factor,
    overlap: (network.radius + kernel.radius) / vertical.step,
    bytesPerRow:
      Float32Array.BYTES_PER_ELEMENT * channelCount * Math.max(networkSamplesPerRow, outputSize.width),
  };
}

/** Adds the input `plane`, and returns one strip of the resized plane. */
export function addResizedStrip(builder: StripGraphBuilder, resize: PlaneResize, plan: StripPlan): Value {
  const { channelCount, inputSize, outputSize, network = NO_NETWORK } = resize;
  const { factor, radius } = network;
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

  const window = builder.addWindow('plane', channelCount, inputSize, {
    left: -radius,
    tops: strips.map(({ inputTop }) => inputTop - radius),
    width: inputSize.width + 2 * radius,
    height: inputRowCount + 2 * radius,
  });
  const enlarged = network.addToGraph(builder, window);
  const horizontalFilter = createFilter(resize.horizontal, outputSize.width);
  const widened = addHorizontalResampling(builder, enlarged, inputSize.width * factor, horizontalFilter);
  const verticalFilters = strips.map(({ filter }) => filter);
  return addVerticalResampling(builder, widened, inputRowCount * factor, verticalFilters);
}
