import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import type { License } from '../../../models/License';
import { spacing } from '../../../theme';

type LicenseScreenProps = StaticScreenProps<{ license: License }>;

export function LicenseScreen({ route }: LicenseScreenProps): ReactElement {
  const { name, spdxId, text } = route.params.license;
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<Header onBack={() => navigation.goBack()} />} contentStyle={styles.content}>
      <AppText variant="sectionTitle" role="heading">
        {name}
      </AppText>
      <AppText selectable variant="caption" color="onSurfaceVariant">
        {text ?? t('settings.licenses.noText', { license: spdxId })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
