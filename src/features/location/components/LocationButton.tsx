import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolbarButton } from '../../../components/ToolbarButton';
import type { EditSession } from '../../../core/journal/editSession';
import { useObservableSelector } from '../../../hooks/useObservable';

interface LocationButtonProps {
  session: EditSession;
}

export function LocationButton({ session }: LocationButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = useObservableSelector(session, (state) => state.isLocked);
  return (
    <ToolbarButton
      icon="map-marker-outline"
      color="primary"
      label={t('attachments.location.open')}
      disabled={isLocked}
      onPress={() => navigation.navigate('Location')}
    />
  );
}
