import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listOnThisDayEntries } from '../../../core/browse/onThisDay';
import { useServices } from '../../../hooks/useServices';
import type { Entry } from '../../../models/Entry';
import type { DayKey } from '../../../models/Time';

export function useOnThisDayQuery(dayKey: DayKey, maxCount: number): UseQueryResult<Entry[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['entries', 'onThisDay', dayKey, maxCount],
    queryFn: () => listOnThisDayEntries(database, dayKey, maxCount),
    // Keeps the cards on screen while more load, but not across midnight.
    placeholderData: (entries, query) => (query?.queryKey[2] === dayKey ? entries : undefined),
    enabled: useIsFocused(),
  });
}
