import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolbarButton } from '../../../components/ToolbarButton';
import { assertCanCapture } from '../../../core/attachments/attachmentEdits';
import type { EditSession } from '../../../core/journal/editSession';
import { RECORDING_REQUIRED_BYTES } from '../../../core/voice/voiceRecording';
import { useObservableSelector } from '../../../hooks/useObservable';
import { useDependencies } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

interface AttachmentToolbarProps {
  session: EditSession;
}

/** Four buttons, laid out by the row that contains them. */
export function AttachmentToolbar({ session }: AttachmentToolbarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileStore } = useDependencies();
  const { showError } = useToast();
  const isLocked = useObservableSelector(session, (state) => state.isLocked);
  const sharedProps = { color: 'primary', disabled: isLocked } as const;

  async function openRecorder(): Promise<void> {
    await assertCanCapture(session, fileStore, RECORDING_REQUIRED_BYTES);
    navigation.navigate('VoiceRecorder');
  }

  return (
    <>
      <ToolbarButton
        {...sharedProps}
        icon="microphone-outline"
        label={t('attachments.recorder.open')}
        onPress={() => openRecorder().catch(showError)}
      />
      <ToolbarButton
        {...sharedProps}
        icon="video-box"
        label={t('camera.squope.add')}
        onPress={() => navigation.navigate('SquopeCamera')}
      />
      <ToolbarButton
        {...sharedProps}
        icon="image-outline"
        label={t('camera.photo.add')}
        onPress={() => navigation.navigate('PhotoSource')}
      />
      <ToolbarButton
        {...sharedProps}
        icon="map-marker-outline"
        label={t('attachments.location.open')}
        onPress={() => navigation.navigate('Location')}
      />
    </>
  );
}
