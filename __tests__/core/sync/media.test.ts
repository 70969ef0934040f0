import { saveLocalEntry } from '../../../src/core/journal/entryRepository';
import { eraseAllEntries } from '../../../src/core/journal/erasure';
import { CloudError } from '../../../src/core/platform/CloudError';
import type { Attachment } from '../../../src/models/Attachment';
import { flushPromises } from '../../support/cleanup';
import {
  attachPhoto,
  createDevicePair,
  createPhoto,
  editEntry,
  getEntry,
  listTexts,
  seedPhotoEntry,
  type SyncDevice,
  syncDevices,
} from '../../support/syncDevices';
import { createContent, writeTestEntry } from '../../support/testServices';

const RECENT_TIME = '2027-01-09T09:00:00Z';
const OLD_TIME = '2026-06-01T09:00:00Z';

async function getSyncState({ database }: SyncDevice, { id }: Attachment) {
  const rows = await database.query<{ sync_state: string }>(
    'SELECT sync_state FROM attachment_files WHERE id = ?',
    [id],
  );
  return rows[0]?.sync_state;
}

async function listFiles({ device: { fileStore } }: SyncDevice) {
  const files = await fileStore.listDirectory(fileStore.mediaDirectory);
  return files.map(({ name }) => name);
}

describe('uploads', () => {
  it('counts an attachment as synced only once its files are uploaded', async () => {
    const { phone } = await createDevicePair();
    const photo = await seedPhotoEntry(phone, RECENT_TIME);
    phone.device.cloud.updateState({ areTransfersPaused: true });
    await syncDevices(phone);
    expect(await getSyncState(phone, photo)).toBe('pending');

    phone.device.cloud.updateState({ areTransfersPaused: false });
    await syncDevices(phone);

    expect(await getSyncState(phone, photo)).toBe('synced');
  });

  it('marks an upload that exceeds the quota as failed, and retries it', async () => {
    const { phone, server } = await createDevicePair();
    const photo = await seedPhotoEntry(phone, RECENT_TIME);
    server.limits.isStorageFull = true;
    await syncDevices(phone);
    expect(await getSyncState(phone, photo)).toBe('failed');
    expect(phone.sync.getValue().mediaProblem).toBe('storageFull');

    server.limits.isStorageFull = false;
    await syncDevices(phone);

    expect(await getSyncState(phone, photo)).toBe('synced');
  });

  it('uploads the other attachments when one fails', async () => {
    const { phone } = await createDevicePair();
    const failingPhoto = await seedPhotoEntry(phone, RECENT_TIME, 'a');
    const otherPhoto = await seedPhotoEntry(phone, RECENT_TIME, 'b');
    jest
      .spyOn(phone.device.cloud.files, 'startUpload')
      .mockRejectedValueOnce(new CloudError('other', 'the copy failed'));

    await syncDevices(phone);

    expect(await getSyncState(phone, failingPhoto)).toBe('failed');
    expect(await getSyncState(phone, otherPhoto)).toBe('synced');
  });

  it('syncs the text while iCloud Drive is off', async () => {
    const { phone, tablet, syncBoth } = await createDevicePair();
    const photo = await seedPhotoEntry(phone, RECENT_TIME);
    phone.device.cloud.updateState({ isDriveEnabled: false });

    await syncBoth();

    expect(await listTexts(tablet)).toEqual(['photo']);
    expect(await getSyncState(phone, photo)).toBe('pending');
    expect(phone.sync.getValue().mediaProblem).toBe('driveOff');
  });
});

describe('downloads', () => {
  it('fetches the last 30 days by itself, newest first and thumbnail first', async () => {
    const { phone, tablet, syncBoth } = await createDevicePair();
    await seedPhotoEntry(phone, OLD_TIME, 'june');
    await seedPhotoEntry(phone, '2027-01-02T09:00:00Z', 'earlier');
    await seedPhotoEntry(phone, RECENT_TIME, 'later');

    await syncBoth();

    expect(await listFiles(tablet)).toEqual([
      'later-thumbnail.jpg',
      'later.jpg',
      'earlier-thumbnail.jpg',
      'earlier.jpg',
    ]);
  });

  it('fetches an older attachment on demand', async () => {
    const { phone, tablet, syncBoth } = await createDevicePair();
    const photo = await seedPhotoEntry(phone, OLD_TIME, 'june');
    await syncBoth();

    await tablet.sync.downloadAttachment(photo);

    const path = tablet.media.getAbsolutePath(photo.localPath);
    expect(await tablet.device.fileStore.readText(path)).toBe('june');
    expect(await getSyncState(tablet, photo)).toBe('synced');
  });

  it('resolves for files on the device, also while signed out', async () => {
    const { phone } = await createDevicePair();
    const photo = await seedPhotoEntry(phone, OLD_TIME);
    phone.device.cloud.updateState({ accountStatus: 'noAccount', isOnline: false });

    await expect(phone.sync.downloadAttachment(photo)).resolves.toBeUndefined();
  });

  it.each([
    [{ isOnline: false }, 'MEDIA_OFFLINE'],
    [{ isDriveEnabled: false }, 'MEDIA_SYNC_OFF'],
    [{ accountId: 'other' }, 'MEDIA_UNAVAILABLE'],
  ])('rejects in state %j with %s', async (state, code) => {
    const { phone, tablet, syncBoth } = await createDevicePair();
    const photo = await seedPhotoEntry(phone, OLD_TIME);
    await syncBoth();
    tablet.device.cloud.updateState(state);

    await expect(tablet.sync.downloadAttachment(photo)).rejects.toMatchObject({ code });
    expect(await getSyncState(tablet, photo)).toBe('failed');
  });

  it('runs three at a time, then the latest request first', async () => {
    const { phone, tablet, syncBoth } = await createDevicePair();
    const photos = [];
    for (const name of 'abcde') photos.push(await seedPhotoEntry(phone, OLD_TIME, name));
    await syncBoth();
    const downloadFile = jest.spyOn(tablet.device.cloud.files, 'downloadFile');
    tablet.device.cloud.updateState({ areTransfersPaused: true });
    const downloads = Promise.all(photos.map(tablet.sync.downloadAttachment));
    await flushPromises();
    expect(downloadFile).toHaveBeenCalledTimes(3);

    tablet.device.cloud.updateState({ areTransfersPaused: false });
    await downloads;

    const startOrder = [...new Set(downloadFile.mock.calls.map(([fileName]) => fileName[0]))];
    expect(startOrder).toEqual(['a', 'b', 'c', 'e', 'd']);
  });

  it('keeps no file of an entry that was erased during the download', async () => {
    const { phone, tablet, syncBoth } = await createDevicePair();
    const photo = await seedPhotoEntry(phone, OLD_TIME);
    await syncBoth();
    tablet.device.cloud.updateState({ areTransfersPaused: true });
    const download = tablet.sync.downloadAttachment(photo);
    await eraseAllEntries(tablet);

    tablet.device.cloud.updateState({ areTransfersPaused: false });

    await expect(download).rejects.toMatchObject({ code: 'MEDIA_UNAVAILABLE' });
    const { fileStore } = tablet.device;
    expect(await fileStore.listDirectory(fileStore.temporaryDirectory)).toEqual([]);
    expect(await listFiles(tablet)).toEqual([]);
  });
});

describe('deletions', () => {
  async function removeSyncedPhoto() {
    const pair = await createDevicePair();
    const entry = await writeTestEntry(pair.phone, 'first');
    await attachPhoto(pair.phone, entry);
    await pair.syncBoth();
    await pair.phone.entries.saveContent(await getEntry(pair.phone, entry), createContent('text'));
    await syncDevices(pair.phone);
    return { ...pair, entry, cloudFiles: pair.server.getAccount().files };
  }

  it('deletes a removed photo from iCloud after 30 days', async () => {
    const { phone, cloudFiles, advanceTime } = await removeSyncedPhoto();
    advanceTime({ days: 29 });
    await syncDevices(phone);
    expect(cloudFiles.size).toBe(2);

    advanceTime({ days: 1 });
    await syncDevices(phone);

    expect(cloudFiles.size).toBe(0);
  });

  it('uploads it again when a late concurrent version still has it', async () => {
    const { phone, tablet, entry, cloudFiles, advanceTime } = await removeSyncedPhoto();
    await editEntry(tablet, entry, 'keeps the photo');
    advanceTime({ days: 30 });
    await syncDevices(phone);

    await syncDevices(tablet);

    expect(cloudFiles.size).toBe(2);
  });

  it('keeps an unuploaded photo that a remote deletion releases under an open Composer', async () => {
    const { phone, tablet, server, advanceTo, syncBoth } = await createDevicePair();
    const entry = await writeTestEntry(phone, 'first');
    await syncBoth();
    await attachPhoto(phone, entry);
    const composerEntry = await getEntry(phone, entry);
    advanceTo('11:00');
    await tablet.entries.deleteEntry(entry.id);
    await syncDevices(tablet, phone);
    await phone.media.deleteReleasedFiles();

    await phone.entries.saveContent(composerEntry, { ...composerEntry, bodyRich: [] });
    await syncDevices(phone);

    expect(server.getAccount().files.size).toBe(2);
  });

  it('keeps the files of an entry that was restored after Delete all', async () => {
    const { phone, server, advanceTime, syncBoth } = await createDevicePair();
    const photo = await seedPhotoEntry(phone, RECENT_TIME);
    const entry = await getEntry(phone, { id: photo.entryId });
    await syncBoth();
    await eraseAllEntries(phone);
    await syncBoth();
    advanceTime({ minutes: 1 });
    await createPhoto(phone, entry.id);
    await phone.database.runTransaction((transaction) =>
      saveLocalEntry(transaction, { ...entry, source: 'restored', addedAt: phone.time.getNow() }),
    );
    await syncDevices(phone);

    advanceTime({ days: 31 });
    await syncBoth();

    expect(server.getAccount().files.size).toBe(2);
  });
});
