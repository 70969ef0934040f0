import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { type IconName, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Ring } from './Ring';

const KIND_DRAWINGS = {
  empty: { progress: 0.16, tone: 'open', icon: 'feather', color: 'primary' },
  denied: { progress: 1, tone: 'closed', icon: 'lock-outline', color: 'secondary' },
  error: { progress: 0.62, tone: 'open', icon: 'exclamation-thick', color: 'primary' },
  success: { progress: 1, tone: 'open', icon: 'check', color: 'primary' },
} as const;

interface StateMessageProps {
  kind: keyof typeof KIND_DRAWINGS;
  title: string;
  message?: string;
  /** Replaces the icon of `kind`. */
  icon?: IconName;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function StateMessage({
  kind,
  title,
  message,
  icon,
  action,
  children,
  style,
}: StateMessageProps): ReactElement {
  const drawing = KIND_DRAWINGS[kind];
  useAnnouncement(kind === 'error' || kind === 'success' ? title : null);

  return (
    <View style={[styles.container, style]}>
      <Ring progress={drawing.progress} tone={drawing.tone} size={88}>
        <Icon name={icon ?? drawing.icon} size={28} color={drawing.color} />
      </Ring>
      <View style={styles.text}>
        <AppText variant="sectionTitle" role="heading" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="onSurfaceVariant" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} isCompact style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  text: { maxWidth: 340, gap: spacing.xs },
  action: { minWidth: 132 },
});
