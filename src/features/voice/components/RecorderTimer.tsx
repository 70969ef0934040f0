import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { formatDuration } from '../../../core/attachments/formatDuration';
import type { Observable } from '../../../core/util/observable';
import type { MeterReading } from '../../../core/voice/recordingMeter';
import { MAX_RECORDING_DURATION_MS } from '../../../core/voice/voiceRecording';
import { useObservableSelector } from '../../../hooks/useObservable';

interface RecorderTimerProps {
  meter: Observable<MeterReading>;
}

export function RecorderTimer({ meter }: RecorderTimerProps): ReactElement {
  const { t } = useTranslation();
  const elapsedText = useObservableSelector(meter, ({ positionMs }) => formatDuration(positionMs));
  return (
    <View accessible role="timer">
      <AppText variant="digits" align="center">
        {elapsedText}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('attachments.recorder.limit', { duration: formatDuration(MAX_RECORDING_DURATION_MS) })}
      </AppText>
    </View>
  );
}
