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

interface VoiceButtonProps {
  session: EditSession;
}

export function VoiceButton({ session }: VoiceButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileStore } = useDependencies();
  const { showError } = useToast();
  const isLocked = useObservableSelector(session, (state) => state.isLocked);

  async function openRecorder(): Promise<void> {
    await assertCanCapture(session, fileStore, RECORDING_REQUIRED_BYTES);
    navigation.navigate('VoiceRecorder');
  }

  return (
    <ToolbarButton
      icon="microphone-outline"
      color="primary"
      label={t('attachments.recorder.open')}
      disabled={isLocked}
      onPress={() => openRecorder().catch(showError)}
    />
  );
}
