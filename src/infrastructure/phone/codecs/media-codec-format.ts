import type { StreamConfig } from '../../../domain/ports/codecs';
import { buildDecoderRecord, parseDecoderRecord } from '../../bitstream/decoder-record';
import { isNalCodec, isParameterSet, isSps, joinAnnexB, splitAnnexB } from '../../bitstream/nal-units';
import type { StreamFormat } from './stream-format';

const MIME_TYPES = {
  avc: 'video/avc',
  hevc: 'video/hevc',
  vp8: 'video/x-vnd.on2.vp8',
  vp9: 'video/x-vnd.on2.vp9',
  av1: 'video/av01',
  mpeg4: 'video/mp4v-es',
  h263: 'video/3gpp',
  prores: undefined,
};

/** Codec strings of the 4:2:2 and 4:4:4 profiles, which a MediaCodec decoder accepts and then fails on. */
const NON_420_PROFILES = /^(avc[13]\.(2c|7a|f4)|(hvc1|hev1)\.4\.|vp09\.0[13]|av01\.[12])/i;

export const MEDIA_CODEC_FORMAT: StreamFormat = {
  encoderTypes: MIME_TYPES,
  getDecoderType: ({ codec, codecString }) =>
    NON_420_PROFILES.test(codecString) ? undefined : MIME_TYPES[codec],
  getCodecData,
  joinNalUnits: joinAnnexB,
  splitNalUnits: splitAnnexB,
  toDecoderRecord: (codec, configuration) => buildDecoderRecord(codec, splitAnnexB(configuration)),
};

/** Follows "Codec-specific Data" in the MediaCodec reference. VP8, VP9 and AV1 configure themselves in band. */
function getCodecData({ codec, description }: StreamConfig): Record<string, Uint8Array> {
  if (!description) return {};
  if (!isNalCodec(codec)) return codec === 'mpeg4' ? { 'csd-0': description } : {};
  const { nalUnits } = parseDecoderRecord(codec, description);
  const parameterSets = nalUnits.filter((nalUnit) => isParameterSet(codec, nalUnit));
  if (codec === 'hevc') return { 'csd-0': joinAnnexB(parameterSets) };
  return {
    'csd-0': joinAnnexB(parameterSets.filter((nalUnit) => isSps(codec, nalUnit))),
    'csd-1': joinAnnexB(parameterSets.filter((nalUnit) => !isSps(codec, nalUnit))),
  };
}
