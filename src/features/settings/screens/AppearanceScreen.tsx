import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../../components/ChoiceRow';
import { SettingsPage } from '../../../components/SettingsPage';
import { SettingsSection } from '../../../components/SettingsSection';
import { useDeviceSetting } from '../../../hooks/useDeviceSetting';
import { useServices } from '../../../hooks/useServices';
import { type Appearance, APPEARANCES } from '../../../models/Settings';
import type { IconName } from '../../../theme';

const APPEARANCE_ICONS: Record<Appearance, IconName> = {
  system: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const selectedAppearance = useDeviceSetting('appearance');

  return (
    <SettingsPage title={t('settings.appearance.title')}>
      <SettingsSection footer={t('settings.appearance.footer')}>
        {APPEARANCES.map((appearance) => (
          <ChoiceRow
            key={appearance}
            icon={APPEARANCE_ICONS[appearance]}
            label={t(`settings.appearance.${appearance}`)}
            isSelected={appearance === selectedAppearance}
            onPress={() => settings.updateSettings({ appearance })}
          />
        ))}
      </SettingsSection>
    </SettingsPage>
  );
}
