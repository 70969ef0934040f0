import type { Attachment } from '../../models/Attachment';
import {
  type Entry,
  type EntryContent,
  MAX_ATTACHMENT_COUNT,
  MAX_CHARACTER_COUNT,
} from '../../models/Entry';
import { MAX_PLACE_NAME_LENGTH } from '../../models/Location';
import { AppError, type ErrorCode } from '../errors';
import { countCharacters, getPlainText } from '../richText/textRuns';
import { isDeepEqual } from '../util/isDeepEqual';

export function getContent({ bodyRich, attachments, location }: EntryContent): EntryContent {
  return { bodyRich, attachments, location };
}

export function isContentEmpty(content: EntryContent): boolean {
  return (
    content.attachments.length === 0 &&
    content.location === null &&
    getPlainText(content.bodyRich).trim() === ''
  );
}

export function isSameContent(first: EntryContent, second: EntryContent): boolean {
  return isDeepEqual(getContent(first), getContent(second));
}

function assertAtMost(code: ErrorCode, name: string, count: number, maxCount: number): void {
  if (count > maxCount) {
    throw new AppError(code, `${name} must be at most ${maxCount}, received ${count}`);
  }
}

export function assertContentLimits({ bodyRich, attachments, location }: EntryContent): void {
  const characterCount = countCharacters(getPlainText(bodyRich));
  const placeNameLength = countCharacters(location?.placeName ?? '');
  assertAtMost('TEXT_TOO_LONG', 'characterCount', characterCount, MAX_CHARACTER_COUNT);
  assertAtMost('TOO_MANY_ATTACHMENTS', 'attachmentCount', attachments.length, MAX_ATTACHMENT_COUNT);
  assertAtMost('PLACE_NAME_TOO_LONG', 'placeNameLength', placeNameLength, MAX_PLACE_NAME_LENGTH);
}

/** The attachments of every version of `entry`, each once. */
export function listAllAttachments(
  entry: Pick<Entry, 'attachments' | 'otherVersions'>,
): Attachment[] {
  const attachments = [entry, ...entry.otherVersions].flatMap((version) => version.attachments);
  return [...new Map(attachments.map((attachment) => [attachment.id, attachment])).values()];
}
