import type { Entry } from '../../models/Entry';
import type { CoreServices } from '../coreServices';
import { type ErrorCode, getErrorCode } from '../errors';
import { getContent, listAllAttachments } from '../journal/entryContent';
import { createNotFoundError, findEntry } from '../journal/entryRepository';
import type { EntryService } from '../journal/entryService';
import type { SqlReader } from '../storage/database';
import type { Unsubscribe } from '../util/emitter';
import { createTaskQueue } from '../util/taskQueue';
import { exportSquope } from './exportSquope';
import {
  deletePendingRecording,
  listClipPaths,
  listPendingRecordingIds,
  type PendingRecording,
  readPendingRecording,
} from './pendingRecordings';
import { storeVideo } from './storeVideo';

interface RecoveryServices extends Pick<CoreServices, 'database' | 'dependencies' | 'media'> {
  entries: EntryService;
}

/** After one of these, a later attempt has no recording or no entry to work with. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'FILE_MISSING',
  'RECORDING_UNREADABLE',
  'ENTRY_NOT_FOUND',
  'ENTRY_LOCKED',
];

async function getTargetEntry(reader: SqlReader, recording: PendingRecording): Promise<Entry> {
  const entry = (await findEntry(reader, recording.entryId)) ?? recording.draft;
  if (entry === null || entry.erasedAt !== null) throw createNotFoundError(recording.entryId);
  return entry;
}

async function attachRecording(services: RecoveryServices, id: string): Promise<void> {
  const { fileStore } = services.dependencies;
  const recording = await readPendingRecording(fileStore, id);
  // The attachment takes the recording's id, so one that was already saved is recognized.
  const savedAttachments = listAllAttachments(await getTargetEntry(services.database, recording));
  if (savedAttachments.some((attachment) => attachment.id === id)) return;

  const video = await exportSquope(services, listClipPaths(fileStore, recording));
  const media = await storeVideo(services, video.path, video);
  // Read again, because the entry can change during the export.
  const entry = await getTargetEntry(services.database, recording);
  const attachments = [...entry.attachments, { ...media, id, entryId: entry.id }];
  const content = { ...getContent(entry), attachments };
  await services.entries.saveContent(entry, content, recording.startedAt);
}

async function recoverRecording(services: RecoveryServices, id: string): Promise<void> {
  try {
    await attachRecording(services, id);
  } catch (error) {
    if (!PERMANENT_ERROR_CODES.includes(getErrorCode(error))) throw error;
  }
  await deletePendingRecording(services.dependencies.fileStore, id);
}

/**
 * Attaches the recordings that an earlier run of the app left behind. One that fails for a
 * temporary reason stays on disk, and is retried whenever the app becomes active.
 */
export function startRecordingRecovery(services: RecoveryServices): Unsubscribe {
  const { appLifecycle, fileStore } = services.dependencies;
  const { runTask } = createTaskQueue();
  // Listed once, because a recording that appears later belongs to an open camera screen.
  let remainingIds: Set<string> | undefined;

  async function recoverAll(): Promise<void> {
    remainingIds ??= new Set(await listPendingRecordingIds(fileStore));
    for (const id of remainingIds) {
      const [result] = await Promise.allSettled([recoverRecording(services, id)]);
      if (result.status === 'fulfilled') remainingIds.delete(id);
    }
  }

  function scheduleRecovery(): void {
    Promise.allSettled([runTask(recoverAll)]);
  }

  scheduleRecovery();
  return appLifecycle.subscribe((state) => state === 'active' && scheduleRecovery());
}
