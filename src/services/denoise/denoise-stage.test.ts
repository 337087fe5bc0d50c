import { describe, expect, it } from 'vitest';
import { createTestSession, downloadFloats, loadTestModel } from '../../../test/support/compute';
import { createRandomValues } from '../../../test/support/graph-comparison';
import { createTexture } from '../../../test/support/moving-scenes';
import {
  comparePictures,
  createPicture,
  measureMaxError,
  subtractPictures,
  toFrameBuffer,
  type Picture,
} from '../../../test/support/pictures';
import type { EncoderPixelFormat, FrameTiming } from '../../domain/frame';
import { countPixels } from '../../domain/geometry';
import type { Accuracy } from '../../domain/job';
import type { ComputeBackendKind } from '../../domain/ports/compute';
import { createFrameUploader } from '../frames/frame-uploader';
import { releasePicture } from '../pipeline/stage';
import { createDenoiseStage } from './denoise-stage';

const ACCURACIES = ['normal', 'medium', 'high'] as const;
const SIZE = { width: 131, height: 99 };
/** Splits a picture of `SIZE` into several strips. */
const SMALL_TENSOR_BYTES = 80_000;
const FRAME_DURATION_US = 40_000;
const NOISE_SIGMA = 7;
/** Times of a clip's frames, relative to the frame that the tests inspect. */
const TIMES = [-2, -1, 0, 1, 2];
const CENTER_INDEX = TIMES.indexOf(0);

interface Options {
  kind?: ComputeBackendKind;
  accuracy?: Accuracy;
  pixelFormat?: EncoderPixelFormat;
  maxTensorBytes?: number;
}

async function denoiseClip(clip: Picture[], options: Options = {}): Promise<(Picture & FrameTiming)[]> {
  const { kind = 'cpu', accuracy = 'normal', pixelFormat, maxTensorBytes } = options;
  const session = await createTestSession(kind);
  const size = { width: clip[0]!.width, height: clip[0]!.height };
  const stage = await createDenoiseStage(
    { session, loadModel: loadTestModel, size, accuracy },
    { maxTensorBytes },
  );
  const uploadFrame = createFrameUploader(session, { size, interlaced: false });

  async function* uploadClip() {
    for (const [index, picture] of clip.entries()) {
      const timing = { timestampUs: index * FRAME_DURATION_US, durationUs: FRAME_DURATION_US };
      yield { ...(await uploadFrame(toFrameBuffer(picture, pixelFormat))), ...timing };
    }
  }

  const outputs = [];
  for await (const { timestampUs, durationUs, ...tensors } of stage(uploadClip())) {
    const chroma = await downloadFloats(session, tensors.chroma);
    const planes = [await downloadFloats(session, tensors.luma), chroma, chroma.subarray(chroma.length / 2)];
    releasePicture(tensors);
    const picture = createPicture(
      size,
      (planeIndex, _column, _row, index) => 255 * planes[planeIndex]![index]!,
    );
    outputs.push({ ...picture, timestampUs, durationUs });
  }
  return outputs;
}

async function denoiseCenterFrame(clip: Picture[], options?: Options): Promise<Picture> {
  return (await denoiseClip(clip, options))[Math.floor(clip.length / 2)]!;
}

function drawTexture({ seed = 1, offset = 0 } = {}): Picture {
  const textures = [0, 1, 2].map((planeIndex) => createTexture(3 * seed + planeIndex));
  return createPicture(SIZE, (planeIndex, column, row) =>
    planeIndex === 0
      ? 255 * textures[0]!(column + offset, row - offset)
      : 100 + 60 * textures[planeIndex]!(column + offset / 2, row - offset / 2),
  );
}

/** The sum of three uniform values from -1 to 1 is nearly Gaussian, with a variance of 1. */
function addNoise(picture: Picture, seed: number): Picture {
  const values = createRandomValues(9 * countPixels(picture), 7919 * seed);
  return createPicture(
    picture,
    (planeIndex, _column, _row, index) =>
      picture.planes[planeIndex]![index]! + NOISE_SIGMA * (values.pop()! + values.pop()! + values.pop()!),
  );
}

/** The fraction of the luma of `pattern` that is present in that of `error`, by least squares. */
function measureLeakage({ planes: [error] }: Picture, { planes: [pattern] }: Picture): number {
  const project = (plane: Float32Array) =>
    plane.reduce((sum, value, index) => sum + value * pattern[index]!, 0);
  return project(error) / project(pattern);
}

const PAN = TIMES.map((time) => drawTexture({ offset: 4.3 * time }));
const NOISY_PAN = PAN.map(addNoise);
const CLEAN_FRAME = PAN[CENTER_INDEX]!;
const NOISY_FRAME = NOISY_PAN[CENTER_INDEX]!;
const NOISY_PSNR = comparePictures(NOISY_FRAME, CLEAN_FRAME);

describe.each(ACCURACIES)('noise reduction at %s accuracy', (accuracy) => {
  it('removes most of the noise from luma and chroma', async () => {
    const { luma, chroma } = comparePictures(await denoiseCenterFrame(NOISY_PAN, { accuracy }), CLEAN_FRAME);
    expect(luma).toBeGreaterThan(NOISY_PSNR.luma + 6);
    expect(chroma).toBeGreaterThan(NOISY_PSNR.chroma + 8);
  });

  it('denoises a one-frame clip', async () => {
    const output = await denoiseCenterFrame([NOISY_FRAME], { accuracy });
    expect(comparePictures(output, CLEAN_FRAME).luma).toBeGreaterThan(NOISY_PSNR.luma + 3);
  });

  it('gains from neighbouring frames during a pan', async () => {
    const spatial = comparePictures(await denoiseCenterFrame([NOISY_FRAME], { accuracy }), CLEAN_FRAME);
    const temporal = comparePictures(await denoiseCenterFrame(NOISY_PAN, { accuracy }), CLEAN_FRAME);
    expect(temporal.luma).toBeGreaterThan(spatial.luma + 1.5);
  });

  it('leaves a clean clip within 42 dB of itself', async () => {
    const { luma, chroma } = comparePictures(await denoiseCenterFrame(PAN, { accuracy }), CLEAN_FRAME);
    expect(Math.min(luma, chroma)).toBeGreaterThan(42);
  });

  it('leaves no trail behind a faint, fast object', async () => {
    const drawBars = (times: number[], background: number) =>
      createPicture(SIZE, (planeIndex, column) => {
        const isCovered = planeIndex === 0 && times.some((time) => Math.abs(column - 64 - 24 * time) < 5);
        return background + (isCovered ? 20 : 0);
      });
    const clip = TIMES.map((time) => drawBars([time], 120));
    const output = await denoiseCenterFrame(clip.map(addNoise), { accuracy });
    const trail = drawBars(
      TIMES.filter((time) => time !== 0),
      0,
    );
    expect(measureLeakage(subtractPictures(output, clip[CENTER_INDEX]!), trail)).toBeLessThan(0.03);
  });

  it('does not blend across a cut', async () => {
    const denoiseBeforeCut = (nextScene: Picture) =>
      denoiseCenterFrame(TIMES.map((time) => (time > 0 ? nextScene : CLEAN_FRAME)).map(addNoise), {
        accuracy,
      });
    const [firstScene, secondScene] = [drawTexture({ seed: 2 }), drawTexture({ seed: 3 })];
    const outputChange = subtractPictures(
      await denoiseBeforeCut(firstScene),
      await denoiseBeforeCut(secondScene),
    );
    expect(measureLeakage(outputChange, subtractPictures(firstScene, secondScene))).toBeLessThan(0.01);
  });

  it('keeps a flat colour within half a code value', async () => {
    const flat = createPicture({ width: 6, height: 4 }, (planeIndex) => [16, 128, 240][planeIndex]!);
    expect(measureMaxError(await denoiseCenterFrame([flat], { accuracy }), flat)).toBeLessThan(0.5);
  });
});

describe('denoise stage', () => {
  it.each([1, 2, 3, 7])('returns each of %i frames once, with its timing', async (frameCount) => {
    const levels = Array.from({ length: frameCount }, (_, index) => 20 + 30 * index);
    const clip = levels.map((level) => createPicture({ width: 16, height: 16 }, () => level));
    const outputs = await denoiseClip(clip, { accuracy: 'medium' });
    expect(
      outputs.map(({ planes, timestampUs, durationUs }) => [planes[0][0], timestampUs, durationUs]),
    ).toEqual(
      levels.map((level, index) => [expect.closeTo(level, 0), index * FRAME_DURATION_US, FRAME_DURATION_US]),
    );
  });

  it('denoises 10-bit frames', async () => {
    const output = await denoiseCenterFrame(NOISY_PAN, { pixelFormat: 'P010' });
    expect(comparePictures(output, CLEAN_FRAME).luma).toBeGreaterThan(NOISY_PSNR.luma + 6);
  });

  it.each([
    { kind: 'cpu', accuracy: 'high' },
    { kind: 'gpu', accuracy: 'normal' },
  ] as const)('gives the same picture in strips on $kind at $accuracy accuracy', async (options) => {
    const clip = NOISY_PAN.slice(1, -1);
    const tiled = await denoiseCenterFrame(clip, { ...options, maxTensorBytes: SMALL_TENSOR_BYTES });
    // Sampling positions are relative to a strip, so they differ by float rounding.
    expect(measureMaxError(tiled, await denoiseCenterFrame(clip, options))).toBeLessThan(0.2);
  });

  it('agrees to 50 dB between the back ends', async () => {
    const gpuOutput = await denoiseCenterFrame(NOISY_PAN, { kind: 'gpu' });
    const { luma, chroma } = comparePictures(gpuOutput, await denoiseCenterFrame(NOISY_PAN));
    expect(Math.min(luma, chroma)).toBeGreaterThan(50);
  });
});
