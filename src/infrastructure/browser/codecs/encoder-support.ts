import type { EncoderLimit, EncoderSupport } from '../../../domain/capability';
import { computeVideoBitrate } from '../../../domain/estimates';
import { countPixels, rotateSize, type Size } from '../../../domain/geometry';
import type { BitDepth } from '../../../domain/video';
import type { StreamShape } from './codec-strings';
import { findEncoderConfig } from './encoder-config';

type SupportTest = (shape: StreamShape) => Promise<boolean>;

const LANDSCAPE_SIZES: Size[] = [
  { width: 7680, height: 4320 },
  { width: 4096, height: 2304 },
  { width: 3840, height: 2160 },
  { width: 1920, height: 1080 },
  { width: 1280, height: 720 },
];
const PORTRAIT_SIZES = LANDSCAPE_SIZES.map((size) => rotateSize(size, 90));
const FRAME_RATES = [120, 60, 30];
const SOFTWARE_PROBE_SIZE = { width: 64, height: 64 };

/** WebCodecs cannot list its limits, so this asks about common sizes, from the largest down. */
export async function probeEncoderSupport(): Promise<EncoderSupport> {
  const limits = await Promise.all([probeBitDepth(8), probeBitDepth(10)]);
  return { encoderLimits: limits.flat(), dolbyVisionProfiles: [] };
}

async function probeBitDepth(bitDepth: BitDepth): Promise<EncoderLimit[]> {
  // Chromium answers for a software encoder by starting it, which takes seconds and gigabytes at 8K.
  // Software VP9 and AV1 encoders have no size limit, so a small frame gives the same answer.
  const smallShape = createShape(SOFTWARE_PROBE_SIZE, 30, bitDepth);
  const unlimitedEncoder = await findEncoderConfig(smallShape, ['vp9', 'av1'], 'prefer-software');
  const isSupported: SupportTest = async (shape) =>
    Boolean(unlimitedEncoder ?? (await findEncoderConfig(shape)));
  return [
    ...(await findLimits(LANDSCAPE_SIZES, bitDepth, isSupported)),
    ...(await findLimits(PORTRAIT_SIZES, bitDepth, isSupported)),
  ];
}

async function findLimits(
  sizes: Size[],
  bitDepth: BitDepth,
  isSupported: SupportTest,
): Promise<EncoderLimit[]> {
  const limits: EncoderLimit[] = [];
  for (const size of sizes) {
    for (const fps of FRAME_RATES) {
      // A smaller size only adds a limit if it reaches a higher rate.
      const isCovered = limits.some(({ maxFps }) => maxFps >= fps);
      if (isCovered || !(await isSupported(createShape(size, fps, bitDepth)))) continue;
      limits.push({
        bitDepth,
        maxFps: fps,
        maxWidth: size.width,
        maxHeight: size.height,
        maxPixels: countPixels(size),
      });
    }
  }
  return limits;
}

function createShape(size: Size, fps: number, bitDepth: BitDepth): StreamShape {
  return { ...size, fps, bitDepth, bitrate: computeVideoBitrate(size, fps, bitDepth) };
}
