import type { Neighbourhood } from '../../domain/interpolation/frame-pair';

/** Yields each item only once `count` later ones have been pulled, so that their work is already enqueued. */
export async function* readAhead<Item>(items: AsyncIterable<Item>, count: number): AsyncIterable<Item> {
  const queue: Item[] = [];
  for await (const item of items) {
    queue.push(item);
    if (queue.length > count) yield queue.shift()!;
  }
  yield* queue;
}

export async function* addNeighbours<Item extends object>(
  items: AsyncIterable<Item>,
): AsyncIterable<Neighbourhood<Item>> {
  let previous: Item | undefined;
  let current: Item | undefined;
  for await (const next of items) {
    if (current) yield { previous, current, next };
    [previous, current] = [current, next];
  }
  if (current) yield { previous, current };
}
