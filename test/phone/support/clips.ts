import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

export const X264 = '-c:v libx264 -preset veryfast';
export const X265 = '-c:v libx265 -preset ultrafast -tag:v hvc1';
const HLG_TAGS = '-color_primaries bt2020 -color_trc arib-std-b67 -colorspace bt2020nc';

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

/** Like an iPhone's portrait HDR clip: 10-bit HEVC HLG, 64x48 before a rotation, with AAC sound. */
export function generateHlgClip(filePath: string): string {
  const video = `${X265} -pix_fmt yuv420p10le ${HLG_TAGS}`;
  const unrotated = generateClip(
    `${filePath}.mp4`,
    '64x48',
    6,
    `-f lavfi -i sine=duration=0.2 ${video} -c:a aac`,
  );
  // ffmpeg 6 replaced the `rotate` tag with an input option.
  const hasRotationOption = runFfmpeg(['-h', 'full']).includes('-display_rotation');
  const input = hasRotationOption
    ? ['-display_rotation', '90', '-i', unrotated]
    : ['-i', unrotated, '-metadata:s:v', 'rotate=90'];
  runFfmpeg([...input, '-c', 'copy', filePath]);
  return filePath;
}

/** What ffprobe reports for the HLG clip at 1.5x and 60 fps. */
export const ENHANCED_HLG_STREAMS = [
  {
    codec_name: 'hevc',
    profile: 'Main 10',
    width: 96,
    height: 72,
    nb_read_frames: '12',
    color_transfer: 'arib-std-b67',
    color_primaries: 'bt2020',
    color_space: 'bt2020nc',
    side_data_list: [{ rotation: 90 }],
  },
  { codec_name: 'aac' },
];
