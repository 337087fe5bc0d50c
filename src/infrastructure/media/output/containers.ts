import { PCM_AUDIO_CODECS, type AudioCodec } from 'mediabunny';
import type { VideoCodec } from '../../../domain/ports/codecs';
import type { AudioTrack } from '../input/audio-tracks';
import type { VideoFormat } from '../input/video-format';

/** Also the file extension. */
export type Container = 'mp4' | 'mov' | 'webm';

export const CONTAINER_VIDEO_CODECS = {
  mp4: ['avc', 'hevc', 'vp9', 'av1'],
  mov: ['avc', 'hevc', 'vp9', 'av1'],
  webm: ['vp9', 'av1', 'vp8'],
} as const satisfies Record<Container, VideoCodec[]>;

const WEBM_AUDIO_CODECS: AudioCodec[] = ['vorbis', 'opus'];

export function isPcmCodec(codec: AudioCodec): boolean {
  return PCM_AUDIO_CODECS.some((pcmCodec) => pcmCodec === codec);
}

/** MP4, unless only another container keeps the audio playable. The default track is first in `audioTracks`. */
export function chooseContainer(audioTracks: AudioTrack[], video: VideoFormat): Container {
  if (audioTracks[0]?.codec === 'vorbis' && fitsWebm(video)) return 'webm';
  return audioTracks.some(({ codec }) => isPcmCodec(codec)) ? 'mov' : 'mp4';
}

/** The default track, and the others that fit in the same container. */
export function selectAudioTracks(audioTracks: AudioTrack[], video: VideoFormat): AudioTrack[] {
  if (chooseContainer(audioTracks, video) !== 'webm') return audioTracks;
  return audioTracks.filter(({ codec }) => WEBM_AUDIO_CODECS.includes(codec));
}

/** Many players ignore a WebM file's orientation, and mediabunny writes no mastering metadata there. */
function fitsWebm({ info, hdrMetadata }: VideoFormat): boolean {
  const hasHdrMetadata =
    hdrMetadata.masteringDisplay ?? hdrMetadata.contentLightLevel ?? info.dolbyVisionProfile;
  return info.rotationDeg === 0 && !info.mirrored && !hasHdrMetadata;
}
