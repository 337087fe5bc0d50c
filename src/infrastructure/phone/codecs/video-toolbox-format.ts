import type { StreamConfig } from '../../../domain/ports/codecs';
import { concatBytes } from '../../bitstream/bytes';
import { joinLengthPrefixed, splitLengthPrefixed } from '../../bitstream/nal-units';
import type { StreamFormat } from './stream-format';

/** iOS offers apps no VP8 or VP9 decoder. */
const CODEC_TYPES = {
  avc: 'avc1',
  hevc: 'hvc1',
  av1: 'av01',
  mpeg4: 'mp4v',
  h263: 'h263',
  vp8: undefined,
  vp9: undefined,
};

/** ISO/IEC 14496-1 descriptor tags. */
const DESCRIPTOR_TAGS = { elementaryStream: 3, decoderConfig: 4, decoderSpecificInfo: 5, syncLayer: 6 };

export const VIDEO_TOOLBOX_FORMAT: StreamFormat = {
  encoderTypes: CODEC_TYPES,
  // Each ProRes profile is a codec type of its own, which is also its codec string.
  getDecoderType: ({ codec, codecString }) => (codec === 'prores' ? codecString : CODEC_TYPES[codec]),
  getCodecData,
  joinNalUnits: joinLengthPrefixed,
  splitNalUnits: (packet) => splitLengthPrefixed(packet),
  toDecoderRecord: (_codec, configuration) => configuration,
};

function getCodecData({ codec, description }: StreamConfig): Record<string, Uint8Array> {
  if (!description) return {};
  switch (codec) {
    case 'avc':
      return { avcC: description };
    case 'hevc':
      return { hvcC: description };
    case 'av1':
      return { av1C: description };
    case 'mpeg4':
      return { esds: buildEsds(description) };
    default:
      return {};
  }
}

function buildEsds(decoderSpecificInfo: Uint8Array): Uint8Array {
  const decoderConfig = buildDescriptor(DESCRIPTOR_TAGS.decoderConfig, [
    [0x20, 0x11], // MPEG-4 Visual, video stream
    new Uint8Array(11), // buffer size and bitrates
    buildDescriptor(DESCRIPTOR_TAGS.decoderSpecificInfo, [decoderSpecificInfo]),
  ]);
  const elementaryStream = buildDescriptor(DESCRIPTOR_TAGS.elementaryStream, [
    [0, 0, 0], // ES_ID and flags
    decoderConfig,
    buildDescriptor(DESCRIPTOR_TAGS.syncLayer, [[2]]), // predefined for MP4 files
  ]);
  const versionAndFlags = [0, 0, 0, 0];
  return concatBytes([versionAndFlags, elementaryStream]);
}

/** The length takes four bytes of seven bits each, whose high bit means that another follows. */
function buildDescriptor(tag: number, parts: ArrayLike<number>[]): Uint8Array {
  const body = concatBytes(parts);
  const length = [21, 14, 7, 0].map((shift) => ((body.length >> shift) & 0x7f) | (shift > 0 ? 0x80 : 0));
  return concatBytes([[tag], length, body]);
}
