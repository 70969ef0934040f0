import type { Page } from 'playwright-core';

import { recordSquope } from '../../dev/chromium/recordSquope';
import { openPreview, pressButton, waitForJournal } from './support/preview';

async function addVoiceNote(page: Page, durationSec: number) {
  await pressButton(page, 'Voice');
  await pressButton(page, 'Record');
  await page.getByRole('heading', { name: 'Recording' }).waitFor();
  await page.evaluate(
    (seconds) => window.inkset.dependencies.clock.advanceTime({ seconds }),
    durationSec,
  );
  await pressButton(page, 'Stop and save');
  await page.getByRole('slider').waitFor();
}

async function addEveryAttachment(page: Page) {
  await addVoiceNote(page, 10);

  await pressButton(page, 'Photo');
  await pressButton(page, 'Choose from library');

  await pressButton(page, 'Squope');
  await recordSquope(page, 3);
  await pressButton(page, 'Use');

  await pressButton(page, 'Location');
  await page.getByText('51.5074° N, 0.1278° W').waitFor();
  await page.getByRole('textbox', { name: 'Place name' }).fill('Ridge path');
  await pressButton(page, 'Save place');
}

/** Resolves the element's duration in seconds, once its playback has advanced. */
async function waitForPlayback(page: Page, tagName: 'audio' | 'video') {
  const duration = await page.waitForFunction(
    (name) => [...document.querySelectorAll(name)].find((media) => media.currentTime > 0)?.duration,
    tagName,
  );
  return duration.jsonValue();
}

function getPhotoWidth(page: Page) {
  return page
    .getByRole('button', { name: 'View photo' })
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.decode().then(() => image.naturalWidth));
}

it('plays or displays each kind of attachment after a reload', async () => {
  const page = await openPreview();
  await pressButton(page, 'New entry');
  await addEveryAttachment(page);
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: /Editable until/ }).waitFor();

  await page.reload();
  await waitForJournal(page);
  await pressButton(page, /Editable until/);

  await page.getByText('51.5074° N, 0.1278° W').waitFor();
  expect(await getPhotoWidth(page)).toBeGreaterThan(0);

  const recordedSec = Number(await page.getByRole('slider').getAttribute('aria-valuemax'));
  await pressButton(page, 'Play voice note');
  expect(recordedSec).toBeGreaterThanOrEqual(10);
  expect(Math.abs(Number(await waitForPlayback(page, 'audio')) - recordedSec)).toBeLessThan(1);

  await pressButton(page, /^Play Squope/);
  expect(await waitForPlayback(page, 'video')).toBeGreaterThan(0);
});

it('seeks a voice note to where a drag on its waveform ends', async () => {
  const page = await openPreview();
  await pressButton(page, 'New entry');
  await addVoiceNote(page, 100);
  const slider = page.getByRole('slider');
  await slider.hover({ position: { x: 10, y: 20 } });
  const { x, y, width } = (await slider.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + 0.75 * width, y + 20, { steps: 5 });
  await page.mouse.up();
  const positionSec = Number(await slider.getAttribute('aria-valuenow'));
  const durationSec = Number(await slider.getAttribute('aria-valuemax'));
  await pressButton(page, 'Play voice note');
  await waitForPlayback(page, 'audio');

  expect(positionSec / durationSec).toBeCloseTo(0.75, 1);
  expect(
    await page.evaluate(() => document.querySelector('audio')?.currentTime),
  ).toBeGreaterThanOrEqual(positionSec);
});
