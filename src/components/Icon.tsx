import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import { type ColorRole, type IconName, useAppTheme } from '../theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or text around it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'onSurface' }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
