import type { HdrMetadata, VideoCodec } from '../../domain/ports/codecs';
import { AV1_RECORD_HEADER_SIZE, parseAv1KeyFrame } from './av1';
import { BitReader } from './bit-reader';
import { concatBytes } from './bytes';
import { parseDecoderRecord, splitPacket } from './decoder-record';
import { getNalType, isNalCodec, isSps, NAL_TYPES, type NalCodec } from './nal-units';
import { readSeiMessages, SEI_TYPES } from './sei';
import type { SequenceInfo } from './sequence-info';
import { parseSps } from './sps';
import { parseVp9KeyFrame } from './vp9';

/** What a stream says about itself, whatever its container claims. */
export interface BitstreamInfo extends SequenceInfo {
  hdrMetadata: HdrMetadata;
  hasDolbyVisionRpu: boolean;
}

const DEFAULT_INFO: BitstreamInfo = {
  bitDepth: 8,
  colorTags: {},
  hasFullChroma: false,
  interlaced: false,
  hdrMetadata: {},
  hasDolbyVisionRpu: false,
};

/** Inspects a key frame and its codec's configuration record. Throws a RangeError if they are malformed. */
export function inspectKeyFrame(codec: VideoCodec, data: Uint8Array, record?: Uint8Array): BitstreamInfo {
  if (isNalCodec(codec)) return inspectNalUnits(codec, data, record);
  if (codec === 'vp9') return { ...DEFAULT_INFO, ...parseVp9KeyFrame(data) };
  if (codec === 'av1') {
    const obus = concatBytes([record?.subarray(AV1_RECORD_HEADER_SIZE) ?? [], data]);
    return { ...DEFAULT_INFO, ...parseAv1KeyFrame(obus) };
  }
  return { ...DEFAULT_INFO, bitDepth: codec === 'prores' ? 10 : 8 };
}

/**
 * Whether a leading frame (after a key frame in decode order, but shown before it) can be decoded from that
 * key frame. In an open GOP it cannot, because it also refers to the previous GOP.
 */
export function isDecodableLeadingFrame(
  codec: VideoCodec,
  frames: { key: Uint8Array; leading: Uint8Array },
  record?: Uint8Array,
): boolean {
  if (!isNalCodec(codec)) return false;
  const hasNalType = (data: Uint8Array, ...types: number[]) =>
    splitPacket(codec, data, record).some((nalUnit) => types.includes(getNalType(codec, nalUnit)));
  return codec === 'avc'
    ? hasNalType(frames.key, NAL_TYPES.avc.idr)
    : !hasNalType(frames.leading, NAL_TYPES.hevc.raslN, NAL_TYPES.hevc.raslR);
}

/** Whether an H.264 frame starts an open GOP: it is not an IDR frame, but is marked as complete in itself. */
export function isAvcRecoveryPoint(data: Uint8Array, record?: Uint8Array): boolean {
  const message = readSeiMessages('avc', splitPacket('avc', data, record)).get(SEI_TYPES.recoveryPoint);
  const recoveryFrameCount = message && new BitReader(message).readExpGolomb();
  return recoveryFrameCount === 0;
}

function inspectNalUnits(codec: NalCodec, data: Uint8Array, record?: Uint8Array): BitstreamInfo {
  const recordUnits = record ? parseDecoderRecord(codec, record).nalUnits : [];
  const nalUnits = [...splitPacket(codec, data, record), ...recordUnits];
  const spsUnit = nalUnits.find((nalUnit) => isSps(codec, nalUnit));
  if (!spsUnit) throw new RangeError(`The first ${codec} key frame has no SPS`);
  const sps = parseSps(codec, spsUnit);
  const messages = readSeiMessages(codec, nalUnits);
  // Broadcast HLG puts an SDR transfer in the SPS, for old receivers, and its real one in an SEI message.
  const transfer = messages.get(SEI_TYPES.alternativeTransfer)?.[0] ?? sps.colorTags.transfer;
  return {
    ...sps,
    colorTags: { ...sps.colorTags, transfer },
    hdrMetadata: {
      masteringDisplay: messages.get(SEI_TYPES.masteringDisplay),
      contentLightLevel: messages.get(SEI_TYPES.contentLightLevel),
    },
    hasDolbyVisionRpu: nalUnits.some(
      (nalUnit) => getNalType(codec, nalUnit) === NAL_TYPES.hevc.dolbyVisionRpu,
    ),
  };
}
