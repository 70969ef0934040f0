import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CARD_SIZE, STORIES_INSET } from '../../../../core/cards/cardGeometry';
import { CardLabel } from './CardLabel';

const SIDE_MARGIN = 50;
const TOP_MARGIN = 10;
const WORDMARK_HEIGHT = 56;

/** The room that a style has for its date, text and visual. */
export const CONTENT_WIDTH = CARD_SIZE.width - 2 * SIDE_MARGIN;
export const CONTENT_HEIGHT = CARD_SIZE.height - 2 * STORIES_INSET - TOP_MARGIN - WORDMARK_HEIGHT;

interface CardFrameProps {
  wordmarkColor: string;
  isCentered?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the content and the wordmark clear of the areas that Stories covers. */
export function CardFrame({
  wordmarkColor,
  isCentered = false,
  contentStyle,
  children,
}: CardFrameProps): ReactElement {
  const { t } = useTranslation();
  const alignItems = isCentered ? 'center' : 'flex-start';
  return (
    <View style={styles.frame}>
      <View style={[styles.content, { alignItems }, contentStyle]}>{children}</View>
      <View style={[styles.wordmark, { alignItems }]}>
        <CardLabel color={wordmarkColor}>{t('cards.wordmark')}</CardLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: STORIES_INSET + TOP_MARGIN, paddingHorizontal: SIDE_MARGIN },
  content: { height: CONTENT_HEIGHT, justifyContent: 'center' },
  wordmark: { height: WORDMARK_HEIGHT, justifyContent: 'flex-end' },
});
