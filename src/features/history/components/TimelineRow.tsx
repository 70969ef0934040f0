import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import type { TimelineItem } from '../../../core/browse/timeline';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing, useAppTheme } from '../../../theme';

const GUTTER_WIDTH = 40;
/** Exceeds any row, which clips it. iOS keeps the path of a '100%' line when a row is recycled. */
const RAIL_LENGTH = 2000;

interface TimelineRowProps {
  item: TimelineItem;
  children: ReactNode;
}

export function TimelineRow({ item, children }: TimelineRowProps): ReactElement {
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const { dayKey } = item.entry;

  return (
    <View>
      {item.isFirstOfMonth && (
        <AppText variant="sectionTitle" role="heading" style={styles.month}>
          {formatDate(dayKey, 'monthYear')}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.gutter}>
          {item.isFirstOfDay && (
            <View
              accessible
              role="heading"
              aria-label={formatDate(dayKey, 'weekdayDayMonthYear')}
              style={styles.date}
            >
              <AppText variant="sectionTitle" maxFontSizeMultiplier={1.3}>
                {formatDate(dayKey, 'day')}
              </AppText>
              <AppText variant="overline" color="onSurfaceVariant" maxFontSizeMultiplier={1.1}>
                {formatDate(dayKey, 'shortWeekday')}
              </AppText>
            </View>
          )}
          {item.rail !== 'none' && (
            <View style={styles.rail} aria-hidden>
              <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
                <Line
                  x1="50%"
                  x2="50%"
                  y1="0"
                  y2={RAIL_LENGTH}
                  stroke={colors.outline}
                  strokeOpacity={0.5}
                  strokeWidth={1.5}
                  strokeDasharray={item.rail === 'dashed' ? [3, 6] : undefined}
                />
              </Svg>
            </View>
          )}
        </View>
        <View style={styles.entry}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm, marginLeft: -spacing.xs },
  gutter: { width: GUTTER_WIDTH },
  date: { alignItems: 'center', paddingVertical: spacing.sm },
  rail: { flex: 1 },
  entry: { flex: 1, paddingBottom: spacing.md },
});
