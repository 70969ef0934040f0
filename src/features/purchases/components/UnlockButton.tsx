import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { Entry } from '../../../models/Entry';
import { useCreditBalanceQuery } from '../hooks/purchaseQueries';

interface UnlockButtonProps {
  entry: Entry;
}

export function UnlockButton({ entry }: UnlockButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { purchases, dependencies } = useServices();
  const { showError } = useToast();
  const { data: balance = 0, isPending: isBalanceLoading } = useCreditBalanceQuery();
  const [isConfirming, setIsConfirming] = useState(false);
  const spend = useMutation({
    mutationFn: purchases.spendCredit,
    onSuccess: () => dependencies.haptics.playHaptic('success'),
    onError: showError,
  });

  function requestUnlock(): void {
    if (balance >= 1) setIsConfirming(true);
    else navigation.navigate('CreditsStore', { isForUnlock: true });
  }

  function confirmUnlock(): void {
    setIsConfirming(false);
    spend.mutate(entry.id);
  }

  return (
    <>
      <Button
        label={t('purchases.unlock.action')}
        variant="text"
        color="secondary"
        icon="lock-open-variant-outline"
        isBusy={spend.isPending}
        disabled={isBalanceLoading}
        onPress={requestUnlock}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('purchases.unlock.title')}
        message={t('purchases.unlock.message', { count: balance })}
        confirmLabel={t('purchases.unlock.confirm')}
        onConfirm={confirmUnlock}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
