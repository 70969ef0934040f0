import { type Query, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ChangeTopic, Database } from '../core/storage/database';
import { combineSubscriptions } from '../core/util/emitter';

const QUERY_TOPICS: ChangeTopic[] = ['entries', 'lockTime', 'ledger', 'media', 'sync'];

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Local reads must not pause offline, and they go stale only when a commit says so.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Cancelling the fetch instead would leave a query without data while commits keep arriving. */
async function invalidateAfterFetch(queryClient: QueryClient, query: Query): Promise<void> {
  await Promise.allSettled([query.promise]);
  // The commits that waited for the same fetch share one refetch.
  await queryClient.invalidateQueries(
    { predicate: (candidate) => candidate === query },
    { cancelRefetch: false },
  );
}

function invalidateTopic(queryClient: QueryClient, topic: ChangeTopic): void {
  const queryKey = [topic];
  // A fetch that began before the commit can return old rows.
  for (const query of queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' })) {
    invalidateAfterFetch(queryClient, query);
  }
  queryClient.invalidateQueries({ queryKey, fetchStatus: 'idle' });
}

/** A query client whose keys, by their first element, follow the database's change topics. */
export function useJournalQueryClient(database: Database): QueryClient {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      combineSubscriptions(
        ...QUERY_TOPICS.map((topic) =>
          database.subscribe([topic], () => invalidateTopic(queryClient, topic)),
        ),
      ),
    [database, queryClient],
  );

  return queryClient;
}
