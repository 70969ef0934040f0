import type { CoreServices } from '../coreServices';
import type { ReminderPermission } from '../platform/Reminders';
import { combineSubscriptions, type Unsubscribe } from '../util/emitter';
import { createObservable, type Observable } from '../util/observable';
import { createTaskQueue } from '../util/taskQueue';
import { formatDuration } from './formatDuration';
import { type PlannedReminder, planReminders, readPlanInputs } from './reminderPlan';

export interface ReminderService {
  readonly permission: Observable<ReminderPermission>;
  /** True after a failed reconciliation. The next change or foreground retries it. */
  readonly hasFailed: Observable<boolean>;
  /** Asks for permission. When it is refused, resolves false and leaves the setting unchanged. */
  enableReminders(offsetMinutes: number): Promise<boolean>;
  disableReminders(): void;
  /** Makes the scheduled notifications match the plan. Never rejects; see `hasFailed`. */
  reconcileReminders(): Promise<void>;
  subscribeToPresses(listener: () => void): Unsubscribe;
  start(): Unsubscribe;
}

export function createReminderService(core: CoreServices): ReminderService {
  const { appLifecycle, clock, reminders: notifications } = core.dependencies;
  const { database, settings, time, today } = core;
  const { t } = core.translator;
  const permission = createObservable<ReminderPermission>('undetermined');
  const hasFailed = createObservable(false);
  const { runTask } = createTaskQueue();
  /** The serialized inputs of the scheduled plan, or null when it must be checked again. */
  let appliedInputsJson: string | null = null;

  async function applyPlan(plan: PlannedReminder[]): Promise<void> {
    const scheduledIds = await notifications.getScheduledIds();
    for (const id of scheduledIds) {
      if (!plan.some((reminder) => reminder.id === id)) await notifications.cancel(id);
    }
    for (const { id, at, remainingMinutes } of plan) {
      // `at` can pass while the earlier calls run, and scheduling it would then be refused.
      if (scheduledIds.includes(id) || at <= clock.getDeviceTime()) continue;
      await notifications.schedule(at, id, {
        title: t('settings.reminder.notificationTitle', {
          duration: formatDuration(remainingMinutes, t),
        }),
        body: t('settings.reminder.notificationBody'),
      });
    }
  }

  async function applyChangedInputs(): Promise<void> {
    const offsetMinutes = settings.getValue().reminderOffsetMin;
    const inputs = offsetMinutes === null ? null : await readPlanInputs(database, time);
    const inputsJson = JSON.stringify([offsetMinutes, inputs]);
    if (inputsJson === appliedInputsJson) return;

    appliedInputsJson = null;
    permission.setValue(await notifications.permission());
    const isEnabled = offsetMinutes !== null && inputs && permission.getValue() === 'granted';
    await applyPlan(isEnabled ? planReminders(time, inputs, offsetMinutes) : []);
    appliedInputsJson = inputsJson;
  }

  function reconcileChanges(): Promise<void> {
    return runTask(applyChangedInputs).then(
      () => hasFailed.setValue(false),
      () => hasFailed.setValue(true),
    );
  }

  /** The permission and the device clock can change without a change of the stored inputs. */
  function reconcileReminders(): Promise<void> {
    runTask(async () => {
      appliedInputsJson = null;
    });
    return reconcileChanges();
  }

  async function enableReminders(offsetMinutes: number): Promise<boolean> {
    permission.setValue(await notifications.requestPermission());
    if (permission.getValue() !== 'granted') return false;
    settings.updateSettings({ reminderOffsetMin: offsetMinutes });
    await reconcileReminders();
    return true;
  }

  return {
    permission,
    hasFailed,
    enableReminders,
    disableReminders: () => settings.updateSettings({ reminderOffsetMin: null }),
    reconcileReminders,
    subscribeToPresses: notifications.subscribeToPresses,
    start() {
      reconcileReminders();
      return combineSubscriptions(
        database.subscribe(['entries', 'lockTime'], reconcileChanges),
        today.subscribe(reconcileChanges),
        settings.subscribe(reconcileChanges),
        appLifecycle.subscribe((state) => {
          if (state === 'active') reconcileReminders();
        }),
      );
    },
  };
}
