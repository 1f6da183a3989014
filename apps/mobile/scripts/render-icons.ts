// Renders every icon from assets/mark.svg. Run `npm run icons -w apps/mobile` after editing it.
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { findChromium } from '../../../scripts/chromium';
import colors from '../src/shared/styles/colors.json';

const SQUARE_STYLE = `background: ${colors.lime}; color: ${colors.page}`;
const DISC_STYLE = `${SQUARE_STYLE}; border-radius: 50%`;

const ICONS = [
  { path: 'assets/icon.png', size: 1024, style: SQUARE_STYLE },
  // Android masks an adaptive icon to its central two thirds.
  { path: 'assets/adaptive-icon.png', size: 1024, style: `color: ${colors.page}; scale: 0.68` },
  { path: 'assets/notification-icon.png', size: 96, style: `color: ${colors.white}; scale: 1.4` },
  { path: 'assets/logo.png', size: 384, style: DISC_STYLE },
  { path: 'assets/favicon.png', size: 64, style: DISC_STYLE },
  { path: 'public/icon-192.png', size: 192, style: SQUARE_STYLE },
  { path: 'public/icon-512.png', size: 512, style: SQUARE_STYLE },
];

async function renderIcons(): Promise<void> {
  const mark = await readFile('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { path, size, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0; overflow: hidden } svg { display: block; ${style} }</style>${mark}`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
