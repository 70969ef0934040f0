import { correctClock } from '../../../src/core/journal/correctClock';
import { findEntry } from '../../../src/core/journal/entryRepository';
import { getLockTimeSettings } from '../../../src/core/journal/lockTimeService';
import { getCurrentStreak } from '../../../src/core/journal/streakRepository';
import { createDevicePair } from '../../support/syncDevices';
import { createTestServices, seedEntry, writeTestEntry } from '../../support/testServices';

const TRUE_TIME = '2027-01-10T15:00:00Z';

async function recoverFromWrongYear() {
  const services = await createTestServices({ now: TRUE_TIME });
  await seedEntry(services, '2027-01-09T12:00:00Z');
  const todayEntry = await writeTestEntry(services, 'before the mistake');
  services.clock.setDeviceTime('2028-01-10T15:00:00Z');
  const futureEntry = await writeTestEntry(services, 'in the wrong year');
  await services.lockTime.changeLockTime(1380);
  services.clock.setDeviceTime(TRUE_TIME);
  await correctClock(services, Date.parse(TRUE_TIME));
  await services.today.refresh();
  return { ...services, todayEntry, futureEntry };
}

it('accepts new entries today', async () => {
  const { entries } = await recoverFromWrongYear();

  expect(await entries.createDraft()).toMatchObject({ dayKey: '2027-01-10' });
});

it('leaves the streak intact', async () => {
  const { database, today } = await recoverFromWrongYear();

  expect(await getCurrentStreak(database, today.getValue())).toBe(2);
});

it('keeps locked what the wrong time locked', async () => {
  const { database, todayEntry } = await recoverFromWrongYear();

  expect(await findEntry(database, todayEntry.id)).toMatchObject({ state: 'locked' });
});

it('keeps a future-dated entry, locked and outside the streak', async () => {
  const { database, futureEntry } = await recoverFromWrongYear();

  expect(await findEntry(database, futureEntry.id)).toMatchObject({
    plainText: 'in the wrong year',
    state: 'locked',
    isStreakEligible: false,
  });
});

it('moves a pending lock time to the true tomorrow', async () => {
  const { database } = await recoverFromWrongYear();

  expect(await getLockTimeSettings(database, '2027-01-11')).toMatchObject({
    lockTimeMinutes: 1380,
  });
});

it('moves a pending lock time that was already synced on every device', async () => {
  const { phone, tablet, syncBoth } = await createDevicePair();
  phone.clock.setDeviceTime('2028-01-10T10:00:00Z');
  await phone.lockTime.changeLockTime(1380);
  await syncBoth();

  phone.clock.setDeviceTime('2027-01-10T10:00:00Z');
  await syncBoth();

  expect(await getLockTimeSettings(tablet.database, '2027-01-11')).toMatchObject({
    lockTimeMinutes: 1380,
  });
});
