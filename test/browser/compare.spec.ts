import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

test.describe('gestures', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ app }) => {
    await app.open('scripted-engine');
    await app.pressButton('Try a sample');
    await app.pressButton('Compare');
    await expect(app.getSlider('Divider')).toBeVisible();
    await app.waitForPreview();
  });

  test('the divider follows a drag', async ({ app }) => {
    const { width } = (await app.getPicture().boundingBox())!;
    await app.dragBy(app.getSlider('Divider'), width / 4);

    await expect(app.getSlider('Divider')).toHaveAttribute('aria-valuenow', /^7\d$/);
  });

  test('the wheel zooms up to 8×', async ({ app, page }) => {
    await app.getPicture().hover({ position: { x: 60, y: 200 } });
    await page.mouse.wheel(0, -3000);

    await expect(app.getText('8.0×')).toBeVisible();
  });

  test('a pinch zooms up to 8×', async ({ app, page }) => {
    await spreadFingers(page, { x: 100, y: 400 });

    await expect(app.getText('8.0×')).toBeVisible();
  });

  test('a double tap resets the view', async ({ app }) => {
    await app.getPicture().dblclick({ position: { x: 60, y: 200 } });

    await expect(app.getText('1.0×')).toBeVisible();
  });

  test('a drag pans the picture', async ({ app, page }) => {
    const before = await app.capturePicture();
    await page.mouse.move(60, 400);
    await page.mouse.down();
    await page.mouse.move(140, 400, { steps: 6 });
    await page.mouse.up();

    await expect.poll(() => app.capturePicture()).not.toBe(before);
  });

  test('keys reset and zoom', async ({ app }) => {
    await app.getPicture().press('0');
    await app.getPicture().press('+');

    await expect(app.getText('1.5×')).toBeVisible();
  });
});

test('from Result, the source and the output cover the same pixels of the screen', async ({ app, page }) => {
  await app.open();
  await app.importFixture('square.mp4');
  await app.runExport();
  await app.pressButton('Compare');
  await app.getPicture().press('0');
  await app.waitForPreview();

  const original = page.getByTestId('original-side').locator('img').last();
  const enhanced = page.getByTestId('enhanced-side').locator('img').last();
  await expect(original).toHaveJSProperty('naturalWidth', 128);
  await expect(enhanced).toHaveJSProperty('naturalWidth', 256);
  expect(await enhanced.boundingBox()).toEqual(await original.boundingBox());
});

test('the motion preview plays two 2 s clips in step, and can be slowed', async ({ app, page }) => {
  await app.open();
  await app.importFixture('moving-24fps.mp4');
  await app.pressButton('60 fps');
  await app.pressButton('Compare');
  await app.getSwitch('Motion preview').check();
  await app.pressButton('Quarter speed');

  const smooth = page.getByTestId('enhanced-side').locator('video');
  await expect(smooth).toHaveJSProperty('played.length', 1);
  await expect(smooth).toHaveJSProperty('playbackRate', 0.25);
  expect(await smooth.evaluate((video: HTMLVideoElement) => video.duration)).toBeCloseTo(2, 1);
  const measureDriftSeconds = () =>
    page
      .locator('video')
      .evaluateAll(([first, second]: HTMLVideoElement[]) =>
        Math.abs(first!.currentTime - second!.currentTime),
      );
  await expect.poll(measureDriftSeconds).toBeLessThan(1 / 60);
});

/** Moves two fingers apart vertically, to five times their first distance. */
async function spreadFingers(page: Page, center: { x: number; y: number }): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let offset = 40; offset <= 200; offset += 20) {
    const touchPoints = [-offset, offset].map((offsetY, id) => ({ id, x: center.x, y: center.y + offsetY }));
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 40 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
