import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useOpenComposer } from '../../../hooks/useOpenComposer';
import { useEntryState } from '../../../hooks/useTimeSelector';
import type { Entry } from '../../../models/Entry';
import { spacing } from '../../../theme';
import { UnlockButton } from '../../purchases/components/UnlockButton';
import { ShareCardButton } from '../../shareCard/components/ShareCardButton';
import { DeleteEntryButton } from './DeleteEntryButton';
import { EntryBody } from './EntryBody';
import { EntryLabels } from './EntryLabels';
import { EntryTitle } from './EntryTitle';
import { OtherVersionList } from './OtherVersionList';

interface EntryDetailProps {
  entry: Entry;
}

export function EntryDetail({ entry }: EntryDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openComposer = useOpenComposer();
  const isLocked = useEntryState(entry) === 'locked';

  const editableActions = (
    <>
      <DeleteEntryButton entryId={entry.id} />
      <ShareCardButton entry={entry} variant="icon" />
    </>
  );

  return (
    <Screen
      header={<Header onBack={navigation.goBack} trailing={!isLocked && editableActions} />}
      contentStyle={styles.content}
      footer={
        isLocked ? (
          <>
            <ShareCardButton entry={entry} variant="primary" />
            <UnlockButton entry={entry} />
          </>
        ) : (
          <Button
            icon="pencil-outline"
            label={t('journal.entry.edit')}
            onPress={() => openComposer(entry)}
          />
        )
      }
    >
      <EntryTitle entry={entry} />
      <EntryBody content={entry} />
      <EntryLabels entry={entry} />
      <OtherVersionList entry={entry} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
