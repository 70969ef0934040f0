import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { formatDuration } from '../../../core/attachments/formatDuration';
import { useMediaUri } from '../../../hooks/useMediaUri';
import type { Attachment } from '../../../models/Attachment';
import { radii, spacing, useAppTheme } from '../../../theme';
import { MediaPlaceholder } from '../../sync/components/MediaPlaceholder';
import { useVoicePlayback } from '../hooks/useVoicePlayback';
import { PlaybackWaveform } from './PlaybackWaveform';
import { PlayButton } from './PlayButton';
import { Scrubber } from './Scrubber';

interface VoicePlayerProps {
  attachment: Attachment;
  /** False in a list row, where a touch on the waveform opens the entry. */
  isSeekable?: boolean;
}

export function VoicePlayer({ attachment, isSeekable = true }: VoicePlayerProps): ReactElement {
  const { colors } = useAppTheme();
  const { playback, isPlaying, positionMs } = useVoicePlayback(attachment);
  const [scrubPositionMs, setScrubPositionMs] = useState<number | null>(null);
  const isFileMissing = useMediaUri(attachment.localPath).data === null;

  if (isFileMissing) return <MediaPlaceholder attachment={attachment} style={styles.placeholder} />;

  const { durationMs } = playback;
  const shownPositionMs = scrubPositionMs ?? positionMs;
  const isStarted = isPlaying || shownPositionMs > 0;
  const progress = durationMs > 0 ? shownPositionMs / durationMs : 0;
  const waveform = <PlaybackWaveform peaks={attachment.waveform} progress={progress} />;

  return (
    <View style={[styles.pill, { backgroundColor: colors.surfaceVariant }]}>
      <PlayButton isPlaying={isPlaying} onPress={isPlaying ? playback.pause : playback.play} />
      <View style={styles.track}>
        {isSeekable ? (
          <Scrubber
            positionMs={shownPositionMs}
            durationMs={durationMs}
            onScrub={setScrubPositionMs}
            onSeek={playback.seek}
          >
            {waveform}
          </Scrubber>
        ) : (
          waveform
        )}
      </View>
      <AppText variant="captionStrong" color="onSurfaceVariant" style={styles.time}>
        {formatDuration(isStarted ? shownPositionMs : durationMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
  },
  placeholder: { minHeight: 48, borderRadius: 24 },
  track: { flex: 1, marginLeft: spacing.xs, marginRight: spacing.md },
  time: { fontVariant: ['tabular-nums'] },
});
