import ReactNativeBiometrics from 'react-native-biometrics';

import { AppError } from '../core/errors';
import type { AuthenticationResult, Biometrics, BiometryStatus } from '../core/platform/Biometrics';
import NativeInksetDevice from './specs/NativeInksetDevice';

/** `LAError.Code` values. */
const SYSTEM_CANCEL = -4;
const PASSCODE_NOT_SET = -5;
const BIOMETRY_NOT_AVAILABLE = -6;
const BIOMETRY_LOCKOUT = -8;
const APP_CANCEL = -9;

/** The library reports an NSError only as its description: `Error Domain=… Code=-7 "…"`. */
function parseErrorCode(error: unknown): number {
  return Number(/Code=(-\d+)/.exec(String(error))?.[1]);
}

async function getStatus(): Promise<BiometryStatus> {
  // With allowDeviceCredentials, a passcode alone would count as available.
  const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });
  const { available, error } = await sensor.isSensorAvailable();
  if (available) return 'enrolled';

  switch (parseErrorCode(error)) {
    case BIOMETRY_LOCKOUT:
      return 'enrolled';
    case PASSCODE_NOT_SET:
      return 'noPasscode';
    case BIOMETRY_NOT_AVAILABLE:
      return 'notPermitted';
    default:
      return 'notEnrolled';
  }
}

async function authenticate(reason: string): Promise<AuthenticationResult> {
  const prompt = new ReactNativeBiometrics({ allowDeviceCredentials: true });
  try {
    const { success } = await prompt.simplePrompt({ promptMessage: reason });
    return success ? 'authenticated' : 'cancelled';
  } catch (error) {
    const code = parseErrorCode(error);
    if (code === SYSTEM_CANCEL || code === APP_CANCEL) return 'cancelled';
    if (code === PASSCODE_NOT_SET) return 'noPasscode';
    throw new AppError('AUTHENTICATION_FAILED', `simplePrompt failed with LAError code ${code}`, {
      cause: error,
    });
  }
}

export function createNativeBiometrics(): Biometrics {
  return {
    getKind: () => (NativeInksetDevice.hasTouchId() ? 'touchId' : 'faceId'),
    getStatus,
    authenticate,
  };
}
