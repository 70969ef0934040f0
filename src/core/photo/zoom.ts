import type { Size } from '../platform/MediaProcessor';

export const MAX_ZOOM_SCALE = 5;

/** Relative to the center of the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** The photo is scaled about its center, which is then moved to (x, y). */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** The size at which all of `photo` fits in `viewport`. */
export function getFittedSize(photo: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - viewportLength) / 2);
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Centers the photo along an axis on which it fits, and otherwise keeps its edges off screen. */
export function clampZoom({ scale, x, y }: Zoom, fittedSize: Size, viewport: Size): Zoom {
  'worklet';
  return {
    scale,
    x: clampOffset(x, fittedSize.width * scale, viewport.width),
    y: clampOffset(y, fittedSize.height * scale, viewport.height),
  };
}

/** Multiplies the scale by `factor`, within its limits, keeping the pixel at `focus` in place. */
export function zoomAround(zoom: Zoom, factor: number, focus: Point): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_ZOOM_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x + (zoom.x - focus.x) * ratio,
    y: focus.y + (zoom.y - focus.y) * ratio,
  };
}
