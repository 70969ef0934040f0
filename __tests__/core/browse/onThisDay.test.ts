import { listOnThisDayEntries } from '../../../src/core/browse/onThisDay';
import { createTestServices, seedEntry } from '../../support/testServices';

async function listShownDayKeys(todayKey: string, writtenDayKeys: string[]) {
  const services = await createTestServices();
  for (const dayKey of writtenDayKeys) await seedEntry(services, `${dayKey}T12:00:00Z`);
  return (await listOnThisDayEntries(services.database, todayKey, 10)).map((entry) => entry.dayKey);
}

describe('listOnThisDayEntries', () => {
  it('lists this date of every earlier year, newest first', async () => {
    const writtenDayKeys = ['2019-01-10', '2026-01-10', '2026-01-11', '2026-12-10', '2027-01-10'];

    expect(await listShownDayKeys('2027-01-10', writtenDayKeys)).toEqual([
      '2026-01-10',
      '2019-01-10',
    ]);
  });

  it('falls back to a month ago', async () => {
    expect(await listShownDayKeys('2027-01-10', ['2026-12-10'])).toEqual(['2026-12-10']);
  });

  it('falls back to the last day of a shorter month', async () => {
    expect(await listShownDayKeys('2027-03-31', ['2027-02-28'])).toEqual(['2027-02-28']);
  });

  it('shows 29 February on the 28th of a common year', async () => {
    expect(await listShownDayKeys('2027-02-28', ['2024-02-29'])).toEqual(['2024-02-29']);
  });

  it('shows 29 February only on its own day in a leap year', async () => {
    expect(await listShownDayKeys('2028-02-28', ['2024-02-29'])).toEqual([]);
    expect(await listShownDayKeys('2028-02-29', ['2024-02-29'])).toEqual(['2024-02-29']);
  });

  it('is empty for an empty journal', async () => {
    expect(await listShownDayKeys('2027-01-10', [])).toEqual([]);
  });
});

it('reads only the newest maxCount entries', async () => {
  const services = await createTestServices();
  for (const year of [2024, 2025, 2026]) await seedEntry(services, `${year}-01-10T12:00:00Z`);

  const entries = await listOnThisDayEntries(services.database, '2027-01-10', 2);

  expect(entries.map((entry) => entry.dayKey)).toEqual(['2026-01-10', '2025-01-10']);
});
