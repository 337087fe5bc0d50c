import { getChromaSize } from '../../domain/frame';
import { roundUp, type Size } from '../../domain/geometry';
import type { Model } from '../../domain/graph/graph';
import type { GraphBuilder, Value } from '../../domain/graph/graph-builder';
import { addGrid, addPixelSize, addResize, addSample } from '../frames/sampling';
import type { TensorPicture } from '../pipeline/stage';
import { readModelInteger } from '../tiling/model-metadata';
import { scaleWindow, type StripGraphBuilder, type StripWindow } from '../tiling/strip-graph-builder';
import { type StripPlan } from '../tiling/strips';
import { FLOW_CELL_SIZE, getFlowSize } from './motion-estimator';

/** Longer flow vectors, in chroma pixels, are clamped, which bounds the rows that a strip reads. */
const MAX_FLOW = 16;
/** The network compares frames in cells of this many chroma pixels, which must coincide in all strips. */
const GATE_CELL_SIZE = 2;

interface StripLayout {
  lumaSize: Size;
  /** In chroma rows. */
  plan: StripPlan;
  /** Chroma pixels that the network receives on each side of a strip. */
  margin: number;
}

interface Plane {
  name: keyof TensorPicture;
  channelCount: number;
  size: Size;
  /** Pixels per chroma pixel, along each axis. */
  resolution: number;
}

/** Adds the inputs `current.<plane>`, `neighbor<i>.<plane>` and `neighbor<i>.flow`, and denoises one strip. */
export function addDenoisedStrip(
  builder: StripGraphBuilder,
  model: Model,
  lumaSize: Size,
  chromaPlan: StripPlan,
): Record<keyof TensorPicture, Value> {
  const radius = readModelInteger(model, 'radius');
  const layout = { lumaSize, plan: chromaPlan, margin: roundUp(radius, GATE_CELL_SIZE) };
  const luma: Plane = { name: 'luma', channelCount: 1, size: lumaSize, resolution: 2 };
  const chroma: Plane = { name: 'chroma', channelCount: 2, size: getChromaSize(lumaSize), resolution: 1 };

  const inputs = model.inputs.map((frameName) => {
    const addPlane = (frameName === 'current' ? createPlaneReader : createPlaneWarper)(
      builder,
      layout,
      frameName,
    );
    const lumaPhases = builder.addNode('SpaceToDepth', [addPlane(luma)], { blocksize: 2 });
    return [frameName, builder.addNode('Concat', [lumaPhases, addPlane(chroma)], { axis: 1 })];
  });
  const { denoised } = builder.addModel(model, Object.fromEntries(inputs), ['denoised']);

  const addOutputCrop = (value: Value, { size, resolution }: Plane) =>
    addCrop(builder, value, (layout.margin - radius) * resolution, {
      width: size.width,
      height: chromaPlan.stripHeight * resolution,
    });
  const lumaPhases = builder.addSlice(denoised, 1, 0, 4);
  return {
    luma: addOutputCrop(builder.addNode('DepthToSpace', [lumaPhases], { blocksize: 2 }), luma),
    chroma: addOutputCrop(builder.addSlice(denoised, 1, 4, 6), chroma),
  };
}

function createPlaneReader(builder: StripGraphBuilder, layout: StripLayout, frameName: string) {
  return ({ name, channelCount, size, resolution }: Plane) =>
    builder.addWindow(
      `${frameName}.${name}`,
      channelCount,
      size,
      getWindow(layout, layout.margin, resolution),
    );
}

/** Like `createPlaneReader`, but each plane is warped onto the current frame. */
function createPlaneWarper(builder: StripGraphBuilder, layout: StripLayout, frameName: string) {
  // The outer half of the outermost cells is extrapolated, so it must lie outside the margin.
  const flowMargin = roundUp(layout.margin + FLOW_CELL_SIZE / 2, FLOW_CELL_SIZE);
  const flowWindow = getWindow(layout, flowMargin, 1 / FLOW_CELL_SIZE);
  const cells = builder.addWindow(`${frameName}.flow`, 2, getFlowSize(layout.lumaSize), flowWindow);
  const flow = builder.addNode('Clip', [cells, -MAX_FLOW, MAX_FLOW]);
  // The source window starts `MAX_FLOW` pixels above and to the left of the target window.
  const offsets = builder.addNode('Add', [flow, MAX_FLOW]);

  return ({ name, channelCount, size, resolution }: Plane) => {
    const target = getWindow(layout, layout.margin, resolution);
    const source = getWindow(layout, layout.margin + MAX_FLOW, resolution);
    const pixelOffsets = builder.addNode('Mul', [offsets, resolution]);
    const cellOffsets = builder.addNode('Mul', [pixelOffsets, addPixelSize(builder, source)]);
    const upsampled = addResize(builder, cellOffsets, 2, getWindow(layout, flowMargin, resolution));
    const gridOffsets = addCrop(builder, upsampled, (flowMargin - layout.margin) * resolution, target);
    const grid = builder.addNode('Add', [addGrid(builder, source, target), gridOffsets]);
    return addSample(builder, builder.addWindow(`${frameName}.${name}`, channelCount, size, source), grid);
  };
}

/** Each strip with `margin` chroma pixels around it, in a plane of the given `resolution`. */
function getWindow({ lumaSize, plan }: StripLayout, margin: number, resolution: number): StripWindow {
  const window = {
    left: -margin,
    tops: plan.startRows.map((row) => row - margin),
    width: roundUp(lumaSize.width / 2, FLOW_CELL_SIZE) + 2 * margin,
    height: plan.stripHeight + 2 * margin,
  };
  return scaleWindow(window, resolution);
}

function addCrop(builder: GraphBuilder, planes: Value, inset: number, { width, height }: Size): Value {
  const startsEndsAxes = [
    [inset, inset],
    [inset + height, inset + width],
    [2, 3],
  ];
  return builder.addNode('Slice', [planes, ...startsEndsAxes.map((values) => builder.addIntegers(values))]);
}
