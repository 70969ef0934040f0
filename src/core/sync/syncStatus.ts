import { getErrorCode } from '../errors';
import { type CloudErrorCode, getCloudErrorCode } from '../platform/CloudError';
import type { SyncQuestion } from './syncState';

export type SyncProblem =
  | SyncQuestion
  | 'signedOut'
  | 'restricted'
  | 'accountUnavailable'
  | 'offline'
  | 'busy'
  | 'storageFull'
  | 'diskFull'
  | 'driveOff'
  | 'refused'
  | 'failed';

/** Reported only by a transfer of several requests. The server does not tell a download's total. */
export type SyncProgress =
  | { direction: 'download'; recordCount: number }
  | { direction: 'upload'; recordCount: number; totalCount: number };

export interface SyncStatus {
  isSyncing: boolean;
  /** Runs that have ended since launch, whatever their outcome. */
  runCount: number;
  progress: SyncProgress | null;
  /** Why the last run did not sync every record. */
  recordProblem: SyncProblem | null;
  /** Why the last run did not upload every file. */
  mediaProblem: SyncProblem | null;
}

/** Ends a run that cannot continue until the account changes or the user answers a question. */
export class SyncPausedError extends Error {
  readonly problem: SyncProblem;

  constructor(problem: SyncProblem) {
    super(`sync is paused by problem ${problem}`);
    this.name = 'SyncPausedError';
    this.problem = problem;
  }
}

const PROBLEMS_BY_CODE: Partial<Record<CloudErrorCode, SyncProblem>> = {
  accountTemporarilyUnavailable: 'accountUnavailable',
  containerUnavailable: 'driveOff',
  networkFailure: 'offline',
  networkUnavailable: 'offline',
  notAuthenticated: 'signedOut',
  quotaExceeded: 'storageFull',
  requestRateLimited: 'busy',
  serviceUnavailable: 'busy',
  zoneBusy: 'busy',
};

const RETRIED_PROBLEMS: SyncProblem[] = [
  'offline',
  'busy',
  'storageFull',
  'diskFull',
  'refused',
  'failed',
];

export function getSyncProblem(error: unknown): SyncProblem {
  if (error instanceof SyncPausedError) return error.problem;
  if (getErrorCode(error) === 'DISK_FULL') return 'diskFull';
  return PROBLEMS_BY_CODE[getCloudErrorCode(error)] ?? 'failed';
}

/** Any other problem ends with an account change or an answer, each of which starts a run. */
export function shouldRetry(problem: SyncProblem): boolean {
  return RETRIED_PROBLEMS.includes(problem);
}

export function isQuestion(problem: SyncProblem | null): problem is SyncQuestion {
  return problem === 'accountChanged' || problem === 'dataDeleted';
}
