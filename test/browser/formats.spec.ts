import { test as base, expect, type Page } from '@playwright/test';
import { runInEnginePage } from '../../scripts/support/engine-page';
import { computeVideoBitrate } from '../../src/domain/estimates';
import type { TrimRange } from '../../src/domain/trim';
import { concatBytes } from '../../src/infrastructure/bitstream/bytes';
import type { FixtureName } from '../fixtures/recipes';
import { removeAvcVui, searchBox } from '../support/media-edits';
import { probeVideo, readMediaFacts } from '../support/media-facts';
import { readFixture } from '../support/media-fixtures';
import { decodeFrames, measureFlashesAndBeeps } from '../support/media-playback';

const MAX_SYNC_ERROR_MS = 10;

const test = base.extend<object, { enginePage: Page }>({
  enginePage: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    ({}, provide) =>
      runInEnginePage({ entryPoint: 'test/support/media-page.ts', chromiumFlags: [] }, provide),
    { scope: 'worker' },
  ],
});

async function exportVideo(
  page: Page,
  source: Uint8Array,
  { scale = 1, trim }: { scale?: number; trim?: TrimRange } = {},
) {
  // Nothing may depend on the file's name or type.
  await page.setInputFiles('input', {
    name: `🎬 it's "A".TXT`,
    mimeType: 'text/plain',
    buffer: Buffer.from(source),
  });
  const settings = {
    scale,
    targetFps: 'original',
    accuracy: 'normal',
    denoise: false,
    keepMetadata: true,
  } as const;
  return page.evaluate((job) => window.exportInputFile(job), { settings, trim, writesRawFrames: false });
}

test.describe('sound stays in sync after a trim', () => {
  const names: FixtureName[] = [
    'edit-list.mp4',
    'flash-beep-fragmented.mp4',
    'flash-beep-pcm.mov',
    'flash-beep-opus.webm',
    'flash-beep-vorbis.webm',
    'flash-beep.m2ts',
  ];
  for (const name of names) {
    test(name, async ({ enginePage }) => {
      const trim = { trimStartMs: 730, trimEndMs: 2800 };
      const output = await exportVideo(enginePage, readFixture(name), { trim });

      const { flashTimesMs, beepTimesMs } = await measureFlashesAndBeeps(enginePage, output);
      expect([flashTimesMs.length, beepTimesMs.length]).toEqual([2, 2]);
      const errors = flashTimesMs.map((timeMs, index) => Math.abs(timeMs - beepTimesMs[index]!));
      expect(Math.max(...errors)).toBeLessThan(MAX_SYNC_ERROR_MS);
    });
  }
});

test.describe('flat colours come back within one code value, under the same tags', () => {
  for (const name of ['bars-untagged-sd.mp4', 'bars-full-range-p3.mp4'] as const) {
    test(name, async ({ enginePage }) => {
      const source = readFixture(name);
      const output = await exportVideo(enginePage, source, { scale: 2 });

      const expected = (await decodeFrames(enginePage, source)).at(-1)!.columns.flat();
      const actual = (await decodeFrames(enginePage, output)).at(-1)!.columns.flat();
      const errors = actual.map((sample, index) => Math.abs(sample - expected[index]!));
      expect(Math.max(...errors)).toBeLessThanOrEqual(1);
      expect((await probeVideo(output)).color).toEqual((await probeVideo(source)).color);
    });
  }
});

test.describe('every frame is exported', () => {
  const cases = [
    { title: 'non-square pixels', source: readFixture('anamorphic.mp4'), size: [128, 64], frameCount: 6 },
    { title: 'an odd size', source: readFixture('odd-size.webm'), size: [96, 64], frameCount: 6 },
    { title: 'interlaced', source: readFixture('interlaced.mp4'), size: [96, 64], frameCount: 10 },
    { title: 'a variable rate', source: readFixture('variable-rate.mp4'), size: [96, 64], frameCount: 20 },
    {
      title: 'an open GOP without an IDR frame',
      source: readFixture('open-gop-h264-without-idr.mp4'),
      size: [96, 64],
      frameCount: 30,
    },
    {
      title: 'a size change',
      source: concatBytes([readFixture('smaller.m2ts'), readFixture('larger.m2ts')]),
      size: [96, 64],
      frameCount: 12,
    },
    {
      title: 'B-frames without a stated reorder limit',
      source: removeAvcVui(readFixture('open-gop-h264.mp4')),
      size: [96, 64],
      frameCount: 60,
    },
  ];
  for (const { title, source, size, frameCount } of cases) {
    test(title, async ({ enginePage }) => {
      const { info, video } = await readMediaFacts(await exportVideo(enginePage, source));
      expect([info.codedWidth, info.codedHeight]).toEqual(size);
      expect(video.packets).toHaveLength(frameCount);
    });
  }
});

test("a trim can start among an open GOP's leading frames", async ({ enginePage }) => {
  const trim = { trimStartMs: 933, trimEndMs: 2000 };
  const { video } = await readMediaFacts(
    await exportVideo(enginePage, readFixture('open-gop-h264.mp4'), { trim }),
  );
  expect(video.packets).toHaveLength(32);
});

test('HDR10 is written at 10 bits with its mastering metadata', async ({ enginePage }) => {
  const output = await exportVideo(enginePage, readFixture('hdr10-av1.mp4'));
  expect(await probeVideo(output)).toMatchObject({ hdr: 'hdr10', color: { primaries: 9, matrix: 9 } });
  expect(searchBox(output, 'mdcv')).toHaveLength(24);
  expect((await readMediaFacts(output)).video.codecString).toMatch(/^(vp09\.02|hvc1\.2)\./);
});

for (const name of ['moving-24fps.mp4', 'high-rate.mp4'] as const) {
  test(`${name} is encoded within 30% of the planned bitrate`, async ({ enginePage }) => {
    const { info, video } = await readMediaFacts(await exportVideo(enginePage, readFixture(name)));
    const bitCount = video.packets.reduce((sum, { byteLength }) => sum + 8 * byteLength, 0);
    const plannedBitCount = (computeVideoBitrate(info, info.fps, info.bitDepth) * info.durationMs) / 1000;
    expect(Math.abs(bitCount / plannedBitCount - 1)).toBeLessThan(0.3);
  });
}

test('damaged video data fails the export', async ({ enginePage }) => {
  const source = readFixture('hlg-vp9-rotated.mp4');
  const mediaData = searchBox(source, 'mdat')!;
  mediaData.fill(0xff, mediaData.length / 2);
  await expect(exportVideo(enginePage, source)).rejects.toThrow('decoderFailed');
});
