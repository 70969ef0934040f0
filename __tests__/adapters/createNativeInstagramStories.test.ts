import { Linking } from 'react-native';
import Share from 'react-native-share';

import { createNativeInstagramStories } from '../../src/adapters/createNativeInstagramStories';

jest.mock('react-native-share', () => ({
  shareSingle: jest.fn(),
  Social: { InstagramStories: 'instagramstories' },
}));

const shareSingleMock = jest.mocked(Share.shareSingle);
const fileStore = { getFileUri: async (path: string) => `file://${path}` };

function setInstalledSchemes(schemes: string[]) {
  jest
    .spyOn(Linking, 'canOpenURL')
    .mockImplementation(async (url) => schemes.some((scheme) => url.startsWith(`${scheme}://`)));
}

it('is available with Instagram and a Meta app id', async () => {
  setInstalledSchemes(['instagram-stories']);

  await expect(createNativeInstagramStories(fileStore, '1234').isAvailable()).resolves.toBe(true);
});

it('is unavailable without Instagram', async () => {
  setInstalledSchemes([]);

  await expect(createNativeInstagramStories(fileStore, '1234').isAvailable()).resolves.toBe(false);
});

it('is unavailable without a Meta app id', async () => {
  setInstalledSchemes(['instagram-stories']);

  await expect(createNativeInstagramStories(fileStore, '').isAvailable()).resolves.toBe(false);
});

it('shares the image as the story background with the app id', async () => {
  shareSingleMock.mockResolvedValue({ success: true, message: '' });

  await createNativeInstagramStories(fileStore, '1234').shareImage('/tmp/Inkset.png');

  expect(shareSingleMock).toHaveBeenLastCalledWith({
    social: 'instagramstories',
    appId: '1234',
    backgroundImage: 'file:///tmp/Inkset.png',
  });
});

it('rejects with SHARE_FAILED when the library rejects', async () => {
  shareSingleMock.mockRejectedValue(new Error('failed'));

  await expect(
    createNativeInstagramStories(fileStore, '1234').shareImage('/tmp/Inkset.png'),
  ).rejects.toMatchObject({ code: 'SHARE_FAILED' });
});
