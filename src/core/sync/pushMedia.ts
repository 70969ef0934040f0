import type { CoreServices } from '../coreServices';
import type { AccountBinding } from './accountBinding';
import { deleteDueFiles } from './cloudFileDeletions';
import { uploadAttachments, type UploadSummary } from './mediaUploads';

/** Deletes and uploads files in one sequence, so that a deletion never overtakes a restore. */
export async function pushMedia(
  services: CoreServices,
  binding: AccountBinding,
): Promise<UploadSummary> {
  const { database, time, dependencies } = services;
  const { cloudFiles, cloudRecords } = dependencies;

  // The account is verified before the first change, so an idle run makes no request.
  let verification: Promise<void> | null = null;
  const verifyAccount = () => (verification ??= binding.verifyAccount());
  const unsubscribe = cloudRecords.subscribe((event) => {
    if (event === 'accountChanged') verification = null;
  });

  try {
    await deleteDueFiles(
      database,
      (fileName) => verifyAccount().then(() => cloudFiles.deleteFile(fileName)),
      time.getNow(),
    );
    return await uploadAttachments(services, {
      getUploadStatus: (fileName) => cloudFiles.getUploadStatus(fileName),
      startUpload: (fileName, path) =>
        verifyAccount().then(() => cloudFiles.startUpload(fileName, path)),
    });
  } finally {
    unsubscribe();
  }
}
