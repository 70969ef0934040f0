import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardContent } from '../../../../core/cards/cardContent';
import { getTextAmount } from '../../../../core/cards/cardText';
import { useFormatters } from '../../../../hooks/useFormatters';
import { CARD_COLORS } from './cardColors';
import { CardFrame, CONTENT_HEIGHT, CONTENT_WIDTH } from './CardFrame';
import { CardLabel } from './CardLabel';
import { CardVisualView } from './CardVisualView';
import { FittedText } from './FittedText';

const COLORS = CARD_COLORS.paper;
const GAP = 28;
const RULE_HEIGHT = 40;
const VISUAL_HEIGHTS = { none: 540, short: 330, medium: 240, long: 230 };

interface PaperCardProps {
  content: CardContent;
}

export function PaperCard({ content: { runs, dayKey, visual } }: PaperCardProps): ReactElement {
  const { formatDate } = useFormatters();
  const visualHeight = VISUAL_HEIGHTS[getTextAmount(runs)];
  const textHeight = CONTENT_HEIGHT - (RULE_HEIGHT + GAP) - (visual ? visualHeight + GAP : 0);

  return (
    <View style={styles.background}>
      <CardFrame wordmarkColor={COLORS.label} contentStyle={styles.content}>
        <View style={[styles.rule, dayKey ? styles.dateRule : styles.shortRule]}>
          {dayKey && (
            <CardLabel color={COLORS.accent}>{formatDate(dayKey, 'weekdayDayMonthYear')}</CardLabel>
          )}
        </View>
        {runs.length > 0 && (
          <FittedText
            runs={runs}
            cardStyle="paper"
            box={{ width: CONTENT_WIDTH, height: textHeight }}
          />
        )}
        {visual && (
          <CardVisualView
            visual={visual}
            box={{ width: CONTENT_WIDTH, height: visualHeight }}
            photoCornerRatio={0.02}
            colors={COLORS}
          />
        )}
      </CardFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: COLORS.background },
  content: { gap: GAP },
  rule: { height: RULE_HEIGHT },
  dateRule: { width: CONTENT_WIDTH, borderBottomWidth: 1.5, borderColor: COLORS.rule },
  shortRule: { width: 56, borderBottomWidth: 3, borderColor: COLORS.accent },
});
