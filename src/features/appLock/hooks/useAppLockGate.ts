import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { AppLockState } from '../../../core/appLock/appLockService';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { usePrivacyCover } from './usePrivacyCover';

interface AppLockGateState {
  lockState: AppLockState;
  /** False from launch until the first authentication. */
  hasUnlocked: boolean;
}

export function useAppLockGate(): AppLockGateState {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const lockState = useObservable(useServices().appLock);
  const [hasUnlocked, setHasUnlocked] = useState(false);
  if (!lockState.isLocked && !hasUnlocked) setHasUnlocked(true);

  usePrivacyCover();

  useEffect(() => {
    // The keyboard has its own window above the gate, and would keep typing into the editor.
    if (lockState.isLocked) KeyboardController.dismiss({ animated: false });
    else if (lockState.isPasscodeMissing) showToast(t('settings.appLock.passcodeMissing'));
  }, [lockState, showToast, t]);

  return { lockState, hasUnlocked };
}
