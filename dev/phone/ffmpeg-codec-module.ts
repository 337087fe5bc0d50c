import type {
  CodecFramework,
  DecoderOptions,
  EncoderOptions,
  NativeCodecModule,
} from '../../modules/burnish-codecs/types';
import { DECODERS, NAL_CODECS } from './codec-types';
import { FfmpegDecoder } from './ffmpeg-decoder';
import { FfmpegEncoder } from './ffmpeg-encoder';

/** Like a recent flagship phone: H.264 up to 4K, and HEVC up to 8K at 30 fps or 4K at 120 fps. */
const ENCODER_LIMITS = {
  avc: { longEdge: 4096, pixelCount: 4096 * 2304 },
  hevc: { longEdge: 8192, pixelCount: 8192 * 4320 },
};
const MAX_PIXELS_PER_SECOND = 7680 * 4320 * 30;

/**
 * A stand-in for the native module, on ffmpeg. It keeps the framework's stream formats and frame order, pads
 * its rows, delays its output and encodes B-frames. It generates no Dolby Vision metadata.
 */
export function createFfmpegCodecModule(framework: CodecFramework): NativeCodecModule {
  return {
    framework,
    Decoder: FfmpegDecoder.bind(null, framework),
    Encoder: FfmpegEncoder.bind(null, framework),
    canDecode: async (options) => canDecode(framework, options),
    canEncode: async (options) => canEncode(framework, options),
    isThermallyThrottled: () => false,
  };
}

function canDecode(framework: CodecFramework, { codecType, bitDepth }: DecoderOptions): boolean {
  const isAndroidHigh10 = codecType === 'video/avc' && bitDepth === 10;
  return codecType in DECODERS[framework] && !isAndroidHigh10;
}

function canEncode(
  framework: CodecFramework,
  { codecType, width, height, fps, bitDepth }: EncoderOptions,
): boolean {
  const codec = NAL_CODECS[codecType];
  if (!codec || (codec === 'avc' && bitDepth === 10)) return false;
  const { longEdge, pixelCount } = ENCODER_LIMITS[codec];
  const isRateSupported = framework === 'VideoToolbox' || width * height * fps <= MAX_PIXELS_PER_SECOND;
  return isRateSupported && Math.max(width, height) <= longEdge && width * height <= pixelCount;
}
