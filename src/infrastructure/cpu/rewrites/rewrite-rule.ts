import type { GraphBuilder, Value } from '../../../domain/graph/graph-builder';
import { createRange } from '../../onnx/shapes';
import type { TypedNode } from '../../onnx/typed-graph';

/** Adds operators that compute the same as `node`, and returns their result, or undefined if it does not apply. */
export type RewriteRule = (builder: GraphBuilder, node: TypedNode, inputs: Inputs) => Value | undefined;

export type Inputs = [Value, ...Value[]];

/**
 * Copies whole rows, which onnxruntime does at memory speed. `value` is taken as a list of rows of `width`
 * elements. The result has the shape `[...sizes, width]`.
 */
export function addRowGather(
  builder: GraphBuilder,
  value: Value,
  width: number,
  sizes: [number, number, number],
  getSourceRow: (...indices: [number, number, number]) => number,
): Value {
  const [outer, middle, inner] = [createRange(sizes[0]), createRange(sizes[1]), createRange(sizes[2])];
  const rows = outer.flatMap((i) => middle.flatMap((j) => inner.map((k) => getSourceRow(i, j, k))));
  return builder.addNode('Gather', [
    builder.addReshape(value, [-1, width]),
    builder.addIntegers(rows, sizes),
  ]);
}
