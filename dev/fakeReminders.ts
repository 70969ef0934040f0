import type { Clock } from '../src/core/platform/Clock';
import type {
  ReminderContent,
  ReminderPermission,
  Reminders,
} from '../src/core/platform/Reminders';
import { createLatchedSignal } from '../src/core/util/latchedSignal';
import { createObservable, type MutableObservable } from '../src/core/util/observable';
import type { Timestamp } from '../src/models/Time';

export interface FakeReminder extends ReminderContent {
  id: string;
  at: Timestamp;
}

export interface FakeReminders extends Reminders {
  readonly permissionStatus: MutableObservable<ReminderPermission>;
  /** The permission that an 'undetermined' one becomes when it is requested. */
  readonly promptResponse: MutableObservable<'granted' | 'denied'>;
  /** Every reminder that was scheduled and not cancelled, earliest first. */
  readonly scheduled: MutableObservable<FakeReminder[]>;
  readonly isFailing: MutableObservable<boolean>;
  pressReminder(): void;
}

export function createFakeReminders(clock: Clock): FakeReminders {
  const permissionStatus = createObservable<ReminderPermission>('undetermined');
  const promptResponse = createObservable<'granted' | 'denied'>('granted');
  const scheduled = createObservable<FakeReminder[]>([]);
  const isFailing = createObservable(false);
  const presses = createLatchedSignal();

  const getOtherReminders = (id: string) =>
    scheduled.getValue().filter((reminder) => reminder.id !== id);

  return {
    permissionStatus,
    promptResponse,
    scheduled,
    isFailing,
    pressReminder: presses.emit,
    subscribeToPresses: presses.subscribe,
    async schedule(at, id, content) {
      if (isFailing.getValue()) throw new Error(`isFailing is set, rejected reminder ${id}`);
      if (at <= clock.getDeviceTime()) throw new Error(`at must be in the future, received ${at}`);
      const reminders = [...getOtherReminders(id), { id, at, ...content }];
      scheduled.setValue(reminders.sort((first, second) => first.at - second.at));
    },
    cancel: async (id) => scheduled.setValue(getOtherReminders(id)),
    permission: async () => permissionStatus.getValue(),
    async requestPermission() {
      if (permissionStatus.getValue() === 'undetermined') {
        permissionStatus.setValue(promptResponse.getValue());
      }
      return permissionStatus.getValue();
    },
    getScheduledIds: async () =>
      scheduled
        .getValue()
        .filter(({ at }) => at > clock.getDeviceTime())
        .map(({ id }) => id),
  };
}
