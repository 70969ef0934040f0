import { atom } from 'jotai';

/** An object, so that showing the same text again restarts the timeout. */
export const toastAtom = atom<{ text: string } | null>(null);
