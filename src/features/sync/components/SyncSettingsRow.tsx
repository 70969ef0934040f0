import type React from 'react';

export function SyncSettingsRow(): React.ReactNode {
  return null;
}
