import type { ReactNode } from 'react';

/** Fills the window, above every sheet and dialog that is open when it mounts. */
export interface WindowOverlayProps {
  children: ReactNode;
}
