export type ShareOutcome = 'shared' | 'cancelled';

export interface ShareSheet {
  /** Resolves when the sheet closes, after which the file can be deleted. */
  shareFile(path: string, mimeType: string): Promise<ShareOutcome>;
}
