import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { RecordingStatus } from '../../../core/voice/voiceRecording';
import { radii, spacing, useAppTheme } from '../../../theme';

interface RecorderStatusProps {
  status: RecordingStatus;
}

export function RecorderStatus({ status }: RecorderStatusProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isRecording = status === 'recording';
  return (
    <View style={styles.row}>
      {isRecording && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
      <AppText
        role="heading"
        variant="overline"
        color={isRecording ? 'primary' : 'onSurfaceVariant'}
      >
        {t(`attachments.recorder.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
