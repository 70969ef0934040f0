import type { Page } from 'playwright-core';

import { CARD_SAMPLES } from '../../dev/chromium/cardSamples';
import { downloadCard, openShareCard } from '../../dev/chromium/shareCard';
import { CARD_SIZE, STORIES_INSET } from '../../src/core/cards/cardGeometry';
import { CARD_COLORS } from '../../src/features/shareCard/components/cards/cardColors';
import { readPngSize } from '../support/readPngSize';
import { openPreview } from './support/preview';

/** The extent of each card's text and pictures, in the card's own points. */
function measureCardContents(page: Page) {
  return page.evaluate((cardSize) => {
    const cards = new Set<HTMLElement>();
    for (const element of document.querySelectorAll<HTMLElement>('div')) {
      const isCardSized =
        element.offsetWidth === cardSize.width && element.offsetHeight === cardSize.height;
      if (isCardSized && ![...cards].some((card) => card.contains(element))) cards.add(element);
    }
    return [...cards].map((card) => {
      const cardRect = card.getBoundingClientRect();
      const scale = cardRect.height / cardSize.height;
      const rects = [...card.querySelectorAll('span, img, [dir]')]
        .filter((element) => !element.querySelector('span') && element.textContent !== '\n')
        .map((element) => element.getBoundingClientRect());
      return {
        top: (Math.min(...rects.map(({ top }) => top)) - cardRect.top) / scale,
        bottom: (Math.max(...rects.map(({ bottom }) => bottom)) - cardRect.top) / scale,
      };
    });
  }, CARD_SIZE);
}

function readCornerColor(page: Page, png: Buffer) {
  return page.evaluate(async (base64) => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.drawImage(await createImageBitmap(await response.blob()), 0, 0);
    const channels = context.getImageData(0, 0, 1, 1).data.slice(0, 3);
    const digits = Array.from(channels, (channel) => channel.toString(16).padStart(2, '0'));
    return `#${digits.join('').toUpperCase()}`;
  }, png.toString('base64'));
}

it('downloads a 1080×1920 PNG on a 3x screen', async () => {
  const page = await openPreview({ contextOptions: { deviceScaleFactor: 3 } });
  await openShareCard(page, CARD_SAMPLES.typical);

  const png = await downloadCard(page, 'Night');

  expect(readPngSize(png)).toEqual({ width: 1080, height: 1920 });
});

it('exports the selected style, whatever the appearance', async () => {
  const page = await openPreview({ contextOptions: { colorScheme: 'dark' } });
  await openShareCard(page, CARD_SAMPLES['three-words']);

  const png = await downloadCard(page, 'Polaroid');

  expect(await readCornerColor(page, png)).toBe(CARD_COLORS.polaroid.background);
});

it('keeps 3,000 words clear of the areas that Stories covers', async () => {
  const page = await openPreview();
  await openShareCard(page, CARD_SAMPLES['3000-words']);
  await page.getByText('Shortened to fit').waitFor();

  const extents = await measureCardContents(page);

  expect(extents).toHaveLength(4);
  for (const { top, bottom } of extents) {
    expect(Math.round(top)).toBeGreaterThanOrEqual(STORIES_INSET);
    expect(Math.round(bottom)).toBeLessThanOrEqual(CARD_SIZE.height - STORIES_INSET);
  }
});

it('selects the next style on a swipe', async () => {
  const page = await openPreview();
  await openShareCard(page, CARD_SAMPLES['three-words']);

  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(80, 300, { steps: 5 });
  await page.mouse.up();

  const selectedStyle = page.getByRole('radio', { checked: true });
  await selectedStyle.filter({ hasNotText: 'Paper' }).waitFor();
  expect(await selectedStyle.textContent()).toBe('Night');
});
