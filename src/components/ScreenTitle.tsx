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
    <View style={styles.row}>
      <View style={styles.text}>
        {overline !== undefined && (
          <AppText
            variant="overline"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.3}
            style={styles.overline}
          >
            {overline}
          </AppText>
        )}
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      </View>
      {trailing}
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
  text: { flexShrink: 1 },
  overline: { marginBottom: spacing.xs },
});
