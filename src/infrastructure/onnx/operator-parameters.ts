/** Reads the parameters that shape inference and code generation both need, with ONNX's defaults applied. */
import { createRange, resolveIndex } from './shapes';
import {
  createNodeError,
  findConstantInput,
  getEnumAttribute,
  getInput,
  getListAttribute,
  getNumberAttribute,
  type TypedNode,
} from './typed-graph';

/** One spatial axis of a Conv or pooling window. */
export interface WindowAxis {
  size: number;
  stride: number;
  dilation: number;
  padBefore: number;
  padAfter: number;
}

export function getWindow(node: TypedNode): [rows: WindowAxis, columns: WindowAxis] {
  if (getInput(node, 0).shape.length !== 4) throw createNodeError(node, 'input 0 must have rank 4');
  getEnumAttribute(node, 'auto_pad', 'NOTSET', ['NOTSET', 'VALID']);
  const sizes = getListAttribute(node, 'kernel_shape', node.inputs[1]?.shape.slice(2));
  const strides = getListAttribute(node, 'strides', [1, 1]);
  const dilations = getListAttribute(node, 'dilations', [1, 1]);
  const pads = getListAttribute(node, 'pads', [0, 0, 0, 0]);
  const getWindowAxis = (axis: number) => ({
    size: sizes[axis]!,
    stride: strides[axis]!,
    dilation: dilations[axis]!,
    padBefore: pads[axis]!,
    padAfter: pads[axis + 2]!,
  });
  return [getWindowAxis(0), getWindowAxis(1)];
}

export function getAxis(node: TypedNode, defaultAxis?: number): number {
  return resolveIndex(getNumberAttribute(node, 'axis', defaultAxis), getInput(node, 0).shape.length);
}

export function getPermutation(node: TypedNode): readonly number[] {
  return getListAttribute(node, 'perm', createRange(getInput(node, 0).shape.length).reverse());
}

export function getReducedAxes(node: TypedNode): number[] {
  if ('axes' in node.attributes)
    throw createNodeError(node, 'axes is an input since opset 18, not an attribute');
  return resolveAxes(node, findConstantInput(node, 1));
}

/** One range for each axis of the input. */
export function getSliceRanges(node: TypedNode): { start: number; step: number; count: number }[] {
  const [starts = [], ends = [], axes, steps] = [1, 2, 3, 4].map((index) => findConstantInput(node, index));
  const slicedAxes = resolveAxes(node, axes ?? createRange(starts.length));
  return getInput(node, 0).shape.map((size, axis) => {
    const index = slicedAxes.indexOf(axis);
    if (index < 0) return { start: 0, step: 1, count: size };
    const step = steps?.[index] ?? 1;
    const limit = step > 0 ? size : size - 1;
    const start = Math.max(0, Math.min(resolveIndex(starts[index]!, size), limit));
    const end = Math.max(step > 0 ? 0 : -1, Math.min(resolveIndex(ends[index]!, size), limit));
    return { start, step, count: Math.max(0, Math.ceil((end - start) / step)) };
  });
}

/** The padding of each axis of the input. */
export function getPadding(node: TypedNode): { before: number; after: number }[] {
  const pads = findConstantInput(node, 1) ?? [];
  const paddedAxes = resolveAxes(node, findConstantInput(node, 3));
  if (pads.length !== paddedAxes.length * 2)
    throw createNodeError(node, 'pads needs two values for each axis');
  return getInput(node, 0).shape.map((_, axis) => {
    const index = paddedAxes.indexOf(axis);
    return index < 0
      ? { before: 0, after: 0 }
      : { before: pads[index]!, after: pads[index + paddedAxes.length]! };
  });
}

/** The output size and the scale of each axis of the input. */
export function getResizeAxes(node: TypedNode): { size: number; scale: number }[] {
  const { shape } = getInput(node, 0);
  const scales = findConstantInput(node, 2);
  const sizes = findConstantInput(node, 3);
  const resizedAxes = resolveAxes(node, getListAttribute(node, 'axes', createRange(shape.length)));
  return shape.map((size, axis) => {
    const index = resizedAxes.indexOf(axis);
    if (index < 0) return { size, scale: 1 };
    if (sizes) return { size: sizes[index]!, scale: sizes[index]! / size };
    if (scales) return { size: Math.floor(Math.fround(size * scales[index]!)), scale: scales[index]! };
    throw createNodeError(node, 'either scales or sizes is required');
  });
}

/** Omitted `axes` mean every axis. */
function resolveAxes(node: TypedNode, axes: readonly number[] | undefined): number[] {
  const rank = getInput(node, 0).shape.length;
  return (axes ?? createRange(rank)).map((axis) => resolveIndex(axis, rank));
}
