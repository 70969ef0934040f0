import { createTemporaryPath } from '../../src/core/media/mediaProcessing';
import { storePhoto } from '../../src/core/photo/storePhoto';
import type { Services } from '../../src/core/services';
import { storeVideo } from '../../src/core/squope/storeVideo';
import { convertLevelToPeak, MAX_PEAK_COUNT } from '../../src/core/voice/peaks';
import type { Attachment } from '../../src/models/Attachment';
import { SECOND_MS } from '../../src/models/Time';
import type { DevFileStore } from '../fakeFileStore';
import { createCanvasContext } from '../preview/media/canvas';
import { drawLandscape, type LandscapeName } from '../preview/media/landscape';
import { decodeAudio, encodeMp4 } from '../preview/media/mp4';
import { renderLandscapeJpeg } from '../preview/media/renderLandscapeJpeg';
import { createSampleAudio, getSampleAmplitude } from '../sampleAudio';
import type { SampleEntry } from './SampleEntry';

const PHOTO_SIZE = { width: 1080, height: 810 };
const SQUOPE_CELL_SIZE = { width: 480, height: 480 };
const SQUOPE_DURATION_SEC = 3;

type StoredMedia = Omit<Attachment, 'id' | 'entryId'>;

async function renderSquope(names: LandscapeName[]): Promise<Uint8Array> {
  const { width, height } = SQUOPE_CELL_SIZE;
  const cellContext = createCanvasContext(SQUOPE_CELL_SIZE);
  return encodeMp4({
    size: { width: width * names.length, height },
    durationSec: SQUOPE_DURATION_SEC,
    audio: await decodeAudio(createSampleAudio(SQUOPE_DURATION_SEC * SECOND_MS)),
    drawFrame(context, timeSec) {
      names.forEach((name, index) => {
        drawLandscape(cellContext, SQUOPE_CELL_SIZE, name, timeSec);
        context.drawImage(cellContext.canvas, index * width, 0);
      });
    },
  });
}

function describeVoiceNote(localPath: string, durationSec: number): StoredMedia {
  const waveform = Array.from({ length: MAX_PEAK_COUNT }, (_, index) => {
    const amplitude = getSampleAmplitude((index / MAX_PEAK_COUNT) * durationSec * SECOND_MS);
    return convertLevelToPeak(20 * Math.log10(amplitude));
  });
  return {
    kind: 'voice',
    localPath,
    thumbnailPath: null,
    durationSec,
    waveform,
    split: false,
    width: 0,
    height: 0,
  };
}

/** Draws and synthesizes the sample's media, and moves it into the media directory. */
export async function storeSampleMedia(
  services: Services,
  fileStore: DevFileStore,
  { photos = [], squope, voiceSec, daysAgo }: SampleEntry,
): Promise<StoredMedia[]> {
  async function writeTemporaryFile(bytes: Uint8Array, extension: string): Promise<string> {
    const path = createTemporaryPath(fileStore, extension);
    await fileStore.writeBytes(path, bytes);
    return path;
  }

  const storedMedia: StoredMedia[] = [];
  for (const name of photos) {
    const path = await writeTemporaryFile(
      await renderLandscapeJpeg(name, PHOTO_SIZE, daysAgo),
      'jpg',
    );
    storedMedia.push(await storePhoto(services, path));
    await fileStore.deletePath(path);
  }
  if (squope) {
    const path = await writeTemporaryFile(await renderSquope(squope), 'mp4');
    storedMedia.push(await storeVideo(services, path, { split: squope.length > 1 }));
  }
  if (voiceSec) {
    const path = await writeTemporaryFile(createSampleAudio(voiceSec * SECOND_MS), 'wav');
    storedMedia.push(describeVoiceNote(await services.media.storeFile(path, 'wav'), voiceSec));
  }
  return storedMedia;
}
