import type { EncoderLimit, EncoderSupport } from '../../../domain/capability';
import { MATRIX, PRIMARIES, TRANSFER, type ColorSpace } from '../../../domain/color';
import { computeVideoBitrate } from '../../../domain/estimates';
import { allocateFrameBuffer } from '../../../domain/frame';
import { countPixels, rotateSize, type Size } from '../../../domain/geometry';
import type { FrameEncoder } from '../../../domain/ports/codecs';
import type { BitDepth } from '../../../domain/video';
import { getNalType, NAL_TYPES, splitLengthPrefixed } from '../../bitstream/nal-units';
import type { CodecContext } from './codec-context';
import { canEncode, RATED_FRAME_RATES, type EncoderSettings } from './encoder-options';
import { openEncoder } from './phone-encoder';

type Profile = Pick<EncoderSettings, 'codec' | 'bitDepth'>;

const HEVC_MAIN_10: Profile = { codec: 'hevc', bitDepth: 10 };
const PROFILES: Profile[] = [{ codec: 'avc', bitDepth: 8 }, { codec: 'hevc', bitDepth: 8 }, HEVC_MAIN_10];

/** The sizes at which phone encoders top out, in descending order. */
const LANDSCAPE_SIZES: Size[] = [
  { width: 7680, height: 4320 },
  { width: 4096, height: 2304 },
  { width: 3840, height: 2160 },
  { width: 2560, height: 1440 },
  { width: 1920, height: 1080 },
  { width: 1280, height: 720 },
];
const PORTRAIT_SIZES = LANDSCAPE_SIZES.map((size) => rotateSize(size, 90));

/** Encoders count whole blocks, so a shape that was not probed keeps a margin for its partial ones. */
const UNPROBED_SHAPE_PIXEL_FRACTION = 0.9;

const DOLBY_VISION_HLG_PROFILE = '8.4';
const DOLBY_VISION_PROBE = { size: { width: 640, height: 360 }, fps: 30 };

const PROBE_COLORS: Record<BitDepth, ColorSpace> = {
  8: { primaries: PRIMARIES.bt709, transfer: TRANSFER.bt709, matrix: MATRIX.bt709, fullRange: false },
  10: { primaries: PRIMARIES.bt2020, transfer: TRANSFER.hlg, matrix: MATRIX.bt2020, fullRange: false },
};

/** Asks the device what it can encode. VideoToolbox publishes no limits, so they are found by trial. */
export async function probeEncoderSupport(context: CodecContext): Promise<EncoderSupport> {
  const encoderLimits: EncoderLimit[] = [];
  for (const profile of PROFILES) {
    const landscapeLimits = await probeLimits(context, profile, LANDSCAPE_SIZES);
    const portraitLimits = await probeLimits(context, profile, PORTRAIT_SIZES);
    const rotatableLimits = landscapeLimits.filter(({ maxWidth, maxFps }) =>
      portraitLimits.some((portrait) => portrait.maxHeight >= maxWidth && portrait.maxFps >= maxFps),
    );
    encoderLimits.push(...landscapeLimits, ...portraitLimits, ...rotatableLimits.map(extendToAllShapes));
  }
  const dolbyVisionProfiles = (await probeDolbyVision(context)) ? [DOLBY_VISION_HLG_PROFILE] : [];
  return { encoderLimits, dolbyVisionProfiles };
}

/** The largest of `sizes` at each rated frame rate. A size that fails at one rate is not tried at higher ones. */
async function probeLimits(context: CodecContext, profile: Profile, sizes: Size[]): Promise<EncoderLimit[]> {
  const limits: EncoderLimit[] = [];
  let maxFps = 0;
  for (const size of sizes) {
    const previousMaxFps = maxFps;
    for (const fps of listProbeRates(context).filter((rate) => rate > previousMaxFps)) {
      if (!(await canEncode(context, createProbeSettings(profile, size, fps)))) break;
      maxFps = fps;
    }
    if (maxFps === previousMaxFps) continue;
    const { width: maxWidth, height: maxHeight } = size;
    limits.push({ bitDepth: profile.bitDepth, maxFps, maxWidth, maxHeight, maxPixels: countPixels(size) });
  }
  return limits;
}

/** Ascending. To VideoToolbox the rate is only a hint, and each trial opens a hardware session. */
function listProbeRates({ nativeModule }: CodecContext): number[] {
  const rates = [...RATED_FRAME_RATES].reverse();
  return nativeModule.framework === 'VideoToolbox' ? rates.slice(-1) : rates;
}

/** An encoder that takes a size in both orientations also takes the shapes between them, such as 4:3. */
function extendToAllShapes(landscape: EncoderLimit): EncoderLimit {
  const maxPixels = Math.floor(landscape.maxPixels * UNPROBED_SHAPE_PIXEL_FRACTION);
  return { ...landscape, maxHeight: landscape.maxWidth, maxPixels };
}

/** No API reports whether the encoder generates Dolby Vision metadata, so one frame is encoded to see. */
async function probeDolbyVision(context: CodecContext): Promise<boolean> {
  if (context.nativeModule.framework !== 'VideoToolbox') return false;
  const { size, fps } = DOLBY_VISION_PROBE;
  const settings = createProbeSettings(HEVC_MAIN_10, size, fps);
  let encoder: FrameEncoder | undefined;
  try {
    encoder = await openEncoder(context, { ...settings, dolbyVisionProfile: DOLBY_VISION_HLG_PROFILE });
    const frame = {
      ...allocateFrameBuffer(encoder.pixelFormat, size),
      timestampUs: 0,
      durationUs: 1e6 / fps,
    };
    const packets = [...(await encoder.encode(frame)), ...(await encoder.flush())];
    return packets
      .flatMap(({ data }) => splitLengthPrefixed(data))
      .some((nalUnit) => getNalType('hevc', nalUnit) === NAL_TYPES.hevc.dolbyVisionRpu);
  } catch {
    return false;
  } finally {
    encoder?.close();
  }
}

function createProbeSettings(profile: Profile, size: Size, fps: number): EncoderSettings {
  const bitrate = computeVideoBitrate(size, fps, profile.bitDepth);
  return { ...profile, ...size, fps, bitrate, color: PROBE_COLORS[profile.bitDepth], hdrMetadata: {} };
}
