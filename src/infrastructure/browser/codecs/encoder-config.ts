import type { VideoCodec } from '../../../domain/ports/codecs';
import { buildEncoderCodecString, type EncoderCodec, type StreamShape } from './codec-strings';

export interface EncoderChoice {
  codec: EncoderCodec;
  config: VideoEncoderConfig;
}

/** The most widely playable first. */
const PREFERRED_CODECS: EncoderCodec[] = ['avc', 'hevc', 'vp9', 'av1'];
const OPENH264_MAX_FPS = 60;

export async function findEncoderConfig(
  shape: StreamShape,
  allowedCodecs: readonly VideoCodec[] = PREFERRED_CODECS,
  hardwareAcceleration: HardwareAcceleration = 'no-preference',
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
      hardwareAcceleration,
    };
    if ((await VideoEncoder.isConfigSupported(config)).supported) {
      return { codec, config: codec === 'avc' ? await correctAvcBitrate(config, shape) : config };
    }
  }
  return undefined;
}

/** Browsers' software H.264 encoder budgets each frame for at most 60 fps, so 120 fps would double the file. */
async function correctAvcBitrate(
  config: VideoEncoderConfig,
  { fps, bitrate }: StreamShape,
): Promise<VideoEncoderConfig> {
  if (fps <= OPENH264_MAX_FPS) return config;
  const hardware = await VideoEncoder.isConfigSupported({
    ...config,
    hardwareAcceleration: 'prefer-hardware',
  });
  return hardware.supported ? config : { ...config, bitrate: Math.round((bitrate * OPENH264_MAX_FPS) / fps) };
}
