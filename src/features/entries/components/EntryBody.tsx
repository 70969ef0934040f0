import type { ReactElement } from 'react';

import { getPlainText } from '../../../core/richText/textRuns';
import type { EntryContent } from '../../../models/Entry';
import { AttachmentGallery } from '../../attachments/components/AttachmentGallery';
import { EntryText } from './EntryText';

interface EntryBodyProps {
  content: EntryContent;
}

export function EntryBody({ content }: EntryBodyProps): ReactElement {
  const hasText = getPlainText(content.bodyRich).trim() !== '';
  return (
    <AttachmentGallery content={content}>
      {hasText && <EntryText runs={content.bodyRich} />}
    </AttachmentGallery>
  );
}
