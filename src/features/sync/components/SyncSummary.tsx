import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Ring } from '../../../components/Ring';
import type { SyncProgress } from '../../../core/sync/syncStatus';
import { spacing } from '../../../theme';
import { type DisplayState, isSyncOff, STATE_ICONS } from '../services/displayState';

const UNFINISHED_RING_PROGRESS = 0.62;

interface SyncSummaryProps {
  state: DisplayState;
  progress: SyncProgress | null;
}

function getRingProgress({ state, progress }: SyncSummaryProps): number {
  if (progress?.direction === 'upload') return progress.recordCount / progress.totalCount;
  return state === 'upToDate' || isSyncOff(state) ? 1 : UNFINISHED_RING_PROGRESS;
}

function formatProgress(progress: SyncProgress, t: TFunction): string {
  return progress.direction === 'upload'
    ? t('sync.progress.upload', progress)
    : t('sync.progress.download', { count: progress.recordCount });
}

export function SyncSummary({ state, progress }: SyncSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isOff = isSyncOff(state);
  return (
    <View style={styles.summary}>
      <Ring
        progress={getRingProgress({ state, progress })}
        tone={isOff ? 'closed' : 'open'}
        size={120}
      >
        <Icon name={STATE_ICONS[state]} size={40} color={isOff ? 'secondary' : 'primary'} />
      </Ring>
      <View style={styles.text}>
        <AppText variant="sectionTitle" role="heading" align="center">
          {t(`sync.states.${state}.title`)}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {progress ? formatProgress(progress, t) : t(`sync.states.${state}.message`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.xl },
  // Holds two lines of message, so that the rows below do not move when a run starts.
  text: { maxWidth: 340, minHeight: 80, gap: spacing.xs },
});
