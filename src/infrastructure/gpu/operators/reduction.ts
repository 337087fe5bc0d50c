import { getAxis } from '../../onnx/operator-parameters';
import { replaceAxis } from '../../onnx/shapes';
import {
  createNodeError,
  getEnumAttribute,
  getInput,
  getOutput,
  type TypedNode,
} from '../../onnx/typed-graph';
import { checkBounds, flattenIndices, selectValue } from '../wgsl/indices';
import { accumulateInLoop, accumulateUnrolled, MAXIMUM, MINIMUM, SUM } from './accumulate';
import { isChannelAxis, LOAD_SIZE, type Operation } from './operation';

const REDUCERS = { ReduceSum: SUM, ReduceMin: MINIMUM, ReduceMax: MAXIMUM };

/**
 * One step of a reduction, as produced by lowering: each output element combines a run of consecutive
 * elements along one axis.
 */
export function createPartialReduce(node: TypedNode): Operation {
  const value = getInput(node, 0);
  if (value.type !== 'float32') throw createNodeError(node, `type ${value.type} is not supported`);
  const axis = getAxis(node);
  const reducer = REDUCERS[getEnumAttribute(node, 'reducer', '', ['ReduceSum', 'ReduceMin', 'ReduceMax'])];
  const size = value.shape[axis]!;
  const runCount = getOutput(node).shape[axis]!;
  const runLength = Math.ceil(size / runCount);

  if (runCount === 1 && isChannelAxis(value.shape, axis)) {
    return {
      reads: [{ value, pattern: 'aligned' }],
      codeSize: size,
      emit: ({ shader, read }, indices) =>
        accumulateUnrolled(shader, reducer, size, (index) => read(value, replaceAxis(indices, axis, index))),
    };
  }
  return {
    // Fusing one step into the next would serialize the reduction.
    reads: [{ value, pattern: node.attributes.isFirstStep ? 'permuted' : 'repeated' }],
    codeSize: LOAD_SIZE,
    work: runLength * LOAD_SIZE,
    emit: ({ shader, read }, indices) =>
      accumulateInLoop(shader, reducer, runLength, (step) => {
        const index = flattenIndices(shader, [indices[axis]!, step], [runCount, runLength]);
        const emitElement = () => read(value, replaceAxis(indices, axis, index));
        return selectValue(shader, checkBounds(shader, index, size, axis), emitElement, reducer.identity);
      }),
  };
}
