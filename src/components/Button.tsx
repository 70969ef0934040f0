import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorRole, type IconName, layout, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableOpacity } from './PressableOpacity';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorRole | null; content: ColorRole }> = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surfaceVariant', content: 'onSurface' },
  destructive: { fill: 'error', content: 'onError' },
  text: { fill: null, content: 'primary' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Overrides the variant's label and icon color. */
  color?: ColorRole;
  /** 44 points high instead of 56. A text button is always compact. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  color,
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const contentColor = disabled ? 'onSurfaceVariant' : (color ?? content);

  return (
    <PressableOpacity
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill ? { backgroundColor: colors[disabled ? 'surfaceVariant' : fill] } : styles.text,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={19} color={contentColor} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: layout.buttonHeight / 2,
  },
  compact: { minHeight: layout.touchTarget },
  text: { minHeight: layout.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
