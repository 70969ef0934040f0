import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '../../../components/ErrorState';
import type { TimelineItem } from '../../../core/browse/timeline';
import type { EntryPagesQuery } from '../../../hooks/useEntryPages';
import type { Entry } from '../../../models/Entry';
import { layout, spacing } from '../../../theme';
import { EntryCard } from '../../entries/components/EntryCard';
import { EntryCardSkeleton } from '../../entries/components/EntryCardSkeleton';
import { TimelineRow } from './TimelineRow';

interface TimelineListProps {
  query: EntryPagesQuery;
  emptyState: ReactNode;
  header?: ReactElement;
  /** The list returns to the top when this changes. */
  scrollResetKey?: string;
  renderEntry?: (entry: Entry) => ReactElement;
}

const renderEntryCard = (entry: Entry) => <EntryCard entry={entry} />;

/** A virtualized list of entries with a date gutter, which loads more pages as it scrolls. */
export function TimelineList({
  query,
  emptyState,
  header,
  scrollResetKey,
  renderEntry = renderEntryCard,
}: TimelineListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const { data: items, error, hasNextPage, isFetching, isFetchNextPageError } = query;
  const errorState = error && (
    <ErrorState
      error={error}
      onRetry={isFetchNextPageError ? query.fetchNextPage : query.refetch}
    />
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [scrollResetKey]);

  if (!items?.length || (error && !isFetchNextPageError)) {
    return (
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.state}
      >
        {errorState ?? (items ? emptyState : <EntryCardSkeleton />)}
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.entry.id}
      // The key keeps a recycled row from inheriting another entry's playback state.
      renderItem={({ item }) => (
        <TimelineRow item={item}>
          <View key={item.entry.id}>{renderEntry(item.entry)}</View>
        </TimelineRow>
      )}
      onEndReached={() => hasNextPage && !isFetching && !error && query.fetchNextPage()}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={errorState ?? (hasNextPage ? <EntryCardSkeleton /> : null)}
      contentContainerStyle={{
        paddingHorizontal: layout.screenMargin,
        paddingBottom: insets.bottom + spacing.lg,
      }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: layout.screenMargin, paddingTop: spacing.sm },
  header: { paddingVertical: spacing.sm },
});
