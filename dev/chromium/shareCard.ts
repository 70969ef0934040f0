import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import type { Attachment } from '../../src/models/Attachment';
import type { CardSample } from './cardSamples';
import { pressButton } from './openPreviewPage';

/** Runs in the page. A card reads only a picture or the peaks, so no audio or video is stored. */
async function saveSampleEntry({ bodyRich, media }: CardSample): Promise<void> {
  const { services, dependencies } = window.inkset;
  const draft = await services.entries.createDraft();

  async function storePicture(): Promise<string> {
    const [path] = await dependencies.photoPicker.pickFromLibrary(1);
    return services.media.storeFile(path!, 'jpg');
  }

  async function getMediaFields(): Promise<Partial<Attachment>> {
    switch (media) {
      case 'voice': {
        const getPeak = (index: number) => Math.abs(Math.sin(index / 9) * Math.cos(index / 4));
        const waveform = Array.from({ length: 200 }, (_, index) => getPeak(index));
        return { kind: 'voice', durationSec: 42, waveform, width: 0, height: 0 };
      }
      case 'squope':
      case 'splitSquope': {
        const split = media === 'splitSquope';
        const size = { width: split ? 1440 : 720, height: 720 };
        return {
          kind: 'squope',
          durationSec: 5,
          split,
          ...size,
          thumbnailPath: await storePicture(),
        };
      }
      case 'photo':
        return { localPath: await storePicture() };
      case 'portraitPhoto':
        return { localPath: await storePicture(), width: 1800, height: 2400 };
      default:
        return {};
    }
  }

  const attachment: Attachment = {
    id: crypto.randomUUID(),
    entryId: draft.id,
    kind: 'photo',
    localPath: 'not-on-this-device',
    thumbnailPath: null,
    durationSec: null,
    waveform: [],
    split: false,
    width: 2400,
    height: 1800,
    ...(await getMediaFields()),
  };
  const attachments = media ? [attachment] : [];
  await services.entries.saveContent(draft, { bodyRich, attachments, location: null });
}

/** From an empty Today: saves `sample` as an entry and opens its Share Card screen. */
export async function openShareCard(page: Page, sample: CardSample): Promise<void> {
  await page.evaluate(saveSampleEntry, sample);
  await pressButton(page, /^Entry/);
  await pressButton(page, 'Share card');
  await page.getByRole('radiogroup', { name: 'Card style' }).waitFor();
}

/** Chooses a style by its label and resolves the PNG that "More…" downloads. */
export async function downloadCard(page: Page, styleLabel: string): Promise<Buffer> {
  await page.getByRole('radio', { name: styleLabel }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'More…')]);
  return readFile(await download.path());
}
