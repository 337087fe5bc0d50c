/** In-memory form of an ONNX graph (opset 18). Operators and attributes keep their ONNX names and semantics. */
export interface Graph {
  name: string;
  inputs: GraphInput[];
  /** Names of the values that a run returns. */
  outputs: string[];
  constants: GraphConstant[];
  /** In topological order. */
  nodes: GraphNode[];
}

/** A graph loaded from a model file. Its sizes are dynamic, so it runs only inlined in a Graph. */
export interface Model extends Omit<Graph, 'inputs'> {
  inputs: string[];
  /** The file's `metadata_props`. */
  metadata: Record<string, string>;
}

/** Element types that can enter and leave a graph. */
export type TensorType = 'float32' | 'uint8' | 'uint16' | 'int32';
export type Shape = readonly number[];

export interface GraphInput {
  name: string;
  type: TensorType;
  shape: Shape;
}

export type GraphConstant = { name: string; shape: Shape } & (
  { type: 'float32'; data: Float32Array } | { type: 'int64'; data: readonly number[] }
);

export type Attributes = Record<string, number | string | readonly number[]>;

export interface GraphNode {
  operator: string;
  /** An empty string is an omitted optional input. */
  inputs: string[];
  outputs: string[];
  attributes: Attributes;
}

/** `TensorProto.DataType` values, as taken by the `to` attribute of Cast. */
export const ONNX_DATA_TYPES = { float32: 1, uint8: 2, uint16: 4, int32: 6, int64: 7, bool: 9 } as const;
