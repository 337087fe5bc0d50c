import { PbfWriter } from 'pbf';
import {
  ONNX_DATA_TYPES,
  type Attributes,
  type Graph,
  type GraphConstant,
  type GraphInput,
  type GraphNode,
  type Shape,
} from '../../domain/graph/graph';
import * as fields from './proto-fields';

const IR_VERSION = 8;
const OPSET_VERSION = 18;
/** A JavaScript number does not tell whether ONNX types it as a float or an integer. */
const FLOAT_ATTRIBUTES = ['alpha', 'beta', 'cubic_coeff_a', 'extrapolation_value'];

/** Serializes `graph` as an ONNX file. */
export function encodeGraph(graph: Graph): Uint8Array {
  const writer = new PbfWriter();
  writer.writeVarintField(fields.MODEL.irVersion, IR_VERSION);
  writer.writeMessage(fields.MODEL.graph, writeGraph, graph);
  writer.writeMessage(fields.MODEL.opsetImport, writeOpset, OPSET_VERSION);
  return writer.finish();
}

function writeOpset(version: number, writer: PbfWriter): void {
  writer.writeVarintField(fields.OPSET.version, version);
}

function writeGraph(graph: Graph, writer: PbfWriter): void {
  for (const node of graph.nodes) writer.writeMessage(fields.GRAPH.node, writeNode, node);
  writer.writeStringField(fields.GRAPH.name, graph.name);
  for (const constant of graph.constants)
    writer.writeMessage(fields.GRAPH.initializer, writeTensor, constant);
  for (const input of graph.inputs) writer.writeMessage(fields.GRAPH.input, writeInput, input);
  for (const output of graph.outputs) writer.writeMessage(fields.GRAPH.output, writeValueName, output);
}

function writeNode(node: GraphNode, writer: PbfWriter): void {
  for (const input of node.inputs) writer.writeStringField(fields.NODE.input, input);
  for (const output of node.outputs) writer.writeStringField(fields.NODE.output, output);
  writer.writeStringField(fields.NODE.name, node.outputs.join());
  writer.writeStringField(fields.NODE.opType, node.operator);
  for (const entry of Object.entries(node.attributes))
    writer.writeMessage(fields.NODE.attribute, writeAttribute, entry);
}

function writeAttribute([name, value]: [string, Attributes[string]], writer: PbfWriter): void {
  const { ATTRIBUTE, ATTRIBUTE_TYPES } = fields;
  writer.writeStringField(ATTRIBUTE.name, name);
  if (typeof value === 'string') {
    writer.writeStringField(ATTRIBUTE.string, value);
    writer.writeVarintField(ATTRIBUTE.type, ATTRIBUTE_TYPES.string);
  } else if (typeof value !== 'number') {
    for (const element of value) writer.writeVarintField(ATTRIBUTE.ints, element);
    writer.writeVarintField(ATTRIBUTE.type, ATTRIBUTE_TYPES.ints);
  } else if (FLOAT_ATTRIBUTES.includes(name)) {
    writer.writeFloatField(ATTRIBUTE.float, value);
    writer.writeVarintField(ATTRIBUTE.type, ATTRIBUTE_TYPES.float);
  } else {
    writer.writeVarintField(ATTRIBUTE.int, value);
    writer.writeVarintField(ATTRIBUTE.type, ATTRIBUTE_TYPES.int);
  }
}

function writeTensor(constant: GraphConstant, writer: PbfWriter): void {
  const { TENSOR } = fields;
  writer.writePackedVarint(TENSOR.dims, [...constant.shape]);
  writer.writeVarintField(TENSOR.dataType, ONNX_DATA_TYPES[constant.type]);
  writer.writeStringField(TENSOR.name, constant.name);
  if (constant.type === 'float32') {
    const { buffer, byteOffset, byteLength } = constant.data;
    writer.writeBytesField(TENSOR.rawData, new Uint8Array(buffer, byteOffset, byteLength));
  } else {
    writer.writePackedVarint(TENSOR.int64Data, constant.data.map(clampToSafeInteger));
  }
}

/** Exporters end an open Slice at INT64_MAX, which as a double is outside the int64 range. */
function clampToSafeInteger(value: number): number {
  return Math.max(Number.MIN_SAFE_INTEGER, Math.min(value, Number.MAX_SAFE_INTEGER));
}

function writeValueName(name: string, writer: PbfWriter): void {
  writer.writeStringField(fields.VALUE_INFO.name, name);
}

function writeInput(input: GraphInput, writer: PbfWriter): void {
  writeValueName(input.name, writer);
  writer.writeMessage(fields.VALUE_INFO.type, writeType, input);
}

function writeType(input: GraphInput, writer: PbfWriter): void {
  writer.writeMessage(fields.TYPE.tensorType, writeTensorType, input);
}

function writeTensorType({ type, shape }: GraphInput, writer: PbfWriter): void {
  writer.writeVarintField(fields.TENSOR_TYPE.elementType, ONNX_DATA_TYPES[type]);
  writer.writeMessage(fields.TENSOR_TYPE.shape, writeShape, shape);
}

function writeShape(shape: Shape, writer: PbfWriter): void {
  for (const size of shape) writer.writeMessage(fields.SHAPE.dimension, writeDimension, size);
}

function writeDimension(size: number, writer: PbfWriter): void {
  writer.writeVarintField(fields.DIMENSION.value, size);
}
