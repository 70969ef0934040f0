import type { Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';

const MAX_HEIGHT_RATIO = 0.8;

/** The `options` of a route whose screen renders a `SheetLayout`. */
export function getSheetOptions({ theme }: { theme: Theme }): NativeStackNavigationOptions {
  return {
    presentation: 'formSheet',
    headerShown: false,
    sheetAllowedDetents: 'fitToContents',
    sheetGrabberVisible: true,
    sheetCornerRadius: radii.sheet,
    contentStyle: { backgroundColor: theme.colors.card },
  };
}

interface SheetLayoutProps {
  title?: string;
  children: ReactNode;
}

/** The sheet takes the height of its children, so they must not use `flex: 1`. */
export function SheetLayout({ title, children }: SheetLayoutProps): ReactElement {
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  return (
    <View id="sheet" style={{ backgroundColor: colors.surface }}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
        contentContainerStyle={styles.content}
      >
        {title !== undefined && (
          <AppText variant="sectionTitle" role="heading" align="center">
            {title}
          </AppText>
        )}
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.lg,
    paddingHorizontal: layout.screenMargin,
    gap: spacing.lg,
  },
});
