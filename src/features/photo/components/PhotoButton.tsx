import type React from 'react';
import type { EditSession } from '../../../core/journal/editSession';

interface PhotoButtonProps {
  session: EditSession;
}

export function PhotoButton(props: PhotoButtonProps): React.ReactNode {
  void props;
  return null;
}
