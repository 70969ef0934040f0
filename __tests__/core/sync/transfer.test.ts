import { CloudError } from '../../../src/core/platform/CloudError';
import { readSyncCounts } from '../../../src/core/sync/syncCounts';
import { MAX_CHARACTER_COUNT } from '../../../src/models/Entry';
import type { TextRun } from '../../../src/models/RichText';
import {
  createDevicePair,
  createPhoto,
  editEntry,
  failRequests,
  getEntry,
  listTexts,
  recordRequests,
  seedEntries,
  seedPhotoEntry,
  syncDevices,
} from '../../support/syncDevices';
import { createTestServices, seedEntry, writeTestEntry } from '../../support/testServices';

const NETWORK_FAILURE = new CloudError('networkFailure', 'the connection dropped');

describe('requests', () => {
  it('makes one request when nothing changed', async () => {
    const { phone } = await createDevicePair();

    const requests = await recordRequests(phone, phone.sync.syncNow);

    expect(requests.map(({ method }) => method)).toEqual(['fetchChanges']);
  });

  it('uploads only the edited entry', async () => {
    const { phone, syncBoth } = await createDevicePair();
    await seedEntries(phone, 3);
    const entry = await writeTestEntry(phone, 'first');
    await syncBoth();
    await editEntry(phone, entry, 'second');

    const requests = await recordRequests(phone, phone.sync.syncNow);

    expect(requests.flatMap(({ recordNames }) => recordNames)).toEqual([`entry_${entry.id}`]);
  });

  it('uploads nothing of what it downloaded', async () => {
    const { phone, tablet } = await createDevicePair();
    await seedEntries(phone, 3);
    await syncDevices(phone);

    const requests = await recordRequests(tablet, tablet.sync.syncNow);

    expect(requests.flatMap(({ recordNames }) => recordNames)).toEqual([]);
  });

  it('halves a batch that exceeds the server’s limit', async () => {
    const { phone, server } = await createDevicePair();
    server.limits.maxBatchSize = 2;
    await seedEntries(phone, 8);

    const requests = await recordRequests(phone, phone.sync.syncNow);

    const saves = requests.filter(({ method }) => method === 'saveRecords');
    expect(saves.map(({ recordNames }) => recordNames.length)).toEqual([8, 4, 2, 2, 2, 2]);
  });

  it('syncs 100,000 characters whose record exceeds 1 MB', async () => {
    const { phone, tablet, syncBoth } = await createDevicePair();
    const bodyRich = Array.from({ length: MAX_CHARACTER_COUNT / 4 }, (_, index): TextRun => ({
      text: '😀語😀語',
      marks: index % 2 === 0 ? ['bold', 'italic'] : [],
    }));
    const entry = await seedEntry(phone, '2027-01-09T09:00:00Z', '', { bodyRich });

    await syncBoth();

    expect((await getEntry(tablet, entry)).plainText === entry.plainText).toBe(true);
  });
});

describe('interruptions', () => {
  it('resumes a pull after its last committed page, across a restart', async () => {
    const { phone, tablet, server } = await createDevicePair();
    server.limits.pageSize = 2;
    await seedEntries(phone, 6);
    await syncDevices(phone);
    failRequests(tablet, 'fetchChanges', NETWORK_FAILURE, 2);
    await syncDevices(tablet);
    tablet.device.cloud.interceptRequests();
    const restarted = await createTestServices({ device: tablet.device });

    const requests = await recordRequests(restarted, restarted.sync.syncNow);

    expect(requests.filter(({ method }) => method === 'fetchChanges')).toHaveLength(1);
    expect(await listTexts(restarted)).toHaveLength(6);
  });

  it('fetches a page again when it could not be stored', async () => {
    const { phone, tablet } = await createDevicePair();
    await seedEntries(phone, 2);
    await syncDevices(phone);
    tablet.device.sqlite.setFailurePattern(/INSERT INTO entries/, 'database or disk is full');
    await syncDevices(tablet);
    expect(tablet.sync.getValue().recordProblem).toBe('diskFull');
    tablet.device.sqlite.setFailurePattern(null);

    await syncDevices(tablet);

    expect(await listTexts(tablet)).toHaveLength(2);
  });

  it('does not upload again after a lost reply', async () => {
    const { phone } = await createDevicePair();
    await writeTestEntry(phone, 'first');
    phone.device.cloud.interceptRequests(({ method }, send) => {
      send();
      if (method === 'saveRecords') throw NETWORK_FAILURE;
    });
    await syncDevices(phone);

    const requests = await recordRequests(phone, phone.sync.syncNow);

    expect(requests.map(({ method }) => method)).toEqual(['fetchChanges']);
  });

  it('uploads an edit that was saved during the upload of its entry', async () => {
    const { phone, tablet } = await createDevicePair();
    const entry = await writeTestEntry(phone, 'first');
    phone.device.cloud.interceptRequests(async ({ method }, send) => {
      send();
      if (method === 'saveRecords') await editEntry(phone, entry, 'second');
    });

    await syncDevices(phone, tablet);

    expect(await listTexts(tablet)).toEqual(['second']);
  });

  it('merges and resends in the same run when the server record changed', async () => {
    const { phone, tablet, zone, advanceTo, syncBoth } = await createDevicePair();
    const entry = await writeTestEntry(phone, 'first');
    await syncBoth();
    await editEntry(tablet, entry, 'from the tablet');
    advanceTo('11:00');
    await editEntry(phone, entry, 'from the phone');
    phone.device.cloud.interceptRequests(async ({ method }, send) => {
      if (method === 'saveRecords') await syncDevices(tablet);
      send();
    });

    await syncDevices(phone);

    expect(zone.getRecord(`entry_${entry.id}`)?.payload).toMatch(/from the phone.*from the tablet/);
  });
});

describe('a server that lost data', () => {
  it('refetches 200 records after an expired token, without duplicates or uploads', async () => {
    const { phone, tablet, zone, syncBoth } = await createDevicePair();
    await seedEntries(phone, 200);
    await syncBoth();
    zone.expireChangeTokens();

    const requests = await recordRequests(tablet, tablet.sync.syncNow);

    expect(await listTexts(tablet)).toHaveLength(200);
    expect(requests.flatMap(({ recordNames }) => recordNames)).toEqual([]);
    expect(tablet.sync.getValue().recordProblem).toBeNull();
  });

  it('recreates a missing zone and uploads the journal again', async () => {
    const { phone, tablet, server } = await createDevicePair();
    await seedEntries(phone, 2);
    await syncDevices(phone);
    server.getAccount().resetZone();

    await syncDevices(phone, tablet);

    expect(await listTexts(tablet)).toEqual(['day 8', 'day 9']);
  });

  it('uploads a deleted record again instead of deleting the entry', async () => {
    const { phone, zone } = await createDevicePair();
    const entry = await writeTestEntry(phone, 'first');
    await syncDevices(phone);
    zone.deleteRecord(`entry_${entry.id}`);

    await syncDevices(phone);

    expect(zone.getRecord(`entry_${entry.id}`)?.payload).toContain('first');
  });

  it('creates a record that was deleted between the pull and the push', async () => {
    const { phone, zone } = await createDevicePair();
    const entry = await writeTestEntry(phone, 'first');
    await syncDevices(phone);
    await editEntry(phone, entry, 'second');
    phone.device.cloud.interceptRequests(({ method }, send) => {
      if (method === 'saveRecords') zone.deleteRecord(`entry_${entry.id}`);
      send();
    });

    await syncDevices(phone);

    expect(zone.getRecord(`entry_${entry.id}`)?.payload).toContain('second');
  });
});

describe('a record that cannot sync', () => {
  it('does not block the others when the server refuses it', async () => {
    const { phone, tablet, server, syncBoth } = await createDevicePair();
    const refusedEntry = await writeTestEntry(phone, 'refused');
    await writeTestEntry(phone, 'accepted');
    server.limits.refusedNames.add(`entry_${refusedEntry.id}`);

    await syncBoth();

    expect(await listTexts(tablet)).toEqual(['accepted']);
    expect(phone.sync.getValue().recordProblem).toBe('refused');
    expect(await readSyncCounts(phone.database)).toMatchObject({ pendingEntryCount: 1 });
  });

  it('does not block the others when it fails the local schema', async () => {
    const { phone, tablet, syncBoth } = await createDevicePair();
    await seedEntry(phone, '2027-01-08T09:00:00Z', 'invalid', { id: 'not a record name' });
    await seedEntry(phone, '2027-01-09T09:00:00Z', 'valid');

    await syncBoth();

    expect(await listTexts(tablet)).toEqual(['valid']);
    expect(phone.sync.getValue().recordProblem).toBe('refused');
  });

  it.each<[string, (payload: string) => string]>([
    ['is not JSON', (payload) => payload.slice(0, 40)],
    ['is empty', () => ''],
    ['has a newer format', (payload) => payload.replace('"formatVersion":1', '"formatVersion":2')],
    ['has a wrong field', (payload) => payload.replace('"2027-01-10"', '"yesterday"')],
    ['has another id', (payload) => payload.replace(/"id":"[^"]+"/, '"id":"other"')],
  ])('is neither applied nor overwritten when it %s', async (_description, corruptPayload) => {
    const { phone, tablet, zone, syncBoth } = await createDevicePair();
    const entry = await writeTestEntry(phone, 'first');
    await syncDevices(phone);
    const name = `entry_${entry.id}`;
    const { payload } = zone.writeRecord(name, corruptPayload(zone.getRecord(name)!.payload));
    await editEntry(phone, entry, 'second');
    await writeTestEntry(phone, 'unaffected');

    await syncBoth();

    expect(zone.getRecord(name)?.payload).toBe(payload);
    expect(await listTexts(tablet)).toEqual(['unaffected']);
    expect(await readSyncCounts(phone.database)).toMatchObject({ unreadableRecordCount: 1 });
  });

  it('is not applied when a file name points outside the media directory', async () => {
    const { phone, tablet, zone } = await createDevicePair();
    await seedPhotoEntry(phone, '2027-01-09T09:00:00Z');
    await syncDevices(phone);
    const { name, payload } = zone.getRecord('entry_entry-photo')!;
    zone.writeRecord(name, payload.replace('photo.jpg', '../journal.db'));

    await syncDevices(tablet);

    expect(await listTexts(tablet)).toEqual([]);
  });

  it('does not block the others when its attachment id belongs to another entry', async () => {
    const { phone, tablet, syncBoth } = await createDevicePair();
    await seedPhotoEntry(tablet, '2027-01-07T09:00:00Z');
    const attachments = [await createPhoto(phone, 'colliding')];
    await seedEntry(phone, '2027-01-08T09:00:00Z', 'colliding', { id: 'colliding', attachments });
    await seedEntries(phone, 1);

    await syncBoth();

    expect(await listTexts(tablet)).toEqual(['photo', 'day 9']);
  });

  it('is counted when its type is unknown', async () => {
    const { phone, zone } = await createDevicePair();
    zone.writeRecord('tag_holiday', '{}');

    await syncDevices(phone);

    expect(await readSyncCounts(phone.database)).toMatchObject({ unreadableRecordCount: 1 });
  });
});
