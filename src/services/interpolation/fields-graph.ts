import type { Graph } from '../../domain/graph/graph';
import { GraphBuilder } from '../../domain/graph/graph-builder';
import { addGrid, addPixelSize, addPlanesInput, addScalarsInput } from '../frames/sampling';
import type { InterpolationLayout } from './layout';
import { CHANNELS, type InterpolationModels } from './models';

/** Combines the flows of three consecutive pairs into curved `trajectories` for the middle one. */
export function buildTrajectoryGraph(
  { imageSize, cellSize }: InterpolationLayout,
  models: InterpolationModels,
): Graph {
  const builder = new GraphBuilder();
  const inputs = {
    previous_flow: addPlanesInput(builder, 'previousFlow', CHANNELS.flow, cellSize),
    flow: addPlanesInput(builder, 'flow', CHANNELS.flow, cellSize),
    next_flow: addPlanesInput(builder, 'nextFlow', CHANNELS.flow, cellSize),
    state: addPlanesInput(builder, 'state', CHANNELS.state, cellSize),
    intervals: addScalarsInput(builder, 'intervals', 2),
    cell_grid: addGrid(builder, cellSize),
    pixel_size: addPixelSize(builder, imageSize),
  };
  return builder.build(
    'interpolation trajectories',
    builder.addModel(models.trajectory, inputs, ['trajectories']),
  );
}

/** Evaluates the trajectories at `time`. The `fields` say where to sample each frame and how to mix them. */
export function buildFieldsGraph(layout: InterpolationLayout, models: InterpolationModels): Graph {
  const { imageSize, cellSize } = layout;
  const builder = new GraphBuilder();
  const addImage = (name: string) => addPlanesInput(builder, name, CHANNELS.image, imageSize);
  const shared = {
    previous: addImage('previous'),
    first: addImage('first'),
    second: addImage('second'),
    following: addImage('following'),
    time: addScalarsInput(builder, 'time'),
    intervals: addScalarsInput(builder, 'intervals', 2),
    pixel_size: addPixelSize(builder, imageSize),
  };
  const trajectories = addPlanesInput(builder, 'trajectories', CHANNELS.trajectories, cellSize);
  const blendInputs = { ...shared, trajectories, cell_grid: addGrid(builder, cellSize) };
  const blended = builder.addModel(models.blend, blendInputs, ['fields', 'features']);

  let { fields } = blended;
  if (layout.usesAlignNetwork) {
    const alignInputs = { ...shared, ...blended, pixel_grid: addGrid(builder, imageSize) };
    fields = builder.addModel(models.align, alignInputs, ['aligned_fields']).aligned_fields;
  }
  return builder.build('interpolation fields', { fields });
}
