import fc from 'fast-check';

import type { AffineTransform, VideoLayer } from '../../../src/core/platform/MediaProcessor';
import {
  type Clip,
  createSquopeComposition,
  getDisplaySize,
} from '../../../src/core/squope/geometry';

const IDENTITY = { a: 1, b: 0, c: 0, d: 1, tx: 0, ty: 0 };
const QUARTER_TURN = { a: 0, b: 1, c: -1, d: 0, tx: 720, ty: 0 };
const MIRRORED_QUARTER_TURN = { a: 0, b: 1, c: 1, d: 0, tx: 0, ty: 0 };
const ORIENTATIONS = [1, -1].flatMap((first) =>
  [1, -1].flatMap((second) => [
    { a: first, b: 0, c: 0, d: second },
    { a: 0, b: first, c: second, d: 0 },
  ]),
);

function createClip(fields: Partial<Clip> = {}): Clip {
  return {
    path: '/tmp/clip.mov',
    durationSec: 5,
    naturalSize: { width: 1280, height: 720 },
    preferredTransform: QUARTER_TURN,
    ...fields,
  };
}

function transformPoint({ a, b, c, d, tx, ty }: AffineTransform, x: number, y: number) {
  return { x: a * x + c * y + tx, y: b * x + d * y + ty };
}

function getOutputBounds({ cropRectangle: { x, y, width, height }, transform }: VideoLayer) {
  const first = transformPoint(transform, x, y);
  const second = transformPoint(transform, x + width, y + height);
  return [
    Math.min(first.x, second.x),
    Math.min(first.y, second.y),
    Math.max(first.x, second.x),
    Math.max(first.y, second.y),
  ];
}

describe('createSquopeComposition', () => {
  it.each([
    [1, { width: 720, height: 720 }],
    [2, { width: 1440, height: 720 }],
  ])('renders %i clips at %j', (clipCount, expectedSize) => {
    const clips = Array.from({ length: clipCount }, () => createClip());

    expect(createSquopeComposition(clips).renderSize).toEqual(expectedSize);
  });

  it('crops the central square of the stored frames', () => {
    const [layer] = createSquopeComposition([createClip()]).layers;

    expect(layer!.cropRectangle).toEqual({ x: 280, y: 0, width: 720, height: 720 });
  });

  it.each([
    ['top right', QUARTER_TURN, { x: 720, y: 0 }],
    ['top left', MIRRORED_QUARTER_TURN, { x: 0, y: 0 }],
  ])('moves the first cropped pixel to the %s as the file says', (_, transform, expectedPoint) => {
    const [layer] = createSquopeComposition([createClip({ preferredTransform: transform })]).layers;

    expect(transformPoint(layer!.transform, 280, 0)).toEqual(expectedPoint);
  });

  it('fills each cell exactly for any size, orientation and stored translation', () => {
    const side = fc.integer({ min: 16, max: 4096 });
    const clip = fc
      .tuple(side, side, fc.constantFrom(...ORIENTATIONS), fc.integer(), fc.integer())
      .map(([width, height, orientation, tx, ty]) =>
        createClip({
          naturalSize: { width, height },
          preferredTransform: { ...orientation, tx, ty },
        }),
      );

    fc.assert(
      fc.property(clip, clip, (left, right) => {
        const bounds = createSquopeComposition([left, right]).layers.flatMap(getOutputBounds);
        const expectedBounds = [0, 0, 720, 720, 720, 0, 1440, 720];
        expect(bounds).toEqual(expectedBounds.map((value) => expect.closeTo(value)));
      }),
    );
  });

  it('trims to the shorter clip', () => {
    const clips = [createClip({ durationSec: 5.2 }), createClip({ durationSec: 5.1 })];

    expect(createSquopeComposition(clips).durationSec).toBe(5.1);
  });

  it('trims a recorder’s overrun to 60 seconds', () => {
    expect(createSquopeComposition([createClip({ durationSec: 60.07 })]).durationSec).toBe(60);
  });
});

it.each([
  [IDENTITY, { width: 1280, height: 720 }],
  [QUARTER_TURN, { width: 720, height: 1280 }],
])('getDisplaySize applies the transform %j', (preferredTransform, expectedSize) => {
  expect(getDisplaySize(createClip({ preferredTransform }))).toEqual(expectedSize);
});
