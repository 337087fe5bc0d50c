import { ONNX_DATA_TYPES, type Graph } from '../../domain/graph/graph';
import { inferOutputShapes } from './shape-rules';
import {
  createNodeError,
  getInput,
  type ElementType,
  type TypedGraph,
  type TypedNode,
  type TypedValue,
} from './typed-graph';

/** Infers the element type and shape of every value. Throws on an unsupported or inconsistent node. */
export function inferTypes(graph: Graph): TypedGraph {
  const values = new Map<string, TypedValue>();
  for (const value of [...graph.inputs, ...graph.constants]) values.set(value.name, value);
  const getValue = (name: string) => {
    const value = values.get(name);
    if (!value) throw new Error(`Graph "${graph.name}" uses "${name}" before it is defined`);
    return value;
  };

  const nodes = graph.nodes.map(({ operator, inputs, outputs, attributes }) => {
    const node: TypedNode = {
      name: `${graph.name}/${outputs[0]}`,
      operator,
      attributes,
      inputs: inputs.map((name) => (name === '' ? undefined : getValue(name))),
      outputs: [],
    };
    node.outputs = inferOutputShapes(node, outputs.length).map((shape, index) => {
      if (!shape.every((size) => Number.isInteger(size) && size > 0)) {
        throw createNodeError(node, `output shape [${shape}] is invalid`);
      }
      return { name: outputs[index]!, type: inferElementType(node), shape };
    });
    for (const output of node.outputs) values.set(output.name, output);
    return node;
  });
  return { name: graph.name, inputs: graph.inputs, outputs: graph.outputs.map(getValue), nodes };
}

function inferElementType(node: TypedNode): ElementType {
  if (node.operator === 'Less' || node.operator === 'Greater') return 'bool';
  if (node.operator === 'Where') return getInput(node, 1).type;
  if (node.operator !== 'Cast') return getInput(node, 0).type;

  const types = Object.keys(ONNX_DATA_TYPES) as ElementType[];
  const type = types.find((candidate) => ONNX_DATA_TYPES[candidate] === node.attributes.to);
  if (!type) throw createNodeError(node, `attribute to=${node.attributes.to} is not supported`);
  return type;
}
