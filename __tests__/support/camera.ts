import type { NodeDevice } from '../../dev/node/createNodeDevice';
import { readStubMedia } from '../../dev/stubMedia';
import { createEditSession } from '../../src/core/journal/editSession';
import { listDayEntries } from '../../src/core/journal/entryRepository';
import type { Services } from '../../src/core/services';
import type { Entry } from '../../src/models/Entry';
import { registerCleanup } from './cleanup';

/** What the Composer does for `entry`, or for a new draft. */
export async function startEditSession(services: Services, entry?: Entry) {
  const session = createEditSession(services, entry ?? (await services.entries.createDraft()));
  registerCleanup(session.start());
  return session;
}

/** The attachments that the database holds for the default test day. */
export async function listSavedAttachments({ database }: Pick<Services, 'database'>) {
  const entries = await listDayEntries(database, '2027-01-10');
  return entries.flatMap((entry) => entry.attachments);
}

export function readStoredMedia<Kind extends 'image' | 'video'>(
  { fileStore }: NodeDevice,
  localPath: string,
  kind: Kind,
) {
  return readStubMedia(fileStore, `${fileStore.mediaDirectory}/${localPath}`, kind);
}

/** Temporary files and the clips of recordings that await an entry. */
export async function listWorkingFiles({ fileStore }: NodeDevice) {
  return [
    ...(await fileStore.listDirectory(fileStore.temporaryDirectory)),
    ...(await fileStore.listDirectory(`${fileStore.mediaDirectory}/pending-squopes`)),
  ];
}
