import { countPixels, type Size } from '../../domain/geometry';
import { encodeUint, readUint } from '../bitstream/bytes';

const RECORD_SIZE = 24;
const RECORD_VERSION = [1, 0];
/** An RPU and a base layer are present; an enhancement layer is not. */
const LAYER_FLAGS = 0b101;
/** Width, height and frame rate at the limit of levels 1 to 13. */
const LEVEL_LIMITS = [
  [1280, 720, 24],
  [1280, 720, 30],
  [1920, 1080, 24],
  [1920, 1080, 30],
  [1920, 1080, 60],
  [3840, 2160, 24],
  [3840, 2160, 30],
  [3840, 2160, 48],
  [3840, 2160, 60],
  [3840, 2160, 120],
  [7680, 4320, 30],
  [7680, 4320, 60],
  [7680, 4320, 120],
] as const;

/** Reads the profile and base layer compatibility id, such as "8.4", from a `dvcC` or `dvvC` payload. */
export function readDolbyVisionProfile(record: Uint8Array): string {
  return `${readUint(record, 2, 1) >> 1}.${readUint(record, 4, 1) >> 4}`;
}

/** False if the frames only look right after Dolby's reshaping, as in profiles 5 and 10.0. */
export function hasCompatibleBaseLayer(profile: string): boolean {
  return !profile.endsWith('.0');
}

/** Returns the payload of a `dvvC` box. */
export function encodeDolbyVisionRecord(profile: string, size: Size, fps: number): Uint8Array {
  const [profileId = 0, compatibilityId = 0] = profile.split('.').map(Number);
  const levelIndex = LEVEL_LIMITS.findIndex(
    ([width, height, maxFps]) =>
      size.width <= width && countPixels(size) * Math.round(fps) <= width * height * maxFps,
  );
  const level = levelIndex === -1 ? LEVEL_LIMITS.length : levelIndex + 1;
  const record = new Uint8Array(RECORD_SIZE);
  record.set([
    ...RECORD_VERSION,
    ...encodeUint((profileId << 9) | (level << 3) | LAYER_FLAGS, 2),
    compatibilityId << 4,
  ]);
  return record;
}
