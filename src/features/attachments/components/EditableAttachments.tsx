import type React from 'react';
import type { EditSession } from '../../../core/journal/editSession';

interface EditableAttachmentsProps {
  session: EditSession;
}

export function EditableAttachments(props: EditableAttachmentsProps): React.ReactNode {
  void props;
  return null;
}
