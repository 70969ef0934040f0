import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { spacing } from '../../../theme';

interface RingCaptionProps {
  icon?: ReactNode;
  value: string;
  caption: string;
}

export function RingCaption({ icon, value, caption }: RingCaptionProps): ReactElement {
  return (
    <View style={styles.column}>
      {icon}
      <AppText variant="digits" style={styles.value}>
        {value}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  value: { marginTop: spacing.sm },
});
