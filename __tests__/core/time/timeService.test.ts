import { createTestServices } from '../../support/testServices';

const now = '2027-01-10T19:00:00Z';

it('keeps advancing after the device clock is set back', async () => {
  const { clock, time } = await createTestServices({ now });
  clock.setDeviceTime('2027-01-10T10:00:00Z');

  clock.advanceTime({ minutes: 61 });

  expect(time.getNow()).toBe(Date.parse('2027-01-10T20:01:00Z'));
});

it('counts the time that passed while the app was not running', async () => {
  const { clock, device } = await createTestServices({ now });
  clock.setDeviceTime('2027-01-10T10:00:00Z');
  clock.advanceTime({ hours: 2 });

  const { time } = await createTestServices({ device });

  expect(time.getNow()).toBe(Date.parse('2027-01-10T21:00:00Z'));
});

it('continues from last-seen time after a reboot', async () => {
  const { clock, device } = await createTestServices({ now });
  clock.setDeviceTime('2027-01-10T10:00:00Z');
  clock.reboot();
  clock.advanceTime({ minutes: 5 });

  const { time } = await createTestServices({ device });

  expect(time.getNow()).toBe(Date.parse('2027-01-10T19:05:00Z'));
});

it('does not accumulate the drift of a fast monotonic clock', async () => {
  const { clock, time } = await createTestServices({ now });

  for (let dayIndex = 0; dayIndex < 365; dayIndex++) {
    clock.advanceTime({ days: 1 });
    clock.setDeviceTime(new Date(clock.getDeviceTime() - 2000).toISOString());
    time.getNow();
  }

  expect(time.getLeadMs()).toBe(0);
});

it('keeps the dayKey after travelling west across midnight', async () => {
  const { clock, time } = await createTestServices({ now: '2027-01-11T01:00:00Z' });

  clock.setTimeZone('America/New_York');

  expect(time.getTodayKey()).toBe('2027-01-11');
});

it('ignores a server time that is behind only by latency', async () => {
  const { clock, time } = await createTestServices({ now });
  clock.setDeviceTime('2027-01-10T10:00:00Z');

  time.lowerToServerTime(Date.parse(now) - 3000);

  expect(time.getNow()).toBe(Date.parse(now));
});
