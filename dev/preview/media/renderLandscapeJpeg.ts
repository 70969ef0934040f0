import type { Size } from '../../../src/core/platform/MediaProcessor';
import { createCanvasContext, encodeCanvasAsJpeg } from './canvas';
import { drawLandscape, type LandscapeName } from './landscape';

export function renderLandscapeJpeg(name: LandscapeName, size: Size): Promise<Uint8Array> {
  const context = createCanvasContext(size);
  drawLandscape(context, size, name);
  return encodeCanvasAsJpeg(context.canvas);
}
