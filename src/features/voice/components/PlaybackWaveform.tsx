import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Waveform } from '../../../components/Waveform';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { useAppTheme } from '../../../theme';

const HEIGHT = 28;

interface PlaybackWaveformProps {
  peaks: readonly number[];
  progress: number;
}

export function PlaybackWaveform({ peaks, progress }: PlaybackWaveformProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, onLayout } = useLayoutWidth();
  return (
    <View onLayout={onLayout} style={styles.container}>
      <Waveform
        peaks={peaks}
        width={width}
        height={HEIGHT}
        progress={progress}
        color={colors.primary}
        remainderColor={colors.outline}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: HEIGHT },
});
