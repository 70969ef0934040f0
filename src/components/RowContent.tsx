import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorRole, type IconName, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconName;
}

interface RowContentProps extends RowLabelProps {
  value?: string;
  labelColor?: ColorRole;
  /** Makes a row without a control one VoiceOver element. */
  accessible?: boolean;
  /** The trailing accessory. */
  children?: ReactNode;
}

/** The layout that the rows of a `SettingsSection` share. */
export function RowContent({
  label,
  description,
  icon,
  value,
  labelColor,
  accessible,
  children,
}: RowContentProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View accessible={accessible} style={[styles.row, { borderColor: colors.outlineVariant }]}>
      {icon && <Icon name={icon} size={22} color={labelColor ?? 'primary'} />}
      <View style={styles.text}>
        <View style={styles.labelLine}>
          <AppText color={labelColor} style={styles.label}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText color="onSurfaceVariant" style={styles.label}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 53,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
  label: { flexShrink: 1 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
