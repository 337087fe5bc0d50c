import { expect, test } from './support/fixtures';

test('the defaults survive a reload and apply to a new job', async ({ app, page }) => {
  await app.open('scripted-engine');
  await app.openTab('Settings');
  await app.pressButton('High accuracy');
  await app.getSwitch('Keep date and location').uncheck();
  await page.reload();
  await app.openTab('Home');
  await app.pressButton('Try a sample');
  await expect(app.getButton('Start')).toBeVisible();

  await expect(app.getButton('High accuracy, selected')).toBeVisible();
  await expect(app.getSwitch('Keep date and location')).not.toBeChecked();
});

test('"Delete outputs after saving" removes the output once it is saved', async ({ app }) => {
  await app.open('scripted-engine', 'photo-library');
  await app.openTab('Settings');
  await app.getSwitch('Delete outputs after saving').check();
  await app.openTab('Home');
  await app.pressButton('Try a sample');
  await app.runExport();
  await app.pressButton('Save to Photos');

  await expect(app.getText(/The copy in Burnish was removed/)).toBeVisible();
  expect(await app.listStoredFiles('outputs')).toEqual([]);
});

test('Clear removes the outputs and keeps the jobs', async ({ app }) => {
  await app.open('scripted-engine');
  await app.pressButton('Try a sample');
  await app.runExport();
  await app.pressButton('Back');
  await app.openTab('Settings');
  await app.pressButton('Clear');
  await app.pressDialogButton('Clear');

  await expect(app.getText('0 KB')).toBeVisible();
  expect(await app.listStoredFiles('outputs')).toEqual([]);
  await app.openTab('Home');
  await expect(app.getText('Cleared')).toBeVisible();
});
