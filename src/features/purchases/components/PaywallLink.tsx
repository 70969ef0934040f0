import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { type ColorRole, layout, spacing, useAppTheme } from '../../../theme';

interface PaywallLinkProps {
  label: string;
  color?: ColorRole;
  isBusy?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function PaywallLink({
  label,
  color = 'onSurfaceVariant',
  isBusy = false,
  disabled = false,
  onPress,
}: PaywallLinkProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PressableOpacity
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={styles.link}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      <AppText
        variant="captionStrong"
        color={disabled ? 'onSurfaceVariant' : color}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
