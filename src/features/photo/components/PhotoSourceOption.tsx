import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { type IconName, layout, radii, spacing, useAppTheme } from '../../../theme';

interface PhotoSourceOptionProps {
  icon: IconName;
  label: string;
  isBusy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PhotoSourceOption({
  icon,
  label,
  isBusy,
  disabled,
  onPress,
}: PhotoSourceOptionProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PressableOpacity
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.option,
        { backgroundColor: colors.background, borderColor: colors.outlineVariant },
        disabled && !isBusy && styles.disabled,
      ]}
    >
      <View style={[styles.circle, { backgroundColor: colors.primaryContainer }]}>
        {isBusy ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name={icon} size={26} color="primary" />
        )}
      </View>
      <AppText variant="label" align="center">
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  circle: {
    width: layout.buttonHeight,
    height: layout.buttonHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
});
