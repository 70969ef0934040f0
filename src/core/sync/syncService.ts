import type { Attachment } from '../../models/Attachment';
import { MINUTE_MS, SECOND_MS } from '../../models/Time';
import type { CoreServices } from '../coreServices';
import type { CancelTimer } from '../platform/Clock';
import { CloudError } from '../platform/CloudError';
import { combineSubscriptions, type Unsubscribe } from '../util/emitter';
import { createObservableState, type Observable } from '../util/observable';
import { createAccountBinding } from './accountBinding';
import { createMediaDownloads } from './mediaDownloads';
import { pushMedia } from './pushMedia';
import { createRecordSync } from './recordSync';
import { createRunScheduler, type RetryRequest } from './runScheduler';
import { type SyncQuestion, updateSyncState } from './syncState';
import { getSyncProblem, shouldRetry, type SyncStatus } from './syncStatus';

/** Longer than the autosave interval, so that an upload waits for a pause in typing. */
const SAVE_DEBOUNCE_MS = 3 * SECOND_MS;
const MAX_UPLOAD_POLL_INTERVAL_MS = MINUTE_MS;
const RETRY_WITH_BACKOFF: RetryRequest = { retryAfterMs: 0 };

export interface SyncService extends Observable<SyncStatus> {
  /** Syncs records, then media. It never rejects: the status reports what went wrong. */
  syncNow(): Promise<void>;
  /** Resolves once the attachment's files are on this device. Rejects with an `AppError`. */
  downloadAttachment(attachment: Attachment): Promise<void>;
  /** The user agreed to upload the journal, to the other account or in place of deleted data. */
  acceptQuestion(question: SyncQuestion): Promise<void>;
  /** Sync stays paused, and only Settings still asks. */
  dismissQuestion(question: SyncQuestion): Promise<void>;
  start(): Unsubscribe;
}

function getRetryRequest(error: unknown): RetryRequest | null {
  if (!shouldRetry(getSyncProblem(error))) return null;
  return { retryAfterMs: (error instanceof CloudError ? error.retryAfterMs : null) ?? 0 };
}

export function createSyncService(services: CoreServices): SyncService {
  const { database, dependencies } = services;
  const { clock, appLifecycle, cloudRecords, network } = dependencies;
  const binding = createAccountBinding(database, cloudRecords);
  const recordSync = createRecordSync(services, binding);
  const downloads = createMediaDownloads(services);
  const { getValue, updateState, subscribe } = createObservableState<SyncStatus>({
    isSyncing: false,
    runCount: 0,
    progress: null,
    recordProblem: null,
    mediaProblem: null,
  });
  const recordRuns = createRunScheduler(clock, runRecordSync);
  const uploadRuns = createRunScheduler(clock, runUploads, MAX_UPLOAD_POLL_INTERVAL_MS);
  const prefetchRuns = createRunScheduler(clock, runPrefetch);
  const schedulers = [recordRuns, uploadRuns, prefetchRuns];
  let mediaRuns: Promise<unknown> = Promise.resolve();
  let cancelDebounce: CancelTimer | null = null;

  /** Media follows a complete pull, which tells which files are still needed. */
  function canSyncMedia(): boolean {
    return [null, 'refused', 'storageFull'].includes(getValue().recordProblem);
  }

  async function runRecordSync(): Promise<RetryRequest | null> {
    updateState({ isSyncing: true });
    try {
      const refusedCount = await recordSync.syncRecords((progress) => updateState({ progress }));
      updateState({ recordProblem: refusedCount > 0 ? 'refused' : null });
      return refusedCount > 0 ? RETRY_WITH_BACKOFF : null;
    } catch (error) {
      updateState({ recordProblem: getSyncProblem(error) });
      return getRetryRequest(error);
    } finally {
      updateState({ isSyncing: false, progress: null, runCount: getValue().runCount + 1 });
      mediaRuns = Promise.all([uploadRuns.requestRun(), prefetchRuns.requestRun()]);
    }
  }

  async function runUploads(): Promise<RetryRequest | null> {
    if (!canSyncMedia()) return null;
    try {
      const { unfinishedCount, failedCount } = await pushMedia(services, binding);
      updateState({ mediaProblem: failedCount > 0 ? 'refused' : null });
      return unfinishedCount + failedCount > 0 ? RETRY_WITH_BACKOFF : null;
    } catch (error) {
      updateState({ mediaProblem: getSyncProblem(error) });
      return getRetryRequest(error);
    }
  }

  /** A placeholder shows the failure of its own download, so the status does not. */
  async function runPrefetch(): Promise<RetryRequest | null> {
    if (!canSyncMedia()) return null;
    const isComplete = await downloads.prefetchAttachments().catch(() => false);
    return isComplete ? null : RETRY_WITH_BACKOFF;
  }

  async function syncNow(): Promise<void> {
    cancelDebounce?.();
    await recordRuns.requestRun();
    await mediaRuns;
  }

  function handleLocalChange(): void {
    cancelDebounce?.();
    // The last autosave commits after the app has left the foreground, when timers may not fire.
    const delayMs = appLifecycle.getValue() === 'background' ? 0 : SAVE_DEBOUNCE_MS;
    cancelDebounce = clock.startTimer(syncUnlessBackingOff, delayMs);
  }

  function syncUnlessBackingOff(): void {
    const { recordProblem, isSyncing } = getValue();
    // After a failure the retry timer uploads the change, at the pace of the backoff.
    const isBackingOff = recordProblem && recordProblem !== 'refused' && shouldRetry(recordProblem);
    if (isSyncing || !isBackingOff) syncNow();
  }

  function start(): Unsubscribe {
    schedulers.forEach((scheduler) => scheduler.start());
    syncNow();
    return combineSubscriptions(
      database.subscribe(['pendingChanges'], handleLocalChange),
      appLifecycle.subscribe((state) => {
        if (state !== 'inactive') syncNow();
      }),
      network.subscribeToReconnect(syncNow),
      cloudRecords.subscribe((event) => {
        if (event === 'accountChanged') recordSync.interrupt();
        syncNow();
      }),
      () => {
        cancelDebounce?.();
        schedulers.forEach((scheduler) => scheduler.stop());
        recordSync.interrupt();
      },
    );
  }

  return {
    getValue,
    subscribe,
    syncNow,
    downloadAttachment: downloads.downloadAttachment,
    async acceptQuestion(question) {
      if (question === 'accountChanged') await binding.switchAccount();
      else await updateSyncState(database, { isDataDeleted: false, hasZone: false });
      updateState({ recordProblem: null });
      syncNow();
    },
    dismissQuestion: (question) =>
      database.runTransaction(async (transaction) => {
        await updateSyncState(transaction, { dismissedQuestion: question });
        transaction.notifyChange('sync');
      }),
    start,
  };
}
