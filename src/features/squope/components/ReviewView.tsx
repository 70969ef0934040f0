import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import type { ExportedSquope } from '../../../core/squope/exportSquope';
import type { SquopeCapture } from '../../../core/squope/squopeCapture';
import { useDependencies } from '../../../hooks/useServices';
import { spacing } from '../../../theme';
import { CameraLayout } from './CameraLayout';
import { CameraStage } from './CameraStage';
import { SquopePlayer } from './SquopePlayer';

interface ReviewViewProps {
  capture: SquopeCapture;
  video: ExportedSquope;
  isSaving: boolean;
}

export function ReviewView({ capture, video, isSaving }: ReviewViewProps): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useDependencies();
  const { data: uri } = useQuery({
    queryKey: ['temporaryFileUri', video.path],
    queryFn: () => fileStore.getFileUri(video.path),
    gcTime: 0,
  });

  const buttons = (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={t('camera.squope.retake')}
        disabled={isSaving}
        onPress={capture.retake}
        style={styles.fill}
      />
      <Button
        label={t('camera.squope.use')}
        isBusy={isSaving}
        onPress={capture.attach}
        style={styles.fill}
      />
    </View>
  );

  return (
    <CameraLayout footer={buttons}>
      <CameraStage isSplit={video.split}>
        {uri && (
          <SquopePlayer
            uri={uri}
            durationSec={video.durationSec}
            isSplit={video.split}
            isLarge
            isLooping
            style={styles.fill}
          />
        )}
      </CameraStage>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
