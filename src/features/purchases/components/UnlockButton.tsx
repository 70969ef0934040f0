import type React from 'react';
import type { Entry } from '../../../models/Entry';

interface UnlockButtonProps {
  entry: Entry;
}

export function UnlockButton(props: UnlockButtonProps): React.ReactNode {
  void props;
  return null;
}
