import { useEffect } from 'react';

import { useDeviceSetting } from '../../../hooks/useDeviceSetting';
import { useDependencies } from '../../../hooks/useServices';

/** Enables the native cover while the lock is on, and hides it once the gate has rendered. */
export function usePrivacyCover(): void {
  const { appLifecycle, privacyCover } = useDependencies();
  const isLockEnabled = useDeviceSetting('faceIdEnabled');

  useEffect(() => {
    if (!isLockEnabled) return;
    let frameId: number | undefined;
    privacyCover.setEnabled(true);
    const unsubscribe = appLifecycle.subscribe((state) => {
      // 'background' and 'active' can arrive together. By the next frame the gate is mounted.
      if (state === 'active') frameId = requestAnimationFrame(() => privacyCover.hideCover());
    });

    return () => {
      unsubscribe();
      if (frameId !== undefined) cancelAnimationFrame(frameId);
      privacyCover.setEnabled(false);
    };
  }, [appLifecycle, isLockEnabled, privacyCover]);
}
