import { z } from 'zod';

import { ATTACHMENT_KINDS } from './Attachment';
import { ENTRY_SOURCES } from './Entry';
import { TEXT_MARKS } from './RichText';

// Schemas for entries that come from outside the device. `z.encode` writes the JSON form, and
// `parse` reads it. They check structure, not the Composer's limits, which an import can exceed.

/** ISO 8601 in JSON, epoch milliseconds in memory. */
export const timestampCodec = z.codec(z.iso.datetime({ offset: true }), z.number(), {
  decode: (text) => Date.parse(text),
  encode: (timestamp) => new Date(timestamp).toISOString(),
});

export const dayKeySchema = z.iso.date();

/** A name without a directory, so that it cannot point outside the media directory. */
const fileNameSchema = z.string().regex(/^\w[\w.-]{0,199}$/);

/** Restricted to the characters that a CloudKit record name allows. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,99}$/);

const textRunSchema = z.object({ text: z.string(), marks: z.array(z.enum(TEXT_MARKS)) });

const attachmentSchema = z.object({
  id: idSchema,
  entryId: idSchema,
  kind: z.enum(ATTACHMENT_KINDS),
  localPath: fileNameSchema,
  thumbnailPath: fileNameSchema.nullable(),
  durationSec: z.number().nonnegative().nullable(),
  waveform: z.array(z.number()),
  split: z.boolean(),
  width: z.number().nonnegative(),
  height: z.number().nonnegative(),
});

const locationSchema = z.object({
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
  placeName: z.string(),
  accuracyM: z.number().nullable(),
});

const entryVersionSchema = z.object({
  bodyRich: z.array(textRunSchema),
  attachments: z.array(attachmentSchema),
  location: locationSchema.nullable(),
  updatedAt: timestampCodec,
  deviceId: z.string(),
  versionVector: z.record(z.string(), timestampCodec),
  deleted: z.boolean(),
});

/** An `Entry` without the fields that each device derives: `plainText` and the lock state. */
export const portableEntrySchema = entryVersionSchema.extend({
  id: idSchema,
  dayKey: dayKeySchema,
  utcOffsetMinutes: z.number(),
  createdAt: timestampCodec,
  lockAt: timestampCodec,
  unlockTimes: z.array(timestampCodec),
  otherVersions: z.array(entryVersionSchema),
  source: z.enum(ENTRY_SOURCES),
  importBatchId: z.string().nullable(),
  isStreakEligible: z.boolean(),
  addedAt: timestampCodec,
  erasedAt: timestampCodec.nullable(),
  previousErasedAt: timestampCodec.nullable(),
});

export type PortableEntry = z.output<typeof portableEntrySchema>;
