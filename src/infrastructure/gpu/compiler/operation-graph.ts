import { getOutput, type TypedGraph, type TypedNode, type TypedValue } from '../../onnx/typed-graph';
import { createOperation } from '../operators/create-operation';
import { ELEMENTWISE_OPERATIONS } from '../operators/elementwise';
import { countChannels, getPlaneSize, type Operation } from '../operators/operation';

/** Maps each computed value to its definition, in topological order. Inputs and constants have no entry. */
export type OperationGraph = Map<TypedValue, Definition>;

export interface Definition {
  node: TypedNode;
  operation: Operation;
  /** Recomputing the value wherever it is read is cheaper than storing it. */
  isRecomputable: boolean;
}

/** One instruction each, which is less than a load. */
const CHEAP_OPERATORS = ['Add', 'Sub', 'Mul', 'Cast'];

export function createOperationGraph(graph: TypedGraph): OperationGraph {
  const definitions: OperationGraph = new Map();
  // Values that cost about one load of an input or a constant.
  const loadLikeValues = new Set<TypedValue>();
  const isLoadLike = (value: TypedValue) => !definitions.has(value) || loadLikeValues.has(value);

  for (const node of graph.nodes) {
    const operation = createOperation(node);
    const output = getOutput(node);
    const planes = operation.reads.map(({ value }) => value).filter(isPlane);
    const isSmallFormula = node.operator in ELEMENTWISE_OPERATIONS && !isPlane(output);
    const isCheap =
      operation.isView ||
      node.operator === 'Concat' ||
      (CHEAP_OPERATORS.includes(node.operator) && planes.length <= 1);
    if (isCheap && planes.every(isLoadLike)) loadLikeValues.add(output);
    const isRecomputable = operation.isView || isSmallFormula || loadLikeValues.has(output);
    definitions.set(output, { node, operation, isRecomputable });
    if (operation.bindsWeights) requireBuffer(definitions, operation.reads[0]!.value);
  }
  return definitions;
}

/** False for scalars, rows and columns. */
function isPlane({ shape }: TypedValue): boolean {
  const { height, width } = getPlaneSize(shape);
  return height > 1 && width > 1;
}

/** A loop over channels is efficient only on a buffer, or on a padded or cropped view of one. */
function requireBuffer(definitions: OperationGraph, value: TypedValue): void {
  const definition = definitions.get(value);
  if (!definition) return;
  const { value: source, pattern } = definition.operation.reads[0]!;
  const keepsChannels = pattern === 'shifted' && countChannels(source.shape) === countChannels(value.shape);
  if (definition.operation.isView && keepsChannels) requireBuffer(definitions, source);
  else definition.isRecomputable = false;
}
