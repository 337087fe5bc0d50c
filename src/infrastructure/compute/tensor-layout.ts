import type { Shape, TensorType } from '../../domain/graph/graph';
import type { DownloadRequest, Tensor } from '../../domain/ports/compute';
import { areShapesEqual, countElements } from '../onnx/shapes';
import type { TypedValue } from '../onnx/typed-graph';

export interface TensorLayout {
  type: TensorType;
  shape: Shape;
}

export const TYPED_ARRAYS = {
  float32: Float32Array,
  uint8: Uint8Array,
  uint16: Uint16Array,
  int32: Int32Array,
};

export function getByteLength({ type, shape }: TensorLayout): number {
  return countElements(shape) * TYPED_ARRAYS[type].BYTES_PER_ELEMENT;
}

export function getOutputLayout({ name, type, shape }: TypedValue): TensorLayout {
  if (type === 'bool' || type === 'int64') throw new Error(`Output "${name}" has unsupported type ${type}`);
  return { type, shape };
}

/** Returns the tensors in the order of `expected`. Throws if one is missing or has another layout. */
export function orderInputs(expected: TypedValue[], inputs: Record<string, Tensor>): Tensor[] {
  return expected.map(({ name, type, shape }) => {
    const tensor = inputs[name];
    if (!tensor) throw new Error(`Input "${name}" is missing`);
    if (tensor.type !== type || !areShapesEqual(tensor.shape, shape)) {
      throw new Error(`Input "${name}" is ${tensor.type} [${tensor.shape}], expected ${type} [${shape}]`);
    }
    return tensor;
  });
}

export function validateUpload(data: ArrayBufferView, layout: TensorLayout): void {
  if (data.byteLength > getByteLength(layout)) {
    throw new Error(`${data.byteLength} bytes do not fit a ${layout.type} [${layout.shape}] tensor`);
  }
}

export function validateDownload({ tensor, destination }: DownloadRequest): void {
  if (destination.byteLength !== getByteLength(tensor)) {
    throw new Error(`destination has ${destination.byteLength} bytes, expected ${getByteLength(tensor)}`);
  }
}
