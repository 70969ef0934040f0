import type { ReactElement } from 'react';

import { PanelButton } from './PanelButton';
import type { PanelProps } from './PanelProps';
import { PanelSection } from './PanelSection';
import { PanelSelect } from './PanelSelect';
import { PanelToggle } from './PanelToggle';
import { PanelValue } from './PanelValue';

export function ReminderControls({ dependencies: { clock, reminders } }: PanelProps): ReactElement {
  const { permissionStatus, promptResponse, scheduled, isFailing } = reminders;
  const pendingReminders = scheduled.getValue().filter(({ at }) => at > clock.getDeviceTime());
  const [nextReminder] = pendingReminders;
  const dateFormat = new Intl.DateTimeFormat(undefined, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: clock.getTimeZone(),
  });

  return (
    <PanelSection title="Reminders">
      <PanelSelect
        label="Notification permission"
        value={permissionStatus.getValue()}
        options={['undetermined', 'granted', 'denied']}
        onChange={permissionStatus.setValue}
      />
      <PanelSelect
        label="Answer to the notification prompt"
        value={promptResponse.getValue()}
        options={['granted', 'denied']}
        onChange={promptResponse.setValue}
      />
      <PanelToggle
        label="Scheduling fails"
        value={isFailing.getValue()}
        onChange={isFailing.setValue}
      />
      <PanelValue label="Pending" value={pendingReminders.length} />
      <PanelValue label="Next" value={nextReminder ? dateFormat.format(nextReminder.at) : 'none'} />
      <PanelButton label="Tap a reminder" onClick={reminders.pressReminder} />
    </PanelSection>
  );
}
