import { findDayRecord } from '../../../src/core/journal/dayRepository';
import { eraseAllEntries, eraseDayHistory } from '../../../src/core/journal/erasure';
import { exportZip, importZip } from '../../support/archive';
import {
  addDevice,
  createDevicePair,
  editEntry,
  listTexts,
  seedPhotoEntry,
  syncDevices,
} from '../../support/syncDevices';
import { createContent, seedEntry, writeTestEntry } from '../../support/testServices';

it('erases a shared entry, although the other device edited it later', async () => {
  const { phone, tablet, advanceTo, syncBoth } = await createDevicePair();
  const entry = await writeTestEntry(phone, 'first');
  await syncBoth();
  await eraseAllEntries(phone);
  advanceTo('11:00');
  await editEntry(tablet, entry, 'later edit');

  await syncDevices(tablet, phone, tablet);

  expect([await listTexts(phone), await listTexts(tablet)]).toEqual([[], []]);
});

it('leaves no text and no media in iCloud', async () => {
  const { phone, server, zone, syncBoth } = await createDevicePair();
  await seedPhotoEntry(phone, '2027-01-09T09:00:00Z', 'secret');
  await syncBoth();

  await eraseAllEntries(phone);
  await syncDevices(phone);

  expect(zone.getRecord('entry_entry-secret')?.payload).not.toMatch(/"secret/);
  expect(server.getAccount().files.size).toBe(0);
});

it('erases the other device’s media files and day history', async () => {
  const { phone, tablet, advanceTime, syncBoth } = await createDevicePair();
  await writeTestEntry(phone, 'first');
  await seedPhotoEntry(phone, '2027-01-09T09:00:00Z');
  await syncBoth();
  advanceTime({ days: 1 });

  await eraseAllEntries(phone);
  await syncBoth();

  const { fileStore } = tablet.device;
  expect(await fileStore.listDirectory(fileStore.mediaDirectory)).toEqual([]);
  expect(await tablet.database.query('SELECT * FROM day_records')).toEqual([]);
});

it('erases an older entry that only iCloud had', async () => {
  const { phone, tablet, advanceTo, syncBoth } = await createDevicePair();
  await writeTestEntry(tablet, 'older');
  await syncDevices(tablet);
  advanceTo('11:00');

  await eraseAllEntries(phone);
  await syncBoth();

  expect([await listTexts(phone), await listTexts(tablet)]).toEqual([[], []]);
});

it.each(['phone', 'tablet'] as const)(
  'erases an older entry that only the tablet had, when the %s syncs first',
  async (firstName) => {
    const pair = await createDevicePair();
    await writeTestEntry(pair.tablet, 'older');
    pair.advanceTo('11:00');
    await eraseAllEntries(pair.phone);
    pair.advanceTo('12:00');

    await syncDevices(pair[firstName]);
    await pair.syncBoth();

    expect([await listTexts(pair.phone), await listTexts(pair.tablet)]).toEqual([[], []]);
  },
);

it('keeps an entry written between the erasure and its upload', async () => {
  const { phone, tablet, advanceTo, syncBoth } = await createDevicePair();
  advanceTo('11:00');
  await eraseAllEntries(phone);
  advanceTo('12:00');
  await writeTestEntry(tablet, 'newer');
  await syncDevices(tablet);
  advanceTo('13:00');

  await syncBoth();

  expect(await listTexts(phone)).toEqual(['newer']);
});

it('gives an erased day its lockAt again when a later entry arrives for it', async () => {
  const { phone, tablet, advanceTo, advanceTime, syncBoth } = await createDevicePair();
  await writeTestEntry(tablet, 'older');
  await syncBoth();
  advanceTo('11:00');
  await eraseAllEntries(phone);
  advanceTo('12:00');
  const { dayKey, lockAt } = await writeTestEntry(tablet, 'newer');
  advanceTime({ days: 1 });
  await phone.database.runTransaction((transaction) => eraseDayHistory(transaction, '2027-01-11'));

  await syncBoth();

  expect(await findDayRecord(phone.database, dayKey)).toMatchObject({ lockAt, entryCount: 1 });
});

it('keeps a later entry from a device whose clock is hours behind', async () => {
  const pair = await createDevicePair({ now: '2027-01-10T04:00:00Z' });
  pair.advanceTo('11:00');
  await eraseAllEntries(pair.phone);
  pair.advanceTo('11:01');
  await writeTestEntry(pair.tablet, 'newer');
  pair.tablet.clock.setDeviceTime('2027-01-10T11:01:00Z');

  await pair.syncBoth();

  expect(await listTexts(pair.phone)).toEqual(['newer']);
});

it.each([10, 120])(
  'keeps a later entry from a device that lost an hour and syncs after %d minutes',
  async (minutes) => {
    const { phone, tablet, advanceTime, syncBoth } = await createDevicePair();
    phone.clock.advanceTime({ hours: 1 });
    await eraseAllEntries(phone);
    await syncDevices(phone);
    advanceTime({ minutes: 1 });
    await writeTestEntry(tablet, 'newer');
    advanceTime({ minutes });

    await syncBoth();

    expect(await listTexts(phone)).toEqual(['newer']);
  },
);

it('keeps later entries when the erasing device’s clock was a year ahead', async () => {
  const { phone, tablet, advanceTo, syncBoth } = await createDevicePair();
  advanceTo('11:00');
  phone.clock.setDeviceTime('2028-01-10T11:00:00Z');
  await eraseAllEntries(phone);
  phone.clock.setDeviceTime('2027-01-10T11:00:00Z');
  advanceTo('12:00');
  await writeTestEntry(tablet, 'on the tablet');
  advanceTo('13:00');
  await syncBoth();

  await writeTestEntry(phone, 'on the phone');
  await syncBoth();

  expect(await listTexts(tablet)).toEqual(['on the tablet', 'on the phone']);
});

it('keeps the journal of a device that joins the account afterwards', async () => {
  const { phone, advanceTo } = await createDevicePair();
  advanceTo('11:00');
  await eraseAllEntries(phone);
  await syncDevices(phone);
  advanceTo('12:00');
  const newDevice = await addDevice(phone);
  await seedEntry(newDevice, '2026-06-01T09:00:00Z', 'never synced');

  await syncDevices(newDevice, phone);

  expect(await listTexts(phone)).toEqual(['never synced']);
});

it('keeps words typed into an open Composer after the erasure arrived', async () => {
  const { phone, tablet, advanceTo, syncBoth } = await createDevicePair();
  const entry = await writeTestEntry(tablet, 'before');
  await syncBoth();
  advanceTo('11:00');
  await eraseAllEntries(phone);
  await syncBoth();

  await tablet.entries.saveContent(entry, createContent('typed after'));
  await syncBoth();

  expect(await listTexts(phone)).toEqual(['typed after']);
});

it.each([true, false])('keeps a restore, with the erasure synced first: %s', async (isSynced) => {
  const { phone, tablet, advanceTo, syncBoth } = await createDevicePair();
  await seedEntry(phone, '2027-01-09T09:00:00Z', 'restored text');
  const zipBytes = await exportZip(phone);
  await syncBoth();
  advanceTo('11:00');
  await eraseAllEntries(phone);
  if (isSynced) await syncBoth();

  await importZip(phone, zipBytes);
  await syncBoth();

  expect(await listTexts(phone)).toEqual(['restored text']);
  expect(await listTexts(tablet)).toEqual(['restored text']);
});

it('does not carry an erasure into another account', async () => {
  const { phone, advanceTo } = await createDevicePair();
  const otherDevice = await addDevice(phone);
  otherDevice.device.cloud.updateState({ accountId: 'other' });
  await writeTestEntry(otherDevice, 'other account');
  await syncDevices(otherDevice);
  advanceTo('11:00');
  await eraseAllEntries(phone);
  phone.device.cloud.updateState({ accountId: 'other' });
  await syncDevices(phone);

  await phone.sync.acceptQuestion('accountChanged');
  await syncDevices(phone, otherDevice);

  expect(await listTexts(otherDevice)).toEqual(['other account']);
  expect(await listTexts(phone)).toEqual(['other account']);
});

it('does not carry an erasure into the first account that the device joins', async () => {
  const { phone, advanceTo } = await createDevicePair();
  await writeTestEntry(phone, 'years of writing');
  await syncDevices(phone);
  advanceTo('11:00');
  const newDevice = await addDevice(phone);
  newDevice.device.cloud.updateState({ accountStatus: 'noAccount' });
  await writeTestEntry(newDevice, 'trying the app');
  await eraseAllEntries(newDevice);

  newDevice.device.cloud.updateState({ accountStatus: 'available' });
  await syncDevices(newDevice, phone);

  expect(await listTexts(phone)).toEqual(['years of writing']);
});

it('does not bring back an erased edit when an earlier export is restored', async () => {
  const { phone, tablet, advanceTo, syncBoth } = await createDevicePair();
  const entry = await writeTestEntry(phone, 'exported');
  const zipBytes = await exportZip(phone);
  advanceTo('11:00');
  await editEntry(phone, entry, 'erased edit');
  await syncBoth();
  advanceTo('12:00');
  await eraseAllEntries(phone);
  await importZip(phone, zipBytes);

  await syncBoth();

  expect([await listTexts(phone), await listTexts(tablet)]).toEqual([['exported'], ['exported']]);
});
