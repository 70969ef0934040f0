import type React from 'react';

export function SyncOffNote(): React.ReactNode {
  return null;
}
