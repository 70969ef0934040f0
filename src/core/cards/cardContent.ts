import type { Attachment } from '../../models/Attachment';
import type { EntryContent } from '../../models/Entry';
import type { TextRun } from '../../models/RichText';
import type { DayKey } from '../../models/Time';
import { getPlainText } from '../richText/textRuns';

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
