import { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

test('a draft, its settings and its source survive a reload', async ({ app, page }) => {
  await app.open();
  await app.importFixture('square.mp4');
  await app.setScale(3);
  await page.reload();

  await expect(app.getText('384×384')).toBeVisible();
  await expect(app.getText('Enhanced')).toBeVisible();
});

test('an output survives a reload', async ({ app, page }) => {
  await app.open();
  await app.importFixture('square.mp4');
  await app.runExport();
  await page.reload();

  expect(await app.probeSavedOutput()).toMatchObject({ width: 256, height: 256 });
});

test('a reload during an export fails it as interrupted and deletes the partial file', async ({
  app,
  page,
}) => {
  await app.open();
  await app.startLongExport();
  await page.reload();

  await expect(app.getText('The export was interrupted.')).toBeVisible();
  expect(await app.listStoredFiles('outputs')).toEqual([]);
});

test('Back and Forward walk through the screens, each with its own title', async ({ app, page }) => {
  await app.open('scripted-engine');
  await app.pressButton('Try a sample');
  await app.pressButton('Compare');
  await expect(page).toHaveTitle('Compare · Burnish');

  await page.goBack();
  await expect(app.getButton('Start')).toBeVisible();
  await page.goBack();
  await expect(app.getText('Draft')).toBeVisible();
  await expect(page).toHaveTitle('Burnish');
  await page.goForward();
  await expect(app.getButton('Start')).toBeVisible();
});

test('Back leads to the Editor and then Home after a reload on Trim', async ({ app, page }) => {
  await app.open('scripted-engine');
  await app.pressButton('Try a sample');
  await app.pressButton('Trim');
  await expect(page).toHaveURL(/screen=trim/);
  await page.reload();
  await expect(app.getButton('Done')).toBeVisible();

  await page.goBack();
  await expect(app.getButton('Start')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('Draft')).toBeVisible();
});

test('the address of a job that does not exist leads to Home', async ({ app, page, siteUrls }) => {
  await page.goto(`${siteUrls.release}/?screen=result&job=missing`);

  await expect(app.getText('No videos yet')).toBeVisible();
});

test('a second tab leaves a running export alone and cannot start another', async ({
  app,
  context,
  siteUrls,
}) => {
  await app.open('hot-device');
  await app.pressButton('Try a sample');
  await app.pressButton('Start');
  await expect(app.getButton('Cancel')).toBeVisible();

  const secondTab = new AppDriver(await context.newPage(), siteUrls);
  await secondTab.open('scripted-engine');
  await secondTab.pressButton(/Enhancing/);
  await expect(secondTab.getText('Running in another tab')).toBeVisible();
  await secondTab.pressButton('Back');
  await secondTab.importFixture('square.mp4');
  await expect(secondTab.getButton('Start')).toBeDisabled();

  await app.pressButton('Cancel');
  await expect(secondTab.getButton('Start')).toBeEnabled();
});
