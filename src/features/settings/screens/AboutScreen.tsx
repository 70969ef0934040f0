import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { Ring } from '../../../components/Ring';
import { Screen } from '../../../components/Screen';
import { SettingsRow } from '../../../components/SettingsRow';
import { SettingsSection } from '../../../components/SettingsSection';
import { useDependencies } from '../../../hooks/useServices';
import { spacing } from '../../../theme';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { version, buildNumber } = useDependencies().appInfo;

  return (
    <Screen
      header={<Header title={t('settings.about.title')} onBack={() => navigation.goBack()} />}
    >
      <View style={styles.identity}>
        <Ring progress={5 / 6} size={132}>
          <Icon name="fountain-pen-tip" size={44} color="primary" />
        </Ring>
        <AppText variant="title" style={styles.name}>
          {t('settings.appName')}
        </AppText>
        <AppText variant="quote" color="onSurfaceVariant" align="center">
          {t('settings.about.tagline')}
        </AppText>
      </View>
      <SettingsSection footer={t('settings.about.footer')}>
        <SettingsRow
          icon="shield-lock-outline"
          label={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingsRow
          icon="file-document-outline"
          label={t('settings.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <SettingsRow
          icon="code-tags"
          label={t('settings.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </SettingsSection>
      <AppText
        selectable
        variant="caption"
        color="onSurfaceVariant"
        align="center"
        style={styles.version}
      >
        {t('settings.about.version', { version, buildNumber })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.xxxl, paddingBottom: spacing.md },
  name: { marginTop: spacing.xl },
  version: { marginTop: 'auto', paddingTop: spacing.xl },
});
