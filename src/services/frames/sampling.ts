import type { Size } from '../../domain/geometry';
import type { GraphBuilder, Value } from '../../domain/graph/graph-builder';

// A grid is [1, 2, height, width]: the x and y of each sample, from -1 to 1 across the frame.
// Flows use the same unit, so they are valid at every resolution.

export function addPlanesInput(builder: GraphBuilder, name: string, channelCount: number, size: Size): Value {
  return builder.addInput(name, 'float32', [1, channelCount, size.height, size.width]);
}

export function addScalarsInput(builder: GraphBuilder, name: string, count = 1): Value {
  return builder.addInput(name, 'float32', [1, count, 1, 1]);
}

/** The sample centres of a `region` at the top left of a plane of `size`. */
export function addGrid(builder: GraphBuilder, size: Size, region = size): Value {
  const columns = new Float32Array(2 * region.width);
  const rows = new Float32Array(2 * region.height);
  columns.set(listCentres(region.width, size.width));
  rows.set(listCentres(region.height, size.height), region.height);
  return builder.addNode('Add', [
    builder.addFloats(columns, [1, 2, 1, region.width]),
    builder.addFloats(rows, [1, 2, region.height, 1]),
  ]);
}

/** The width and height of one pixel in grid units. */
export function addPixelSize(builder: GraphBuilder, { width, height }: Size): Value {
  return builder.addFloats([2 / width, 2 / height], [1, 2, 1, 1]);
}

export function addSample(builder: GraphBuilder, planes: Value, grid: Value): Value {
  const positions = builder.addNode('Transpose', [grid], { perm: [0, 2, 3, 1] });
  const attributes = { mode: 'bilinear', padding_mode: 'border', align_corners: 0 };
  return builder.addNode('GridSample', [planes, positions], attributes);
}

export function addResize(builder: GraphBuilder, planes: Value, channelCount: number, size: Size): Value {
  const sizes = builder.addIntegers([1, channelCount, size.height, size.width]);
  return builder.addNode('Resize', [planes, '', '', sizes], { mode: 'linear' });
}

export function addEdgePadding(builder: GraphBuilder, planes: Value, margin: number): Value {
  const margins = [0, 0, margin, margin];
  return builder.addNode('Pad', [planes, builder.addIntegers([...margins, ...margins])], { mode: 'edge' });
}

export function addChannels(builder: GraphBuilder, planes: Value, start: number, count: number): Value {
  return builder.addSlice(planes, 1, start, start + count);
}

/** Reduces all axes, one at a time so that a GPU can work on the rows in parallel. */
export function addReduce(builder: GraphBuilder, operator: 'ReduceMax' | 'ReduceMean', planes: Value): Value {
  return [3, 2, 1].reduce(
    (value, axis) => builder.addNode(operator, [value, builder.addIntegers([axis])]),
    planes,
  );
}

function listCentres(length: number, sampleCount: number): number[] {
  return Array.from({ length }, (_, index) => (2 * index + 1) / sampleCount - 1);
}
