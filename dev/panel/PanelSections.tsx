import type { ReactNode } from 'react';

import { AppLockControls } from './AppLockControls';
import { AttachmentControls } from './AttachmentControls';
import { BillingControls } from './BillingControls';
import { CameraControls } from './CameraControls';
import { CloudControls } from './CloudControls';
import type { PanelProps } from './PanelProps';
import { PermissionControls } from './PermissionControls';
import { ReminderControls } from './ReminderControls';
import { ShareControls } from './ShareControls';

/** The controls of each feature's fakes. */
export function PanelSections(props: PanelProps): ReactNode {
  return (
    <>
      <PermissionControls {...props} />
      <AttachmentControls {...props} />
      <ShareControls {...props} />
      <BillingControls {...props} />
      <CameraControls {...props} />
      <CloudControls {...props} />
      <ReminderControls {...props} />
      <AppLockControls {...props} />
    </>
  );
}
