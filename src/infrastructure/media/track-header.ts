import type { HdrMetadata, VideoCodec } from '../../domain/ports/codecs';
import type { ColorTags } from '../bitstream/sequence-info';
import type { Box } from './mp4/boxes';

/** One entry of an MP4 edit list. */
export interface Edit {
  durationUs: number;
  /** Null for an empty edit, during which the track shows nothing. */
  mediaTimeUs: number | null;
  rate: number;
}

export interface VideoTrackHeader {
  edits?: Edit[];
  /** Set only for the codecs that mediabunny demuxes but does not identify. */
  codec?: Extract<VideoCodec, 'mpeg4' | 'h263'>;
  /** An av1C record or an MPEG-4 Part 2 VOL header. */
  description?: Uint8Array;
  colorTags?: ColorTags;
  hdrMetadata?: HdrMetadata;
  dolbyVisionRecord?: Uint8Array;
  interlaced?: boolean;
}

export interface AudioTrackHeader {
  edits?: Edit[];
  sampleEntry?: Box;
}

/** What a container states that mediabunny does not report. Tracks are in file order. */
export interface ContainerHeader {
  videoTracks: VideoTrackHeader[];
  audioTracks: AudioTrackHeader[];
  /** Audio tracks that mediabunny does not list at all. */
  omittedAudioTrackCount?: number;
  /** Raw metadata tags that take precedence over mediabunny's. */
  tags?: Record<string, string>;
  /** Set if the file ends in data that the demuxer must not read. */
  readableSize?: number;
}
