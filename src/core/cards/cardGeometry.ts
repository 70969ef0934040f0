import type { CardPicture } from './cardContent';

export interface CardBox {
  width: number;
  height: number;
}

export const CARD_PIXEL_SIZE: CardBox = { width: 1080, height: 1920 };

/**
 * The layout size in points. iOS rasterizes text at the screen scale before a capture resizes it,
 * so half the pixel size is the smallest layout that stays sharp on a 2x screen.
 */
export const CARD_SIZE: CardBox = { width: 540, height: 960 };

/** Stories covers 250 px at the top and at the bottom. */
export const STORIES_INSET = 125;

/** How far a photo's aspect ratio can change to fill its box. A Squope is never cropped. */
const MAX_CROP_FACTORS = { photo: 1.45, squope: 1 };

export function getPictureSize({ kind, aspectRatio }: CardPicture, box: CardBox): CardBox {
  const cropFactor = MAX_CROP_FACTORS[kind];
  return {
    width: Math.min(box.width, Math.round(box.height * aspectRatio * cropFactor)),
    height: Math.min(box.height, Math.round((box.width / aspectRatio) * cropFactor)),
  };
}
