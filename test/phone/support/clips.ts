import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

export const X264 = '-c:v libx264 -preset veryfast';
export const X265 = '-c:v libx265 -preset ultrafast -tag:v hvc1';
export const HLG_TAGS = '-color_primaries bt2020 -color_trc arib-std-b67 -colorspace bt2020nc';

/** Deleted when the test ends. */
export function createTestDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'burnish-phone-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Returns stdout. */
export function runFfmpeg(commandArguments: string[]): Buffer {
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...commandArguments], {
    stdio: 'pipe',
    maxBuffer: 2 ** 28,
  });
}

/** Encodes a moving test pattern at 30 fps. `options` holds further ffmpeg arguments, separated by spaces. */
export function generateClip(filePath: string, size: string, frameCount: number, options: string): string {
  const source = `testsrc=size=${size}:rate=30:duration=${frameCount / 30}`;
  runFfmpeg(['-f', 'lavfi', '-i', source, ...options.split(' '), filePath]);
  return filePath;
}

/** The samples of every frame, in the stream's own planar layout and coded orientation. */
export function decodeWithFfmpeg(filePath: string): Buffer {
  return runFfmpeg(['-noautorotate', '-i', filePath, '-fps_mode', 'passthrough', '-f', 'rawvideo', '-']);
}

export function probeStreams(filePath: string): Record<string, unknown>[] {
  const commandArguments = ['-v', 'error', '-show_streams', '-count_frames', '-of', 'json', filePath];
  return JSON.parse(execFileSync('ffprobe', commandArguments, { encoding: 'utf8' })).streams;
}
