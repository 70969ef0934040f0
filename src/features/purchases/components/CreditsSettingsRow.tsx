import type React from 'react';

export function CreditsSettingsRow(): React.ReactNode {
  return null;
}
