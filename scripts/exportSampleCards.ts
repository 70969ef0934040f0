import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from 'playwright-core';

import { CARD_SAMPLES } from '../dev/chromium/cardSamples';
import { launchChromium } from '../dev/chromium/launchChromium.mts';
import { openPreviewPage } from '../dev/chromium/openPreviewPage';
import { downloadCard, openShareCard } from '../dev/chromium/shareCard';
import { startPreviewServer } from '../dev/chromium/startPreviewServer';
import { en } from '../src/core/i18n/en';
import { CARD_STYLES } from '../src/models/Settings';

const OUTPUT_DIRECTORY = join('screenshots', 'cards');

async function exportEachStyle(page: Page, sampleName: string): Promise<void> {
  for (const cardStyle of CARD_STYLES) {
    const png = await downloadCard(page, en.cards.styles[cardStyle]);
    await writeFile(join(OUTPUT_DIRECTORY, `${sampleName}-${cardStyle}.png`), png);
  }
  console.log(sampleName);
}

/** Exports the samples named in the arguments, or all of them, through the app's own screen. */
async function exportSampleCards(sampleNames: string[]): Promise<void> {
  const samples = Object.entries(CARD_SAMPLES).filter(
    ([name]) => sampleNames.length === 0 || sampleNames.includes(name),
  );
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const server = await startPreviewServer();
  const browser = await launchChromium();
  try {
    for (const [name, sample] of samples) {
      const { page } = await openPreviewPage(browser, server.url, {});
      await openShareCard(page, sample);
      await exportEachStyle(page, name);
      if (sample === CARD_SAMPLES.typical) {
        await page.getByRole('switch', { name: en.cards.includeDate }).click();
        await exportEachStyle(page, 'no-date');
      }
      await page.context().close();
    }
  } finally {
    await browser.close();
    await server.close();
  }
}

exportSampleCards(process.argv.slice(2));
