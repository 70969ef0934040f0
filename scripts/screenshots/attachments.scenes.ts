import type { Page } from 'playwright-core';

import { pressButton } from '../../dev/chromium/openPreviewPage';
import type { GeolocationBehavior } from '../../dev/fakeGeolocation';
import type { PermissionKind } from '../../src/core/platform/Permissions';
import type { Scene } from './Scene';

async function openComposer(page: Page): Promise<void> {
  await pressButton(page, 'New entry');
  await page.getByLabel('Entry text').fill('Walked up the ridge instead of answering email.');
}

async function recordVoiceNote(page: Page): Promise<void> {
  await pressButton(page, 'Voice');
  await pressButton(page, 'Record');
  await page.getByRole('heading', { name: 'Recording' }).waitFor();
  await page.evaluate(() => window.inkset.dependencies.clock.advanceTime({ seconds: 42 }));
}

async function openRecorder(page: Page): Promise<void> {
  await openComposer(page);
  await recordVoiceNote(page);
}

async function openLocation(page: Page, behavior: GeolocationBehavior): Promise<void> {
  await page.evaluate(
    (value) => window.inkset.dependencies.geolocation.behavior.setValue(value),
    behavior,
  );
  await openComposer(page);
  await pressButton(page, 'Location');
}

async function pressWithoutPermission(page: Page, kind: PermissionKind, name: string) {
  await page.evaluate(
    (value) => window.inkset.dependencies.permissions.setStatus(value, 'denied'),
    kind,
  );
  await openComposer(page);
  await pressButton(page, name);
}

async function composeWithAttachments(page: Page): Promise<void> {
  await openRecorder(page);
  await pressButton(page, 'Stop and save');
  for (let photoIndex = 0; photoIndex < 3; photoIndex++) {
    await pressButton(page, 'Photo');
    await pressButton(page, 'Choose from library');
    await page.getByRole('button', { name: 'View photo' }).nth(photoIndex).waitFor();
  }
  await pressButton(page, 'Location');
  await page.getByRole('textbox', { name: 'Place name' }).fill('Ridge path');
  await pressButton(page, 'Save place');
  await page.getByRole('slider').click({ position: { x: 80, y: 22 } });
}

async function openEntryWithAttachments(page: Page): Promise<void> {
  await composeWithAttachments(page);
  await pressButton(page, 'Done');
  await pressButton(page, /Editable until/);
}

export const scenes: Scene[] = [
  {
    name: 'voice-idle',
    prepare: async (page) => {
      await openComposer(page);
      await pressButton(page, 'Voice');
    },
  },
  { name: 'voice-recording', prepare: openRecorder },
  {
    name: 'voice-paused',
    prepare: async (page) => {
      await openRecorder(page);
      await pressButton(page, 'Pause');
    },
  },
  {
    name: 'voice-discard',
    prepare: async (page) => {
      await openRecorder(page);
      await pressButton(page, 'Discard recording');
    },
  },
  {
    name: 'voice-save-failed',
    prepare: async (page) => {
      await openRecorder(page);
      await page.evaluate(() => window.inkset.dependencies.fileStore.setFreeSpaceBytes(0));
      await pressButton(page, 'Stop and save');
    },
  },
  { name: 'voice-denied', prepare: (page) => pressWithoutPermission(page, 'microphone', 'Voice') },
  { name: 'location-found', prepare: (page) => openLocation(page, 'found') },
  { name: 'location-locating', prepare: (page) => openLocation(page, 'timeout') },
  { name: 'location-unavailable', prepare: (page) => openLocation(page, 'unavailable') },
  {
    name: 'location-denied',
    prepare: (page) => pressWithoutPermission(page, 'location', 'Location'),
  },
  { name: 'attachments-composer', prepare: composeWithAttachments },
  {
    name: 'attachments-card',
    prepare: async (page) => {
      await composeWithAttachments(page);
      await pressButton(page, 'Done');
    },
  },
  { name: 'attachments-detail', prepare: openEntryWithAttachments },
  {
    name: 'attachments-missing',
    prepare: async (page) => {
      await composeWithAttachments(page);
      await page.evaluate(() => {
        const { fileStore } = window.inkset.dependencies;
        return fileStore.deletePath(fileStore.mediaDirectory);
      });
      await page.reload();
      await pressButton(page, /Editable until/);
    },
  },
];
