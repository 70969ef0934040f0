import type { NodeDevice } from '../../../dev/node/createNodeDevice';
import { findDayRecord } from '../../../src/core/journal/dayRepository';
import { eraseAllEntries } from '../../../src/core/journal/erasure';
import { getLockTimeSettings } from '../../../src/core/journal/lockTimeService';
import { flushPromises } from '../../support/cleanup';
import { createTestServices, startTestServices, writeTestEntry } from '../../support/testServices';

async function readToday({ today }) {
  await today.refresh();
  return today.getValue();
}

describe("a day's lockAt", () => {
  it('follows the time zone until the first save', async () => {
    const services = await createTestServices();

    services.clock.setTimeZone('America/New_York');

    expect((await readToday(services)).lockAt).toBe(Date.parse('2027-01-11T01:00:00Z'));
  });

  it('is fixed by the first save', async () => {
    const services = await createTestServices();
    await writeTestEntry(services, 'text');

    services.clock.setTimeZone('America/New_York');

    expect((await readToday(services)).lockAt).toBe(Date.parse('2027-01-10T20:00:00Z'));
  });

  it('is fixed once the app has seen the day close', async () => {
    const { clock, entries } = await startTestServices();
    clock.advanceTo('2027-01-10T20:00:00Z');
    await flushPromises();

    clock.setTimeZone('America/New_York');

    await expect(entries.createDraft()).rejects.toMatchObject({ code: 'DAY_CLOSED' });
  });

  it('survives Delete all entries', async () => {
    const services = await createTestServices();
    await writeTestEntry(services, 'text');
    await eraseAllEntries(services);

    services.clock.setTimeZone('America/New_York');

    expect((await readToday(services)).lockAt).toBe(Date.parse('2027-01-10T20:00:00Z'));
  });

  it('is persisted on a later tick when the first attempt fails', async () => {
    const { clock, database, device } = await startTestServices();
    device.sqlite.setFailurePattern(/INSERT INTO day_records/);
    clock.advanceTo('2027-01-10T20:00:00Z');
    await flushPromises();
    device.sqlite.setFailurePattern(null);

    clock.advanceTime({ seconds: 1 });
    await flushPromises();

    expect(await findDayRecord(database, '2027-01-10')).toMatchObject({
      lockAt: Date.parse('2027-01-10T20:00:00Z'),
    });
  });
});

describe('on a full disk', () => {
  function fillDisk({ sqlite }: NodeDevice) {
    sqlite.setFailurePattern(/^(INSERT|UPDATE|REPLACE|DELETE)/, 'database or disk is full');
  }

  it('the journal opens although a lock is waiting to be persisted', async () => {
    const services = await createTestServices();
    await writeTestEntry(services, 'text');
    services.clock.advanceTo('2027-01-10T21:00:00Z');
    fillDisk(services.device);

    const { today } = await createTestServices({ device: services.device });

    expect(today.getValue().isClosed).toBe(true);
  });

  it('today closes on time', async () => {
    const { clock, device, today } = await startTestServices();
    fillDisk(device);

    clock.advanceTo('2027-01-10T20:00:00Z');
    await flushPromises();

    expect(today.getValue().isClosed).toBe(true);
  });
});

describe('a pending lock time', () => {
  it('is replaced by the next change', async () => {
    const { database, lockTime } = await createTestServices();
    await lockTime.changeLockTime(1380);

    await lockTime.changeLockTime(1260);

    expect(await getLockTimeSettings(database, '2027-01-10')).toMatchObject({
      lockTimeMinutes: 1200,
      pendingLockTimeMinutes: 1260,
      pendingDayKey: '2027-01-11',
    });
  });

  it('is cancelled by choosing the current lock time', async () => {
    const { database, lockTime } = await createTestServices();
    await lockTime.changeLockTime(1380);

    await lockTime.changeLockTime(1200);

    expect(await getLockTimeSettings(database, '2027-01-11')).toMatchObject({
      lockTimeMinutes: 1200,
      pendingLockTimeMinutes: null,
    });
  });

  it('has become the lock time when it is changed again days later', async () => {
    const services = await createTestServices();
    await services.lockTime.changeLockTime(1380);
    services.clock.advanceTime({ days: 3 });

    await services.lockTime.changeLockTime(600);

    expect((await readToday(services)).lockAt).toBe(Date.parse('2027-01-13T23:00:00Z'));
  });

  it.each([-1, 1440, 90.5])('cannot be %d', async (minutes) => {
    const { lockTime } = await createTestServices();

    await expect(lockTime.changeLockTime(minutes)).rejects.toMatchObject({
      code: 'INVALID_LOCK_TIME',
    });
  });
});
