import type { ErrorCode } from './errors';
import type { StoredPath } from './video';

export const ACCURACIES = ['normal', 'medium', 'high'] as const;
export type Accuracy = (typeof ACCURACIES)[number];

export const TARGET_FRAME_RATES = ['original', 60, 120] as const;
export type TargetFps = (typeof TARGET_FRAME_RATES)[number];

export const JOB_STATES = ['draft', 'queued', 'processing', 'done', 'failed', 'cancelled'] as const;
export type JobState = (typeof JOB_STATES)[number];

export interface JobSettings {
  trimStartMs: number;
  trimEndMs: number;
  scale: number;
  targetFps: TargetFps;
  denoise: boolean;
  accuracy: Accuracy;
  keepMetadata: boolean;
}

export interface Job extends JobSettings {
  id: string;
  sourceId: string;
  state: JobState;
  previewFrameMs: number;
  /** Display size of the output. */
  outWidth: number;
  outHeight: number;
  /** 0 to 1. */
  progress: number;
  errorCode?: ErrorCode;
  /** Absent on a done job whose output was deleted after saving or cleared in Settings. */
  outputUri?: StoredPath;
  outputBytes?: number;
  savedToPhotos: boolean;
  /** ISO 8601. */
  createdAt: string;
  updatedAt: string;
}

export interface Preferences {
  defaultKeepMetadata: boolean;
  defaultAccuracy: Accuracy;
  deleteAfterSave: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  defaultKeepMetadata: true,
  defaultAccuracy: 'normal',
  deleteAfterSave: false,
};

export function createDefaultSettings(durationMs: number, preferences: Preferences): JobSettings {
  return {
    trimStartMs: 0,
    trimEndMs: durationMs,
    scale: 2,
    targetFps: 'original',
    denoise: false,
    accuracy: preferences.defaultAccuracy,
    keepMetadata: preferences.defaultKeepMetadata,
  };
}

export function isRunning({ state }: Job): boolean {
  return state === 'queued' || state === 'processing';
}

export function isEditable({ state }: Job): boolean {
  return state === 'draft' || state === 'failed' || state === 'cancelled';
}
