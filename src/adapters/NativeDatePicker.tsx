import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

import type { DatePickerProps } from '../components/nativeViews/DatePicker';
import { getUtcMidnight, toDayKey } from '../core/time/dayKey';

/** The picker runs in UTC, so the device's time zone cannot shift the date. */
export function NativeDatePicker({ dayKey, onChange, label }: DatePickerProps): ReactElement {
  const theme = useTheme();
  return (
    <DateTimePicker
      accentColor={theme.colors.primary}
      accessibilityLabel={label}
      display="compact"
      mode="date"
      onValueChange={(_event, date) => onChange(toDayKey(date.getTime(), 0))}
      themeVariant={theme.dark ? 'dark' : 'light'}
      timeZoneName="UTC"
      value={new Date(getUtcMidnight(dayKey))}
    />
  );
}
