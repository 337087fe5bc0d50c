import type { TypedValue } from '../../onnx/typed-graph';
import { isDenseConvolution } from '../operators/convolution';
import type { OperationGraph } from './operation-graph';

/** What networks put between two layers. */
const HIDDEN_OPERATORS = [
  'Relu',
  'LeakyRelu',
  'PRelu',
  'Add',
  'Concat',
  'Slice',
  'Pad',
  'DepthToSpace',
  'SpaceToDepth',
];

/**
 * Returns the values that may be f16: hidden activations, which come only from layers of a network and go only
 * to others. Samples, coordinates and the networks' outputs need more than f16's 11 significant bits.
 */
export function findHiddenActivations(graph: OperationGraph): Set<TypedValue> {
  const definitions = [...graph].map(([value, { node, operation }]) => ({
    value,
    operator: node.operator,
    isLayer: isDenseConvolution(node),
    sources: operation.reads.map((read) => read.value).filter((source) => !source.data),
  }));

  const hidden = new Set<TypedValue>();
  for (const { value, operator, isLayer, sources } of definitions) {
    const followsLayers = sources.length > 0 && sources.every((source) => hidden.has(source));
    if (isLayer || (followsLayers && HIDDEN_OPERATORS.includes(operator))) hidden.add(value);
  }
  for (const { value, isLayer, sources } of definitions.reverse()) {
    if (!isLayer && !hidden.has(value)) sources.forEach((source) => hidden.delete(source));
  }
  return hidden;
}
