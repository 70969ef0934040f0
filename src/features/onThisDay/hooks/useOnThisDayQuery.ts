import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listOnThisDayEntries } from '../../../core/browse/onThisDay';
import { useServices } from '../../../hooks/useServices';
import type { Entry } from '../../../models/Entry';
import type { DayKey } from '../../../models/Time';

export function useOnThisDayQuery(dayKey: DayKey): UseQueryResult<Entry[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['entries', 'onThisDay', dayKey],
    queryFn: () => listOnThisDayEntries(database, dayKey),
    enabled: useIsFocused(),
  });
}
