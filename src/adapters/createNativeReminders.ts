import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';

import type { ReminderPermission, Reminders } from '../core/platform/Reminders';
import { createLatchedSignal } from '../core/util/latchedSignal';

function toPermission({ authorizationStatus }: NotificationSettings): ReminderPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export function createNativeReminders(): Reminders {
  const presses = createLatchedSignal();

  async function handleEvent({ type }: Event) {
    if (type === EventType.PRESS) presses.emit();
  }

  // A press arrives as a background event unless the app is already active. The library queues
  // the press that launched the app until onForegroundEvent attaches its native listener.
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    async schedule(at, id, { title, body }) {
      await notifee.createTriggerNotification(
        { id, title, body, ios: { sound: 'default' } },
        { type: TriggerType.TIMESTAMP, timestamp: at },
      );
    },
    cancel: (id) => notifee.cancelNotification(id),
    permission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      toPermission(
        await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false }),
      ),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    subscribeToPresses: presses.subscribe,
  };
}
