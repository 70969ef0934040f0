import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CountdownBadge } from '../../../components/CountdownBadge';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import type { EditSession } from '../../../core/journal/editSession';
import { useObservableSelector } from '../../../hooks/useObservable';

interface ComposerHeaderProps {
  session: EditSession;
}

export function ComposerHeader({ session }: ComposerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useObservableSelector(session, (state) => state.entry);

  return (
    <Header
      leading={
        <IconButton
          icon="chevron-down"
          iconSize={28}
          label={t('ui.close')}
          onPress={navigation.goBack}
        />
      }
      trailing={
        <Button variant="text" isCompact label={t('ui.done')} onPress={navigation.goBack} />
      }
    >
      <CountdownBadge entry={entry} />
    </Header>
  );
}
