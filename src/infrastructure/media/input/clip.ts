import type { Input } from 'mediabunny';
import { AppError, toAppError } from '../../../domain/errors';
import type { VideoCodecs } from '../../../domain/ports/codecs';
import type { FileReader } from '../../../domain/ports/files';
import type { VideoInfo } from '../../../domain/video';
import { readCaptureMetadata, type CaptureMetadata } from '../capture-metadata';
import { selectAudioTracks } from '../output/containers';
import type { ContainerHeader } from '../track-header';
import { readAudioTracks, type AudioTrack } from './audio-tracks';
import { createDemuxer, readContainerHeader } from './container';
import { listSegments, rebaseSegments, type Segment } from './timeline';
import { openVideoTrack, type VideoTrack } from './video-track';

/** An open source file. Its presentation timeline starts at 0, when its first track starts. */
export interface Clip {
  info: VideoInfo;
  /** Until the last track ends. */
  durationUs: number;
  video: VideoTrack;
  /** Never empty. */
  videoSegments: Segment[];
  /** The tracks that an export copies, the default one first. */
  audioTracks: AudioTrack[];
  metadata: CaptureMetadata;
  close(): void;
}

/** Takes ownership of `reader`. Rejects with the input error code that names the cause. */
export async function openClip(reader: FileReader, codecs: VideoCodecs): Promise<Clip> {
  let demuxer: Input | undefined;
  function close(): void {
    demuxer?.dispose();
    reader.close();
  }

  try {
    const header = await readContainerHeader(reader);
    demuxer = createDemuxer(reader, header);
    const clip = await readClip(demuxer, header);
    const { codec, codecString, width, height } = clip.video.decoderConfig;
    if (!(await codecs.canDecode(clip.video.decoderConfig))) {
      throw new AppError(
        'unsupportedCodec',
        `No decoder supports ${codec} (${codecString}) at ${width}x${height}`,
      );
    }
    return { ...clip, close };
  } catch (error) {
    close();
    throw toAppError(error, 'unreadable');
  }
}

async function readClip(demuxer: Input, header: ContainerHeader): Promise<Omit<Clip, 'close'>> {
  const track = await demuxer.getPrimaryVideoTrack();
  if (!track) throw new AppError('noVideoTrack', 'The file has no video track');
  const trackHeader = header.videoTracks[track.number - 1] ?? {};
  const video = await openVideoTrack(track, trackHeader);
  const videoSegments = listSegments(video.span, trackHeader.edits);
  if (videoSegments.length === 0) throw new AppError('unreadable', 'The edit list shows no video frame');

  const audio = await readAudioTracks(demuxer, header);
  const audioTracks = selectAudioTracks(audio.copyable, video.format);
  const segments = [...videoSegments, ...audioTracks.flatMap((audioTrack) => audioTrack.segments)];
  const originUs = Math.min(...segments.map(({ startUs }) => startUs));
  const durationUs = Math.max(...segments.map(({ endUs }) => endUs)) - originUs;
  const tags = await demuxer.getMetadataTags();
  const metadata = readCaptureMetadata({ ...tags, raw: { ...tags.raw, ...header.tags } });
  return {
    info: {
      ...video.format.info,
      fps: video.fps,
      durationMs: Math.max(1, Math.round(durationUs / 1000)),
      hasAudio: audio.audibleCount > 0,
      audioBitrate: audioTracks.reduce((sum, { bitrate }) => sum + bitrate, 0),
      droppedAudioTrackCount: audio.audibleCount - audioTracks.length,
      creationDate: metadata.date?.toISOString(),
      latitude: metadata.location?.latitude,
      longitude: metadata.location?.longitude,
    },
    durationUs,
    video,
    videoSegments: rebaseSegments(videoSegments, originUs),
    audioTracks: audioTracks.map((audioTrack) => ({
      ...audioTrack,
      segments: rebaseSegments(audioTrack.segments, originUs),
    })),
    metadata,
  };
}
