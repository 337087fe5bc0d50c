import { createRange } from '../../onnx/shapes';
import { encodeFloat16 } from '../wgsl/float16';
import {
  createDynamicIndex,
  createStaticIndex,
  divideIndex,
  formatIndex,
  selectValue,
  transformIndex,
  type Index,
} from '../wgsl/indices';
import { COMPONENTS, formatLiteral, VECTOR_WIDTH, type Operand } from '../wgsl/scalars';
import type { BufferDescription, ShaderBuilder } from '../wgsl/shader-builder';
import {
  cacheByWeights,
  countVectors,
  getBiasVector,
  getWeightVector,
  type ConvolutionLayer,
} from './convolution-layer';
import type { EmitContext, NchwIndices, Operation } from './operation';

/**
 * The register block: 2×2 pixels by 2 output vectors. It does 128 multiply-adds for 12 vector loads, and its
 * 32 sums fit the 64 registers of a Mali thread.
 */
const BLOCK_SIZE = 2;
const BLOCK_VECTOR_COUNT = 2;
const BLOCK_CHANNEL_COUNT = BLOCK_VECTOR_COUNT * VECTOR_WIDTH;

/** Loops over taps and input channels with the weights in a buffer, so that the code stays small for any layer. */
export function createLoopedConvolution(layer: ConvolutionLayer): Operation {
  return {
    reads: [{ value: layer.input, pattern: 'repeated' }],
    codeSize: 2 * VECTOR_WIDTH,
    work: layer.inputCount * layer.tapCount,
    needsStaticChannels: true,
    blockSize: BLOCK_SIZE,
    channelBlockSize: BLOCK_CHANNEL_COUNT,
    bindsWeights: true,
    emit(context, indices) {
      const [batch, channel, row, column] = indices as NchwIndices;
      const rowPhase = row.offset % BLOCK_SIZE;
      const columnPhase = column.offset % BLOCK_SIZE;
      const channelPhase = channel.offset % BLOCK_CHANNEL_COUNT;
      const origin: NchwIndices = [
        batch,
        transformIndex(channel, 1, -channelPhase),
        transformIndex(row, 1, -rowPhase),
        transformIndex(column, 1, -columnPhase),
      ];
      const sums = context.shader.memoize(`${layer.name} ${origin.map(formatIndex)}`, () =>
        emitBlock(context, layer, origin),
      );
      const sum = sums[Math.floor(channelPhase / VECTOR_WIDTH)]![rowPhase * BLOCK_SIZE + columnPhase];
      return `${sum}.${COMPONENTS[channelPhase % VECTOR_WIDTH]}`;
    },
  };
}

/**
 * For each output vector: a 4×4 matrix whose columns are the bias, then one for each tap and input vector, whose
 * columns are input channels. No trained number is in the source, so layers of equal shape share a pipeline.
 */
const packWeights = cacheByWeights((layer, type): BufferDescription => {
  const values: number[] = [];
  const paddedInputCount = countVectors(layer.inputCount) * VECTOR_WIDTH;
  for (let vector = 0; vector < countVectors(layer.outputCount); vector++) {
    for (let column = 0; column < VECTOR_WIDTH; column++) values.push(...getBiasVector(layer, vector));
    for (let tap = 0; tap < layer.tapCount; tap++) {
      for (let input = 0; input < paddedInputCount; input++)
        values.push(...getWeightVector(layer, vector, input, tap));
    }
  }
  const data = type === 'f16' ? Uint16Array.from(values, encodeFloat16) : new Float32Array(values);
  return {
    label: `${layer.name} weights`,
    byteLength: data.byteLength,
    elementType: `mat4x4<${type}>`,
    data,
  };
});

/** Returns the sums of the block at `origin`, indexed by output vector and pixel. */
function emitBlock(
  { shader, floatType, read }: EmitContext,
  layer: ConvolutionLayer,
  origin: NchwIndices,
): Operand[][] {
  const { input, window, outputCount, tapCount } = layer;
  const [batch, firstChannel, row, column] = origin;
  const inputVectorCount = countVectors(layer.inputCount);
  const firstVector = divideIndex(shader, firstChannel, VECTOR_WIDTH).quotient;
  const vectorCount = Math.min(BLOCK_VECTOR_COUNT, countVectors(outputCount) - firstVector.max);
  const matricesPerVector = 1 + tapCount * inputVectorCount;
  const biasOffsets = createRange(vectorCount).map((vector) =>
    shader.define(formatIndex(transformIndex(firstVector, matricesPerVector, vector * matricesPerVector))),
  );
  const outputPixels = createRange(BLOCK_SIZE).flatMap((y) =>
    createRange(BLOCK_SIZE).map((x) => [transformIndex(row, 1, y), transformIndex(column, 1, x)]),
  );
  const weights = shader.bindBuffer(packWeights(layer, floatType), 'read');
  const sums = biasOffsets.map((offset) =>
    outputPixels.map(() => shader.declareVariable(shader.define(`${weights}[${offset}][0]`))),
  );

  function emitStep(tapRow: Index, tapColumn: Index, inputVector: Index): void {
    const channels = createRange(VECTOR_WIDTH).map((lane) => transformIndex(inputVector, VECTOR_WIDTH, lane));
    const samples = outputPixels.map((outputPixel) => {
      const { pixel, isInside } = window.locateTap(shader, outputPixel, [tapRow, tapColumn]);
      return channels.map((channel) =>
        selectValue(
          shader,
          isInside,
          () => read(input, [batch, channel, ...pixel]),
          formatLiteral(0, floatType),
        ),
      );
    });
    const tapOffset = shader.define(
      `(${formatIndex(tapRow)} * ${window.width} + ${formatIndex(tapColumn)}) * ${inputVectorCount}`,
    );
    biasOffsets.forEach((biasOffset, vectorIndex) => {
      const firstMatrix = shader.define(`${biasOffset} + 1 + ${tapOffset}`);
      const matrix = shader.define(`${weights}[${firstMatrix} + ${formatIndex(inputVector)}]`);
      sums[vectorIndex]!.forEach((sum, pixelIndex) => {
        const products = samples[pixelIndex]!.map((sample, lane) => `${matrix}[${lane}] * ${sample}`);
        shader.addStatement(`${sum} = ${sum} + ${products.join(' + ')};`);
      });
    });
  }

  emitLoop(shader, window.height, (tapRow) =>
    emitLoop(shader, window.width, (tapColumn) =>
      emitLoop(shader, inputVectorCount, (inputVector) => emitStep(tapRow, tapColumn, inputVector)),
    ),
  );
  return sums;
}

function emitLoop(shader: ShaderBuilder, count: number, emitBody: (index: Index) => void): void {
  if (count === 1) emitBody(createStaticIndex(0));
  else shader.addLoop(count, (counter) => emitBody(createDynamicIndex(counter, 0, count - 1)));
}
