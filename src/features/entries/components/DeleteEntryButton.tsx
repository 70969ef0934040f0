import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

interface DeleteEntryButtonProps {
  entryId: string;
}

export function DeleteEntryButton({ entryId }: DeleteEntryButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries } = useServices();
  const { showError } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: deleteEntry } = useMutation({
    mutationFn: () => entries.deleteEntry(entryId),
    onMutate: () => setIsConfirming(false),
    onSuccess: () => navigation.goBack(),
    onError: (error) => showError(error),
  });

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('journal.entry.deleteEntry')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('journal.entry.deleteTitle')}
        message={t('journal.entry.deleteMessage')}
        confirmLabel={t('journal.entry.delete')}
        isDestructive
        onConfirm={() => deleteEntry()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
