import type { EncoderLimit, EncoderSupport } from '../../../domain/capability';
import { computeVideoBitrate } from '../../../domain/estimates';
import { countPixels, rotateSize, type Size } from '../../../domain/geometry';
import type { VideoCodec } from '../../../domain/ports/codecs';
import type { BitDepth } from '../../../domain/video';
import { buildEncoderCodecString, type EncoderCodec, type StreamShape } from './codec-strings';

export interface EncoderChoice {
  codec: EncoderCodec;
  config: VideoEncoderConfig;
}

/** The most widely playable first. */
const PREFERRED_CODECS: EncoderCodec[] = ['avc', 'hevc', 'vp9', 'av1'];
const PROBED_SIZES: Size[] = [
  { width: 7680, height: 4320 },
  { width: 4096, height: 2304 },
  { width: 3840, height: 2160 },
  { width: 1920, height: 1080 },
  { width: 1280, height: 720 },
];
const PROBED_FRAME_RATES = [120, 60, 30];

export async function findEncoderConfig(
  shape: StreamShape,
  allowedCodecs: readonly VideoCodec[] = PREFERRED_CODECS,
): Promise<EncoderChoice | undefined> {
  if (typeof VideoEncoder === 'undefined') return undefined;
  for (const codec of PREFERRED_CODECS.filter((candidate) => allowedCodecs.includes(candidate))) {
    const codecString = buildEncoderCodecString(codec, shape);
    if (!codecString) continue;
    const config: VideoEncoderConfig = {
      codec: codecString,
      width: shape.width,
      height: shape.height,
      framerate: shape.fps,
      bitrate: shape.bitrate,
      bitrateMode: 'variable',
      // In "realtime" mode an encoder may drop frames to hold the bitrate.
      latencyMode: 'quality',
    };
    if ((await VideoEncoder.isConfigSupported(config)).supported) return { codec, config };
  }
  return undefined;
}

/** WebCodecs cannot list its limits, so this asks about common sizes, from the largest down. */
export async function probeEncoderSupport(): Promise<EncoderSupport> {
  const portraitSizes = PROBED_SIZES.map((size) => rotateSize(size, 90));
  const probes = ([8, 10] as const).flatMap((bitDepth) =>
    [PROBED_SIZES, portraitSizes].map((sizes) => probeLimits(bitDepth, sizes)),
  );
  return { encoderLimits: (await Promise.all(probes)).flat(), dolbyVisionProfiles: [] };
}

async function probeLimits(bitDepth: BitDepth, sizes: Size[]): Promise<EncoderLimit[]> {
  const limits: EncoderLimit[] = [];
  for (const size of sizes) {
    // A smaller size only adds a limit if it reaches a higher rate.
    const reachedFps = limits.at(-1)?.maxFps ?? 0;
    for (const fps of PROBED_FRAME_RATES.filter((rate) => rate > reachedFps)) {
      const bitrate = computeVideoBitrate(size, fps, bitDepth);
      if (!(await findEncoderConfig({ ...size, fps, bitDepth, bitrate }))) continue;
      limits.push({
        bitDepth,
        maxFps: fps,
        maxWidth: size.width,
        maxHeight: size.height,
        maxPixels: countPixels(size),
      });
      break;
    }
  }
  return limits;
}
