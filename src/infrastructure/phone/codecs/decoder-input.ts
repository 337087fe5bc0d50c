import type { StreamConfig, VideoPacket } from '../../../domain/ports/codecs';
import { buildDecoderRecord, parseDecoderRecord } from '../../bitstream/decoder-record';
import {
  getNalType,
  isNalCodec,
  isParameterSet,
  isSps,
  NAL_TYPES,
  splitLengthPrefixed,
  type NalCodec,
} from '../../bitstream/nal-units';
import { parseSps } from '../../bitstream/sps';
import type { StreamFormat } from './stream-format';

export interface DecoderInput {
  data: Uint8Array;
  /** An integer, so that it survives the native codec unchanged. */
  timestampUs: number;
  /** Set if the packet needs a new decoder with this configuration. */
  newConfig?: StreamConfig;
}

const AVC_IDR_SLICE = 5;
const HEVC_RASL_SLICES = [8, 9];

/** Converts a stream's packets to what the native decoder takes, leaving out those that it cannot decode. */
export async function* prepareDecoderInput(
  format: StreamFormat,
  config: StreamConfig,
  packets: AsyncIterable<VideoPacket>,
): AsyncGenerator<DecoderInput> {
  const convertPacket = createPacketConverter(format, config);
  for await (const packet of packets) {
    const input = convertPacket({ ...packet, timestampUs: Math.round(packet.timestampUs) });
    if (input && input.data.length > 0) yield input;
  }
}

function createPacketConverter(
  format: StreamFormat,
  config: StreamConfig,
): (packet: VideoPacket) => DecoderInput | null {
  const { codec, description } = config;
  if (!isNalCodec(codec) || !description) return (packet) => packet;

  const record = parseDecoderRecord(codec, description);
  let parameterSets = record.nalUnits;
  let entryPoint: { timestampUs: number; nalTypes: number[] } | undefined;

  return ({ data, timestampUs }) => {
    const nalUnits = splitBaseLayer(codec, data, record.lengthSize);
    const nalTypes = nalUnits.map((nalUnit) => getNalType(codec, nalUnit));

    // VideoToolbox, and MediaCodec without a surface, cannot switch to a new SPS within a session.
    let newConfig: StreamConfig | undefined;
    const newSps = nalUnits.find(
      (nalUnit) => isSps(codec, nalUnit) && !includesBytes(parameterSets, nalUnit),
    );
    if (newSps) {
      parameterSets = mergeParameterSets(codec, parameterSets, nalUnits);
      const { size } = parseSps(codec, newSps);
      newConfig = { ...config, ...size, description: buildDecoderRecord(codec, parameterSets) };
    }

    // The leading frames of an open GOP refer to frames before the entry point, which VideoToolbox rejects.
    if (!entryPoint || newSps) entryPoint = { timestampUs, nalTypes };
    const needsEarlierGop =
      codec === 'avc'
        ? !entryPoint.nalTypes.includes(AVC_IDR_SLICE)
        : nalTypes.some((type) => HEVC_RASL_SLICES.includes(type));
    if (needsEarlierGop && timestampUs < entryPoint.timestampUs) return null;

    return { data: format.joinNalUnits(nalUnits), timestampUs, newConfig };
  };
}

/** Leaves out Dolby Vision's metadata and enhancement layer, which are the two highest HEVC NAL types. */
function splitBaseLayer(codec: NalCodec, data: Uint8Array, lengthSize: number): Uint8Array[] {
  return splitLengthPrefixed(data, lengthSize).filter(
    (nalUnit) => getNalType(codec, nalUnit) < NAL_TYPES.hevc.dolbyVisionRpu,
  );
}

/** The parameter sets among `nalUnits`, and those of `previous` whose type they lack. */
function mergeParameterSets(codec: NalCodec, previous: Uint8Array[], nalUnits: Uint8Array[]): Uint8Array[] {
  const updates = nalUnits.filter((nalUnit) => isParameterSet(codec, nalUnit));
  const updatedTypes = updates.map((nalUnit) => getNalType(codec, nalUnit));
  return [...previous.filter((nalUnit) => !updatedTypes.includes(getNalType(codec, nalUnit))), ...updates];
}

function includesBytes(candidates: Uint8Array[], bytes: Uint8Array): boolean {
  return candidates.some(
    (candidate) =>
      candidate.length === bytes.length && candidate.every((byte, index) => byte === bytes[index]),
  );
}
