import { tzOffset } from '@date-fns/tz';
import { v5 as deriveUuid } from 'uuid';

import { MAX_ATTACHMENT_COUNT, MAX_CHARACTER_COUNT } from '../../../models/Entry';
import { type Location, MAX_PLACE_NAME_LENGTH } from '../../../models/Location';
import type { Timestamp } from '../../../models/Time';
import { createLocation, NO_COORDINATES } from '../../location/location';
import { getPlainText } from '../../richText/textRuns';
import { toDayKey } from '../../time/dayKey';
import type { ArchiveIssue } from '../archiveTypes';
import type { ArchiveFile, ArchiveIndex } from '../import/archiveIndex';
import type { ConvertedRecord, ImportCandidate, JournalFile } from '../import/importTypes';
import { buildDayOneEntry, type DayOneDraft } from './buildDayOneEntry';
import { type FindDayOneFile, locateMedia } from './dayOneMedia';
import {
  type DayOneEntry,
  dayOneEntrySchema,
  dayOneJournalSchema,
  type DayOneLocation,
} from './dayOneSchemas';
import { convertDayOneText } from './dayOneText';
import { splitRunsByLength } from './splitRunsByLength';

/** The UUID v5 namespace of imported entry ids. Changing it would duplicate earlier imports. */
const ENTRY_ID_NAMESPACE = '5b0e6a53-7c1d-4f0b-9a44-2f6d8f3c71e9';
const MAX_EXCERPT_LENGTH = 60;

function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : characters.join('');
}

function convertLocation(location: DayOneLocation): Location | null {
  const { latitude: lat, longitude: lon, userLabel, placeName, localityName, country } = location;
  const names = [userLabel || placeName, localityName].filter(Boolean);
  const name = [...new Set(names)].join(', ') || (country ?? '');
  const hasCoordinates = lat !== undefined && lon !== undefined;
  return createLocation(
    truncateText(name, MAX_PLACE_NAME_LENGTH),
    hasCoordinates ? { lat, lon, accuracyM: null } : NO_COORDINATES,
  );
}

/** Uses the first of the entry's zone, its place's zone and the device's zone that is known. */
function resolveUtcOffset(
  entry: DayOneEntry,
  createdAt: Timestamp,
  deviceTimeZone: string,
): number {
  for (const timeZone of [entry.timeZone, entry.location?.timeZoneName, deviceTimeZone]) {
    const offsetMinutes = timeZone ? tzOffset(timeZone, new Date(createdAt)) : NaN;
    if (!Number.isNaN(offsetMinutes)) return offsetMinutes;
  }
  return 0;
}

/** The same for the same Day One entry, which is what makes an import repeatable. */
function getSourceKey(entry: DayOneEntry, createdAt: Timestamp, plainText: string): string {
  const { uuid, photos, videos, audios } = entry;
  const checksums = [...photos, ...videos, ...audios].map(({ md5 }) => md5);
  return JSON.stringify(uuid ? uuid.toUpperCase() : [createdAt, plainText, checksums]);
}

function createCandidate(draft: DayOneDraft, issues: ArchiveIssue[]): ImportCandidate {
  return {
    entryId: draft.id,
    dayKey: draft.dayKey,
    isDeleted: false,
    mediaKinds: draft.media.map(({ kind }) => kind),
    hasLocation: draft.location !== null,
    issues,
    buildEntry: (context) => buildDayOneEntry(draft, context),
  };
}

function convertRecord(
  record: unknown,
  findFile: FindDayOneFile,
  deviceTimeZone: string,
): ConvertedRecord {
  const { data: entry } = dayOneEntrySchema.safeParse(record);
  if (!entry) return { candidates: [], issues: [{ reason: 'unreadableEntry' }] };

  const { bodyRich, mediaIdentifiers } = convertDayOneText(entry);
  const plainText = getPlainText(bodyRich);
  const getExcerpt = () => truncateText(plainText, MAX_EXCERPT_LENGTH);
  const { creationDate, modifiedDate } = entry;
  const createdAt = creationDate ?? modifiedDate;
  if (createdAt === undefined) {
    return {
      candidates: [],
      issues: [{ reason: 'undatedEntry', name: getExcerpt() || entry.uuid }],
    };
  }

  const utcOffsetMinutes = resolveUtcOffset(entry, createdAt, deviceTimeZone);
  const dayKey = toDayKey(createdAt, utcOffsetMinutes);
  const location = entry.location ? convertLocation(entry.location) : null;
  const { media, issues } = locateMedia(entry, mediaIdentifiers, dayKey, findFile);
  const textParts = splitRunsByLength(bodyRich, MAX_CHARACTER_COUNT);
  const partCount = Math.max(
    textParts.length,
    Math.ceil(media.length / MAX_ATTACHMENT_COUNT),
    location ? 1 : 0,
  );
  if (partCount === 0)
    return { candidates: [], issues: [{ reason: 'emptyEntry', dayKey }, ...issues] };
  if (partCount > 1) issues.push({ reason: 'splitEntry', dayKey, name: getExcerpt() });
  if (creationDate === undefined)
    issues.push({ reason: 'estimatedDate', dayKey, name: getExcerpt() });

  const sourceKey = getSourceKey(entry, createdAt, plainText);
  const candidates = Array.from({ length: partCount }, (_, partIndex) => {
    const mediaIndex = partIndex * MAX_ATTACHMENT_COUNT;
    const draft: DayOneDraft = {
      id: deriveUuid(`${sourceKey}/${partIndex}`, ENTRY_ID_NAMESPACE),
      dayKey,
      utcOffsetMinutes,
      // One millisecond apart keeps the parts in order.
      createdAt: createdAt + partIndex,
      modifiedDate,
      bodyRich: textParts[partIndex] ?? [],
      media: media.slice(mediaIndex, mediaIndex + MAX_ATTACHMENT_COUNT),
      location,
    };
    return createCandidate(draft, partIndex === 0 ? issues : []);
  });
  return { candidates, issues: [] };
}

/** Returns null unless `json` is a journal of a Day One export. */
export function recognizeDayOneJournal(
  json: unknown,
  { directory }: ArchiveFile,
  index: ArchiveIndex,
  deviceTimeZone: string,
): JournalFile | null {
  const { data: journal } = dayOneJournalSchema.safeParse(json);
  const hasCreationDate = (record: unknown) =>
    dayOneEntrySchema.safeParse(record).data?.creationDate !== undefined;
  if (!journal || !(journal.metadata || journal.entries.some(hasCreationDate))) return null;

  const findFile: FindDayOneFile = (directoryName, stem) =>
    index.findFileByStem(`${directory}${directoryName}/`, stem);
  return {
    format: 'dayOne',
    records: journal.entries,
    missingFileNames: [],
    convertRecord: (record) => convertRecord(record, findFile, deviceTimeZone),
  };
}
