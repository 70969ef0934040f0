import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { StateMessage } from '../../../components/StateMessage';
import type { PermissionKind, PermissionStatus } from '../../../core/platform/Permissions';
import { useDependencies } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { IconName } from '../../../theme';

const KIND_ICONS: Record<PermissionKind, IconName> = {
  camera: 'camera-off-outline',
  microphone: 'microphone-off',
  location: 'map-marker-off-outline',
};

interface PermissionNoticeProps {
  kind: PermissionKind;
  status: PermissionStatus;
  /** A banner, for a screen that stays usable without the permission. */
  isCompact?: boolean;
}

export function PermissionNotice({
  kind,
  status,
  isCompact = false,
}: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDependencies();
  const { showError } = useToast();
  const icon = KIND_ICONS[kind];
  const reason = status === 'restricted' ? 'restricted' : 'denied';
  const message = t(`attachments.permission.${reason}.${kind}`);
  const action = {
    label: t('attachments.permission.openSettings'),
    onPress: () => permissions.openSystemSettings().catch(showError),
  };

  if (isCompact) return <Banner tone="locked" icon={icon} text={message} action={action} />;
  return (
    <StateMessage
      kind="denied"
      icon={icon}
      title={t(`attachments.permission.title.${kind}`)}
      message={message}
      action={action}
    />
  );
}
