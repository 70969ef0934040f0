import type React from 'react';

export function SyncBanner(): React.ReactNode {
  return null;
}
