import { useSetAtom } from 'jotai';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { toastAtom } from '../atoms/toastAtom';
import { getErrorCode } from '../core/errors';

interface ToastActions {
  showToast: (text: string) => void;
  showError: (error: unknown) => void;
}

export function useToast(): ToastActions {
  const { t } = useTranslation();
  const setToast = useSetAtom(toastAtom);
  return useMemo(
    () => ({
      showToast: (text) => setToast({ text }),
      showError: (error) => setToast({ text: t(`errors.${getErrorCode(error)}`) }),
    }),
    [setToast, t],
  );
}
