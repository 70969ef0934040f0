import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

import type { TimePickerProps } from '../components/nativeViews/TimePicker';
import { DAY_MS, MINUTE_MS } from '../models/Time';

/** The picker runs in UTC on a fixed date, so no time is skipped or repeated by DST. */
const REFERENCE_MIDNIGHT = Date.UTC(2001, 0, 1);

export function NativeTimePicker({
  minutes,
  onChange,
  uses24HourClock,
  label,
}: TimePickerProps): ReactElement {
  const theme = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="spinner"
      // UIDatePicker takes its hour cycle from its locale.
      locale={uses24HourClock ? 'en_GB' : 'en_US'}
      mode="time"
      onValueChange={(_event, date) => onChange(Math.floor((date.getTime() % DAY_MS) / MINUTE_MS))}
      textColor={theme.colors.onSurface}
      themeVariant={theme.dark ? 'dark' : 'light'}
      timeZoneName="UTC"
      value={new Date(REFERENCE_MIDNIGHT + minutes * MINUTE_MS)}
    />
  );
}
