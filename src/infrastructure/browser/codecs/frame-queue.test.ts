import { describe, expect, it } from 'vitest';
import { createFrameQueue } from './frame-queue';

function listReadyTimestamps(packetTimestamps: number[], frameTimestamps: number[]): number[] {
  const queue = createFrameQueue();
  const ready: number[] = [];
  packetTimestamps.forEach(queue.expectFrame);
  for (const timestamp of frameTimestamps) {
    queue.addFrame({ timestamp });
    while (queue.isFrameReady()) ready.push(queue.takeFrame()!.timestamp);
  }
  return ready;
}

describe('createFrameQueue', () => {
  it('does not delay frames that arrive in presentation order', () => {
    expect(listReadyTimestamps([0, 2, 1], [0, 1])).toEqual([0, 1]);
  });

  it('reorders frames that arrive in decode order', () => {
    expect(listReadyTimestamps([0, 4, 2, 1, 3], [0, 4, 2, 1, 3])).toEqual([0, 1, 2, 3, 4]);
  });

  it('stops waiting for a frame that never arrives', () => {
    expect(listReadyTimestamps([0, 1, 2, 3, 4, 5], [1, 2, 3, 4, 5])).toEqual([1, 2, 3, 4, 5]);
  });
});
