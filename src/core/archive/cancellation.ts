import { AppError } from '../errors';

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('ARCHIVE_CANCELLED', 'signal.aborted is true');
}
