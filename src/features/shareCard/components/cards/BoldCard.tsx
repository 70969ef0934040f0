import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { CardContent } from '../../../../core/cards/cardContent';
import { getTextAmount } from '../../../../core/cards/cardText';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useNativeViews } from '../../../../hooks/useNativeViews';
import { fontFamilies, gradients } from '../../../../theme';
import { CARD_COLORS } from './cardColors';
import { CardFrame, CONTENT_HEIGHT, CONTENT_WIDTH } from './CardFrame';
import { CardVisualView } from './CardVisualView';
import { FittedText } from './FittedText';

const COLORS = CARD_COLORS.bold;
const GAP = 26;
const DATE_HEIGHT = 50;
/** With text, the visual shares a row with the date. */
const VISUAL_BOXES = {
  none: { width: CONTENT_WIDTH, height: CONTENT_HEIGHT - DATE_HEIGHT - GAP },
  short: { width: 250, height: 250 },
  medium: { width: 200, height: 170 },
  long: { width: 200, height: 150 },
};

interface BoldCardProps {
  content: CardContent;
}

export function BoldCard({ content: { runs, dayKey, visual } }: BoldCardProps): ReactElement {
  const { LinearGradient } = useNativeViews();
  const { formatDate } = useFormatters();
  const hasText = runs.length > 0;
  const visualBox = VISUAL_BOXES[getTextAmount(runs)];
  const headerHeight = Math.max(visual ? visualBox.height : 0, dayKey ? DATE_HEIGHT : 0);

  return (
    <LinearGradient colors={gradients.bold} angleDegrees={160} style={styles.background}>
      <CardFrame wordmarkColor={COLORS.label} contentStyle={hasText && styles.textContent}>
        <View style={hasText ? styles.headerRow : styles.headerColumn}>
          {dayKey && (
            <View style={styles.date}>
              <Text allowFontScaling={false} style={styles.dateText}>
                {formatDate(dayKey, 'shortDayMonthYear')}
              </Text>
            </View>
          )}
          {visual && (
            <CardVisualView visual={visual} box={visualBox} photoCornerRatio={0} colors={COLORS} />
          )}
        </View>
        {hasText && (
          <FittedText
            runs={runs}
            cardStyle="bold"
            box={{ width: CONTENT_WIDTH, height: CONTENT_HEIGHT - headerHeight - GAP }}
          />
        )}
      </CardFrame>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  textContent: { justifyContent: 'flex-end', gap: GAP },
  headerRow: {
    width: CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  headerColumn: { alignItems: 'flex-start', gap: GAP },
  date: {
    height: DATE_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 14,
    backgroundColor: COLORS.text,
  },
  dateText: {
    fontFamily: fontFamilies.display,
    fontSize: 25,
    textTransform: 'uppercase',
    color: COLORS.date,
  },
});
