import type { Model } from '../../domain/graph/graph';

/** Reads an integer that the model's export script recorded, such as the `radius` that a strip must add. */
export function readModelInteger(model: Model, key: string): number {
  const value = Number(model.metadata[key]);
  if (!Number.isInteger(value)) throw new Error(`Model "${model.name}" has no integer metadata "${key}"`);
  return value;
}
