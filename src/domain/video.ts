import type { ColorSpace } from './color';
import type { Orientation, Size } from './geometry';

/** A path relative to the app's storage root, so that it survives a move of that root: `outputs/<id>.mp4`. */
export type StoredPath = string;

export const HDR_FORMATS = ['none', 'hdr10', 'hlg', 'dolbyVision'] as const;
export type HdrFormat = (typeof HDR_FORMATS)[number];

export type BitDepth = 8 | 10;
export type VideoOrigin = 'photos' | 'files';

/** What a probe reads from a file. */
export interface VideoInfo extends Orientation {
  /** Display size: after rotation and pixel aspect ratio. */
  width: number;
  height: number;
  /** Size of decoded frames: before rotation and pixel aspect ratio, without codec padding. */
  codedWidth: number;
  codedHeight: number;
  /** Mean rate measured from timestamps, not the declared rate. */
  fps: number;
  durationMs: number;
  codec: string;
  hdr: HdrFormat;
  /** Profile and compatibility id, such as "8.4". `color` describes the base layer. */
  dolbyVisionProfile?: string;
  /** Depth at which frames are processed and written. */
  bitDepth: BitDepth;
  color: ColorSpace;
  interlaced: boolean;
  hasAudio: boolean;
  /** Bits per second of the audio that an export copies. */
  audioBitrate: number;
  /** Audible tracks that an export cannot copy. */
  droppedAudioTrackCount: number;
  /** ISO 8601. */
  creationDate?: string;
  latitude?: number;
  longitude?: number;
}

export interface SourceVideo extends VideoInfo {
  id: string;
  /** The app's own copy, never the user's original. */
  uri: StoredPath;
  origin: VideoOrigin;
  /** The picked file's name, without its extension. */
  name: string;
  thumbnailUri: StoredPath;
}

/** Half-open interval on a clip's presentation timeline, which starts at 0. */
export interface TimeRange {
  startUs: number;
  endUs: number;
}

export function getCodedSize(info: VideoInfo): Size {
  return { width: info.codedWidth, height: info.codedHeight };
}
