// Captures every screen and state to build/screenshots/<size>/. Run `npm run build -- --dev` first.
// Usage: npm run screenshots -- [--size 390x844]... [--tour main]... [--density 2]
import { parseArgs } from 'node:util';
import { chromium, type Browser } from '@playwright/test';
import { AppDriver } from '../../test/browser/support/app-driver';
import { CHROMIUM_FLAGS, findChromium } from '../support/chromium';
import { resolveProjectPath } from '../support/paths';
import { serveDirectory } from '../support/static-server';
import { TOURS } from './tours';

/** Lets ripples fade and images decode. */
const SETTLE_MS = 900;
const STEP_TIMEOUT_MS = 120_000;

const { values: options } = parseArgs({
  options: {
    size: {
      type: 'string',
      multiple: true,
      default: ['360x640', '390x844', '844x390', '820x1180', '1180x820', '1440x900'],
    },
    tour: { type: 'string', multiple: true, default: Object.keys(TOURS) },
    density: { type: 'string', default: '1' },
  },
});

async function captureTour(browser: Browser, siteUrl: string, size: string, tourName: string): Promise<void> {
  const [width, height] = size.split('x').map(Number);
  const tour = TOURS[tourName];
  if (!width || !height) throw new Error(`--size must be WIDTHxHEIGHT, got "${size}"`);
  if (!tour) throw new Error(`--tour must be one of ${Object.keys(TOURS).join(', ')}, got "${tourName}"`);

  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: Number(options.density),
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', console.error);
  await tour(new AppDriver(page, { release: siteUrl, dev: siteUrl }), async (name) => {
    await page.mouse.move(0, 0);
    await page.addStyleTag({ content: '* { outline: none !important }' });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: resolveProjectPath('build/screenshots', size, `${tourName}-${name}.png`) });
  });
  await page.close();
}

async function captureScreenshots(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_FLAGS });
  const server = await serveDirectory(resolveProjectPath('build/dev-site'));
  try {
    for (const size of options.size) {
      for (const tourName of options.tour) await captureTour(browser, server.url, size, tourName);
    }
  } finally {
    server.close();
    await browser.close();
  }
}

void captureScreenshots();
