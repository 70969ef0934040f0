import type { CloudRecords } from '../platform/CloudRecords';
import type { Database } from '../storage/database';
import type { TimeService } from '../time/timeService';
import type { SyncProgress } from './syncStatus';

/** What the steps of one sync run share. */
export interface SyncContext {
  database: Database;
  time: TimeService;
  cloudRecords: CloudRecords;
  /** Throws when the account changed or the service stopped after the run began. */
  assertActive(): void;
  reportProgress(progress: SyncProgress): void;
}
