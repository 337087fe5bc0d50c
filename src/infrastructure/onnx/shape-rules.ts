import type { Shape } from '../../domain/graph/graph';
import {
  getAxis,
  getPadding,
  getPermutation,
  getReducedAxes,
  getResizeAxes,
  getSliceRanges,
  getWindow,
} from './operator-parameters';
import { areShapesEqual, countElements, createRange, replaceAxis, type NchwShape } from './shapes';
import {
  createNodeError,
  findConstantInput,
  getInput,
  getNumberAttribute,
  type TypedNode,
} from './typed-graph';

/** Returns the shapes of the `outputCount` outputs of `node`. Throws if its inputs are inconsistent. */
export function inferOutputShapes(node: TypedNode, outputCount: number): Shape[] {
  if (node.operator === 'Split') return inferSplit(node, outputCount);
  const inferShape = ELEMENTWISE_OPERATORS.includes(node.operator)
    ? inferBroadcast
    : SHAPE_RULES[node.operator];
  if (!inferShape) throw createNodeError(node, 'the operator is not supported');
  return [inferShape(node)];
}

const ELEMENTWISE_OPERATORS = [
  ['Identity', 'Cast', 'Relu', 'LeakyRelu', 'PRelu', 'Sigmoid', 'Tanh', 'Clip'],
  ['Exp', 'Log', 'Pow', 'Sqrt', 'Abs', 'Neg', 'Reciprocal', 'Floor', 'Round'],
  ['Add', 'Sub', 'Mul', 'Div', 'Min', 'Max', 'Less', 'Greater', 'Where'],
].flat();

const SHAPE_RULES: Record<string, (node: TypedNode) => Shape> = {
  AveragePool: inferWindow,
  Concat: inferConcat,
  Conv: inferConv,
  DepthToSpace: (node) => {
    const [batch, channels, height, width] = getInput(node, 0).shape as NchwShape;
    const block = getNumberAttribute(node, 'blocksize');
    return [batch, channels / block ** 2, height * block, width * block];
  },
  Expand: (node) => broadcastShapes(node, [getInput(node, 0).shape, findConstantInput(node, 1) ?? []]),
  Gather: (node) => {
    const { shape } = getInput(node, 0);
    const axis = getAxis(node, 0);
    return [...shape.slice(0, axis), ...getInput(node, 1).shape, ...shape.slice(axis + 1)];
  },
  GridSample: (node) => [...getInput(node, 0).shape.slice(0, 2), ...getInput(node, 1).shape.slice(1, 3)],
  MaxPool: inferWindow,
  Pad: (node) =>
    getPadding(node).map(({ before, after }, axis) => before + getInput(node, 0).shape[axis]! + after),
  ReduceMax: inferReduce,
  ReduceMean: inferReduce,
  ReduceMin: inferReduce,
  ReduceSum: inferReduce,
  Reshape: inferReshape,
  Resize: (node) => getResizeAxes(node).map(({ size }) => size),
  Slice: (node) => getSliceRanges(node).map(({ count }) => count),
  Softmax: (node) => getInput(node, 0).shape,
  SpaceToDepth: (node) => {
    const [batch, channels, height, width] = getInput(node, 0).shape as NchwShape;
    const block = getNumberAttribute(node, 'blocksize');
    return [batch, channels * block ** 2, height / block, width / block];
  },
  Transpose: (node) => getPermutation(node).map((axis) => getInput(node, 0).shape[axis]!),
};

function getInputShapes(node: TypedNode): Shape[] {
  return node.inputs.flatMap((input) => (input ? [input.shape] : []));
}

function inferBroadcast(node: TypedNode): Shape {
  return broadcastShapes(node, getInputShapes(node));
}

function broadcastShapes(node: TypedNode, shapes: Shape[]): Shape {
  const rank = Math.max(...shapes.map((shape) => shape.length));
  return createRange(rank).map((axis) => {
    const sizes = shapes.map((shape) => shape[axis - rank + shape.length] ?? 1);
    const largest = Math.max(...sizes);
    if (sizes.some((size) => size !== 1 && size !== largest)) {
      throw createNodeError(node, `shapes ${JSON.stringify(shapes)} cannot be broadcast`);
    }
    return largest;
  });
}

function inferWindow(node: TypedNode): Shape {
  const { shape } = getInput(node, 0);
  const sizes = getWindow(node).map(({ size, stride, dilation, padBefore, padAfter }, axis) => {
    const inputEnd = padBefore + shape[axis + 2]!;
    const stepCount = (inputEnd + padAfter - (size - 1) * dilation - 1) / stride;
    if (!node.attributes.ceil_mode) return Math.floor(stepCount) + 1;
    // A window that would start after the input is dropped.
    return Math.min(Math.ceil(stepCount) + 1, Math.ceil(inputEnd / stride));
  });
  return [...shape.slice(0, 2), ...sizes];
}

function inferConv(node: TypedNode): Shape {
  const channelCount = getInput(node, 0).shape[1];
  const weightShape = getInput(node, 1).shape as NchwShape;
  if (weightShape[1] * getNumberAttribute(node, 'group', 1) !== channelCount) {
    throw createNodeError(node, `weights [${weightShape}] do not fit ${channelCount} input channels`);
  }
  return replaceAxis(inferWindow(node), 1, weightShape[0]);
}

function inferConcat(node: TypedNode): Shape {
  const axis = getAxis(node);
  const shapes = getInputShapes(node);
  const size = shapes.reduce((sum, shape) => sum + shape[axis]!, 0);
  const outputShape = replaceAxis(getInput(node, 0).shape, axis, size);
  if (!shapes.every((shape) => areShapesEqual(replaceAxis(shape, axis, size), outputShape))) {
    throw createNodeError(node, `shapes ${JSON.stringify(shapes)} differ outside axis ${axis}`);
  }
  return outputShape;
}

function inferReduce(node: TypedNode): Shape {
  const axes = getReducedAxes(node);
  const reducedSizes = getNumberAttribute(node, 'keepdims', 1) ? [1] : [];
  return getInput(node, 0).shape.flatMap((size, axis) => (axes.includes(axis) ? reducedSizes : [size]));
}

function inferReshape(node: TypedNode): Shape {
  const { shape } = getInput(node, 0);
  const requested = (findConstantInput(node, 1) ?? []).map((size, axis) =>
    size === 0 ? shape[axis]! : size,
  );
  const inferredSize = countElements(shape) / countElements(requested.filter((size) => size !== -1));
  const outputShape = requested.map((size) => (size === -1 ? inferredSize : size));
  if (countElements(outputShape) !== countElements(shape)) {
    throw createNodeError(node, `shape [${shape}] cannot become [${requested}]`);
  }
  return outputShape;
}

function inferSplit(node: TypedNode, outputCount: number): Shape[] {
  const { shape } = getInput(node, 0);
  const axis = getAxis(node, 0);
  const evenSize = Math.ceil(shape[axis]! / outputCount);
  const sizes =
    findConstantInput(node, 1) ??
    createRange(outputCount).map((index) => Math.min(evenSize, shape[axis]! - index * evenSize));
  return sizes.map((size) => replaceAxis(shape, axis, size));
}
