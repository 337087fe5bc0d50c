import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import type { ScenarioName } from '../../../dev/scenarios/scenarios';
import type { FixtureName } from '../../fixtures/recipes';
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
    await this.page.getByRole('application').waitFor();
    await this.page.getByRole('progressbar', { name: 'Updating preview' }).waitFor({ state: 'hidden' });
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

  /** Names of the files in one directory of the app's private storage. */
  listStoredFiles(directoryName: string): Promise<string[]> {
    return this.page.evaluate(async (name) => {
      const root = await navigator.storage.getDirectory();
      return Array.fromAsync((await root.getDirectoryHandle(name, { create: true })).keys());
    }, directoryName);
  }
}
