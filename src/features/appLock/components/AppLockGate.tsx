import type React from 'react';

interface AppLockGateProps {
  children: React.ReactNode;
}

export function AppLockGate(props: AppLockGateProps): React.ReactNode {
  return props.children;
}
