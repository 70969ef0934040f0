import { v4 as createUuid } from 'uuid';

import type { Attachment } from '../../models/Attachment';
import { MAX_ATTACHMENT_COUNT } from '../../models/Entry';
import type { Timestamp } from '../../models/Time';
import { AppError } from '../errors';
import type { EditSession } from '../journal/editSession';
import type { FileStore } from '../platform/FileStore';

export type CapturedMedia = Omit<Attachment, 'id' | 'entryId'>;

/** Refuses a capture before it starts if the lock, the count limit or the disk would refuse it. */
export async function assertCanCapture(
  session: EditSession,
  fileStore: FileStore,
  requiredBytes: number,
): Promise<void> {
  const freeSpaceBytes = await fileStore.getFreeSpaceBytes();
  const { entry, content, isLocked } = session.getValue();
  if (isLocked) throw new AppError('ENTRY_LOCKED', `entry ${entry.id} is locked`);
  if (content.attachments.length >= MAX_ATTACHMENT_COUNT) {
    throw new AppError(
      'TOO_MANY_ATTACHMENTS',
      `entry ${entry.id} already has ${content.attachments.length} attachments`,
    );
  }
  if (freeSpaceBytes < requiredBytes) {
    throw new AppError(
      'DISK_FULL',
      `freeSpaceBytes ${freeSpaceBytes} is below requiredBytes ${requiredBytes}`,
    );
  }
}

/** The files must be in the media directory. See `EditSession.applyEdit` for `startedAt`. */
export function addAttachment(
  session: EditSession,
  media: CapturedMedia,
  startedAt?: Timestamp,
): Promise<void> {
  const attachment = { id: createUuid(), entryId: session.getValue().entry.id, ...media };
  return session.applyEdit(
    (content) => ({ ...content, attachments: [...content.attachments, attachment] }),
    startedAt,
  );
}

export function removeAttachment(session: EditSession, attachmentId: string): Promise<void> {
  return session.applyEdit((content) => ({
    ...content,
    attachments: content.attachments.filter(({ id }) => id !== attachmentId),
  }));
}
