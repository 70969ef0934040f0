import type { AppLifecycle } from '../src/core/platform/AppLifecycle';
import type { PrivacyCover } from '../src/core/platform/PrivacyCover';
import { createObservable, type Observable } from '../src/core/util/observable';

export interface FakePrivacyCover extends PrivacyCover {
  readonly isVisible: Observable<boolean>;
}

/** Follows the same rules as PrivacyCover.swift. */
export function createFakePrivacyCover(lifecycle: AppLifecycle): FakePrivacyCover {
  const isVisible = createObservable(false);
  let isCoverEnabled = false;

  lifecycle.subscribe((state) => {
    if (isCoverEnabled && state !== 'active') isVisible.setValue(true);
  });

  return {
    isVisible,
    setEnabled(isEnabled) {
      isCoverEnabled = isEnabled;
      if (!isEnabled) isVisible.setValue(false);
    },
    hideCover() {
      if (lifecycle.getValue() === 'active') isVisible.setValue(false);
    },
  };
}
