import { expect, test } from './support/fixtures';

test('Home shows the progress of a running export', async ({ app }) => {
  await app.open('hot-device');
  await app.pressButton('Try a sample');
  await app.pressButton('Start');
  await expect(app.getButton('Cancel')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getText(/^Enhancing [1-9]\d?%$/)).toBeVisible();
});

test('a swipe that is not confirmed neither deletes nor opens the job', async ({ app }) => {
  await app.open('scripted-engine');
  await app.pressButton('Try a sample');
  await app.pressButton('Back');
  await app.dragBy(app.getButton(/^Sample, Draft/), -160);
  await app.pressDialogButton('Cancel');

  await app.pressButton(/^Sample, Draft/);
  await expect(app.getButton('Start')).toBeVisible();
});

test('Home mounts only the rows near the screen out of 500 jobs', async ({ app, page }) => {
  await app.open('scripted-engine', '500-jobs');
  await app.getButton(/ 1, Done/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getButton(/^Delete .* 1\d\d$/).first()).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [100] });

  expect(await app.getButton(/^Delete /).count()).toBeLessThan(80);
});
