import { createCreditService, type CreditService } from '../../src/core/billing/creditService';
import { queryEntries } from '../../src/core/journal/entryRepository';
import { createEntryService, type EntryService } from '../../src/core/journal/entryService';
import type { Services } from '../../src/core/services';
import type { Entry } from '../../src/models/Entry';
import type { FakeCloudServer } from '../fakeCloudServer';
import { createNodeDevice, type NodeDevice, openOnboardedServices } from '../node/createNodeDevice';

export interface SimulatedDevice {
  name: string;
  device: NodeDevice;
  services: Services;
  entries: EntryService;
  credits: CreditService;
  /** The version that an open Composer is editing. */
  composerEntry: Entry | null;
  /** Includes tombstones, in the order of their ids. */
  listEntries(): Promise<Entry[]>;
  /** Fails every SQL statement after the next `statementCount`, until the app restarts. */
  scheduleCrash(statementCount: number): void;
  restartApp(): Promise<void>;
}

export async function createSimulatedDevice(
  name: string,
  now: string,
  cloudServer: FakeCloudServer,
): Promise<SimulatedDevice> {
  const device = createNodeDevice({ now, cloudServer });
  const connection = await device.sqlite.openConnection();
  let remainingStatementCount = Infinity;
  let launchCount = 0;

  device.openSqlConnection = async () => ({
    close: connection.close,
    execute: (sql, parameters) =>
      // SQLite rolls an open transaction back after a crash, too.
      remainingStatementCount-- > 0 || sql === 'ROLLBACK'
        ? connection.execute(sql, parameters)
        : Promise.reject(new Error('the app crashed')),
  });

  async function launchApp() {
    remainingStatementCount = Infinity;
    const services = await openOnboardedServices(device);
    // A random deviceId would break ties differently in each run of a seed.
    const deviceId = `${name}${++launchCount}`;
    const entries = createEntryService({ ...services, deviceId, isPro: () => true });
    return { services, entries, credits: createCreditService(services), composerEntry: null };
  }

  const simulatedDevice: SimulatedDevice = {
    name,
    device,
    ...(await launchApp()),
    listEntries: () => queryEntries(simulatedDevice.services.database, 'ORDER BY id', []),
    scheduleCrash(statementCount) {
      remainingStatementCount = statementCount;
    },
    async restartApp() {
      Object.assign(simulatedDevice, await launchApp());
    },
  };
  return simulatedDevice;
}
