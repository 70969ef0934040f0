import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, layout, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableOpacity } from './PressableOpacity';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** 'radio' is one of several choices; 'switch' toggles by itself and has an outline. */
  role: 'radio' | 'switch';
  icon?: IconName;
}

export function Chip({ label, isSelected, onPress, role, icon }: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const contentColor = isSelected ? 'inverseOnSurface' : 'onSurfaceVariant';
  return (
    <PressableOpacity
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          role === 'switch' && { borderColor: colors.outlineVariant },
          isSelected && {
            backgroundColor: colors.inverseSurface,
            borderColor: colors.inverseSurface,
          },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <AppText variant="label" color={contentColor} maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      </View>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
