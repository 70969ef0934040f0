import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ErrorState } from '../../../components/ErrorState';
import { useDayEntriesQuery } from '../../../hooks/journalQueries';
import { useFormatters } from '../../../hooks/useFormatters';
import type { DayKey } from '../../../models/Time';
import { spacing } from '../../../theme';
import { EntryCard } from '../../entries/components/EntryCard';
import { EntryCardSkeleton } from '../../entries/components/EntryCardSkeleton';
import { EmptyNote } from './EmptyNote';

interface DayEntriesProps {
  dayKey: DayKey;
  isToday: boolean;
}

export function DayEntries({ dayKey, isToday }: DayEntriesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: entries, error, isPending, refetch } = useDayEntriesQuery(dayKey);

  return (
    <View style={styles.section}>
      <AppText variant="sectionTitle" role="heading">
        {formatDate(dayKey, 'weekdayDayMonth')}
      </AppText>
      {isPending && <EntryCardSkeleton />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {entries?.length === 0 && (
        <EmptyNote text={t(isToday ? 'browse.history.emptyToday' : 'browse.history.emptyDay')} />
      )}
      {entries?.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm, gap: spacing.md },
});
