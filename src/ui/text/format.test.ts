import { expect, test } from 'vitest';
import {
  formatApproximateDuration,
  formatBytes,
  formatDate,
  formatFps,
  formatLength,
  formatResolution,
  formatTimecode,
} from './format';

test.each([
  [1280, 720, '720p'],
  [1080, 1920, '1080p'],
  [2160, 3840, '4K'],
  [2160, 2160, '2160p'],
  [7680, 4320, '8K'],
])('formatResolution names %ix%i "%s"', (width, height, expected) => {
  expect(formatResolution({ width, height })).toBe(expected);
});

test.each([
  [29.97, '30 fps'],
  [12.5, '12.5 fps'],
  [27.3333, '27.3 fps'],
])('formatFps shows %d as "%s"', (fps, expected) => {
  expect(formatFps(fps)).toBe(expected);
});

test.each([
  [33, '0:00.1'],
  [19_980, '0:20'],
  [3_723_000, '1:02:03'],
])('formatLength shows %i ms as "%s"', (durationMs, expected) => {
  expect(formatLength(durationMs)).toBe(expected);
});

test('formatTimecode carries rounded tenths into minutes', () => {
  expect(formatTimecode(59_960)).toBe('1:00.0');
});

test.each([
  [200, '1 s'],
  [42_000, '40 s'],
  [170_000, '3 min'],
  [3_900_000, '1 h 5 min'],
])('formatApproximateDuration shows %i ms as "%s"', (durationMs, expected) => {
  expect(formatApproximateDuration(durationMs)).toBe(expected);
});

test.each([
  [0, '0 KB'],
  [999_600, '1.0 MB'],
  [24_400_000, '24 MB'],
  [999_600_000, '1.0 GB'],
])('formatBytes shows %i as "%s"', (bytes, expected) => {
  expect(formatBytes(bytes)).toBe(expected);
});

test('formatDate shows the year only for another year', () => {
  const now = new Date('2025-06-15T12:00:00Z');
  expect(formatDate('2025-03-10T12:00:00Z', now)).not.toContain('2025');
  expect(formatDate('2024-03-10T12:00:00Z', now)).toContain('2024');
});
