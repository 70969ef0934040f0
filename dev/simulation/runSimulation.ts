import { HOUR_MS, MINUTE_MS } from '../../src/models/Time';
import { createFakeClock } from '../fakeClock';
import { createFakeCloudServer } from '../fakeCloudServer';
import {
  assertBalances,
  assertConverged,
  assertExpectedWinners,
  assertMediaAvailable,
  assertNoRegression,
  assertNoTextLost,
  assertNoUnlockLost,
} from './invariants';
import { createSimulationRandom } from './random';
import { createSimulatedDevice, type SimulatedDevice } from './simulatedDevice';
import type { Simulation } from './Simulation';
import { SYNC_ACTIONS } from './syncActions';
import { runUserAction, USER_ACTIONS } from './userActions';
import { createUserHistory } from './userHistory';

const START_TIME = '2027-01-10T14:00:00Z';
const ACTION_COUNT = 80;
const MAX_SKEWS_MS = [0, MINUTE_MS, 10 * MINUTE_MS, 3 * HOUR_MS];
const FINAL_ROUND_COUNT = 3;

const ACTIONS = { ...USER_ACTIONS, ...SYNC_ACTIONS };

type ActionName = keyof typeof ACTIONS;

const ACTION_WEIGHTS: Record<ActionName, number> = {
  createEntry: 14,
  editEntry: 44,
  continueTyping: 20,
  deleteEntry: 6,
  unlockEntry: 12,
  buyCredits: 8,
  changeLockTime: 3,
  deleteAllEntries: 1,
  sync: 40,
  syncWithLostReplies: 12,
  syncWithCrash: 8,
  syncWhileTyping: 8,
  syncWithRace: 10,
  toggleNetwork: 12,
  expireChangeTokens: 1,
  resetZone: 1,
  waitForHours: 6,
};

const WEIGHTED_NAMES = Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) =>
  Array<ActionName>(weight).fill(name as ActionName),
);

async function createSimulation(seed: number): Promise<Simulation> {
  const random = createSimulationRandom(seed);
  const serverClock = createFakeClock(START_TIME, 'UTC');
  const server = createFakeCloudServer(serverClock);
  server.limits.pageSize = random.nextInteger(2, 12);
  server.limits.maxBatchSize = random.nextInteger(2, 12);

  const maxSkewMs = random.pickItem(MAX_SKEWS_MS) ?? 0;
  const devices: SimulatedDevice[] = [];
  for (const name of ['a', 'b', 'c']) {
    const now = Date.parse(START_TIME) + random.nextInteger(-maxSkewMs, maxSkewMs);
    const device = await createSimulatedDevice(name, new Date(now).toISOString(), server);
    await device.services.sync.syncNow();
    devices.push(device);
  }

  return {
    random,
    server,
    devices,
    history: createUserHistory(),
    step: 0,
    advanceTime(durationMs) {
      serverClock.advanceTime(durationMs);
      devices.forEach(({ device }) => device.clock.advanceTime(durationMs));
    },
  };
}

async function runAction(simulation: Simulation, device: SimulatedDevice, name: ActionName) {
  simulation.advanceTime(simulation.random.nextInteger(1, 2 * MINUTE_MS));
  const previousEntries = await device.listEntries();
  await runUserAction(simulation, device, ACTIONS[name]);
  assertNoRegression(previousEntries, await device.listEntries());
}

async function assertFinalState(simulation: Simulation): Promise<void> {
  const { devices, history } = simulation;
  devices.forEach(({ device }) => device.cloud.updateState({ isOnline: true }));
  for (let round = 0; round < FINAL_ROUND_COUNT; round++) {
    for (const device of devices) await runAction(simulation, device, 'sync');
  }
  const entries = (await devices[0]?.listEntries()) ?? [];
  await assertConverged(devices);
  assertNoTextLost(history, entries);
  assertNoUnlockLost(history, entries);
  assertExpectedWinners(history, entries);
  await assertBalances(simulation);
  await assertMediaAvailable(simulation);
}

/**
 * Three devices with real databases act at random against one fake iCloud. Rejects with the broken
 * invariant and the actions that led to it.
 */
export async function runSimulation(seed: number): Promise<void> {
  const simulation = await createSimulation(seed);
  const { random, devices } = simulation;
  const log: string[] = [];
  try {
    for (let index = 0; index < ACTION_COUNT; index++) {
      const device = random.pickItem(devices) as SimulatedDevice;
      const name = random.pickItem(WEIGHTED_NAMES) as ActionName;
      log.push(`${simulation.step + 1}:${device.name}.${name}`);
      await runAction(simulation, device, name);
    }
    await assertFinalState(simulation);
  } catch (cause) {
    throw new Error(`seed ${seed}: ${String(cause)}\nactions: ${log.join(' ')}`, { cause });
  } finally {
    devices.forEach(({ device }) => device.sqlite.dispose());
  }
}
