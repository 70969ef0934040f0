import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { createNativePhotoPicker } from '../../src/adapters/createNativePhotoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const picker = createNativePhotoPicker();

beforeEach(() => {
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
});

it('converts the percent-encoded file URLs to paths, in order', async () => {
  const assets = [{ uri: 'file:///tmp/First%20one.jpg' }, { uri: 'file:///tmp/second.png' }];
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });

  expect(await picker.pickFromLibrary(2)).toEqual(['/tmp/First one.jpg', '/tmp/second.png']);
});

it.each([
  ['limits the selection to maxCount', { selectionLimit: 7 }],
  ['does not let the library re-encode', { quality: 1 }],
  ['does not request access to the whole library', { includeExtra: false }],
  ['presents a picker that cannot be swiped away', { presentationStyle: 'fullScreen' }],
])('%s', async (_description, expectedOptions) => {
  await picker.pickFromLibrary(7);

  expect(launchImageLibrary).toHaveBeenLastCalledWith(expect.objectContaining(expectedOptions));
});

it('keeps a new photo out of the photo library', async () => {
  await picker.takePhoto();

  expect(launchCamera).toHaveBeenLastCalledWith(expect.objectContaining({ saveToPhotos: false }));
});

it('resolves no path when the user cancels', async () => {
  expect(await picker.takePhoto()).toEqual([]);
});

it.each([
  ['camera_unavailable', 'CAMERA_UNAVAILABLE'],
  ['others', 'MEDIA_UNREADABLE'],
] as const)('rejects when the library resolves the errorCode %s', async (errorCode, code) => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode });

  await expect(picker.takePhoto()).rejects.toMatchObject({ code });
});
