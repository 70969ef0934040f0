import type { Timestamp } from '../../models/Time';
import type { Unsubscribe } from '../util/emitter';

export type ReminderPermission = 'undetermined' | 'granted' | 'denied';

export interface ReminderContent {
  title: string;
  body: string;
}

/** One-shot local notifications. */
export interface Reminders {
  /** `at` must be later than the device time. */
  schedule(at: Timestamp, id: string, content: ReminderContent): Promise<void>;
  cancel(id: string): Promise<void>;
  permission(): Promise<ReminderPermission>;
  /** Prompts when the permission is 'undetermined', and otherwise returns it. */
  requestPermission(): Promise<ReminderPermission>;
  /** Resolves the ids of the reminders that have not been delivered. */
  getScheduledIds(): Promise<string[]>;
  /** A press that launched the app is reported to the first listener. */
  subscribeToPresses(listener: () => void): Unsubscribe;
}
