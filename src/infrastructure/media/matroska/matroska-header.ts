import { AppError } from '../../../domain/errors';
import type { HdrMetadata } from '../../../domain/ports/codecs';
import type { FileReader } from '../../../domain/ports/files';
import { concatBytes, decodeLatin1, encodeUint, findBytes } from '../../bitstream/bytes';
import { encodeMasteringDisplay } from '../../bitstream/mastering-display';
import { createColorTags } from '../../bitstream/sequence-info';
import type { ContainerHeader, VideoTrackHeader } from '../track-header';
import {
  findElement,
  findElements,
  findFloat,
  findUint,
  MAX_ELEMENT_HEADER_SIZE,
  parseElementHeader,
} from './ebml';

const IDS = {
  segment: 0x18538067,
  tracks: 0x1654ae6b,
  trackEntry: 0xae,
  trackType: 0x83,
  flagEnabled: 0xb9,
  codecId: 0x86,
  codecPrivate: 0x63a2,
  blockAdditionMapping: 0x41e4,
  blockAddIdType: 0x41e7,
  blockAddIdExtraData: 0x41ed,
  video: 0xe0,
  flagInterlaced: 0x9a,
  colour: 0x55b0,
  matrix: 0x55b1,
  range: 0x55b9,
  transfer: 0x55ba,
  primaries: 0x55bb,
  maxCll: 0x55bc,
  maxFall: 0x55bd,
  masteringMetadata: 0x55d0,
  firstChromaticity: 0x55d1,
  luminanceMax: 0x55d9,
  luminanceMin: 0x55da,
};
/** ContentEncodings, ContentEncoding, ContentEncryption. */
const ENCRYPTION_PATH = [0x6d80, 0x6240, 0x5035];
const VIDEO_TRACK_TYPE = 1;
const INTERLACED = 1;
const FULL_RANGE = 2;
/** Old live muxers end a file with a Cues element of unknown size, which mediabunny rejects. */
const UNSIZED_CUES_HEADER = [0x1c, 0x53, 0xbb, 0x6b, 0x01, 0xff, 0xff, 0xff, 0xff, 0xff, 0xff, 0xff];
const MAX_CUES_SIZE = 2 ** 20;

/** Reads a Matroska or WebM file's header. Rejects with `truncated` or `drmProtected` where they apply. */
export async function readMatroskaHeader(reader: FileReader): Promise<ContainerHeader> {
  const tracks = findElements(await readTracksElement(reader), IDS.trackEntry);
  if (tracks.some((track) => findElement(track, ...ENCRYPTION_PATH))) {
    throw new AppError('drmProtected', 'A track has a ContentEncryption element');
  }
  const videoTracks = tracks
    .filter(
      (track) =>
        findUint(track, IDS.trackType) === VIDEO_TRACK_TYPE && findUint(track, IDS.flagEnabled) !== 0,
    )
    .map(parseVideoTrack);
  return { videoTracks, audioTracks: [], readableSize: await findUnsizedCues(reader) };
}

async function readTracksElement(reader: FileReader): Promise<Uint8Array | undefined> {
  for (let offset = 0; offset + MAX_ELEMENT_HEADER_SIZE <= reader.size;) {
    const header = parseElementHeader(await reader.read(offset, offset + MAX_ELEMENT_HEADER_SIZE));
    // The demuxer can resynchronize after invalid data, so this is not yet an error.
    if (!header) return undefined;
    const start = offset + header.headerSize;
    const end = start + (header.payloadSize ?? 0);
    if (end > reader.size) {
      throw new AppError('truncated', `An element ends at byte ${end} of a ${reader.size}-byte file`);
    }
    if (header.id === IDS.tracks) return reader.read(start, end);
    offset = header.id === IDS.segment ? start : end;
  }
  throw new AppError('truncated', 'The file ends before its Tracks element');
}

async function findUnsizedCues(reader: FileReader): Promise<number | undefined> {
  const tailOffset = Math.max(0, reader.size - MAX_CUES_SIZE);
  const index = findBytes(await reader.read(tailOffset, reader.size), UNSIZED_CUES_HEADER);
  return index === -1 ? undefined : tailOffset + index;
}

function parseVideoTrack(track: Uint8Array): VideoTrackHeader {
  const video = findElement(track, IDS.video);
  const colour = findElement(video, IDS.colour);
  const codePoints = [IDS.primaries, IDS.transfer, IDS.matrix].map((id) => findUint(colour, id));
  const dolbyVisionMapping = findElements(track, IDS.blockAdditionMapping).find((mapping) =>
    /^dv[cvw]C$/.test(findText(mapping, IDS.blockAddIdType)),
  );
  return {
    codec: /^V_MPEG4\/ISO\/(SP|ASP|AP)/.test(findText(track, IDS.codecId)) ? 'mpeg4' : undefined,
    description: findElement(track, IDS.codecPrivate),
    colorTags: createColorTags(codePoints, findUint(colour, IDS.range) === FULL_RANGE),
    hdrMetadata: parseHdrMetadata(colour),
    dolbyVisionRecord: findElement(dolbyVisionMapping, IDS.blockAddIdExtraData),
    interlaced: findUint(video, IDS.flagInterlaced) === INTERLACED,
  };
}

function parseHdrMetadata(colour: Uint8Array | undefined): HdrMetadata {
  const mastering = findElement(colour, IDS.masteringMetadata);
  const readValue = (id: number) => findFloat(mastering, id) ?? 0;
  const lightLevels = [findUint(colour, IDS.maxCll), findUint(colour, IDS.maxFall)];
  return {
    masteringDisplay:
      mastering &&
      encodeMasteringDisplay({
        chromaticities: Array.from({ length: 8 }, (_, index) => readValue(IDS.firstChromaticity + index)),
        maxLuminance: readValue(IDS.luminanceMax),
        minLuminance: readValue(IDS.luminanceMin),
      }),
    contentLightLevel: lightLevels.some((level) => level !== undefined)
      ? concatBytes(lightLevels.map((level) => encodeUint(level ?? 0, 2)))
      : undefined,
  };
}

function findText(bytes: Uint8Array, id: number): string {
  return decodeLatin1(findElement(bytes, id) ?? new Uint8Array());
}
