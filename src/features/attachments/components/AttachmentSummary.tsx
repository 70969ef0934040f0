import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { groupAttachments } from '../../../core/attachments/groupAttachments';
import type { EntryContent } from '../../../models/Entry';
import { spacing } from '../../../theme';
import { PlaceLabel } from '../../location/components/PlaceLabel';
import { VoicePlayer } from '../../voice/components/VoicePlayer';
import { ThumbnailRow } from './ThumbnailRow';

const MAX_THUMBNAIL_COUNT_WITHOUT_TEXT = 3;

interface AttachmentSummaryProps {
  content: EntryContent;
  /** Replaces the place's name. */
  placeName?: ReactNode;
  /** The snippet, or nothing for an entry without text. */
  children: ReactNode;
}

export function AttachmentSummary({
  content,
  placeName,
  children,
}: AttachmentSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { pictures, voiceNotes } = groupAttachments(content.attachments);
  const [firstVoiceNote] = voiceNotes;
  const hasSnippet = Boolean(children);

  return (
    <View style={styles.column}>
      {(hasSnippet || pictures.length > 0) && (
        <View style={styles.row}>
          {hasSnippet && <View style={styles.snippet}>{children}</View>}
          {pictures.length > 0 && (
            <ThumbnailRow
              pictures={pictures}
              maxCount={hasSnippet ? 1 : MAX_THUMBNAIL_COUNT_WITHOUT_TEXT}
            />
          )}
        </View>
      )}
      {firstVoiceNote && <VoicePlayer attachment={firstVoiceNote} isSeekable={false} />}
      {voiceNotes.length > 1 && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('attachments.moreVoiceNotes', { count: voiceNotes.length - 1 })}
        </AppText>
      )}
      {content.location && (
        <PlaceLabel location={content.location} isCompact>
          {placeName}
        </PlaceLabel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  snippet: { flex: 1 },
});
