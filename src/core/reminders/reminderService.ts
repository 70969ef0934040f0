import type { CoreServices } from '../coreServices';
import type { Unsubscribe } from '../util/emitter';

export interface ReminderService {
  enableReminders(offsetMinutes: number): Promise<boolean>;
  start(): Unsubscribe;
}

export function createReminderService(core: CoreServices): ReminderService {
  void core;
  return { enableReminders: async () => false, start: () => () => undefined };
}
