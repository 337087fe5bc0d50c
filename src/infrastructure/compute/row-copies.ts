import { areShapesEqual, countElements, createRange, replaceAxis } from '../onnx/shapes';
import { getByteLength, type TensorLayout } from './tensor-layout';

/** The byte ranges that assemble a tensor from rows of others. */
export interface RowCopyPlan {
  layout: TensorLayout;
  copies: ByteCopy[];
}

export interface ByteCopy {
  sourceIndex: number;
  sourceOffset: number;
  targetOffset: number;
  byteLength: number;
}

const ROW_AXIS = 2;

export function planSliceRows(source: TensorLayout, startRow: number, endRow: number): RowCopyPlan {
  if (!(startRow >= 0 && startRow < endRow && endRow <= source.shape[ROW_AXIS]!)) {
    throw new RangeError(`Rows ${startRow} to ${endRow} are outside shape [${source.shape}]`);
  }
  return planRowCopies([{ source, startRow, rowCount: endRow - startRow }]);
}

export function planConcatRows(sources: TensorLayout[]): RowCopyPlan {
  return planRowCopies(sources.map((source) => ({ source, startRow: 0, rowCount: source.shape[ROW_AXIS]! })));
}

function planRowCopies(ranges: { source: TensorLayout; startRow: number; rowCount: number }[]): RowCopyPlan {
  const first = ranges[0]?.source;
  if (first?.shape.length !== 4) throw new Error('Row operations need at least one tensor, of rank 4');
  const totalRowCount = ranges.reduce((sum, { rowCount }) => sum + rowCount, 0);
  const layout = { type: first.type, shape: replaceAxis(first.shape, ROW_AXIS, totalRowCount) };
  const rowBytes = getByteLength({ type: first.type, shape: first.shape.slice(ROW_AXIS + 1) });
  const planes = createRange(countElements(first.shape.slice(0, ROW_AXIS)));

  const copies: ByteCopy[] = [];
  let targetRow = 0;
  ranges.forEach(({ source: { type, shape }, startRow, rowCount }, sourceIndex) => {
    if (type !== layout.type || !areShapesEqual(replaceAxis(shape, ROW_AXIS, totalRowCount), layout.shape)) {
      throw new Error(`Rows of ${type} [${shape}] cannot be joined to ${first.type} [${first.shape}]`);
    }
    for (const plane of planes) {
      copies.push({
        sourceIndex,
        sourceOffset: (plane * shape[ROW_AXIS]! + startRow) * rowBytes,
        targetOffset: (plane * totalRowCount + targetRow) * rowBytes,
        byteLength: rowCount * rowBytes,
      });
    }
    targetRow += rowCount;
  });
  return { layout, copies };
}
