import type { TimeRange } from '../../domain/video';

const MICROSECONDS_PER_SECOND = 1_000_000;

export function toMicroseconds(seconds: number): number {
  return Math.round(seconds * MICROSECONDS_PER_SECOND);
}

export function toSeconds(microseconds: number): number {
  return microseconds / MICROSECONDS_PER_SECOND;
}

/** The latest time that rounds to `microseconds`, so that a lookup finds a packet by its rounded timestamp. */
export function toLookupSeconds(microseconds: number): number {
  return toSeconds(microseconds + 0.5);
}

/** Returns null if the ranges do not overlap. */
export function intersectRanges(first: TimeRange, second: TimeRange): TimeRange | null {
  const startUs = Math.max(first.startUs, second.startUs);
  const endUs = Math.min(first.endUs, second.endUs);
  return startUs < endUs ? { startUs, endUs } : null;
}

export function shiftRange({ startUs, endUs }: TimeRange, offsetUs: number): TimeRange {
  return { startUs: startUs + offsetUs, endUs: endUs + offsetUs };
}
