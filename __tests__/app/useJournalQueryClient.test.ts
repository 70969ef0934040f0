import { QueryObserver } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { useJournalQueryClient } from '../../src/app/useJournalQueryClient';
import { flushPromises, registerCleanup } from '../support/cleanup';
import { createTestServices } from '../support/testServices';

/** Commits three times during a query's first fetch, which then resolves 'first'. */
async function commitDuringFetch() {
  const { database } = await createTestServices();
  const { result } = renderHook(() => useJournalQueryClient(database));
  const resolvers: ((value: string) => void)[] = [];
  const queryFn = jest.fn(() => new Promise<string>((resolve) => resolvers.push(resolve)));
  const observer = new QueryObserver(result.current, { queryKey: ['entries'], queryFn });
  registerCleanup(observer.subscribe(() => undefined));

  for (let commitIndex = 0; commitIndex < 3; commitIndex++) {
    await database.runTransaction(async (transaction) => transaction.notifyChange('entries'));
  }
  resolvers[0]('first');
  await flushPromises();
  return { observer, queryFn };
}

it('delivers a fetch that commits overlapped', async () => {
  const { observer } = await commitDuringFetch();

  expect(observer.getCurrentResult().data).toBe('first');
});

it('refetches once for all the commits during a fetch', async () => {
  const { queryFn } = await commitDuringFetch();

  expect(queryFn).toHaveBeenCalledTimes(2);
});
