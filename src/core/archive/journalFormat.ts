import { z } from 'zod';

import { portableEntrySchema } from '../../models/entrySchemas';

export const JOURNAL_FORMAT = 'inkset-journal';
export const JOURNAL_FORMAT_VERSION = 1;
export const MEDIA_DIRECTORY_NAME = 'media';

/** The largest JSON file that an import reads, since parsing holds it in memory. */
export const MAX_JSON_SIZE_BYTES = 150_000_000;

/** In UTF-16 code units, each at most 3 bytes of UTF-8, so a part is always restorable. */
export const MAX_PART_LENGTH = 10_000_000;

export function getPartFileName(partNumber: number): string {
  return partNumber === 1 ? 'journal.json' : `journal-${partNumber}.json`;
}

/** `isLocked` keeps an entry locked on a device whose clock is behind its lockAt. */
export const archivedEntrySchema = portableEntrySchema
  .omit({ addedAt: true, erasedAt: true, previousErasedAt: true })
  .extend({ isLocked: z.boolean() });

export type ArchivedEntry = z.output<typeof archivedEntrySchema>;

/** The fields that every version of the format has. */
export const journalHeaderSchema = z.object({
  format: z.literal(JOURNAL_FORMAT),
  version: z.int(),
});

/** Entries are validated one by one, so that a malformed one costs only itself. */
export const journalPartSchema = z.object({
  partNumber: z.int().positive(),
  entries: z.array(z.unknown()),
  hasNextPart: z.boolean(),
});
