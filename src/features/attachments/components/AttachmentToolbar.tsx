import type React from 'react';
import type { EditSession } from '../../../core/journal/editSession';

interface AttachmentToolbarProps {
  session: EditSession;
}

export function AttachmentToolbar(props: AttachmentToolbarProps): React.ReactNode {
  void props;
  return null;
}
