import { check, openSettings, request } from 'react-native-permissions';

import { createNativePermissions } from '../../src/adapters/createNativePermissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const permissions = createNativePermissions();

it.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'restricted'],
  ['granted', 'granted'],
] as const)("maps the library's status %s to %s", async (libraryStatus, expectedStatus) => {
  jest.mocked(check).mockResolvedValueOnce(libraryStatus);

  expect(await permissions.getStatus('camera')).toBe(expectedStatus);
});

it.each([
  ['camera', 'ios.permission.CAMERA'],
  ['microphone', 'ios.permission.MICROPHONE'],
  ['location', 'ios.permission.LOCATION_WHEN_IN_USE'],
] as const)('requests %s as %s', async (kind, expectedPermission) => {
  await permissions.requestPermission(kind);

  expect(request).toHaveBeenLastCalledWith(expectedPermission);
});

it("opens the app's page in the system settings", async () => {
  await permissions.openSystemSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
