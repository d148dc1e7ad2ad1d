import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

const COLUMN_COUNT = 5;

/** Combines screenshots into one labeled picture. */
export async function writeContactSheet(
  browser: Browser,
  screenshotPaths: string[],
  scale: number,
  outputPath: string,
): Promise<void> {
  const figures = screenshotPaths.map(
    (filePath) => `<div>${path.basename(filePath, '.png')}
      <img src="data:image/png;base64,${readFileSync(filePath, 'base64')}"></div>`,
  );
  const page = await browser.newPage();
  await page.setContent(`<style>
    main { display: inline-grid; gap: 12px; padding: 12px; background: #d9d0cd; font: 15px sans-serif;
      grid-template-columns: repeat(${Math.min(COLUMN_COUNT, figures.length)}, min-content) }
    img { display: block; margin-top: 8px; zoom: ${1 / scale}; border-radius: ${24 * scale}px }
  </style><main>${figures.join('')}</main>`);
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
}
