import { createNodeError, type TypedNode } from '../../onnx/typed-graph';
import { createConvolution } from './convolution';
import { ELEMENTWISE_OPERATIONS } from './elementwise';
import { createGridSample } from './grid-sample';
import type { Operation, OperationFactory } from './operation';
import { createPool } from './pooling';
import { createPartialReduce } from './reduction';
import { createDepthToSpace, createReshape, createSpaceToDepth, createTranspose } from './reshaping';
import { createResize } from './resize';
import { createConcat, createGather, createPad, createSlice } from './slicing';

/** The operators that remain after lowering. */
const FACTORIES: Record<string, OperationFactory> = {
  ...ELEMENTWISE_OPERATIONS,
  AveragePool: createPool,
  Concat: createConcat,
  Conv: createConvolution,
  DepthToSpace: createDepthToSpace,
  Gather: createGather,
  GridSample: createGridSample,
  MaxPool: createPool,
  Pad: createPad,
  PartialReduce: createPartialReduce,
  Reshape: createReshape,
  Resize: createResize,
  Slice: createSlice,
  SpaceToDepth: createSpaceToDepth,
  Transpose: createTranspose,
};

export function createOperation(node: TypedNode): Operation {
  const factory = FACTORIES[node.operator];
  if (!factory) throw createNodeError(node, 'the operator is not supported');
  return factory(node);
}
