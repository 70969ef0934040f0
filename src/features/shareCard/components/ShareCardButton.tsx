import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import type { Entry } from '../../../models/Entry';

interface ShareCardButtonProps {
  entry: Entry;
  variant: 'primary' | 'icon';
}

export function ShareCardButton({ entry, variant }: ShareCardButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ButtonComponent = variant === 'icon' ? IconButton : Button;
  return (
    <ButtonComponent
      icon="tray-arrow-up"
      label={t('cards.title')}
      onPress={() => navigation.navigate('ShareCard', { entryId: entry.id })}
    />
  );
}
