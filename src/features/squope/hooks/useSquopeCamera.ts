import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type CaptureState,
  createSquopeCapture,
  type SquopeCapture,
} from '../../../core/squope/squopeCapture';
import { useEditSession } from '../../../hooks/useEditSession';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

interface SquopeCamera {
  capture: SquopeCapture;
  state: CaptureState;
  isConfirmingDiscard: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
}

export function useSquopeCamera(): SquopeCamera {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const session = useEditSession();
  const { showToast } = useToast();
  const [capture] = useState(() => createSquopeCapture(services, session));
  const [isDiscardRequested, setIsDiscardRequested] = useState(false);
  const state = useObservable(capture);
  const { status } = state;
  const attachReason = status === 'attached' ? state.reason : null;
  const isFinished = status === 'attached' || status === 'cancelled';
  const { haptics } = services.dependencies;

  useEffect(() => capture.start(), [capture]);

  usePreventRemove(status !== 'idle' && !isFinished, () => {
    capture.stopRecording();
    setIsDiscardRequested(true);
  });

  useEffect(() => {
    if (status !== 'recording') return;
    haptics.playHaptic('impact');
    return () => haptics.playHaptic('selection');
  }, [status, haptics]);

  useEffect(() => {
    if (attachReason === 'user') haptics.playHaptic('success');
    else if (attachReason) showToast(t(`camera.squope.attached.${attachReason}`));
  }, [attachReason, haptics, showToast, t]);

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return {
    capture,
    state,
    isConfirmingDiscard: isDiscardRequested && !isFinished,
    confirmDiscard() {
      setIsDiscardRequested(false);
      capture.cancel();
    },
    cancelDiscard: () => setIsDiscardRequested(false),
  };
}
