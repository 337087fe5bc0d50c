import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ReorderQueue } from './reorder-queue';

function createQueue(decodeOrder: number[]) {
  const queue = new ReorderQueue<{ timestampUs: number }>();
  decodeOrder.forEach((timestampUs) => queue.expectFrame(timestampUs));
  const takeTimestamps = () => queue.takeReadyFrames().map(({ timestampUs }) => timestampUs);
  function addFrame(timestampUs: number): number[] {
    queue.addFrame({ timestampUs });
    return takeTimestamps();
  }
  return { queue, addFrame, takeTimestamps };
}

it('releases each frame of a B-pyramid as soon as it is due', () => {
  const decodeOrder = [0, 4, 2, 1, 3];
  expect(decodeOrder.map(createQueue(decodeOrder).addFrame)).toEqual([[0], [], [], [1, 2], [3, 4]]);
});

it('holds no frame of a decoder that reorders by itself', () => {
  expect([0, 1, 2, 3, 4].map(createQueue([0, 4, 2, 1, 3]).addFrame)).toEqual([[0], [1], [2], [3], [4]]);
});

it('stops waiting for a frame that the decoder dropped', () => {
  expect([0, 2, 3].map(createQueue([0, 2, 1, 3]).addFrame)).toEqual([[0], [], [2, 3]]);
});

it('returns every decoded frame in presentation order, in either output order', () => {
  const packets = fc.uniqueArray(fc.record({ timestampUs: fc.nat(100), isDropped: fc.boolean() }), {
    selector: ({ timestampUs }) => timestampUs,
  });
  const property = fc.property(packets, fc.boolean(), (stream, usesDecodeOrder) => {
    const { queue, addFrame, takeTimestamps } = createQueue(stream.map(({ timestampUs }) => timestampUs));
    const decoded = stream.filter(({ isDropped }) => !isDropped).map(({ timestampUs }) => timestampUs);
    const expected = [...decoded].sort((a, b) => a - b);

    const released = (usesDecodeOrder ? decoded : expected).flatMap(addFrame);
    queue.endStream();

    expect([...released, ...takeTimestamps()]).toEqual(expected);
  });
  fc.assert(property, { seed: 1 });
});
