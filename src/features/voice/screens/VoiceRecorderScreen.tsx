import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { SheetLayout } from '../../../components/SheetLayout';
import { spacing } from '../../../theme';
import { PermissionNotice } from '../../permissions/components/PermissionNotice';
import { LiveWaveform } from '../components/LiveWaveform';
import { RecorderControls } from '../components/RecorderControls';
import { RecorderStatus } from '../components/RecorderStatus';
import { RecorderTimer } from '../components/RecorderTimer';
import { useVoiceRecorder } from '../hooks/useVoiceRecorder';

export function VoiceRecorderScreen(): ReactElement {
  const { t } = useTranslation();
  const recorder = useVoiceRecorder();
  const { recording, state, permissionStatus } = recorder;

  if (permissionStatus === 'denied' || permissionStatus === 'restricted') {
    return (
      <SheetLayout>
        <View>
          <PermissionNotice kind="microphone" status={permissionStatus} />
          <Button label={t('ui.close')} variant="text" onPress={recorder.closeSheet} />
        </View>
      </SheetLayout>
    );
  }

  return (
    <SheetLayout>
      <View style={styles.heading}>
        <RecorderStatus status={state.status} />
        <RecorderTimer meter={recording.meter} />
      </View>
      <LiveWaveform meter={recording.meter} isActive={state.status === 'recording'} />
      {state.status === 'startFailed' && (
        <Banner tone="error" icon="alert-circle-outline" text={t(`errors.${state.errorCode}`)} />
      )}
      {state.status === 'saveFailed' && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          text={t('attachments.recorder.saveFailure', { reason: t(`errors.${state.errorCode}`) })}
        />
      )}
      <RecorderControls
        status={state.status}
        onRecord={recorder.startRecording}
        onPause={recording.pause}
        onResume={recording.resume}
        onSave={recording.save}
        onDiscard={recorder.requestDiscard}
        onClose={recorder.closeSheet}
      />
      <ConfirmDialog
        visible={recorder.isConfirmingDiscard}
        title={t('attachments.recorder.discardTitle')}
        message={t('attachments.recorder.discardMessage')}
        confirmLabel={t('attachments.recorder.discardConfirm')}
        cancelLabel={t('attachments.recorder.discardCancel')}
        isDestructive
        onConfirm={recorder.confirmDiscard}
        onCancel={recorder.cancelDiscard}
      />
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
});
