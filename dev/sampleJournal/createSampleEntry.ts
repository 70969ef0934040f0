import type { Today } from '../../src/core/journal/today';
import { normalizeRuns } from '../../src/core/richText/textRuns';
import { addDaysToKey } from '../../src/core/time/dayKey';
import {
  computeLockAt,
  getUtcOffsetMinutes,
  resolveWallClock,
} from '../../src/core/time/wallClock';
import type { Entry } from '../../src/models/Entry';
import type { TextMark, TextRun } from '../../src/models/RichText';
import { DEFAULT_LOCK_TIME_MINUTES } from '../../src/models/Settings';
import type { Timestamp } from '../../src/models/Time';
import { generateEntry } from '../generateEntry';
import type { SampleEntry } from './SampleEntry';

const DELIMITER_MARKS: Record<string, TextMark> = {
  '**': 'bold',
  '*': 'italic',
  __: 'underline',
  '~~': 'strike',
};
const MARKED_OR_PLAIN_TEXT = /(\*\*|\*|__|~~)(.+?)\1|[^*_~]+/g;

function parseMarkup(markup: string): TextRun[] {
  return normalizeRuns(
    Array.from(markup.matchAll(MARKED_OR_PLAIN_TEXT), ([source, delimiter = '', text = source]) => {
      const mark = DELIMITER_MARKS[delimiter];
      return { text, marks: mark ? [mark] : [] };
    }),
  );
}

/** The entry without its attachments. One dated today is moved back to before `now`. */
export function createSampleEntry(sample: SampleEntry, today: Today, now: Timestamp): Entry {
  const { timeZone } = today;
  const dayKey = addDaysToKey(today.dayKey, -sample.daysAgo);
  const [hours = 0, minutes = 0] = sample.time.split(':').map(Number);
  const lockAt =
    sample.daysAgo === 0
      ? today.lockAt
      : computeLockAt(dayKey, DEFAULT_LOCK_TIME_MINUTES, timeZone);
  const createdAt = Math.min(
    resolveWallClock(dayKey, hours * 60 + minutes, timeZone),
    now,
    lockAt - 1,
  );
  return generateEntry(createdAt, {
    dayKey,
    utcOffsetMinutes: getUtcOffsetMinutes(createdAt, timeZone),
    lockAt,
    state: now < lockAt ? 'open' : 'locked',
    bodyRich: parseMarkup(sample.text ?? ''),
    location: sample.place
      ? { placeName: sample.place, lat: null, lon: null, accuracyM: null }
      : null,
  });
}
