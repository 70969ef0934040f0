import { CloudError } from '../../../src/core/platform/CloudError';
import { flushPromises, registerCleanup } from '../../support/cleanup';
import {
  attachPhoto,
  createDevicePair,
  editEntry,
  failRequests,
  listTexts,
  recordRequests,
  type SyncDevice,
} from '../../support/syncDevices';
import { writeTestEntry } from '../../support/testServices';

async function startDevicePair() {
  const pair = await createDevicePair();
  registerCleanup(pair.phone.sync.start());
  registerCleanup(pair.tablet.sync.start());
  await flushPromises();
  return pair;
}

/** The number of runs that `action` causes on `device`. */
async function countRuns(device: SyncDevice, action: () => unknown) {
  const { runCount } = device.sync.getValue();
  await action();
  await flushPromises();
  return device.sync.getValue().runCount - runCount;
}

function countRunsAfter(device: SyncDevice, durationMs: number) {
  return countRuns(device, () => device.clock.advanceTime(durationMs));
}

describe('triggers', () => {
  it('uploads 3 seconds after the last save, and the other device pulls on the push', async () => {
    const { phone, tablet } = await startDevicePair();
    const entry = await writeTestEntry(phone, 'first');
    await countRunsAfter(phone, 2000);
    await editEntry(phone, entry, 'second');

    expect(await countRunsAfter(phone, 2999)).toBe(0);
    expect(await countRunsAfter(phone, 1)).toBe(1);
    expect(await listTexts(tablet)).toEqual(['second']);
  });

  it.each(['active', 'background'] as const)('runs when the app becomes %s', async (state) => {
    const { phone } = await startDevicePair();
    const { appLifecycle } = phone.device;
    expect(await countRuns(phone, () => appLifecycle.setValue('inactive'))).toBe(0);

    expect(await countRuns(phone, () => appLifecycle.setValue(state))).toBe(1);
  });

  it('uploads a save that commits in the background without the debounce', async () => {
    const { phone, tablet } = await startDevicePair();
    await countRuns(phone, () => phone.device.appLifecycle.setValue('background'));

    await writeTestEntry(phone, 'last autosave');
    await countRunsAfter(phone, 0);

    expect(await listTexts(tablet)).toEqual(['last autosave']);
  });

  it('runs on reconnect', async () => {
    const { phone } = await startDevicePair();
    const { cloud } = phone.device;
    cloud.updateState({ isOnline: false });

    expect(await countRuns(phone, () => cloud.updateState({ isOnline: true }))).toBe(1);
  });

  it('waits for the account notification while the account is unavailable', async () => {
    const { phone } = await startDevicePair();
    const { cloud } = phone.device;
    await countRuns(phone, () => cloud.updateState({ accountStatus: 'temporarilyUnavailable' }));

    expect(await countRunsAfter(phone, 3_600_000)).toBe(0);
    await countRuns(phone, () => cloud.updateState({ accountStatus: 'available' }));
    expect(phone.sync.getValue().recordProblem).toBeNull();
  });

  it('joins the requests made during a run into one more run', async () => {
    const { phone } = await startDevicePair();
    const { promise: response, resolve: sendResponse } = createDeferred();
    phone.device.cloud.interceptRequests((_request, send) => response.then(send));

    const requests = await recordRequests(phone, async () => {
      for (let index = 0; index < 4; index++)
        await countRuns(phone, () => void phone.sync.syncNow());
    });

    expect(requests).toHaveLength(1);
    expect(await countRuns(phone, sendResponse)).toBe(2);
  });

  it('sends no further batch once the account changes during a run', async () => {
    const { phone, server } = await startDevicePair();
    server.getAccount('other').createZone();
    await writeTestEntry(phone, 'private');
    phone.device.cloud.interceptRequests(({ method }, send) => {
      send();
      if (method === 'fetchAccountId') phone.device.cloud.updateState({ accountId: 'other' });
    });

    await phone.sync.syncNow();

    expect(server.getAccount('other').getZone().listRecordNames()).toEqual([]);
    expect(phone.sync.getValue().recordProblem).toBe('accountChanged');
  });
});

describe('retries', () => {
  it.each([
    ['networkFailure', 'offline'],
    ['networkUnavailable', 'offline'],
    ['serviceUnavailable', 'busy'],
    ['zoneBusy', 'busy'],
    ['other', 'failed'],
  ] as const)('doubles the delay after each %s', async (code, expectedProblem) => {
    const { phone } = await startDevicePair();
    failRequests(phone, 'fetchChanges', new CloudError(code, 'failure'));
    await phone.sync.syncNow();

    for (const delayMs of [2000, 4000, 8000]) {
      expect(await countRunsAfter(phone, delayMs - 1)).toBe(0);
      expect(await countRunsAfter(phone, 1)).toBe(1);
    }
    expect(phone.sync.getValue().recordProblem).toBe(expectedProblem);
  });

  it('starts no run during a retry-after, not even on request', async () => {
    const { phone } = await startDevicePair();
    failRequests(phone, 'fetchChanges', new CloudError('requestRateLimited', 'wait', 30_000));
    await phone.sync.syncNow();

    expect(await countRunsAfter(phone, 29_999)).toBe(0);
    expect(await countRuns(phone, phone.sync.syncNow)).toBe(0);
    expect(await countRunsAfter(phone, 1)).toBe(1);
  });

  it('does not let a save cut the backoff short', async () => {
    const { phone } = await startDevicePair();
    failRequests(phone, 'fetchChanges', new CloudError('serviceUnavailable', 'failure'));
    await phone.sync.syncNow();
    await countRunsAfter(phone, 2000);

    await writeTestEntry(phone, 'first');

    expect(await countRunsAfter(phone, 3000)).toBe(0);
  });

  it('polls an unfinished upload until it ends', async () => {
    const { phone, server } = await startDevicePair();
    phone.device.cloud.updateState({ areTransfersPaused: true });
    await attachPhoto(phone, await writeTestEntry(phone, 'first'));
    await phone.sync.syncNow();

    phone.device.cloud.updateState({ areTransfersPaused: false });
    await countRunsAfter(phone, 2000);

    expect(server.getAccount().files.size).toBe(2);
  });

  it('starts no run after the service stopped', async () => {
    const { phone } = await createDevicePair();
    phone.device.cloud.updateState({ isOnline: false });
    const stop = phone.sync.start();
    await writeTestEntry(phone, 'first');
    await flushPromises();

    stop();

    expect(await countRunsAfter(phone, 3_600_000)).toBe(0);
  });
});

function createDeferred() {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
