export interface InstagramStories {
  /** False when Instagram is not installed or the build has no Meta app id. */
  isAvailable(): Promise<boolean>;
  /**
   * Opens the story editor with the image as its background. The file can be deleted once this
   * resolves. Rejects with `SHARE_FAILED`.
   */
  shareImage(path: string): Promise<void>;
}
