import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupAttachments } from '../../../core/attachments/groupAttachments';
import type { EntryContent } from '../../../models/Entry';
import { spacing } from '../../../theme';
import { PlaceLabel } from '../../location/components/PlaceLabel';
import { VoicePlayer } from '../../voice/components/VoicePlayer';
import { PictureTile } from './PictureTile';

interface AttachmentGalleryProps {
  content: EntryContent;
  /** The entry's text. */
  children: ReactNode;
}

/** Only the first picture is full width, so 50 of them neither bury the text nor fill memory. */
export function AttachmentGallery({ content, children }: AttachmentGalleryProps): ReactElement {
  const { pictures, voiceNotes } = groupAttachments(content.attachments);
  const [firstPicture, ...otherPictures] = pictures;

  return (
    <View style={styles.column}>
      {firstPicture && (
        <View style={styles.pictures}>
          <PictureTile attachment={firstPicture} variant="detail" />
          {otherPictures.length > 0 && (
            <View style={styles.tiles}>
              {otherPictures.map((picture) => (
                <PictureTile key={picture.id} attachment={picture} variant="composer" />
              ))}
            </View>
          )}
        </View>
      )}
      {children}
      {voiceNotes.map((voiceNote) => (
        <VoicePlayer key={voiceNote.id} attachment={voiceNote} />
      ))}
      {content.location && <PlaceLabel location={content.location} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.lg },
  pictures: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
