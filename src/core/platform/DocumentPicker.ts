export interface PickedDocument {
  /** The file belongs to the user and is never modified. */
  path: string;
  name: string;
}

export interface DocumentPicker {
  /** Resolves null when the user cancels. */
  pickZipFile(): Promise<PickedDocument | null>;
}
