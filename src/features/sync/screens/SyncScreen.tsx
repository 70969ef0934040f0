import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { SettingsPage } from '../../../components/SettingsPage';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { spacing } from '../../../theme';
import { SyncActions } from '../components/SyncActions';
import { SyncDetails } from '../components/SyncDetails';
import { SyncSummary } from '../components/SyncSummary';
import { useSyncOverviewQuery } from '../hooks/syncQueries';
import { getDisplayState } from '../services/displayState';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useObservable(useServices().sync);
  const { data: overview, error, isPending, refetch } = useSyncOverviewQuery();
  const state = overview && getDisplayState(status, overview);

  return (
    <SettingsPage
      title={t('sync.title')}
      footer={state && <SyncActions state={state} isSyncing={status.isSyncing} />}
    >
      {isPending && (
        <SkeletonGroup style={styles.skeletons}>
          <Skeleton height={240} />
          <Skeleton height={160} />
        </SkeletonGroup>
      )}
      {error && !overview && <ErrorState error={error} onRetry={refetch} />}
      {state && <SyncSummary state={state} progress={status.progress} />}
      {overview && <SyncDetails overview={overview} />}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  skeletons: { marginTop: spacing.xl, gap: spacing.xl },
});
