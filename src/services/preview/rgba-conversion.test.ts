import { describe, expect, it } from 'vitest';
import { createTestSession } from '../../../test/support/compute';
import { createVideoInfo } from '../../../test/support/records';
import { TRANSFER } from '../../domain/color';
import { allocateFrameBuffer } from '../../domain/frame';
import { toDisplayRect } from '../../domain/geometry';
import { convertToRgba } from './rgba-conversion';

const BT709 = { primaries: 1, transfer: 1, matrix: 1, fullRange: false };
const BT2020 = { primaries: 9, matrix: 9, fullRange: false };
const ORIENTATIONS = [0, 90, 180, 270].flatMap((rotationDeg) =>
  [false, true].map((mirrored) => ({ rotationDeg, mirrored })),
);

describe.each(['cpu', 'gpu'])('RGBA conversion on the %s back end', (kind) => {
  async function convertColor([y, u, v], color) {
    const frame = allocateFrameBuffer('I420P10', { width: 2, height: 2 });
    new Uint16Array(frame.data.buffer).set([y, y, y, y, u, v]);
    const image = await convertToRgba(
      await createTestSession(kind),
      frame,
      createVideoInfo({ color }),
      frame,
    );
    return [...image.data.subarray(0, 4)];
  }

  it.each([
    ['BT.709 limited range', [250, 409, 960], BT709],
    ['BT.601 full range', [305, 340, 1022], { ...BT709, matrix: 6, fullRange: true }],
  ])('decodes red in %s', async (_name, codes, color) => {
    expect(await convertColor(codes, color)).toEqual([255, 0, 0, 255]);
  });

  it.each([
    ['HLG', 721, TRANSFER.hlg],
    ['PQ', 573, TRANSFER.pq],
  ])('shows %s reference white bright, with headroom for highlights', async (_name, luma, transfer) => {
    expect(await convertColor([luma, 512, 512], { ...BT2020, transfer })).toEqual([224, 224, 224, 255]);
  });

  it.each(ORIENTATIONS)('moves a corner pixel where toDisplayRect says for %j', async (orientation) => {
    const frame = allocateFrameBuffer('I420', { width: 4, height: 2 });
    frame.data.set([235, 16, 16, 16, 16, 16, 16, 16, 128, 128, 128, 128]);

    const image = await convertToRgba(
      await createTestSession(kind),
      frame,
      createVideoInfo(orientation),
      frame,
    );

    const { x, y } = toDisplayRect({ x: 0, y: 0, width: 1 / 4, height: 1 / 2 }, orientation);
    expect(image.data[(y * image.height * image.width + x * image.width) * 4]).toBe(255);
  });
});
