import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { CardContent } from '../../../../core/cards/cardContent';
import { getTextAmount } from '../../../../core/cards/cardText';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useNativeViews } from '../../../../hooks/useNativeViews';
import { gradients } from '../../../../theme';
import { CARD_COLORS } from './cardColors';
import { CardFrame, CONTENT_HEIGHT, CONTENT_WIDTH } from './CardFrame';
import { CardLabel, LABEL_HEIGHT } from './CardLabel';
import { CardVisualView } from './CardVisualView';
import { FittedText } from './FittedText';
import { StarField } from './StarField';

const COLORS = CARD_COLORS.night;
const GAP = 34;
const MOON_SIZE = 48;
const MOON_PATH = 'M21 12.8A9 9 0 1 1 11.2 3a7 7 0 0 0 9.8 9.8z';
const VISUAL_SIZES = { none: CONTENT_WIDTH, short: 300, medium: 220, long: 170 };

interface NightCardProps {
  content: CardContent;
}

export function NightCard({ content: { runs, dayKey, visual } }: NightCardProps): ReactElement {
  const { LinearGradient } = useNativeViews();
  const { formatDate } = useFormatters();
  const visualSize = visual ? VISUAL_SIZES[getTextAmount(runs)] : MOON_SIZE;
  const textHeight = CONTENT_HEIGHT - (visualSize + GAP) - (dayKey ? LABEL_HEIGHT + GAP : 0);

  return (
    <LinearGradient colors={gradients.night} locations={[0, 0.62, 1]} style={styles.background}>
      <StarField />
      <CardFrame wordmarkColor={COLORS.wordmark} isCentered contentStyle={styles.content}>
        {visual ? (
          <CardVisualView
            visual={visual}
            box={{
              width: visual.kind === 'squope' ? CONTENT_WIDTH : visualSize,
              height: visualSize,
            }}
            photoCornerRatio={0.5}
            colors={COLORS}
          />
        ) : (
          <Svg width={MOON_SIZE} height={MOON_SIZE} viewBox="0 0 24 24" aria-hidden>
            <Path d={MOON_PATH} fill={COLORS.accent} />
          </Svg>
        )}
        {runs.length > 0 && (
          <FittedText
            runs={runs}
            cardStyle="night"
            box={{ width: CONTENT_WIDTH, height: textHeight }}
          />
        )}
        {dayKey && <CardLabel color={COLORS.label}>{formatDate(dayKey, 'dayMonthYear')}</CardLabel>}
      </CardFrame>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  content: { gap: GAP },
});
