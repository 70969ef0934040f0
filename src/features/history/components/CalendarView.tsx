import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '../../../components/ErrorState';
import { getDefaultDayKey } from '../../../core/browse/calendar';
import { addMonthsToKey } from '../../../core/browse/monthKey';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import type { DayKey, MonthKey } from '../../../models/Time';
import { layout, spacing } from '../../../theme';
import { EntryCardSkeleton } from '../../entries/components/EntryCardSkeleton';
import { type JournalSummary, useCalendarDaysQuery } from '../hooks/historyQueries';
import { DayEntries } from './DayEntries';
import { EmptyHistory } from './EmptyHistory';
import { EmptyNote } from './EmptyNote';
import { MonthGrid } from './MonthGrid';
import { MonthTitle } from './MonthTitle';
import { StatisticsCard } from './StatisticsCard';

interface CalendarViewProps {
  summary: JournalSummary;
  monthKey: MonthKey;
  /** The day that the user chose in this month, if any. */
  dayKey: DayKey | undefined;
  onSelect: (monthKey: MonthKey, dayKey?: DayKey) => void;
}

export function CalendarView({
  summary,
  monthKey,
  dayKey,
  onSelect,
}: CalendarViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const insets = useSafeAreaInsets();
  const todayKey = useToday().dayKey;
  const { data: days = [], error, isPending, refetch } = useCalendarDaysQuery(monthKey);
  const selectedDayKey = dayKey ?? getDefaultDayKey(days, todayKey);
  const stepMonth = (monthCount: number) => onSelect(addMonthsToKey(monthKey, monthCount));

  function renderSelection(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (summary.entryCount === 0) return <EmptyHistory />;
    if (isPending) return <EntryCardSkeleton />;
    if (selectedDayKey)
      return <DayEntries dayKey={selectedDayKey} isToday={selectedDayKey === todayKey} />;
    return (
      <EmptyNote text={t('browse.history.emptyMonth', { month: formatDate(monthKey, 'month') })} />
    );
  }

  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <MonthTitle monthKey={monthKey} latestMonthKey={summary.latestMonthKey} onStep={stepMonth} />
      <MonthGrid
        monthKey={monthKey}
        days={days}
        todayKey={todayKey}
        selectedDayKey={selectedDayKey}
        hasNextMonth={monthKey < summary.latestMonthKey}
        onSelectDay={(pressedDayKey) => onSelect(monthKey, pressedDayKey)}
        onStep={stepMonth}
      />
      {summary.entryCount > 0 && <StatisticsCard summary={summary} />}
      {renderSelection()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: layout.screenMargin, gap: spacing.md },
});
