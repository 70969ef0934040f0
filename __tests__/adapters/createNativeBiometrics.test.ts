import { NativeModules } from 'react-native';

import { createNativeBiometrics } from '../../src/adapters/createNativeBiometrics';
import NativeInksetDevice from '../../src/adapters/specs/NativeInksetDevice';

jest.mock('../../src/adapters/specs/NativeInksetDevice', () => ({ hasTouchId: jest.fn() }));
// The library's JavaScript runs for real, over a mock of its native module.
jest.mock('react-native-biometrics', () => {
  jest.requireActual('react-native').NativeModules.ReactNativeBiometrics = {
    isSensorAvailable: jest.fn(),
    simplePrompt: jest.fn(),
  };
  return jest.requireActual('react-native-biometrics');
});

const { isSensorAvailable, simplePrompt } = NativeModules.ReactNativeBiometrics;
const biometrics = createNativeBiometrics();

function describeError(code: number) {
  return `Error Domain=com.apple.LocalAuthentication Code=${code} "Message." UserInfo={}`;
}

it.each([
  [true, 'touchId'],
  [false, 'faceId'],
])('maps hasTouchId %s to %s', (hasTouchId, expectedKind) => {
  jest.mocked(NativeInksetDevice.hasTouchId).mockReturnValue(hasTouchId);

  expect(biometrics.getKind()).toBe(expectedKind);
});

it('checks enrollment without device credentials', async () => {
  isSensorAvailable.mockResolvedValue({ available: true, biometryType: 'FaceID' });

  expect(await biometrics.getStatus()).toBe('enrolled');
  expect(isSensorAvailable).toHaveBeenLastCalledWith({ allowDeviceCredentials: false });
});

it.each([
  [-5, 'noPasscode'],
  [-6, 'notPermitted'],
  [-7, 'notEnrolled'],
  [-8, 'enrolled'],
])('maps the sensor error %d to %s', async (code, expectedStatus) => {
  isSensorAvailable.mockResolvedValue({ available: false, error: describeError(code) });

  expect(await biometrics.getStatus()).toBe(expectedStatus);
});

it('prompts with the reason and the passcode fallback', async () => {
  simplePrompt.mockResolvedValue({ success: true });

  expect(await biometrics.authenticate('Unlock')).toBe('authenticated');
  expect(simplePrompt).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowDeviceCredentials: true, promptMessage: 'Unlock' }),
  );
});

it('reports a cancellation by the user', async () => {
  simplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' });

  expect(await biometrics.authenticate('Unlock')).toBe('cancelled');
});

it.each([
  [-4, 'cancelled'],
  [-9, 'cancelled'],
  [-5, 'noPasscode'],
])('maps the prompt error %d to %s', async (code, expectedResult) => {
  simplePrompt.mockRejectedValue(new Error(describeError(code)));

  expect(await biometrics.authenticate('Unlock')).toBe(expectedResult);
});

it.each([describeError(-1), describeError(-1004), describeError(-50), 'no code'])(
  'rejects for the prompt error %s',
  async (message) => {
    simplePrompt.mockRejectedValue(new Error(message));

    await expect(biometrics.authenticate('Unlock')).rejects.toMatchObject({
      code: 'AUTHENTICATION_FAILED',
    });
  },
);
