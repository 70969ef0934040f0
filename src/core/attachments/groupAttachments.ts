import type { Attachment } from '../../models/Attachment';

interface AttachmentGroups {
  /** Photos and Squopes. */
  pictures: Attachment[];
  voiceNotes: Attachment[];
}

export function groupAttachments(attachments: Attachment[]): AttachmentGroups {
  return {
    pictures: attachments.filter(({ kind }) => kind !== 'voice'),
    voiceNotes: attachments.filter(({ kind }) => kind === 'voice'),
  };
}
