import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { StateMessage } from '../../../components/StateMessage';
import type { CaptureState, SquopeCapture } from '../../../core/squope/squopeCapture';
import { useObservable } from '../../../hooks/useObservable';
import { useToast } from '../../../hooks/useToast';
import { spacing } from '../../../theme';
import { CameraFeeds } from './CameraFeeds';
import { CameraLayout } from './CameraLayout';
import { CameraOption } from './CameraOption';
import { CameraStage } from './CameraStage';
import { RecordButton } from './RecordButton';
import { RecordingTimer } from './RecordingTimer';

interface ViewfinderViewProps {
  capture: SquopeCapture;
  state: CaptureState;
}

export function ViewfinderView({ capture, state }: ViewfinderViewProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { viewfinder } = capture;
  const { status, feeds, isSplit, supportsSplit } = useObservable(viewfinder);
  const isActive = state.status === 'starting' || state.status === 'recording';
  const startTime = state.status === 'recording' ? state.startTime : null;
  const areOptionsDisabled = isActive || status === 'opening';

  useEffect(() => {
    if (state.status === 'idle' && state.errorCode) showToast(t(`errors.${state.errorCode}`));
  }, [state, showToast, t]);

  if (status === 'failed') {
    return (
      <CameraLayout isScrollable>
        <StateMessage
          kind="error"
          icon="video-off-outline"
          title={t('camera.squope.unavailableTitle')}
          message={t('errors.CAMERA_UNAVAILABLE')}
          action={{ label: t('ui.retry'), onPress: viewfinder.open }}
        >
          {isSplit && (
            <Button
              variant="text"
              label={t('camera.squope.useOneCamera')}
              onPress={viewfinder.toggleSplit}
            />
          )}
        </StateMessage>
      </CameraLayout>
    );
  }

  const controls = (
    <View style={styles.controls}>
      <View style={styles.buttons}>
        <View style={styles.side}>
          {supportsSplit && (
            <CameraOption
              icon="view-split-vertical"
              label={t('camera.squope.split')}
              isOn={isSplit}
              disabled={areOptionsDisabled}
              onPress={viewfinder.toggleSplit}
            />
          )}
        </View>
        <RecordButton
          isActive={isActive}
          startTime={startTime}
          disabled={status !== 'running'}
          onStart={capture.startRecording}
          onStop={capture.stopRecording}
        />
        <View style={styles.side}>
          <CameraOption
            icon="camera-flip-outline"
            label={t('camera.squope.flip')}
            disabled={areOptionsDisabled}
            onPress={viewfinder.flip}
          />
        </View>
      </View>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={1.5}
        aria-hidden
      >
        {t(isActive ? 'camera.squope.releaseHint' : 'camera.squope.holdHint')}
      </AppText>
    </View>
  );

  return (
    <CameraLayout footer={controls}>
      <CameraStage isSplit={isSplit} caption={<RecordingTimer startTime={startTime} />}>
        <CameraFeeds status={status} feeds={feeds} />
      </CameraStage>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxxl },
  side: { flex: 1, alignItems: 'center', paddingTop: spacing.xl },
});
