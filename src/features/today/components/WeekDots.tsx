import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { addDaysToKey, listWeekDayKeys } from '../../../core/time/dayKey';
import { useDayRecordsQuery } from '../../../hooks/journalQueries';
import { useFormatters } from '../../../hooks/useFormatters';
import type { DayRecord } from '../../../models/DayRecord';
import type { DayKey } from '../../../models/Time';
import { spacing, useAppTheme } from '../../../theme';

const DOT_SIZE = 10;

interface WeekDotsProps {
  todayKey: DayKey;
}

function getDayStatus(dayKey: DayKey, todayKey: DayKey, dayRecords: DayRecord[] | undefined) {
  if (dayRecords === undefined || dayKey > todayKey) return 'unknown';
  const qualifies = dayRecords.some((day) => day.dayKey === dayKey && day.qualifies);
  return qualifies ? 'written' : 'notWritten';
}

export function WeekDots({ todayKey }: WeekDotsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { firstWeekday, formatDate } = useFormatters();
  const { data: dayRecords } = useDayRecordsQuery(addDaysToKey(todayKey, -6), todayKey);
  const dotStyles = {
    written: { backgroundColor: colors.primary, borderColor: colors.primary },
    notWritten: { borderColor: colors.outline },
    unknown: { borderColor: colors.outlineVariant },
  };

  return (
    <View style={styles.week}>
      {listWeekDayKeys(todayKey, firstWeekday).map((dayKey) => {
        const status = getDayStatus(dayKey, todayKey, dayRecords);
        return (
          <View
            key={dayKey}
            accessible
            role="img"
            aria-label={t(`journal.today.dayStatus.${status}`, {
              date: formatDate(dayKey, 'weekday'),
            })}
            style={styles.day}
          >
            <AppText
              variant="overline"
              color={dayKey === todayKey ? 'onSurface' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={1.5}
              style={styles.letter}
            >
              {formatDate(dayKey, 'narrowWeekday')}
            </AppText>
            <View style={[styles.dot, dotStyles[status]]} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'center', marginBottom: spacing.xs },
  day: { width: 32, alignItems: 'center', gap: spacing.xs },
  letter: { letterSpacing: 0 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: 1 },
});
