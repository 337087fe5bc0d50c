import { describe, expect, it } from 'vitest';
import { createTestSession, loadTestModel } from '../../../test/support/compute';
import { createPan, createTexture } from '../../../test/support/moving-scenes';
import {
  comparePictures,
  measureMaxError,
  renderPicture,
  toFrameBuffer,
  toPicture,
  type Picture,
} from '../../../test/support/pictures';
import { scaleSize, type Size } from '../../domain/geometry';
import type { TargetFps } from '../../domain/job';
import { enhanceFrames } from './frame-pipeline';

const SIZE = { width: 63, height: 47 };
const SOURCE_FRAME_US = 1e6 / 30;
const pan = createPan(createTexture(1), 3, 1);

/** `time` counts source frames. */
function renderPan(time: number, size: Size): Picture {
  return renderPicture((x, y) => {
    const luma = 255 * pan(time)(x * SIZE.width, y * SIZE.height);
    return [luma, 64 + luma / 2, 192 - luma / 2];
  }, size);
}

async function enhancePan(outputSize: Size, targetFps: TargetFps): Promise<Picture[]> {
  const source = [0, 1, 2, 3].map((index) => ({
    ...toFrameBuffer(renderPan(index, SIZE)),
    timestampUs: Math.round(index * SOURCE_FRAME_US),
    durationUs: Math.round(SOURCE_FRAME_US),
  }));
  const session = await createTestSession('cpu');
  const frames = enhanceFrames(
    { session, loadModel: loadTestModel, size: SIZE, accuracy: 'normal' },
    source,
    {
      outputSize,
      targetFps,
      denoise: false,
      interlaced: false,
      pixelFormat: 'I420',
    },
  );
  const pictures = [];
  for await (const frame of frames) pictures.push(toPicture(frame));
  return pictures;
}

describe.each([1.5, 2])('interpolation to 60 fps at scale %s', (scale) => {
  const outputSize = scaleSize(SIZE, scale);

  it('upscales a source frame exactly as it does at the original frame rate', async () => {
    const [, expected] = await enhancePan(outputSize, 'original');
    const [, , actual] = await enhancePan(outputSize, 60);
    expect(measureMaxError(actual!, expected!)).toBe(0);
  });

  it('follows a pan in luma and chroma', async () => {
    const pictures = await enhancePan(outputSize, 60);
    const { luma, chroma } = comparePictures(pictures[3]!, renderPan(1.5, outputSize));
    expect(Math.min(luma, chroma)).toBeGreaterThan(40);
  });
});
