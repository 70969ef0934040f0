import type React from 'react';
import type { PermissionKind, PermissionStatus } from '../../../core/platform/Permissions';

interface PermissionNoticeProps {
  kind: PermissionKind;
  status: PermissionStatus;
}

export function PermissionNotice(props: PermissionNoticeProps): React.ReactNode {
  void props;
  return null;
}
