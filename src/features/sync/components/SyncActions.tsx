import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { type DisplayState, isFixedInSystemSettings } from '../services/displayState';
import { SyncQuestionActions } from './SyncQuestionActions';

interface SyncActionsProps {
  state: DisplayState;
  isSyncing: boolean;
}

export function SyncActions({ state, isSyncing }: SyncActionsProps): ReactElement {
  const { t } = useTranslation();
  const { sync, dependencies } = useServices();
  const { showError } = useToast();
  if (state === 'accountChanged' || state === 'dataDeleted') {
    return <SyncQuestionActions question={state} />;
  }

  const offersSettings = isFixedInSystemSettings(state);
  return (
    <>
      {offersSettings && (
        <Button
          label={t('sync.actions.openSettings')}
          onPress={() => dependencies.permissions.openSystemSettings().catch(showError)}
        />
      )}
      <Button
        label={t('sync.actions.syncNow')}
        variant={offersSettings ? 'text' : 'primary'}
        isBusy={isSyncing}
        onPress={sync.syncNow}
      />
    </>
  );
}
