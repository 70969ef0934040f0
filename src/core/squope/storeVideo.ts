import type { CapturedMedia } from '../attachments/attachmentEdits';
import {
  createTemporaryPath,
  deleteTemporaryFiles,
  getFileExtension,
  type MediaProcessingServices,
} from '../media/mediaProcessing';
import { getDisplaySize } from './geometry';

/** The width of a split Squope, whose poster fills the screen's width in Entry Detail. */
const MAX_POSTER_SIDE_PX = 1440;

/**
 * Moves the video at `videoPath` into the media directory, with a poster frame. `videoPath` ends
 * with the extension of its container. After a rejection the video is still at `videoPath`.
 */
export async function storeVideo(
  { dependencies: { fileStore, mediaProcessor }, media }: MediaProcessingServices,
  videoPath: string,
  { split }: { split: boolean },
): Promise<CapturedMedia> {
  const posterPath = createTemporaryPath(fileStore, 'jpg');
  try {
    const videoInfo = await mediaProcessor.inspectVideo(videoPath);
    await mediaProcessor.writePosterFrame(videoPath, posterPath, MAX_POSTER_SIDE_PX);
    const thumbnailPath = await media.storeFile(posterPath, 'jpg');
    return {
      kind: 'squope',
      localPath: await media.storeFile(videoPath, getFileExtension(videoPath)),
      thumbnailPath,
      durationSec: Math.round(videoInfo.durationSec * 10) / 10,
      waveform: [],
      split,
      ...getDisplaySize(videoInfo),
    };
  } catch (error) {
    await deleteTemporaryFiles(fileStore, [posterPath]);
    throw error;
  }
}
