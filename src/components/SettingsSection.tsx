import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface SettingsSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of `SettingsRow`, `SwitchRow` and `ChoiceRow` children. */
export function SettingsSection({ title, footer, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText variant="overline" color="onSurfaceVariant" role="heading">
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
      {footer !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xl, gap: spacing.sm },
  card: { paddingVertical: 0, overflow: 'hidden' },
  // Every row has a top border; the offset clips the first one.
  rows: { marginTop: -1 },
  footer: { paddingHorizontal: spacing.lg },
});
