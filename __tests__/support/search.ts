import { generateEntry } from '../../dev/generateEntry';
import { saveLocalEntry } from '../../src/core/journal/entryRepository';
import type { Services } from '../../src/core/services';
import type { Attachment, AttachmentKind } from '../../src/models/Attachment';
import type { Entry } from '../../src/models/Entry';
import { HOUR_MS } from '../../src/models/Time';
import { createBody } from './testServices';

/** Stores one locked entry per text, an hour apart and oldest first, in 2025. */
export async function seedTexts({ database }: Pick<Services, 'database'>, texts: string[]) {
  const startTime = Date.parse('2025-03-01T00:00:00Z');
  const entries = texts.map((text, index) =>
    generateEntry(startTime + index * HOUR_MS, { bodyRich: createBody(text) }),
  );
  await database.runTransaction(async (transaction) => {
    for (const entry of entries) await saveLocalEntry(transaction, entry);
  });
  return entries;
}

export function createAttachmentFields(kind: AttachmentKind): Partial<Entry> {
  const id = `${kind}-entry`;
  const attachment: Attachment = {
    id: kind,
    entryId: id,
    kind,
    localPath: kind,
    thumbnailPath: null,
    durationSec: 1,
    waveform: [],
    split: false,
    width: 1,
    height: 1,
  };
  return { id, attachments: [attachment] };
}

export function createPlaceFields(placeName: string): Partial<Entry> {
  return { location: { placeName, lat: null, lon: null, accuracyM: null } };
}
