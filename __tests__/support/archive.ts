import { strFromU8, strToU8, unzipSync } from 'fflate';
import { v4 as createUuid } from 'uuid';

import { encodeStubMedia } from '../../dev/stubMedia';
import type { TaskOptions } from '../../src/core/archive/archiveTypes';
import { IS_VISIBLE, queryEntries } from '../../src/core/journal/entryRepository';
import type { Attachment, AttachmentKind } from '../../src/models/Attachment';
import { type createTestServices, seedEntry } from './testServices';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

export const PHOTO_BYTES = encodeStubMedia({
  kind: 'image',
  format: 'heic',
  hasGps: true,
  width: 4096,
  height: 3072,
});

export function createTaskOptions(): TaskOptions {
  return { signal: new AbortController().signal, onProgress: () => undefined };
}

/** Options that abort the task once its progress reaches `fraction`. */
export function createAbortingOptions(fraction: number): TaskOptions {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (progress) => progress.fraction >= fraction && controller.abort(),
  };
}

export async function openZip(
  { archive, device }: TestServices,
  bytes: Uint8Array,
  name = 'export.zip',
) {
  device.documentPicker.setNextFile({ name, bytes });
  return (await archive.openImport(createTaskOptions()))!;
}

export async function importZip(
  services: TestServices,
  bytes: Uint8Array,
  options = createTaskOptions(),
) {
  const pendingImport = await openZip(services, bytes);
  const summary = await pendingImport.addToJournal(options);
  await pendingImport.discard();
  return summary;
}

/** Exports the journal and returns what the share sheet received. */
export async function exportZip({ archive, device }: TestServices) {
  const preparedExport = (await archive.exportJournal(createTaskOptions()))!;
  await preparedExport.share();
  await preparedExport.discard();
  return device.shareSheet.sharedFiles.at(-1)!.bytes;
}

export function readZipText(zipBytes: Uint8Array, path: string) {
  return strFromU8(unzipSync(zipBytes)[path]!);
}

/** Oldest first. */
export function listEntries({ database }: Pick<TestServices, 'database'>) {
  return queryEntries(database, `WHERE ${IS_VISIBLE} ORDER BY created_at, id`, []);
}

export async function listFileNames(
  { device }: Pick<TestServices, 'device'>,
  directory: string,
): Promise<string[]> {
  const files = await device.fileStore.listDirectory(directory);
  const names = files.map(({ name, isDirectory }) =>
    isDirectory ? listFileNames({ device }, `${directory}/${name}`) : [name],
  );
  return (await Promise.all(names)).flat();
}

export function listTemporaryFiles(services: Pick<TestServices, 'device'>) {
  return listFileNames(services, services.device.fileStore.temporaryDirectory);
}

/** Writes an attachment's files into the media directory. */
export async function storeAttachment(
  { device, media }: TestServices,
  entryId: string,
  kind: AttachmentKind,
  bytes: Uint8Array = kind === 'photo' ? PHOTO_BYTES : strToU8(kind),
): Promise<Attachment> {
  const id = createUuid();
  const localPath = `${id}.${{ photo: 'jpg', voice: 'm4a', squope: 'mp4' }[kind]}`;
  const thumbnailPath = kind === 'voice' ? null : `${id}-thumbnail.jpg`;
  await device.fileStore.writeBytes(media.getAbsolutePath(localPath), bytes);
  if (thumbnailPath)
    await device.fileStore.writeBytes(media.getAbsolutePath(thumbnailPath), PHOTO_BYTES);
  const durationSec = kind === 'photo' ? null : 65;
  const waveform = kind === 'voice' ? [0.1, 0.9] : [];
  return {
    id,
    entryId,
    kind,
    localPath,
    thumbnailPath,
    durationSec,
    waveform,
    split: false,
    width: 720,
    height: 720,
  };
}

export async function seedMediaEntry(
  services: TestServices,
  isoTime: string,
  kind: AttachmentKind,
) {
  const id = createUuid();
  const attachment = await storeAttachment(services, id, kind);
  await seedEntry(services, isoTime, 'With media', { id, attachments: [attachment] });
  return attachment;
}
