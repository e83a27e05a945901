import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { THEMES } from '../constants/colors';
import playwrightConfig from '../playwright.config';

type IconImage = {
  fileName: string;
  size: number;
  /** The diameter of the circle that contains the fern, as a fraction of `size`. */
  fernScale: number;
  fernFill: string;
  hasBackground?: boolean;
};

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
const FERN_SVG = readFileSync(path.join(ASSET_DIRECTORY, 'fern.svg'), 'utf8');
const GRADIENT_FILL = 'url(#fern)';

// Android masks an adaptive icon to a circle of 66/108 of its size at the smallest.
const ADAPTIVE_SCALE = 0.56;

const ICON_IMAGES: IconImage[] = [
  {
    fileName: 'icon.png',
    size: 1024,
    fernScale: 0.84,
    fernFill: GRADIENT_FILL,
    hasBackground: true,
  },
  { fileName: 'icon-dark.png', size: 1024, fernScale: 0.84, fernFill: GRADIENT_FILL },
  {
    fileName: 'adaptive-foreground.png',
    size: 432,
    fernScale: ADAPTIVE_SCALE,
    fernFill: GRADIENT_FILL,
  },
  { fileName: 'adaptive-monochrome.png', size: 432, fernScale: ADAPTIVE_SCALE, fernFill: 'white' },
  {
    fileName: 'adaptive-background.png',
    size: 432,
    fernScale: 0,
    fernFill: 'none',
    hasBackground: true,
  },
  { fileName: 'notification.png', size: 96, fernScale: 1.08, fernFill: 'white' },
  { fileName: 'logo-light.png', size: 576, fernScale: 1, fernFill: THEMES.light.positiveFill },
  { fileName: 'logo-dark.png', size: 576, fernScale: 1, fernFill: GRADIENT_FILL },
];

function buildHtml({ fernScale, fernFill, hasBackground }: IconImage): string {
  return `<body style="margin: 0">
    <svg viewBox="0 0 100 100" style="display: block">
      <linearGradient id="background" x2="0" y2="1">
        <stop stop-color="#14532D" /><stop offset="1" stop-color="#062113" />
      </linearGradient>
      <linearGradient id="fern" gradientUnits="userSpaceOnUse" x1="240" y1="800" x2="680" y2="100">
        <stop stop-color="${THEMES.dark.positiveFill}" /><stop offset="1" stop-color="#C6F9D8" />
      </linearGradient>
      <rect width="100" height="100" fill="${hasBackground ? 'url(#background)' : 'none'}" />
      <g fill="${fernFill}" transform="scale(${fernScale})" transform-origin="50 50">${FERN_SVG}</g>
    </svg>
  </body>`;
}

/** Renders every PNG in assets/ from assets/fern.svg. */
async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();
  for (const image of ICON_IMAGES) {
    await page.setViewportSize({ width: image.size, height: image.size });
    await page.setContent(buildHtml(image));
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, image.fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
