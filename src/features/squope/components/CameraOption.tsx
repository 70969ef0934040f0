import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { type IconName, radii, spacing, useAppTheme } from '../../../theme';

const CIRCLE_SIZE = 52;

interface CameraOptionProps {
  icon: IconName;
  label: string;
  /** When given, the option is a toggle with the role 'switch'. */
  isOn?: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function CameraOption({
  icon,
  label,
  isOn,
  disabled,
  onPress,
}: CameraOptionProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isOn ? 'primary' : 'onSurface';
  const backgroundColor = isOn ? colors.primaryContainer : colors.surfaceVariant;
  return (
    <PressableOpacity
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.option, disabled && styles.disabled]}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: spacing.xs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.5 },
});
