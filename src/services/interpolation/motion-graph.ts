import type { Size } from '../../domain/geometry';
import type { Graph, Model } from '../../domain/graph/graph';
import { GraphBuilder, type Value } from '../../domain/graph/graph-builder';
import { addGrid, addPixelSize, addPlanesInput, addResize } from '../frames/sampling';
import { addExposureMatch } from './exposure';
import { addHalving } from './image-graph';
import { halveSize, listLevelSizes, type InterpolationLayout } from './layout';
import { CHANNELS, type InterpolationModels } from './models';
import { addMotionStatistics } from './statistics-graph';

interface Estimate {
  flow: Value;
  state: Value;
}

interface PyramidLevel {
  first: Value;
  second: Value;
  size: Size;
}

/** Estimates the motion between two reduced images, coarse to fine. */
export function buildMotionGraph(
  { imageSize, cellSize, finestMotionModel }: InterpolationLayout,
  models: InterpolationModels,
): Graph {
  const builder = new GraphBuilder();
  const first = addPlanesInput(builder, 'first', CHANNELS.image, imageSize);
  const second = addPlanesInput(builder, 'second', CHANNELS.image, imageSize);
  const matched = addExposureMatch(builder, second, first);
  const finestLevel = { first, second: matched, size: imageSize };
  const coarser = addCoarserLevels(builder, models.motion, finestLevel);
  const { flow, state } = addRefinement(builder, models[finestMotionModel], finestLevel, coarser);
  const statistics = addMotionStatistics(builder, { first, second, flow }, cellSize);
  return builder.build('interpolation motion', { flow, state, statistics });
}

/** Returns the estimate from which the given level starts. */
function addCoarserLevels(
  builder: GraphBuilder,
  model: Model,
  { first, second, size }: PyramidLevel,
): Estimate {
  const coarserSize = listLevelSizes(size)[1];
  if (!coarserSize)
    return { flow: addZeros(builder, CHANNELS.flow), state: addZeros(builder, CHANNELS.state) };
  const level = {
    first: addHalving(builder, first, CHANNELS.image, coarserSize),
    second: addHalving(builder, second, CHANNELS.image, coarserSize),
    size: coarserSize,
  };
  return addRefinement(builder, model, level, addCoarserLevels(builder, model, level));
}

function addRefinement(
  builder: GraphBuilder,
  model: Model,
  { first, second, size }: PyramidLevel,
  coarser: Estimate,
): Estimate {
  const inputs = {
    first,
    second,
    flow: addResize(builder, coarser.flow, CHANNELS.flow, halveSize(size)),
    state: addResize(builder, coarser.state, CHANNELS.state, halveSize(size)),
    pixel_grid: addGrid(builder, size),
    pixel_size: addPixelSize(builder, size),
  };
  const outputs = builder.addModel(model, inputs, ['refined_flow', 'refined_state']);
  return { flow: outputs.refined_flow, state: outputs.refined_state };
}

function addZeros(builder: GraphBuilder, channelCount: number): Value {
  return builder.addFloats(new Float32Array(channelCount), [1, channelCount, 1, 1]);
}
