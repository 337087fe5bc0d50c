import { spawnSync } from 'node:child_process';
import { copyFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { getFixturePath } from '../support/media-fixtures';

const CLIP = getFixturePath('date-location.mp4');

function runEnhance(...args: string[]) {
  return spawnSync('npm', ['run', '--silent', 'enhance', '--', ...args], { encoding: 'utf8' });
}

test('enhance writes every frame to a .y4m output', () => {
  const outputPath = test.info().outputPath('output.y4m');

  const { stdout } = runEnhance(CLIP, outputPath, '--scale', '1.5');

  const bytes = readFileSync(outputPath);
  const header = bytes.subarray(0, bytes.indexOf('\n') + 1).toString();
  expect(header).toContain('YUV4MPEG2 W240 H134 F30:1');
  expect(stdout).toContain('30 frames');
  expect(bytes.length).toBe(header.length + 30 * ('FRAME\n'.length + 240 * 134 * 1.5));
});

test('enhance refuses an unreadable file and leaves no output', () => {
  const [inputPath, outputPath] = ['notes.mp4', 'output.mp4'].map((name) => test.info().outputPath(name));
  writeFileSync(inputPath, 'This is a text file, not a video.');

  const { status, stderr } = runEnhance(inputPath, outputPath);

  expect(status).toBe(1);
  expect(stderr).toContain("This video can't be opened.");
  expect(existsSync(outputPath)).toBe(false);
});

test('enhance names a flag whose value is out of range', () => {
  const { status, stderr } = runEnhance(CLIP, test.info().outputPath('output.mp4'), '--scale', '5');

  expect(status).toBe(1);
  expect(stderr).toContain('--scale');
});

test('enhance never overwrites its input', () => {
  const inputPath = test.info().outputPath('clip.mp4');
  copyFileSync(CLIP, inputPath);

  expect(runEnhance(inputPath, inputPath).status).toBe(1);
  expect(readFileSync(inputPath)).toEqual(readFileSync(CLIP));
});
