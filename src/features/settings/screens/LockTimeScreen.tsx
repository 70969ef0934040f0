import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { SettingsPage } from '../../../components/SettingsPage';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { useLockTimeQuery } from '../../../hooks/journalQueries';
import { LockTimeForm } from '../components/LockTimeForm';

export function LockTimeScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: settings, error, isPending, refetch } = useLockTimeQuery();

  return (
    <SettingsPage title={t('settings.lockTime.title')} intro={t('settings.lockTime.intro')}>
      {settings && <LockTimeForm settings={settings} />}
      {!settings && error && <ErrorState error={error} onRetry={() => refetch()} />}
      {isPending && (
        <View style={styles.loading}>
          <SkeletonGroup>
            <Skeleton height={216} />
          </SkeletonGroup>
        </View>
      )}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center' },
});
