import type { PromptResponse } from '../../../dev/fakeBiometrics';
import type { AppLifecycleState } from '../../../src/core/platform/AppLifecycle';
import { flushPromises } from '../../support/cleanup';
import { createTestServices, startTestServices } from '../../support/testServices';

async function launchServices(faceIdEnabled: boolean, response: PromptResponse = 'authenticate') {
  const { device, settings } = await createTestServices();
  settings.updateSettings({ faceIdEnabled });
  device.biometrics.promptResponse.setValue(response);
  const services = await startTestServices({ device });

  return {
    ...services,
    biometrics: device.biometrics,
    async setLifecycleStates(...states: AppLifecycleState[]) {
      states.forEach(device.appLifecycle.setValue);
      await flushPromises();
    },
  };
}

describe('with the lock on', () => {
  it('is locked as soon as it is created', async () => {
    const { device, settings } = await createTestServices();
    settings.updateSettings({ faceIdEnabled: true });

    const { appLock } = await createTestServices({ device });

    expect(appLock.getValue().isLocked).toBe(true);
  });

  it('unlocks after one prompt at launch', async () => {
    const { appLock, biometrics } = await launchServices(true);

    expect(appLock.getValue().isLocked).toBe(false);
    expect(biometrics.promptCount.getValue()).toBe(1);
  });

  it('locks in the background without prompting', async () => {
    const { appLock, biometrics, setLifecycleStates } = await launchServices(true);

    await setLifecycleStates('inactive', 'background');

    expect(appLock.getValue().isLocked).toBe(true);
    expect(biometrics.promptCount.getValue()).toBe(1);
  });

  it('does not prompt after a permission alert or a picker', async () => {
    const { biometrics, setLifecycleStates } = await launchServices(true);

    await setLifecycleStates('inactive', 'active');

    expect(biometrics.promptCount.getValue()).toBe(1);
  });

  it('does not prompt again by itself after a cancellation', async () => {
    const { appLock, biometrics } = await launchServices(true, 'cancel');

    expect(appLock.getValue()).toEqual({ isLocked: true, errorCode: null });
    expect(biometrics.promptCount.getValue()).toBe(1);
  });

  it('stays locked with an error after a failure', async () => {
    const { appLock } = await launchServices(true, 'fail');

    expect(appLock.getValue()).toEqual({ isLocked: true, errorCode: 'AUTHENTICATION_FAILED' });
  });

  it('opens no second prompt while one is open', async () => {
    const { appLock, biometrics } = await launchServices(true, 'wait');

    await appLock.unlockApp();

    expect(biometrics.promptCount.getValue()).toBe(1);
  });

  it('ignores a success that arrives after the app entered the background', async () => {
    const { appLock, biometrics, setLifecycleStates } = await launchServices(true, 'wait');

    await setLifecycleStates('background');
    biometrics.promptResponse.setValue('authenticate');
    await flushPromises();

    expect(appLock.getValue().isLocked).toBe(true);
  });

  it('prompts again when the previous prompt closes only after the return', async () => {
    const { biometrics, setLifecycleStates } = await launchServices(true, 'wait');

    await setLifecycleStates('background', 'active');
    biometrics.promptResponse.setValue('cancel');
    await flushPromises();

    expect(biometrics.promptCount.getValue()).toBe(2);
  });

  it('resolves waitUntilUnlocked only after authentication', async () => {
    const { appLock, biometrics } = await launchServices(true, 'cancel');
    const onUnlocked = jest.fn();
    appLock.waitUntilUnlocked().then(onUnlocked);
    await appLock.unlockApp();
    expect(onUnlocked).not.toHaveBeenCalled();

    biometrics.promptResponse.setValue('authenticate');
    await appLock.unlockApp();
    await flushPromises();

    expect(onUnlocked).toHaveBeenCalledTimes(1);
  });

  it('still prompts, for the passcode, after the enrollment is removed', async () => {
    const { appLock, biometrics, setLifecycleStates } = await launchServices(true);
    biometrics.status.setValue('notEnrolled');
    biometrics.promptResponse.setValue('cancel');

    await setLifecycleStates('background', 'active');

    expect(appLock.getValue().isLocked).toBe(true);
  });
});

it('does not lock while the lock is off', async () => {
  const { appLock, setLifecycleStates } = await launchServices(false);

  await setLifecycleStates('background');

  expect(appLock.getValue().isLocked).toBe(false);
});

describe('setLockEnabled', () => {
  it.each([true, false])('sets the lock to %s after authentication', async (isEnabled) => {
    const { appLock, settings } = await launchServices(!isEnabled);

    await appLock.setLockEnabled(isEnabled);

    expect(settings.getValue().faceIdEnabled).toBe(isEnabled);
  });

  it.each([true, false])('does not set the lock to %s after a cancellation', async (isEnabled) => {
    const { appLock, biometrics, settings } = await launchServices(!isEnabled);
    biometrics.promptResponse.setValue('cancel');

    await appLock.setLockEnabled(isEnabled);

    expect(settings.getValue().faceIdEnabled).toBe(!isEnabled);
  });

  it('refuses to turn the lock on without an enrollment', async () => {
    const { appLock, biometrics } = await launchServices(false);
    biometrics.status.setValue('notEnrolled');

    await expect(appLock.setLockEnabled(true)).rejects.toMatchObject({
      code: 'BIOMETRY_UNAVAILABLE',
    });
  });

  it.each(['notEnrolled', 'noPasscode'] as const)('turns the lock off when %s', async (status) => {
    const { appLock, biometrics, settings } = await launchServices(true);
    biometrics.status.setValue(status);

    await appLock.setLockEnabled(false);

    expect(settings.getValue().faceIdEnabled).toBe(false);
  });

  it('locks when the app entered the background before the lock was turned on', async () => {
    const { appLock, biometrics, setLifecycleStates } = await launchServices(false, 'wait');
    const change = appLock.setLockEnabled(true);
    await flushPromises();

    await setLifecycleStates('background');
    biometrics.promptResponse.setValue('authenticate');
    await change;

    expect(appLock.getValue().isLocked).toBe(true);
  });
});

describe('confirmIdentity', () => {
  it('resolves true without a prompt while the lock is off', async () => {
    const { appLock } = await launchServices(false, 'cancel');

    expect(await appLock.confirmIdentity('Export')).toBe(true);
  });

  it.each([
    ['authenticate', true],
    ['cancel', false],
  ] as const)('maps the response %s to %s', async (response, expectedResult) => {
    const { appLock, biometrics } = await launchServices(true);
    biometrics.promptResponse.setValue(response);

    expect(await appLock.confirmIdentity('Export')).toBe(expectedResult);
  });
});
