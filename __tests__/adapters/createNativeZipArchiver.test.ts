import { cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { createNativeZipArchiver } from '../../src/adapters/createNativeZipArchiver';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  cancel: jest.fn(),
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const archiver = createNativeZipArchiver();
const { signal } = new AbortController();
const removeSubscription = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(subscribe).mockReturnValue({ remove: removeSubscription });
});

it('lists paths and uncompressed sizes', async () => {
  jest
    .mocked(listContents)
    .mockResolvedValue([
      { path: 'a.json', size: 900, compressedSize: 40, isDirectory: false, isEncrypted: true },
    ]);

  expect(await archiver.listEntries('/a.zip')).toEqual([
    { path: 'a.json', sizeBytes: 900, isDirectory: false, isEncrypted: true },
  ]);
});

it('reports an archive that does not open as damaged', async () => {
  jest.mocked(listContents).mockRejectedValue(new Error('failed to open zip file'));

  await expect(archiver.listEntries('/a.zip')).rejects.toMatchObject({ code: 'ARCHIVE_DAMAGED' });
});

it('extracts only entryPaths', async () => {
  await archiver.extractArchive('/a.zip', '/output', { signal, entryPaths: ['a.json'] });

  expect(unzip).toHaveBeenCalledWith('/a.zip', '/output', { entries: ['a.json'] });
});

it('removes the /private prefix of outputDirectory, which fails the path traversal check', async () => {
  await archiver.extractArchive('/a.zip', '/private/var/mobile/tmp/import', { signal });

  expect(jest.mocked(unzip).mock.lastCall?.[1]).toBe('/var/mobile/tmp/import');
});

it.each([
  ['failed to read zip entry', 'ARCHIVE_DAMAGED'],
  ['failed to write extracted file', 'ARCHIVE_WRITE_FAILED'],
])('maps the extraction error "%s" to %s', async (message, code) => {
  jest.mocked(unzip).mockRejectedValue(new Error(message));

  await expect(archiver.extractArchive('/a.zip', '/output', { signal })).rejects.toMatchObject({
    code,
  });
});

it('compresses through the cancellable array form', async () => {
  await archiver.createArchive('/input', '/a.zip', { signal });

  expect(zip).toHaveBeenCalledWith(['/input'], '/a.zip', 1);
});

it('forwards progress until the task ends', async () => {
  const onProgress = jest.fn();
  const task = archiver.createArchive('/input', '/a.zip', { signal, onProgress });

  jest.mocked(subscribe).mock.calls[0]?.[0]({ progress: 0.5, filePath: '' });
  await task;

  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(removeSubscription).toHaveBeenCalled();
});

it('cancels the native task on abort', async () => {
  const controller = new AbortController();
  jest.mocked(unzip).mockImplementation(
    () =>
      new Promise((_resolve, reject) => {
        jest.mocked(cancel).mockImplementation(async () => reject(new Error('cancelled')));
      }),
  );
  const task = archiver.extractArchive('/a.zip', '/output', { signal: controller.signal });

  controller.abort();

  await expect(task).rejects.toMatchObject({ code: 'ARCHIVE_CANCELLED' });
});
