import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { type IconName, layout, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableOpacity } from './PressableOpacity';
import { type Tone, TONE_COLORS } from './tones';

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
        <AppText role="alert" variant="label" color={content} style={styles.text}>
          {text}
        </AppText>
        {action && (
          <PressableOpacity onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" color={content} style={styles.actionLabel}>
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
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
  },
  // The action drops below a text that does not fit beside it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1, paddingVertical: spacing.md, fontWeight: '400' },
  action: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    paddingVertical: spacing.sm,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
