import type { Locator, Page } from 'playwright-core';

import { recordSquope } from '../../dev/chromium/recordSquope';
import { openPreview, pressButton, waitForJournal } from './support/preview';

/** The hue at the bottom of each half: the front camera films green hills, the rear violet ones. */
function sampleHalves(video: Locator) {
  return video.evaluate((element: HTMLVideoElement) => {
    const context = new OffscreenCanvas(20, 10).getContext('2d', { willReadFrequently: true })!;
    context.drawImage(element, 0, 0, 20, 10);
    return [5, 15].map((x) => {
      const [red, green, blue] = context.getImageData(x, 9, 1, 1).data;
      return Math.max(red!, green!, blue!) === green ? 'green' : 'violet';
    });
  });
}

async function pinchOpen(page: Page) {
  const client = await page.context().newCDPSession(page);
  const dispatch = (type: 'touchStart' | 'touchMove', offset: number) =>
    client.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-offset, offset].map((dx, id) => ({ id, x: 195 + dx, y: 420 })),
    });
  await dispatch('touchStart', 30);
  for (const offset of [45, 60, 80, 100, 120]) await dispatch('touchMove', offset);
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

it('plays a split Squope with both cameras after a reload', async () => {
  const page = await openPreview();
  await pressButton(page, 'New entry');
  await pressButton(page, 'Squope');
  await page.getByRole('switch', { name: 'Split' }).click();
  await page.getByRole('img', { name: 'Rear camera' }).waitFor();
  await recordSquope(page, 2);
  await pressButton(page, 'Use');
  await pressButton(page, 'Done');

  await page.reload();
  await waitForJournal(page);
  await page.getByRole('img', { name: /Split Squope/ }).click();
  await page.getByRole('button', { name: /Play Split Squope/ }).click();
  await page.waitForFunction(() => {
    const element = document.querySelector('video');
    if (element?.currentTime) element.pause();
    return element?.currentTime;
  });

  const video = page.locator('video');
  const properties = await video.evaluate((element: HTMLVideoElement) => ({
    size: [element.videoWidth, element.videoHeight],
    durationSec: element.duration,
  }));
  expect(properties.size).toEqual([1440, 720]);
  expect(properties.durationSec).toBeGreaterThanOrEqual(1.9);
  expect(await sampleHalves(video)).toEqual(['green', 'violet']);
});

async function openPhotoViewer() {
  const page = await openPreview({ contextOptions: { hasTouch: true } });
  await pressButton(page, 'New entry');
  await pressButton(page, 'Photo');
  await pressButton(page, 'Choose from library');
  await pressButton(page, 'View photo');
  await page.getByRole('button', { name: 'Zoom in' }).waitFor();
  return page;
}

it('zooms a photo with a pinch', async () => {
  const page = await openPhotoViewer();

  await pinchOpen(page);

  await page.getByRole('button', { name: 'Zoom out' }).waitFor();
  const bounds = await page.getByRole('img', { name: 'Photo' }).boundingBox();
  expect(bounds!.width).toBeGreaterThan(1.5 * 390);
});

it('closes the photo viewer with a drag down', async () => {
  const page = await openPhotoViewer();

  await page.mouse.move(195, 400);
  await page.mouse.down();
  await page.mouse.move(195, 620, { steps: 6 });
  await page.mouse.up();

  await page.getByRole('button', { name: 'Zoom in' }).waitFor({ state: 'detached' });
  expect(await page.getByRole('button', { name: 'View photo' }).isVisible()).toBe(true);
});
