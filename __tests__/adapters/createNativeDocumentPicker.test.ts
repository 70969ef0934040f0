import { pick, releaseSecureAccess } from '@react-native-documents/picker';

import { createNativeDocumentPicker } from '../../src/adapters/createNativeDocumentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
  types: { zip: 'public.zip-archive' },
}));

const DOCUMENT = { uri: 'file:///Documents/My%20journal.zip', name: 'My journal.zip', error: null };
const picker = createNativeDocumentPicker();
const pickMock = pick as jest.Mock;

beforeEach(() => {
  jest.resetAllMocks();
  pickMock.mockResolvedValue([DOCUMENT]);
});

it('opens a ZIP file in place', async () => {
  await picker.pickZipFile();

  expect(pick).toHaveBeenCalledWith({ mode: 'open', type: 'public.zip-archive' });
});

it('decodes the URI into a path', async () => {
  expect(await picker.pickZipFile()).toMatchObject({ path: '/Documents/My journal.zip' });
});

it('does not call releaseSecureAccess, which traps outside the main queue', async () => {
  await picker.pickZipFile();

  expect(releaseSecureAccess).not.toHaveBeenCalled();
});

it('resolves null when the user cancels', async () => {
  pickMock.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await picker.pickZipFile()).toBeNull();
});

it('rejects when the result carries an access error', async () => {
  pickMock.mockResolvedValue([{ ...DOCUMENT, error: 'sourceAccessError' }]);

  await expect(picker.pickZipFile()).rejects.toMatchObject({ code: 'ARCHIVE_UNREADABLE' });
});
