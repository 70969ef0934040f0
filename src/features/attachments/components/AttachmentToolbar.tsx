import type { ReactElement } from 'react';

import type { EditSession } from '../../../core/journal/editSession';
import { LocationButton } from '../../location/components/LocationButton';
import { PhotoButton } from '../../photo/components/PhotoButton';
import { SquopeButton } from '../../squope/components/SquopeButton';
import { VoiceButton } from '../../voice/components/VoiceButton';

interface AttachmentToolbarProps {
  session: EditSession;
}

/** Four buttons, laid out by the row that contains them. */
export function AttachmentToolbar({ session }: AttachmentToolbarProps): ReactElement {
  return (
    <>
      <VoiceButton session={session} />
      <SquopeButton session={session} />
      <PhotoButton session={session} />
      <LocationButton session={session} />
    </>
  );
}
