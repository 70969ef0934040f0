import { z } from 'zod';

import { LEDGER_REASONS } from '../../models/CreditLedger';
import { dayKeySchema, idSchema, timestampCodec } from '../../models/entrySchemas';
import type { RecordType } from '../storage/pendingChanges';
import { MINUTES_PER_DAY } from '../time/wallClock';

/** Raised with every change to a schema: an older app would drop a field that it does not know. */
const FORMAT_VERSION = 1;

export interface RecordKey {
  type: RecordType;
  id: string;
}

const recordKeySchema = z.union([
  z.object({ type: z.enum(['entry', 'ledgerRow']), id: idSchema }),
  z.object({ type: z.literal('day'), id: dayKeySchema }),
  z.object({ type: z.literal('journalValue'), id: z.enum(['lockTime', 'erasedAt']) }),
]);

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() });

const minuteOfDaySchema = z
  .int()
  .min(0)
  .max(MINUTES_PER_DAY - 1);

export const lockTimeSchema = z.object({
  lockTimeMinutes: minuteOfDaySchema,
  pendingLockTimeMinutes: minuteOfDaySchema.nullable(),
  pendingDayKey: dayKeySchema.nullable(),
  changedAt: timestampCodec.nullable(),
});

export const ledgerRowSchema = z.object({
  id: idSchema,
  delta: z.int(),
  reason: z.enum(LEDGER_REASONS),
  entryId: z.string().nullable(),
  transactionId: z.string().nullable(),
  at: timestampCodec,
});

/** The SQL in syncErasure.ts builds the same name. */
export function toRecordName({ type, id }: RecordKey): string {
  return `${type}_${id}`;
}

/** Null for a name that this version of the app does not write. */
export function parseRecordName(name: string): RecordKey | null {
  const [type, ...idParts] = name.split('_');
  return recordKeySchema.safeParse({ type, id: idParts.join('_') }).data ?? null;
}

/** Throws a `ZodError` when `value` does not satisfy `schema`. */
export function encodePayload<Value>(schema: z.ZodType<Value>, value: Value): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value: z.encode(schema, value) });
}

/** Null for a payload that is malformed or has another format version. */
export function decodePayload<Value>(schema: z.ZodType<Value>, payload: string): Value | null {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(payload)).value);
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) return null;
    throw error;
  }
}
