import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorRole, type IconName, layout, radii, useAppTheme } from '../theme';
import { Icon } from './Icon';
import { PressableOpacity } from './PressableOpacity';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** When given, the button is a toggle with the role 'switch'. */
  isActive?: boolean;
  color?: ColorRole;
  disabled?: boolean;
}

export function ToolbarButton({
  icon,
  label,
  onPress,
  isActive,
  color,
  disabled = false,
}: ToolbarButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PressableOpacity
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isActive}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isActive && { backgroundColor: colors.primaryContainer },
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={isActive ? 'onPrimaryContainer' : color} />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.3 },
});
