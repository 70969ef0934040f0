import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { spacing } from '../../../theme';

interface LegalDocumentProps {
  name: 'privacy' | 'terms';
}

export function LegalDocument({ name }: LegalDocumentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<Header onClose={() => navigation.goBack()} />} contentStyle={styles.content}>
      <View style={styles.section}>
        <ScreenTitle title={t(`settings.${name}.title`)} />
        <AppText variant="quote" color="onSurfaceVariant">
          {t(`settings.${name}.summary`)}
        </AppText>
      </View>
      {t(`settings.${name}.sections`, { returnObjects: true }).map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <AppText variant="sectionTitle" role="heading">
            {heading}
          </AppText>
          <AppText selectable color="onSurfaceVariant">
            {body}
          </AppText>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl },
  section: { gap: spacing.sm },
});
