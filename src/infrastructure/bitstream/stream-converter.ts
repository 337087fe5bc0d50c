import type { StreamConfig, VideoPacket } from '../../domain/ports/codecs';
import { completeAv1Record } from './av1';
import { buildCodecString, buildDecoderRecord, parseDecoderRecord, splitPacket } from './decoder-record';
import { isNalCodec, isSps, joinLengthPrefixed, NAL_LENGTH_SIZE, type NalCodec } from './nal-units';

export interface StreamConverter {
  readonly config: StreamConfig;
  convertPacket(packet: Pick<VideoPacket, 'data' | 'isKeyFrame'>): Uint8Array;
}

/**
 * Brings an H.264 or H.265 stream, Annex B or not, to one form: a decoder record and 4-byte length prefixes.
 * `rewriteSps` is applied to each SPS in the record and in key frames. Other codecs' packets are unchanged.
 */
export function createStreamConverter(
  config: StreamConfig,
  firstKeyFrame: Uint8Array,
  rewriteSps: (codec: NalCodec, sps: Uint8Array) => Uint8Array = (_, sps) => sps,
): StreamConverter {
  const { codec, description } = config;
  if (!isNalCodec(codec)) {
    const record =
      codec === 'av1' && description ? completeAv1Record(description, firstKeyFrame) : description;
    return { config: { ...config, description: record }, convertPacket: ({ data }) => data };
  }

  const rewriteNalUnits = (nalUnits: Uint8Array[]) =>
    nalUnits.map((nalUnit) => (isSps(codec, nalUnit) ? rewriteSps(codec, nalUnit) : nalUnit));
  const sourceRecord = description && parseDecoderRecord(codec, description);
  const parameterSets = sourceRecord?.nalUnits.some((nalUnit) => isSps(codec, nalUnit))
    ? sourceRecord.nalUnits
    : splitPacket(codec, firstKeyFrame, description);
  const record = buildDecoderRecord(codec, rewriteNalUnits(parameterSets));
  return {
    config: { ...config, codecString: buildCodecString(codec, record), description: record },
    convertPacket({ data, isKeyFrame }) {
      if (!isKeyFrame && sourceRecord?.lengthSize === NAL_LENGTH_SIZE) return data;
      return joinLengthPrefixed(rewriteNalUnits(splitPacket(codec, data, description)));
    },
  };
}
