import type { Size, VideoComposition, VideoInfo, VideoLayer } from '../platform/MediaProcessor';

const SQUOPE_SIDE_PX = 720;

export const MAX_SQUOPE_DURATION_SEC = 60;

export interface Clip extends VideoInfo {
  path: string;
}

/** The size of the frames after `preferredTransform`. */
export function getDisplaySize({ naturalSize, preferredTransform }: VideoInfo): Size {
  const { width, height } = naturalSize;
  const { a, b, c, d } = preferredTransform;
  return {
    width: Math.round(Math.abs(a * width) + Math.abs(c * height)),
    height: Math.round(Math.abs(b * width) + Math.abs(d * height)),
  };
}

/**
 * Maps the central square of `clip`, upright, onto the cell at `cellIndex`. The translation is
 * derived from the two centers, because files disagree on the one in `preferredTransform`.
 */
function createLayer(clip: Clip, cellIndex: number): VideoLayer {
  const { width, height } = clip.naturalSize;
  const cropSide = Math.min(width, height);
  const scale = SQUOPE_SIDE_PX / cropSide;
  const a = clip.preferredTransform.a * scale;
  const b = clip.preferredTransform.b * scale;
  const c = clip.preferredTransform.c * scale;
  const d = clip.preferredTransform.d * scale;
  return {
    sourcePath: clip.path,
    cropRectangle: {
      x: (width - cropSide) / 2,
      y: (height - cropSide) / 2,
      width: cropSide,
      height: cropSide,
    },
    transform: {
      a,
      b,
      c,
      d,
      tx: (cellIndex + 0.5) * SQUOPE_SIDE_PX - (a * width + c * height) / 2,
      ty: 0.5 * SQUOPE_SIDE_PX - (b * width + d * height) / 2,
    },
  };
}

/** Lays out one square cell per clip from left to right, trimmed to the shortest clip. */
export function createSquopeComposition(clips: Clip[]): VideoComposition {
  return {
    renderSize: { width: clips.length * SQUOPE_SIDE_PX, height: SQUOPE_SIDE_PX },
    durationSec: Math.min(MAX_SQUOPE_DURATION_SEC, ...clips.map((clip) => clip.durationSec)),
    layers: clips.map(createLayer),
  };
}
