import { roundUp, type Size } from '../../domain/geometry';
import type { Graph, Model } from '../../domain/graph/graph';
import { GraphBuilder } from '../../domain/graph/graph-builder';
import type { Tensor } from '../../domain/ports/compute';
import { addGrid, addPixelSize, addPlanesInput } from '../frames/sampling';
import type { StageContext, TensorPicture } from '../pipeline/stage';

export interface AnalyzedPicture extends TensorPicture {
  /** The result of `reduceLuma`. */
  reducedLuma: Tensor;
}

export interface MotionEstimator {
  /** Halves `luma` and pads it for the motion model. */
  reduceLuma(luma: Tensor): Tensor;
  /** Offsets from `current` to `neighbor` in chroma pixels: two channels of `getFlowSize`. */
  estimateFlow(current: AnalyzedPicture, neighbor: AnalyzedPicture): Tensor;
}

/** Chroma pixels per flow vector, along each axis. */
export const FLOW_CELL_SIZE = 4;
/** One cell of the coarsest of the model's four pyramid levels. */
const REDUCED_SIZE_ALIGNMENT = 8 * FLOW_CELL_SIZE;

export async function createMotionEstimator({
  session,
  loadModel,
  size,
}: StageContext): Promise<MotionEstimator> {
  const model = await loadModel('denoise-motion');
  const [reduction, estimation] = await Promise.all([
    session.compile<'reducedLuma'>(buildReductionGraph(size)),
    session.compile<'flow'>(buildFlowGraph(model, getReducedSize(size))),
  ]);
  return {
    reduceLuma: (luma) => reduction.run({ luma }).reducedLuma,
    estimateFlow: (current, neighbor) =>
      estimation.run({ current: current.reducedLuma, neighbor: neighbor.reducedLuma }).flow,
  };
}

export function getFlowSize(lumaSize: Size): Size {
  const { width, height } = getReducedSize(lumaSize);
  return { width: width / FLOW_CELL_SIZE, height: height / FLOW_CELL_SIZE };
}

function getReducedSize({ width, height }: Size): Size {
  return {
    width: roundUp(width / 2, REDUCED_SIZE_ALIGNMENT),
    height: roundUp(height / 2, REDUCED_SIZE_ALIGNMENT),
  };
}

function buildReductionGraph(size: Size): Graph {
  const builder = new GraphBuilder();
  const luma = addPlanesInput(builder, 'luma', 1, size);
  const pooled = builder.addNode('AveragePool', [luma], { kernel_shape: [2, 2], strides: [2, 2] });
  const { width, height } = getReducedSize(size);
  const pads = [0, 0, 0, 0, 0, 0, height - Math.floor(size.height / 2), width - Math.floor(size.width / 2)];
  const reducedLuma = builder.addNode('Pad', [pooled, builder.addIntegers(pads)], { mode: 'edge' });
  return builder.build('denoise-reduce', { reducedLuma });
}

function buildFlowGraph(model: Model, size: Size): Graph {
  const builder = new GraphBuilder();
  const inputs = {
    current: addPlanesInput(builder, 'current', 1, size),
    neighbor: addPlanesInput(builder, 'neighbor', 1, size),
    grid: addGrid(builder, size),
    pixel_size: addPixelSize(builder, size),
  };
  return builder.build('denoise-flow', builder.addModel(model, inputs, ['flow']));
}
