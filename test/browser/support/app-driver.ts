import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import type { ScenarioName } from '../../../dev/scenarios/scenarios';
import type { FixtureName } from '../../fixtures/recipes';
import { probeVideo } from '../../support/media-facts';
import { readFixture } from '../../support/media-fixtures';

const EXPORT_TIMEOUT_MS = 200_000;

export interface SiteUrls {
  release: string;
  dev: string;
}

/** Operates the app as a user does, through roles and visible text. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly siteUrls: SiteUrls,
  ) {}

  /** Opens the release site or, if scenarios are named, the dev site. */
  async open(...scenarios: ScenarioName[]): Promise<void> {
    const query = new URLSearchParams(scenarios.map((name) => ['scenario', name]));
    await this.page.goto(scenarios.length > 0 ? `${this.siteUrls.dev}/?${query}` : this.siteUrls.release);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getSlider(name: string): Locator {
    return this.page.getByRole('slider', { name, exact: true });
  }

  /** The zoomable picture in the Editor or in Compare. */
  getPicture(): Locator {
    return this.page.getByRole('application');
  }

  getSwitch(name: string): Locator {
    return this.page.getByRole('switch', { name });
  }

  /** Covered screens stay in the document, so only visible text counts. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A labelled value on Export or Result, as "Label: value". */
  getFact(name: string | RegExp): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async pressDialogButton(name: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async openTab(name: 'Home' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async importFile(name: string, bytes: Uint8Array): Promise<void> {
    await this.pressButton('Import');
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton('From Files'),
    ]);
    await chooser.setFiles({ name, mimeType: 'video/mp4', buffer: Buffer.from(bytes) });
  }

  /** Resolves once the Editor is open. */
  async importFixture(fixture: FixtureName, fileName: string = fixture): Promise<void> {
    await this.importFile(fileName, readFixture(fixture));
    await this.getButton('Start').waitFor();
  }

  async setScale(scale: number): Promise<void> {
    const slider = this.getSlider('Scale');
    const stepCount = Math.round((scale - 1) * 10);
    await slider.press('Home');
    await this.repeatKey('PageUp', Math.floor(stepCount / 10));
    await this.repeatKey('ArrowRight', stepCount % 10);
  }

  async repeatKey(key: string, count: number): Promise<void> {
    for (let index = 0; index < count; index++) await this.page.keyboard.press(key);
  }

  /** Drags with the mouse from the middle of `target`. */
  async dragBy(target: Locator, offsetX: number, offsetY = 0): Promise<void> {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 6 });
    await this.page.mouse.up();
  }

  async waitForPreview(): Promise<void> {
    await this.getPicture().waitFor();
    await this.page.getByRole('progressbar', { name: 'Updating preview' }).waitFor({ state: 'hidden' });
  }

  /** A hash of the pixels in the middle of the preview, where no label or control lies. */
  async capturePicture(): Promise<string> {
    const { x, y, width, height } = (await this.getPicture().boundingBox())!;
    const clip = { x: x + width / 4, y: y + height / 3, width: width / 2, height: height / 3 };
    return createHash('sha256')
      .update(await this.page.screenshot({ clip }))
      .digest('hex');
  }

  async captureHeldPicture(): Promise<string> {
    await this.getPicture().hover();
    await this.page.mouse.down();
    await this.getText('Enhanced').waitFor({ state: 'hidden' });
    const hash = await this.capturePicture();
    await this.page.mouse.up();
    return hash;
  }

  /** Starts an export of 2400 frames, and resolves once the first of them are written. */
  async startLongExport(): Promise<void> {
    await this.importFixture('flash-beep-20s.mp4');
    await this.setScale(4);
    await this.pressButton('120 fps');
    await this.pressButton('High accuracy');
    await this.pressButton('Start');
    await this.getFact(/^Frame: [1-9]/).waitFor();
  }

  /** Resolves once Result is open. */
  async runExport(): Promise<void> {
    await this.pressButton('Start');
    await this.waitForResult();
  }

  async waitForResult(): Promise<void> {
    await this.getFact(/^Resolution: \d/).waitFor({ timeout: EXPORT_TIMEOUT_MS });
  }

  async saveOutput(): Promise<{ fileName: string; bytes: Uint8Array }> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton('Save video'),
    ]);
    return {
      fileName: download.suggestedFilename(),
      bytes: new Uint8Array(await readFile(await download.path())),
    };
  }

  async probeSavedOutput() {
    return probeVideo((await this.saveOutput()).bytes);
  }

  /** Names of the files in one directory of the app's private storage. */
  listStoredFiles(directoryName: string): Promise<string[]> {
    return this.page.evaluate(async (name) => {
      const root = await navigator.storage.getDirectory();
      return Array.fromAsync((await root.getDirectoryHandle(name, { create: true })).keys());
    }, directoryName);
  }
}
