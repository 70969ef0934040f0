import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { SyncQuestion } from '../../../core/sync/syncState';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

interface SyncQuestionActionsProps {
  question: SyncQuestion;
}

export function SyncQuestionActions({ question }: SyncQuestionActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useServices();
  const { showError } = useToast();
  const acceptance = useMutation({ mutationFn: sync.acceptQuestion, onError: showError });
  const dismissal = useMutation({ mutationFn: sync.dismissQuestion, onError: showError });

  return (
    <>
      <Button
        label={t(`sync.actions.${question}`)}
        isBusy={acceptance.isPending}
        onPress={() => acceptance.mutate(question)}
      />
      <Button
        label={t('sync.actions.keepPaused')}
        variant="text"
        disabled={acceptance.isPending || dismissal.isPending}
        onPress={() => dismissal.mutate(question, { onSuccess: () => navigation.goBack() })}
      />
    </>
  );
}
