import type { CoreServices } from '../coreServices';
import { AppError, type ErrorCode, getErrorCode } from '../errors';
import type { AppLifecycleState } from '../platform/AppLifecycle';
import type { Unsubscribe } from '../util/emitter';
import { createObservable, type Observable } from '../util/observable';

export type AppLockState =
  { isLocked: true; errorCode: ErrorCode | null } | { isLocked: false; isPasscodeMissing: boolean };

export interface AppLockService extends Observable<AppLockState> {
  /** Prompts, unless the app is unlocked or the prompt is already open. Never rejects. */
  unlockApp(): Promise<void>;
  /** Await it before presenting a system sheet after slow work, or the sheet covers the gate. */
  waitUntilUnlocked(): Promise<void>;
  /** Resolves true at once while the lock is off, and false when the user cancels the prompt. */
  confirmIdentity(reason: string): Promise<boolean>;
  /** Authenticates first, and changes nothing when the user cancels the prompt. */
  setLockEnabled(isEnabled: boolean): Promise<void>;
  start(): Unsubscribe;
}

const LOCKED: AppLockState = { isLocked: true, errorCode: null };
const UNLOCKED: AppLockState = { isLocked: false, isPasscodeMissing: false };

export function createAppLockService(core: CoreServices): AppLockService {
  const { appLifecycle, biometrics } = core.dependencies;
  const { settings } = core;
  const { t } = core.translator;
  const isLockEnabled = () => settings.getValue().faceIdEnabled;
  const { getValue, setValue, subscribe } = createObservable<AppLockState>(
    isLockEnabled() ? LOCKED : UNLOCKED,
  );
  let isPromptOpen = false;
  /** True from launch or 'background' until the next prompt opens. */
  let isPromptDue = isLockEnabled();

  async function authenticate(): Promise<AppLockState> {
    try {
      const result = await biometrics.authenticate(t('settings.appLock.unlockReason'));
      if (result === 'cancelled') return LOCKED;
      return { isLocked: false, isPasscodeMissing: result === 'noPasscode' };
    } catch (error) {
      return { isLocked: true, errorCode: getErrorCode(error) };
    }
  }

  async function unlockApp(): Promise<void> {
    if (!getValue().isLocked || isPromptOpen) return;
    isPromptOpen = true;
    isPromptDue = false;
    const state = await authenticate();
    isPromptOpen = false;
    // If the app entered the background meanwhile, the result belongs to the previous visit.
    if (isPromptDue) await promptIfDue();
    else setValue(state);
  }

  async function promptIfDue(): Promise<void> {
    if (isPromptDue && appLifecycle.getValue() === 'active') await unlockApp();
  }

  function handleLifecycleChange(lifecycleState: AppLifecycleState): void {
    // System prompts, including the biometric one, only make the app 'inactive'.
    if (lifecycleState === 'background' && isLockEnabled()) {
      isPromptDue = true;
      setValue(LOCKED);
    }
    promptIfDue();
  }

  async function waitUntilUnlocked(): Promise<void> {
    if (!getValue().isLocked) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = subscribe(({ isLocked }) => {
        if (isLocked) return;
        unsubscribe();
        resolve();
      });
    });
  }

  async function confirmIdentity(reason: string): Promise<boolean> {
    return !isLockEnabled() || (await biometrics.authenticate(reason)) !== 'cancelled';
  }

  async function enableLock(): Promise<void> {
    const status = await biometrics.getStatus();
    if (status !== 'enrolled') {
      throw new AppError('BIOMETRY_UNAVAILABLE', `status must be enrolled, received ${status}`);
    }
    const result = await biometrics.authenticate(t('settings.appLock.enableReason'));
    if (result !== 'authenticated') return;
    settings.updateSettings({ faceIdEnabled: true });
    handleLifecycleChange(appLifecycle.getValue());
  }

  async function disableLock(): Promise<void> {
    if (!(await confirmIdentity(t('settings.appLock.disableReason')))) return;
    settings.updateSettings({ faceIdEnabled: false });
    isPromptDue = false;
    setValue(UNLOCKED);
  }

  return {
    getValue,
    subscribe,
    unlockApp,
    waitUntilUnlocked,
    confirmIdentity,
    setLockEnabled: (isEnabled) => (isEnabled ? enableLock() : disableLock()),
    start() {
      promptIfDue();
      return appLifecycle.subscribe(handleLifecycleChange);
    },
  };
}
