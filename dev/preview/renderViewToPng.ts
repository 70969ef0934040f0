import { domToBlob } from 'modern-screenshot';

import type { PixelSize } from '../../src/components/nativeViews/CaptureView';

/** In react-native-web, a mounted view is its DOM element. */
export async function renderViewToPng(size: PixelSize, view: unknown): Promise<Uint8Array> {
  if (!(view instanceof HTMLElement)) throw new Error(`view must be an element, received ${view}`);
  // The offset size excludes the transform that scales the view down on screen.
  const { offsetWidth: width, offsetHeight: height } = view;
  const blob = await domToBlob(view, { width, height, scale: size.width / width });
  return new Uint8Array(await blob.arrayBuffer());
}
