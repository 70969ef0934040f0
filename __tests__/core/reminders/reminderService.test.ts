import { generateEntry } from '../../../dev/generateEntry';
import { writeEntry } from '../../../src/core/journal/entryRepository';
import { flushPromises } from '../../support/cleanup';
import {
  createContent,
  startTestServices,
  type TestOptions,
  writeTestEntry,
} from '../../support/testServices';

async function startWithReminders(options?: TestOptions, offsetMinutes = 60) {
  const services = await startTestServices(options);
  const { appLifecycle, reminders: notifications } = services.device;
  await services.reminders.enableReminders(offsetMinutes);

  return {
    ...services,
    notifications,
    async getScheduledTimes() {
      await flushPromises();
      return notifications.scheduled
        .getValue()
        .filter(({ at }) => at > services.clock.getDeviceTime())
        .map(({ at }) => new Date(at).toISOString().slice(0, 16));
    },
    async reopenApp() {
      appLifecycle.setValue('background');
      appLifecycle.setValue('active');
      await flushPromises();
    },
  };
}

it('schedules one reminder a day for 30 days', async () => {
  const times = await (await startWithReminders()).getScheduledTimes();

  expect(times).toHaveLength(30);
  expect([times[0], times[4], times[29]]).toEqual([
    '2027-01-10T19:00',
    '2027-01-14T19:00',
    '2027-02-08T19:00',
  ]);
});

it('delivers five reminders to an app that stays unopened for five days', async () => {
  const { clock, notifications, stop } = await startWithReminders();
  stop();

  clock.advanceTime({ days: 5 });

  const dueReminders = notifications.scheduled
    .getValue()
    .filter(({ at }) => at <= clock.getDeviceTime());
  expect(dueReminders).toHaveLength(5);
});

it("schedules the later days when today's time passes during scheduling", async () => {
  const { clock, device, reminders } = await startTestServices({ now: '2027-01-10T18:59:59Z' });
  jest.spyOn(device.reminders, 'getScheduledIds').mockImplementationOnce(async () => {
    clock.advanceTime({ seconds: 1 });
    return [];
  });
  const schedule = jest.spyOn(device.reminders, 'schedule');

  await reminders.enableReminders(60);

  expect(schedule.mock.calls[0]![0]).toBe(Date.parse('2027-01-11T19:00:00Z'));
});

it('uses fixed text without journal content', async () => {
  const services = await startWithReminders();
  await writeTestEntry(services, 'A secret');
  await flushPromises();

  const texts = services.notifications.scheduled.getValue().map(({ title, body }) => [title, body]);

  expect(new Set(texts.flat())).toEqual(
    new Set(['Today locks in 1 hour', 'Nothing written yet. One line is enough.']),
  );
});

it("starts tomorrow when today's reminder time has passed", async () => {
  const { getScheduledTimes } = await startWithReminders({ now: '2027-01-10T19:30Z' });

  expect((await getScheduledTimes())[0]).toBe('2027-01-11T19:00');
});

it("cancels today's reminder on the first save", async () => {
  const services = await startWithReminders();

  await writeTestEntry(services, 'Written');

  expect((await services.getScheduledTimes())[0]).toBe('2027-01-11T19:00');
});

it("restores today's reminder when the only entry is deleted", async () => {
  const services = await startWithReminders();
  const entry = await writeTestEntry(services, 'Written');
  await flushPromises();

  await services.entries.deleteEntry(entry.id);

  expect((await services.getScheduledTimes())[0]).toBe('2027-01-10T19:00');
});

it('cancels the 19:00 reminder when an entry from another device is stored at 18:00', async () => {
  const { database, getScheduledTimes } = await startWithReminders({ now: '2027-01-10T18:00Z' });
  const entry = generateEntry(Date.parse('2027-01-10T17:00Z'), createContent('From the iPad'));

  await database.runTransaction((transaction) => writeEntry(transaction, entry));

  expect((await getScheduledTimes())[0]).toBe('2027-01-11T19:00');
});

it('makes no notification call for a later autosave', async () => {
  const services = await startWithReminders();
  const entry = await writeTestEntry(services, 'First');
  await flushPromises();
  const getScheduledIds = jest.spyOn(services.notifications, 'getScheduledIds');

  await services.entries.saveContent(entry, createContent('Second'));
  await flushPromises();

  expect(getScheduledIds).not.toHaveBeenCalled();
});

it('applies a pending lock time from tomorrow', async () => {
  const { lockTime, getScheduledTimes } = await startWithReminders();

  await lockTime.changeLockTime(23 * 60);

  expect((await getScheduledTimes()).slice(0, 2)).toEqual(['2027-01-10T19:00', '2027-01-11T22:00']);
});

it('replaces every reminder when the offset changes', async () => {
  const { reminders, getScheduledTimes } = await startWithReminders();

  await reminders.enableReminders(15);

  const timesOfDay = (await getScheduledTimes()).map((time) => time.slice(11));
  expect(timesOfDay).toEqual(Array(30).fill('19:45'));
});

it('cancels every reminder when turned off', async () => {
  const { reminders, getScheduledTimes } = await startWithReminders();

  reminders.disableReminders();

  expect(await getScheduledTimes()).toEqual([]);
});

it('tops up to 30 reminders on foreground', async () => {
  const { clock, reopenApp, getScheduledTimes } = await startWithReminders();

  clock.advanceTime({ days: 5 });
  await reopenApp();

  expect((await getScheduledTimes())[29]).toBe('2027-02-13T19:00');
});

it('keeps the wall-clock time across a DST change', async () => {
  const options = { now: '2027-03-13T15:00Z', timeZone: 'America/New_York' };
  const { getScheduledTimes } = await startWithReminders(options);

  expect((await getScheduledTimes()).slice(0, 2)).toEqual(['2027-03-14T00:00', '2027-03-14T23:00']);
});

it('follows a change of time zone', async () => {
  const { clock, reopenApp, getScheduledTimes } = await startWithReminders();

  clock.setTimeZone('Europe/Paris');
  await reopenApp();

  expect((await getScheduledTimes())[0]).toBe('2027-01-10T18:00');
});

it('fires an hour before the real lock when the device clock is five hours behind', async () => {
  const { clock, reopenApp, getScheduledTimes } = await startWithReminders();

  clock.setDeviceTime('2027-01-10T10:00Z');
  await reopenApp();

  expect((await getScheduledTimes())[0]).toBe('2027-01-10T14:00');
});

it('counts back from the end of the day for a lock time of 00:00', async () => {
  const { getScheduledTimes } = await startWithReminders({ lockTimeMinutes: 0 });

  expect((await getScheduledTimes())[0]).toBe('2027-01-10T23:00');
});

it('waits for the day to start when the offset is longer than the day', async () => {
  const { notifications } = await startWithReminders({ lockTimeMinutes: 30 }, 120);

  expect(notifications.scheduled.getValue()[0]).toMatchObject({
    at: Date.parse('2027-01-11T00:00Z'),
    title: 'Today locks in 30 minutes',
  });
});

it('schedules nothing and stays off when the permission is refused', async () => {
  const { device, reminders, settings } = await startTestServices();
  device.reminders.promptResponse.setValue('denied');

  expect(await reminders.enableReminders(60)).toBe(false);
  expect(settings.getValue().reminderOffsetMin).toBeNull();
  expect(device.reminders.scheduled.getValue()).toEqual([]);
});

it('cancels every reminder when the permission was revoked in the system settings', async () => {
  const { notifications, reopenApp, getScheduledTimes } = await startWithReminders();

  notifications.permissionStatus.setValue('denied');
  await reopenApp();

  expect(await getScheduledTimes()).toEqual([]);
});

it('reports a failure to schedule, and retries on foreground', async () => {
  const { notifications, reminders, reopenApp, getScheduledTimes } = await startWithReminders();
  notifications.isFailing.setValue(true);
  await reminders.enableReminders(15);
  expect(reminders.hasFailed.getValue()).toBe(true);

  notifications.isFailing.setValue(false);
  await reopenApp();

  expect(reminders.hasFailed.getValue()).toBe(false);
  expect(await getScheduledTimes()).toHaveLength(30);
});
