import type { HostDependencies } from '../createFakeDependencies';
import { type BrowserClock, createBrowserClock } from './browserClock';
import { openBrowserFileStore } from './browserFileStore';
import { createBrowserLocale } from './browserLocale';
import { type BrowserSqlite, createBrowserSqlite } from './browserSqlite';

export interface BrowserHost extends HostDependencies {
  clock: BrowserClock;
  sqlite: BrowserSqlite;
}

export async function openBrowserHost(): Promise<BrowserHost> {
  const sqlite = createBrowserSqlite();
  return {
    clock: createBrowserClock(),
    deviceLocale: createBrowserLocale(),
    fileStore: await openBrowserFileStore(),
    keyValueStore: {
      getString: (key) => localStorage.getItem(`device.${key}`) ?? undefined,
      setString: (key, value) => localStorage.setItem(`device.${key}`, value),
    },
    openSqlConnection: sqlite.openConnection,
    sqlite,
  };
}
