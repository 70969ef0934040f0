import type { z } from 'zod';

import type { Timestamp } from '../../models/Time';
import type { SqlReader, Transaction } from '../storage/database';
import { isDeepEqual } from '../util/isDeepEqual';
import { decodePayload, encodePayload } from './recordFormat';

export interface MergedValue<Value> {
  id: string;
  merged: Value;
  local: Value | null;
  remote: Value;
  now: Timestamp;
}

/** How one type of record is stored and merged. */
export interface RecordDefinition<Value> {
  schema: z.ZodType<Value>;
  readValue(reader: SqlReader, id: string): Promise<Value | null>;
  /** Checks what the schema cannot, so that `writeValue` never violates a constraint. */
  isConsistent?(reader: SqlReader, id: string, remote: Value): Promise<boolean>;
  mergeValues(local: Value, remote: Value): Value;
  writeValue(transaction: Transaction, value: MergedValue<Value>): Promise<void>;
}

/** 'needsUpload' means that the merged value holds something that the server's lacks. */
export type MergeOutcome = 'unreadable' | 'upToDate' | 'needsUpload';

export interface RecordHandler {
  /** Null when the device no longer has the value. */
  readPayload(reader: SqlReader, id: string): Promise<string | null>;
  mergePayload(
    transaction: Transaction,
    id: string,
    payload: string,
    now: Timestamp,
  ): Promise<MergeOutcome>;
}

export function createRecordHandler<Value>(definition: RecordDefinition<Value>): RecordHandler {
  const { schema, readValue, isConsistent, mergeValues, writeValue } = definition;
  return {
    async readPayload(reader, id) {
      const value = await readValue(reader, id);
      return value === null ? null : encodePayload(schema, value);
    },

    async mergePayload(transaction, id, payload, now) {
      const remote = decodePayload(schema, payload);
      if (remote === null) return 'unreadable';
      if (isConsistent && !(await isConsistent(transaction, id, remote))) return 'unreadable';

      const local = await readValue(transaction, id);
      const merged = local === null ? remote : mergeValues(local, remote);
      if (!isDeepEqual(merged, local))
        await writeValue(transaction, { id, merged, local, remote, now });
      return isDeepEqual(merged, remote) ? 'upToDate' : 'needsUpload';
    },
  };
}
