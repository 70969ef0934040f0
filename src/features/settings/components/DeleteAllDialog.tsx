import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { getErrorCode } from '../../../core/errors';
import { eraseAllEntries } from '../../../core/journal/erasure';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

interface DeleteAllDialogProps {
  onClose: () => void;
}

export function DeleteAllDialog({ onClose }: DeleteAllDialogProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useToast();
  const [confirmationText, setConfirmationText] = useState('');
  const keyword = t('settings.deleteAll.keyword');
  const erasure = useMutation({
    mutationFn: () => eraseAllEntries(services),
    onSuccess() {
      onClose();
      showToast(t('settings.deleteAll.done'));
    },
  });

  return (
    <ConfirmDialog
      visible
      isDestructive
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.message')}
      confirmLabel={t('settings.deleteAll.confirm')}
      input={{
        label: t('settings.deleteAll.inputLabel', { keyword }),
        value: confirmationText,
        onChangeText: setConfirmationText,
        error: erasure.isError
          ? `${t('settings.deleteAll.failed')} ${t(`errors.${getErrorCode(erasure.error)}`)}`
          : undefined,
      }}
      isConfirmDisabled={confirmationText.trim() !== keyword}
      isBusy={erasure.isPending}
      onConfirm={() => erasure.mutate()}
      onCancel={onClose}
    />
  );
}
