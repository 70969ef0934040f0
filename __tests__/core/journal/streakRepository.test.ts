import fc from 'fast-check';

import { createNodeDevice, openOnboardedServices } from '../../../dev/node/createNodeDevice';
import { findDayRecord } from '../../../src/core/journal/dayRepository';
import {
  getCurrentStreak,
  getLongestStreak,
  listStreaks,
} from '../../../src/core/journal/streakRepository';
import { unlockEntry } from '../../../src/core/journal/unlockEntry';
import { addDaysToKey } from '../../../src/core/time/dayKey';
import { createTestServices, seedEntry, writeTestEntry } from '../../support/testServices';

async function readStreak({ database, today }) {
  await today.refresh();
  return getCurrentStreak(database, today.getValue());
}

function seedDays(services, dayKeys: string[], fields = {}) {
  return Promise.all(
    dayKeys.map((dayKey) => seedEntry(services, `${dayKey}T12:00:00Z`, 'text', fields)),
  );
}

const PRIOR_DAYS = ['2027-01-07', '2027-01-08', '2027-01-09'];

it.each([
  ['2027-01-10T19:59:00Z', 3],
  ['2027-01-10T20:00:00Z', 0],
])('with three prior days and nothing today, at %s is %d', async (now, expected) => {
  const services = await createTestServices({ now });
  await seedDays(services, PRIOR_DAYS);

  expect(await readStreak(services)).toBe(expected);
});

it('continues across the start of DST', async () => {
  const services = await createTestServices({
    now: '2027-03-13T17:00:00Z',
    timeZone: 'America/New_York',
  });

  for (const isoTime of ['2027-03-13T17:00Z', '2027-03-14T16:00Z', '2027-03-15T16:00Z']) {
    services.clock.advanceTo(isoTime);
    await writeTestEntry(services, 'text');
  }

  expect(await readStreak(services)).toBe(3);
});

describe('after flying from Los Angeles on 10 January to Sydney on 12 January', () => {
  async function arriveInSydney() {
    const services = await createTestServices({
      now: '2027-01-11T23:00:00Z',
      timeZone: 'Australia/Sydney',
    });
    await seedDays(services, ['2027-01-06', ...PRIOR_DAYS, '2027-01-10'], {
      utcOffsetMinutes: -480,
    });
    return services;
  }

  it('stands before the next entry', async () => {
    expect(await readStreak(await arriveInSydney())).toBe(5);
  });

  it('grows with the next entry', async () => {
    const services = await arriveInSydney();

    await writeTestEntry(services, 'text');

    expect(await readStreak(services)).toBe(6);
  });
});

it('stops qualifying today when its only entry is deleted before the lock', async () => {
  const services = await createTestServices();
  const entry = await writeTestEntry(services, 'text');

  await services.entries.deleteEntry(entry.id);

  expect(await findDayRecord(services.database, '2027-01-10')).toMatchObject({ qualifies: false });
});

it('is unchanged when an unlocked entry is deleted', async () => {
  const services = await createTestServices();
  const [, entry] = await seedDays(services, PRIOR_DAYS);
  await services.database.runTransaction((transaction) =>
    unlockEntry(transaction, entry.id, services.time.getNow()),
  );

  await services.entries.deleteEntry(entry.id);

  expect(await readStreak(services)).toBe(3);
});

it('does not count a later date written on a device further east', async () => {
  const services = await createTestServices();
  await seedDays(services, ['2027-01-09', '2027-01-10', '2027-01-11']);

  expect(await readStreak(services)).toBe(2);
});

it('finds the longest streak in the past', async () => {
  const services = await createTestServices();
  await seedDays(services, ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-09']);

  expect(await getLongestStreak(services.database, '2027-01-10')).toBe(3);
});

function computeStreaks(offsetsByDayIndex: Map<number, number>) {
  const streaks = [];
  let previous = [-Infinity, 0];
  for (const [dayIndex, offset] of [...offsetsByDayIndex].sort((a, b) => a[0] - b[0])) {
    const dayKey = addDaysToKey('2026-06-01', dayIndex);
    const gap = dayIndex - previous[0];
    const continuesStreak = gap === 1 || (gap === 2 && offset - previous[1] >= 720);
    if (!continuesStreak) streaks.push({ startDayKey: dayKey, dayCount: 0 });
    streaks.at(-1).endDayKey = dayKey;
    streaks.at(-1).dayCount++;
    previous = [dayIndex, offset];
  }
  return streaks;
}

it('equals a full recount after any order of additions and deletions', async () => {
  const changeArbitrary = fc.record({
    dayIndex: fc.nat(9),
    utcOffsetMinutes: fc.constantFrom(-480, 0, 660),
    deleted: fc.constantFrom(false, false, true),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(changeArbitrary, { maxLength: 30, size: 'max' }), async (changes) => {
      const device = createNodeDevice();
      const services = await openOnboardedServices(device);
      const offsetsByDayIndex = new Map();

      for (const { dayIndex, ...fields } of changes) {
        await seedDays(services, [addDaysToKey('2026-06-01', dayIndex)], {
          ...fields,
          id: `entry-${dayIndex}`,
        });
        if (fields.deleted) offsetsByDayIndex.delete(dayIndex);
        else offsetsByDayIndex.set(dayIndex, fields.utcOffsetMinutes);
      }

      expect(await listStreaks(services.database, '2026-06-01', '2026-06-30')).toEqual(
        computeStreaks(offsetsByDayIndex),
      );
      device.sqlite.dispose();
    }),
  );
});
