import { FILE_CACHE_NAME } from './browserFileStore';

const RESET_KEY = 'preview.isResetRequested';
const LOCK_NAME = 'preview.storage';
const LOCK_NOTICE_DELAY_MS = 1000;

/** Resolves once no other tab holds the database, and keeps the lock until this page closes. */
export function acquireStorageLock(onBlocked: () => void): Promise<void> {
  // During a reload the previous page holds the lock for a moment.
  const timeoutId = setTimeout(onBlocked, LOCK_NOTICE_DELAY_MS);
  return new Promise((resolve) => {
    navigator.locks.request(LOCK_NAME, () => {
      clearTimeout(timeoutId);
      resolve();
      return new Promise(() => undefined);
    });
  });
}

/** The open database cannot be deleted, so the reset happens after a reload. */
export function requestReset(): void {
  sessionStorage.setItem(RESET_KEY, 'true');
  location.reload();
}

export async function applyRequestedReset(): Promise<void> {
  if (sessionStorage.getItem(RESET_KEY) === null) return;
  const rootDirectory = await navigator.storage.getDirectory();
  for await (const name of rootDirectory.keys()) {
    await rootDirectory.removeEntry(name, { recursive: true });
  }
  await caches.delete(FILE_CACHE_NAME);
  localStorage.clear();
  sessionStorage.clear();
}
