import { parseISO } from 'date-fns';
import { z } from 'zod';

/** Outside this range a date is a placeholder, such as Foundation's `distantPast`. */
const MIN_TIMESTAMP = Date.UTC(1000, 0);
const MAX_TIMESTAMP = Date.UTC(4000, 0);

/** Without a UTC offset, a date and time would be read in the device's zone. */
const ZONED_TIME_PATTERN = /:\d\d(\.\d+)?(Z|[+-]\d\d(:?\d\d)?)$/;

/** Day One omits fields freely, and one malformed field must not cost the entry its text. */
function createLenientSchema<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

/** Tools that convert other journals to this format can write a number as a string. */
function createCoordinateSchema(maxDegrees: number) {
  const numberOrText = z.union([z.number(), z.string().trim().min(1).transform(Number)]);
  return createLenientSchema(numberOrText.pipe(z.number().min(-maxDegrees).max(maxDegrees)));
}

const optionalString = createLenientSchema(z.string());
const optionalNumber = createLenientSchema(z.number());
const optionalBoolean = createLenientSchema(z.boolean());
const optionalTimestamp = createLenientSchema(
  z
    .string()
    .regex(ZONED_TIME_PATTERN)
    .transform((text) => parseISO(text).getTime())
    .pipe(z.number().min(MIN_TIMESTAMP).max(MAX_TIMESTAMP)),
);

const mediaItemSchema = z.object({
  identifier: optionalString,
  md5: optionalString,
  orderInEntry: optionalNumber,
  filename: optionalString,
  pdfName: optionalString,
});

const mediaListSchema = z.array(mediaItemSchema.catch({})).default([]).catch([]);

const locationSchema = z.object({
  latitude: createCoordinateSchema(90),
  longitude: createCoordinateSchema(180),
  userLabel: optionalString,
  placeName: optionalString,
  localityName: optionalString,
  country: optionalString,
  timeZoneName: optionalString,
});

export const dayOneEntrySchema = z.object({
  uuid: optionalString,
  creationDate: optionalTimestamp,
  modifiedDate: optionalTimestamp,
  timeZone: optionalString,
  text: optionalString,
  richText: optionalString,
  tags: z.array(z.string()).default([]).catch([]),
  location: createLenientSchema(locationSchema),
  photos: mediaListSchema,
  videos: mediaListSchema,
  audios: mediaListSchema,
  pdfAttachments: mediaListSchema,
});

export const dayOneJournalSchema = z.object({
  metadata: createLenientSchema(z.object({})),
  entries: z.array(z.unknown()),
});

const lineAttributesSchema = z.object({
  header: optionalNumber,
  listStyle: optionalString,
  listIndex: optionalNumber,
  indentLevel: createLenientSchema(z.int().min(0).max(20)),
  checked: optionalBoolean,
  quote: optionalBoolean,
});

const richTextNodeSchema = z.object({
  text: z.string().optional(),
  attributes: createLenientSchema(
    z.object({
      bold: optionalBoolean,
      italic: optionalBoolean,
      underline: optionalBoolean,
      strikethrough: optionalBoolean,
      linkURL: optionalString,
      line: createLenientSchema(lineAttributesSchema),
    }),
  ),
  embeddedObjects: z.array(z.object({ type: z.string(), identifier: optionalString })).optional(),
});

/** Real exports name the array `contents`; the vendor's documentation names it `nodes`. */
export const richTextSchema = z.union([
  z.object({ contents: z.array(richTextNodeSchema) }).transform(({ contents }) => contents),
  z.object({ nodes: z.array(richTextNodeSchema) }).transform(({ nodes }) => nodes),
]);

export type DayOneEntry = z.infer<typeof dayOneEntrySchema>;
export type DayOneLocation = z.infer<typeof locationSchema>;
export type DayOneMediaItem = z.infer<typeof mediaItemSchema>;
export type LineAttributes = z.infer<typeof lineAttributesSchema>;
export type RichTextNode = z.infer<typeof richTextNodeSchema>;
