import { QueryClient } from '@tanstack/react-query';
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

async function invalidateTopic(queryClient: QueryClient, topic: ChangeTopic): Promise<void> {
  // Invalidation alone lets a first fetch that began before the commit finish with old rows.
  await queryClient.cancelQueries({ queryKey: [topic] });
  await queryClient.invalidateQueries({ queryKey: [topic] });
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
