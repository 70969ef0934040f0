import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { type CalendarDay, listMonthWeeks } from '../../../core/browse/calendar';
import { listWeekDayKeys } from '../../../core/time/dayKey';
import { useFormatters } from '../../../hooks/useFormatters';
import type { DayKey, MonthKey } from '../../../models/Time';
import { spacing } from '../../../theme';
import { useMonthSwipe } from '../hooks/useMonthSwipe';
import { DayCell } from './DayCell';

interface MonthGridProps {
  monthKey: MonthKey;
  /** Empty while the month loads. */
  days: CalendarDay[];
  todayKey: DayKey;
  selectedDayKey: DayKey | undefined;
  hasNextMonth: boolean;
  onSelectDay: (dayKey: DayKey) => void;
  onStep: (monthCount: number) => void;
}

export function MonthGrid({
  monthKey,
  days,
  todayKey,
  selectedDayKey,
  hasNextMonth,
  onSelectDay,
  onStep,
}: MonthGridProps): ReactElement {
  const { firstWeekday, formatDate } = useFormatters();
  const { gesture, animatedStyle } = useMonthSwipe(hasNextMonth, onStep);
  const findDay = (dayKey?: DayKey | null) => days.find((day) => day.dayKey === dayKey);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <View style={styles.row} aria-hidden>
          {listWeekDayKeys(todayKey, firstWeekday).map((dayKey) => (
            <AppText
              key={dayKey}
              variant="overline"
              color="onSurfaceVariant"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.column}
            >
              {formatDate(dayKey, 'narrowWeekday')}
            </AppText>
          ))}
        </View>
        <Animated.View role="radiogroup" style={[styles.weeks, animatedStyle]}>
          {listMonthWeeks(monthKey, firstWeekday).map((week, weekIndex) => (
            <View key={weekIndex} style={styles.row}>
              {week.map((dayKey, index) =>
                dayKey ? (
                  <DayCell
                    key={dayKey}
                    day={findDay(dayKey) ?? { dayKey, entryCount: 0, isInStreak: false }}
                    todayKey={todayKey}
                    isSelected={dayKey === selectedDayKey}
                    joinsPrevious={findDay(week[index - 1])?.isInStreak ?? false}
                    joinsNext={findDay(week[index + 1])?.isInStreak ?? false}
                    onSelect={onSelectDay}
                  />
                ) : (
                  <View key={index} style={styles.column} />
                ),
              )}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  weeks: { marginTop: spacing.md, gap: spacing.xs },
});
