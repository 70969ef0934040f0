import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { gradients } from '../../../theme';
import { RecordingRing, RING_SIZE } from './RecordingRing';

const DISC_SIZE = 74;
const STOP_SCALE = 0.6;
const STOP_RADIUS = 22;
const MORPH_TIMING = { duration: 180 };
/** A finger drifts over a minute of filming, so the press holds anywhere on the screen. */
const PRESS_RETENTION_OFFSET = 1500;

interface RecordButtonProps {
  /** True from the press, before the recorder has started. */
  isActive: boolean;
  startTime: number | null;
  disabled: boolean;
  onStart: () => void;
  onStop: () => void;
}

/** Records while held. VoiceOver, Voice Control and Switch Control start and stop with a tap. */
export function RecordButton({
  isActive,
  startTime,
  disabled,
  onStart,
  onStop,
}: RecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const morphStyle = useAnimatedStyle(
    () => ({
      borderRadius: withTiming(isActive ? STOP_RADIUS : DISC_SIZE / 2, MORPH_TIMING),
      transform: [{ scale: withTiming(isActive ? STOP_SCALE : 1, MORPH_TIMING) }],
    }),
    [isActive],
  );

  return (
    <Pressable
      role="button"
      aria-label={t(isActive ? 'camera.squope.stop' : 'camera.squope.record')}
      disabled={disabled}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={onStart}
      onPressOut={onStop}
      onAccessibilityTap={isActive ? onStop : onStart}
      style={[styles.button, disabled && styles.disabled]}
    >
      <RecordingRing startTime={startTime} />
      <Animated.View style={[styles.disc, morphStyle]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: { width: DISC_SIZE, height: DISC_SIZE, backgroundColor: gradients.bold[1] },
  disabled: { opacity: 0.35 },
});
