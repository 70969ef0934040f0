import { useAtomValue } from 'jotai';

import { editSessionAtom } from '../atoms/editSessionAtom';
import type { EditSession } from '../core/journal/editSession';

/** The session of the Composer, for that screen and the screens above it. */
export function useEditSession(): EditSession {
  const session = useAtomValue(editSessionAtom);
  if (!session) throw new Error('useEditSession requires editSessionAtom to hold a session');
  return session;
}
