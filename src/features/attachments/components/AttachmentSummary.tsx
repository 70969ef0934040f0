import type React from 'react';
import type { EntryContent } from '../../../models/Entry';

interface AttachmentSummaryProps {
  content: EntryContent;
  children: React.ReactNode;
}

export function AttachmentSummary(props: AttachmentSummaryProps): React.ReactNode {
  return props.children;
}
