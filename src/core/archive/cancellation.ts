import { AppError } from '../errors';

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('ARCHIVE_CANCELLED', 'signal.aborted is true');
}

/** Stops waiting for `task`, which cannot itself be aborted, as soon as `signal` aborts. */
export async function waitUnlessAborted(
  task: Promise<unknown>,
  signal: AbortSignal,
): Promise<void> {
  throwIfAborted(signal);
  await new Promise((resolve, reject) => {
    signal.addEventListener('abort', resolve);
    task.then(resolve, reject).finally(() => signal.removeEventListener('abort', resolve));
  });
  throwIfAborted(signal);
}
