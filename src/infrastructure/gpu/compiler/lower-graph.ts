import { getAxis, getPermutation, getReducedAxes } from '../../onnx/operator-parameters';
import { areShapesEqual, countElements, replaceAxis } from '../../onnx/shapes';
import {
  getEnumAttribute,
  getInput,
  getOutput,
  type TypedGraph,
  type TypedNode,
  type TypedValue,
} from '../../onnx/typed-graph';
import { LoweredGraphBuilder } from './lowered-graph-builder';
import { cancelTranspose } from './cancel-transpose';

/** Elements that one thread combines in a step of a reduction. */
const REDUCTION_RUN_LENGTH = 64;
/** With few inputs to a node, the planner can always split a kernel that binds too many buffers. */
const MAX_INPUT_COUNT = 4;

/**
 * Rewrites a graph into the single-output operators that have a GPU implementation, without dead nodes.
 * Each graph output is produced by an Identity node, and no other node reads it.
 */
export function lowerGraph(graph: TypedGraph): TypedGraph {
  const builder = new LoweredGraphBuilder();
  const replacements = new Map<TypedValue, TypedValue>();
  const resolveValue = (value: TypedValue) => replacements.get(value) ?? value;
  for (const input of graph.inputs.filter((candidate) => benefitsFromInterleaving(graph, candidate))) {
    builder.namePrefix = `${graph.name}/${input.name}`;
    replacements.set(input, builder.addNode('Copy', [input], {}, input.shape));
  }
  for (const original of graph.nodes) {
    const node = { ...original, inputs: original.inputs.map((input) => input && resolveValue(input)) };
    builder.namePrefix = node.name;
    const outputs = (LOWERING_RULES[node.operator] ?? keepNode)(builder, node);
    outputs.forEach((output, index) => replacements.set(node.outputs[index]!, output));
  }
  const outputs = graph.outputs.map((output) => {
    const name = `${graph.name}/${output.name}`;
    const inputs = [resolveValue(output)];
    return builder.append({
      name,
      operator: 'Identity',
      inputs,
      outputs: [{ ...output, name, data: undefined }],
      attributes: {},
    });
  });
  return { ...graph, outputs, nodes: builder.getLiveNodes(outputs) };
}

/** Several GridSample nodes load a quarter as often from a copy whose channels are interleaved. */
function benefitsFromInterleaving({ nodes }: TypedGraph, input: TypedValue): boolean {
  const samplers = nodes.filter(({ operator, inputs }) => operator === 'GridSample' && inputs[0] === input);
  return samplers.length > 1 && input.shape[1]! > 2;
}

/** Returns the values that replace the node's outputs. */
type LoweringRule = (builder: LoweredGraphBuilder, node: TypedNode) => TypedValue[];

const keepNode: LoweringRule = (builder, node) => [builder.append(node)];

const lowerSplit: LoweringRule = (builder, node) => {
  const axis = getAxis(node, 0);
  let end = 0;
  return node.outputs.map(({ shape }) => {
    const start = end;
    end += shape[axis]!;
    return builder.addNode('Slice', [
      getInput(node, 0),
      ...[start, end, axis].map((value) => createConstant('int64', value)),
    ]);
  });
};

const lowerVariadic: LoweringRule = (builder, node) => {
  const inputs = node.inputs.map((_, index) => getInput(node, index));
  while (inputs.length > 1)
    inputs.unshift(builder.addNode(node.operator, inputs.splice(0, MAX_INPUT_COUNT), node.attributes));
  return inputs;
};

/** A tree of short steps, so that a whole-frame reduction is parallel. */
function addReduction(
  builder: LoweredGraphBuilder,
  reducer: string,
  input: TypedValue,
  axes: number[],
): TypedValue {
  let value = input;
  for (const axis of [...axes].sort()) {
    while (value.shape[axis]! > 1) {
      const shape = replaceAxis(value.shape, axis, Math.ceil(value.shape[axis]! / REDUCTION_RUN_LENGTH));
      value = builder.addNode(
        'PartialReduce',
        [value],
        { reducer, axis, isFirstStep: Number(value === input) },
        shape,
      );
    }
  }
  return value;
}

const lowerReduction: LoweringRule = (builder, node) => {
  getEnumAttribute(node, 'noop_with_empty_axes', 0, [0]);
  const input = getInput(node, 0);
  const { shape } = getOutput(node);
  const isMean = node.operator === 'ReduceMean';
  let value = addReduction(builder, isMean ? 'ReduceSum' : node.operator, input, getReducedAxes(node));
  if (isMean)
    value = builder.addNode('Mul', [
      value,
      createConstant('float32', countElements(shape) / countElements(input.shape)),
    ]);
  return [areShapesEqual(value.shape, shape) ? value : builder.addNode('Reshape', [value], {}, shape)];
};

const lowerSoftmax: LoweringRule = (builder, node) => {
  const input = getInput(node, 0);
  const axes = [getAxis(node, -1)];
  const shifted = builder.addNode('Sub', [input, addReduction(builder, 'ReduceMax', input, axes)]);
  const exponentials = builder.addNode('Exp', [shifted]);
  return [builder.addNode('Div', [exponentials, addReduction(builder, 'ReduceSum', exponentials, axes)])];
};

/** Makes the grid channels-first, so that the code that computes it fuses into the sampling. */
const lowerGridSample: LoweringRule = (builder, node) => {
  const grid = getInput(node, 1);
  const producer = builder.producers.get(grid);
  const isTransposed =
    producer?.operator === 'Transpose' && areShapesEqual(getPermutation(producer), [0, 2, 3, 1]);
  const planarGrid = isTransposed
    ? getInput(producer, 0)
    : builder.addNode('Transpose', [grid], { perm: [0, 3, 1, 2] });
  return [builder.append({ ...node, inputs: [getInput(node, 0), planarGrid] })];
};

function createConstant(type: 'float32' | 'int64', value: number): TypedValue {
  return { name: `constant ${value}`, type, shape: [], data: [value] };
}

const LOWERING_RULES: Record<string, LoweringRule> = {
  Concat: lowerVariadic,
  GridSample: lowerGridSample,
  Identity: (_, node) => [getInput(node, 0)],
  Max: lowerVariadic,
  Min: lowerVariadic,
  ReduceMax: lowerReduction,
  ReduceMean: lowerReduction,
  ReduceMin: lowerReduction,
  ReduceSum: lowerReduction,
  Softmax: lowerSoftmax,
  Split: lowerSplit,
  Transpose: (builder, node) => [cancelTranspose(builder, node) ?? builder.append(node)],
};
