import type { ReactElement } from 'react';

import { type CardVisual, isPicture } from '../../../../core/cards/cardContent';
import type { CardBox } from '../../../../core/cards/cardGeometry';
import { type ArtworkColors, CardArtwork } from './CardArtwork';
import { CardImage } from './CardImage';

const SQUOPE_CORNER_RATIO = 0.25;

interface CardVisualViewProps {
  visual: CardVisual;
  box: CardBox;
  photoCornerRatio: number;
  colors: ArtworkColors;
}

export function CardVisualView({
  visual,
  box,
  photoCornerRatio,
  colors,
}: CardVisualViewProps): ReactElement {
  if (!isPicture(visual)) {
    return <CardArtwork visual={visual} box={box} colors={colors} />;
  }
  const cornerRatio = visual.kind === 'squope' ? SQUOPE_CORNER_RATIO : photoCornerRatio;
  return <CardImage picture={visual} box={box} cornerRatio={cornerRatio} />;
}
