import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { CARD_SIZE } from '../../../core/cards/cardGeometry';
import { spacing, useAppTheme } from '../../../theme';

const UNSELECTED_SHRINK = 0.11;

interface CardSlideProps {
  index: number;
  /** The fractional index at the center of the carousel. */
  position: SharedValue<number>;
  stride: number;
  scale: number;
  isSelected: boolean;
  children: ReactNode;
}

export function CardSlide({
  index,
  position,
  stride,
  scale,
  isSelected,
  children,
}: CardSlideProps): ReactElement {
  const { colors } = useAppTheme();
  const slideStyle = useAnimatedStyle(() => {
    const offset = index - position.get();
    return {
      transform: [
        { translateX: offset * stride },
        { scale: 1 - UNSELECTED_SHRINK * Math.min(1, Math.abs(offset)) },
      ],
    };
  });
  const size = { width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale };

  return (
    <Animated.View aria-hidden={!isSelected} style={[styles.slide, size, slideStyle]}>
      <View style={styles.clip}>
        <View style={[styles.card, { transform: [{ scale }] }]}>{children}</View>
      </View>
      <View style={[styles.outline, { borderColor: colors.outlineVariant }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slide: {
    position: 'absolute',
    borderRadius: spacing.lg,
    boxShadow: '0 8px 20px #0000001F',
    pointerEvents: 'none',
  },
  clip: { flex: 1, borderRadius: spacing.lg, overflow: 'hidden' },
  card: { position: 'absolute', ...CARD_SIZE, transformOrigin: 'top left' },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: spacing.lg,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
