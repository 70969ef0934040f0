import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  /** Shows a back chevron. */
  onBack?: () => void;
  /** Shows a close cross. */
  onClose?: () => void;
  /** Any other leading control. */
  leading?: ReactNode;
  title?: string;
  /** Centered content in place of `title`. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function Header({
  onBack,
  onClose,
  leading,
  title,
  children,
  trailing,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon="chevron-left" iconSize={28} label={t('ui.back')} onPress={onBack} />
        )}
        {onClose && <IconButton icon="close" label={t('ui.close')} onPress={onClose} />}
        {leading}
      </View>
      <View style={styles.center}>
        {title !== undefined && (
          <AppText variant="button" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        )}
        {children}
      </View>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: layout.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { flex: 1, minWidth: layout.touchTarget, flexDirection: 'row', alignItems: 'center' },
  center: { flexShrink: 1 },
  trailing: { justifyContent: 'flex-end' },
});
