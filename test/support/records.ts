import { deriveCapability, type EncoderLimit } from '../../src/domain/capability';
import { createDefaultSettings, DEFAULT_PREFERENCES, type Job } from '../../src/domain/job';
import type { VideoInfo } from '../../src/domain/video';

export const LIMIT_8K: EncoderLimit = {
  bitDepth: 8,
  maxFps: 120,
  maxWidth: 8192,
  maxHeight: 8192,
  maxPixels: 8192 * 4352,
};

export function createCapability(
  encoderLimits: EncoderLimit[] = [LIMIT_8K, { ...LIMIT_8K, bitDepth: 10 }],
  dolbyVisionProfiles: string[] = [],
) {
  return deriveCapability({ encoderLimits, dolbyVisionProfiles }, true);
}

export function createVideoInfo(overrides: Partial<VideoInfo> = {}): VideoInfo {
  return {
    width: 1280,
    height: 720,
    codedWidth: 1280,
    codedHeight: 720,
    rotationDeg: 0,
    mirrored: false,
    fps: 30,
    durationMs: 20_000,
    codec: 'avc',
    hdr: 'none',
    bitDepth: 8,
    color: { primaries: 1, transfer: 1, matrix: 1, fullRange: false },
    interlaced: false,
    hasAudio: true,
    audioBitrate: 128_000,
    droppedAudioTrackCount: 0,
    ...overrides,
  };
}

export function createJob(overrides: Partial<Job> = {}): Job {
  return {
    ...createDefaultSettings(20_000, DEFAULT_PREFERENCES),
    id: 'job',
    sourceId: 'job',
    state: 'draft',
    previewFrameMs: 10_000,
    outWidth: 2560,
    outHeight: 1440,
    progress: 0,
    savedToPhotos: false,
    createdAt: '2026-05-01T10:00:00.000Z',
    updatedAt: '2026-05-01T10:00:00.000Z',
    ...overrides,
  };
}
