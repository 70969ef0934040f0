import {
  countEntriesByMonth,
  listCalendarDays,
  listMonthWeeks,
} from '../../../src/core/browse/calendar';
import { createTestServices, seedEntry } from '../../support/testServices';

async function seedDays(...dayKeys: string[]) {
  const services = await createTestServices();
  for (const dayKey of dayKeys) await seedEntry(services, `${dayKey}T12:00:00Z`);
  return services;
}

describe('listMonthWeeks', () => {
  it.each([
    ['Monday', 1, 4],
    ['Sunday', 0, 5],
    ['Saturday', 6, 6],
  ])('places Friday 1 January in weeks that start on %s', (_, firstWeekday, expectedIndex) => {
    expect(listMonthWeeks('2027-01', firstWeekday)[0]?.indexOf('2027-01-01')).toBe(expectedIndex);
  });

  it('contains each day of a leap February', () => {
    expect(listMonthWeeks('2028-02', 1).flat().filter(Boolean)).toHaveLength(29);
  });
});

describe('listCalendarDays', () => {
  it('marks a streak that began in the previous month, and not a single day', async () => {
    const { database } = await seedDays('2026-12-31', '2027-01-01', '2027-01-04');

    const days = await listCalendarDays(database, '2027-01');

    expect(days.filter((day) => day.isInStreak).map((day) => day.dayKey)).toEqual(['2027-01-01']);
  });

  it('counts an imported entry without extending the streak', async () => {
    const services = await seedDays('2027-01-02');
    await seedEntry(services, '2027-01-01T12:00:00Z', 'Imported', { isStreakEligible: false });

    const [firstDay] = await listCalendarDays(services.database, '2027-01');

    expect(firstDay).toEqual({ dayKey: '2027-01-01', entryCount: 1, isInStreak: false });
  });
});

describe('countEntriesByMonth', () => {
  it('sums the entries of each month of the year', async () => {
    const { database } = await seedDays('2026-01-01', '2026-12-30', '2026-12-31', '2027-01-01');

    expect(await countEntriesByMonth(database, 2026)).toEqual({ '2026-01': 1, '2026-12': 2 });
  });
});
