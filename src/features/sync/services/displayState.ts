import type { SyncCounts } from '../../../core/sync/syncCounts';
import type { SyncProblem, SyncStatus } from '../../../core/sync/syncStatus';
import type { IconName } from '../../../theme';

export type DisplayState = SyncProblem | 'syncing' | 'waiting' | 'unreadable' | 'upToDate';

export const STATE_ICONS: Record<DisplayState, IconName> = {
  upToDate: 'cloud-check-outline',
  syncing: 'cloud-sync-outline',
  waiting: 'cloud-upload-outline',
  unreadable: 'cloud-question-outline',
  signedOut: 'cloud-off-outline',
  restricted: 'cloud-lock-outline',
  accountUnavailable: 'account-alert-outline',
  accountChanged: 'account-switch-outline',
  dataDeleted: 'cloud-remove-outline',
  offline: 'wifi-off',
  busy: 'cloud-clock-outline',
  storageFull: 'cloud-alert-outline',
  diskFull: 'cellphone-information',
  driveOff: 'image-off-outline',
  refused: 'cloud-alert-outline',
  failed: 'cloud-alert-outline',
};

const OFF_STATES: DisplayState[] = [
  'signedOut',
  'restricted',
  'accountUnavailable',
  'accountChanged',
  'dataDeleted',
];

const SYSTEM_SETTINGS_STATES: DisplayState[] = [
  'signedOut',
  'restricted',
  'accountUnavailable',
  'storageFull',
  'driveOff',
];

/** Nothing syncs in such a state until the user acts. */
export function isSyncOff(state: DisplayState | null): boolean {
  return state !== null && OFF_STATES.includes(state);
}

export function isFixedInSystemSettings(state: DisplayState): boolean {
  return SYSTEM_SETTINGS_STATES.includes(state);
}

export function getProblem({ recordProblem, mediaProblem }: SyncStatus): SyncProblem | null {
  return recordProblem ?? mediaProblem;
}

/** A problem stays on screen during a retry, until that retry makes progress. */
export function getDisplayState(status: SyncStatus, counts: SyncCounts): DisplayState {
  if (status.progress) return 'syncing';
  const problem = getProblem(status);
  if (problem) return problem;
  if (status.isSyncing) return 'syncing';
  if (counts.unreadableRecordCount > 0) return 'unreadable';
  return counts.pendingEntryCount + counts.pendingAttachmentCount > 0 ? 'waiting' : 'upToDate';
}
