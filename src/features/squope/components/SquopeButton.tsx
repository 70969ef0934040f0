import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolbarButton } from '../../../components/ToolbarButton';
import type { EditSession } from '../../../core/journal/editSession';
import { useObservableSelector } from '../../../hooks/useObservable';

interface SquopeButtonProps {
  session: EditSession;
}

export function SquopeButton({ session }: SquopeButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = useObservableSelector(session, (state) => state.isLocked);

  return (
    <ToolbarButton
      icon="video-box"
      color="primary"
      label={t('camera.squope.add')}
      disabled={isLocked}
      onPress={() => navigation.navigate('SquopeCamera')}
    />
  );
}
