import type { CoreServices } from '../../coreServices';
import type { PickedDocument } from '../../platform/DocumentPicker';
import type { TaskOptions } from '../archiveTypes';
import { throwIfAborted } from '../cancellation';
import { assertFreeSpace, runInWorkDirectory } from '../workDirectory';
import { addToJournal } from './addToJournal';
import { readArchiveIndex } from './archiveIndex';
import type { PendingImport } from './importTypes';
import { previewImport } from './previewImport';

async function inspectDocument(
  services: CoreServices,
  pickedDocument: PickedDocument,
  options: TaskOptions,
): Promise<PendingImport> {
  const { fileStore, zipArchiver } = services.dependencies;
  const { path: archivePath, name: fileName } = pickedDocument;
  const index = await readArchiveIndex(zipArchiver, pickedDocument);
  await assertFreeSpace(fileStore, index.totalSizeBytes);

  return runInWorkDirectory(fileStore, async (contentsDirectory) => {
    // The media stays in the archive until the user accepts the preview.
    await zipArchiver.extractArchive(archivePath, contentsDirectory, {
      signal: options.signal,
      entryPaths: index.jsonFiles.map(({ entryPath }) => entryPath),
    });
    const preview = await previewImport(services, { index, contentsDirectory }, options);
    throwIfAborted(options.signal);
    const archive = { index, contentsDirectory, archivePath, format: preview.format };
    return {
      preview: { ...preview, fileName },
      addToJournal: (addOptions) => addToJournal(services, archive, addOptions),
      discard: () => fileStore.deletePath(contentsDirectory),
    };
  });
}

/** Asks for a file and inspects it. Resolves null when the user picks none. */
export async function openImport(
  services: CoreServices,
  options: TaskOptions,
): Promise<PendingImport | null> {
  const pickedDocument = await services.dependencies.documentPicker.pickZipFile();
  if (!pickedDocument) return null;
  options.onProgress({ stage: 'reading', fraction: 0 });
  return inspectDocument(services, pickedDocument, options);
}
