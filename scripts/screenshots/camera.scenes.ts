import type { Page } from 'playwright-core';

import { pressButton } from '../../dev/chromium/openPreviewPage';
import { holdRecordButton, recordSquope } from '../../dev/chromium/recordSquope';
import type { ExportBehavior } from '../../dev/fakeMediaProcessor';
import type { Scene } from './Scene';

async function openFromComposer(page: Page, buttonName: 'Squope' | 'Photo'): Promise<void> {
  await pressButton(page, 'New entry');
  await pressButton(page, buttonName);
}

async function openCamera(page: Page, { isSplit = false } = {}): Promise<void> {
  await openFromComposer(page, 'Squope');
  if (isSplit) await page.getByRole('switch', { name: 'Split' }).click();
  await page.getByRole('img', { name: isSplit ? 'Rear camera' : 'Front camera' }).waitFor();
}

async function recordWithExport(page: Page, behavior: ExportBehavior): Promise<void> {
  await openCamera(page);
  await page.evaluate(
    (value) => window.inkset.dependencies.mediaProcessor.exportBehavior.setValue(value),
    behavior,
  );
  await holdRecordButton(page, 1);
  await page.mouse.up();
}

async function attachSquope(page: Page, { isSplit = false } = {}): Promise<void> {
  await openCamera(page, { isSplit });
  await recordSquope(page, 3);
  await pressButton(page, 'Use');
  await page.getByRole('button', { name: 'Remove Squope' }).waitFor();
}

async function attachPhoto(page: Page): Promise<void> {
  await pressButton(page, 'Photo');
  await pressButton(page, 'Choose from library');
  await page.getByRole('button', { name: 'View photo' }).waitFor();
}

async function denyCamera(page: Page): Promise<void> {
  await page.evaluate(() => window.inkset.dependencies.permissions.setStatus('camera', 'denied'));
}

export const scenes: Scene[] = [
  { name: 'squope-camera', prepare: openCamera },
  {
    name: 'squope-recording-split',
    prepare: async (page) => {
      await openCamera(page, { isSplit: true });
      await holdRecordButton(page, 12);
    },
  },
  {
    name: 'squope-exporting',
    prepare: async (page) => {
      await recordWithExport(page, 'slow');
      await page.getByText('40%').waitFor();
    },
  },
  {
    name: 'squope-export-failed',
    prepare: async (page) => {
      await recordWithExport(page, 'fail');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'squope-review',
    prepare: async (page) => {
      await openCamera(page);
      await recordSquope(page, 3);
    },
  },
  {
    name: 'squope-discard',
    prepare: async (page) => {
      await openCamera(page, { isSplit: true });
      await recordSquope(page, 1);
      await pressButton(page, 'Close');
      await page.getByText('Discard this Squope?').waitFor();
    },
  },
  {
    name: 'squope-interrupted',
    prepare: async (page) => {
      await openCamera(page, { isSplit: true });
      await page.evaluate(() => window.inkset.dependencies.camera.status.setValue('interrupted'));
    },
  },
  {
    name: 'squope-unavailable',
    prepare: async (page) => {
      await openCamera(page, { isSplit: true });
      await page.evaluate(() => window.inkset.dependencies.camera.status.setValue('failed'));
    },
  },
  {
    name: 'squope-denied',
    prepare: async (page) => {
      await denyCamera(page);
      await openFromComposer(page, 'Squope');
      await page.getByRole('button', { name: 'Open Settings' }).waitFor();
    },
  },
  {
    name: 'squope-composer',
    prepare: async (page) => {
      await attachSquope(page, { isSplit: true });
      await attachPhoto(page);
    },
  },
  {
    name: 'squope-row',
    prepare: async (page) => {
      await attachSquope(page, { isSplit: true });
      await attachPhoto(page);
      await pressButton(page, 'Done');
      await page.getByRole('img', { name: /Squope/ }).waitFor();
    },
  },
  {
    name: 'squope-detail',
    prepare: async (page) => {
      await attachSquope(page);
      await pressButton(page, 'Done');
      await page.getByRole('img', { name: /Squope/ }).click();
      await page.getByRole('button', { name: 'Share card' }).waitFor();
    },
  },
  { name: 'photo-source', prepare: (page) => openFromComposer(page, 'Photo') },
  {
    name: 'photo-source-denied',
    prepare: async (page) => {
      await denyCamera(page);
      await openFromComposer(page, 'Photo');
    },
  },
  {
    name: 'photo-viewer',
    prepare: async (page) => {
      await pressButton(page, 'New entry');
      await attachPhoto(page);
      await pressButton(page, 'View photo');
      await page.getByRole('button', { name: 'Zoom in' }).waitFor();
    },
  },
];
