import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, spacing, typography, useAppTheme } from '../theme';
import { AppText } from './AppText';

/** The label and the note share the space above the keyboard with the field. */
const MAX_CAPTION_SCALE = 1.4;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  error?: string;
  hint?: string;
}

export function TextField({
  label,
  error,
  hint,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.outline;
  const note = error ?? hint;
  useAnnouncement(error ?? null);

  return (
    <View style={styles.field}>
      <AppText
        variant="captionStrong"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
        aria-hidden
      >
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          {
            color: colors.onSurface,
            backgroundColor: colors.background,
            borderColor: error ? colors.error : borderColor,
          },
        ]}
      />
      {note !== undefined && (
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}
          color={error ? 'error' : 'onSurfaceVariant'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'stretch', gap: spacing.xs },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.button.fontSize,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
