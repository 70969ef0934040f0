import type { ReactNode } from 'react';

import type { PanelProps } from './PanelProps';

/** The controls of each feature's fakes. */
export function PanelSections(props: PanelProps): ReactNode {
  void props;
  return null;
}
