import type { en } from './i18n/en';

/** Every code has a translation under `errors`, which is what the user reads. */
export type ErrorCode = keyof typeof en.errors;

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'UNEXPECTED';
}
