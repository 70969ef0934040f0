import { CloudError } from '../../src/core/platform/CloudError';
import { HOUR_MS, MINUTE_MS } from '../../src/models/Time';
import type { RequestInterceptor } from '../fakeCloud';
import type { SimulatedDevice } from './simulatedDevice';
import type { Action } from './Simulation';
import { runUserAction, USER_ACTIONS } from './userActions';

async function syncWith(device: SimulatedDevice, interceptor: RequestInterceptor): Promise<void> {
  device.device.cloud.interceptRequests(interceptor);
  await device.services.sync.syncNow();
  device.device.cloud.interceptRequests();
}

export const SYNC_ACTIONS = {
  sync: (_simulation, device) => device.services.sync.syncNow(),

  syncWithLostReplies: ({ random }, device) =>
    syncWith(device, ({ method }, send) => {
      send();
      if (random.nextBoolean(method === 'saveRecords' ? 0.6 : 0.15)) {
        throw new CloudError('networkFailure', 'the response was lost');
      }
    }),

  async syncWithCrash({ random }, device) {
    device.scheduleCrash(random.nextInteger(0, 90));
    await device.services.sync.syncNow();
    await device.restartApp();
  },

  /** The user types while the upload is on its way. */
  syncWhileTyping: (simulation, device) =>
    syncWith(device, async ({ method }, send) => {
      send();
      if (method !== 'saveRecords') return;
      device.device.cloud.interceptRequests();
      simulation.advanceTime(1000);
      await runUserAction(simulation, device, USER_ACTIONS.continueTyping);
    }),

  /** Another device uploads between this one's pull and its push. */
  syncWithRace: ({ random, devices }, device) =>
    syncWith(device, async ({ method }, send) => {
      if (method === 'saveRecords') {
        const otherDevice = random.pickItem(devices.filter((other) => other !== device));
        await otherDevice?.services.sync.syncNow();
      }
      send();
    }),

  toggleNetwork({ random }, { device }) {
    device.cloud.updateState({ isOnline: random.nextBoolean(0.55) });
  },

  expireChangeTokens: ({ server }) => server.getAccount().getZone().expireChangeTokens(),

  resetZone: ({ server }) => {
    server.getAccount().resetZone();
    server.getAccount().createZone();
  },

  waitForHours: ({ random, advanceTime }) =>
    advanceTime(random.nextInteger(MINUTE_MS, 9 * HOUR_MS)),
} satisfies Record<string, Action>;
