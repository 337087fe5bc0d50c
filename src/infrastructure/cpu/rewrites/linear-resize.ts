import { clamp } from '../../../domain/geometry';
import type { GraphBuilder, Value } from '../../../domain/graph/graph-builder';
import { getResizeAxes } from '../../onnx/operator-parameters';
import { createRange, type NchwShape } from '../../onnx/shapes';
import { getInput, getOutput } from '../../onnx/typed-graph';
import type { RewriteRule } from './rewrite-rule';

/** A larger block needs fewer matrix products, but more of its weights are zero. */
const MAX_BLOCK_ROW_COUNT = 12;
/** For a smaller output, the added nodes lengthen the session's start by more than they save. */
const MIN_PIXEL_COUNT = 128 * 128;

/** Resize is not vectorised. Matrix products are, and write each output sample once. */
export const rewriteLinearResize: RewriteRule = (builder, node, [input]) => {
  const { mode, coordinate_transformation_mode: transformation = 'half_pixel', antialias } = node.attributes;
  const inputShape = getInput(node, 0).shape;
  if (mode !== 'linear' || transformation !== 'half_pixel' || antialias || inputShape.length !== 4)
    return undefined;
  const [, , inputHeight, inputWidth] = inputShape as NchwShape;
  const [batchSize, channelCount, height, width] = getOutput(node).shape as NchwShape;
  const hasExactSizes = getResizeAxes(node).every(
    ({ size, scale }, axis) => scale === size / inputShape[axis]!,
  );
  const isEnlargement = height >= inputHeight && width > inputWidth;
  if (!hasExactSizes || !isEnlargement || height * width < MIN_PIXEL_COUNT) return undefined;

  const addTranspose = (value: Value) => builder.addNode('Transpose', [value], { perm: [0, 1, 3, 2] });
  const widened = addTranspose(
    addRowInterpolation(builder, addTranspose(input), inputWidth, [
      batchSize,
      channelCount,
      width,
      inputHeight,
    ]),
  );
  if (height === inputHeight) return widened;
  return addRowInterpolation(builder, widened, inputHeight, [batchSize, channelCount, height, width]);
};

/** The interpolation matrix is banded, so each block of output rows multiplies only the few rows that it reads. */
function addRowInterpolation(
  builder: GraphBuilder,
  planes: Value,
  inputHeight: number,
  outputShape: NchwShape,
): Value {
  const [, , height] = outputShape;
  const blockRowCount = findLargestDivisor(height, MAX_BLOCK_ROW_COUNT);
  const getPosition = (row: number) => clamp(((row + 0.5) * inputHeight) / height - 0.5, 0, inputHeight - 1);
  const blocks = createRange(height / blockRowCount).map((block) => {
    const positions = createRange(blockRowCount).map((row) => getPosition(block * blockRowCount + row));
    const firstRow = Math.floor(positions[0]!);
    return { firstRow, offsets: positions.map((position) => position - firstRow) };
  });
  const offsets = blocks.flatMap((block) => block.offsets);
  const taps = createRange(Math.ceil(Math.max(...offsets)) + 1);

  const rows = blocks.flatMap(({ firstRow }) => taps.map((tap) => Math.min(firstRow + tap, inputHeight - 1)));
  const weights = offsets.flatMap((offset) => taps.map((tap) => Math.max(0, 1 - Math.abs(offset - tap))));
  const product = builder.addNode('MatMul', [
    builder.addFloats(weights, [blocks.length, blockRowCount, taps.length]),
    builder.addNode('Gather', [planes, builder.addIntegers(rows, [blocks.length, taps.length])], { axis: 2 }),
  ]);
  return builder.addReshape(product, outputShape);
}

function findLargestDivisor(value: number, limit: number): number {
  return value % limit === 0 ? limit : findLargestDivisor(value, limit - 1);
}
