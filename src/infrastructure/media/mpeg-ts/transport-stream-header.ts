import { AppError } from '../../../domain/errors';
import type { FileReader } from '../../../domain/ports/files';
import { readUint } from '../../bitstream/bytes';
import type { ContainerHeader } from '../track-header';

const SYNC_BYTE = 0x47;
const PACKET_SIZE = 188;
/** Plain packets, and those with AVCHD's 4-byte prefix or DVB's 16 bytes of parity. */
const PACKET_STRIDES = [PACKET_SIZE, 192, 204];
const SCAN_SIZE = 2 ** 20;
const PROGRAM_MAP_TABLE_ID = 2;
const PROGRAM_MAP_HEADER_SIZE = 12;
const STREAM_ENTRY_SIZE = 5;
/** The stream types that mediabunny omits from its tracks. */
const OMITTED_VIDEO_TYPES: Record<number, string> = {
  0x01: 'MPEG-1',
  0x02: 'MPEG-2',
  0x10: 'MPEG-4 Part 2',
  0xea: 'VC-1',
};
const OMITTED_AUDIO_TYPES = { latmAac: 0x11, rawAac: 0x1c, blurayPcm: 0x80 };

/** Finds the streams that the demuxer would silently omit. Reports none if the file is not a transport stream. */
export async function readTransportStreamHeader(reader: FileReader): Promise<ContainerHeader> {
  const packets = splitPackets(await reader.read(0, Math.min(SCAN_SIZE, reader.size)));
  const streamTypes = packets.map(parseStreamTypes).find((types) => types.length > 0) ?? [];
  const omittedVideoCodec = streamTypes.map((type) => OMITTED_VIDEO_TYPES[type]).find(Boolean);
  if (omittedVideoCodec) {
    throw new AppError(
      'unsupportedCodec',
      `${omittedVideoCodec} video in a transport stream is not supported`,
    );
  }
  const omittedAudioTypes = streamTypes.filter((type) => Object.values(OMITTED_AUDIO_TYPES).includes(type));
  return { videoTracks: [], audioTracks: [], omittedAudioTrackCount: omittedAudioTypes.length };
}

function splitPackets(bytes: Uint8Array): Uint8Array[] {
  for (const stride of PACKET_STRIDES) {
    const start = bytes
      .subarray(0, stride)
      .findIndex((_, offset) => [0, 1, 2].every((index) => bytes[offset + index * stride] === SYNC_BYTE));
    if (start === -1) continue;
    const offsets = Array.from(
      { length: (bytes.length - start) / stride },
      (_, index) => start + index * stride,
    );
    return offsets.map((offset) => bytes.subarray(offset, offset + PACKET_SIZE));
  }
  return [];
}

/** The stream types in the program map table that starts in `packet`, if one does (ITU-T H.222.0, 2.4.4.8). */
function parseStreamTypes(packet: Uint8Array): number[] {
  const startsSection = readUint(packet, 1, 1) & 0x40;
  const hasAdaptationField = readUint(packet, 3, 1) & 0x20;
  const payload = packet.subarray(hasAdaptationField ? 5 + readUint(packet, 4, 1) : 4);
  const section = payload.subarray(1 + (payload[0] ?? 0));
  if (!startsSection || section[0] !== PROGRAM_MAP_TABLE_ID || section.length < PROGRAM_MAP_HEADER_SIZE)
    return [];

  const readLength = (offset: number) => readUint(section, offset, 2) & 0xfff;
  // section_length counts from byte 3, and includes a 4-byte CRC.
  const end = Math.min(readLength(1) - 1, section.length);
  const streamTypes: number[] = [];
  let offset = PROGRAM_MAP_HEADER_SIZE + readLength(10);
  while (offset + STREAM_ENTRY_SIZE <= end) {
    streamTypes.push(readUint(section, offset, 1));
    offset += STREAM_ENTRY_SIZE + readLength(offset + 3);
  }
  return streamTypes;
}
