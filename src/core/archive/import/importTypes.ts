import type { AttachmentKind } from '../../../models/Attachment';
import type { Entry } from '../../../models/Entry';
import type { DayKey } from '../../../models/Time';
import type { CoreServices } from '../../coreServices';
import type { ErrorCode } from '../../errors';
import type { ArchiveIssue, DayRange, TaskOptions } from '../archiveTypes';

export type ImportFormat = 'inkset' | 'dayOne';

export interface BuildContext {
  services: CoreServices;
  /** Holds the extracted archive. */
  contentsDirectory: string;
  batchId: string;
  signal: AbortSignal;
  reportIssue(issue: ArchiveIssue): void;
}

/** The omitted fields are assigned in the transaction that stores the entry. */
export type NewEntry = Omit<Entry, 'addedAt' | 'previousErasedAt'>;

/** An entry of the archive, described without touching its media. */
export interface ImportCandidate {
  entryId: string;
  dayKey: DayKey;
  /** True for an entry without content that only keeps its day in the streak. */
  isDeleted: boolean;
  mediaKinds: AttachmentKind[];
  hasLocation: boolean;
  /** Reported only when the entry is new to the journal. */
  issues: ArchiveIssue[];
  /** Stores the entry's media. Resolves null, after reporting why, when nothing can be added. */
  buildEntry(context: BuildContext): Promise<NewEntry | null>;
}

/** What one element of an `entries` array yields. A long entry yields several candidates. */
export interface ConvertedRecord {
  candidates: ImportCandidate[];
  issues: ArchiveIssue[];
}

/** One recognized JSON file. */
export interface JournalFile {
  format: ImportFormat;
  records: unknown[];
  /** Other parts of the same journal that the archive lacks. */
  missingFileNames: string[];
  convertRecord(record: unknown): ConvertedRecord;
}

export interface ImportPreview {
  format: ImportFormat;
  fileName: string;
  /** The counts and `dayRange` cover only entries that are new to the journal. */
  entryCount: number;
  mediaCounts: Record<AttachmentKind, number>;
  locationCount: number;
  dayRange: DayRange | null;
  duplicateCount: number;
  issues: ArchiveIssue[];
}

export interface ImportSummary {
  format: ImportFormat;
  importedCount: number;
  duplicateCount: number;
  issues: ArchiveIssue[];
  /** Why the import stopped early, if it did. The entries counted so far are stored. */
  stopCode: ErrorCode | null;
}

/** An archive that has been inspected, and stays open until `discard`. */
export interface PendingImport {
  preview: ImportPreview;
  addToJournal(options: TaskOptions): Promise<ImportSummary>;
  discard(): Promise<void>;
}
