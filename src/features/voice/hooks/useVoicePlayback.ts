import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createVoicePlayback,
  type PlaybackState,
  type VoicePlayback,
} from '../../../core/voice/voicePlayback';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { Attachment } from '../../../models/Attachment';

/** Playback pauses when its screen loses focus, or its list row is reused for another note. */
export function useVoicePlayback({
  localPath,
  durationSec,
}: Attachment): PlaybackState & { playback: VoicePlayback } {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useToast();
  const playback = useMemo(
    () => createVoicePlayback(services, { localPath, durationSec }),
    [services, localPath, durationSec],
  );
  const state = useObservable(playback);

  useFocusEffect(useCallback(() => playback.pause, [playback]));

  useEffect(() => {
    if (state.errorCode) showToast(t(`errors.${state.errorCode}`));
  }, [state.errorCode, showToast, t]);

  return { ...state, playback };
}
