import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingsPage } from '../../../components/SettingsPage';
import { SettingsSection } from '../../../components/SettingsSection';
import { useDeviceSetting } from '../../../hooks/useDeviceSetting';
import { useServices } from '../../../hooks/useServices';
import { APPEARANCES } from '../../../models/Settings';
import { spacing } from '../../../theme';
import { AppearanceOption } from '../components/AppearanceOption';

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const selectedAppearance = useDeviceSetting('appearance');

  return (
    <SettingsPage title={t('settings.appearance.title')}>
      <SettingsSection footer={t('settings.appearance.footer')}>
        <View role="radiogroup" style={styles.options}>
          {APPEARANCES.map((appearance) => (
            <AppearanceOption
              key={appearance}
              appearance={appearance}
              isSelected={appearance === selectedAppearance}
              onPress={() => settings.updateSettings({ appearance })}
            />
          ))}
        </View>
      </SettingsSection>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', paddingVertical: spacing.xl },
});
