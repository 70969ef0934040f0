import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BiometryKind } from '../../../core/platform/Biometrics';
import { useDependencies } from '../../../hooks/useServices';
import type { IconName } from '../../../theme';

const BIOMETRY_ICONS: Record<BiometryKind, IconName> = {
  faceId: 'face-recognition',
  touchId: 'fingerprint',
};

interface Biometry {
  name: string;
  icon: IconName;
}

/** The name and icon of this device's biometric sensor. */
export function useBiometry(): Biometry {
  const { t } = useTranslation();
  const { biometrics } = useDependencies();
  const [kind] = useState(() => biometrics.getKind());
  return { name: t(`settings.appLock.${kind}`), icon: BIOMETRY_ICONS[kind] };
}
