import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { radii, spacing } from '../../../theme';
import { SyncActions } from '../components/SyncActions';
import { SyncDetails } from '../components/SyncDetails';
import { SyncSummary } from '../components/SyncSummary';
import { useSyncOverviewQuery } from '../hooks/syncQueries';
import { getDisplayState } from '../services/displayState';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useObservable(useServices().sync);
  const { data: overview, error, isPending, refetch } = useSyncOverviewQuery();
  const state = overview && getDisplayState(status, overview);

  return (
    <Screen
      header={<Header onBack={navigation.goBack} />}
      footer={state && <SyncActions state={state} isSyncing={status.isSyncing} />}
    >
      <ScreenTitle title={t('sync.title')} />
      {isPending && (
        <SkeletonGroup style={styles.skeletons}>
          <Skeleton height={240} radius={radii.card} />
          <Skeleton height={160} radius={radii.card} />
        </SkeletonGroup>
      )}
      {error && !overview && <ErrorState error={error} onRetry={refetch} />}
      {state && <SyncSummary state={state} progress={status.progress} />}
      {overview && <SyncDetails overview={overview} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletons: { marginTop: spacing.xl, gap: spacing.xl },
});
