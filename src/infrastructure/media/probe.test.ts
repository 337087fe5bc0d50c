import { describe, expect, it } from 'vitest';
import type { FixtureName } from '../../../test/fixtures/recipes';
import { copyVideo } from '../../../test/support/media-copy';
import { setDisplayMatrix } from '../../../test/support/media-edits';
import { probeVideo } from '../../../test/support/media-facts';
import { readFixture } from '../../../test/support/media-fixtures';
import type { VideoInfo } from '../../domain/video';

const CAPTURE_DATE = '2021-06-15T10:30:00.000Z';

describe('openInput', () => {
  it.each<[string, FixtureName, Partial<VideoInfo>]>([
    [
      'an ordinary clip',
      '720p30-sound.mp4',
      {
        width: 1280,
        height: 720,
        fps: 30,
        durationMs: 2000,
        codec: 'avc',
        hdr: 'none',
        bitDepth: 8,
        hasAudio: true,
      },
    ],
    ['an NTSC rate', 'ntsc.mp4', { fps: 29.97, durationMs: 1001, hasAudio: false }],
    ['the display size of non-square pixels', 'anamorphic.mp4', { width: 128, height: 64, codedWidth: 96 }],
    ['an odd size', 'odd-size.webm', { width: 97, height: 65 }],
    ['interlacing', 'interlaced.mp4', { interlaced: true, height: 64 }],
    [
      'colour tags that WebCodecs cannot name',
      'bars-full-range-p3.mp4',
      { color: { primaries: 12, transfer: 11, matrix: 6, fullRange: true } },
    ],
    [
      'HLG from an MP4 container',
      'hlg-vp9-rotated.mp4',
      { hdr: 'hlg', bitDepth: 10, width: 90, height: 160 },
    ],
    ['HLG from a WebM container', 'hlg-vp9.webm', { hdr: 'hlg', bitDepth: 10 }],
    ['HLG from an alternative transfer SEI', 'hlg-hevc-broadcast.mp4', { hdr: 'hlg' }],
    ['HDR10 in AV1', 'hdr10-av1.mp4', { hdr: 'hdr10', bitDepth: 10 }],
    ['HDR10 in a container labelled SDR', 'hdr10-hevc-sdr-container.mp4', { hdr: 'hdr10' }],
    ['10-bit SDR', 'open-gop-hevc.mp4', { hdr: 'none', bitDepth: 10 }],
    ['the duration of a fragmented file', 'flash-beep-fragmented.mp4', { durationMs: 3000 }],
    ['the duration that longer audio gives', 'late-video.mp4', { durationMs: 2500 }],
    ['audio that the demuxer omits', 'uncopyable-audio.m2ts', { hasAudio: true, droppedAudioTrackCount: 1 }],
    ['H.263', 'h263.3gp', { codec: 'h263', width: 128 }],
    ['MPEG-4 Part 2', 'mpeg4.mp4', { codec: 'mpeg4', width: 96 }],
    [
      'an audio track that cannot be copied',
      'uncopyable-audio.mov',
      { hasAudio: true, droppedAudioTrackCount: 1 },
    ],
    [
      'a 3GPP location',
      'date-location.mp4',
      { creationDate: CAPTURE_DATE, latitude: 48.8584, longitude: 2.2945 },
    ],
    ['an Android location', 'date-location-android.mov', { latitude: -33.8568, longitude: 151.2153 }],
    [
      "Apple's capture date over the file's date",
      'date-location-apple.mov',
      { creationDate: CAPTURE_DATE, latitude: 48.8584 },
    ],
  ])('reads %s', async (_, name, expected) => {
    expect(await probeVideo(readFixture(name))).toMatchObject(expected);
  });

  it('measures a duration that the file does not state', async () => {
    const { durationMs } = await probeVideo(readFixture('flash-beep-vorbis.webm'));
    expect(durationMs / 1000).toBeCloseTo(3, 1);
  });

  it.each([
    { matrix: [0, 1, -1, 0], rotationDeg: 90, mirrored: false, width: 64 },
    { matrix: [-1, 0, 0, -1], rotationDeg: 180, mirrored: false, width: 96 },
    { matrix: [0, -1, 1, 0], rotationDeg: 270, mirrored: false, width: 64 },
    { matrix: [-1, 0, 0, 1], rotationDeg: 0, mirrored: true, width: 96 },
    { matrix: [0, 1, 1, 0], rotationDeg: 90, mirrored: true, width: 64 },
    { matrix: [1, 0, 0, -1], rotationDeg: 180, mirrored: true, width: 96 },
    { matrix: [0, -1, -1, 0], rotationDeg: 270, mirrored: true, width: 64 },
  ])('reads the display matrix $matrix, also from an export', async ({ matrix, ...expected }) => {
    const source = setDisplayMatrix(readFixture('ntsc.mp4'), matrix);
    expect(await probeVideo(source)).toMatchObject(expected);
    expect(await probeVideo((await copyVideo(source)).bytes)).toMatchObject(expected);
  });
});
