import type { NodeDevice } from '../../../dev/node/createNodeDevice';
import { listDayEntries } from '../../../src/core/journal/entryRepository';
import { eraseAllEntries } from '../../../src/core/journal/erasure';
import { listFileNames } from '../../support/archive';
import { listSavedAttachments, listWorkingFiles } from '../../support/camera';
import { flushPromises } from '../../support/cleanup';
import { startCapture } from '../../support/squopeCapture';
import { addDevice, syncDevices } from '../../support/syncDevices';
import { createBody, startTestServices } from '../../support/testServices';

/** The system terminates the app, purges its temporary files, and the user opens it a day later. */
async function relaunch({ device, stop }: { device: NodeDevice; stop(): void }) {
  await flushPromises();
  stop();
  for (const { name } of await device.fileStore.listDirectory(
    device.fileStore.temporaryDirectory,
  )) {
    await device.fileStore.deletePath(`${device.fileStore.temporaryDirectory}/${name}`);
  }
  device.clock.advanceTime({ days: 1 });
  return startTestServices({ device });
}

it('creates the entry for a recording that was its only content, stamped before lockAt', async () => {
  const test = await startCapture();
  await test.recordFor(9);

  const { database } = await relaunch(test);

  const [entry] = await listDayEntries(database, '2027-01-10');
  expect(entry!.attachments).toMatchObject([{ kind: 'squope', durationSec: 9 }]);
  expect(entry!.updatedAt).toBeLessThan(entry!.lockAt);
});

it('adds the recording to the text that was saved after it', async () => {
  const test = await startCapture();
  await test.recordFor(9);
  test.session.setBody(createBody('At the ridge'));
  await test.session.save();

  const { database } = await relaunch(test);

  expect(await listDayEntries(database, '2027-01-10')).toMatchObject([
    { plainText: 'At the ridge', attachments: [{ durationSec: 9 }], otherVersions: [] },
  ]);
});

it('does not attach a saved recording again when its clips could not be deleted', async () => {
  const test = await startCapture();
  await test.recordFor(9);
  const deletePath = jest.spyOn(test.device.fileStore, 'deletePath');
  deletePath.mockRejectedValue(new Error('Operation not permitted'));
  await test.capture.attach();
  deletePath.mockRestore();

  const services = await relaunch(test);

  expect(await listSavedAttachments(services)).toHaveLength(1);
  expect(await listWorkingFiles(test.device)).toEqual([]);
});

it('retries when the app becomes active after a launch in the background', async () => {
  const test = await startCapture();
  const { appLifecycle, mediaProcessor } = test.device;
  await test.recordFor(9);
  appLifecycle.setValue('background');
  mediaProcessor.exportBehavior.setValue('fail');
  const services = await relaunch(test);

  mediaProcessor.exportBehavior.setValue('succeed');
  appLifecycle.setValue('active');
  await flushPromises();

  expect(await listSavedAttachments(services)).toHaveLength(1);
});

it('leaves a recording that is under review to its screen', async () => {
  const test = await startCapture();
  await test.recordFor(9);

  test.device.appLifecycle.setValue('background');
  test.device.appLifecycle.setValue('active');
  await flushPromises();

  expect(await listSavedAttachments(test)).toEqual([]);
});

it('brings nothing back after Delete all entries', async () => {
  const test = await startCapture();
  await test.recordFor(9);
  await eraseAllEntries(test);

  expect(await listSavedAttachments(await relaunch(test))).toEqual([]);
});

it('brings nothing back into an entry that another device erased', async () => {
  const test = await startCapture();
  test.session.setBody(createBody('At the ridge'));
  await test.session.save();
  await test.recordFor(9);
  const tablet = await addDevice(test);
  await syncDevices(test, tablet);
  await eraseAllEntries(tablet);
  await syncDevices(tablet, test);

  await relaunch(test);

  expect(await listFileNames(test, test.device.fileStore.mediaDirectory)).toEqual([]);
});
