import { expect, test } from 'vitest';
import { createJob, createVideoInfo } from '../../../test/support/records';
import { listImprovements } from './job-text';

test('listImprovements names each gain', () => {
  const job = createJob({ targetFps: 60, denoise: true });
  expect(listImprovements(job, createVideoInfo({ fps: 23.976 }))).toEqual([
    '4× the pixels',
    '2.5× the frames',
    'Less noise',
  ]);
});

test('listImprovements omits what is unchanged', () => {
  expect(listImprovements(createJob({ outWidth: 1280, outHeight: 720 }), createVideoInfo())).toEqual([]);
});
