import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import type { RecordingStatus } from '../../../core/voice/voiceRecording';
import { layout, spacing } from '../../../theme';

const SIDE_BUTTON = { fill: 'surfaceVariant', size: layout.buttonHeight } as const;
const MAIN_BUTTON = { fill: 'primary', color: 'onPrimary', size: 76, iconSize: 34 } as const;

interface RecorderControlsProps {
  status: RecordingStatus;
  onRecord: () => void;
  onPause: () => void;
  onResume: () => void;
  onSave: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function RecorderControls({
  status,
  onRecord,
  onPause,
  onResume,
  onSave,
  onDiscard,
  onClose,
}: RecorderControlsProps): ReactElement {
  const { t } = useTranslation();

  if (status === 'saveFailed') {
    return (
      <View style={styles.column}>
        <Button label={t('ui.retry')} icon="refresh" onPress={onSave} />
        <Button label={t('attachments.recorder.discard')} variant="text" onPress={onDiscard} />
      </View>
    );
  }

  const isIdle = status === 'idle' || status === 'startFailed';
  const isPaused = status === 'paused';
  const isCapturing = status === 'recording' || isPaused;
  const isBusy = !isIdle && !isCapturing;

  // The three buttons stay mounted across states, so VoiceOver keeps its focus.
  return (
    <View style={styles.row}>
      <IconButton
        {...SIDE_BUTTON}
        icon="close"
        label={t(isIdle ? 'ui.close' : 'attachments.recorder.discard')}
        disabled={isBusy}
        onPress={isIdle ? onClose : onDiscard}
      />
      <IconButton
        {...MAIN_BUTTON}
        icon={isIdle ? 'microphone' : 'stop'}
        label={t(isIdle ? 'attachments.recorder.record' : 'attachments.recorder.save')}
        disabled={isBusy}
        onPress={isIdle ? onRecord : onSave}
      />
      <IconButton
        {...SIDE_BUTTON}
        icon={isPaused ? 'microphone' : 'pause'}
        color={isPaused ? 'primary' : 'onSurface'}
        label={t(isPaused ? 'attachments.recorder.resume' : 'attachments.recorder.pause')}
        disabled={!isCapturing}
        onPress={isPaused ? onResume : onPause}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxxl },
});
