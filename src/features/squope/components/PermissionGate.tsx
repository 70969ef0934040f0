import { type ReactNode, useEffect } from 'react';

import type { PermissionKind } from '../../../core/platform/Permissions';
import { usePermission } from '../../../hooks/usePermission';
import { useToast } from '../../../hooks/useToast';
import { PermissionNotice } from '../../permissions/components/PermissionNotice';
import { CameraLayout } from './CameraLayout';

interface PermissionGateProps {
  kind: PermissionKind;
  children: ReactNode;
}

/** Prompts for a permission, and mounts `children` only while it is granted. */
export function PermissionGate({ kind, children }: PermissionGateProps): ReactNode {
  const { status, requestPermission } = usePermission(kind);
  const { showError } = useToast();

  useEffect(() => {
    requestPermission().catch(showError);
  }, [requestPermission, showError]);

  if (status === 'granted') return children;
  const isRefused = status === 'denied' || status === 'restricted';
  return (
    <CameraLayout isScrollable>
      {isRefused && <PermissionNotice kind={kind} status={status} />}
    </CameraLayout>
  );
}
