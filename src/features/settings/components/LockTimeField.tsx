import type React from 'react';

interface LockTimeFieldProps {
  value: number;
  onChange(minutes: number): void;
}

export function LockTimeField(props: LockTimeFieldProps): React.ReactNode {
  void props;
  return null;
}
