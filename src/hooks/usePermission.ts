import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import type { PermissionKind, PermissionStatus } from '../core/platform/Permissions';
import { useDependencies } from './useServices';

interface Permission {
  /** Undefined until it has been read. Read again when the user returns from Settings. */
  status: PermissionStatus | undefined;
  /** Prompts if the status is 'undetermined', and resolves the resulting status. */
  requestPermission(): Promise<PermissionStatus>;
}

export function usePermission(kind: PermissionKind): Permission {
  const { appLifecycle, permissions } = useDependencies();
  const queryClient = useQueryClient();
  const { data: status, refetch } = useQuery({
    queryKey: ['permission', kind],
    queryFn: () => permissions.getStatus(kind),
    gcTime: 0,
  });

  useEffect(
    () => appLifecycle.subscribe((state) => state === 'active' && refetch()),
    [appLifecycle, refetch],
  );

  const requestPermission = useCallback(async () => {
    const newStatus = await permissions.requestPermission(kind);
    // A read that began before the prompt would otherwise overwrite the answer.
    await queryClient.cancelQueries({ queryKey: ['permission', kind] });
    queryClient.setQueryData(['permission', kind], newStatus);
    return newStatus;
  }, [kind, permissions, queryClient]);

  return { status, requestPermission };
}
