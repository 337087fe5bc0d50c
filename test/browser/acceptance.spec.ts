import { probeVideo, readMediaFacts } from '../support/media-facts';
import { readFixture } from '../support/media-fixtures';
import { measureFlashesAndBeeps } from '../support/media-playback';
import { expect, test } from './support/fixtures';

test('a fresh install shows the empty Home and no sign-in', async ({ app, page }) => {
  await app.open();

  await expect(app.getText('No videos yet')).toBeVisible();
  await expect(app.getButton('Import')).toBeVisible();
  await expect(page.getByText(/sign in|log in/i)).toHaveCount(0);
});

test('an import opens the Editor with the probed resolution, rate and duration', async ({ app }) => {
  await app.open();
  await app.importFixture('720p30-sound.mp4');

  await expect(app.getText('720p · 30 fps · 0:02')).toBeVisible();
});

test('a scale of 4.0 on a 4K source is clamped to 8K', async ({ app }) => {
  await app.open();
  await app.importFixture('2160p.mp4');
  await app.setScale(1);
  await expect(app.getText('8K limit')).toBeHidden();
  await app.getSlider('Scale').press('End');

  await expect(app.getText('7680×4320')).toBeVisible();
  await expect(app.getSlider('Scale')).toHaveAttribute('aria-valuetext', '2.0×');
  await expect(app.getText('8K limit')).toBeVisible();
});

test('a scale of 1.5 on a 720p source gives 1920×1080', async ({ app }) => {
  await app.open();
  await app.importFixture('720p30-sound.mp4');
  await app.setScale(1.5);

  await expect(app.getText('1920×1080')).toBeVisible();
});

test('120 fps is disabled with a note on a device without it', async ({ app }) => {
  await app.open('no-120-fps');
  await app.importFixture('moving-24fps.mp4');

  await expect(app.getButton('60 fps')).toBeEnabled();
  await expect(app.getButton('120 fps')).toBeDisabled();
  await expect(app.getText('Not supported on this device.')).toBeVisible();
});

test('noise reduction re-renders the preview, and holding shows the original', async ({ app }) => {
  await app.open();
  await app.importFixture('noisy.mp4');
  await app.waitForPreview();
  const plain = await app.capturePicture();
  const originalBefore = await app.captureHeldPicture();

  await app.getSwitch('Noise reduction').click();
  await app.waitForPreview();
  const denoised = await app.capturePicture();
  const originalAfter = await app.captureHeldPicture();

  expect(denoised).not.toBe(plain);
  expect(originalAfter).not.toBe(denoised);
  expect(originalAfter).toBe(originalBefore);
});

test('a trim to 5–10 s exports 5 s with the sound in sync', async ({ app, page }) => {
  const frameMs = 1000 / 30;
  await app.open();
  await app.importFixture('flash-beep-20s.mp4');
  await app.pressButton('Trim');
  await app.getSlider('Start').focus();
  await app.repeatKey('PageUp', 5);
  await app.getSlider('End').focus();
  await app.repeatKey('PageDown', 10);
  await app.pressButton('Done');
  await app.runExport();
  const { bytes } = await app.saveOutput();

  const { info } = await readMediaFacts(bytes);
  expect(Math.abs(info.durationMs - 5000)).toBeLessThan(frameMs);
  const { flashTimesMs, beepTimesMs } = await measureFlashesAndBeeps(page, bytes);
  expect(flashTimesMs.map(Math.round)).toEqual([0, 1000, 2000, 3000, 4000]);
  for (const [index, flashMs] of flashTimesMs.entries()) {
    expect(Math.abs(beepTimesMs[index]! - flashMs)).toBeLessThan(frameMs);
  }
});

test('an HLG source stays HLG and keeps its orientation', async ({ app }) => {
  await app.open();
  await app.importFixture('hlg-vp9-rotated.mp4');
  await app.runExport();

  await expect(app.getFact('HDR: HLG')).toBeVisible();
  const { rotationDeg } = await probeVideo(readFixture('hlg-vp9-rotated.mp4'));
  expect(await app.probeSavedOutput()).toMatchObject({ hdr: 'hlg', width: 180, height: 320, rotationDeg });
});

test('with metadata off, the saved file has no location and no capture date', async ({ app }) => {
  const earliestExportMs = Date.now() - 1000;
  await app.open();
  await app.importFixture('date-location.mp4');
  await app.getSwitch('Keep date and location').uncheck();
  await app.runExport();

  const info = await app.probeSavedOutput();
  expect([info.latitude, info.longitude]).toEqual([undefined, undefined]);
  // A photo library dates an undated file by its arrival.
  expect(info.creationDate ? Date.parse(info.creationDate) : Date.now()).toBeGreaterThan(earliestExportMs);
});

test('Cancel leaves a cancelled job and no partial file', async ({ app }) => {
  await app.open();
  await app.startLongExport();
  await app.pressButton('Cancel');

  await expect(app.getText('Export cancelled')).toBeVisible();
  expect(await app.listStoredFiles('outputs')).toEqual([]);
  await app.pressButton('Back');
  await expect(app.getText('Cancelled')).toBeVisible();
});

test('a denied save explains itself and links to the system settings', async ({ app, page }) => {
  await app.open('scripted-engine', 'photos-denied');
  await app.pressButton('Try a sample');
  await app.runExport();
  await app.pressButton('Save to Photos');

  await expect(app.getText('Allow Photos access to save')).toBeVisible();
  const settingsCall = page.waitForEvent('console', (message) => message.text() === 'openSystemSettings');
  await app.pressButton('Open Settings');
  await settingsCall;
});

test('swiping a job away removes it and its files, and lowers the storage total', async ({ app }) => {
  await app.open();
  await app.importFixture('square.mp4');
  await app.runExport();
  await app.pressButton('Back');
  await app.openTab('Settings');
  await expect(app.getText(/^[1-9][\d.]* [KM]B$/)).toBeVisible();

  await app.openTab('Home');
  await app.dragBy(app.getButton(/^square, Done/), -160);
  await app.pressDialogButton('Delete');

  await expect(app.getText('No videos yet')).toBeVisible();
  await app.openTab('Settings');
  await expect(app.getText('0 KB')).toBeVisible();
  await expect.poll(() => app.listStoredFiles('outputs')).toEqual([]);
});
