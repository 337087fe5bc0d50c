import { describe, expect, it } from 'vitest';
import { createTestSession, downloadFloats } from '../../../test/support/compute';
import { allocateFrameBuffer } from '../../domain/frame';
import { cropFrame } from './crop-frame';
import { createFrameUploader } from './frame-uploader';

const PADDING = 999;
const PADDED_P010_ROWS = [
  [64, 65, 66, 67, PADDING],
  [937, 938, 939, 940, PADDING],
  [500, 600, 501, 601],
];
const PADDED_P010_FRAME = {
  format: 'P010',
  width: 4,
  height: 2,
  data: new Uint8Array(Uint16Array.from(PADDED_P010_ROWS.flat(), (code) => code << 6).buffer),
  planes: [
    { offset: 0, stride: 10 },
    { offset: 20, stride: 10 },
  ],
};

describe.each(['cpu', 'gpu'])('frame upload on the %s back end', (kind) => {
  async function uploadCodes(frame, codeScale, { size = frame, interlaced = false } = {}) {
    const session = await createTestSession(kind);
    const { luma, chroma } = await createFrameUploader(session, { size, interlaced })(frame);
    const readCodes = async (tensor) =>
      [...(await downloadFloats(session, tensor))].map((value) => Math.round(value * codeScale));
    return { luma: await readCodes(luma), chroma: await readCodes(chroma) };
  }

  it('reads P010 with padded rows', async () => {
    expect(await uploadCodes(PADDED_P010_FRAME, 1020)).toEqual({
      luma: [64, 65, 66, 67, 937, 938, 939, 940],
      chroma: [500, 501, 600, 601],
    });
  });

  it('reads a cropped frame', async () => {
    const cropped = cropFrame(PADDED_P010_FRAME, { x: 2, y: 0, width: 2, height: 2 });
    expect(await uploadCodes(cropped, 1020)).toEqual({ luma: [66, 67, 939, 940], chroma: [501, 601] });
  });

  it("resizes a 4:4:4 frame of another size to the stream's 4:2:0 size", async () => {
    const frame = allocateFrameBuffer('I444', { width: 9, height: 5 });
    frame.data.fill(77);
    expect(await uploadCodes(frame, 255, { size: { width: 4, height: 2 } })).toEqual({
      luma: Array(8).fill(77),
      chroma: Array(4).fill(77),
    });
  });

  it('removes the combing of an interlaced frame', async () => {
    const frame = allocateFrameBuffer('I420', { width: 1, height: 8 });
    frame.data.set([40, 200, 40, 200, 40, 200, 40, 200]);
    const { luma } = await uploadCodes(frame, 255, { interlaced: true });
    expect(luma.slice(2, 6)).toEqual([120, 120, 120, 120]);
  });
});
