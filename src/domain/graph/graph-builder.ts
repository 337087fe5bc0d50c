import {
  ONNX_DATA_TYPES,
  type Attributes,
  type Graph,
  type GraphConstant,
  type GraphInput,
  type GraphNode,
  type Model,
  type Shape,
  type TensorType,
} from './graph';

/** The name of a value in the graph under construction. */
export type Value = string;

/** Builds a static-shape graph from operators and inlined models. */
export class GraphBuilder {
  private readonly inputs: GraphInput[] = [];
  private readonly constants: GraphConstant[] = [];
  private readonly nodes: GraphNode[] = [];
  private nameCount = 0;

  addInput(name: string, type: TensorType, shape: Shape): Value {
    this.inputs.push({ name, type, shape });
    return name;
  }

  addFloats(data: ArrayLike<number>, shape: Shape = [data.length]): Value {
    const name = this.createName('floats');
    this.constants.push({ name, shape, type: 'float32', data: Float32Array.from(data) });
    return name;
  }

  addIntegers(data: readonly number[], shape: Shape = [data.length]): Value {
    const name = this.createName('integers');
    this.constants.push({ name, shape, type: 'int64', data });
    return name;
  }

  /** Adds a single-output operator. A number among `inputs` becomes a float scalar. */
  addNode(operator: string, inputs: (Value | number)[], attributes: Attributes = {}): Value {
    const output = this.createName(operator);
    const inputNames = inputs.map((input) =>
      typeof input === 'number' ? this.addFloats([input], []) : input,
    );
    this.nodes.push({ operator, inputs: inputNames, outputs: [output], attributes });
    return output;
  }

  addCast(value: Value, type: TensorType): Value {
    return this.addNode('Cast', [value], { to: ONNX_DATA_TYPES[type] });
  }

  /** Keeps indices `start` (inclusive) to `end` (exclusive) of one axis. */
  addSlice(value: Value, axis: number, start: number, end: number): Value {
    const parameters = [start, end, axis].map((parameter) => this.addIntegers([parameter]));
    return this.addNode('Slice', [value, ...parameters]);
  }

  addReshape(value: Value, shape: Shape): Value {
    return this.addNode('Reshape', [value, this.addIntegers(shape)]);
  }

  /** Inlines `model` with its inputs bound by name, and returns the outputs named in `outputNames`. */
  addModel<Output extends string>(
    model: Model,
    inputs: Record<string, Value>,
    outputNames: readonly Output[],
  ): Record<Output, Value> {
    const unboundInput = model.inputs.find((name) => !(name in inputs));
    if (unboundInput) throw new Error(`Input "${unboundInput}" of model "${model.name}" is not bound`);
    const unknownOutput = outputNames.find((name) => !model.outputs.includes(name));
    if (unknownOutput) throw new Error(`Model "${model.name}" has no output "${unknownOutput}"`);

    const prefix = this.createName(model.name);
    const resolveName = (name: string) => (name === '' ? '' : (inputs[name] ?? `${prefix}/${name}`));
    for (const constant of model.constants)
      this.constants.push({ ...constant, name: resolveName(constant.name) });
    for (const node of model.nodes) {
      this.nodes.push({
        ...node,
        inputs: node.inputs.map(resolveName),
        outputs: node.outputs.map(resolveName),
      });
    }
    return Object.fromEntries(outputNames.map((name) => [name, resolveName(name)])) as Record<Output, Value>;
  }

  /** The keys of `outputs` name the graph's outputs, and must differ from the names of its inputs. */
  build(name: string, outputs: Record<string, Value>): Graph {
    const duplicate = this.inputs.find((input) => input.name in outputs);
    if (duplicate)
      throw new Error(`Graph "${name}" has both an input and an output named "${duplicate.name}"`);
    const outputNodes = Object.entries(outputs).map(([outputName, value]) => ({
      operator: 'Identity',
      inputs: [value],
      outputs: [outputName],
      attributes: {},
    }));
    return {
      name,
      inputs: [...this.inputs],
      outputs: Object.keys(outputs),
      constants: [...this.constants],
      nodes: [...this.nodes, ...outputNodes],
    };
  }

  private createName(label: string): string {
    return `${label}#${this.nameCount++}`;
  }
}
