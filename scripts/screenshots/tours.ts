import type { AppDriver } from '../../test/browser/support/app-driver';

/** Walks through some screens of a fresh install, and calls `capture` at each state worth seeing. */
type Tour = (app: AppDriver, capture: (name: string) => Promise<void>) => Promise<void>;

export const TOURS: Record<string, Tour> = {
  async main(app, capture) {
    await app.open();
    await app.getButton('Import').waitFor();
    await capture('welcome');
    await app.pressButton('Import');
    await capture('import');
    await app.pressButton('Sample clip');
    await app.pressButton('60 fps');
    await app.getSlider('Scale').scrollIntoViewIfNeeded();
    await app.getText(/takes/).waitFor();
    await capture('editor');
    await app.setScale(4);
    await app.pressButton('High accuracy');
    await app.pressButton('Compare');
    await app.waitForPreview();
    await capture('compare');
    await app.pressButton('Back');
    await app.pressButton('Trim');
    await app.getSlider('Start').press('PageUp');
    await app.getSlider('End').press('PageDown');
    await app.page.getByTestId('still').first().waitFor();
    await capture('trim');
  },

  async export(app, capture) {
    await app.open('photo-library');
    await app.pressButton('Try a sample');
    await app.pressButton('60 fps');
    await app.pressButton('Start');
    await app.getText(/^[5-9]\d%$/).waitFor();
    await capture('progress');
    await app.waitForResult();
    await capture('result');
    await app.pressButton('Compare');
    await app.getSwitch('Motion preview').click();
    await app.waitForPreview();
    await capture('motion');
  },

  async library(app, capture) {
    await app.open('500-jobs', 'photo-library');
    await app.getButton('Import').waitFor();
    await capture('home');
    await app.pressButton('Delete Harbour at dusk 1');
    await capture('delete');
    await app.pressDialogButton('Cancel');
    await app.pressButton(/^Harbour at dusk 1,/);
    await app.waitForResult();
    await capture('result');
    await app.pressButton('Save to Photos');
    await capture('saved');
    await app.pressButton('Back');
    await app
      .getButton(/Cleared/)
      .first()
      .click();
    await capture('cleared');
    await app.pressButton('Back');
    await app.openTab('Settings');
    await capture('settings');
    await app.pressButton('Credits');
    await capture('credits');
  },

  async shapes(app, capture) {
    await app.open();
    for (const name of ['portrait', 'square', '2160p'] as const) {
      await app.importFixture(`${name}.mp4`);
      await app.waitForPreview();
      await capture(`${name}-editor`);
      await app.pressButton('Trim');
      await capture(`${name}-trim`);
      await app.pressButton('Cancel');
      await app.pressButton('Back');
    }
    await capture('home');
  },

  async problems(app, capture) {
    await app.open('no-gpu');
    await app.page.getByRole('alert').waitFor();
    await capture('no-gpu');

    await app.open('scripted-engine', 'photo-library', 'photos-denied');
    await app.pressButton('Import');
    await app.pressButton('From Photos');
    await capture('import-denied');
    await app.pressButton('Sample clip');
    await app.pressButton('120 fps');
    await app.pressButton('Compare');
    await app.getSwitch('Motion preview').click();
    await capture('motion');
    await app.pressButton('Back');
    await app.runExport();
    await app.pressButton('Save to Photos');
    await capture('save-denied');

    for (const scenario of ['no-120-fps', 'dolby-vision', 'source-removed'] as const) {
      await app.open(scenario);
      await importSample(app);
      await capture(scenario);
    }
    const exportProblems = [
      ['disk-full', /^Not enough/],
      ['interrupted', 'Retry'],
      ['hot-device', /^Device is hot/],
    ] as const;
    for (const [scenario, expectedText] of exportProblems) {
      await app.open(scenario);
      await importSample(app);
      await app.pressButton('Start');
      await app.getText(expectedText).waitFor();
      await capture(scenario);
    }
    await app.pressButton('Back');
    await capture('home-running');
  },
};

async function importSample(app: AppDriver): Promise<void> {
  await app.pressButton('Import');
  await app.pressButton('Sample clip');
  await app.getButton('Back').waitFor();
}
