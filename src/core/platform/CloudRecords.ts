import type { Timestamp } from '../../models/Time';
import type { Unsubscribe } from '../util/emitter';
import type { CloudError } from './CloudError';

export const CLOUD_ACCOUNT_STATUSES = [
  'available',
  'noAccount',
  'restricted',
  'temporarilyUnavailable',
  'couldNotDetermine',
] as const;

export type CloudAccountStatus = (typeof CLOUD_ACCOUNT_STATUSES)[number];

/** What the server assigns to a saved record. */
export interface RecordMetadata {
  name: string;
  changeTag: string;
  /** Opaque. The next save of this record must carry it. */
  systemFields: string;
  /** Server time. */
  modifiedAt: Timestamp;
}

export interface ServerRecord extends RecordMetadata {
  /** Empty when the record has no readable payload field. */
  payload: string;
}

export interface OutgoingRecord {
  name: string;
  payload: string;
  /** Null for a record that the server is not known to have. */
  systemFields: string | null;
  /** Stores the payload as an asset, to which the record size limit does not apply. */
  isAsset: boolean;
}

export interface ChangePage {
  records: ServerRecord[];
  deletedNames: string[];
  changeToken: string;
  hasMore: boolean;
}

export interface SaveResults {
  saved: RecordMetadata[];
  /** The server's record for each save whose change tag was stale. */
  conflicts: ServerRecord[];
  failures: { name: string; error: CloudError }[];
}

export type CloudEvent = 'accountChanged' | 'recordsChanged';

/** The app's zone in the private CloudKit database. */
export interface CloudRecords {
  /** Answered by the system, also offline. */
  getAccountStatus(): Promise<CloudAccountStatus>;
  fetchAccountId(): Promise<string>;
  fetchServerTime(): Promise<Timestamp>;
  /** Succeeds when the zone exists. */
  createZone(): Promise<void>;
  /** Requests silent pushes for the zone. Succeeds when the subscription exists. */
  createSubscription(): Promise<void>;
  /** A null `changeToken` starts from the beginning. Includes this device's own saves. */
  fetchChanges(changeToken: string | null): Promise<ChangePage>;
  /** Not atomic: each record has its own result. */
  saveRecords(records: OutgoingRecord[]): Promise<SaveResults>;
  subscribe(listener: (event: CloudEvent) => void): Unsubscribe;
}
