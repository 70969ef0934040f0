import type { ReactElement } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Attachment } from '../../../models/Attachment';
import { useSquopeLabel } from '../hooks/useSquopeLabel';
import { PlaybackChip } from './PlaybackChip';

interface SquopeThumbnailProps {
  attachment: Attachment;
  posterUri: string | null | undefined;
  style: StyleProp<ViewStyle>;
}

/** Shows the left half of a split Squope, because its center is the seam. */
export function SquopeThumbnail({
  attachment,
  posterUri,
  style,
}: SquopeThumbnailProps): ReactElement {
  const { duration, label } = useSquopeLabel(attachment.durationSec ?? 0, attachment.split);
  return (
    <View accessible role="img" aria-label={label} accessibilityIgnoresInvertColors style={style}>
      {posterUri && (
        <Image
          source={{ uri: posterUri }}
          style={[styles.poster, attachment.split && styles.splitPoster]}
          aria-hidden
        />
      )}
      <PlaybackChip isPlaying={false} isLarge={false} text={duration} />
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { position: 'absolute', width: '100%', height: '100%' },
  splitPoster: { width: '200%' },
});
