import * as fs from '@dr.pogodin/react-native-fs';

import { createNativeFileStore } from '../../src/adapters/createNativeFileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/container/Library',
  TemporaryDirectoryPath: '/container/tmp/',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const library = jest.mocked(fs);
const fileStore = createNativeFileStore();

function createNativeError(code: string): Error {
  return Object.assign(new Error('native failure'), { code });
}

function setFreeSpace(freeSpace: number): void {
  library.getFSInfo.mockResolvedValue({
    freeSpace,
    freeSpaceEx: 0,
    totalSpace: 0,
    totalSpaceEx: 0,
  });
}

beforeEach(() => jest.resetAllMocks());

it('keeps media outside the caches and the Documents directory', () => {
  expect(fileStore.mediaDirectory).toBe('/container/Library/Application Support/Media');
});

it('removes the trailing slash of the temporary directory', () => {
  expect(fileStore.temporaryDirectory).toBe('/container/tmp');
});

it('percent-encodes each segment of a file URI', async () => {
  expect(await fileStore.getFileUri('/Application Support/a#1?.jpg')).toBe(
    'file:///Application%20Support/a%231%3F.jpg',
  );
});

it('returns the name, type and size of a file', async () => {
  library.exists.mockResolvedValue(true);
  library.stat.mockResolvedValue({ size: 42, isDirectory: () => false } as fs.StatResultT);

  expect(await fileStore.getFileInfo('/media/a.m4a')).toEqual({
    name: 'a.m4a',
    isDirectory: false,
    sizeBytes: 42,
  });
});

describe('a path that does not exist', () => {
  beforeEach(() => library.exists.mockResolvedValue(false));

  it('has no file info', async () => {
    expect(await fileStore.getFileInfo('/missing')).toBeNull();
  });

  it('lists as an empty directory', async () => {
    expect(await fileStore.listDirectory('/missing')).toEqual([]);
  });

  it('is not unlinked, which would reject', async () => {
    await fileStore.deletePath('/missing');

    expect(library.unlink).not.toHaveBeenCalled();
  });
});

describe.each(['moveFile', 'copyFile'] as const)('%s', (methodName) => {
  beforeEach(() => library.exists.mockResolvedValue(true));

  it('replaces an existing destination', async () => {
    await fileStore[methodName]('/source', '/destination');

    expect(library.unlink).toHaveBeenCalledWith('/destination');
    expect(library[methodName]).toHaveBeenCalledWith('/source', '/destination');
  });

  it('keeps the destination when the source is missing', async () => {
    library.stat.mockRejectedValue(createNativeError('NSCocoaErrorDomain:260'));

    await expect(fileStore[methodName]('/source', '/destination')).rejects.toMatchObject({
      code: 'FILE_MISSING',
    });
    expect(library.unlink).not.toHaveBeenCalled();
  });

  it.each([
    ['NSCocoaErrorDomain:640', 'DISK_FULL'],
    ['NSCocoaErrorDomain:513', 'FILE_FAILED'],
  ])('maps %s to %s', async (nativeCode, expectedCode) => {
    library[methodName].mockRejectedValue(createNativeError(nativeCode));

    await expect(fileStore[methodName]('/source', '/destination')).rejects.toMatchObject({
      code: expectedCode,
    });
  });
});

it('maps ENOENT on a read to FILE_MISSING', async () => {
  library.readFile.mockRejectedValue(createNativeError('ENOENT'));

  await expect(fileStore.readText('/missing')).rejects.toMatchObject({ code: 'FILE_MISSING' });
});

it.each([
  [0, 'DISK_FULL'],
  [1e9, 'FILE_FAILED'],
])('maps ENOENT on a write with %i bytes free to %s', async (freeSpaceBytes, expectedCode) => {
  library.writeFile.mockRejectedValue(createNativeError('ENOENT'));
  setFreeSpace(freeSpaceBytes);

  await expect(fileStore.writeText('/file', 'text')).rejects.toMatchObject({ code: expectedCode });
});
