import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/ErrorState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { StateMessage } from '../../../components/StateMessage';
import { useEntryQuery } from '../../../hooks/journalQueries';
import { ShareCardEditor } from '../components/ShareCardEditor';
import { ShareCardSkeleton } from '../components/ShareCardSkeleton';

type ShareCardScreenProps = StaticScreenProps<{ entryId: string }>;

export function ShareCardScreen({ route }: ShareCardScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entryQuery = useEntryQuery(route.params.entryId);
  const header = <Header title={t('cards.title')} onClose={navigation.goBack} />;

  if (entryQuery.data) {
    return <ShareCardEditor entry={entryQuery.data} header={header} />;
  }
  return (
    <Screen header={header}>
      {entryQuery.isPending && <ShareCardSkeleton />}
      {entryQuery.isError && <ErrorState error={entryQuery.error} onRetry={entryQuery.refetch} />}
      {entryQuery.isSuccess && (
        <StateMessage
          kind="empty"
          title={t('cards.entryDeleted.title')}
          message={t('cards.entryDeleted.message')}
          action={{ label: t('ui.done'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
