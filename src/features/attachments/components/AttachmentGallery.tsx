import type React from 'react';
import type { EntryContent } from '../../../models/Entry';

interface AttachmentGalleryProps {
  content: EntryContent;
  children: React.ReactNode;
}

export function AttachmentGallery(props: AttachmentGalleryProps): React.ReactNode {
  return props.children;
}
