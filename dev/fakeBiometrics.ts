import { AppError } from '../src/core/errors';
import type { AppLifecycleState } from '../src/core/platform/AppLifecycle';
import type { Biometrics, BiometryKind, BiometryStatus } from '../src/core/platform/Biometrics';
import { createObservable, type MutableObservable } from '../src/core/util/observable';

/** 'wait' leaves the prompt open until `promptResponse` changes. */
export type PromptResponse = 'authenticate' | 'cancel' | 'fail' | 'wait';

export interface FakeBiometrics extends Biometrics {
  readonly kind: MutableObservable<BiometryKind>;
  readonly status: MutableObservable<BiometryStatus>;
  readonly promptResponse: MutableObservable<PromptResponse>;
  readonly promptCount: MutableObservable<number>;
}

export function createFakeBiometrics(
  lifecycle: MutableObservable<AppLifecycleState>,
): FakeBiometrics {
  const kind = createObservable<BiometryKind>('faceId');
  const status = createObservable<BiometryStatus>('enrolled');
  const promptResponse = createObservable<PromptResponse>('authenticate');
  const promptCount = createObservable(0);

  async function waitForResponse(): Promise<PromptResponse> {
    if (promptResponse.getValue() !== 'wait') return promptResponse.getValue();
    return new Promise((resolve) => {
      const unsubscribe = promptResponse.subscribe((response) => {
        unsubscribe();
        resolve(response);
      });
    });
  }

  return {
    kind,
    status,
    promptResponse,
    promptCount,
    getKind: kind.getValue,
    getStatus: async () => status.getValue(),
    async authenticate() {
      if (status.getValue() === 'noPasscode') return 'noPasscode';

      promptCount.setValue(promptCount.getValue() + 1);
      // As on iOS, the prompt appears asynchronously and makes the app inactive.
      await Promise.resolve();
      if (lifecycle.getValue() === 'active') lifecycle.setValue('inactive');
      const response = await waitForResponse();
      if (lifecycle.getValue() === 'inactive') lifecycle.setValue('active');

      if (response === 'fail')
        throw new AppError('AUTHENTICATION_FAILED', 'promptResponse is fail');
      return response === 'authenticate' ? 'authenticated' : 'cancelled';
    },
  };
}
