import { getNominalFps } from '../../domain/frame-rate';
import type { Size } from '../../domain/geometry';

const RESOLUTION_NAMES: Record<string, string> = { '3840×2160': '4K', '7680×4320': '8K' };

/** "720p" or "4K", whichever way up the picture is. */
export function formatResolution({ width, height }: Size): string {
  const landscape = { width: Math.max(width, height), height: Math.min(width, height) };
  return RESOLUTION_NAMES[formatDimensions(landscape)] ?? `${landscape.height}p`;
}

export function formatDimensions({ width, height }: Size): string {
  return `${width}×${height}`;
}

export function formatFps(fps: number): string {
  return `${Number(getNominalFps(fps).toFixed(1))} fps`;
}

export function formatResolutionAndFps(size: Size, fps: number): string {
  return `${formatResolution(size)} · ${formatFps(fps)}`;
}

export function formatFactor(factor: number): string {
  return `${factor.toFixed(1)}×`;
}

/** "0:04" or "1:02:03", to the nearest second. */
export function formatClock(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = `${Math.floor(totalSeconds / 60) % 60}`;
  const seconds = `${totalSeconds % 60}`.padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** "0:04.5", to the nearest tenth of a second. */
export function formatTimecode(timeMs: number): string {
  const tenths = Math.round(timeMs / 100);
  return `${formatClock(Math.floor(tenths / 10) * 1000)}.${tenths % 10}`;
}

/** A clip's length, with tenths where whole seconds would read as zero. */
export function formatLength(durationMs: number): string {
  return durationMs < 1000 ? formatTimecode(Math.max(durationMs, 100)) : formatClock(durationMs);
}

/** "40 s", "3 min" or "1 h 5 min": no more precision than an estimate has. */
export function formatApproximateDuration(durationMs: number): string {
  const seconds = Math.max(1, Math.round(durationMs / 1000));
  if (seconds < 20) return `${seconds} s`;
  if (seconds < 100) return `${Math.round(seconds / 5) * 5} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Decimal units, as the systems' own storage screens use. */
export function formatBytes(bytes: number): string {
  if (bytes < 999_500) return `${Math.round(bytes / 1e3)} KB`;
  if (bytes < 999_500_000) return `${(bytes / 1e6).toFixed(bytes < 1e7 ? 1 : 0)} MB`;
  return `${(bytes / 1e9).toFixed(1)} GB`;
}

/** "Today" or the date, with its year if that is not the current one. */
export function formatDate(isoDate: string, now = new Date()): string {
  const date = new Date(isoDate);
  if (date.toDateString() === now.toDateString()) return 'Today';
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year });
}

export function formatPercent(fraction: number): string {
  return `${Math.floor(fraction * 100)}%`;
}
