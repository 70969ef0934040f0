import { generateEntry } from '../../../dev/generateEntry';
import {
  createTimelineItems,
  listTimelinePage,
  PAGE_SIZE,
} from '../../../src/core/browse/timeline';
import { createTestServices, seedEntry } from '../../support/testServices';

function createItems(...dayKeys: string[]) {
  return createTimelineItems(dayKeys.map((dayKey) => generateEntry(Date.parse(dayKey))));
}

describe('listTimelinePage', () => {
  it('lists entries newest first, without deleted ones', async () => {
    const services = await createTestServices();
    const newerEntry = await seedEntry(services, '2027-01-08T12:00:00Z');
    const olderEntry = await seedEntry(services, '2026-01-08T12:00:00Z');
    await seedEntry(services, '2027-01-09T12:00:00Z', '', { deleted: true });

    expect(await listTimelinePage(services.database)).toEqual([newerEntry, olderEntry]);
  });

  it('pages through entries that share one timestamp', async () => {
    const services = await createTestServices();
    for (let index = 0; index < PAGE_SIZE + 5; index++)
      await seedEntry(services, '2027-01-08T12:00:00Z');

    const firstPage = await listTimelinePage(services.database);
    const secondPage = await listTimelinePage(services.database, firstPage.at(-1));

    expect(secondPage).toHaveLength(5);
    expect(new Set([...firstPage, ...secondPage].map(({ id }) => id)).size).toBe(PAGE_SIZE + 5);
  });
});

describe('createTimelineItems', () => {
  it('dashes the rail across a missed day', () => {
    const items = createItems('2027-01-09', '2027-01-08', '2027-01-06');

    expect(items.map((item) => item.rail)).toEqual(['solid', 'dashed', 'none']);
  });

  it('dates only the first entry of a day', () => {
    const items = createItems('2027-01-09', '2027-01-09', '2027-01-08');

    expect(items.map((item) => item.isFirstOfDay)).toEqual([true, false, true]);
  });

  it('starts a new month when only the year differs', () => {
    const items = createItems('2027-01-09', '2027-01-08', '2026-01-08');

    expect(items.map((item) => item.isFirstOfMonth)).toEqual([true, false, true]);
  });
});
