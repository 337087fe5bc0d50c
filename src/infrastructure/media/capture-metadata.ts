import type { MetadataTags } from 'mediabunny';
import { readInt } from '../bitstream/bytes';

export interface GeoLocation {
  latitude: number;
  longitude: number;
  /** In metres. */
  altitude?: number;
}

/** When and where a clip was recorded: all that an export ever copies from its source's metadata. */
export interface CaptureMetadata {
  date?: Date;
  /** The same instant with the camera's UTC offset, if the source states it: "2023-05-09T12:41:46+0100". */
  localDate?: string;
  location?: GeoLocation;
}

export const ANDROID_LOCATION_KEY = '©xyz';
export const APPLE_LOCATION_KEY = 'com.apple.quicktime.location.ISO6709';
export const APPLE_DATE_KEY = 'com.apple.quicktime.creationdate';

const LOCATION_KEYS = [APPLE_LOCATION_KEY, ANDROID_LOCATION_KEY, 'location'];
const DATE_KEYS = [APPLE_DATE_KEY, '©day', 'date'];
const ISO_6709_PATTERN = /^([+-]\d+(?:\.\d+)?)([+-]\d+(?:\.\d+)?)([+-]\d+(?:\.\d+)?)?/;
const ZONED_DATE_PATTERN = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(?:\.\d+)?(?:Z|([+-]\d\d):?(\d\d))/;
/** Cameras without a clock write the epoch of 1904 or 1970. */
const PLAUSIBLE_YEARS = { min: 1971, max: 2200 };

export function readCaptureMetadata({ raw = {}, creationTime }: MetadataTags): CaptureMetadata {
  const location = parseIso6709(findTag(raw, LOCATION_KEYS, ISO_6709_PATTERN)) ?? parseLociBox(raw.loci);
  // An editor resets the header's creation time, but leaves the capture date in the tags.
  const dates = [
    parseZonedDate(findTag(raw, DATE_KEYS, ZONED_DATE_PATTERN)),
    { date: creationTime ?? undefined },
  ];
  return {
    ...dates.find(({ date }) => date && isPlausibleDate(date)),
    location: location && isValidLocation(location) ? location : undefined,
  };
}

/** Formats a location as cameras do: "+51.5334-000.1255+026.756/". */
export function formatIso6709({ latitude, longitude, altitude }: GeoLocation): string {
  const coordinates = [formatSigned(latitude, 2, 5), formatSigned(longitude, 3, 5)];
  const altitudeText = altitude === undefined ? '' : formatSigned(altitude, 3, 3);
  return `${coordinates.map((text) => text.replace(/0$/, '')).join('')}${altitudeText}/`;
}

function formatSigned(value: number, integerDigitCount: number, fractionDigitCount: number): string {
  const digits = Math.abs(value).toFixed(fractionDigitCount);
  return (value < 0 ? '-' : '+') + digits.padStart(integerDigitCount + 1 + fractionDigitCount, '0');
}

/** Matches the first of `keys` whose value fits `pattern`. Ignores case, because Matroska's keys are upper case. */
function findTag(
  tags: Record<string, unknown>,
  keys: string[],
  pattern: RegExp,
): RegExpExecArray | undefined {
  const values = new Map(Object.entries(tags).map(([key, value]) => [key.toLowerCase(), value]));
  return keys
    .map((key) => values.get(key.toLowerCase()))
    .map((value) => (typeof value === 'string' ? pattern.exec(value) : null))
    .find((match) => match !== null);
}

function parseIso6709(match: RegExpExecArray | undefined): GeoLocation | undefined {
  if (!match) return undefined;
  const [, latitude, longitude, altitude] = match;
  return {
    latitude: Number(latitude),
    longitude: Number(longitude),
    altitude: altitude ? Number(altitude) : undefined,
  };
}

/** 3GPP TS 26.244: version, flags, language, a null-terminated name, a role, then 16.16 fixed-point values. */
function parseLociBox(payload: unknown): GeoLocation | undefined {
  if (!(payload instanceof Uint8Array)) return undefined;
  const nameEnd = payload.indexOf(0, 6);
  const coordinates = payload.subarray(nameEnd + 2);
  if (nameEnd === -1 || coordinates.length < 8) return undefined;
  const readDegrees = (offset: number) => Number((readInt(coordinates, offset, 4) / 2 ** 16).toFixed(4));
  return { longitude: readDegrees(0), latitude: readDegrees(4) };
}

function parseZonedDate(match: RegExpExecArray | undefined): CaptureMetadata {
  if (!match) return {};
  const [, dateTime, offsetHours, offsetMinutes] = match;
  if (!offsetHours) return { date: new Date(`${dateTime}Z`) };
  return {
    date: new Date(`${dateTime}${offsetHours}:${offsetMinutes}`),
    localDate: `${dateTime}${offsetHours}${offsetMinutes}`,
  };
}

function isPlausibleDate(date: Date): boolean {
  return date.getUTCFullYear() >= PLAUSIBLE_YEARS.min && date.getUTCFullYear() <= PLAUSIBLE_YEARS.max;
}

function isValidLocation({ latitude, longitude }: GeoLocation): boolean {
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
}
