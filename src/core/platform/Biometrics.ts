export type BiometryKind = 'faceId' | 'touchId';

/** 'notPermitted' means that the user refused Face ID for this app. */
export type BiometryStatus = 'enrolled' | 'notEnrolled' | 'notPermitted' | 'noPasscode';

export type AuthenticationResult = 'authenticated' | 'cancelled' | 'noPasscode';

export interface Biometrics {
  getKind(): BiometryKind;
  getStatus(): Promise<BiometryStatus>;
  /**
   * Shows the system prompt, which falls back to the device passcode and makes the app
   * 'inactive' while it is visible. Rejects with `AUTHENTICATION_FAILED`.
   */
  authenticate(reason: string): Promise<AuthenticationResult>;
}
