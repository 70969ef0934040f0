import type { ReactElement } from 'react';

import { RichText } from '../../../components/RichText';
import { getPlainText } from '../../../core/richText/textRuns';
import type { EntryContent } from '../../../models/Entry';
import { AttachmentGallery } from '../../attachments/components/AttachmentGallery';

interface EntryBodyProps {
  content: EntryContent;
}

export function EntryBody({ content }: EntryBodyProps): ReactElement {
  const hasText = getPlainText(content.bodyRich).trim() !== '';
  return (
    <AttachmentGallery content={content}>
      {hasText && <RichText runs={content.bodyRich} selectable />}
    </AttachmentGallery>
  );
}
