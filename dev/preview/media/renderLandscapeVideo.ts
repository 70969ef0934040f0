import { SECOND_MS } from '../../../src/models/Time';
import { createSampleAudio } from '../../sampleAudio';
import { drawLandscape, type LandscapeName } from './landscape';
import { decodeAudio, encodeMp4 } from './mp4';

const SIDE_PX = 480;
const LONG_SIDE_PX = 640;
/** decodeAudioData rejects a file without samples. */
const MIN_AUDIO_DURATION_MS = 100;

/**
 * Renders an MP4 with sound as an iPhone held upright would: landscape frames with a quarter turn,
 * which the export has to undo and crop.
 */
export async function renderLandscapeVideo(
  name: LandscapeName,
  durationSec: number,
): Promise<Uint8Array> {
  const audioDurationMs = Math.max(durationSec * SECOND_MS, MIN_AUDIO_DURATION_MS);
  return encodeMp4({
    size: { width: LONG_SIDE_PX, height: SIDE_PX },
    rotation: 90,
    durationSec,
    audio: await decodeAudio(createSampleAudio(audioDurationMs)),
    drawFrame(context, timeSec) {
      context.setTransform(0, -1, 1, 0, (LONG_SIDE_PX - SIDE_PX) / 2, SIDE_PX);
      drawLandscape(context, { width: SIDE_PX, height: SIDE_PX }, name, timeSec);
    },
  });
}
