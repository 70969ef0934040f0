import type { Services } from '../../src/core/services';
import { createSampleEntry } from './createSampleEntry';
import { EARLIER_ENTRIES } from './earlierEntries';
import { RECENT_ENTRIES } from './recentEntries';
import { saveSampleEntries } from './saveSampleEntries';

const ENTRIES_PER_DAY = 2;
/** Between batches the app's own queries run. */
const BATCH_SIZE = 500;

const TEXT_SAMPLES = [...RECENT_ENTRIES, ...EARLIER_ENTRIES].filter((sample) => sample.text);

/** Adds `entryCount` entries without media that end yesterday, repeating the sample texts. */
export async function loadLargeJournal(services: Services, entryCount: number): Promise<void> {
  const today = services.today.getValue();
  const now = services.time.getNow();
  for (let startIndex = 0; startIndex < entryCount; startIndex += BATCH_SIZE) {
    const entries = Array.from(
      { length: Math.min(BATCH_SIZE, entryCount - startIndex) },
      (_, offset) => {
        const index = startIndex + offset;
        const daysAgo = Math.ceil((entryCount - index) / ENTRIES_PER_DAY);
        return createSampleEntry(
          { ...TEXT_SAMPLES[index % TEXT_SAMPLES.length]!, daysAgo },
          today,
          now,
        );
      },
    );
    await saveSampleEntries(services, entries);
  }
}
