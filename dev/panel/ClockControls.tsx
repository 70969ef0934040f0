import { tz, TZDate } from '@date-fns/tz';
import { format, parseISO } from 'date-fns';
import { type ReactElement, useState } from 'react';

import { SECOND_MS } from '../../src/models/Time';
import { PanelButton } from './PanelButton';
import type { PanelProps } from './PanelProps';
import { PanelSection } from './PanelSection';
import { PanelSelect } from './PanelSelect';
import { PanelValue } from './PanelValue';

const TIME_ZONES = Intl.supportedValuesOf('timeZone');
const LOCK_MARGIN_MS = 10 * SECOND_MS;

export function ClockControls({ dependencies: { clock }, services }: PanelProps): ReactElement {
  const [deviceTimeInput, setDeviceTimeInput] = useState('');
  const timeZone = clock.getTimeZone();
  const formatTime = (timestamp: number) =>
    format(new TZDate(timestamp, timeZone), 'EEE d MMM yyyy, HH:mm:ss');
  const getMsUntilLock = () => services.today.getValue().lockAt - services.time.getNow();

  return (
    <PanelSection title="Clock">
      <PanelValue label="Device time" value={formatTime(clock.getDeviceTime())} />
      {services.time.getLeadMs() > SECOND_MS && (
        <PanelValue label="Last-seen time" value={formatTime(services.time.getNow())} />
      )}
      <PanelButton label="+1 minute" onClick={() => clock.advanceTime({ minutes: 1 })} />
      <PanelButton label="+10 minutes" onClick={() => clock.advanceTime({ minutes: 10 })} />
      <PanelButton label="+1 hour" onClick={() => clock.advanceTime({ hours: 1 })} />
      <PanelButton label="+1 day" onClick={() => clock.advanceTime({ days: 1 })} />
      <PanelButton
        label="10 seconds before the lock"
        disabled={getMsUntilLock() <= LOCK_MARGIN_MS}
        onClick={() => clock.advanceTime(getMsUntilLock() - LOCK_MARGIN_MS)}
      />
      <PanelButton
        label="Pass the lock"
        disabled={getMsUntilLock() <= 0}
        onClick={() => clock.advanceTime(getMsUntilLock())}
      />
      <div className="panel-row">
        <input
          type="datetime-local"
          aria-label="New device time"
          value={deviceTimeInput}
          onChange={(event) => setDeviceTimeInput(event.target.value)}
        />
        <PanelButton
          label="Set device time"
          disabled={deviceTimeInput === ''}
          onClick={() =>
            clock.setDeviceTime(parseISO(deviceTimeInput, { in: tz(timeZone) }).toISOString())
          }
        />
      </div>
      <PanelSelect
        label="Time zone"
        value={timeZone}
        options={[...new Set([timeZone, ...TIME_ZONES])]}
        onChange={clock.setTimeZone}
      />
    </PanelSection>
  );
}
