export interface PickedDocument {
  /** Readable until `release` is called. The file belongs to the user and is never modified. */
  path: string;
  name: string;
  release(): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves null when the user cancels. */
  pickZipFile(): Promise<PickedDocument | null>;
}
