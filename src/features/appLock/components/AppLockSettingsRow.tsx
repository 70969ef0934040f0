import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../components/SwitchRow';
import { useAppLockSetting } from '../hooks/useAppLockSetting';
import { useBiometry } from '../hooks/useBiometry';

export function AppLockSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const { name, icon } = useBiometry();
  const { isEnabled, status = 'enrolled', isChanging, setEnabled } = useAppLockSetting();

  function getDescription(): string | undefined {
    if (status === 'enrolled') return undefined;
    if (!isEnabled) return t(`settings.appLock.cannotEnable.${status}`, { biometry: name });
    if (status === 'noPasscode') return t('settings.appLock.passcodeMissing');
    return t('settings.appLock.passcodeOnly', { biometry: name });
  }

  return (
    <SwitchRow
      icon={icon}
      label={name}
      description={getDescription()}
      value={isEnabled}
      disabled={isChanging || (!isEnabled && status !== 'enrolled')}
      onValueChange={(value) => setEnabled(value)}
    />
  );
}
