import type { CapturedMedia } from '../attachments/attachmentEdits';
import {
  createTemporaryPath,
  deleteTemporaryFiles,
  type MediaProcessingServices,
} from '../media/mediaProcessing';

const MAX_PHOTO_SIDE_PX = 2048;
/** Covers a 104-point tile at 3x for aspect ratios up to 16:9. */
const MAX_THUMBNAIL_SIDE_PX = 560;

/**
 * Re-encodes the image at `sourcePath` into the media directory, with a thumbnail. The source is
 * left unchanged.
 */
export async function storePhoto(
  { dependencies: { fileStore, mediaProcessor }, media }: MediaProcessingServices,
  sourcePath: string,
): Promise<CapturedMedia> {
  const photoPath = createTemporaryPath(fileStore, 'jpg');
  const thumbnailPath = createTemporaryPath(fileStore, 'jpg');
  try {
    const size = await mediaProcessor.encodeJpeg(sourcePath, photoPath, MAX_PHOTO_SIDE_PX);
    await mediaProcessor.encodeJpeg(photoPath, thumbnailPath, MAX_THUMBNAIL_SIDE_PX);
    return {
      kind: 'photo',
      localPath: await media.storeFile(photoPath, 'jpg'),
      thumbnailPath: await media.storeFile(thumbnailPath, 'jpg'),
      durationSec: null,
      waveform: [],
      split: false,
      width: size.width,
      height: size.height,
    };
  } catch (error) {
    await deleteTemporaryFiles(fileStore, [photoPath, thumbnailPath]);
    throw error;
  }
}
