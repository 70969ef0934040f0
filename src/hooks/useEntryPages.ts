import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { createTimelineItems, PAGE_SIZE, type TimelineItem } from '../core/browse/timeline';
import type { Entry } from '../models/Entry';

export type EntryPagesQuery = UseInfiniteQueryResult<TimelineItem[]>;

function selectTimelineItems({ pages }: { pages: Entry[][] }): TimelineItem[] {
  return createTimelineItems(pages.flat());
}

/** Pages through entries, newest first. It does not refetch while another screen covers it. */
export function useEntryPages(
  key: unknown[],
  listPage: (afterEntry: Entry | null) => Promise<Entry[]>,
): EntryPagesQuery {
  return useInfiniteQuery({
    queryKey: ['entries', ...key],
    queryFn: ({ pageParam }) => listPage(pageParam),
    initialPageParam: null as Entry | null,
    getNextPageParam: (lastPage) => lastPage[PAGE_SIZE - 1],
    select: selectTimelineItems,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    // A cached copy could show deleted text, and reopening would refetch every page of it.
    gcTime: 0,
  });
}
