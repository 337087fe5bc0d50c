import { CustomSource, Input, MATROSKA, MP4, MPEG_TS, QTFF, WEBM } from 'mediabunny';
import { AppError, type ErrorCode } from '../../../domain/errors';
import type { FileReader } from '../../../domain/ports/files';
import { decodeLatin1 } from '../../bitstream/bytes';
import { readMatroskaHeader } from '../matroska/matroska-header';
import { readMp4Header } from '../mp4/mp4-header';
import { readTransportStreamHeader } from '../mpeg-ts/transport-stream-header';
import type { ContainerHeader } from '../track-header';

interface RefusedFormat {
  name: string;
  signature: string;
  offset?: number;
  code: ErrorCode;
}

const SIGNATURE_SIZE = 12;
const MP4_FIRST_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip'];
const MATROSKA_SIGNATURE = '\x1a\x45\xdf\xa3';
const REFUSED_FORMATS: RefusedFormat[] = [
  { name: 'AVI', signature: 'AVI ', offset: 8, code: 'unsupportedCodec' },
  { name: 'Flash Video', signature: 'FLV\x01', code: 'unsupportedCodec' },
  { name: 'Windows Media', signature: '\x30\x26\xb2\x75', code: 'unsupportedCodec' },
  { name: 'MPEG program stream', signature: '\x00\x00\x01\xba', code: 'unsupportedCodec' },
  { name: 'Ogg', signature: 'OggS', code: 'unsupportedCodec' },
  { name: 'WAV audio', signature: 'WAVE', offset: 8, code: 'noVideoTrack' },
  { name: 'MP3 audio', signature: 'ID3', code: 'noVideoTrack' },
  { name: 'FLAC audio', signature: 'fLaC', code: 'noVideoTrack' },
];

/** Identifies the container by its first bytes, never by the file's name, and reads its header. */
export async function readContainerHeader(reader: FileReader): Promise<ContainerHeader> {
  if (reader.size === 0) throw new AppError('emptyFile', 'The file has 0 bytes');
  const start = decodeLatin1(await reader.read(0, Math.min(SIGNATURE_SIZE, reader.size)));
  if (MP4_FIRST_BOX_TYPES.some((type) => start.startsWith(type, 4))) return readMp4Header(reader);
  if (start.startsWith(MATROSKA_SIGNATURE)) return readMatroskaHeader(reader);
  const refused = REFUSED_FORMATS.find(({ signature, offset }) => start.startsWith(signature, offset));
  if (refused) throw new AppError(refused.code, `The ${refused.name} format is not supported`);
  return readTransportStreamHeader(reader);
}

export function createDemuxer(reader: FileReader, { readableSize }: ContainerHeader): Input {
  const source = new CustomSource({
    getSize: () => readableSize ?? reader.size,
    read: (start, end) => reader.read(start, end),
    prefetchProfile: 'fileSystem',
    // A failed prefetch is read again, and then reported, when its bytes are needed.
    handleUnhandledError: () => {},
  });
  return new Input({ source, formats: [MP4, QTFF, MATROSKA, WEBM, MPEG_TS] });
}
