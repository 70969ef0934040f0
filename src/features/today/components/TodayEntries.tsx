import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { getErrorCode } from '../../../core/errors';
import type { Today } from '../../../core/journal/today';
import { useDayEntriesQuery } from '../../../hooks/journalQueries';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { EntryCard } from '../../entries/components/EntryCard';
import { EntryCardSkeleton } from '../../entries/components/EntryCardSkeleton';

interface TodayEntriesProps {
  today: Today;
}

export function TodayEntries({ today }: TodayEntriesProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const queryClient = useQueryClient();
  const { data: entries, error } = useDayEntriesQuery(today.dayKey);

  // The week's dots and the streak have no Retry of their own.
  const refetchScreen = () => queryClient.refetchQueries({ queryKey: ['entries'], type: 'active' });

  if (error) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        text={t(`errors.${getErrorCode(error)}`)}
        action={{ label: t('ui.retry'), onPress: refetchScreen }}
      />
    );
  }
  if (!entries) return <EntryCardSkeleton />;
  if (entries.length === 0) {
    return (
      <AppText variant="quote" align="center" style={styles.emptyText}>
        {today.isClosed
          ? t('journal.today.emptyClosed')
          : t('journal.today.empty', { time: formatTime(today.lockAt) })}
      </AppText>
    );
  }
  return entries.map((entry) => <EntryCard key={entry.id} entry={entry} />);
}

const styles = StyleSheet.create({
  emptyText: { marginTop: spacing.md, marginBottom: spacing.lg },
});
