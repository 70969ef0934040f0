import { atom } from 'jotai';

import type { EditSession } from '../core/journal/editSession';

/** The Composer's session, shared with the capture screens that open above it. */
export const editSessionAtom = atom<EditSession | null>(null);
