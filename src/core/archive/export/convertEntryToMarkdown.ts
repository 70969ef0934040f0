import type { Attachment } from '../../../models/Attachment';
import type { Entry, EntryContent } from '../../../models/Entry';
import { MEDIA_DIRECTORY_NAME } from '../journalFormat';
import { convertRunsToMarkdown, escapeMarkdown } from './convertRunsToMarkdown';
import type { EntryLabels } from './entryLabels';

/** From `days/<year>/`. */
const MEDIA_DIRECTORY_URL = `../../${MEDIA_DIRECTORY_NAME}`;

function convertAttachment(attachment: Attachment, labels: EntryLabels): string {
  const link = `[${labels.formatAttachment(attachment)}](${MEDIA_DIRECTORY_URL}/${attachment.localPath})`;
  return attachment.kind === 'photo' ? `!${link}` : link;
}

function convertContent(content: EntryContent, labels: EntryLabels): string[] {
  const { bodyRich, attachments, location } = content;
  const place = location && escapeMarkdown(labels.formatLocation(location));
  return [
    convertRunsToMarkdown(bodyRich),
    ...attachments.map((attachment) => convertAttachment(attachment, labels)),
    place ? labels.t('archive.document.place', { place }) : '',
  ];
}

/** A section of the day's file, starting with the blank line that separates it. */
export function convertEntryToMarkdown(entry: Entry, labels: EntryLabels): string {
  const otherVersionBlocks = entry.otherVersions
    .filter((version) => !version.deleted)
    .flatMap((version) => [
      `### ${labels.t('archive.document.otherVersion')}`,
      ...convertContent(version, labels),
    ]);
  return [
    `## ${labels.formatHeading(entry)}`,
    ...convertContent(entry, labels),
    ...otherVersionBlocks,
  ]
    .filter((block) => block !== '')
    .map((block) => `\n${block}\n`)
    .join('');
}
