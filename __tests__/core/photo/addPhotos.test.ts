import { SLOW_PICK_DELAY_MS } from '../../../dev/fakePhotoPicker';
import { encodeStubMedia } from '../../../dev/stubMedia';
import { addAttachment } from '../../../src/core/attachments/attachmentEdits';
import { listDayRecords } from '../../../src/core/journal/dayRepository';
import { addPhotos } from '../../../src/core/photo/addPhotos';
import { storePhoto } from '../../../src/core/photo/storePhoto';
import {
  listSavedAttachments,
  listWorkingFiles,
  readStoredMedia,
  startEditSession,
} from '../../support/camera';
import { flushPromises } from '../../support/cleanup';
import {
  createTestServices,
  startTestServices,
  type TestOptions,
} from '../../support/testServices';

async function startComposer(options?: TestOptions) {
  const services = await startTestServices(options);
  const session = await startEditSession(services);
  return { ...services, session, addFromLibrary: () => addPhotos(services, session, 'library') };
}

describe('storePhoto', () => {
  it.each(['heic', 'png', 'gif', 'jpeg'] as const)(
    're-encodes a GPS-tagged 1,000 px %s although it needs no resizing',
    async (format) => {
      const services = await createTestServices();
      const size = { width: 1000, height: 750 };
      const bytes = encodeStubMedia({ kind: 'image', format, hasGps: true, ...size });
      await services.device.fileStore.writeBytes('/import/photo', bytes);

      const { localPath } = await storePhoto(services, '/import/photo');

      expect(await readStoredMedia(services.device, localPath, 'image')).toMatchObject({
        format: 'jpeg',
        hasGps: false,
        ...size,
      });
    },
  );
});

describe('addPhotos', () => {
  it('limits the long side to 2048 px and stores a smaller thumbnail', async () => {
    const test = await startComposer();

    await test.addFromLibrary();

    const [photo] = await listSavedAttachments(test);
    expect(photo).toMatchObject({ kind: 'photo', width: 2048, height: 1536 });
    expect((await readStoredMedia(test.device, photo!.thumbnailPath!, 'image')).width).toBe(560);
  });

  it('qualifies the day with one photo and no text', async () => {
    const test = await startComposer();

    await test.addFromLibrary();

    expect(await listDayRecords(test.database, '2027-01-10', '2027-01-10')).toMatchObject([
      { qualifies: true },
    ]);
  });

  it('deletes the originals, which carry metadata', async () => {
    const { device, addFromLibrary } = await startComposer();
    device.photoPicker.behavior.setValue('three');

    await addFromLibrary();

    expect(await listWorkingFiles(device)).toEqual([]);
  });

  it('saves nothing when the user cancels', async () => {
    const { device, session, addFromLibrary } = await startComposer();
    device.photoPicker.behavior.setValue('cancel');

    expect(await addFromLibrary()).toBe(0);
    expect(session.getValue().entry.state).toBe('draft');
  });

  it('attaches the rest of a selection and reports the damaged file', async () => {
    const test = await startComposer();
    test.device.photoPicker.behavior.setValue('damagedFirst');

    await expect(test.addFromLibrary()).rejects.toMatchObject({ code: 'MEDIA_UNREADABLE' });
    expect(await listSavedAttachments(test)).toHaveLength(2);
  });

  it('refuses a photo picked at 20:00:05', async () => {
    const test = await startComposer({ now: '2027-01-10T19:59:55Z' });
    test.device.photoPicker.behavior.setValue('slow');
    const addition = test.addFromLibrary();
    await flushPromises();

    test.clock.advanceTime(SLOW_PICK_DELAY_MS);

    await expect(addition).rejects.toMatchObject({ code: 'ENTRY_LOCKED' });
    expect(await listSavedAttachments(test)).toEqual([]);
  });

  it('accepts a photo picked before the lock whose encoding ends after it', async () => {
    const test = await startComposer({ now: '2027-01-10T19:59:59Z' });
    const { mediaProcessor } = test.device;
    const { encodeJpeg } = mediaProcessor;
    jest.spyOn(mediaProcessor, 'encodeJpeg').mockImplementation((...parameters) => {
      test.clock.advanceTime({ seconds: 1 });
      return encodeJpeg(...parameters);
    });

    await test.addFromLibrary();

    expect(await listSavedAttachments(test)).toHaveLength(1);
  });

  it('limits the selection to the attachments that the entry can still take', async () => {
    const test = await startComposer();
    await test.addFromLibrary();
    const { id, entryId, ...photo } = test.session.getValue().content.attachments[0]!;
    for (let index = 1; index < 48; index++) await addAttachment(test.session, photo);
    test.device.photoPicker.behavior.setValue('three');

    expect(await test.addFromLibrary()).toBe(2);
  });

  it('refuses to open the picker on a full disk', async () => {
    const { device, addFromLibrary } = await startComposer();
    device.fileStore.setFreeSpaceBytes(1000);

    await expect(addFromLibrary()).rejects.toMatchObject({ code: 'DISK_FULL' });
  });
});
