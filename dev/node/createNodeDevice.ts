import { createTranslator } from '../../src/core/i18n/createTranslator';
import type { RegionalFormat } from '../../src/core/platform/DeviceLocale';
import { openServices, type Services } from '../../src/core/services';
import {
  createFakeDependencies,
  type FakeDependencies,
  type HostDependencies,
} from '../createFakeDependencies';
import { createFakeClock, type FakeClock } from '../fakeClock';
import { createFakeFileStore } from '../fakeFileStore';
import { createFakeKeyValueStore } from '../fakeKeyValueStore';
import { createNodeSqlite, type NodeSqlite } from './nodeSqlite';

export interface NodeDeviceOptions extends Pick<HostDependencies, 'cloudServer'> {
  now?: string;
  timeZone?: string;
  regionalFormat?: Partial<RegionalFormat>;
  /** The database is in memory without it. */
  databasePath?: string;
}

/** A simulated phone for tests and benchmarks. Its data outlives the app that runs on it. */
export interface NodeDevice extends FakeDependencies {
  clock: FakeClock;
  sqlite: NodeSqlite;
}

const translator = createTranslator();

export function createNodeDevice({
  now = '2027-01-10T15:00:00Z',
  timeZone = 'Europe/London',
  regionalFormat,
  databasePath,
  cloudServer,
}: NodeDeviceOptions = {}): NodeDevice {
  const sqlite = createNodeSqlite(databasePath);
  return createFakeDependencies({
    clock: createFakeClock(now, timeZone),
    cloudServer,
    deviceLocale: {
      getRegionalFormat: () => ({
        uses24HourClock: false,
        isDayBeforeMonth: true,
        firstWeekday: 1,
        ...regionalFormat,
      }),
    },
    fileStore: createFakeFileStore(),
    keyValueStore: createFakeKeyValueStore(),
    openSqlConnection: sqlite.openConnection,
    sqlite,
  });
}

/** Opens the services of a user who has completed onboarding. */
export async function openOnboardedServices(
  device: NodeDevice,
  lockTimeMinutes = 1200,
): Promise<Services> {
  const services = await openServices(device, translator);
  await services.lockTime.setInitialLockTime(lockTimeMinutes);
  await services.today.refresh();
  services.settings.updateSettings({ hasCompletedOnboarding: true });
  return services;
}
