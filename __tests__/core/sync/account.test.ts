import {
  addDevice,
  createDevicePair,
  listTexts,
  recordRequests,
  seedPhotoEntry,
  syncDevices,
} from '../../support/syncDevices';
import { createTestServices, writeTestEntry } from '../../support/testServices';

describe('without an available account', () => {
  it.each([
    ['noAccount', 'signedOut'],
    ['restricted', 'restricted'],
    ['temporarilyUnavailable', 'accountUnavailable'],
    ['couldNotDetermine', 'failed'],
  ] as const)('reports %s as %s, and makes no request', async (accountStatus, expected) => {
    const phone = await createTestServices();
    phone.device.cloud.updateState({ accountStatus });
    await writeTestEntry(phone, 'local');

    await syncDevices(phone);

    expect(phone.sync.getValue().recordProblem).toBe(expected);
    expect(phone.device.cloud.requests).toEqual([]);
  });

  it('keeps the journal when the user signs out', async () => {
    const { phone } = await createDevicePair();
    await writeTestEntry(phone, 'first');
    await syncDevices(phone);
    phone.device.cloud.updateState({ accountStatus: 'noAccount' });

    await syncDevices(phone);

    expect(phone.sync.getValue().recordProblem).toBe('signedOut');
    expect(await listTexts(phone)).toEqual(['first']);
  });
});

describe('after an account switch', () => {
  /** The service is not started, so it misses the account notification. */
  async function switchAccount() {
    const pair = await createDevicePair();
    await seedPhotoEntry(pair.phone, '2027-01-08T09:00:00Z', 'synced');
    await syncDevices(pair.phone);
    await seedPhotoEntry(pair.phone, '2027-01-09T09:00:00Z', 'pending');
    pair.phone.device.cloud.updateState({ accountId: 'other' });
    return { ...pair, otherAccount: pair.server.getAccount('other') };
  }

  it.each([true, false])('uploads nothing, with a zone in that account: %s', async (hasZone) => {
    const { phone, otherAccount } = await switchAccount();
    if (hasZone) otherAccount.createZone();

    const requests = await recordRequests(phone, phone.sync.syncNow);

    expect(requests.map(({ method }) => method)).toEqual(['fetchChanges', 'fetchAccountId']);
    expect(otherAccount.files.size).toBe(0);
    expect(phone.sync.getValue().recordProblem).toBe('accountChanged');
  });

  it('uploads the whole journal once the user agrees', async () => {
    const { phone, otherAccount } = await switchAccount();
    await syncDevices(phone);
    const otherDevice = await addDevice(phone);
    otherDevice.device.cloud.updateState({ accountId: 'other' });

    await phone.sync.acceptQuestion('accountChanged');
    await syncDevices(phone, otherDevice);

    expect(await listTexts(otherDevice)).toEqual(['synced', 'pending']);
    expect(otherAccount.files.size).toBe(4);
  });

  it('resumes when the first account signs in again', async () => {
    const { phone, tablet, syncBoth } = await switchAccount();
    await syncDevices(phone);

    phone.device.cloud.updateState({ accountId: tablet.device.cloud.getValue().accountId });
    await syncBoth();

    expect(await listTexts(tablet)).toEqual(['synced', 'pending']);
  });
});

describe('after the user deleted the iCloud data', () => {
  async function deleteData() {
    const pair = await createDevicePair();
    await seedPhotoEntry(pair.phone, '2027-01-09T09:00:00Z');
    await syncDevices(pair.phone);
    pair.server.getAccount().deleteData();
    await syncDevices(pair.phone);
    return pair;
  }

  it('pauses and keeps the journal', async () => {
    const { phone } = await deleteData();

    expect(phone.sync.getValue().recordProblem).toBe('dataDeleted');
    expect(await listTexts(phone)).toEqual(['photo']);
  });

  it('stays paused after a restart, although a new device has recreated the zone', async () => {
    const { phone } = await deleteData();
    const newDevice = await addDevice(phone);
    await syncDevices(newDevice);
    const restarted = await createTestServices({ device: phone.device });

    await syncDevices(restarted, newDevice);

    expect(newDevice.sync.getValue().recordProblem).toBeNull();
    expect(await listTexts(newDevice)).toEqual([]);
  });

  it('uploads records and media again once the user agrees', async () => {
    const { phone, tablet, server } = await deleteData();

    await phone.sync.acceptQuestion('dataDeleted');
    await syncDevices(phone, tablet);

    expect(await listTexts(tablet)).toEqual(['photo']);
    expect(server.getAccount().files.size).toBe(2);
  });
});

describe('with full storage', () => {
  it('pauses uploads and keeps them pending until there is room', async () => {
    const { phone, tablet, server, syncBoth } = await createDevicePair();
    server.limits.isStorageFull = true;
    await writeTestEntry(phone, 'waits');
    await syncBoth();
    expect(phone.sync.getValue().recordProblem).toBe('storageFull');

    server.limits.isStorageFull = false;
    await syncBoth();

    expect(await listTexts(tablet)).toEqual(['waits']);
  });

  it('still downloads the journal to a new device', async () => {
    const { phone, server } = await createDevicePair();
    await writeTestEntry(phone, 'first');
    await syncDevices(phone);
    server.limits.isStorageFull = true;
    const newDevice = await addDevice(phone);

    await syncDevices(newDevice);

    expect(await listTexts(newDevice)).toEqual(['first']);
  });
});
