import type { CameraPosition } from '../../../src/core/platform/Camera';
import { LANDSCAPE_NAMES, type LandscapeName } from './landscape';
import { renderLandscapeJpeg } from './renderLandscapeJpeg';
import { renderLandscapeVideo } from './renderLandscapeVideo';

export const CAMERA_LANDSCAPES: Record<CameraPosition, LandscapeName> = {
  front: 'morning',
  back: 'dusk',
};

export function renderSampleClip(
  position: CameraPosition,
  durationSec: number,
): Promise<Uint8Array> {
  return renderLandscapeVideo(CAMERA_LANDSCAPES[position], durationSec);
}

/** Larger than a stored photo. Every third one is in portrait orientation. */
export function renderSamplePhoto(photoIndex: number): Promise<Uint8Array> {
  const name = LANDSCAPE_NAMES[photoIndex % LANDSCAPE_NAMES.length] ?? 'dusk';
  const size = photoIndex % 3 === 2 ? { width: 1800, height: 2400 } : { width: 2400, height: 1800 };
  return renderLandscapeJpeg(name, size);
}
