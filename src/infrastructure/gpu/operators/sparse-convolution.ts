import { createStaticIndex, selectValue, unflattenIndex } from '../wgsl/indices';
import { formatLiteral } from '../wgsl/scalars';
import { getWeight, type ConvolutionLayer } from './convolution-layer';
import type { NchwIndices, Operation } from './operation';

/** Scalar code for each output channel, without the zero weights: for grouped layers and fixed filters. */
export function createSparseConvolution(layer: ConvolutionLayer): Operation {
  const { input, window, groupCount, inputCount, outputCount, tapCount, weights, biases } = layer;
  return {
    reads: [window.read],
    codeSize: (2 * weights.filter((weight) => weight !== 0).length) / outputCount,
    needsStaticChannels: true,
    emit({ shader, floatType, read }, indices) {
      const [batch, { offset: output }, ...outputPixel] = indices as NchwIndices;
      const firstChannel = Math.floor((output * groupCount) / outputCount) * inputCount;
      let sum = formatLiteral(biases?.[output] ?? 0, floatType);
      for (let tap = 0; tap < tapCount; tap++) {
        for (let channel = 0; channel < inputCount; channel++) {
          const weight = getWeight(layer, output, channel, tap);
          if (weight === 0) continue;
          const tapIndices = unflattenIndex(shader, createStaticIndex(tap), [window.height, window.width]);
          const { pixel, isInside } = window.locateTap(shader, outputPixel, tapIndices);
          const emitSample = () => read(input, [batch, createStaticIndex(firstChannel + channel), ...pixel]);
          const sample = selectValue(shader, isInside, emitSample, formatLiteral(0, floatType));
          sum = shader.define(`${sum} + ${sample} * ${formatLiteral(weight, floatType)}`);
        }
      }
      return sum;
    },
  };
}
