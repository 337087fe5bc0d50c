import type { Size } from '../../domain/geometry';
import type { GraphBuilder, Value } from '../../domain/graph/graph-builder';
import { addChannels, addResize } from '../frames/sampling';
import { scaleWindow } from '../tiling/strip-graph-builder';
import type { Enlarger } from './plane-graph';
import { CATMULL_ROM } from './resampling-filter';

/** By default, H.264 and HEVC place a chroma sample on the left one of its two luma columns. */
export const CHROMA_SITING = { horizontal: 0.25, vertical: 0.5 };

/** Luma variance below which the guidance fades out. 8 code values suited both photographs and graphics. */
const VARIANCE_FLOOR = (8 / 255) ** 2;
/** One chroma pixel for the luma filters and two for the doubling filter. */
const RADIUS = 3;

/**
 * Doubles the chroma planes. Interpolation alone smears colour across edges, so it fits chroma to luma in each
 * 3 x 3 window, and adds the luma detail that interpolation would miss, scaled by the slope of that fit.
 */
export function createGuidedChromaEnlarger(lumaSize: Size): Enlarger {
  return {
    factor: 2,
    radius: RADIUS,
    channelCount: 8,
    addToGraph(builder, chromaWindow, window) {
      const luma = builder.addWindow('guide', 1, lumaSize, scaleWindow(window, 2));
      const { coarseLuma, fineLuma } = addLumaAtChromaSites(builder, luma);
      const chroma = addBorderCrop(builder, chromaWindow, 1);
      const detail = builder.addNode('Sub', [
        addBorderCrop(builder, fineLuma, 4),
        addDoubling(builder, coarseLuma),
      ]);

      const slopeSize = { width: 2 * (window.width - 4), height: 2 * (window.height - 4) };
      const slope = addResize(builder, addRegressionSlope(builder, chroma, coarseLuma), 2, slopeSize);
      const planes = [0, 1].map((channel) => addDoubling(builder, addChannels(builder, chroma, channel, 1)));
      return builder.addNode('Add', [
        builder.addNode('Concat', planes, { axis: 1 }),
        builder.addNode('Mul', [addBorderCrop(builder, slope, 2), detail]),
      ]);
    },
  };
}

/** Resamples luma at the input's and the output's chroma positions. Consumes one chroma pixel on each side. */
function addLumaAtChromaSites(builder: GraphBuilder, luma: Value) {
  // The kernels span six luma columns. Columns 2 and 3 belong to the chroma pixel.
  const coarseKernel = multiplyTaps([0.5, 0.5], [0, 0.25, 0.5, 0.25, 0, 0]);
  const columnTaps = [2, 3].map((column) => listTaps(6, column + CHROMA_SITING.horizontal - 0.5));
  const fineKernels = [0, 1].flatMap((row) =>
    columnTaps.flatMap((taps) => multiplyTaps([1 - row, row], taps)),
  );
  const weights = builder.addFloats([...fineKernels, ...coarseKernel], [5, 1, 2, 6]);
  const filtered = builder.addNode('Conv', [builder.addSlice(luma, 2, 2, -2), weights], { strides: [2, 2] });
  return {
    fineLuma: builder.addNode('DepthToSpace', [addChannels(builder, filtered, 0, 4)], { blocksize: 2 }),
    coarseLuma: addChannels(builder, filtered, 4, 1),
  };
}

/** Doubles one plane that is sited like chroma. Consumes two pixels on each side. */
function addDoubling(builder: GraphBuilder, plane: Value): Value {
  const listPhaseTaps = (siting: number) => [0, 1].map((phase) => listTaps(5, 2 + (phase - siting) / 2));
  const kernels = listPhaseTaps(CHROMA_SITING.vertical).flatMap((rowTaps) =>
    listPhaseTaps(CHROMA_SITING.horizontal).flatMap((columnTaps) => multiplyTaps(rowTaps, columnTaps)),
  );
  const phases = builder.addNode('Conv', [plane, builder.addFloats(kernels, [4, 1, 5, 5])]);
  return builder.addNode('DepthToSpace', [phases], { blocksize: 2 });
}

/** Consumes one pixel on each side. */
function addRegressionSlope(builder: GraphBuilder, chroma: Value, luma: Value): Value {
  const lumaMean = addWindowMean(builder, luma);
  const addCovariance = (planes: Value, mean: Value) =>
    builder.addNode('Sub', [
      addWindowMean(builder, builder.addNode('Mul', [planes, luma])),
      builder.addNode('Mul', [mean, lumaMean]),
    ]);
  return builder.addNode('Div', [
    addCovariance(chroma, addWindowMean(builder, chroma)),
    builder.addNode('Add', [addCovariance(luma, lumaMean), VARIANCE_FLOOR]),
  ]);
}

function addWindowMean(builder: GraphBuilder, planes: Value): Value {
  return builder.addNode('AveragePool', [planes], { kernel_shape: [3, 3] });
}

function addBorderCrop(builder: GraphBuilder, planes: Value, border: number): Value {
  return builder.addSlice(builder.addSlice(planes, 2, border, -border), 3, border, -border);
}

/** Weights that interpolate `length` samples at the fractional index `position`. */
function listTaps(length: number, position: number): number[] {
  return Array.from({ length }, (_, index) => CATMULL_ROM.evaluate(Math.abs(index - position)));
}

function multiplyTaps(rowTaps: number[], columnTaps: number[]): number[] {
  return rowTaps.flatMap((rowTap) => columnTaps.map((columnTap) => rowTap * columnTap));
}
