import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { removeAttachment } from '../../../core/attachments/attachmentEdits';
import { groupAttachments } from '../../../core/attachments/groupAttachments';
import type { EditSession } from '../../../core/journal/editSession';
import { useObservableSelector } from '../../../hooks/useObservable';
import { useToast } from '../../../hooks/useToast';
import type { Attachment } from '../../../models/Attachment';
import { spacing } from '../../../theme';
import { EditablePlace } from '../../location/components/EditablePlace';
import { PlaceLabel } from '../../location/components/PlaceLabel';
import { VoicePlayer } from '../../voice/components/VoicePlayer';
import { RemovableRow } from './RemovableRow';
import { RemovableTile } from './RemovableTile';

interface EditableAttachmentsProps {
  session: EditSession;
}

export function EditableAttachments({ session }: EditableAttachmentsProps): ReactElement | null {
  const { t } = useTranslation();
  const { showError } = useToast();
  const attachments = useObservableSelector(session, (state) => state.content.attachments);
  const location = useObservableSelector(session, (state) => state.content.location);
  const isEditable = useObservableSelector(session, (state) => !state.isLocked);
  const [pendingRemoval, setPendingRemoval] = useState<Attachment | null>(null);

  if (attachments.length === 0 && location === null) return null;
  const { pictures, voiceNotes } = groupAttachments(attachments);

  function confirmRemoval({ id }: Attachment): void {
    setPendingRemoval(null);
    removeAttachment(session, id).catch(showError);
  }

  function removeLocation(): void {
    session.applyEdit((content) => ({ ...content, location: null })).catch(showError);
  }

  return (
    <View style={styles.column}>
      {pictures.length > 0 && (
        <View style={styles.tiles}>
          {pictures.map((picture) => (
            <RemovableTile
              key={picture.id}
              attachment={picture}
              canRemove={isEditable}
              onRemove={() => setPendingRemoval(picture)}
            />
          ))}
        </View>
      )}
      {voiceNotes.map((voiceNote) => (
        <RemovableRow
          key={voiceNote.id}
          removeLabel={t('attachments.remove.action.voice')}
          canRemove={isEditable}
          onRemove={() => setPendingRemoval(voiceNote)}
        >
          <VoicePlayer attachment={voiceNote} />
        </RemovableRow>
      ))}
      {location && (
        <RemovableRow
          removeLabel={t('attachments.location.remove')}
          canRemove={isEditable}
          onRemove={removeLocation}
        >
          {isEditable ? <EditablePlace location={location} /> : <PlaceLabel location={location} />}
        </RemovableRow>
      )}
      {pendingRemoval && (
        <ConfirmDialog
          visible={isEditable}
          title={t(`attachments.remove.title.${pendingRemoval.kind}`)}
          message={t(`attachments.remove.message.${pendingRemoval.kind}`)}
          confirmLabel={t('attachments.remove.confirm')}
          cancelLabel={t('attachments.remove.cancel')}
          isDestructive
          onConfirm={() => confirmRemoval(pendingRemoval)}
          onCancel={() => setPendingRemoval(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
