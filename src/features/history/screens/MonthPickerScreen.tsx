import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { SheetLayout } from '../../../components/SheetLayout';
import { createMonthKey, getYear } from '../../../core/browse/monthKey';
import { toMonthKey } from '../../../core/time/dayKey';
import { useToday } from '../../../hooks/useToday';
import type { MonthKey } from '../../../models/Time';
import { spacing } from '../../../theme';
import { MonthCell } from '../components/MonthCell';
import { useMonthCountsQuery } from '../hooks/historyQueries';

type MonthPickerScreenProps = StaticScreenProps<{ monthKey: MonthKey; latestMonthKey: MonthKey }>;

export function MonthPickerScreen({ route: { params } }: MonthPickerScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [year, setYear] = useState(getYear(params.monthKey));
  const { data: entryCounts, error, refetch } = useMonthCountsQuery(year);
  const monthKeys = Array.from({ length: 12 }, (_, index) => createMonthKey(year, index + 1));
  const showMonth = (monthKey: MonthKey) =>
    navigation.navigate('History', { monthKey }, { pop: true });

  return (
    <SheetLayout>
      <View style={styles.years}>
        <IconButton
          icon="chevron-left"
          label={t('browse.history.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="title" role="heading">
          {year}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('browse.history.nextYear')}
          disabled={year >= getYear(params.latestMonthKey)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <View style={styles.months}>
          {monthKeys.map((monthKey) => (
            <MonthCell
              key={monthKey}
              monthKey={monthKey}
              entryCount={entryCounts?.[monthKey] ?? 0}
              isSelected={monthKey === params.monthKey}
              disabled={monthKey > params.latestMonthKey}
              onPress={() => showMonth(monthKey)}
            />
          ))}
        </View>
      )}
      <View style={styles.actions}>
        <Button
          variant="text"
          color="onSurfaceVariant"
          label={t('ui.cancel')}
          onPress={navigation.goBack}
        />
        <Button
          variant="text"
          label={t('browse.history.goToToday')}
          onPress={() => showMonth(toMonthKey(today.dayKey))}
        />
      </View>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  years: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
