import { AppError } from '../../../domain/errors';
import type { FileReader } from '../../../domain/ports/files';
import { decodeLatin1, readInt, readUint } from '../../bitstream/bytes';
import { ANDROID_LOCATION_KEY } from '../capture-metadata';
import { toMicroseconds } from '../time';
import type { ContainerHeader, Edit } from '../track-header';
import {
  findBox,
  FULL_BOX_PREFIX_SIZE,
  LARGE_BOX_HEADER_SIZE,
  parseBoxes,
  parseBoxHeader,
  SAMPLE_TABLE_PATH,
  TABLE_PREFIX_SIZE,
  type Box,
} from './boxes';
import { parseVideoSampleEntries } from './sample-entry';

/** A file cut inside one of these has lost media. Anything else that overruns the file is a vendor's trailer. */
const MEDIA_BOX_TYPES = ['moov', 'moof', 'mdat'];
/** Common Encryption and FairPlay. */
const ENCRYPTED_ENTRY_TYPES = ['encv', 'enca', 'drmi', 'drms'];

/** Reads an MP4, MOV or 3GP file's header. Rejects with `truncated` or `drmProtected` where they apply. */
export async function readMp4Header(reader: FileReader): Promise<ContainerHeader> {
  const movie = await readMovieBox(reader);
  const header: ContainerHeader = { videoTracks: [], audioTracks: [], tags: readLocationTag(movie) };
  for (const { payload: track } of parseBoxes(movie).filter(({ type }) => type === 'trak')) {
    const handler = findBox(track, 'mdia', 'hdlr');
    const handlerType = handler && decodeLatin1(handler.subarray(8, 12));
    const sampleTable = findBox(track, ...SAMPLE_TABLE_PATH);
    if (!sampleTable || (handlerType !== 'vide' && handlerType !== 'soun')) continue;

    const lastChunkOffset = readLastChunkOffset(sampleTable);
    if (lastChunkOffset >= reader.size) {
      throw new AppError(
        'truncated',
        `A chunk starts at byte ${lastChunkOffset} of a ${reader.size}-byte file`,
      );
    }
    const sampleEntries = readSampleEntries(sampleTable);
    const edits = readEdits(movie, track);
    if (handlerType === 'vide') header.videoTracks.push({ edits, ...parseVideoSampleEntries(sampleEntries) });
    else header.audioTracks.push({ edits, sampleEntry: sampleEntries[0] });
  }
  return header;
}

async function readMovieBox(reader: FileReader): Promise<Uint8Array> {
  let movie: Uint8Array | undefined;
  for (let offset = 0; offset < reader.size;) {
    const headerBytes = await reader.read(offset, Math.min(offset + LARGE_BOX_HEADER_SIZE, reader.size));
    const header = parseBoxHeader(headerBytes, reader.size - offset);
    if (!header) break;
    const end = offset + header.size;
    if (end > reader.size && MEDIA_BOX_TYPES.includes(header.type)) {
      throw new AppError(
        'truncated',
        `The ${header.type} box ends at byte ${end} of a ${reader.size}-byte file`,
      );
    }
    if (header.type === 'moov') movie ??= await reader.read(offset + header.headerSize, end);
    offset = end;
  }
  if (!movie) throw new AppError('truncated', 'The file ends before its moov box');
  return movie;
}

/** An iTunes item list can hold a second location under this key. Android and exiftool use this one. */
function readLocationTag(movie: Uint8Array): ContainerHeader['tags'] {
  const lengthAndLanguageSize = 4;
  const text = findBox(movie, 'udta', ANDROID_LOCATION_KEY)?.subarray(lengthAndLanguageSize);
  return text && { [ANDROID_LOCATION_KEY]: decodeLatin1(text) };
}

function readLastChunkOffset(sampleTable: Uint8Array): number {
  const largeOffsets = findBox(sampleTable, 'co64');
  const table = largeOffsets ?? findBox(sampleTable, 'stco');
  const entryCount = table ? readUint(table, FULL_BOX_PREFIX_SIZE, 4) : 0;
  const entrySize = largeOffsets ? 8 : 4;
  return table && entryCount > 0
    ? readUint(table, TABLE_PREFIX_SIZE + (entryCount - 1) * entrySize, entrySize)
    : 0;
}

function readSampleEntries(sampleTable: Uint8Array): Box[] {
  const entries = parseBoxes(findBox(sampleTable, 'stsd')?.subarray(TABLE_PREFIX_SIZE) ?? new Uint8Array());
  const encryptedEntry = entries.find(({ type }) => ENCRYPTED_ENTRY_TYPES.includes(type));
  if (encryptedEntry) {
    throw new AppError('drmProtected', `A track is encrypted (sample entry "${encryptedEntry.type}")`);
  }
  return entries;
}

function readEdits(movie: Uint8Array, track: Uint8Array): Edit[] | undefined {
  const table = findBox(track, 'edts', 'elst');
  const movieTimescale = readTimescale(findBox(movie, 'mvhd'));
  const mediaTimescale = readTimescale(findBox(track, 'mdia', 'mdhd'));
  if (!table || !movieTimescale || !mediaTimescale) return undefined;

  const fieldSize = table[0] === 1 ? 8 : 4;
  const edits: Edit[] = [];
  for (let index = 0; index < readUint(table, FULL_BOX_PREFIX_SIZE, 4); index++) {
    const offset = TABLE_PREFIX_SIZE + index * (2 * fieldSize + 4);
    const mediaTime = readInt(table, offset + fieldSize, fieldSize);
    edits.push({
      durationUs: toMicroseconds(readUint(table, offset, fieldSize) / movieTimescale),
      mediaTimeUs: mediaTime === -1 ? null : toMicroseconds(mediaTime / mediaTimescale),
      rate: readInt(table, offset + 2 * fieldSize, 4) / 2 ** 16,
    });
  }
  // A fragmented file's header is written before its duration is known.
  const lastEdit = edits[edits.length - 1];
  if (lastEdit && (lastEdit.durationUs === 0 || findBox(movie, 'mvex'))) lastEdit.durationUs = Infinity;
  return edits;
}

function readTimescale(headerBox: Uint8Array | undefined): number | undefined {
  return headerBox && readUint(headerBox, headerBox[0] === 1 ? 20 : 12, 4);
}
