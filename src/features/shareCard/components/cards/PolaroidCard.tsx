import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { type CardContent, isPicture } from '../../../../core/cards/cardContent';
import { getTextAmount } from '../../../../core/cards/cardText';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useNativeViews } from '../../../../hooks/useNativeViews';
import { fontFamilies, gradients } from '../../../../theme';
import { CardArtwork } from './CardArtwork';
import { CARD_COLORS } from './cardColors';
import { CardFrame, CONTENT_WIDTH } from './CardFrame';
import { CardImage } from './CardImage';
import { FittedText } from './FittedText';

const COLORS = CARD_COLORS.polaroid;
/** Leaves room for the tilt and the tape. */
const MAX_PRINT_HEIGHT = 616;
const BORDER = 22;
const GAP = 14;
const DATE_HEIGHT = 34;
const WINDOW_WIDTH = CONTENT_WIDTH - 2 * BORDER;
const WINDOW_HEIGHTS = { none: WINDOW_WIDTH, short: WINDOW_WIDTH, medium: 380, long: 250 };
const ARTWORK_BOX = { width: WINDOW_WIDTH - 64, height: WINDOW_WIDTH };
const TEXT_WIDTH = WINDOW_WIDTH - 12;

interface PolaroidCardProps {
  content: CardContent;
}

/** An instant print with a caption. Without a visual it is a taped note. */
export function PolaroidCard({
  content: { runs, dayKey, visual },
}: PolaroidCardProps): ReactElement {
  const { LinearGradient } = useNativeViews();
  const { formatDate } = useFormatters();
  const windowBox = { width: WINDOW_WIDTH, height: WINDOW_HEIGHTS[getTextAmount(runs)] };
  const captionHeight = MAX_PRINT_HEIGHT - 2 * BORDER - (visual ? windowBox.height : BORDER) - GAP;
  const textBox = { width: TEXT_WIDTH, height: captionHeight - (dayKey ? DATE_HEIGHT : 0) };

  return (
    <View style={styles.background}>
      <CardFrame wordmarkColor={COLORS.label}>
        <View style={[styles.print, !visual && styles.note]}>
          {visual === null ? (
            <View style={styles.tape} />
          ) : isPicture(visual) ? (
            <CardImage picture={visual} box={windowBox} cornerRatio={0} />
          ) : (
            <LinearGradient colors={gradients.night} style={[styles.window, windowBox]}>
              <CardArtwork visual={visual} box={ARTWORK_BOX} colors={CARD_COLORS.polaroidWindow} />
            </LinearGradient>
          )}
          <View style={styles.caption}>
            <View style={styles.text}>
              {runs.length > 0 && <FittedText runs={runs} cardStyle="polaroid" box={textBox} />}
            </View>
            {dayKey && (
              <Text allowFontScaling={false} style={styles.date}>
                {formatDate(dayKey, 'shortDayMonthYear')}
              </Text>
            )}
          </View>
        </View>
      </CardFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: COLORS.background },
  print: {
    width: CONTENT_WIDTH,
    alignItems: 'center',
    padding: BORDER,
    gap: GAP,
    backgroundColor: COLORS.print,
    boxShadow: `0 16px 36px ${COLORS.shadow}`,
    transform: [{ rotate: '-2.4deg' }],
  },
  note: { minHeight: CONTENT_WIDTH, paddingTop: 2 * BORDER },
  tape: {
    position: 'absolute',
    top: -16,
    width: 140,
    height: 38,
    backgroundColor: COLORS.tape,
    transform: [{ rotate: '4deg' }],
  },
  window: { alignItems: 'center' },
  caption: { width: TEXT_WIDTH, minHeight: 70, flexGrow: 1 },
  text: { flexGrow: 1, justifyContent: 'center' },
  date: {
    fontFamily: fontFamilies.handwriting,
    fontWeight: '500',
    fontSize: 27,
    lineHeight: DATE_HEIGHT,
    textAlign: 'right',
    color: COLORS.accent,
  },
});
