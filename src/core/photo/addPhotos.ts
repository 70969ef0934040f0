import { MAX_ATTACHMENT_COUNT } from '../../models/Entry';
import { addAttachment, assertCanCapture } from '../attachments/attachmentEdits';
import type { CoreServices } from '../coreServices';
import type { EditSession } from '../journal/editSession';
import { deleteTemporaryFiles } from '../media/mediaProcessing';
import { storePhoto } from './storePhoto';

export type PhotoSource = 'library' | 'camera';

/** Room for one 48-megapixel original and its two JPEG files. */
const PHOTO_REQUIRED_BYTES = 20_000_000;

/**
 * Opens the picker and attaches the selection in order. Resolves the number of photos, which is 0
 * when the user cancels. If one fails, the others are still attached and its error is thrown.
 */
export async function addPhotos(
  services: Pick<CoreServices, 'dependencies' | 'media' | 'time'>,
  session: EditSession,
  source: PhotoSource,
): Promise<number> {
  const { fileStore, photoPicker } = services.dependencies;
  await assertCanCapture(session, fileStore, PHOTO_REQUIRED_BYTES);
  const maxCount = MAX_ATTACHMENT_COUNT - session.getValue().content.attachments.length;
  const sourcePaths =
    source === 'camera'
      ? await photoPicker.takePhoto()
      : await photoPicker.pickFromLibrary(maxCount);
  // The lock applies to the moment of the selection, however long the encoding takes.
  const pickedAt = services.time.getNow();

  const errors: unknown[] = [];
  for (const sourcePath of sourcePaths) {
    try {
      await addAttachment(session, await storePhoto(services, sourcePath), pickedAt);
    } catch (error) {
      errors.push(error);
    }
  }
  // The originals still carry their metadata.
  await deleteTemporaryFiles(fileStore, sourcePaths);
  if (errors.length > 0) throw errors[0];
  return sourcePaths.length;
}
