import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { CARD_SIZE } from '../../../core/cards/cardGeometry';
import { CARD_STYLES, type CardStyle } from '../../../models/Settings';
import { layout, spacing } from '../../../theme';
import { useCarouselGesture } from '../hooks/useCarouselGesture';
import { CardSlide } from './CardSlide';

const MIN_CAROUSEL_HEIGHT = 260;

/** Leaves the neighboring cards in view on a tall phone. */
const MAX_WIDTH_RATIO = 0.72;

interface CardCarouselProps {
  selectedStyle: CardStyle;
  disabled: boolean;
  onSelect: (cardStyle: CardStyle) => void;
  renderCard: (cardStyle: CardStyle) => ReactNode;
  /** Floats over the bottom of the selected card, which every style leaves blank. */
  notice: ReactNode;
}

export function CardCarousel({
  selectedStyle,
  disabled,
  onSelect,
  renderCard,
  notice,
}: CardCarouselProps): ReactElement {
  const [size, setSize] = useState({ width: CARD_SIZE.width, height: MIN_CAROUSEL_HEIGHT });
  const scale = Math.min(
    size.height / CARD_SIZE.height,
    (size.width * MAX_WIDTH_RATIO) / CARD_SIZE.width,
  );
  const stride = CARD_SIZE.width * scale + spacing.xs;
  const { gesture, position } = useCarouselGesture({
    selectedIndex: CARD_STYLES.indexOf(selectedStyle),
    slideCount: CARD_STYLES.length,
    stride,
    centerX: size.width / 2,
    isEnabled: !disabled,
    onSelect: (index) => onSelect(CARD_STYLES[index] ?? selectedStyle),
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.carousel}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {CARD_STYLES.map((cardStyle, index) => (
          <CardSlide
            key={cardStyle}
            index={index}
            position={position}
            stride={stride}
            scale={scale}
            isSelected={cardStyle === selectedStyle}
          >
            {renderCard(cardStyle)}
          </CardSlide>
        ))}
        <View style={[styles.notice, { height: CARD_SIZE.height * scale }]}>{notice}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  carousel: {
    flexGrow: 1,
    minHeight: MIN_CAROUSEL_HEIGHT,
    marginHorizontal: -layout.screenMargin,
    alignItems: 'center',
    justifyContent: 'center',
  },
  notice: { position: 'absolute', justifyContent: 'flex-end', paddingBottom: spacing.sm },
});
