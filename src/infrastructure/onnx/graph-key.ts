import type { Graph, GraphConstant } from '../../domain/graph/graph';

/** Returns a cache key that is equal for graphs of equal content. */
export function getGraphKey({ inputs, outputs, nodes, constants }: Graph): string {
  const constantKeys = constants.map(({ name, shape, data }) => [name, shape, getDigest(data)]);
  return JSON.stringify([inputs, outputs, nodes, constantKeys]);
}

/** Graphs that inline the same model share its weight arrays, which are therefore hashed once. */
const digests = new WeakMap<object, string>();

function getDigest(data: GraphConstant['data']): string {
  const digest =
    digests.get(data) ?? computeDigest(data instanceof Float32Array ? data : new Float64Array(data));
  digests.set(data, digest);
  return digest;
}

/** Two independent 32-bit multiply-xorshift hashes. */
function computeDigest({ buffer, byteOffset, byteLength }: ArrayBufferView): string {
  const words = new Int32Array(buffer, byteOffset, byteLength / 4);
  let first = 1;
  let second = 2;
  for (let index = 0; index < words.length; index++) {
    first = Math.imul(first ^ (first >>> 15) ^ words[index]!, 0x85ebca6b);
    second = Math.imul((second ^ (second >>> 13)) + words[index]!, 0xc2b2ae35);
  }
  return `${first}:${second}`;
}
