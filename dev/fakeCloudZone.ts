import { CloudError } from '../src/core/platform/CloudError';
import type {
  ChangePage,
  OutgoingRecord,
  SaveResults,
  ServerRecord,
} from '../src/core/platform/CloudRecords';
import type { Timestamp } from '../src/models/Time';

const MAX_RECORD_BYTES = 1_000_000;
const MAX_REQUEST_BYTES = 2_000_000;

export interface CloudLimits {
  maxBatchSize: number;
  pageSize: number;
  isStorageFull: boolean;
  /** Saves of these records fail, each by itself. */
  refusedNames: Set<string>;
}

/** A CloudKit record zone. A record's system fields are its change tag. */
export interface FakeCloudZone {
  fetchChanges(changeToken: string | null): ChangePage;
  saveRecords(records: OutgoingRecord[]): SaveResults;
  getRecord(name: string): ServerRecord | undefined;
  listRecordNames(): string[];
  /** Saves without any check, as another version of the app could. */
  writeRecord(name: string, payload: string): ServerRecord;
  deleteRecord(name: string): void;
  expireChangeTokens(): void;
}

function countInlineBytes(record: OutgoingRecord): number {
  return record.isAsset ? 0 : new TextEncoder().encode(record.payload).length;
}

export function createFakeCloudZone(
  limits: CloudLimits,
  getTime: () => Timestamp,
  createId: () => string,
): FakeCloudZone {
  const records = new Map<string, ServerRecord>();
  /** The name of each changed record, in order. A change token holds an index into it. */
  const changeLog: string[] = [];
  const latestChangeIndexes = new Map<string, number>();
  let tokenEpoch = createId();

  function logChange(name: string): void {
    latestChangeIndexes.set(name, changeLog.push(name) - 1);
  }

  function writeRecord(name: string, payload: string): ServerRecord {
    const changeTag = createId();
    const record = { name, payload, changeTag, systemFields: changeTag, modifiedAt: getTime() };
    records.set(name, record);
    logChange(name);
    return record;
  }

  function fetchChanges(changeToken: string | null): ChangePage {
    const [epoch, startIndex] = (changeToken ?? `${tokenEpoch}:0`).split(':');
    if (epoch !== tokenEpoch) {
      throw new CloudError('changeTokenExpired', `changeToken ${changeToken} has expired`);
    }
    const names: string[] = [];
    let index = Number(startIndex);
    for (; index < changeLog.length && names.length < limits.pageSize; index++) {
      const name = changeLog[index] as string;
      if (latestChangeIndexes.get(name) === index) names.push(name);
    }
    return {
      records: names.flatMap((name) => records.get(name) ?? []),
      deletedNames: names.filter((name) => !records.has(name)),
      changeToken: `${tokenEpoch}:${index}`,
      hasMore: index < changeLog.length,
    };
  }

  function findSaveError(record: OutgoingRecord): CloudError | null {
    const { name, payload, systemFields } = record;
    const storedRecord = records.get(name);
    if (limits.refusedNames.has(name)) return new CloudError('other', `record ${name} was refused`);
    if (countInlineBytes(record) > MAX_RECORD_BYTES) {
      return new CloudError('limitExceeded', `record ${name} exceeds ${MAX_RECORD_BYTES} bytes`);
    }
    if (!storedRecord && systemFields !== null) {
      return new CloudError('unknownItem', `record ${name} does not exist`);
    }
    if (limits.isStorageFull && payload.length > (storedRecord?.payload.length ?? 0)) {
      return new CloudError('quotaExceeded', `record ${name} exceeds the quota`);
    }
    return null;
  }

  function saveRecords(outgoingRecords: OutgoingRecord[]): SaveResults {
    const byteCount = outgoingRecords.reduce((sum, record) => sum + countInlineBytes(record), 0);
    if (outgoingRecords.length > limits.maxBatchSize || byteCount > MAX_REQUEST_BYTES) {
      const message = `request has ${outgoingRecords.length} records and ${byteCount} bytes`;
      throw new CloudError('limitExceeded', message);
    }
    const results: SaveResults = { saved: [], conflicts: [], failures: [] };
    for (const record of outgoingRecords) {
      const storedRecord = records.get(record.name);
      const error = findSaveError(record);
      if (storedRecord && storedRecord.systemFields !== record.systemFields) {
        results.conflicts.push(storedRecord);
      } else if (error) {
        results.failures.push({ name: record.name, error });
      } else {
        const { payload, ...metadata } = writeRecord(record.name, record.payload);
        results.saved.push(metadata);
      }
    }
    return results;
  }

  return {
    fetchChanges,
    saveRecords,
    writeRecord,
    getRecord: (name) => records.get(name),
    listRecordNames: () => [...records.keys()],
    deleteRecord(name) {
      records.delete(name);
      logChange(name);
    },
    expireChangeTokens() {
      tokenEpoch = createId();
    },
  };
}
