import { type ReactElement, useEffect, useReducer } from 'react';

import type { Services } from '../../src/core/services';
import { AppControls } from './AppControls';
import { ClockControls } from './ClockControls';
import { JournalControls } from './JournalControls';
import type { PanelProps } from './PanelProps';
import { PanelSections } from './PanelSections';

const REFRESH_INTERVAL_MS = 500;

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
      {services && <JournalControls dependencies={dependencies} services={services} />}
      {services && <PanelSections dependencies={dependencies} services={services} />}
    </div>
  );
}
