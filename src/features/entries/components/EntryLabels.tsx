import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { wasEditedAfterLock } from '../../../core/journal/entryLock';
import type { Entry } from '../../../models/Entry';

interface EntryLabelsProps {
  entry: Entry;
  /** For a card. Entry Detail lists the other versions instead. */
  showsVersionCount?: boolean;
}

/** Says when an entry is not simply what was written on its day. */
export function EntryLabels({
  entry,
  showsVersionCount = false,
}: EntryLabelsProps): ReactElement | null {
  const { t } = useTranslation();
  const otherVersionCount = showsVersionCount ? entry.otherVersions.length : 0;
  const labels = [
    entry.source !== 'written' && t(`journal.entry.${entry.source}`),
    wasEditedAfterLock(entry) && t('journal.entry.editedAfterLock'),
    otherVersionCount > 0 && t('journal.entry.hasOtherVersion', { count: otherVersionCount }),
  ].filter(Boolean);
  if (labels.length === 0) return null;

  return (
    <AppText variant="caption" color="onSurfaceVariant">
      {labels.join(' · ')}
    </AppText>
  );
}
