import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { type IconName, layout, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableOpacity } from './PressableOpacity';
import { type Tone, TONE_COLORS } from './tones';

/** A banner can be in a fixed footer, which must leave room for the content. */
const MAX_FONT_SCALE = 1.6;

interface BannerProps {
  text: string;
  icon: IconName;
  tone?: Tone;
  /** Has VoiceOver read `text` when it appears. The default is true for the 'error' tone. */
  isAnnounced?: boolean;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  text,
  icon,
  tone = 'neutral',
  isAnnounced = tone === 'error',
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  const { fill, content } = TONE_COLORS[tone];
  useAnnouncement(isAnnounced ? text : null);

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} size={20} color={content} />
      <View style={styles.body}>
        <AppText
          role="alert"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="label"
          color={content}
          style={styles.text}
        >
          {text}
        </AppText>
        {action && (
          <PressableOpacity onPress={() => action.onPress()} style={styles.action}>
            <AppText
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant="label"
              color={content}
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </PressableOpacity>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
  // The action drops below a text that does not fit beside it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexShrink: 1, fontWeight: '400' },
  // The padding makes a 44-point target, and the margin keeps it out of the layout.
  action: {
    minWidth: layout.touchTarget,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
