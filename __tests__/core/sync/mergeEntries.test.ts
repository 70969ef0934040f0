import fc from 'fast-check';

import { generateEntry } from '../../../dev/generateEntry';
import {
  createDeletedEntry,
  createEditedEntry,
  createErasedEntry,
} from '../../../src/core/journal/entryVersions';
import { toPortableEntry } from '../../../src/core/sync/entryRecords';
import { mergeEntries } from '../../../src/core/sync/mergeEntries';
import type { Entry } from '../../../src/models/Entry';
import { HOUR_MS } from '../../../src/models/Time';
import { createBody, createContent } from '../../support/testServices';

const BASE = generateEntry(Date.parse('2027-01-10T10:00:00Z'), { bodyRich: createBody('base') });
const AFTER_LOCK = BASE.lockAt + HOUR_MS;

/** An empty `text` deletes the entry. */
function editCopy(entry: Entry, deviceId: string, updatedAt: number, text: string) {
  return text === ''
    ? createDeletedEntry(entry, { updatedAt, deviceId })
    : createEditedEntry(entry, entry, createContent(text), { updatedAt, deviceId });
}

function mergeCopies(local: Entry, remote: Entry) {
  return mergeEntries(toPortableEntry(local), toPortableEntry(remote));
}

/** The copy of a device that made up to three offline edits. */
function createCopyArbitrary(deviceId: string) {
  const edit = fc.tuple(fc.integer({ min: 1, max: 3 }), fc.constantFrom('', 'x', 'y', 'z'));
  return fc
    .array(edit, { maxLength: 3 })
    .map((edits) =>
      edits.reduce(
        (entry, [delayMs, text]) => editCopy(entry, deviceId, entry.updatedAt + delayMs, text),
        BASE,
      ),
    )
    .map(toPortableEntry);
}

const copies = fc.tuple(createCopyArbitrary('a'), createCopyArbitrary('b'));

it('gives the same result whichever copy is local', () => {
  fc.assert(
    fc.property(copies, ([first, second]) => {
      expect(mergeEntries(first, second)).toEqual(mergeEntries(second, first));
    }),
  );
});

it('changes nothing when a copy is merged again', () => {
  fc.assert(
    fc.property(copies, ([first, second]) => {
      const merged = mergeEntries(first, second);
      expect(mergeEntries(merged, first)).toEqual(merged);
      expect(mergeEntries(second, merged)).toEqual(merged);
    }),
  );
});

it('breaks a tie of updatedAt by deviceId', () => {
  const updatedAt = BASE.updatedAt + 1;

  const merged = mergeCopies(
    editCopy(BASE, 'b', updatedAt, 'from b'),
    editCopy(BASE, 'a', updatedAt, 'from a'),
  );

  expect(merged.bodyRich).toEqual(createBody('from b'));
});

it('keeps no other version whose content equals the winner’s', () => {
  const merged = mergeCopies(
    editCopy(BASE, 'a', BASE.updatedAt + 1, 'same'),
    editCopy(BASE, 'b', BASE.updatedAt + 2, 'same'),
  );

  expect(merged.otherVersions).toEqual([]);
});

it('never lets a version stamped after the lock win', () => {
  const merged = mergeCopies(BASE, editCopy(BASE, 'a', AFTER_LOCK, 'rewritten'));

  expect(merged).toMatchObject({
    bodyRich: createBody('base'),
    otherVersions: [{ bodyRich: createBody('rewritten') }],
  });
});

it('ignores a deletion stamped after the lock', () => {
  expect(mergeCopies(BASE, editCopy(BASE, 'a', AFTER_LOCK, '')).deleted).toBe(false);
});

it('lets a version stamped inside an unlock win', () => {
  const unlockedEntry = { ...BASE, unlockTimes: [AFTER_LOCK] };

  const merged = mergeCopies(BASE, editCopy(unlockedEntry, 'a', AFTER_LOCK, 'rewritten'));

  expect(merged).toMatchObject({ bodyRich: createBody('rewritten'), otherVersions: [] });
});

it('does not let a copy postpone the lock', () => {
  const postponedEntry = { ...BASE, lockAt: AFTER_LOCK + HOUR_MS };

  const merged = mergeCopies(BASE, editCopy(postponedEntry, 'a', AFTER_LOCK, 'rewritten'));

  expect(merged).toMatchObject({ bodyRich: createBody('base'), lockAt: BASE.lockAt });
});

it('leaves no content in an entry whose deletion wins', () => {
  const merged = mergeCopies(
    editCopy(BASE, 'a', BASE.updatedAt + 1, 'earlier edit'),
    editCopy(BASE, 'b', BASE.updatedAt + 2, ''),
  );

  expect(merged).toMatchObject({ deleted: true, bodyRich: [], otherVersions: [] });
});

it('keeps a copy that was restored after a single deletion', () => {
  const restoredEntry: Entry = { ...BASE, source: 'restored', addedAt: AFTER_LOCK };

  const merged = mergeCopies(restoredEntry, editCopy(BASE, 'a', BASE.updatedAt + 1, ''));

  expect(merged).toMatchObject({ deleted: false, source: 'restored' });
});

it('does not let a restored older export replace newer content', () => {
  const restoredEntry: Entry = { ...BASE, source: 'restored', addedAt: AFTER_LOCK };

  const merged = mergeCopies(restoredEntry, editCopy(BASE, 'a', BASE.updatedAt + 1, 'newer'));

  expect(merged).toMatchObject({ bodyRich: createBody('newer'), otherVersions: [] });
});

it('lets a copy that outlived a tombstone erase a version that never met the tombstone', () => {
  const restoredEntry: Entry = { ...BASE, source: 'restored', addedAt: AFTER_LOCK };
  const editedEntry = editCopy(BASE, 'b', BASE.updatedAt + 1, 'erased edit');
  const survivor = mergeCopies(restoredEntry, createErasedEntry(BASE));

  expect(mergeEntries(toPortableEntry(editedEntry), survivor)).toEqual(survivor);
});
