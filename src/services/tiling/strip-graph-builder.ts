import { clamp, type Size } from '../../domain/geometry';
import type { Shape } from '../../domain/graph/graph';
import { GraphBuilder, type Value } from '../../domain/graph/graph-builder';
import type { ComputeSession, Tensor } from '../../domain/ports/compute';

/**
 * The part of a plane that each strip reads. The plane is mirrored at its edges: repeating the edge samples
 * would turn their noise into lines, which the denoiser keeps.
 */
export interface StripWindow extends Size {
  /** Zero or negative. */
  left: number;
  /** One per strip. */
  tops: number[];
}

/** Enqueues one strip. `planes` are whole planes, by the names given to `addWindow`. */
export type StripProgram<Output extends string = string> = (
  planes: Record<string, Tensor>,
  stripIndex: number,
) => Record<Output, Tensor>;

/** Builds one graph for all strips of a frame. What differs between strips enters the graph as data. */
export class StripGraphBuilder extends GraphBuilder {
  private readonly rowSlices: { name: string; startRows: number[]; rowCount: number }[] = [];
  private readonly tables: { name: string; shape: Shape; values: (Int32Array | Float32Array)[] }[] = [];
  private readonly rowIndexTables = new Map<string, Value>();

  /** Adds the plane `name`, shaped [1, channelCount, plane.height, plane.width], and returns its window. */
  addWindow(name: string, channelCount: number, plane: Size, window: StripWindow): Value {
    const rowCount = Math.min(window.height, plane.height);
    const startRows = window.tops.map((top) => clamp(top, 0, plane.height - rowCount));
    this.rowSlices.push({ name, startRows, rowCount });
    let value = this.addInput(name, 'float32', [1, channelCount, rowCount, plane.width]);

    if (window.tops.some((top) => top < 0 || top + window.height > plane.height)) {
      const rowIndices = window.tops.map((top, stripIndex) =>
        Int32Array.from(
          { length: window.height },
          (_, row) => mirrorIndex(top + row, plane.height) - startRows[stripIndex]!,
        ),
      );
      value = this.addNode('Gather', [value, this.addRowIndices(rowIndices)], { axis: 2 });
    }

    return this.addColumnWindow(value, plane.width, window.left, window.left + window.width);
  }

  /** Adds a constant that has one of `values` in each strip. */
  addTable(values: Int32Array[] | Float32Array[], shape: Shape): Value {
    const name = `table${this.tables.length}`;
    this.tables.push({ name, shape, values });
    return this.addInput(name, getTableType(values[0]!), shape);
  }

  /** The tables stay on the back end until `session` is disposed. */
  async compile<Output extends string>(
    session: ComputeSession,
    graphName: string,
    outputs: Record<Output, Value>,
  ): Promise<StripProgram<Output>> {
    const program = await session.compile<Output>(this.build(graphName, outputs));
    const tables = this.tables.map(({ name, shape, values }) => ({
      name,
      tensors: values.map((data) => session.upload(data, getTableType(data), shape)),
    }));

    return (planes, stripIndex) => {
      const inputs: Record<string, Tensor> = {};
      for (const { name, tensors } of tables) inputs[name] = tensors[stripIndex]!.retain();
      for (const { name, startRows, rowCount } of this.rowSlices) {
        const plane = planes[name];
        if (!plane) throw new Error(`Plane "${name}" of graph "${graphName}" is not bound`);
        const startRow = startRows[stripIndex]!;
        inputs[name] =
          rowCount === plane.shape[2]
            ? plane.retain()
            : session.sliceRows(plane, startRow, startRow + rowCount);
      }
      const results = program.run(inputs);
      for (const input of Object.values(inputs)) input.release();
      return results;
    };
  }

  /** Gathers only the columns outside the plane, because gathering columns is slow on the CPU. */
  private addColumnWindow(value: Value, planeWidth: number, left: number, right: number): Value {
    const addMirroredColumns = (start: number, end: number) => {
      const indices = Array.from({ length: end - start }, (_, index) =>
        mirrorIndex(start + index, planeWidth),
      );
      return this.addNode('Gather', [value, this.addIntegers(indices)], { axis: 3 });
    };
    const parts = [right < planeWidth ? this.addSlice(value, 3, 0, right) : value];
    if (left < 0) parts.unshift(addMirroredColumns(left, 0));
    if (right > planeWidth) parts.push(addMirroredColumns(planeWidth, right));
    return parts.length === 1 ? parts[0]! : this.addNode('Concat', parts, { axis: 3 });
  }

  /** Equal windows share a table, because a shader can bind only a few buffers. */
  private addRowIndices(rowIndices: Int32Array[]): Value {
    const key = rowIndices.join(';');
    const table = this.rowIndexTables.get(key) ?? this.addTable(rowIndices, [rowIndices[0]!.length]);
    this.rowIndexTables.set(key, table);
    return table;
  }
}

/** The same window in a plane that has `factor` times the resolution. */
export function scaleWindow({ left, tops, width, height }: StripWindow, factor: number): StripWindow {
  return {
    left: left * factor,
    tops: tops.map((top) => top * factor),
    width: width * factor,
    height: height * factor,
  };
}

function mirrorIndex(index: number, length: number): number {
  const phase = (index < 0 ? -1 - index : index) % (2 * length);
  return Math.min(phase, 2 * length - 1 - phase);
}

function getTableType(data: Int32Array | Float32Array) {
  return data instanceof Int32Array ? 'int32' : 'float32';
}
