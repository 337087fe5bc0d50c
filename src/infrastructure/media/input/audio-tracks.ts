import type { AudioCodec, Input, InputAudioTrack } from 'mediabunny';
import type { Box } from '../mp4/boxes';
import { toMicroseconds } from '../time';
import type { AudioTrackHeader, ContainerHeader } from '../track-header';
import { listSegments, type Segment } from './timeline';

/** An audio track whose packets can be copied. */
export interface AudioTrack {
  source: InputAudioTrack;
  codec: AudioCodec;
  decoderConfig: AudioDecoderConfig;
  /** Set if `codec` is only a carrier: the source's sample entry then replaces the muxer's. */
  sampleEntry?: Box;
  segments: Segment[];
  /** Bits per second. */
  bitrate: number;
}

export interface AudioTracks {
  /** The default track comes first. */
  copyable: AudioTrack[];
  /** All tracks that have sound, copyable or not. */
  audibleCount: number;
}

type AudioFormat = Pick<AudioTrack, 'codec' | 'decoderConfig' | 'sampleEntry'>;

/** AMR-NB, AMR-WB and Apple Lossless: mediabunny demuxes them, but has no name to mux them under. */
const CARRIED_ENTRY_TYPES = ['samr', 'sawb', 'alac'];
/** The muxer stores this codec's packets without parsing them, and needs no description. */
const CARRIER_CODEC = 'mp3';
const BITRATE_SAMPLE_COUNT = 200;

export async function readAudioTracks(demuxer: Input, container: ContainerHeader): Promise<AudioTracks> {
  const tracks: AudioTracks = { copyable: [], audibleCount: container.omittedAudioTrackCount ?? 0 };
  const sources = await demuxer.getAudioTracks({
    sortBy: async (track) => ((await track.getDisposition()).default ? 0 : 1),
  });
  for (const source of sources) {
    const header = container.audioTracks[source.number - 1] ?? {};
    const startUs = toMicroseconds(await source.getFirstTimestamp());
    const segments = listSegments(
      { startUs, endUs: toMicroseconds(await source.computeDuration()) },
      header.edits,
    );
    if (segments.length === 0) continue;
    tracks.audibleCount++;
    const format = await readAudioFormat(source, header);
    if (format) tracks.copyable.push({ source, segments, bitrate: await measureBitrate(source), ...format });
  }
  return tracks;
}

async function readAudioFormat(
  source: InputAudioTrack,
  { sampleEntry }: AudioTrackHeader,
): Promise<AudioFormat | null> {
  const codec = await source.getCodec();
  const decoderConfig = await source.getDecoderConfig();
  if (codec && decoderConfig) return { codec, decoderConfig };
  if (!sampleEntry || !CARRIED_ENTRY_TYPES.includes(sampleEntry.type)) return null;
  const layout = {
    sampleRate: await source.getSampleRate(),
    numberOfChannels: await source.getNumberOfChannels(),
  };
  return { codec: CARRIER_CODEC, decoderConfig: { codec: CARRIER_CODEC, ...layout }, sampleEntry };
}

async function measureBitrate(source: InputAudioTrack): Promise<number> {
  const { averageBitrate } = await source.computePacketStats(BITRATE_SAMPLE_COUNT);
  return Number.isFinite(averageBitrate) ? Math.round(averageBitrate) : 0;
}
