import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.importFixture('flash-beep-20s.mp4');
  await app.pressButton('Trim');
});

test('the filmstrip shows frames of the clip', async ({ page }) => {
  await expect(page.getByTestId('still').locator('img').last()).toHaveJSProperty('naturalWidth', 160);
});

test('a handle stops 1 s short of the other', async ({ app }) => {
  await app.dragBy(app.getSlider('Start'), 345);

  await expect(app.getText('Keeps 0:01.0')).toBeVisible();
});

test('playback covers only the kept range', async ({ app, page }) => {
  await app.getSlider('Start').press('PageUp');
  await app.getSlider('End').press('Home');
  await app.pressButton('Play');
  await expect(page.locator('video')).toHaveJSProperty('played.length', 1);
  await expect(page.locator('video')).toHaveJSProperty('paused', true);

  const played = await page
    .locator('video')
    .evaluate(({ played }: HTMLVideoElement) => ({ start: played.start(0), end: played.end(0) }));
  expect(played.start).toBeCloseTo(1);
  expect(Math.floor(played.end)).toBe(2);
});

test('Cancel discards the range', async ({ app }) => {
  await app.getSlider('Start').press('PageUp');
  await app.pressButton('Cancel');

  await expect(app.getText('90p · 30 fps · 0:20')).toBeVisible();
});

test('Done moves the preview to the middle of the kept range', async ({ app }) => {
  await app.getSlider('End').press('Home');
  await app.pressButton('Done');

  await expect(app.getSlider('Preview frame')).toHaveAttribute('aria-valuetext', '0:00.5');
});
