import {
  clampZoom,
  getFittedSize,
  MAX_ZOOM_SCALE,
  NO_ZOOM,
  zoomAround,
} from '../../../src/core/photo/zoom';

const VIEWPORT = { width: 400, height: 800 };
const FITTED_SIZE = { width: 400, height: 300 };

it.each([
  [{ width: 2048, height: 1536 }, FITTED_SIZE],
  [
    { width: 200, height: 1600 },
    { width: 100, height: 800 },
  ],
])('fits a photo of %j into the viewport', (photo, expectedSize) => {
  expect(getFittedSize(photo, VIEWPORT)).toEqual(expectedSize);
});

it('keeps the pixel under the fingers in place', () => {
  expect(zoomAround(NO_ZOOM, 3, { x: 100, y: -50 })).toEqual({ scale: 3, x: -200, y: 100 });
});

it.each([
  [0.2, 1],
  [40, MAX_ZOOM_SCALE],
])('limits the factor %d to the scale %d', (factor, expectedScale) => {
  expect(zoomAround(NO_ZOOM, factor, { x: 0, y: 0 }).scale).toBe(expectedScale);
});

it('stops a pan at the edge of the photo', () => {
  expect(clampZoom({ scale: 2, x: 900, y: 0 }, FITTED_SIZE, VIEWPORT).x).toBe(200);
});

it('centers the photo along an axis on which it fits', () => {
  expect(clampZoom({ scale: 2, x: 0, y: 90 }, FITTED_SIZE, VIEWPORT).y).toBe(0);
});
