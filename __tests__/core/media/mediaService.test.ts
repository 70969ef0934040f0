import { EMPTY_CONTENT } from '../../../src/models/Entry';
import { flushPromises } from '../../support/cleanup';
import { createPhoto, startTestServices } from '../../support/testServices';

async function storeCapture() {
  const services = await startTestServices();
  const { fileStore } = services.device;
  const capturePath = `${fileStore.temporaryDirectory}/capture.jpg`;
  await fileStore.writeText(capturePath, 'pixels');
  const localPath = await services.media.storeFile(capturePath, 'jpg');
  const draft = await services.entries.createDraft();
  const content = { ...EMPTY_CONTENT, attachments: [createPhoto(draft.id, localPath)] };
  return {
    ...services,
    async attachCapture() {
      const entry = await services.entries.saveContent(draft, content);
      await flushPromises();
      return entry;
    },
    listMediaFiles: () => fileStore.listDirectory(fileStore.mediaDirectory),
  };
}

it('keeps an attached file across a launch', async () => {
  const { attachCapture, device, listMediaFiles } = await storeCapture();
  await attachCapture();

  await startTestServices({ device });

  expect(await listMediaFiles()).toHaveLength(1);
});

it('deletes a file that was never attached at the next launch', async () => {
  const { device, listMediaFiles } = await storeCapture();

  await startTestServices({ device });

  expect(await listMediaFiles()).toEqual([]);
});

it('keeps a file that is about to be attached', async () => {
  const { media, listMediaFiles } = await storeCapture();

  await media.deleteReleasedFiles();

  expect(await listMediaFiles()).toHaveLength(1);
});

it('deletes the files of a deleted entry', async () => {
  const { attachCapture, entries, listMediaFiles } = await storeCapture();
  const entry = await attachCapture();

  await entries.deleteEntry(entry.id);
  await flushPromises();

  expect(await listMediaFiles()).toEqual([]);
});
