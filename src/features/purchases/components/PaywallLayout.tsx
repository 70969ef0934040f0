import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { Ring } from '../../../components/Ring';
import { Screen } from '../../../components/Screen';
import { useNativeViews } from '../../../hooks/useNativeViews';
import { gradients, spacing, useAppTheme } from '../../../theme';

/** Below this window height the ring shrinks, so that both plans show without scrolling. */
const MIN_REGULAR_HEIGHT = 800;

interface PaywallLayoutProps {
  ringProgress: number;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({
  ringProgress,
  title,
  message,
  footer,
  children,
}: PaywallLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { LinearGradient } = useNativeViews();
  const { colors } = useAppTheme();
  const { height, fontScale } = useWindowDimensions();
  const ringSize = height < MIN_REGULAR_HEIGHT * fontScale ? 64 : 124;

  return (
    <Screen
      backdrop={
        <LinearGradient
          colors={[gradients.night[1], colors.background]}
          locations={[0, 0.6]}
          style={styles.backdrop}
        />
      }
      header={<Header onClose={navigation.goBack} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <View style={styles.hero}>
        <Ring progress={ringProgress} size={ringSize}>
          <Icon name="infinity" size={ringSize * 0.38} color="primary" />
        </Ring>
        <AppText
          variant="title"
          role="heading"
          align="center"
          maxFontSizeMultiplier={1.15}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText
          color="onSurfaceVariant"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: { justifyContent: 'center', gap: spacing.xxl },
  hero: { alignItems: 'center', gap: spacing.md },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 320 },
});
