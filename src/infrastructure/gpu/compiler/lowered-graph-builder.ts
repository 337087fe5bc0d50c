import type { Attributes, Shape } from '../../../domain/graph/graph';
import { inferOutputShapes } from '../../onnx/shape-rules';
import { getOutput, type TypedNode, type TypedValue } from '../../onnx/typed-graph';

/** Collects single-output nodes in topological order. */
export class LoweredGraphBuilder {
  namePrefix = '';
  readonly producers = new Map<TypedValue, TypedNode>();

  append(node: TypedNode): TypedValue {
    this.producers.set(getOutput(node), node);
    return getOutput(node);
  }

  /** Adds a node whose output has the type of its first input. */
  addNode(operator: string, inputs: TypedValue[], attributes: Attributes = {}, shape?: Shape): TypedValue {
    const name = `${this.namePrefix}.${this.producers.size}`;
    const node: TypedNode = { name, operator, inputs, outputs: [], attributes };
    node.outputs.push({ name, type: inputs[0]!.type, shape: shape ?? inferOutputShapes(node, 1)[0]! });
    return this.append(node);
  }

  getLiveNodes(outputs: TypedValue[]): TypedNode[] {
    const liveValues = new Set(outputs);
    for (const value of liveValues) {
      for (const input of this.producers.get(value)?.inputs ?? []) if (input) liveValues.add(input);
    }
    return [...this.producers.values()].filter((node) => liveValues.has(getOutput(node)));
  }
}
