import { PbfReader } from 'pbf';
import { ONNX_DATA_TYPES, type GraphConstant, type GraphNode, type Model } from '../../domain/graph/graph';
import { ATTRIBUTE, ENTRY, GRAPH, MODEL, NODE, TENSOR, VALUE_INFO } from './proto-fields';

/** Parses an ONNX file. Constant nodes become constants. */
export function decodeModel(name: string, bytes: Uint8Array): Model {
  const model: Model = { name, inputs: [], outputs: [], constants: [], nodes: [], metadata: {} };
  const reader = new PbfReader(bytes);
  reader.readFields((field) => {
    if (field === MODEL.graph) readGraph(reader, model);
    else if (field === MODEL.metadataProps) readMetadataEntry(reader, model.metadata);
  }, undefined);
  if (model.outputs.length === 0) throw new Error(`Model "${name}" has no outputs`);

  // Files of IR version 3 list their initializers among the inputs.
  const constantNames = new Set(model.constants.map((constant) => constant.name));
  return { ...model, inputs: model.inputs.filter((input) => !constantNames.has(input)) };
}

function readMessage(reader: PbfReader, readField: (field: number) => void): void {
  reader.readMessage(readField, undefined);
}

function readMetadataEntry(reader: PbfReader, metadata: Record<string, string>): void {
  let key = '';
  let value = '';
  readMessage(reader, (field) => {
    if (field === ENTRY.key) key = reader.readString();
    else if (field === ENTRY.value) value = reader.readString();
  });
  metadata[key] = value;
}

function readGraph(reader: PbfReader, model: Model): void {
  readMessage(reader, (field) => {
    if (field === GRAPH.node) readNode(reader, model);
    else if (field === GRAPH.initializer) model.constants.push(readTensor(reader));
    else if (field === GRAPH.input) model.inputs.push(readValueName(reader));
    else if (field === GRAPH.output) model.outputs.push(readValueName(reader));
  });
}

function readValueName(reader: PbfReader): string {
  let name = '';
  readMessage(reader, (field) => {
    if (field === VALUE_INFO.name) name = reader.readString();
  });
  return name;
}

function readNode(reader: PbfReader, model: Model): void {
  const node: GraphNode = { operator: '', inputs: [], outputs: [], attributes: {} };
  const tensors: GraphConstant[] = [];
  readMessage(reader, (field) => {
    if (field === NODE.input) node.inputs.push(reader.readString());
    else if (field === NODE.output) node.outputs.push(reader.readString());
    else if (field === NODE.opType) node.operator = reader.readString();
    else if (field === NODE.attribute) readAttribute(reader, node, tensors);
  });
  if (node.operator !== 'Constant') {
    model.nodes.push(node);
    return;
  }
  const [tensor] = tensors;
  if (!tensor) throw new Error(`Constant "${node.outputs[0]}" has no "value" attribute`);
  model.constants.push({ ...tensor, name: node.outputs[0]! });
}

function readAttribute(reader: PbfReader, node: GraphNode, tensors: GraphConstant[]): void {
  let name = '';
  let scalar: number | string | undefined;
  const list: number[] = [];
  readMessage(reader, (field) => {
    if (field === ATTRIBUTE.name) name = reader.readString();
    else if (field === ATTRIBUTE.float) scalar = reader.readFloat();
    else if (field === ATTRIBUTE.int) scalar = reader.readVarint(true);
    else if (field === ATTRIBUTE.string) scalar = reader.readString();
    else if (field === ATTRIBUTE.tensor) tensors.push(readTensor(reader));
    else if (field === ATTRIBUTE.floats) reader.readPackedFloat(list);
    else if (field === ATTRIBUTE.ints) reader.readPackedVarint(list, true);
  });
  node.attributes[name] = scalar ?? list;
}

function readTensor(reader: PbfReader): GraphConstant {
  let name = '';
  let dataType: number | undefined;
  let rawData: ArrayBuffer | undefined;
  const shape: number[] = [];
  const values: number[] = [];
  readMessage(reader, (field) => {
    if (field === TENSOR.dims) reader.readPackedVarint(shape);
    else if (field === TENSOR.dataType) dataType = reader.readVarint();
    else if (field === TENSOR.floatData) reader.readPackedFloat(values);
    else if (field === TENSOR.int64Data) reader.readPackedVarint(values, true);
    else if (field === TENSOR.name) name = reader.readString();
    // The copy aligns the data for the typed arrays below.
    else if (field === TENSOR.rawData) rawData = new Uint8Array(reader.readBytes()).buffer;
  });
  if (dataType === ONNX_DATA_TYPES.float32) {
    return {
      name,
      shape,
      type: 'float32',
      data: rawData ? new Float32Array(rawData) : new Float32Array(values),
    };
  }
  if (dataType === ONNX_DATA_TYPES.int64) {
    return { name, shape, type: 'int64', data: rawData ? decodeInt64(rawData) : values };
  }
  throw new Error(`Tensor "${name}" has unsupported data type ${dataType}`);
}

function decodeInt64(buffer: ArrayBuffer): number[] {
  const view = new DataView(buffer);
  return Array.from(
    { length: buffer.byteLength / 8 },
    (_, index) => view.getUint32(index * 8, true) + view.getInt32(index * 8 + 4, true) * 2 ** 32,
  );
}
