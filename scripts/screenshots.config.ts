import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;

export default defineConfig<{ screenshotDirectory: string }>({
  ...baseConfig,
  testDir: '../e2e/screens',
  grepInvert: undefined,
  projects: VIEWPORTS.flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) => {
      const name = `${colorScheme}-${viewport.width}`;
      return { name, use: { viewport, colorScheme, screenshotDirectory: `screenshots/${name}` } };
    }),
  ),
});
