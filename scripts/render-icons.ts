/** Renders the app icons, the splash image and the favicon from the mark. */
import { chromium } from 'playwright-core';
import { colors } from '../src/ui/theme/colors';
import { buildMarkElements, MARK_SIZE } from '../src/ui/theme/mark';
import { CHROMIUM_FLAGS, findChromium } from './support/chromium';

interface Icon {
  name: string;
  size: number;
  /** The mark's side as a fraction of the icon's. */
  markScale: number;
  fill: string;
  /** Corner radius of the background, in percent. Without it the background is transparent. */
  backgroundRadius?: number;
}

const COPPER = 'url(#copper)';
const ICONS: Icon[] = [
  { name: 'icon', size: 1024, markScale: 0.66, fill: COPPER, backgroundRadius: 0 },
  // Android launchers may mask everything outside the central 61% circle.
  { name: 'adaptive-icon', size: 1024, markScale: 0.46, fill: COPPER },
  { name: 'monochrome-icon', size: 1024, markScale: 0.46, fill: 'white' },
  { name: 'splash', size: 512, markScale: 0.66, fill: COPPER },
  { name: 'favicon', size: 96, markScale: 0.78, fill: colors.accent, backgroundRadius: 22 },
];

function buildIconSvg({ size, markScale, fill, backgroundRadius }: Icon): string {
  const margin = (MARK_SIZE * (1 - markScale)) / 2;
  const background = `<rect width="100%" height="100%" rx="${backgroundRadius}" fill="url(#ground)"/>`;
  return `<svg width="${size}" height="${size}" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">
    <linearGradient id="copper" gradientUnits="userSpaceOnUse" x1="85" y1="5" x2="25" y2="95">
      <stop stop-color="#FFE0B8"/><stop offset="0.42" stop-color="${colors.accent}"/>
      <stop offset="1" stop-color="#CF6F35"/>
    </linearGradient>
    <radialGradient id="ground" cx="0.75" cy="0.1" r="1">
      <stop stop-color="${colors.accentWash}"/><stop offset="1" stop-color="${colors.ground}"/>
    </radialGradient>
    ${backgroundRadius === undefined ? '' : background}
    <g transform="translate(${margin} ${margin}) scale(${markScale})">${buildMarkElements(fill)}</g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_FLAGS });
  try {
    const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
    for (const icon of ICONS) {
      await page.setContent(buildIconSvg(icon));
      // The App Store rejects an icon with an alpha channel.
      const omitBackground = icon.backgroundRadius !== 0;
      await page.locator('svg').screenshot({ path: `assets/icons/${icon.name}.png`, omitBackground });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
