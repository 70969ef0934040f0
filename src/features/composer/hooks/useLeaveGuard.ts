import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { EditSession } from '../../../core/journal/editSession';
import { isContentEmpty } from '../../../core/journal/entryContent';
import { isComposerOpen } from '../../../hooks/isComposerOpen';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

type LeaveQuestion = 'unsaved' | 'emptied';

interface LeaveGuard {
  /** What must be confirmed before the Composer closes, if anything. */
  question: LeaveQuestion | null;
  confirmLeaving(): Promise<void>;
  cancelLeaving(): void;
}

/** Holds every way out of the Composer until the content is saved or the user has decided. */
export function useLeaveGuard(session: EditSession, commitText: () => Promise<void>): LeaveGuard {
  const navigation = useNavigation();
  const { entries } = useServices();
  const { showError } = useToast();
  const [prompt, setPrompt] = useState<{ question: LeaveQuestion; action: NavigationAction }>();

  function leave(action: NavigationAction): void {
    // A second tap on Done arrives after the first has closed the Composer.
    if (isComposerOpen(navigation)) navigation.dispatch(action);
  }

  usePreventRemove(true, async ({ data: { action } }) => {
    await commitText();
    const { entry, content, isLocked } = session.getValue();
    if (entry.state === 'unlocked' && !isLocked && isContentEmpty(content)) {
      setPrompt({ question: 'emptied', action });
    } else if (await session.finish()) {
      leave(action);
    } else {
      setPrompt({ question: 'unsaved', action });
    }
  });

  async function confirmLeaving(): Promise<void> {
    if (!prompt) return;
    setPrompt(undefined);
    try {
      if (prompt.question === 'emptied') await entries.deleteEntry(session.getValue().entry.id);
      leave(prompt.action);
    } catch (error) {
      showError(error);
    }
  }

  return {
    question: prompt?.question ?? null,
    confirmLeaving,
    cancelLeaving: () => setPrompt(undefined),
  };
}
