/**
 * Winograd's minimal filtering algorithm F(4, 3) along the vertical axis: four output rows from six one-row
 * convolutions instead of twelve. That halves both the multiplications and onnxruntime's im2col copies.
 */
import type { GraphBuilder, Value } from '../../../domain/graph/graph-builder';
import { getWindow } from '../../onnx/operator-parameters';
import type { NchwShape } from '../../onnx/shapes';
import {
  findConstantInput,
  getInput,
  getNumberAttribute,
  getOutput,
  type TypedNode,
  type TypedValue,
} from '../../onnx/typed-graph';
import { addRowGather, type RewriteRule } from './rewrite-rule';

const KERNEL_ROW_COUNT = 3;
const TILE_ROW_COUNT = 4;
/** The transforms evaluate polynomials at 0, 1, -1, 2, -2 and infinity. */
const POINT_COUNT = 6;
const INPUT_TRANSFORM = [
  [4, 0, -5, 0, 1, 0],
  [0, -4, -4, 1, 1, 0],
  [0, 4, -4, -1, 1, 0],
  [0, -2, -1, 2, 1, 0],
  [0, 2, -1, -2, 1, 0],
  [0, 4, 0, -5, 0, 1],
];
const WEIGHT_TRANSFORM = [
  [1 / 4, 0, 0],
  [-1 / 6, -1 / 6, -1 / 6],
  [-1 / 6, 1 / 6, -1 / 6],
  [1 / 24, 1 / 12, 1 / 6],
  [1 / 24, -1 / 12, 1 / 6],
  [0, 0, 1],
] as const;
const OUTPUT_TRANSFORM = [
  [1, 1, 1, 1, 1, 0],
  [0, 1, -1, 2, -2, 0],
  [0, 1, 1, 4, 4, 0],
  [0, 1, -1, 8, -8, 1],
];
/** Every output row includes this point once, so it carries the bias. */
const BIAS_POINT = 1;

/** In a smaller layer, the transforms and the longer session start cost more than they save. */
const MIN_INPUT_CHANNEL_COUNT = 8;
const MIN_PIXEL_COUNT = 1024;

export const rewriteConvolution: RewriteRule = (builder, node, [input]) => {
  if (!isEligible(node)) return undefined;
  const [rows, columns] = getWindow(node);
  const [, inputCount, inputHeight, inputWidth] = getInput(node, 0).shape as NchwShape;
  const [, outputCount, outputHeight, outputWidth] = getOutput(node).shape as NchwShape;
  const pads = [0, 0, rows.padBefore, columns.padBefore, 0, 0, rows.padAfter, columns.padAfter];
  const padded = pads.some((pad) => pad > 0)
    ? builder.addNode('Pad', [input, builder.addIntegers(pads)])
    : input;
  const height = rows.padBefore + inputHeight + rows.padAfter;
  const width = columns.padBefore + inputWidth + columns.padAfter;

  // With dilation, a band of rows consists of `dilation` interleaved tiles.
  const { dilation } = rows;
  const bandHeight = TILE_ROW_COUNT * dilation;
  const tileCount = Math.ceil(outputHeight / bandHeight) * dilation;

  const tiles = addRowGather(
    builder,
    padded,
    width,
    [POINT_COUNT, inputCount, tileCount],
    (tileRow, channel, tile) => {
      const row = Math.floor(tile / dilation) * bandHeight + (tile % dilation) + tileRow * dilation;
      return channel * height + Math.min(row, height - 1);
    },
  );
  const points = builder.addReshape(addTransform(builder, INPUT_TRANSFORM, tiles), [1, -1, tileCount, width]);
  const biases = new Float32Array(POINT_COUNT * outputCount);
  biases.set(findConstantInput(node, 2) ?? [], BIAS_POINT * outputCount);
  const products = builder.addNode(
    'Conv',
    [points, addTransformedWeights(builder, getInput(node, 1)), builder.addFloats(biases)],
    {
      group: POINT_COUNT,
      strides: [1, columns.stride],
      dilations: [1, columns.dilation],
    },
  );
  const results = addTransform(builder, OUTPUT_TRANSFORM, products);
  return addRowGather(builder, results, outputWidth, [1, outputCount, outputHeight], (_, channel, row) => {
    const tile = Math.floor(row / bandHeight) * dilation + (row % dilation);
    const tileRow = Math.floor(row / dilation) % TILE_ROW_COUNT;
    return (tileRow * outputCount + channel) * tileCount + tile;
  });
};

function isEligible(node: TypedNode): boolean {
  const [rows] = getWindow(node);
  const [batchSize, inputCount, height, width] = getInput(node, 0).shape as NchwShape;
  return (
    batchSize === 1 &&
    rows.size === KERNEL_ROW_COUNT &&
    rows.stride === 1 &&
    getNumberAttribute(node, 'group', 1) === 1 &&
    node.inputs.slice(1).every((parameter) => parameter?.data) &&
    inputCount >= MIN_INPUT_CHANNEL_COUNT &&
    height * width >= MIN_PIXEL_COUNT
  );
}

/** Multiplies along the outermost axis of `value`, which has `POINT_COUNT` entries. */
function addTransform(builder: GraphBuilder, matrix: number[][], value: Value): Value {
  const constant = builder.addFloats(matrix.flat(), [matrix.length, POINT_COUNT]);
  return builder.addNode('MatMul', [constant, builder.addReshape(value, [POINT_COUNT, -1])]);
}

function addTransformedWeights(builder: GraphBuilder, { shape, data = [] }: TypedValue): Value {
  const [outputCount, inputCount, , width] = shape as NchwShape;
  const weights: number[] = [];
  for (const [top, middle, bottom] of WEIGHT_TRANSFORM) {
    for (let start = 0; start < data.length; start += KERNEL_ROW_COUNT * width) {
      for (let index = start; index < start + width; index++) {
        weights.push(top * data[index]! + middle * data[index + width]! + bottom * data[index + 2 * width]!);
      }
    }
  }
  return builder.addFloats(weights, [POINT_COUNT * outputCount, inputCount, 1, width]);
}
