import { useAtom } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { toastAtom } from '../atoms/toastAtom';
import { useDependencies } from '../hooks/useServices';
import { layout, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 70;

/** Shows the current toast over the header, clear of the keyboard and of the text being read. */
export function ToastHost(): ReactElement | null {
  const { colors } = useAppTheme();
  const { clock } = useDependencies();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const durationMs = Math.max(MIN_DURATION_MS, toast.text.length * DURATION_PER_CHARACTER_MS);
    return clock.startTimer(() => setToast(null), durationMs);
  }, [clock, toast, setToast]);

  // The overlay joins the window when it mounts, so mounting it per toast puts it above any modal.
  if (!toast) return null;

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <View style={[styles.window, { height, paddingTop: insets.top + spacing.xs }]}>
        <Animated.View
          entering={FadeIn}
          style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
        >
          <AppText role="alert" variant="bodyStrong" color="inverseOnSurface" align="center">
            {toast.text}
          </AppText>
        </Animated.View>
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: layout.screenMargin,
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 420,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
