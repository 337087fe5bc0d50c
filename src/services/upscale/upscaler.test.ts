import { describe, expect, it } from 'vitest';
import { createTestSession, loadTestModel } from '../../../test/support/compute';
import {
  comparePictures,
  createPicture,
  measureMaxError,
  renderPicture,
  toFrameBuffer,
  toPicture,
  type Color,
  type Picture,
  type Scene,
} from '../../../test/support/pictures';
import { allocateFrameBuffer, type EncoderPixelFormat } from '../../domain/frame';
import { clamp, scaleSize, type Size } from '../../domain/geometry';
import type { Accuracy } from '../../domain/job';
import type { ComputeBackendKind } from '../../domain/ports/compute';
import { createFrameUploader } from '../frames/frame-uploader';
import { readModelInteger } from '../tiling/model-metadata';
import { createResamplingFilter, LANCZOS_3 } from './resampling-filter';
import { createUpscaler } from './upscaler';

const ACCURACIES = ['normal', 'medium', 'high'] as const;
const MODELS = ACCURACIES.flatMap((accuracy) => [1.5, 2, 3, 4].map((scale) => ({ accuracy, scale })));
const SIZE = { width: 64, height: 48 };
const ODD_SIZE = { width: 61, height: 47 };
/** Splits both planes of a picture of `SIZE` into several strips. */
const SMALL_TENSOR_BYTES = 8000;

const drawShapes: Scene = (x, y) => {
  if (Math.hypot(x - 0.3, y - 0.4) < 0.2) return [200, 100, 170];
  if (x > 0.6 && (x * 9 + y * 4) % 1 < 0.4) return [40, 150, 110];
  return [120, 128, 128];
};

/** Smooth, so that any error beyond rounding is a shift. Its slope is zero at the edges. */
const drawWaves: Scene = (x, y) => {
  const [horizontal, vertical] = [Math.cos(4 * Math.PI * x), Math.cos(3 * Math.PI * y)];
  return [128 + 40 * (horizontal + vertical), 128 + 80 * horizontal, 128 + 80 * vertical];
};

interface Options {
  kind?: ComputeBackendKind;
  accuracy?: Accuracy;
  pixelFormat?: EncoderPixelFormat;
  maxTensorBytes?: number;
}

async function upscalePicture(picture: Picture, outputSize: Size, options: Options = {}): Promise<Picture> {
  const { kind = 'cpu', accuracy = 'normal', pixelFormat = 'I420', maxTensorBytes } = options;
  const session = await createTestSession(kind);
  const size = { width: picture.width, height: picture.height };
  const context = { session, loadModel: loadTestModel, size, accuracy };
  const upscaler = await createUpscaler(context, { outputSize, pixelFormat, maxTensorBytes });
  const uploadFrame = createFrameUploader(session, { size, interlaced: false });
  const destination = allocateFrameBuffer(pixelFormat, outputSize);
  await upscaler.upscale(await uploadFrame(toFrameBuffer(picture, pixelFormat)), destination);
  return toPicture(destination);
}

/** The baseline that the networks must beat. Chroma is left at zero. */
function resizeLumaWithLanczos({ width, height, planes: [luma] }: Picture, outputSize: Size): Picture {
  const createFilter = (inputLength: number, outputLength: number) =>
    createResamplingFilter(LANCZOS_3, { step: inputLength / outputLength, siting: 0.5 }, outputLength);
  const columns = createFilter(width, outputSize.width);
  const rows = createFilter(height, outputSize.height);
  const readSample = (x: number, y: number) =>
    luma[clamp(y, 0, height - 1) * width + clamp(x, 0, width - 1)]!;
  return createPicture(outputSize, (planeIndex, column, row) => {
    if (planeIndex > 0) return 0;
    const filterRow = (y: number) =>
      columns.weights[column]!.reduce(
        (sum, weight, tap) => sum + weight * readSample(columns.starts[column]! + tap, y),
        0,
      );
    return rows.weights[row]!.reduce(
      (sum, weight, tap) => sum + weight * filterRow(rows.starts[row]! + tap),
      0,
    );
  });
}

describe('picture quality', () => {
  it.each(MODELS)(
    'beats Lanczos by 1 dB on hard edges at $accuracy accuracy and scale $scale',
    async ({ accuracy, scale }) => {
      const source = renderPicture(drawShapes, SIZE);
      const expected = renderPicture(drawShapes, scaleSize(SIZE, scale));
      const output = await upscalePicture(source, expected, { accuracy });
      const baseline = comparePictures(resizeLumaWithLanczos(source, expected), expected).luma;
      expect(comparePictures(output, expected).luma).toBeGreaterThan(baseline + 1);
    },
  );

  it.each(MODELS)(
    'keeps a flat colour exact at $accuracy accuracy and scale $scale',
    async ({ accuracy, scale }) => {
      const drawFlat = (): Color => [233.25, 17.5, 239.75];
      const size = { width: 12, height: 8 };
      const expected = renderPicture(drawFlat, scaleSize(size, scale));
      const output = await upscalePicture(renderPicture(drawFlat, size), expected, {
        accuracy,
        pixelFormat: 'I420P10',
      });
      expect(measureMaxError(output, expected)).toBe(0);
    },
  );
});

describe('slow pan', () => {
  /** PSNR between two outputs half an input pixel apart, after undoing that shift. */
  async function measureStability(
    upscale: (source: Picture, outputSize: Size) => Picture | Promise<Picture>,
  ) {
    const outputSize = scaleSize(SIZE, 2);
    const renderFrame = async (shift: number) => {
      const source = renderPicture((x, y) => drawShapes(x - shift / outputSize.width, y), SIZE);
      const [luma] = (await upscale(source, outputSize)).planes;
      const visibleSize = { ...outputSize, width: outputSize.width - 8 };
      return createPicture(visibleSize, (_, column, row) => luma[row * outputSize.width + column + shift]!);
    };
    return comparePictures(await renderFrame(0), await renderFrame(1)).luma;
  }

  it.each(ACCURACIES)('shimmers less than Lanczos at %s accuracy', async (accuracy) => {
    const stability = await measureStability((source, outputSize) =>
      upscalePicture(source, outputSize, { accuracy }),
    );
    expect(stability).toBeGreaterThan(await measureStability(resizeLumaWithLanczos));
  });
});

describe('chroma', () => {
  it('follows luma edges without bleeding', async () => {
    const expected = renderPicture(drawShapes, scaleSize(SIZE, 2));
    const source = renderPicture(drawShapes, SIZE);
    const guided = comparePictures(await upscalePicture(source, expected), expected).chroma;
    source.planes[0].fill(128);
    const unguided = comparePictures(await upscalePicture(source, expected), expected).chroma;
    expect(guided).toBeGreaterThan(unguided + 6);
  });
});

describe('geometry', () => {
  it.each([
    ...[1.1, 1.5, 1.9, 2, 2.2, 2.7, 3.3, 4].map((scale) => scaleSize(ODD_SIZE, scale)),
    { width: 82, height: 48 },
    { width: 324, height: 188 },
    { width: 54, height: 94 },
    { width: 48, height: 36 },
  ])('keeps luma and chroma aligned from 61 x 47 to $width x $height', async (outputSize) => {
    const output = await upscalePicture(renderPicture(drawWaves, ODD_SIZE), outputSize);
    const { luma, chroma } = comparePictures(output, renderPicture(drawWaves, outputSize));
    expect(luma).toBeGreaterThan(50);
    expect(chroma).toBeGreaterThan(50);
  });

  it.each(['I420', 'I420P10', 'NV12', 'P010'] as const)(
    'copies %s exactly at scale 1',
    async (pixelFormat) => {
      const source = toPicture(toFrameBuffer(renderPicture(drawShapes, SIZE), pixelFormat));
      expect(await upscalePicture(source, SIZE, { pixelFormat })).toEqual(source);
    },
  );

  it('crops an odd size at scale 1', async () => {
    const getSample = (planeIndex: number, column: number, row: number) =>
      (planeIndex + 37 * column + 91 * row) % 256;
    const expected = createPicture(scaleSize(ODD_SIZE, 1), getSample);
    expect(await upscalePicture(createPicture(ODD_SIZE, getSample), expected)).toEqual(expected);
  });

  it('upscales a picture that is smaller than the radius of the network', async () => {
    const output = await upscalePicture(
      createPicture({ width: 2, height: 2 }, () => 90),
      { width: 6, height: 6 },
    );
    expect(output).toEqual(createPicture(output, () => 90));
  });
});

describe('tiling', () => {
  async function upscaleTiledAndUntiled(scale: number, options: Options): Promise<[Picture, Picture]> {
    const source = renderPicture(drawShapes, ODD_SIZE);
    const outputSize = scaleSize(ODD_SIZE, scale);
    const tiled = await upscalePicture(source, outputSize, {
      ...options,
      maxTensorBytes: SMALL_TENSOR_BYTES,
    });
    return [tiled, await upscalePicture(source, outputSize, options)];
  }

  it('changes no sample on the GPU', async () => {
    expect(measureMaxError(...(await upscaleTiledAndUntiled(1.5, { kind: 'gpu' })))).toBe(0);
  });

  // The float rounding of the CPU back end's Winograd convolution depends on a row's index in its strip.
  it.each([
    ['normal', 1],
    ['normal', 3],
    ['medium', 3.7],
    ['high', 1.3],
  ] as const)('changes only rounding on the CPU at %s accuracy and scale %s', async (accuracy, scale) => {
    const pictures = await upscaleTiledAndUntiled(scale, { accuracy });
    expect(measureMaxError(...pictures)).toBeLessThanOrEqual(1);
    expect(Math.min(...Object.values(comparePictures(...pictures)))).toBeGreaterThan(75);
  });
});

describe('back ends', () => {
  it.each([
    { accuracy: 'normal', scale: 1.5, pixelFormat: 'I420' },
    { accuracy: 'medium', scale: 3, pixelFormat: 'NV12' },
    { accuracy: 'high', scale: 2, pixelFormat: 'P010' },
  ] as const)(
    'agree to 50 dB at $accuracy accuracy and scale $scale in $pixelFormat',
    async ({ scale, ...options }) => {
      const source = renderPicture(drawShapes, ODD_SIZE);
      const outputSize = scaleSize(ODD_SIZE, scale);
      const gpuOutput = await upscalePicture(source, outputSize, { ...options, kind: 'gpu' });
      const { luma, chroma } = comparePictures(gpuOutput, await upscalePicture(source, outputSize, options));
      expect(Math.min(luma, chroma)).toBeGreaterThan(50);
    },
  );
});

describe('cost', () => {
  const MAX_MULTIPLY_ADDS = { normal: 3000, medium: 12_000, high: 60_000 };

  it.each(MODELS)(
    'fits the budget of a phone at $accuracy accuracy and scale $scale',
    async ({ accuracy, scale }) => {
      const model = await loadTestModel(`upscale-${accuracy}-${scale}x`);
      expect(readModelInteger(model, 'multiply_adds')).toBeLessThanOrEqual(MAX_MULTIPLY_ADDS[accuracy]);
    },
  );
});
