import { createRange } from '../../onnx/shapes';
import { createStaticIndex, formatIndex, selectValue, unflattenIndex, type Index } from '../wgsl/indices';
import { COMPONENTS, formatLiteral, formatVector, VECTOR_WIDTH, type Operand } from '../wgsl/scalars';
import {
  cacheByWeights,
  countVectors,
  getBiasVector,
  getWeightVector,
  type ConvolutionLayer,
} from './convolution-layer';
import type { EmitContext, NchwIndices, Operation } from './operation';

/** Bounds the depth of an expression, which WGSL compilers limit. */
const MAX_TERM_COUNT = 16;

/** Straight-line code with the weights as literals, so that a small layer loads nothing but its input. */
export function createUnrolledConvolution(layer: ConvolutionLayer): Operation {
  return {
    reads: [layer.window.read],
    codeSize: layer.inputCount * layer.tapCount,
    needsStaticChannels: true,
    emit(context, indices) {
      const [batch, { offset: channel }, ...pixel] = indices as NchwIndices;
      const key = `${layer.name} ${[batch, ...pixel].map(formatIndex)}`;
      const sums = context.shader.memoize(key, () => emitPixel(context, layer, batch, pixel));
      return `${sums[Math.floor(channel / VECTOR_WIDTH)]}.${COMPONENTS[channel % VECTOR_WIDTH]}`;
    },
  };
}

/** Indexed by tap, output vector and input channel. */
const formatWeights = cacheByWeights((layer, type) =>
  createRange(layer.tapCount).map((tap) =>
    createRange(countVectors(layer.outputCount)).map((vector) =>
      createRange(layer.inputCount).map((input) =>
        formatVector(getWeightVector(layer, vector, input, tap), type),
      ),
    ),
  ),
);

/** Returns every output channel of one pixel, as vectors. Only the sums stay in registers from tap to tap. */
function emitPixel(
  { shader, floatType, read }: EmitContext,
  layer: ConvolutionLayer,
  batch: Index,
  outputPixel: Index[],
): Operand[] {
  const { input, window, inputCount, outputCount } = layer;
  const zero = formatLiteral(0, floatType);
  let sums = createRange(countVectors(outputCount)).map((vector) =>
    formatVector(getBiasVector(layer, vector), floatType),
  );
  formatWeights(layer, floatType).forEach((tapWeights, tap) => {
    const tapIndices = unflattenIndex(shader, createStaticIndex(tap), [window.height, window.width]);
    const { pixel, isInside } = window.locateTap(shader, outputPixel, tapIndices);
    for (let start = 0; start < inputCount; start += MAX_TERM_COUNT) {
      const samples = createRange(Math.min(MAX_TERM_COUNT, inputCount - start)).map((offset) =>
        selectValue(
          shader,
          isInside,
          () => read(input, [batch, createStaticIndex(start + offset), ...pixel]),
          zero,
        ),
      );
      sums = sums.map((sum, vector) => {
        const products = samples.map(
          (sample, offset) => `${tapWeights[vector]![start + offset]} * ${sample}`,
        );
        return shader.define(`${sum} + ${products.join(' + ')}`);
      });
    }
  });
  return sums;
}
