import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScreenTitle } from '../../../components/ScreenTitle';
import type { EntryVersion } from '../../../models/Entry';
import { spacing } from '../../../theme';
import { EntryBody } from '../components/EntryBody';

type OtherVersionScreenProps = StaticScreenProps<{ version: EntryVersion; savedTime: string }>;

export function OtherVersionScreen({ route }: OtherVersionScreenProps): ReactElement {
  const { version, savedTime } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<Header onBack={navigation.goBack} />} contentStyle={styles.content}>
      <ScreenTitle
        overline={t('journal.entry.otherVersionSaved', { time: savedTime })}
        title={t('journal.entry.otherVersion')}
      />
      <Banner tone="locked" icon="devices" text={t('journal.entry.otherVersionNote')} />
      <EntryBody content={version} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
