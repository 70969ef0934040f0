import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Ring } from '../../../components/Ring';
import { type IconName, spacing } from '../../../theme';

const COMPACT_WINDOW_HEIGHT = 750;

interface OnboardingIntroProps {
  icon: IconName;
  progress: number;
  title: string;
  message: string;
}

export function OnboardingIntro({
  icon,
  progress,
  title,
  message,
}: OnboardingIntroProps): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={styles.intro}>
      <Ring progress={progress} size={isCompact ? 120 : 188}>
        <Icon name={icon} size={isCompact ? 32 : 46} color="primary" />
      </Ring>
      <AppText variant="title" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.md },
  title: { marginTop: spacing.md },
  message: { maxWidth: 340 },
});
