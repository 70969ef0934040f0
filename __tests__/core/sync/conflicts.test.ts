import { getCreditBalance } from '../../../src/core/billing/ledgerRepository';
import { findDayRecord } from '../../../src/core/journal/dayRepository';
import { getEntryState } from '../../../src/core/journal/entryLock';
import { getLockTimeSettings } from '../../../src/core/journal/lockTimeService';
import { getCurrentStreak } from '../../../src/core/journal/streakRepository';
import {
  addDevice,
  attachPhoto,
  createDevicePair,
  editEntry,
  getEntry,
  listTexts,
  type SyncDevice,
  syncDevices,
} from '../../support/syncDevices';
import { createBody, createContent, seedEntry, writeTestEntry } from '../../support/testServices';

async function createSharedEntry() {
  const pair = await createDevicePair();
  const entry = await writeTestEntry(pair.phone, 'first');
  await pair.syncBoth();
  return { ...pair, entry };
}

function buyCredits({ purchases }: SyncDevice, creditCount: 1 | 5) {
  return purchases.buyProduct(`app.inkset.journal.credits.${creditCount}`);
}

describe('entries', () => {
  it('replaces a version with its successor, and keeps no other version', async () => {
    const { phone, tablet, entry, syncBoth } = await createSharedEntry();

    await editEntry(tablet, entry, 'second');
    await syncBoth();

    expect(await getEntry(phone, entry)).toMatchObject({ plainText: 'second', otherVersions: [] });
  });

  it('lets a 19:50 edit that arrives at 22:00 win over a 19:30 edit, locked', async () => {
    const { phone, tablet, entry, advanceTo, syncBoth } = await createSharedEntry();
    advanceTo('19:30');
    await editEntry(phone, entry, 'at 19:30');
    await syncDevices(phone);
    advanceTo('19:50');
    await editEntry(tablet, entry, 'at 19:50');

    advanceTo('22:00');
    await syncBoth();

    expect(await getEntry(phone, entry)).toMatchObject({ plainText: 'at 19:50', state: 'locked' });
  });

  it('keeps the losing edit and its photo as an other version on both devices', async () => {
    const { phone, tablet, entry, advanceTo, syncBoth } = await createSharedEntry();
    const photo = await attachPhoto(phone, await editEntry(phone, entry, 'loses'));
    advanceTo('11:00');
    await editEntry(tablet, entry, 'wins');

    await syncBoth();

    const otherVersions = [{ bodyRich: createBody('loses'), attachments: [photo] }];
    expect(await getEntry(phone, entry)).toMatchObject({ plainText: 'wins', otherVersions });
    expect(await getEntry(tablet, entry)).toMatchObject({ plainText: 'wins', otherVersions });
  });

  it('keeps an other version after its own device edits the winner', async () => {
    const { phone, tablet, entry, advanceTo, syncBoth } = await createSharedEntry();
    await editEntry(phone, entry, 'loses');
    advanceTo('11:00');
    await editEntry(tablet, entry, 'wins');
    await syncBoth();

    await editEntry(phone, entry, 'edited again');
    await syncBoth();

    expect((await getEntry(tablet, entry)).otherVersions).toMatchObject([
      { bodyRich: createBody('loses') },
    ]);
  });

  it('keeps a version that arrives under an open Composer', async () => {
    const { phone, tablet, entry, syncBoth } = await createSharedEntry();
    await editEntry(tablet, entry, 'remote');
    await syncBoth();

    await phone.entries.saveContent(entry, createContent('typed'));
    await syncBoth();

    expect(await getEntry(tablet, entry)).toMatchObject({
      plainText: 'typed',
      otherVersions: [{ bodyRich: createBody('remote') }],
    });
  });

  it('deletes an entry that an offline device has locked since', async () => {
    const { phone, tablet, entry, advanceTo, syncBoth } = await createSharedEntry();
    advanceTo('11:00');
    await phone.entries.deleteEntry(entry.id);
    advanceTo('20:00');
    await tablet.today.refresh();

    await syncBoth();

    expect([await listTexts(phone), await listTexts(tablet)]).toEqual([[], []]);
  });

  it('keeps an entry deleted at 19:00 and edited elsewhere at 19:10', async () => {
    const { phone, tablet, entry, advanceTo, syncBoth } = await createSharedEntry();
    advanceTo('19:00');
    await phone.entries.deleteEntry(entry.id);
    advanceTo('19:10');
    await editEntry(tablet, entry, 'survives');

    await syncBoth();

    expect(await listTexts(phone)).toEqual(['survives']);
  });

  it('keeps two entries from each of two offline free devices', async () => {
    const { phone, tablet, syncBoth } = await createDevicePair();
    for (const device of [phone, phone, tablet, tablet]) await writeTestEntry(device, 'text');

    await syncBoth();

    expect(await listTexts(phone)).toHaveLength(4);
  });

  it('counts three days that arrive in reverse order as a streak of 3', async () => {
    const { phone, tablet, server, syncBoth } = await createDevicePair();
    server.limits.pageSize = 1;
    for (const day of ['09', '08', '07']) await seedEntry(phone, `2027-01-${day}T09:00:00Z`);

    await syncBoth();

    expect(await getCurrentStreak(tablet.database, tablet.today.getValue())).toBe(3);
  });
});

describe('lock time', () => {
  it('replaces a new device’s onboarding choice with the synced one', async () => {
    const { phone } = await createDevicePair();
    const newDevice = await addDevice(phone, { lockTimeMinutes: 1380 });

    await syncDevices(newDevice, phone);

    for (const { database } of [phone, newDevice]) {
      expect((await getLockTimeSettings(database, '2027-01-10')).lockTimeMinutes).toBe(1200);
    }
  });

  it('takes the later of two changes', async () => {
    const { phone, tablet, advanceTo, syncBoth } = await createDevicePair();
    await phone.lockTime.changeLockTime(1260);
    advanceTo('11:00');
    await tablet.lockTime.changeLockTime(1320);

    await syncBoth();

    expect((await getLockTimeSettings(phone.database, '2027-01-11')).lockTimeMinutes).toBe(1320);
  });

  it('merges a day to the earliest lockAt, while entries keep their own', async () => {
    const { phone, tablet, syncBoth } = await createDevicePair({ timeZone: 'Europe/Berlin' });
    const londonEntry = await writeTestEntry(phone, 'London');
    await writeTestEntry(tablet, 'Berlin');

    await syncBoth();

    const day = await findDayRecord(phone.database, '2027-01-10');
    expect(day?.lockAt).toBe(Date.parse('2027-01-10T19:00:00Z'));
    expect((await getEntry(tablet, londonEntry)).lockAt).toBe(Date.parse('2027-01-10T20:00:00Z'));
  });
});

describe('credits', () => {
  async function createLockedEntries() {
    const pair = await createDevicePair();
    const first = await seedEntry(pair.phone, '2027-01-08T09:00:00Z');
    const second = await seedEntry(pair.phone, '2027-01-09T09:00:00Z');
    await buyCredits(pair.phone, 1);
    await pair.syncBoth();
    return { ...pair, first, second };
  }

  it('counts a purchase once when the store delivers it to both devices', async () => {
    const { phone, tablet, syncBoth } = await createDevicePair();
    await buyCredits(phone, 5);
    const { transactions } = phone.device.billing.state.getValue();
    tablet.device.billing.getUnfinishedTransactions = async () => transactions;
    await tablet.purchases.reconcilePurchases();
    expect(await getCreditBalance(tablet.database)).toBe(5);

    await syncBoth();

    expect(await getCreditBalance(phone.database)).toBe(5);
    expect(await getCreditBalance(tablet.database)).toBe(5);
  });

  it('charges once when two offline devices unlock the same entry', async () => {
    const { phone, tablet, first, advanceTo, syncBoth } = await createLockedEntries();
    await phone.purchases.spendCredit(first.id);
    advanceTo('11:00');
    await tablet.purchases.spendCredit(first.id);

    await syncBoth();

    expect(await getCreditBalance(phone.database)).toBe(0);
  });

  it('unlocks both entries at a balance of −1 when they differ', async () => {
    const { phone, tablet, first, second, syncBoth } = await createLockedEntries();
    await phone.purchases.spendCredit(first.id);
    await tablet.purchases.spendCredit(second.id);

    await syncBoth();

    expect(await getCreditBalance(phone.database)).toBe(-1);
    expect((await getEntry(phone, second)).state).toBe('unlocked');
    expect((await getEntry(tablet, first)).state).toBe('unlocked');
  });

  it('carries no content with an unlock, so an older copy cannot win by it', async () => {
    const { phone, tablet, entry, advanceTo, syncBoth } = await createSharedEntry();
    await editEntry(tablet, entry, 'newer');
    advanceTo('21:00');
    await buyCredits(phone, 1);
    await phone.purchases.spendCredit(entry.id);

    await syncBoth();

    expect(await getEntry(phone, entry)).toMatchObject({ plainText: 'newer', state: 'unlocked' });
  });
});

describe('a clock that was set forward', () => {
  async function writeInTheFuture() {
    const pair = await createDevicePair();
    await seedEntry(pair.phone, '2027-01-09T09:00:00Z');
    pair.phone.clock.setDeviceTime('2028-01-10T10:00:00Z');
    const futureEntry = await writeTestEntry(pair.phone, 'from 2028');
    pair.phone.clock.setDeviceTime('2027-01-10T10:00:00Z');
    return { ...pair, futureEntry };
  }

  it('is corrected by a sync, with the streak intact', async () => {
    const { phone } = await writeInTheFuture();

    await syncDevices(phone);
    await phone.today.refresh();

    expect(phone.today.getValue()).toMatchObject({ dayKey: '2027-01-10', isClosed: false });
    expect(await getCurrentStreak(phone.database, phone.today.getValue())).toBe(1);
  });

  it('leaves a future-dated entry locked and outside the streak on every device', async () => {
    const { tablet, futureEntry, syncBoth } = await writeInTheFuture();

    await syncBoth();

    expect(await getEntry(tablet, futureEntry)).toMatchObject({
      state: 'locked',
      isStreakEligible: false,
    });
  });

  it('is not lowered to a server time that went stale during a suspension', async () => {
    const { phone, entry, advanceTo } = await createSharedEntry();
    advanceTo('19:00');
    phone.time.getNow();
    phone.clock.setDeviceTime('2027-01-10T10:00:00Z');
    phone.device.cloud.interceptRequests(({ method }, send) => {
      send();
      if (method === 'fetchServerTime') phone.clock.advanceTime({ hours: 2 });
    });

    await syncDevices(phone);

    expect(phone.time.getNow()).toBe(Date.parse('2027-01-10T21:00:00Z'));
    expect(getEntryState(await getEntry(phone, entry), phone.time.getNow())).toBe('locked');
  });
});
