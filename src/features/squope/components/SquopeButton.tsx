import type React from 'react';
import type { EditSession } from '../../../core/journal/editSession';

interface SquopeButtonProps {
  session: EditSession;
}

export function SquopeButton(props: SquopeButtonProps): React.ReactNode {
  void props;
  return null;
}
