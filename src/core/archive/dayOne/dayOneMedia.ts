import { v4 as createUuid } from 'uuid';

import type { AttachmentKind } from '../../../models/Attachment';
import type { DayKey } from '../../../models/Time';
import type { CapturedMedia } from '../../attachments/attachmentEdits';
import type { CoreServices } from '../../coreServices';
import { getFileExtension } from '../../media/mediaProcessing';
import { storePhoto } from '../../photo/storePhoto';
import { storeVideo } from '../../squope/storeVideo';
import { convertLevelToPeak, MAX_PEAK_COUNT } from '../../voice/peaks';
import { createVoiceMedia } from '../../voice/voiceMedia';
import type { ArchiveIssue } from '../archiveTypes';
import type { ArchiveFile } from '../import/archiveIndex';
import type { DayOneEntry, DayOneMediaItem } from './dayOneSchemas';

/** Each list of an entry, whose name is also the directory of its files. */
const MEDIA_LISTS = [
  { listName: 'photos', kind: 'photo' },
  { listName: 'videos', kind: 'squope' },
  { listName: 'audios', kind: 'voice' },
] as const;

export type FindDayOneFile = (directoryName: string, stem: string) => ArchiveFile | undefined;

export interface DayOneMedia {
  kind: AttachmentKind;
  name: string;
  file: ArchiveFile;
}

function getItemName(item: DayOneMediaItem): string | undefined {
  return item.pdfName ?? item.filename ?? item.identifier ?? item.md5;
}

/** Finds the files of the entry's media, in reading order, and reports those that are absent. */
export function locateMedia(
  entry: DayOneEntry,
  mediaIdentifiers: string[],
  dayKey: DayKey,
  findFile: FindDayOneFile,
): { media: DayOneMedia[]; issues: ArchiveIssue[] } {
  // Items that the text does not refer to come last.
  const getPosition = ({ identifier = '', orderInEntry = 0 }: DayOneMediaItem) =>
    mediaIdentifiers.includes(identifier)
      ? mediaIdentifiers.indexOf(identifier)
      : mediaIdentifiers.length + orderInEntry;
  const listedItems = MEDIA_LISTS.flatMap((list) =>
    entry[list.listName].map((item) => ({ ...list, item })),
  ).sort((first, second) => getPosition(first.item) - getPosition(second.item));

  const media: DayOneMedia[] = [];
  const issues: ArchiveIssue[] = [];
  for (const { listName, kind, item } of listedItems) {
    const name = getItemName(item);
    const file = findFile(listName, item.md5 ?? item.identifier ?? '');
    if (file) media.push({ kind, name: name ?? file.name, file });
    else issues.push({ reason: 'missingMedia', dayKey, mediaKind: kind, name });
  }
  for (const item of entry.pdfAttachments) {
    issues.push({ reason: 'pdfAttachment', dayKey, name: getItemName(item) });
  }
  const allItems = [...listedItems.map(({ item }) => item), ...entry.pdfAttachments];
  for (const name of new Set(mediaIdentifiers)) {
    if (!allItems.some(({ identifier }) => identifier === name)) {
      issues.push({ reason: 'missingMedia', dayKey, name });
    }
  }
  return { media, issues };
}

async function storeAudio(services: CoreServices, path: string): Promise<CapturedMedia> {
  const { mediaProcessor } = services.dependencies;
  const { durationSec, levelsDb } = await mediaProcessor.inspectAudio(path, MAX_PEAK_COUNT);
  return createVoiceMedia({
    localPath: await services.media.storeFile(path, getFileExtension(path)),
    durationSec,
    waveform: levelsDb.map(convertLevelToPeak),
  });
}

/** Re-encodes a photo, and keeps the bytes of a video or a recording. */
export async function storeMedia(
  services: CoreServices,
  { kind, file }: DayOneMedia,
  contentsDirectory: string,
): Promise<CapturedMedia> {
  const sourcePath = `${contentsDirectory}/${file.entryPath}`;
  if (kind === 'photo') return storePhoto(services, sourcePath);

  // Storing moves the file, and several entries can share one.
  const defaultExtension = kind === 'voice' ? 'm4a' : 'mp4';
  const extension = /\.([a-z0-9]{2,4})$/.exec(file.name.toLowerCase())?.[1] ?? defaultExtension;
  const copyPath = `${contentsDirectory}/${createUuid()}.${extension}`;
  await services.dependencies.fileStore.copyFile(sourcePath, copyPath);
  return kind === 'voice'
    ? storeAudio(services, copyPath)
    : storeVideo(services, copyPath, { split: false });
}
