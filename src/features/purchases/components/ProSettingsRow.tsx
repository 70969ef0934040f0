import type React from 'react';

export function ProSettingsRow(): React.ReactNode {
  return null;
}
