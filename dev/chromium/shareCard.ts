import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import type { Attachment } from '../../src/models/Attachment';
import type { TextRun } from '../../src/models/RichText';
import { pressButton } from './openPreviewPage';

export interface CardSample {
  bodyRich: TextRun[];
  media?: 'photo' | 'portraitPhoto' | 'squope' | 'splitSquope' | 'voice' | 'missingPhoto';
}

function createBody(text: string): TextRun[] {
  return [{ text, marks: [] }];
}

const THIRTY_WORDS =
  'The ferry was late, so we sat on the harbor wall and shared the last orange. ' +
  'Nobody looked at a phone. I want to remember how slowly the light went. ';

const TYPICAL_BODY: TextRun[] = [
  { text: 'Walked up the ridge instead of answering email. I said I was fine. I was ', marks: [] },
  { text: 'not', marks: ['bold'] },
  { text: ', and then I was.', marks: [] },
];

/** The kinds of content that every card style must hold. */
export const CARD_SAMPLES = {
  typical: { bodyRich: TYPICAL_BODY, media: 'photo' },
  'no-photo': { bodyRich: TYPICAL_BODY },
  'three-words': { bodyRich: createBody('I said yes.') },
  'long-word': { bodyRich: createBody('Extraordinarily ordinary Sunday'), media: 'photo' },
  '3000-words': { bodyRich: createBody(THIRTY_WORDS.repeat(100)), media: 'photo' },
  portrait: { bodyRich: createBody(THIRTY_WORDS.repeat(2)), media: 'portraitPhoto' },
  marks: {
    bodyRich: [
      { text: 'I am ', marks: [] },
      { text: 'completely fine', marks: ['strike'] },
      { text: ' a little ', marks: [] },
      { text: 'tired', marks: ['italic'] },
      { text: ', but I ', marks: [] },
      { text: 'showed up', marks: ['bold'] },
      { text: ', and that ', marks: [] },
      { text: 'counts', marks: ['underline'] },
      { text: '. ', marks: [] },
      { text: 'Really.', marks: ['bold', 'italic', 'underline'] },
    ],
  },
  emoji: { bodyRich: createBody('First swim of the year 🌊🥶 then pancakes with the whole 👩‍👩‍👧 ❤️') },
  cjk: {
    bodyRich: createBody(
      '今日は山に登って、夕日が沈むまで何も考えずに座っていた。明日もきっと大丈夫。',
    ),
  },
  rtl: { bodyRich: createBody('مشيت اليوم إلى قمة التل وجلست حتى غابت الشمس. كان يوماً جميلاً.') },
  'photo-only': { bodyRich: [], media: 'photo' },
  'voice-only': { bodyRich: [], media: 'voice' },
  'squope-only': { bodyRich: [], media: 'squope' },
  'split-squope': { bodyRich: createBody('Both sides of it.'), media: 'splitSquope' },
  'missing-photo': { bodyRich: [], media: 'missingPhoto' },
} satisfies Record<string, CardSample>;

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
