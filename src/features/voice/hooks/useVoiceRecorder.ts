import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PermissionStatus } from '../../../core/platform/Permissions';
import {
  createVoiceRecording,
  type RecordingState,
  type RecordingStatus,
  type VoiceRecording,
} from '../../../core/voice/voiceRecording';
import { useEditSession } from '../../../hooks/useEditSession';
import { useObservable, useObservableSelector } from '../../../hooks/useObservable';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

const UNSAVED_STATUSES: RecordingStatus[] = [
  'starting',
  'recording',
  'paused',
  'saving',
  'saveFailed',
];

interface VoiceRecorder {
  recording: VoiceRecording;
  state: RecordingState;
  permissionStatus: PermissionStatus | undefined;
  isConfirmingDiscard: boolean;
  startRecording(): void;
  requestDiscard(): void;
  confirmDiscard(): void;
  cancelDiscard(): void;
  closeSheet(): void;
}

export function useVoiceRecorder(): VoiceRecorder {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const session = useEditSession();
  const permission = usePermission('microphone');
  const { showError, showToast } = useToast();
  const [recording] = useState(() => createVoiceRecording(services, session));
  const [isDiscardRequested, setIsDiscardRequested] = useState(false);
  const state = useObservable(recording);
  const isLocked = useObservableSelector(session, (value) => value.isLocked);
  const hasUnsavedAudio = UNSAVED_STATUSES.includes(state.status);
  const stopReason = state.status === 'saved' ? state.stopReason : null;
  const isFinished =
    stopReason !== null || state.status === 'discarded' || (isLocked && !hasUnsavedAudio);
  const { haptics } = services.dependencies;

  usePreventRemove(hasUnsavedAudio, () => {
    if (state.status === 'saveFailed') setIsDiscardRequested(true);
    else recording.save();
  });

  // Navigation cannot prevent every unmount, such as that of the whole navigator.
  useEffect(
    () => () => {
      recording.save();
    },
    [recording],
  );

  useEffect(() => {
    if (stopReason === 'user') haptics.playHaptic('success');
    else if (stopReason) showToast(t(`attachments.recorder.stopped.${stopReason}`));
  }, [stopReason, haptics, showToast, t]);

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function startIfPermitted(): Promise<void> {
    if ((await permission.requestPermission()) !== 'granted') return;
    haptics.playHaptic('impact');
    await recording.start();
  }

  return {
    recording,
    state,
    permissionStatus: permission.status,
    isConfirmingDiscard: isDiscardRequested && hasUnsavedAudio,
    startRecording: () => startIfPermitted().catch(showError),
    requestDiscard() {
      recording.pause();
      setIsDiscardRequested(true);
    },
    confirmDiscard() {
      setIsDiscardRequested(false);
      recording.discard();
    },
    cancelDiscard: () => setIsDiscardRequested(false),
    closeSheet: () => navigation.goBack(),
  };
}
