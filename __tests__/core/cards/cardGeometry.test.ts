import { getPictureSize } from '../../../src/core/cards/cardGeometry';

const BOX = { width: 400, height: 400 };

it('crops a 4:3 photo to fill a square', () => {
  expect(getPictureSize({ kind: 'photo', uri: '', aspectRatio: 4 / 3 }, BOX)).toEqual(BOX);
});

it('shows a panorama as a strip instead of cropping most of it', () => {
  const size = getPictureSize({ kind: 'photo', uri: '', aspectRatio: 5 }, BOX);

  expect(size).toEqual({ width: 400, height: 116 });
});

it('shows both halves of a Split Squope whole', () => {
  const size = getPictureSize({ kind: 'squope', uri: '', aspectRatio: 2 }, BOX);

  expect(size).toEqual({ width: 400, height: 200 });
});
