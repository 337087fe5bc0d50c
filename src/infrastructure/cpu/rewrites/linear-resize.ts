import { getResizeAxes } from '../../onnx/operator-parameters';
import { createRange, type NchwShape } from '../../onnx/shapes';
import { getInput, getOutput } from '../../onnx/typed-graph';
import type { RewriteRule } from './rewrite-rule';

/** Below this scale, the vectorised passes cost more than they save. */
const MIN_ROW_SCALE = 3;

/** Resize is not vectorised, so it only widens the rows. Vectorised operators then interpolate between them. */
export const rewriteLinearResize: RewriteRule = (builder, node, [input]) => {
  const { mode, coordinate_transformation_mode: transformation = 'half_pixel', antialias } = node.attributes;
  const inputShape = getInput(node, 0).shape;
  if (mode !== 'linear' || transformation !== 'half_pixel' || antialias || inputShape.length !== 4)
    return undefined;
  const [, , inputHeight] = inputShape as NchwShape;
  const [batchSize, channelCount, height, width] = getOutput(node).shape as NchwShape;
  const hasExactSizes = getResizeAxes(node).every(
    ({ size, scale }, axis) => scale === size / inputShape[axis]!,
  );
  if (!hasExactSizes || height < inputHeight * MIN_ROW_SCALE) return undefined;

  const sizes = builder.addIntegers([batchSize, channelCount, inputHeight, width]);
  const widened = builder.addNode('Resize', [input, '', '', sizes], { mode });
  const addRows = (value: string, rows: number[]) =>
    builder.addNode('Gather', [value, builder.addIntegers(rows)], { axis: 2 });
  const nextRows = createRange(inputHeight).map((row) => Math.min(row + 1, inputHeight - 1));
  const slopes = builder.addNode('Sub', [addRows(widened, nextRows), widened]);

  const positions = createRange(height).map((row) => Math.max(0, ((row + 0.5) * inputHeight) / height - 0.5));
  const upperRows = positions.map(Math.floor);
  const fractions = builder.addFloats(
    positions.map((position) => position % 1),
    [height, 1],
  );
  return builder.addNode('Add', [
    addRows(widened, upperRows),
    builder.addNode('Mul', [addRows(slopes, upperRows), fractions]),
  ]);
};
