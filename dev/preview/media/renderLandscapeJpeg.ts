import type { Size } from '../../../src/core/platform/MediaProcessor';
import { createCanvasContext, encodeCanvasAsJpeg } from './canvas';
import { drawLandscape, type LandscapeName } from './landscape';

/** `variation` shifts the ridges and the sun, so that two photos of one landscape differ. */
export function renderLandscapeJpeg(
  name: LandscapeName,
  size: Size,
  variation = 0,
): Promise<Uint8Array> {
  const context = createCanvasContext(size);
  drawLandscape(context, size, name, variation);
  return encodeCanvasAsJpeg(context.canvas);
}
