import type { ColorSpace } from '../../../domain/color';
import type { HdrMetadata } from '../../../domain/ports/codecs';
import { concatBytes, encodeLatin1, encodeUint, readUint } from '../../bitstream/bytes';
import {
  ANDROID_LOCATION_KEY,
  APPLE_DATE_KEY,
  APPLE_LOCATION_KEY,
  formatIso6709,
  type CaptureMetadata,
} from '../capture-metadata';
import {
  BOX_HEADER_SIZE,
  encodeBox,
  findBox,
  parseBoxes,
  SAMPLE_TABLE_PATH,
  TABLE_PREFIX_SIZE,
  updateBoxes,
  type Box,
} from './boxes';

/** What an output needs in its `moov` box that mediabunny cannot write. */
export interface MovieAmendments {
  isQuickTime: boolean;
  videoTrackId: number;
  color: ColorSpace;
  hdrMetadata: HdrMetadata;
  dolbyVisionRecord?: Uint8Array;
  /** Replacement sample entries, by track id. */
  audioSampleEntries: Map<number, Box>;
  metadata: CaptureMetadata;
}

const VERSION_AND_FLAGS = [0, 0, 0, 0];
/** The packed language code "eng", which Android's camera writes and some of its parsers require. */
const LOCATION_LANGUAGE = [0x15, 0xc7];
const UTF8_TYPE_AND_DEFAULT_LOCALE = [0, 0, 0, 1, 0, 0, 0, 0];

/** Returns the bytes to write over `movieBox`, a whole `moov` box at the end of a file. They are never fewer. */
export function amendMovieBox(movieBox: Uint8Array, amendments: MovieAmendments): Uint8Array {
  const amended = updateBoxes(movieBox, ['moov'], (movie) =>
    concatBytes([
      updateBoxes(movie, ['trak'], (track) => amendTrack(track, amendments)),
      ...encodeUserDataBoxes(amendments.metadata),
      ...encodeAppleMetadataBoxes(amendments.metadata),
    ]),
  );
  const shortfall = movieBox.length - amended.length;
  if (shortfall <= 0) return amended;
  return concatBytes([amended, encodeBox('free', new Uint8Array(Math.max(0, shortfall - BOX_HEADER_SIZE)))]);
}

function amendTrack(track: Uint8Array, amendments: MovieAmendments): Uint8Array {
  const trackHeader = findBox(track, 'tkhd')!;
  const trackId = readUint(trackHeader, trackHeader[0] === 1 ? 20 : 12, 4);
  const addedBoxes = trackId === amendments.videoTrackId ? encodeColorBoxes(amendments) : [];
  return updateBoxes(track, [...SAMPLE_TABLE_PATH, 'stsd'], (table) => {
    const entry =
      amendments.audioSampleEntries.get(trackId) ?? parseBoxes(table.subarray(TABLE_PREFIX_SIZE))[0]!;
    return concatBytes([
      table.subarray(0, TABLE_PREFIX_SIZE),
      encodeBox(entry.type, entry.payload, ...addedBoxes),
    ]);
  });
}

function encodeColorBoxes({
  isQuickTime,
  color,
  hdrMetadata,
  dolbyVisionRecord,
}: MovieAmendments): Uint8Array[] {
  const codePoints = [color.primaries, color.transfer, color.matrix].flatMap((value) => encodeUint(value, 2));
  // QuickTime's own colour type has no range flag.
  const colorPayload =
    isQuickTime && !color.fullRange
      ? [...encodeLatin1('nclc'), ...codePoints]
      : [...encodeLatin1('nclx'), ...codePoints, color.fullRange ? 0x80 : 0];
  const payloads = {
    colr: colorPayload,
    mdcv: hdrMetadata.masteringDisplay,
    clli: hdrMetadata.contentLightLevel,
    dvvC: dolbyVisionRecord,
  };
  return Object.entries(payloads).flatMap(([type, payload]) => (payload ? [encodeBox(type, payload)] : []));
}

/** `moov/udta/©xyz`, where Android reads a location. Its camera writes no altitude. */
function encodeUserDataBoxes({ location }: CaptureMetadata): Uint8Array[] {
  if (!location) return [];
  const text = encodeLatin1(formatIso6709({ ...location, altitude: undefined }));
  return [
    encodeBox('udta', encodeBox(ANDROID_LOCATION_KEY, encodeUint(text.length, 2), LOCATION_LANGUAGE, text)),
  ];
}

/** `moov/meta` with QuickTime metadata keys, where an iPhone's camera writes the location and the local date. */
function encodeAppleMetadataBoxes({ location, localDate }: CaptureMetadata): Uint8Array[] {
  const items = [
    ...(location ? [{ key: APPLE_LOCATION_KEY, value: formatIso6709(location) }] : []),
    ...(localDate ? [{ key: APPLE_DATE_KEY, value: localDate }] : []),
  ];
  if (items.length === 0) return [];
  const handler = encodeBox(
    'hdlr',
    VERSION_AND_FLAGS,
    new Uint8Array(4),
    encodeLatin1('mdta'),
    new Uint8Array(14),
  );
  const keys = items.map(({ key }) => encodeBox('mdta', encodeLatin1(key)));
  const values = items.map(({ value }, index) => {
    const keyIndex = String.fromCharCode(...encodeUint(index + 1, 4));
    return encodeBox(keyIndex, encodeBox('data', UTF8_TYPE_AND_DEFAULT_LOCALE, encodeLatin1(value)));
  });
  const keyTable = encodeBox('keys', VERSION_AND_FLAGS, encodeUint(keys.length, 4), ...keys);
  return [encodeBox('meta', handler, keyTable, encodeBox('ilst', ...values))];
}
