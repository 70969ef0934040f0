import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { DatePickerProps } from '../src/components/nativeViews/DatePicker';
import { dayKeySchema } from '../src/models/entrySchemas';
import { layout, radii, typography, useAppTheme } from '../src/theme';

/** A `YYYY-MM-DD` field in the shape of the compact UIDatePicker. */
export function FakeDatePicker({ dayKey, onChange, label }: DatePickerProps): ReactElement {
  const { colors } = useAppTheme();
  const [text, setText] = useState(dayKey);
  useEffect(() => setText(dayKey), [dayKey]);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    if (dayKeySchema.safeParse(nextText).success) onChange(nextText);
  }

  return (
    <TextInput
      aria-label={label}
      value={text}
      maxFontSizeMultiplier={1.2}
      onChangeText={handleChangeText}
      onBlur={() => setText(dayKey)}
      style={[styles.input, { color: colors.onSurface, backgroundColor: colors.surfaceVariant }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    width: 136,
    minHeight: layout.touchTarget,
    borderRadius: radii.control,
    textAlign: 'center',
  },
});
