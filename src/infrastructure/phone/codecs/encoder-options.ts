import type { EncoderOptions } from '../../../../modules/burnish-codecs/types';
import type { EncoderRequest } from '../../../domain/ports/codecs';
import type { NalCodec } from '../../bitstream/nal-units';
import type { CodecContext } from './codec-context';
import { buildHdrStaticInfo } from './hdr-static-info';
import type { StreamFormat } from './stream-format';

/** A request whose codec has been chosen. */
export interface EncoderSettings extends Omit<EncoderRequest, 'allowedCodecs'> {
  codec: NalCodec;
}

/** Frame rates at which encoders are rated, in descending order. */
export const RATED_FRAME_RATES = [120, 60, 30, 24];

/** Short enough for quick seeking in Compare and in Photos. */
const KEY_FRAME_INTERVAL_SECONDS = 2;

export function canEncode(
  { nativeModule, format }: CodecContext,
  settings: EncoderSettings,
): Promise<boolean> {
  return nativeModule.canEncode(buildEncoderOptions(format, settings));
}

export function buildEncoderOptions(format: StreamFormat, settings: EncoderSettings): EncoderOptions {
  const { codec, width, height, fps, bitrate, bitDepth, color, hdrMetadata } = settings;
  return {
    codecType: format.encoderTypes[codec],
    width,
    height,
    fps,
    bitrate,
    bitDepth,
    keyFrameIntervalSeconds: KEY_FRAME_INTERVAL_SECONDS,
    ...color,
    masteringDisplay: Array.from(hdrMetadata.masteringDisplay ?? []),
    contentLightLevel: Array.from(hdrMetadata.contentLightLevel ?? []),
    hdrStaticInfo: buildHdrStaticInfo(hdrMetadata),
    dolbyVision: settings.dolbyVisionProfile !== undefined,
  };
}
