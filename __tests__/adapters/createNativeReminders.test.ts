import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';

import { createNativeReminders } from '../../src/adapters/createNativeReminders';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const library = jest.mocked(notifee);

function emitEvent(channel: 'onBackgroundEvent' | 'onForegroundEvent', type: EventType) {
  const [observer] = library[channel].mock.lastCall!;
  observer({ type, detail: {} });
}

it('schedules a one-shot notification at a timestamp in milliseconds', async () => {
  const content = { title: 'Title', body: 'Body' };
  await createNativeReminders().schedule(1_800_000_000_000, 'id', content);

  expect(library.createTriggerNotification).toHaveBeenLastCalledWith(
    { id: 'id', ...content, ios: { sound: 'default' } },
    { type: TriggerType.TIMESTAMP, timestamp: 1_800_000_000_000 },
  );
});

it('cancels a notification by id', async () => {
  await createNativeReminders().cancel('id');

  expect(library.cancelNotification).toHaveBeenLastCalledWith('id');
});

it('lists the pending ids', async () => {
  library.getTriggerNotificationIds.mockResolvedValueOnce(['a', 'b']);

  expect(await createNativeReminders().getScheduledIds()).toEqual(['a', 'b']);
});

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('maps the authorization status %d to %s', async (authorizationStatus, expectedPermission) => {
  const settings = { authorizationStatus } as NotificationSettings;
  library.getNotificationSettings.mockResolvedValueOnce(settings);

  expect(await createNativeReminders().permission()).toBe(expectedPermission);
});

it('requests alerts and sound, and no badge', async () => {
  await createNativeReminders().requestPermission();

  expect(library.requestPermission).toHaveBeenLastCalledWith(
    expect.objectContaining({ alert: true, sound: true, badge: false }),
  );
});

it.each(['onBackgroundEvent', 'onForegroundEvent'] as const)(
  'reports a press from %s',
  (channel) => {
    const listener = jest.fn();
    createNativeReminders().subscribeToPresses(listener);

    emitEvent(channel, EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  },
);

it('reports the press that launched the app to the first listener only', () => {
  const reminders = createNativeReminders();
  emitEvent('onBackgroundEvent', EventType.PRESS);
  const listener = jest.fn();

  reminders.subscribeToPresses(listener)();
  reminders.subscribeToPresses(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores a delivery', () => {
  const listener = jest.fn();
  createNativeReminders().subscribeToPresses(listener);

  emitEvent('onForegroundEvent', EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});
