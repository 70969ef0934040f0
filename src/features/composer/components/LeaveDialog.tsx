import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { EditSession } from '../../../core/journal/editSession';
import { useLeaveGuard } from '../hooks/useLeaveGuard';

interface LeaveDialogProps {
  session: EditSession;
  commitText: () => Promise<void>;
}

export function LeaveDialog({ session, commitText }: LeaveDialogProps): ReactElement {
  const { t } = useTranslation();
  const { question, confirmLeaving, cancelLeaving } = useLeaveGuard(session, commitText);
  const textKey = `journal.composer.${question ?? 'unsaved'}` as const;

  return (
    <ConfirmDialog
      visible={question !== null}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.confirm`)}
      cancelLabel={t(`${textKey}.cancel`)}
      isDestructive
      onConfirm={confirmLeaving}
      onCancel={cancelLeaving}
    />
  );
}
