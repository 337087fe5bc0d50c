import { clamp } from './geometry';
import type { JobSettings } from './job';
import type { TimeRange } from './video';

export const MIN_TRIM_MS = 1000;

export type TrimRange = Pick<JobSettings, 'trimStartMs' | 'trimEndMs'>;

/** Keeps a range inside the clip and at least 1 s long. A clip shorter than that is kept whole. */
export function clampTrim(trim: TrimRange, durationMs: number): TrimRange {
  const minLengthMs = Math.min(MIN_TRIM_MS, durationMs);
  const trimStartMs = clamp(Math.round(trim.trimStartMs), 0, durationMs - minLengthMs);
  return { trimStartMs, trimEndMs: clamp(Math.round(trim.trimEndMs), trimStartMs + minLengthMs, durationMs) };
}

export function getTrimDurationMs({ trimStartMs, trimEndMs }: TrimRange): number {
  return trimEndMs - trimStartMs;
}

export function getTrimMidpointMs({ trimStartMs, trimEndMs }: TrimRange): number {
  return Math.round((trimStartMs + trimEndMs) / 2);
}

export function toTimeRange({ trimStartMs, trimEndMs }: TrimRange): TimeRange {
  return { startUs: trimStartMs * 1000, endUs: trimEndMs * 1000 };
}

/** A range of `lengthMs` around `centerMs`, shifted or shortened to lie inside the trim. */
export function createCenteredRange(trim: TrimRange, centerMs: number, lengthMs: number): TimeRange {
  const keptMs = Math.min(Math.round(lengthMs), getTrimDurationMs(trim));
  const trimStartMs = clamp(Math.round(centerMs - keptMs / 2), trim.trimStartMs, trim.trimEndMs - keptMs);
  return toTimeRange({ trimStartMs, trimEndMs: trimStartMs + keptMs });
}
