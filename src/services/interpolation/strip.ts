import type { Size } from '../../domain/geometry';
import type { GraphBuilder, Value } from '../../domain/graph/graph-builder';
import { addChannels, addGrid, addResize, addSample } from '../frames/sampling';
import { CHANNELS } from './models';

/** The rows of a plane that one run renders. Where the strip overhangs the plane, edge samples repeat. */
export class Strip {
  private readonly grid: Value;
  private readonly hasAllRows: boolean;

  constructor(
    private readonly builder: GraphBuilder,
    readonly planeSize: Size,
    readonly size: Size,
    private readonly fieldSize: Size,
    private readonly startRow: Value,
  ) {
    this.hasAllRows = size.height === planeSize.height;
    this.grid = this.addRowGrid(planeSize.width, size.width);
  }

  enlargeField(field: Value, channelCount: number): Value {
    const { builder } = this;
    const { width } = this.fieldSize;
    // Resize cannot start at an offset, but is much faster than GridSample, so it does the widening.
    const rows = this.hasAllRows ? field : addSample(builder, field, this.addRowGrid(width, width));
    return addResize(builder, rows, channelCount, this.size);
  }

  /** The strip of two frames, as they are and warped by the four channels of `flows`. */
  samplePair(first: Value, second: Value, flows: Value) {
    return {
      first: this.cropPlane(first),
      second: this.cropPlane(second),
      from_first: this.warpPlane(first, addChannels(this.builder, flows, 0, 2)),
      from_second: this.warpPlane(second, addChannels(this.builder, flows, 2, 2)),
    };
  }

  /** A grid on the strip's rows, with `width` columns of which `columnCount` span the frame. */
  private addRowGrid(columnCount: number, width: number): Value {
    const { builder, planeSize } = this;
    const topGrid = addGrid(builder, { ...planeSize, width: columnCount }, { ...this.size, width });
    if (this.hasAllRows) return topGrid;
    const rowStep = builder.addFloats([0, 2 / planeSize.height], [1, 2, 1, 1]);
    return builder.addNode('Add', [topGrid, builder.addNode('Mul', [this.startRow, rowStep])]);
  }

  private cropPlane(plane: Value): Value {
    const { builder } = this;
    const rows = this.hasAllRows
      ? plane
      : builder.addNode('Gather', [plane, this.addRowIndices()], { axis: 2 });
    const overhang = this.size.width - this.planeSize.width;
    if (overhang === 0) return rows;
    return builder.addNode('Pad', [rows, builder.addIntegers([0, 0, 0, 0, 0, 0, 0, overhang])], {
      mode: 'edge',
    });
  }

  private addRowIndices(): Value {
    const { builder } = this;
    const offsets = builder.addFloats(Array.from({ length: this.size.height }, (_, index) => index));
    const indices = builder.addNode('Add', [offsets, builder.addReshape(this.startRow, [1])]);
    return builder.addCast(builder.addNode('Clip', [indices, 0, this.planeSize.height - 1]), 'int32');
  }

  private warpPlane(plane: Value, flow: Value): Value {
    const positions = this.builder.addNode('Add', [this.grid, this.enlargeField(flow, CHANNELS.flow)]);
    return addSample(this.builder, plane, positions);
  }
}
