import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/ErrorState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { StateMessage } from '../../../components/StateMessage';
import { useEntryQuery } from '../../../hooks/journalQueries';
import { EntryDetail } from '../components/EntryDetail';

type EntryDetailScreenProps = StaticScreenProps<{ entryId: string }>;

export function EntryDetailScreen({ route }: EntryDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: entry, error, isPending, refetch } = useEntryQuery(route.params.entryId);
  if (entry) return <EntryDetail entry={entry} />;

  return (
    <Screen header={<Header onBack={navigation.goBack} />}>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {isPending && (
        <SkeletonGroup>
          <Skeleton height={12} width={140} />
          <Skeleton height={36} width={180} />
          <Skeleton height={20} />
          <Skeleton height={20} />
          <Skeleton height={20} width="60%" />
        </SkeletonGroup>
      )}
      {!error && !isPending && (
        <StateMessage
          kind="empty"
          title={t('journal.entry.missingTitle')}
          message={t('journal.entry.missingMessage')}
          action={{ label: t('journal.entry.goBack'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
