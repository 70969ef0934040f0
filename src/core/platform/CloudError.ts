export const CLOUD_ERROR_CODES = [
  'accountTemporarilyUnavailable',
  'changeTokenExpired',
  /** iCloud Drive is off for the app. Records can still sync. */
  'containerUnavailable',
  /** The container does not have the file, or its device has not uploaded it yet. */
  'fileUnavailable',
  'limitExceeded',
  'networkFailure',
  'networkUnavailable',
  'notAuthenticated',
  'quotaExceeded',
  'requestRateLimited',
  'serviceUnavailable',
  /** A save carried the system fields of a record that the server no longer has. */
  'unknownItem',
  'userDeletedZone',
  'zoneBusy',
  'zoneNotFound',
  'other',
] as const;

export type CloudErrorCode = (typeof CLOUD_ERROR_CODES)[number];

/** The rejection of every `CloudRecords` and `CloudFiles` method. */
export class CloudError extends Error {
  readonly code: CloudErrorCode;
  readonly retryAfterMs: number | null;

  constructor(code: CloudErrorCode, message: string, retryAfterMs: number | null = null) {
    super(message);
    this.name = 'CloudError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function getCloudErrorCode(error: unknown): CloudErrorCode {
  return error instanceof CloudError ? error.code : 'other';
}
