import type { Shape } from '../../domain/graph/graph';

export type NchwShape = [batchSize: number, channelCount: number, height: number, width: number];

export function countElements(shape: Shape): number {
  return shape.reduce((count, size) => count * size, 1);
}

export function areShapesEqual(first: Shape, second: Shape): boolean {
  return first.length === second.length && first.every((size, axis) => size === second[axis]);
}

/** Row-major strides, in elements. */
export function getStrides(shape: Shape): number[] {
  return shape.map((_, axis) => countElements(shape.slice(axis + 1)));
}

export function replaceAxis<Element>(list: readonly Element[], axis: number, element: Element): Element[] {
  return list.map((original, index) => (index === axis ? element : original));
}

/** Resolves a negative index, which counts from the end. */
export function resolveIndex(index: number, length: number): number {
  return index < 0 ? index + length : index;
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
