import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

interface ScreenTitleProps {
  title: string;
  overline?: string;
  trailing?: ReactNode;
}

/** The large serif title at the top of a screen's content. */
export function ScreenTitle({ title, overline, trailing }: ScreenTitleProps): ReactElement {
  return (
    <View>
      {overline !== undefined && (
        <AppText
          variant="overline"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.6}
          style={styles.overline}
        >
          {overline}
        </AppText>
      )}
      <View style={styles.row}>
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  overline: { marginBottom: spacing.xs },
});
