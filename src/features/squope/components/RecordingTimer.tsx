import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { formatDuration } from '../../../core/attachments/formatDuration';
import { MAX_DURATION_MS, useElapsedMs } from '../hooks/useElapsedMs';

interface RecordingTimerProps {
  startTime: number | null;
}

export function RecordingTimer({ startTime }: RecordingTimerProps): ReactElement {
  const { t } = useTranslation();
  const elapsedMs = useElapsedMs(startTime);
  return (
    <AppText
      role="timer"
      variant="digits"
      color={startTime === null ? 'onSurfaceVariant' : 'onSurface'}
      style={styles.elapsedTime}
    >
      {formatDuration(elapsedMs)}
      <AppText color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
        {t('camera.squope.timeLimit', { duration: formatDuration(MAX_DURATION_MS) })}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  elapsedTime: { fontSize: 30, lineHeight: 36 },
});
