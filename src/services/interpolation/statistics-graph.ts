import type { Size } from '../../domain/geometry';
import type { Graph } from '../../domain/graph/graph';
import { GraphBuilder, type Value } from '../../domain/graph/graph-builder';
import {
  addChannels,
  addEdgePadding,
  addGrid,
  addPlanesInput,
  addReduce,
  addSample,
} from '../frames/sampling';
import type { InterpolationLayout } from './layout';
import { CHANNELS } from './models';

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

  const difference = builder.addNode('Sub', unaligned);
  const mask = addChangedMask(builder, difference);
  // A flash can mislead the motion network, and then the frames correlate better as they are.
  const similarity = builder.addNode(
    'Max',
    [aligned, unaligned].map((lumas) => addCorrelation(builder, lumas, mask)),
  );
  const residual = addMeanProduct(builder, builder.addNode('Abs', [builder.addNode('Sub', aligned)]), 255);

  const weights = builder.addNode('Add', [builder.addNode('Mul', [difference, difference]), MIN_ENERGY]);
  const distance = builder.addNode('Div', [
    addMeanProduct(builder, builder.addNode('Abs', [flow]), weights),
    addReduce(builder, 'ReduceMean', weights),
  ]);
  return builder.addNode('Concat', [similarity, residual, distance], { axis: 1 });
}

/** 0 near anything that changed by less than a code, so that a logo or letterbox bars cannot hide a cut. */
function addChangedMask(builder: GraphBuilder, difference: Value): Value {
  const change = addFilter(builder, 'AveragePool', builder.addNode('Abs', [difference]), 1);
  const stillness = builder.addNode('Sub', [1.5, builder.addNode('Mul', [change, 255])]);
  const nearbyStillness = addFilter(builder, 'MaxPool', stillness, DETAIL_RADIUS + 1);
  return builder.addNode('Clip', [builder.addNode('Sub', [1, nearbyStillness]), 0, 1]);
}

function addCorrelation(builder: GraphBuilder, lumas: Value[], mask: Value): Value {
  const [first, second] = lumas.map((luma) => builder.addNode('Mul', [addDetail(builder, luma), mask])) as [
    Value,
    Value,
  ];
  const deviations = [first, second].map((detail) =>
    builder.addNode('Sqrt', [builder.addNode('Add', [addMeanProduct(builder, detail, detail), MIN_ENERGY])]),
  );
  return builder.addNode('Div', [addMeanProduct(builder, first, second), builder.addNode('Mul', deviations)]);
}

/** High-passes `luma` and limits it to about 3 codes, so that a few strong edges do not dominate. */
function addDetail(builder: GraphBuilder, luma: Value): Value {
  const detail = builder.addNode('Sub', [luma, addFilter(builder, 'AveragePool', luma, DETAIL_RADIUS)]);
  return builder.addNode('Tanh', [builder.addNode('Mul', [detail, 255 / 3])]);
}

function addFilter(
  builder: GraphBuilder,
  operator: 'AveragePool' | 'MaxPool',
  plane: Value,
  radius: number,
): Value {
  const side = 2 * radius + 1;
  return builder.addNode(operator, [addEdgePadding(builder, plane, radius)], { kernel_shape: [side, side] });
}

function addMeanProduct(builder: GraphBuilder, first: Value, second: Value | number): Value {
  return addReduce(builder, 'ReduceMean', builder.addNode('Mul', [first, second]));
}
