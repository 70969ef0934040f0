import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { fixedColors, radii, spacing } from '../../../theme';

/** Keeps white text above a contrast of 4.5 over a white frame. */
const SCRIM_COLOR = 'rgba(20, 18, 27, 0.62)';

interface PlaybackChipProps {
  isPlaying: boolean;
  text: string;
  isLarge: boolean;
}

/** The play or pause glyph and a time, at the bottom of a Squope. */
export function PlaybackChip({ isPlaying, text, isLarge }: PlaybackChipProps): ReactElement {
  return (
    <View style={[styles.layer, isLarge && styles.largeLayer]} aria-hidden>
      <View style={[styles.chip, isLarge && styles.largeChip]}>
        <MaterialDesignIcons
          name={isPlaying ? 'pause' : 'play'}
          size={isLarge ? 20 : 13}
          color={fixedColors.white}
        />
        <AppText
          variant={isLarge ? 'label' : 'captionStrong'}
          maxFontSizeMultiplier={isLarge ? 1.5 : 1.15}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, bottom: 6, alignItems: 'center' },
  largeLayer: { bottom: spacing.md },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.xs,
    paddingRight: 7,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: SCRIM_COLOR,
  },
  largeChip: { gap: spacing.xs, paddingLeft: 10, paddingRight: 14, paddingVertical: 6 },
  text: { color: fixedColors.white, fontVariant: ['tabular-nums'] },
});
