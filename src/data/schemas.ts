import { z } from 'zod';
import { ERROR_CODES } from '../domain/errors';
import { ACCURACIES, JOB_STATES, TARGET_FRAME_RATES, type Job, type Preferences } from '../domain/job';
import { HDR_FORMATS, type SourceVideo } from '../domain/video';

const dimension = z.int().positive();
const nonNegative = z.number().nonnegative();

export const sourceSchema: z.ZodType<SourceVideo> = z.object({
  id: z.string(),
  uri: z.string(),
  origin: z.enum(['photos', 'files']),
  name: z.string(),
  thumbnailUri: z.string(),
  width: dimension,
  height: dimension,
  codedWidth: dimension,
  codedHeight: dimension,
  fps: nonNegative,
  durationMs: nonNegative,
  codec: z.string(),
  hdr: z.enum(HDR_FORMATS),
  dolbyVisionProfile: z.string().optional(),
  bitDepth: z.literal([8, 10]),
  color: z.object({ primaries: z.int(), transfer: z.int(), matrix: z.int(), fullRange: z.boolean() }),
  interlaced: z.boolean(),
  rotationDeg: z.literal([0, 90, 180, 270]),
  mirrored: z.boolean(),
  hasAudio: z.boolean(),
  audioBitrate: nonNegative,
  droppedAudioTrackCount: nonNegative,
  creationDate: z.string().optional(),
  latitude: z.number().optional(),
  longitude: z.number().optional(),
});

export const jobSchema: z.ZodType<Job> = z.object({
  id: z.string(),
  sourceId: z.string(),
  state: z.enum(JOB_STATES),
  trimStartMs: nonNegative,
  trimEndMs: nonNegative,
  scale: z.number().positive(),
  targetFps: z.literal(TARGET_FRAME_RATES),
  denoise: z.boolean(),
  accuracy: z.enum(ACCURACIES),
  keepMetadata: z.boolean(),
  previewFrameMs: nonNegative,
  outWidth: dimension,
  outHeight: dimension,
  progress: z.number().min(0).max(1),
  errorCode: z.enum(ERROR_CODES).optional(),
  outputUri: z.string().optional(),
  outputBytes: nonNegative.optional(),
  savedToPhotos: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const preferencesSchema: z.ZodType<Preferences> = z.object({
  defaultKeepMetadata: z.boolean(),
  defaultAccuracy: z.enum(ACCURACIES),
  deleteAfterSave: z.boolean(),
});
