import type { Attachment } from '../../models/Attachment';
import type { EntryContent } from '../../models/Entry';
import type { TextRun } from '../../models/RichText';
import type { DayKey } from '../../models/Time';
import { getPlainText, sliceRuns } from '../richText/textRuns';
import { MAX_FITTED_LENGTH } from './textFit';

export interface CardPicture {
  kind: 'photo' | 'squope';
  uri: string;
  aspectRatio: number;
}

/** The emblem fills a card that would otherwise be blank. */
export type CardVisual =
  CardPicture | { kind: 'waveform'; peaks: number[]; durationSec: number } | { kind: 'emblem' };

/** Everything that a card can show. It has no field for the location or the time of day. */
export interface CardContent {
  runs: TextRun[];
  dayKey: DayKey | null;
  visual: CardVisual | null;
}

export interface PictureSource {
  attachment: Attachment;
  localPath: string;
}

export function isPicture(visual: CardVisual): visual is CardPicture {
  return visual.kind === 'photo' || visual.kind === 'squope';
}

/** The start of the text without surrounding whitespace; empty when the entry has no text. */
export function getCardRuns(bodyRich: TextRun[]): TextRun[] {
  const text = getPlainText(bodyRich);
  const start = text.length - text.trimStart().length;
  // One unit over the limit tells the fit search that the text cannot be shown whole.
  const length = Math.min(text.trim().length, MAX_FITTED_LENGTH + 1);
  return sliceRuns(bodyRich, start, start + length);
}

/** The first photo, or else the poster frame of the first Squope. */
export function findPictureSource({ attachments }: EntryContent): PictureSource | null {
  const photo = attachments.find(({ kind }) => kind === 'photo');
  if (photo) {
    return { attachment: photo, localPath: photo.localPath };
  }
  const squope = attachments.find(({ kind }) => kind === 'squope');
  return squope?.thumbnailPath ? { attachment: squope, localPath: squope.thumbnailPath } : null;
}

export function createCardPicture({ kind, width, height }: Attachment, uri: string): CardPicture {
  return {
    kind: kind === 'squope' ? 'squope' : 'photo',
    uri,
    // An imported photo can lack its dimensions.
    aspectRatio: width > 0 && height > 0 ? width / height : 1,
  };
}

/** The visual of a card without a picture. */
export function getFallbackVisual({ bodyRich, attachments }: EntryContent): CardVisual | null {
  if (getPlainText(bodyRich).trim() !== '') {
    return null;
  }
  const voiceNote = attachments.find(({ kind }) => kind === 'voice');
  return voiceNote
    ? { kind: 'waveform', peaks: voiceNote.waveform, durationSec: voiceNote.durationSec ?? 0 }
    : { kind: 'emblem' };
}

const MAX_SHORT_TEXT_LENGTH = 60;
const MAX_MEDIUM_TEXT_LENGTH = 160;

export type TextAmount = 'none' | 'short' | 'medium' | 'long';

/** Each style gives its picture less room as the text grows. */
export function getTextAmount(runs: TextRun[]): TextAmount {
  const { length } = getPlainText(runs);
  if (length === 0) return 'none';
  if (length <= MAX_SHORT_TEXT_LENGTH) return 'short';
  return length <= MAX_MEDIUM_TEXT_LENGTH ? 'medium' : 'long';
}

/** Hebrew, Arabic and their neighbors, with their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The direction of the first letter, as in the Unicode bidirectional algorithm. */
export function getTextDirection(runs: TextRun[]): 'ltr' | 'rtl' {
  const firstLetter = /\p{L}/u.exec(getPlainText(runs))?.[0] ?? '';
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}
