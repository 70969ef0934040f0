import Share from 'react-native-share';

import { createNativeShareSheet } from '../../src/adapters/createNativeShareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const openMock = jest.mocked(Share.open);
const shareSheet = createNativeShareSheet({ getFileUri: async (path) => `file://${path}` });

it('passes a file URL and disables the rejection on cancellation', async () => {
  openMock.mockResolvedValue({ success: true, message: '' });

  await shareSheet.shareFile('/tmp/Inkset.png', 'image/png');

  expect(openMock).toHaveBeenLastCalledWith({
    url: 'file:///tmp/Inkset.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

it.each([
  ['shared', { success: true, message: 'com.apple.UIKit.activity.AirDrop' }],
  ['cancelled', { success: false, dismissedAction: true, message: '' }],
])('resolves %s', async (expectedOutcome, result) => {
  openMock.mockResolvedValue(result);

  await expect(shareSheet.shareFile('/tmp/Inkset.png', 'image/png')).resolves.toBe(expectedOutcome);
});

it('rejects with SHARE_FAILED when the activity fails', async () => {
  openMock.mockRejectedValue(new Error('activityError'));

  await expect(shareSheet.shareFile('/tmp/Inkset.png', 'image/png')).rejects.toMatchObject({
    code: 'SHARE_FAILED',
  });
});
