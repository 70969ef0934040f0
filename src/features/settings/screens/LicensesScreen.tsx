import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsPage } from '../../../components/SettingsPage';
import { SettingsRow } from '../../../components/SettingsRow';
import { SettingsSection } from '../../../components/SettingsSection';
import licenseList from '../../../generated/licenses.json';

const SECTIONS = ['fonts', 'libraries'] as const;

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SettingsPage title={t('settings.licenses.title')} intro={t('settings.licenses.intro')}>
      {SECTIONS.map((section) => (
        <SettingsSection key={section} title={t(`settings.licenses.${section}`)}>
          {licenseList[section].map((license) => (
            <SettingsRow
              key={license.name}
              label={license.name}
              value={license.spdxId}
              onPress={() => navigation.navigate('License', { license })}
            />
          ))}
        </SettingsSection>
      ))}
    </SettingsPage>
  );
}
