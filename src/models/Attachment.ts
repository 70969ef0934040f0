export const ATTACHMENT_KINDS = ['voice', 'squope', 'photo'] as const;

export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

/** Device-local and mutable, so it is stored in `attachment_files` and not in a version. */
export type AttachmentSyncState = 'pending' | 'synced' | 'failed';

/** Immutable, like the files that it names. */
export interface Attachment {
  id: string;
  entryId: string;
  kind: AttachmentKind;
  /** File name relative to the media directory, whose absolute path can change. */
  localPath: string;
  /** File name of a photo's thumbnail or a Squope's poster frame; null for voice. */
  thumbnailPath: string | null;
  durationSec: number | null;
  /** Up to 200 peaks in 0..1; empty unless `kind` is 'voice'. */
  waveform: number[];
  split: boolean;
  /** In pixels; 0 for voice. */
  width: number;
  height: number;
}
