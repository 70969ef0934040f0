import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '../../../components/StateMessage';
import { useStartEntry } from '../../../hooks/useStartEntry';
import { useToday } from '../../../hooks/useToday';

export function EmptyHistory(): ReactElement {
  const { t } = useTranslation();
  const { isClosed } = useToday();
  const startEntry = useStartEntry();

  return (
    <StateMessage
      kind="empty"
      title={t('browse.history.emptyTitle')}
      action={isClosed ? undefined : { label: t('journal.today.newEntry'), onPress: startEntry }}
    />
  );
}
