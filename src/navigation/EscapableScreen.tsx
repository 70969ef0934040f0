import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface EscapableScreenProps {
  /** Undefined on the first screen, where VoiceOver should report that there is no way back. */
  onEscape: (() => void) | undefined;
  children: ReactNode;
}

/** Handles VoiceOver's two-finger scrub, which UIKit leaves to a screen without a navigation bar. */
export function EscapableScreen({ onEscape, children }: EscapableScreenProps): ReactElement {
  return (
    // The gesture travels up the native views, so this one must not be flattened.
    <View collapsable={false} onAccessibilityEscape={onEscape} style={styles.screen}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
