import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readSyncCounts, type SyncCounts } from '../../../core/sync/syncCounts';
import { readSyncState, type SyncQuestion } from '../../../core/sync/syncState';
import { useObservable, useObservableSelector } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import type { Attachment } from '../../../models/Attachment';
import type { Timestamp } from '../../../models/Time';

export interface SyncOverview extends SyncCounts {
  lastSyncedAt: Timestamp | null;
}

export function useSyncOverviewQuery(): UseQueryResult<SyncOverview> {
  const { database, sync } = useServices();
  const { runCount, progress } = useObservable(sync);
  return useQuery({
    queryKey: ['sync', 'overview', runCount, progress],
    queryFn: async () => {
      const { lastSyncedAt } = await readSyncState(database);
      return { ...(await readSyncCounts(database)), lastSyncedAt };
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** The data is true once the user chose to keep sync paused. A null `question` reads nothing. */
export function useIsDismissedQuery(question: SyncQuestion | null): UseQueryResult<boolean> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['sync', 'isDismissed', question],
    queryFn: async () => (await readSyncState(database)).dismissedQuestion === question,
    enabled: question !== null,
    gcTime: 0,
  });
}

/** Downloads the attachment, and tries again after each sync run. */
export function useDownloadQuery(attachment: Attachment): UseQueryResult<null> {
  const { sync } = useServices();
  const runCount = useObservableSelector(sync, (status) => status.runCount);
  return useQuery({
    queryKey: ['attachmentDownload', attachment.id, runCount],
    queryFn: () => sync.downloadAttachment(attachment).then(() => null),
    gcTime: 0,
  });
}
