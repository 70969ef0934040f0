import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNativeViews } from '../../../hooks/useNativeViews';
import { spacing } from '../../../theme';

const NOON_MINUTES = 12 * 60;

interface LockTimeFieldProps {
  value: number;
  onChange(minutes: number): void;
}

export function LockTimeField({ value, onChange }: LockTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useNativeViews();
  const { formatMinuteOfDay, uses24HourClock } = useFormatters();
  const note =
    value === 0
      ? t('settings.lockTime.endOfDay')
      : t('settings.lockTime.shortWindow', { time: formatMinuteOfDay(value) });

  return (
    <View style={styles.field}>
      <TimePicker
        label={t('settings.lockTime.title')}
        minutes={value}
        onChange={onChange}
        uses24HourClock={uses24HourClock}
      />
      <View style={styles.note}>
        {value < NOON_MINUTES && (
          <AppText role="alert" variant="caption" color="primary" align="center">
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.sm },
  // Reserves two lines, so that the wheel does not move under the finger when the note appears.
  note: { minHeight: 36, maxWidth: 300 },
});
