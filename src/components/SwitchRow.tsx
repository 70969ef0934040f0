import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useAppTheme } from '../theme';
import { RowContent, type RowLabelProps } from './RowContent';

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onValueChange,
  disabled = false,
  ...labelProps
}: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <RowContent {...labelProps} labelColor={disabled ? 'onSurfaceVariant' : undefined}>
      <Switch
        aria-label={labelProps.label}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
        trackColor={{ true: colors.primary, false: colors.outlineVariant }}
      />
    </RowContent>
  );
}
