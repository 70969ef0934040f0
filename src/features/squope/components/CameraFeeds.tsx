import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { ViewfinderState } from '../../../core/squope/viewfinder';
import { useNativeViews } from '../../../hooks/useNativeViews';
import { spacing, useAppTheme } from '../../../theme';

type CameraFeedsProps = Pick<ViewfinderState, 'status' | 'feeds'>;

export function CameraFeeds({ status, feeds }: CameraFeedsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { CameraPreview } = useNativeViews();

  if (status === 'interrupted') {
    return (
      <View style={styles.message}>
        <Icon name="video-off-outline" size={32} color="onSurfaceVariant" />
        <AppText role="alert" align="center" maxFontSizeMultiplier={1.3}>
          {t('camera.squope.interrupted')}
        </AppText>
      </View>
    );
  }
  if (status !== 'running') {
    return (
      <View style={styles.message}>
        <ActivityIndicator color={colors.onSurfaceVariant} aria-label={t('ui.loading')} />
      </View>
    );
  }
  return (
    <View style={styles.feeds}>
      {feeds.map((feed) => (
        <View
          key={feed.position}
          accessible
          role="img"
          aria-label={t(`camera.squope.feed.${feed.position}`)}
          style={styles.feed}
        >
          <CameraPreview feed={feed} style={styles.feed} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxxl,
  },
  feeds: { flex: 1, flexDirection: 'row', gap: 2 },
  feed: { flex: 1 },
});
