import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { formatDuration } from '../../../core/attachments/formatDuration';
import { useNativeViews } from '../../../hooks/useNativeViews';
import { useToast } from '../../../hooks/useToast';
import { SECOND_MS } from '../../../models/Time';
import { fixedColors } from '../../../theme';
import { useSquopeLabel } from '../hooks/useSquopeLabel';
import { useVideoPlayback } from '../hooks/useVideoPlayback';
import { PlaybackChip } from './PlaybackChip';

interface SquopePlayerProps {
  uri: string;
  posterUri?: string | null;
  durationSec: number;
  isSplit: boolean;
  isLarge: boolean;
  /** Starts by itself and repeats. */
  isLooping?: boolean;
  style: StyleProp<ViewStyle>;
}

export function SquopePlayer({
  uri,
  posterUri,
  durationSec,
  isSplit,
  isLarge,
  isLooping = false,
  style,
}: SquopePlayerProps): ReactElement {
  const { t } = useTranslation();
  const { VideoPlayer } = useNativeViews();
  const { showToast } = useToast();
  const { duration, label } = useSquopeLabel(durationSec, isSplit);
  const { status, positionSec, setPositionSec, play, pause, stop } = useVideoPlayback();
  const isPlaying = status === 'playing';
  const position = formatDuration(positionSec * SECOND_MS);
  const progressText = isLarge ? t('camera.squope.progress', { position, duration }) : position;

  useEffect(() => {
    if (isLooping) play();
  }, [isLooping, play]);

  function handleError(): void {
    stop();
    showToast(t('errors.VIDEO_PLAYBACK_FAILED'));
  }

  return (
    <View accessibilityIgnoresInvertColors style={style}>
      {posterUri && <Image source={{ uri: posterUri }} style={styles.layer} aria-hidden />}
      {status !== 'stopped' && (
        <VideoPlayer
          uri={uri}
          isPaused={!isPlaying}
          isLooping={isLooping}
          onProgress={(currentSec) => setPositionSec(Math.floor(currentSec))}
          onEnd={stop}
          onError={handleError}
          style={styles.layer}
        />
      )}
      <PlaybackChip
        isPlaying={isPlaying}
        isLarge={isLarge}
        text={status === 'stopped' ? duration : progressText}
      />
      <Pressable
        role="button"
        aria-label={t(isPlaying ? 'camera.squope.pause' : 'camera.squope.play', { label })}
        onPress={isPlaying ? pause : play}
        style={({ pressed }) => [styles.layer, pressed && styles.pressed]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
  pressed: { backgroundColor: fixedColors.black, opacity: 0.25 },
});
