import type { NativeCodecModule } from '../../../../modules/burnish-codecs/types';
import type { EncoderSupport } from '../../../domain/capability';
import { AppError } from '../../../domain/errors';
import { countPixels } from '../../../domain/geometry';
import type { EncoderRequest, VideoCodecs } from '../../../domain/ports/codecs';
import type { NalCodec } from '../../bitstream/nal-units';
import { createCodecContext } from './codec-context';
import { decodeStream } from './decode-stream';
import { buildDecoderOptions } from './decoder-session';
import { canEncode, RATED_FRAME_RATES, type EncoderSettings } from './encoder-options';
import { probeEncoderSupport } from './encoder-support';
import { openEncoder } from './phone-encoder';

/** H.264 level 5.1 (4K at 30 fps), the highest that televisions and older phones reliably play. */
const AVC_PLAYBACK_LIMIT = { pixelCount: 4096 * 2304, pixelsPerSecond: 3840 * 2160 * 30 };

/** VideoCodecs on VideoToolbox or MediaCodec. */
export function createPhoneCodecs(nativeModule: NativeCodecModule): VideoCodecs {
  const context = createCodecContext(nativeModule);
  let encoderSupport: Promise<EncoderSupport> | undefined;

  return {
    async canDecode(config) {
      const options = buildDecoderOptions(context.format, config);
      return options !== undefined && nativeModule.canDecode(options);
    },
    decode: (config, packets) => decodeStream(context, config, packets),
    getEncoderSupport: () => (encoderSupport ??= probeEncoderSupport(context)),
    async createEncoder(request) {
      for (const settings of listCandidateSettings(request)) {
        if (await canEncode(context, settings)) return openEncoder(context, settings);
      }
      const { width, height, fps, bitDepth, allowedCodecs } = request;
      const stream = `${width}x${height} at ${fps} fps and ${bitDepth} bits`;
      throw new AppError('encoderFailed', `None of [${allowedCodecs.join(', ')}] can encode ${stream}`);
    },
  };
}

/**
 * In order of preference. Encoding is not real-time, so a clip that is faster than the encoder's rating
 * (240 fps) is declared at a rated rate, and its frames keep their own timestamps.
 */
function listCandidateSettings({ allowedCodecs, ...request }: EncoderRequest): EncoderSettings[] {
  const codecs = listPreferredCodecs(request).filter((codec) => allowedCodecs.includes(codec));
  const frameRates = [request.fps, ...RATED_FRAME_RATES.filter((fps) => fps < request.fps)];
  return frameRates.flatMap((fps) => codecs.map((codec) => ({ ...request, codec, fps })));
}

function listPreferredCodecs(request: Omit<EncoderSettings, 'codec'>): NalCodec[] {
  if (request.bitDepth === 10) return ['hevc'];
  const pixelCount = countPixels(request);
  const playsAsAvc =
    pixelCount <= AVC_PLAYBACK_LIMIT.pixelCount &&
    pixelCount * Math.round(request.fps) <= AVC_PLAYBACK_LIMIT.pixelsPerSecond;
  return playsAsAvc ? ['avc', 'hevc'] : ['hevc', 'avc'];
}
