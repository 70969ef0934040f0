import type { ReactNode } from 'react';

import { AttachmentControls } from './AttachmentControls';
import type { PanelProps } from './PanelProps';
import { PermissionControls } from './PermissionControls';
import { ShareControls } from './ShareControls';

/** The controls of each feature's fakes. */
export function PanelSections(props: PanelProps): ReactNode {
  return (
    <>
      <PermissionControls {...props} />
      <AttachmentControls {...props} />
      <ShareControls {...props} />
    </>
  );
}
