import { readMediaFacts } from '../support/media-facts';
import { expect, runWithSite, test } from './support/fixtures';

/** Chromium's count of the audio that a video element has decoded. */
type ChromiumVideo = HTMLVideoElement & { webkitAudioDecodedByteCount: number };

test('a 720p clip is imported, trimmed, enhanced, played with sound and saved', async ({ app, page }) => {
  await app.open();
  await app.importFixture('720p30-sound.mp4', 'Beach day.mp4');
  await app.pressButton('Trim');
  await app.dragBy(app.getSlider('End'), -300);
  await app.pressButton('Done');
  await app.runExport();

  await app.pressButton('Play');
  await expect(app.getSlider('Position')).toHaveAttribute('aria-valuetext', '0:01.0');
  const isAudible = await page
    .locator('video')
    .evaluate((video: ChromiumVideo) => !video.muted && video.webkitAudioDecodedByteCount > 0);
  expect(isAudible).toBe(true);

  const { fileName, bytes } = await app.saveOutput();
  await expect(app.getText('Saved')).toBeVisible();
  expect(fileName).toBe('Beach day 2560x1440.mp4');
  const { info, video } = await readMediaFacts(bytes);
  expect(info).toMatchObject({ width: 2560, height: 1440, hasAudio: true });
  expect(video.packets).toHaveLength(30);
});

test('a 24 fps clip comes out at 2× and 60 fps', async ({ app }) => {
  await app.open();
  await app.importFixture('moving-24fps.mp4');
  await app.pressButton('60 fps');
  await expect(app.getText('90p · 24 fps → 180p · 60 fps')).toBeVisible();
  await app.runExport();

  await expect(app.getFact('Frame rate: 60 fps')).toBeVisible();
  const { info, video } = await readMediaFacts((await app.saveOutput()).bytes);
  expect(info).toMatchObject({ width: 320, height: 180, durationMs: 2500 });
  expect(video.packets).toHaveLength(150);
});

test('the release site exports without isolation headers', async ({ app, page }) => {
  await runWithSite('dist', false, async (url) => {
    await page.goto(url);
    expect(await page.evaluate(() => crossOriginIsolated)).toBe(false);
    await app.importFixture('square.mp4');
    await app.runExport();

    expect(await app.probeSavedOutput()).toMatchObject({ width: 256, height: 256 });
  });
});

test('a whole job only fetches files from its own origin', async ({ app, context, siteUrls }) => {
  const requests = new Set<string>();
  context.on('request', (request) => requests.add(`${request.method()} ${new URL(request.url()).origin}`));
  await app.open();
  await app.importFixture('date-location.mp4');
  await app.pressButton('60 fps');
  await app.getSwitch('Noise reduction').check();
  await app.waitForPreview();
  await app.runExport();
  await app.saveOutput();

  expect([...requests]).toEqual([`GET ${siteUrls.release}`]);
});

test('the sample opens in the Editor with a preview and both estimates', async ({ app }) => {
  await app.open();
  await app.pressButton('Try a sample');

  await expect(app.getText('Enhanced')).toBeVisible();
  await expect(app.getText(/^About [\d.]+ MB · takes \d+ (s|min)$/)).toBeVisible();
});

test('date and location are kept by default, and Result points out the location', async ({ app }) => {
  await app.open();
  await app.importFixture('date-location.mp4');
  await app.runExport();

  await expect(app.getText('This video includes where it was filmed.')).toBeVisible();
  const info = await app.probeSavedOutput();
  expect(info.latitude).toBeCloseTo(48.8584);
  expect(info.creationDate).toMatch(/^2021-06-15/);
});

test('Edit again reopens a finished job for a second export', async ({ app }) => {
  await app.open();
  await app.importFixture('square.mp4');
  await app.runExport();
  await app.pressButton('Edit again');
  await app.pressDialogButton('Discard');
  await app.setScale(3);
  await app.runExport();

  expect(await app.probeSavedOutput()).toMatchObject({ width: 384, height: 384 });
});
