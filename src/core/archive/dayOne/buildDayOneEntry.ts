import { v4 as createUuid } from 'uuid';

import type { Attachment } from '../../../models/Attachment';
import type { Entry } from '../../../models/Entry';
import { type ErrorCode, getErrorCode } from '../../errors';
import { isContentEmpty } from '../../journal/entryContent';
import { getPlainText } from '../../richText/textRuns';
import { throwIfAborted } from '../cancellation';
import type { BuildContext, NewEntry } from '../import/importTypes';
import { type DayOneMedia, storeMedia } from './dayOneMedia';

/** Failures of one file. Any other failure, such as a full disk, stops the import. */
const MEDIA_ERROR_CODES: ErrorCode[] = ['MEDIA_UNREADABLE', 'EXPORT_FAILED', 'FILE_MISSING'];

export interface DayOneDraft extends Pick<
  Entry,
  'id' | 'dayKey' | 'utcOffsetMinutes' | 'createdAt' | 'bodyRich' | 'location'
> {
  media: DayOneMedia[];
  modifiedDate: number | undefined;
}

async function storeAttachments(draft: DayOneDraft, context: BuildContext): Promise<Attachment[]> {
  const attachments: Attachment[] = [];
  for (const media of draft.media) {
    throwIfAborted(context.signal);
    try {
      const storedMedia = await storeMedia(context.services, media, context.contentsDirectory);
      attachments.push({ ...storedMedia, id: createUuid(), entryId: draft.id });
    } catch (error) {
      if (!MEDIA_ERROR_CODES.includes(getErrorCode(error))) throw error;
      const { kind: mediaKind, name } = media;
      context.reportIssue({ reason: 'unreadableMedia', dayKey: draft.dayKey, mediaKind, name });
    }
  }
  return attachments;
}

export async function buildDayOneEntry(
  draft: DayOneDraft,
  context: BuildContext,
): Promise<NewEntry | null> {
  const { media, modifiedDate, ...fields } = draft;
  const attachments = await storeAttachments(draft, context);
  if (isContentEmpty({ ...fields, attachments })) {
    context.reportIssue({ reason: 'emptyEntry', dayKey: draft.dayKey });
    return null;
  }

  // Sync identifies a version by (updatedAt, deviceId). Deriving deviceId from what can differ
  // makes two devices' imports of one entry the same version only when their content is the same.
  const deviceId = `day-one:${modifiedDate ?? 0}:${attachments[0]?.id ?? 'text'}`;
  // A future-dated entry must be past its lockAt on every device too.
  const lockAt = Math.min(draft.createdAt + 1, context.services.time.getNow());
  const updatedAt = lockAt - 1;
  return {
    ...fields,
    attachments,
    plainText: getPlainText(fields.bodyRich),
    lockAt,
    state: 'locked',
    unlockedUntil: null,
    unlockTimes: [],
    updatedAt,
    deviceId,
    versionVector: { [deviceId]: updatedAt },
    deleted: false,
    otherVersions: [],
    source: 'dayOne',
    importBatchId: context.batchId,
    isStreakEligible: false,
    erasedAt: null,
  };
}
