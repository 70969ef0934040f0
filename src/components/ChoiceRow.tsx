import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { PressableOpacity } from './PressableOpacity';
import { RowContent, type RowLabelProps } from './RowContent';

interface ChoiceRowProps extends RowLabelProps {
  isSelected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function ChoiceRow({
  isSelected,
  onPress,
  disabled = false,
  ...labelProps
}: ChoiceRowProps): ReactElement {
  return (
    <PressableOpacity
      role="radio"
      aria-label={labelProps.label}
      accessibilityHint={labelProps.description}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
    >
      <RowContent {...labelProps} labelColor={disabled ? 'onSurfaceVariant' : undefined}>
        {isSelected && <Icon name="check" size={22} color="primary" />}
      </RowContent>
    </PressableOpacity>
  );
}
