/**
 * Each method resolves the absolute paths of temporary files in their original format, which the
 * caller deletes, or an empty array when the user cancels. It rejects with an `AppError` whose code
 * is `CAMERA_UNAVAILABLE` or `MEDIA_UNREADABLE`.
 */
export interface PhotoPicker {
  /** Needs no permission. `maxCount` is at least 1. */
  pickFromLibrary(maxCount: number): Promise<string[]>;
  /** The caller obtains the camera permission first. */
  takePhoto(): Promise<string[]>;
}
