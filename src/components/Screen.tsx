import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing, useAppTheme } from '../theme';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, above the home indicator. */
  footer?: ReactNode;
  /** Fills the window behind everything. */
  backdrop?: ReactNode;
  /** False gives the children the remaining height without padding, for a list or an editor. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

/** The frame of a full screen: background, safe areas and a centered column. */
export function Screen({
  header,
  footer,
  backdrop,
  isScrollable = true,
  contentStyle,
  onScroll,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom, spacing.lg);

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {backdrop && <View style={styles.backdrop}>{backdrop}</View>}
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {header && <View style={styles.column}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            automaticallyAdjustKeyboardInsets
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            onScroll={onScroll}
            scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
            contentContainerStyle={[
              styles.column,
              styles.scrollContent,
              { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.column, contentStyle]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.column, styles.footer, { paddingBottom: bottomInset }]}>
            {footer}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  column: { width: '100%', maxWidth: layout.maxColumnWidth, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, paddingHorizontal: layout.screenMargin },
  footer: { paddingHorizontal: layout.screenMargin, paddingTop: spacing.md, gap: spacing.xs },
});
