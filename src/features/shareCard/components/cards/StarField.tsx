import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { CARD_SIZE } from '../../../../core/cards/cardGeometry';
import { CARD_COLORS } from './cardColors';

const STAR_COUNT = 70;
const FIELD_HEIGHT = 360;
/** Below this offset the stars keep to the side margins, where they cannot read as punctuation. */
const OPEN_SKY_HEIGHT = 125;
const SIDE_MARGIN = 42;

/** A fixed value in 0..1 for each seed, so that every card has the same sky. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

const STARS = Array.from({ length: STAR_COUNT }, (_, index) => {
  const depth = getNoise(3 * index + 1) ** 1.6;
  return {
    cx: getNoise(3 * index + 2) * CARD_SIZE.width,
    cy: depth * FIELD_HEIGHT,
    r: 0.5 + getNoise(3 * index + 3) ** 3 * 1.3,
    opacity: 0.85 - 0.6 * depth,
  };
}).filter(({ cx, cy }) => cy < OPEN_SKY_HEIGHT || Math.min(cx, CARD_SIZE.width - cx) < SIDE_MARGIN);

export function StarField(): ReactElement {
  return (
    <Svg width={CARD_SIZE.width} height={FIELD_HEIGHT} style={styles.field} aria-hidden>
      {STARS.map((star, index) => (
        <Circle key={index} {...star} fill={CARD_COLORS.night.star} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  field: { position: 'absolute' },
});
