import { createFakeFileStore } from '../../../dev/fakeFileStore';
import { createFakeInstagramStories } from '../../../dev/fakeInstagramStories';
import { createFakeShareSheet } from '../../../dev/fakeShareSheet';
import { createCardSharer, type ShareTarget } from '../../../src/core/cards/createCardSharer';
import { flushPromises } from '../../support/cleanup';
import { createTestDevice, startTestServices } from '../../support/testServices';

const CARD_BYTES = Uint8Array.of(1, 2, 3);

function createTestSharer(waitUntilUnlocked = async () => {}) {
  const fileStore = createFakeFileStore();
  const shareSheet = createFakeShareSheet(fileStore);
  const instagramStories = createFakeInstagramStories(fileStore);
  const sharer = createCardSharer({
    appLock: { waitUntilUnlocked },
    fileStore,
    shareSheet,
    instagramStories,
  });

  async function renderCard() {
    const path = `${fileStore.temporaryDirectory}/capture.png`;
    await fileStore.writeBytes(path, CARD_BYTES);
    return path;
  }

  return {
    fileStore,
    shareSheet,
    instagramStories,
    shareCard: (target: ShareTarget, render = renderCard) => sharer.shareCard(render, target),
    listTemporaryFiles: () => fileStore.listDirectory(fileStore.temporaryDirectory),
  };
}

it('gives the share sheet a PNG whose name says nothing about the entry', async () => {
  const { shareCard, shareSheet } = createTestSharer();

  await shareCard('shareSheet');

  expect(shareSheet.sharedFiles).toEqual([
    { name: 'Inkset.png', mimeType: 'image/png', bytes: CARD_BYTES },
  ]);
});

it('opens Instagram Stories instead of the share sheet', async () => {
  const { shareCard, shareSheet, instagramStories } = createTestSharer();

  await shareCard('instagramStories');

  expect(instagramStories.sharedFiles).toHaveLength(1);
  expect(shareSheet.sharedFiles).toHaveLength(0);
});

it('opens the share sheet when Instagram Stories is unavailable', async () => {
  const { shareCard, shareSheet, instagramStories } = createTestSharer();
  instagramStories.isInstalled = false;

  await shareCard('instagramStories');

  expect(instagramStories.sharedFiles).toHaveLength(0);
  expect(shareSheet.sharedFiles).toHaveLength(1);
});

it('does not open the share sheet above the Face ID gate', async () => {
  const { shareCard, shareSheet } = createTestSharer(() => new Promise(() => {}));

  shareCard('shareSheet');
  await flushPromises();

  expect(shareSheet.sharedFiles).toHaveLength(0);
});

it('resolves when the user cancels', async () => {
  const { shareCard, shareSheet } = createTestSharer();
  shareSheet.behavior = 'cancelled';

  await expect(shareCard('shareSheet')).resolves.toBeUndefined();
});

it('rejects with CARD_RENDER_FAILED when rendering fails', async () => {
  const { shareCard } = createTestSharer();

  await expect(
    shareCard('shareSheet', () => Promise.reject(new Error('no view'))),
  ).rejects.toMatchObject({ code: 'CARD_RENDER_FAILED' });
});

it.each(['shared', 'cancelled', 'failed'] as const)(
  'leaves no file when the outcome is %s',
  async (behavior) => {
    const { shareCard, shareSheet, listTemporaryFiles } = createTestSharer();
    shareSheet.behavior = behavior;

    await Promise.allSettled([shareCard('shareSheet')]);

    expect(await listTemporaryFiles()).toEqual([]);
  },
);

it('leaves no file after Instagram Stories', async () => {
  const { shareCard, listTemporaryFiles } = createTestSharer();

  await shareCard('instagramStories');

  expect(await listTemporaryFiles()).toEqual([]);
});

it('deletes the capture when it cannot be renamed', async () => {
  const { shareCard, fileStore, listTemporaryFiles } = createTestSharer();
  jest.spyOn(fileStore, 'moveFile').mockRejectedValue(new Error('move failed'));

  await expect(shareCard('shareSheet')).rejects.toThrow('move failed');

  expect(await listTemporaryFiles()).toEqual([]);
});

it('deletes at launch a card that a terminated share left behind', async () => {
  const device = createTestDevice();
  const cardPath = `${device.fileStore.temporaryDirectory}/Inkset.png`;
  await device.fileStore.writeBytes(cardPath, CARD_BYTES);

  await startTestServices({ device });

  expect(await device.fileStore.getFileInfo(cardPath)).toBeNull();
});
