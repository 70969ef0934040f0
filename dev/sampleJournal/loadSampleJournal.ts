import { v4 as createUuid } from 'uuid';

import { listDayEntries } from '../../src/core/journal/entryRepository';
import type { Services } from '../../src/core/services';
import type { Entry } from '../../src/models/Entry';
import type { DevFileStore } from '../fakeFileStore';
import { createSampleEntry } from './createSampleEntry';
import { EARLIER_ENTRIES } from './earlierEntries';
import { RECENT_ENTRIES } from './recentEntries';
import type { SampleEntry } from './SampleEntry';
import { saveSampleEntries } from './saveSampleEntries';
import { storeSampleMedia } from './storeSampleMedia';

/** Adds a year of entries that ends today, to the days that have no entry yet. */
export async function loadSampleJournal(
  services: Services,
  fileStore: DevFileStore,
): Promise<void> {
  async function prepareEntry(sample: SampleEntry): Promise<Entry[]> {
    const entry = createSampleEntry(sample, services.today.getValue(), services.time.getNow());
    if ((await listDayEntries(services.database, entry.dayKey)).length > 0) return [];
    const storedMedia = await storeSampleMedia(services, fileStore, sample);
    const attachments = storedMedia.map((media) => ({
      ...media,
      id: createUuid(),
      entryId: entry.id,
    }));
    return [{ ...entry, attachments }];
  }

  await services.today.refresh();
  const entries = await Promise.all([...RECENT_ENTRIES, ...EARLIER_ENTRIES].map(prepareEntry));
  await saveSampleEntries(services, entries.flat());
}
