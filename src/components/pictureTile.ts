import type { ViewStyle } from 'react-native';

import type { Attachment } from '../models/Attachment';

export interface PictureTileProps {
  attachment: Attachment;
  /** A 'row' tile is not interactive, and a 'detail' tile fills its parent's width. */
  variant: 'row' | 'composer' | 'detail';
  /** Overrides the side of a 'row' or 'composer' tile, in points. */
  side?: number;
}

export const TILE_SIDES = { row: 72, composer: 104 } as const;

/** A panorama or a long screenshot is cropped, so that it stays visible and leaves room for text. */
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;

export function getTileSize({ attachment, variant, side }: PictureTileProps): ViewStyle {
  if (variant !== 'detail') {
    const tileSide = side ?? TILE_SIDES[variant];
    return { width: tileSide, height: tileSide };
  }
  const aspectRatio = attachment.width / attachment.height || 1;
  return {
    width: '100%',
    aspectRatio: Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO),
  };
}
