import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupAttachments } from '../../../core/attachments/groupAttachments';
import type { EntryContent } from '../../../models/Entry';
import { spacing } from '../../../theme';
import { PlaceLabel } from '../../location/components/PlaceLabel';
import { VoicePlayer } from '../../voice/components/VoicePlayer';
import { PictureGrid } from './PictureGrid';
import { PictureTile } from './PictureTile';

interface AttachmentGalleryProps {
  content: EntryContent;
  /** The entry's text. */
  children: ReactNode;
}

/** Only one picture precedes the text, so that the words stay in view. */
export function AttachmentGallery({ content, children }: AttachmentGalleryProps): ReactElement {
  const { pictures, voiceNotes } = groupAttachments(content.attachments);
  const [coverPicture, ...otherPictures] = pictures;

  return (
    <View style={styles.column}>
      {coverPicture && <PictureTile attachment={coverPicture} variant="detail" />}
      {children}
      {otherPictures.length > 0 && <PictureGrid pictures={otherPictures} />}
      {voiceNotes.map((voiceNote) => (
        <VoicePlayer key={voiceNote.id} attachment={voiceNote} />
      ))}
      {content.location && <PlaceLabel location={content.location} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.lg },
});
