import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableOpacity } from '../../../components/PressableOpacity';
import type { CalendarDay } from '../../../core/browse/calendar';
import { useFormatters } from '../../../hooks/useFormatters';
import type { DayKey } from '../../../models/Time';
import { type ColorRole, radii, useAppTheme } from '../../../theme';

const CELL_HEIGHT = 46;
const CIRCLE_SIZE = 42;
const DOT_SIZE = 5;

interface DayCellProps {
  day: CalendarDay;
  todayKey: DayKey;
  isSelected: boolean;
  /** Whether the streak capsule continues into the cell on that side. */
  joinsPrevious: boolean;
  joinsNext: boolean;
  onSelect: (dayKey: DayKey) => void;
}

function getNumberColor(day: CalendarDay, isSelected: boolean): ColorRole {
  if (isSelected) return 'onPrimary';
  if (day.isInStreak) return 'onPrimaryContainer';
  return day.entryCount > 0 ? 'onSurface' : 'onSurfaceVariant';
}

export function DayCell({
  day,
  todayKey,
  isSelected,
  joinsPrevious,
  joinsNext,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const { dayKey, entryCount, isInStreak } = day;
  const isToday = dayKey === todayKey;
  const hasEntries = entryCount > 0;
  const labelParts = [
    formatDate(dayKey, 'weekdayDayMonth'),
    isToday && t('browse.history.today'),
    t('browse.history.entryCount', { count: entryCount }),
    isInStreak && t('browse.history.inStreak'),
  ];

  return (
    <PressableOpacity
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={dayKey > todayKey && !hasEntries}
      onPress={() => onSelect(dayKey)}
      style={[
        styles.cell,
        isInStreak && { backgroundColor: colors.primaryContainer },
        !joinsPrevious && styles.capsuleStart,
        !joinsNext && styles.capsuleEnd,
      ]}
    >
      <View
        style={[
          styles.circle,
          isToday && { borderColor: colors.primary },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <AppText
          variant={hasEntries ? 'bodyStrong' : 'body'}
          color={getNumberColor(day, isSelected)}
          maxFontSizeMultiplier={1.25}
        >
          {formatDate(dayKey, 'day')}
        </AppText>
        <View
          style={[
            styles.dot,
            hasEntries && { backgroundColor: isSelected ? colors.onPrimary : colors.primary },
          ]}
        />
      </View>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: CELL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  capsuleStart: { borderTopLeftRadius: CELL_HEIGHT / 2, borderBottomLeftRadius: CELL_HEIGHT / 2 },
  capsuleEnd: { borderTopRightRadius: CELL_HEIGHT / 2, borderBottomRightRadius: CELL_HEIGHT / 2 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
});
