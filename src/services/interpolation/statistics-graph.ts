import type { Size } from '../../domain/geometry';
import type { Graph } from '../../domain/graph/graph';
import { GraphBuilder, type Value } from '../../domain/graph/graph-builder';
import type { InterpolationLayout } from './layout';
import { CHANNELS } from './models';
import { addChannels, addGrid, addPlanesInput, addSample } from './sampling';

/** Large enough to average out coding noise, small enough to notice a moving cursor. */
const CHANGE_BLOCK = [4, 4];

/** Detail is what remains after subtracting a box filter of this radius, in cells. */
const DETAIL_RADIUS = 2;

/** Keeps ratios finite on a flat picture: the energy of a twentieth of a code. */
const MIN_ENERGY = (0.05 / 255) ** 2;

/** Outputs `MeasuredFrame.change` for two reduced images. */
export function buildChangeGraph({ imageSize }: InterpolationLayout): Graph {
  const builder = new GraphBuilder();
  const images = ['first', 'second'].map((name) => addPlanesInput(builder, name, CHANNELS.image, imageSize));
  const difference = builder.addNode('Abs', [builder.addNode('Sub', images)]);
  const blocks = builder.addNode('AveragePool', [difference], {
    kernel_shape: CHANGE_BLOCK,
    strides: CHANGE_BLOCK,
  });
  const peak = addReduce(builder, 'ReduceMax', blocks);
  return builder.build('interpolation change', { change: builder.addNode('Mul', [peak, 255]) });
}

/** Returns the similarity, residual and distance of `MotionStatistics`, in that order. */
export function addMotionStatistics(
  builder: GraphBuilder,
  { first, second, flow }: Record<'first' | 'second' | 'flow', Value>,
  cellSize: Size,
): Value {
  const grid = addGrid(builder, cellSize);
  const sampleLuma = (image: Value, positions: Value) =>
    addSample(builder, addChannels(builder, image, 0, 1), positions);
  const unaligned = [sampleLuma(first, grid), sampleLuma(second, grid)];
  const aligned = [
    sampleLuma(first, builder.addNode('Sub', [grid, flow])),
    sampleLuma(second, builder.addNode('Add', [grid, flow])),
  ];

  // A flash can mislead the motion network, and then the frames correlate better as they are.
  const similarity = builder.addNode('Max', [
    addCorrelation(builder, aligned),
    addCorrelation(builder, unaligned),
  ]);
  const residual = addMeanProduct(builder, builder.addNode('Abs', [builder.addNode('Sub', aligned)]), 255);

  const difference = builder.addNode('Sub', unaligned);
  const weights = builder.addNode('Add', [builder.addNode('Mul', [difference, difference]), MIN_ENERGY]);
  const distance = builder.addNode('Div', [
    addMeanProduct(builder, builder.addNode('Abs', [flow]), weights),
    addReduce(builder, 'ReduceMean', weights),
  ]);
  return builder.addNode('Concat', [similarity, residual, distance], { axis: 1 });
}

function addCorrelation(builder: GraphBuilder, lumas: Value[]): Value {
  const [first, second] = lumas.map((luma) => addDetail(builder, luma)) as [Value, Value];
  const deviations = [first, second].map((detail) =>
    builder.addNode('Sqrt', [builder.addNode('Add', [addMeanProduct(builder, detail, detail), MIN_ENERGY])]),
  );
  return builder.addNode('Div', [addMeanProduct(builder, first, second), builder.addNode('Mul', deviations)]);
}

/** High-passes `luma` and limits its amplitude, so that a logo or a letterbox edge cannot hide a cut. */
function addDetail(builder: GraphBuilder, luma: Value): Value {
  const margins = [0, 0, DETAIL_RADIUS, DETAIL_RADIUS];
  const padded = builder.addNode('Pad', [luma, builder.addIntegers([...margins, ...margins])], {
    mode: 'edge',
  });
  const side = 2 * DETAIL_RADIUS + 1;
  const blurred = builder.addNode('AveragePool', [padded], { kernel_shape: [side, side] });
  return builder.addNode('Tanh', [
    builder.addNode('Mul', [builder.addNode('Sub', [luma, blurred]), 255 / 3]),
  ]);
}

function addMeanProduct(builder: GraphBuilder, first: Value, second: Value | number): Value {
  return addReduce(builder, 'ReduceMean', builder.addNode('Mul', [first, second]));
}

/** Reduces all axes, one at a time so that a GPU can work on the rows in parallel. */
function addReduce(builder: GraphBuilder, operator: 'ReduceMax' | 'ReduceMean', planes: Value): Value {
  return [3, 2, 1].reduce(
    (value, axis) => builder.addNode(operator, [value, builder.addIntegers([axis])]),
    planes,
  );
}
