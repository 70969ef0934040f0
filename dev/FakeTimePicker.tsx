import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { TimePickerProps } from '../src/components/nativeViews/TimePicker';
import { formatHoursAndMinutes } from '../src/core/time/formatters';

/** A field that takes HH:MM, for tests. */
export function FakeTimePicker({ minutes, label, onChange }: TimePickerProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      value={formatHoursAndMinutes(minutes)}
      onChangeText={(text) => onChange(Number(text.slice(0, 2)) * 60 + Number(text.slice(3)))}
    />
  );
}
