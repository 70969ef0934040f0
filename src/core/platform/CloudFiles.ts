export const UPLOAD_STATUSES = ['absent', 'uploading', 'uploaded'] as const;

export type UploadStatus = (typeof UPLOAD_STATUSES)[number];

/** The media directory of the app's iCloud container. Paths are absolute and have no scheme. */
export interface CloudFiles {
  /** Copies the file into the container, from where the system uploads it. */
  startUpload(fileName: string, sourcePath: string): Promise<void>;
  /** Rejects with the system's upload error, such as `quotaExceeded`. */
  getUploadStatus(fileName: string): Promise<UploadStatus>;
  /** Resolves once the complete file is at `destinationPath`, whose directory must exist. */
  downloadFile(fileName: string, destinationPath: string): Promise<void>;
  /** Succeeds when the container does not have the file. */
  deleteFile(fileName: string): Promise<void>;
}
