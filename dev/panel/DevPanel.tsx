import { type ReactElement, useEffect, useReducer } from 'react';

import type { Services } from '../../src/core/services';
import { AppControls } from './AppControls';
import { AppLockControls } from './AppLockControls';
import { AttachmentControls } from './AttachmentControls';
import { BillingControls } from './BillingControls';
import { CameraControls } from './CameraControls';
import { ClockControls } from './ClockControls';
import { CloudControls } from './CloudControls';
import { JournalControls } from './JournalControls';
import type { PanelProps } from './PanelProps';
import { PermissionControls } from './PermissionControls';
import { ReminderControls } from './ReminderControls';
import { ShareControls } from './ShareControls';

const REFRESH_INTERVAL_MS = 500;

const FEATURE_SECTIONS = [
  JournalControls,
  PermissionControls,
  AttachmentControls,
  CameraControls,
  ShareControls,
  BillingControls,
  CloudControls,
  ReminderControls,
  AppLockControls,
];

interface DevPanelProps extends Pick<PanelProps, 'dependencies'> {
  /** Null while the journal has not opened. */
  services: Services | null;
}

/** Renders again after each input and on an interval, so a section reads its fakes directly. */
export function DevPanel({ dependencies, services }: DevPanelProps): ReactElement {
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <div onClick={refresh} onChange={refresh}>
      <h1>Dev panel</h1>
      {services && <ClockControls dependencies={dependencies} services={services} />}
      <AppControls dependencies={dependencies} />
      {services &&
        FEATURE_SECTIONS.map((Section) => (
          <Section key={Section.name} dependencies={dependencies} services={services} />
        ))}
    </div>
  );
}
