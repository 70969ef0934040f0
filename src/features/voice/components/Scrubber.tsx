import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { formatDuration } from '../../../core/attachments/formatDuration';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { SECOND_MS } from '../../../models/Time';
import { layout } from '../../../theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 10;

interface ScrubberProps {
  positionMs: number;
  durationMs: number;
  /** The position under the finger during a drag, and null after it. */
  onScrub: (positionMs: number | null) => void;
  onSeek: (positionMs: number) => void;
  children: ReactNode;
}

export function Scrubber({
  positionMs,
  durationMs,
  onScrub,
  onSeek,
  children,
}: ScrubberProps): ReactElement {
  const { t } = useTranslation();
  const { width, onLayout } = useLayoutWidth();

  function getPositionAt(x: number): number {
    return Math.min(Math.max(x / width, 0), 1) * durationMs;
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stepMs = Math.max(SECOND_MS, durationMs / ACCESSIBILITY_STEP_COUNT);
    onSeek(positionMs + (nativeEvent.actionName === 'increment' ? stepMs : -stepMs));
  }

  const pan = usePanGesture({
    runOnJS: true,
    // A vertical drag scrolls the screen instead.
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onUpdate: ({ x }) => onScrub(getPositionAt(x)),
    onDeactivate: ({ x }) => {
      onSeek(getPositionAt(x));
      onScrub(null);
    },
  });
  const tap = useTapGesture({ runOnJS: true, onActivate: ({ x }) => onSeek(getPositionAt(x)) });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t('attachments.player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / SECOND_MS)}
        aria-valuenow={Math.floor(positionMs / SECOND_MS)}
        aria-valuetext={t('attachments.player.positionValue', {
          position: formatDuration(positionMs),
          duration: formatDuration(durationMs),
        })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
        style={styles.track}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { height: layout.touchTarget, justifyContent: 'center' },
});
