import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { getFixturePath } from '../support/media-fixtures';
import { expect, test } from './support/fixtures';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_TAB_COUNT = 40;

test('axe finds no WCAG AA violation on any screen of a job', async ({ app, page }) => {
  await app.open('scripted-engine', 'photo-library');
  await expectNoViolations(page, app.getText('No videos yet'));
  await app.pressButton('Import');
  await expectNoViolations(page, app.getButton('From Files'));
  await app.pressButton('Sample clip');
  await app.pressButton('60 fps');
  await expectNoViolations(page, app.getText('Enhanced'));
  await app.pressButton('Trim');
  await expectNoViolations(page, app.getSlider('Start'));
  await app.pressButton('Done');
  await app.pressButton('Compare');
  await expectNoViolations(page, app.getSlider('Divider'));
  await app.pressButton('Back');
  await app.runExport();
  await app.pressButton('Save to Photos');
  await expectNoViolations(page, app.getText('Saved'));
});

test('axe finds no WCAG AA violation in the library and Settings', async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.open('scripted-engine', '500-jobs');
  await expectNoViolations(page, app.getButton('Import'));
  await app.pressButton('Delete Harbour at dusk 1');
  await expectNoViolations(page, app.getText('Delete this video?'));
  await page.keyboard.press('Escape');
  await app.openTab('Settings');
  await expectNoViolations(page, app.getButton('Clear'));
  await app.pressButton('Credits');
  await expectNoViolations(page, app.getText('Manrope'));
});

test('axe finds no WCAG AA violation on Export and the error screens', async ({ app, page }) => {
  await app.open('hot-device');
  await app.pressButton('Try a sample');
  await app.pressButton('Start');
  await expectNoViolations(page, app.getText(/^Device is hot/));
  await page.reload();
  await expectNoViolations(page, app.getButton('Retry'));
  await app.pressButton('Retry');
  await expectNoViolations(page, app.getButton('Start'));
  await app.open('scripted-engine', 'no-gpu');
  await expectNoViolations(page, app.getButton('See my videos'));
});

test('the main job works by keyboard alone', async ({ app, page }) => {
  await app.open();
  await tabToAndPress(app.getButton('Import'), 'Enter');
  const chooser = page.waitForEvent('filechooser');
  await tabToAndPress(app.getButton('From Files'), 'Enter');
  await (await chooser).setFiles(getFixturePath('moving-24fps.mp4'));
  await tabToAndPress(app.getButton('Trim'), 'Enter');
  await tabToAndPress(app.getSlider('End'), 'Home');
  await tabToAndPress(app.getButton('Done'), 'Enter');
  await tabToAndPress(app.getSlider('Scale'), 'PageUp');
  await tabToAndPress(app.getButton('60 fps'), 'Space');
  await tabToAndPress(app.getButton('Start'), 'Enter');
  await app.waitForResult();
  const download = page.waitForEvent('download');
  await tabToAndPress(app.getButton('Save video'), 'Enter');

  expect((await download).suggestedFilename()).toBe('moving-24fps 480x270 60fps.mp4');
  await expect(app.getFact('Length: 0:01')).toBeVisible();
});

/** `landmark` identifies the screen, which is checked once it is visible. */
async function expectNoViolations(page: Page, landmark: Locator): Promise<void> {
  await expect(landmark).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA_TAGS).analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `violations beside ${landmark}`).toEqual([]);
}

async function tabToAndPress(target: Locator, key: string): Promise<void> {
  const { keyboard } = target.page();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return keyboard.press(key);
    await keyboard.press('Tab');
  }
  throw new Error(`${target} was not focused within ${MAX_TAB_COUNT} presses of Tab`);
}
