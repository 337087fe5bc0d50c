import { describe, expect, it } from 'vitest';
import { createJob } from '../../test/support/records';
import { createOutputFileName } from './output-name';

describe('createOutputFileName', () => {
  it.each([
    ["Zoë's 🎂", "Zoë's 🎂 2560x1440 60fps.mov"],
    ['../a/b: "c"', 'a b c 2560x1440 60fps.mov'],
    ['', 'Video 2560x1440 60fps.mov'],
  ])('names the output of %j', (sourceName, expected) => {
    expect(createOutputFileName(sourceName, createJob({ targetFps: 60 }), 'outputs/job.mov')).toBe(expected);
  });

  it('stays within 255 bytes', () => {
    const name = createOutputFileName('🎂'.repeat(200), createJob(), 'outputs/job.mp4');
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });
});
