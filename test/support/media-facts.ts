import {
  ALL_FORMATS,
  BufferSource,
  EncodedPacketSink,
  Input,
  type EncodedPacket,
  type InputTrack,
} from 'mediabunny';
import type { VideoInfo } from '../../src/domain/video';
import { createMedia } from '../../src/infrastructure/media/media';
import { createStubCodecs } from './media-codecs';
import { createMemoryFileStore } from './memory-file-store';

export interface TrackFacts {
  /** The container's own name for the codec, such as "mp4a" or "A_VORBIS". */
  codecId: string;
  /** RFC 6381. */
  codecString: string | null;
  languageCode: string;
  /** In decode order, timed in seconds. Audio pre-roll has negative timestamps. */
  packets: EncodedPacket[];
  endMs: number;
}

export interface MediaFacts {
  info: VideoInfo;
  video: TrackFacts;
  audioTracks: TrackFacts[];
}

/** Reopens a file in Node, without decoding it. */
export async function readMediaFacts(bytes: Uint8Array): Promise<MediaFacts> {
  const demuxer = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  return {
    info: await probeVideo(bytes),
    video: await readTrackFacts((await demuxer.getPrimaryVideoTrack())!),
    audioTracks: await Promise.all((await demuxer.getAudioTracks()).map(readTrackFacts)),
  };
}

/** What the app's probe reads from a file, on a device that decodes every codec. */
export async function probeVideo(bytes: Uint8Array): Promise<VideoInfo> {
  const input = await createMedia(createMemoryFileStore({ clip: bytes }), createStubCodecs()).openInput(
    'clip',
  );
  input.close();
  return input.info;
}

async function readTrackFacts(track: InputTrack): Promise<TrackFacts> {
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  return {
    codecId: String(await track.getInternalCodecId()),
    codecString: await track.getCodecParameterString(),
    languageCode: await track.getLanguageCode(),
    packets,
    endMs: Math.round((await track.computeDuration()) * 1000),
  };
}
