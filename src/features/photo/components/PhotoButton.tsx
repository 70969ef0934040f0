import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolbarButton } from '../../../components/ToolbarButton';
import type { EditSession } from '../../../core/journal/editSession';
import { useObservableSelector } from '../../../hooks/useObservable';

interface PhotoButtonProps {
  session: EditSession;
}

export function PhotoButton({ session }: PhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = useObservableSelector(session, (state) => state.isLocked);

  return (
    <ToolbarButton
      icon="image-outline"
      color="primary"
      label={t('camera.photo.add')}
      disabled={isLocked}
      onPress={() => navigation.navigate('PhotoSource')}
    />
  );
}
