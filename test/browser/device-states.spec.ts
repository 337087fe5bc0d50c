import { expect, test } from './support/fixtures';

test('a device without a usable GPU is told so at launch', async ({ app }) => {
  await app.open('no-gpu');

  await expect(app.getText("This device can't enhance video.")).toBeVisible();
});

test('Export says when the device is hot', async ({ app }) => {
  await app.open('hot-device');
  await app.pressButton('Try a sample');
  await app.pressButton('Start');

  await expect(app.getText('Device is hot, processing slowed.')).toBeVisible();
});

test('a full disk blocks Start', async ({ app }) => {
  await app.open('scripted-engine', 'disk-full');
  await app.pressButton('Try a sample');
  await app.pressButton('Start');

  await expect(app.getText('Not enough space.')).toBeVisible();
});

test('Retry after a failure returns to the Editor with the same settings', async ({ app }) => {
  await app.open('interrupted');
  await app.pressButton('Try a sample');
  await app.setScale(3);
  await app.pressButton('60 fps');
  await app.pressButton('Start');
  await app.pressButton('Retry');

  await expect(app.getText('360p · 24 fps → 1080p · 60 fps')).toBeVisible();
});

test('the loss of Dolby Vision is announced before Start', async ({ app }) => {
  await app.open('dolby-vision');
  await app.pressButton('Try a sample');

  await expect(app.getText('Dolby Vision will be saved as HLG.')).toBeInViewport();
});

test('a removed source leaves the Editor without Start', async ({ app }) => {
  await app.open('scripted-engine', 'source-removed');
  await app.pressButton('Try a sample');

  await expect(app.getText('Original no longer available')).toBeVisible();
  await expect(app.getButton('Start')).toBeHidden();
});

test('a removed source leaves Save on Result, but not Compare', async ({ app }) => {
  await app.open('scripted-engine');
  await app.pressButton('Try a sample');
  await app.runExport();
  await app.open('scripted-engine', 'source-removed');
  await app.pressButton(/^Sample, Done/);

  await expect(app.getButton('Compare')).toBeDisabled();
  await expect(app.getButton('Save video')).toBeEnabled();
});
