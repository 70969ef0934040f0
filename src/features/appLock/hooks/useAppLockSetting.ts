import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { BiometryStatus } from '../../../core/platform/Biometrics';
import { useDeviceSetting } from '../../../hooks/useDeviceSetting';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

interface AppLockSetting {
  isEnabled: boolean;
  /** Undefined until the sensor has answered. */
  status: BiometryStatus | undefined;
  isChanging: boolean;
  setEnabled: (isEnabled: boolean) => void;
}

export function useAppLockSetting(): AppLockSetting {
  const { appLock, dependencies } = useServices();
  const { showError } = useToast();
  const isEnabled = useDeviceSetting('faceIdEnabled');
  const { data: status, refetch } = useQuery({
    queryKey: ['biometryStatus'],
    queryFn: () => dependencies.biometrics.getStatus(),
    gcTime: 0,
  });
  const change = useMutation({ mutationFn: appLock.setLockEnabled, onError: showError });

  // The user can enroll in the system settings and come back.
  useEffect(
    () =>
      dependencies.appLifecycle.subscribe((state) => {
        if (state === 'active') refetch();
      }),
    [dependencies, refetch],
  );

  return {
    // The switch stays where the user moved it while the prompt is open.
    isEnabled: change.isPending ? change.variables : isEnabled,
    status,
    isChanging: change.isPending,
    setEnabled: change.mutate,
  };
}
