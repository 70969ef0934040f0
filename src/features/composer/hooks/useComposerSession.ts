import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditSession } from '../../../core/journal/editSession';
import { useEditSession } from '../../../hooks/useEditSession';
import { useObservableSelector } from '../../../hooks/useObservable';
import { useToast } from '../../../hooks/useToast';

/** Runs the session while the Composer is mounted, and announces the lock. */
export function useComposerSession(): { session: EditSession; isLocked: boolean } {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const session = useEditSession();
  const isLocked = useObservableSelector(session, (state) => state.isLocked);

  useEffect(() => session.start(), [session]);

  useEffect(() => {
    if (isLocked) showToast(t('errors.ENTRY_LOCKED'));
  }, [isLocked, showToast, t]);

  return { session, isLocked };
}
