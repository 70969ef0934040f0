import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorRole, type IconName, layout, radii, useAppTheme } from '../theme';
import { Icon } from './Icon';
import { PressableOpacity } from './PressableOpacity';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  /** Draws a circle behind the icon. */
  fill?: ColorRole;
  size?: number;
  iconSize?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill,
  size = layout.touchTarget,
  iconSize,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PressableOpacity
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: fill && colors[fill] },
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  disabled: { opacity: 0.3 },
});
