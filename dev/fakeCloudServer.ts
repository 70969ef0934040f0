import { v4 as createUuid } from 'uuid';

import type { Clock } from '../src/core/platform/Clock';
import { CloudError } from '../src/core/platform/CloudError';
import { createEmitter, type Emitter } from '../src/core/util/emitter';
import type { Timestamp } from '../src/models/Time';
import { type CloudLimits, createFakeCloudZone, type FakeCloudZone } from './fakeCloudZone';

export const DEFAULT_ACCOUNT_ID = 'first-account';

export interface FakeCloudAccount {
  files: Map<string, Uint8Array>;
  hasSubscription: boolean;
  /** Throws `zoneNotFound` or `userDeletedZone` when there is no zone. */
  getZone(): FakeCloudZone;
  createZone(): void;
  /** Removes the zone, as a reset of the encryption keys does. */
  resetZone(): void;
  /** Removes the zone and the files, as deleting the app's data in iCloud settings does. */
  deleteData(): void;
}

/** iCloud itself. Any number of devices connect to it through `createFakeCloud`. */
export interface FakeCloudServer {
  limits: CloudLimits;
  pushes: Emitter<{ accountId: string; sender: unknown }>;
  getTime(): Timestamp;
  getAccount(accountId?: string): FakeCloudAccount;
}

/** Starts at the clock's time and follows elapsed time, ignoring changes to the wall clock. */
function createServerClock(clock: Clock): () => Timestamp {
  let serverTime = clock.getDeviceTime();
  let lastMonotonicTime = clock.getMonotonicTime();
  return () => {
    const monotonicTime = clock.getMonotonicTime();
    const hasRebooted = monotonicTime < lastMonotonicTime;
    serverTime += hasRebooted ? monotonicTime : monotonicTime - lastMonotonicTime;
    lastMonotonicTime = monotonicTime;
    return Math.round(serverTime);
  };
}

function createAccount(createEmptyZone: () => FakeCloudZone): FakeCloudAccount {
  let zone: FakeCloudZone | 'zoneNotFound' | 'userDeletedZone' = 'zoneNotFound';
  const account: FakeCloudAccount = {
    files: new Map(),
    hasSubscription: false,
    getZone() {
      if (typeof zone === 'string') throw new CloudError(zone, 'the zone does not exist');
      return zone;
    },
    createZone() {
      if (typeof zone === 'string') zone = createEmptyZone();
    },
    resetZone() {
      zone = 'zoneNotFound';
    },
    deleteData() {
      zone = 'userDeletedZone';
      account.files.clear();
      account.hasSubscription = false;
    },
  };
  return account;
}

export function createFakeCloudServer(clock: Clock): FakeCloudServer {
  const accounts = new Map<string, FakeCloudAccount>();
  const getTime = createServerClock(clock);
  const limits: CloudLimits = {
    maxBatchSize: 400,
    pageSize: 200,
    isStorageFull: false,
    refusedNames: new Set(),
  };
  // The preview's database outlives its server, so no two servers may issue the same id.
  const serverId = createUuid();
  let idCount = 0;
  const createId = () => `${serverId}-${++idCount}`;

  return {
    limits,
    pushes: createEmitter(),
    getTime,
    getAccount(accountId = DEFAULT_ACCOUNT_ID) {
      const account =
        accounts.get(accountId) ??
        createAccount(() => createFakeCloudZone(limits, getTime, createId));
      accounts.set(accountId, account);
      return account;
    },
  };
}
