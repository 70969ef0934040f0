import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ErrorState } from '../../../components/ErrorState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { toMonthKey } from '../../../core/time/dayKey';
import { useToday } from '../../../hooks/useToday';
import type { DayKey, MonthKey } from '../../../models/Time';
import { CalendarView } from '../components/CalendarView';
import { HistorySkeleton } from '../components/HistorySkeleton';
import { TimelineView } from '../components/TimelineView';
import { useJournalSummaryQuery } from '../hooks/historyQueries';

const VIEWS = ['calendar', 'timeline'] as const;

/** The selection is in the route's params, so that the month picker can set it. */
type HistoryScreenProps = StaticScreenProps<{ monthKey: MonthKey; dayKey?: DayKey } | undefined>;

export function HistoryScreen({ route: { params } }: HistoryScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { data: summary, error, refetch } = useJournalSummaryQuery();
  const [currentView, setCurrentView] = useState<(typeof VIEWS)[number]>('calendar');

  function renderContent(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!summary) return <HistorySkeleton />;
    if (currentView === 'timeline') return <TimelineView summary={summary} />;
    return (
      <CalendarView
        summary={summary}
        monthKey={params?.monthKey ?? toMonthKey(today.dayKey)}
        dayKey={params?.dayKey}
        onSelect={(monthKey, dayKey) =>
          navigation.dispatch(CommonActions.setParams({ monthKey, dayKey }))
        }
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon="magnify"
              label={t('browse.search.title')}
              onPress={() => navigation.navigate('Search')}
            />
          }
        >
          <View role="radiogroup" style={styles.views}>
            {VIEWS.map((view) => (
              <Chip
                key={view}
                role="radio"
                label={t(`browse.history.${view}`)}
                isSelected={view === currentView}
                onPress={() => setCurrentView(view)}
              />
            ))}
          </View>
        </Header>
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { flexDirection: 'row' },
});
