import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useAppTheme } from '../theme';
import { Icon } from './Icon';
import { PressableOpacity } from './PressableOpacity';
import { RowContent, type RowLabelProps } from './RowContent';

const LABEL_COLORS = { navigation: undefined, action: 'primary', destructive: 'error' } as const;

interface SettingsRowProps extends RowLabelProps {
  value?: string;
  /** Without it the row only shows its value. */
  onPress?: () => void;
  /** Only a 'navigation' row has a chevron. */
  kind?: keyof typeof LABEL_COLORS;
  isBusy?: boolean;
  disabled?: boolean;
}

export function SettingsRow({
  onPress,
  kind = 'navigation',
  isBusy = false,
  disabled = false,
  ...contentProps
}: SettingsRowProps): ReactElement {
  const { colors } = useAppTheme();
  if (!onPress) return <RowContent {...contentProps} accessible />;

  const { label, value, description } = contentProps;
  return (
    <PressableOpacity
      aria-label={[label, value].filter(Boolean).join(', ')}
      accessibilityHint={description}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
    >
      <RowContent {...contentProps} labelColor={disabled ? 'onSurfaceVariant' : LABEL_COLORS[kind]}>
        {isBusy && <ActivityIndicator color={colors.onSurfaceVariant} aria-hidden />}
        {!isBusy && kind === 'navigation' && (
          <View style={styles.chevron}>
            <Icon name="chevron-right" size={20} color="onSurfaceVariant" />
          </View>
        )}
      </RowContent>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
