import type { AttachmentKind } from '../../models/Attachment';
import type { DayKey } from '../../models/Time';

export type ArchiveStage =
  'reading' | 'extracting' | 'adding' | 'collecting' | 'compressing' | 'rendering';

export interface ArchiveProgress {
  stage: ArchiveStage;
  /** Of the whole task, in 0..1. */
  fraction: number;
}

export interface TaskOptions {
  signal: AbortSignal;
  onProgress(progress: ArchiveProgress): void;
}

/** Reasons for which a whole entry is left out. */
const SKIP_REASONS = [
  'unreadableEntry',
  'undatedEntry',
  'emptyEntry',
  'deletedEntry',
  'repeatedEntry',
] as const;

/** In the order of display. */
export const ISSUE_REASONS = [
  'unreadableJournal',
  ...SKIP_REASONS,
  'unavailableMedia',
  'missingMedia',
  'unreadableMedia',
  'pdfAttachment',
  'splitEntry',
  'estimatedDate',
] as const;

export type IssueReason = (typeof ISSUE_REASONS)[number];

/** Something that an import or export left out or changed. */
export interface ArchiveIssue {
  reason: IssueReason;
  dayKey?: DayKey;
  mediaKind?: AttachmentKind;
  /** A file name, a media identifier or the first words of an entry. */
  name?: string;
}

export function isSkippedEntry(issue: ArchiveIssue): boolean {
  return SKIP_REASONS.some((reason) => reason === issue.reason);
}

/** Both ends are inclusive. */
export interface DayRange {
  startDayKey: DayKey;
  endDayKey: DayKey;
}

/** A finished file in the temporary directory, which stays there until `discard`. */
export interface PreparedExport {
  fileName: string;
  sizeBytes: number;
  entryCount: number;
  issues: ArchiveIssue[];
  /** Resolves false when the user dismisses the share sheet. */
  share(): Promise<boolean>;
  discard(): Promise<void>;
}
