import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radii, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { PressableOpacity } from './PressableOpacity';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** 'radio' is one of several choices; 'switch' toggles by itself and has an outline. */
  role: 'radio' | 'switch';
  disabled?: boolean;
}

export function Chip({ label, isSelected, onPress, role, disabled }: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const contentColor = isSelected ? 'inverseOnSurface' : 'onSurfaceVariant';
  return (
    <PressableOpacity
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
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
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
