import type { Attributes, ONNX_DATA_TYPES, Shape } from '../../domain/graph/graph';

/** A graph whose names are resolved to values of known type and shape. */
export interface TypedGraph {
  name: string;
  inputs: TypedValue[];
  outputs: TypedValue[];
  /** In topological order. */
  nodes: TypedNode[];
}

export type ElementType = keyof typeof ONNX_DATA_TYPES;

export interface TypedValue {
  name: string;
  type: ElementType;
  shape: Shape;
  /** The elements of a constant. */
  data?: Float32Array | readonly number[];
}

export interface TypedNode {
  name: string;
  operator: string;
  /** An omitted optional input is undefined. */
  inputs: (TypedValue | undefined)[];
  outputs: TypedValue[];
  attributes: Attributes;
}

export function getInput(node: TypedNode, index: number): TypedValue {
  const input = node.inputs[index];
  if (!input) throw createNodeError(node, `input ${index} is missing`);
  return input;
}

/** The output of a single-output node. */
export function getOutput(node: TypedNode): TypedValue {
  return node.outputs[0]!;
}

/** The elements of a constant input, or undefined if the input is omitted or empty. */
export function findConstantInput(node: TypedNode, index: number): number[] | undefined {
  const input = node.inputs[index];
  if (!input) return undefined;
  if (!input.data) throw createNodeError(node, `input ${index} ("${input.name}") must be a constant`);
  return input.data.length > 0 ? Array.from(input.data) : undefined;
}

export function getNumberAttribute(node: TypedNode, name: string, defaultValue?: number): number {
  const value = node.attributes[name] ?? defaultValue;
  if (typeof value !== 'number') throw createNodeError(node, `attribute ${name} must be a number`);
  return value;
}

export function getListAttribute(
  node: TypedNode,
  name: string,
  defaultValue?: readonly number[],
): readonly number[] {
  const value = node.attributes[name] ?? defaultValue;
  if (typeof value !== 'object') throw createNodeError(node, `attribute ${name} must be a list`);
  return value;
}

/** Returns an attribute that must be one of `supported`. */
export function getEnumAttribute<const Choice extends string | number>(
  node: TypedNode,
  name: string,
  defaultValue: string | number,
  supported: readonly Choice[],
): Choice {
  const value = node.attributes[name] ?? defaultValue;
  const choice = supported.find((candidate) => candidate === value);
  if (choice === undefined) throw createNodeError(node, `attribute ${name}=${value} is not supported`);
  return choice;
}

export function createNodeError(node: TypedNode, problem: string): Error {
  return new Error(`${node.operator} node "${node.name}": ${problem}`);
}
