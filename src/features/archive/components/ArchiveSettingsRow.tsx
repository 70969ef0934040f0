import type React from 'react';

export function ArchiveSettingsRow(): React.ReactNode {
  return null;
}
