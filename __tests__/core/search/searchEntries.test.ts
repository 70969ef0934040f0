import fc from 'fast-check';

import { PAGE_SIZE } from '../../../src/core/browse/timeline';
import { saveLocalEntry } from '../../../src/core/journal/entryRepository';
import { createDeletedEntry } from '../../../src/core/journal/entryVersions';
import { eraseAllEntries, eraseEntries, purgeErasedData } from '../../../src/core/journal/erasure';
import { searchEntries } from '../../../src/core/search/searchEntries';
import { INDEX_BATCH_SIZE, type SearchFilter } from '../../../src/core/search/searchIndex';
import type { Services } from '../../../src/core/services';
import type { Entry } from '../../../src/models/Entry';
import { createAttachmentFields, createPlaceFields, seedTexts } from '../../support/search';
import {
  createBody,
  createContent,
  createTestServices,
  seedEntry,
  writeTestEntry,
} from '../../support/testServices';

const NOON = '2026-06-01T12:00:00Z';

async function searchTexts({ database }: Services, query: string, filters: SearchFilter[] = []) {
  return (await searchEntries(database, { query, filters })).map((entry) => entry.plainText);
}

/** Moves the entries stored so far into FTS5. */
async function fillIndexBatch(services: Services) {
  await seedTexts(services, Array(INDEX_BATCH_SIZE).fill('filler'));
}

function saveEntry({ database }: Services, entry: Entry) {
  return database.runTransaction((transaction) => saveLocalEntry(transaction, entry));
}

function deleteStoredEntry(services: Services, entry: Entry) {
  return saveEntry(services, createDeletedEntry(entry, { updatedAt: entry.lockAt, deviceId: 'a' }));
}

/** FTS5 compresses shared prefixes, so `text` must share none with another token. */
async function countTraces({ database }: Services, text: string) {
  const rows = await database.query(
    `SELECT 1 FROM search_index_data WHERE instr(block, CAST(?1 AS BLOB))
     UNION ALL SELECT 1 FROM search_index_idx WHERE instr(term, CAST(?1 AS BLOB))
     UNION ALL SELECT 1 FROM search_documents WHERE instr(tokens, ?1)`,
    [text],
  );
  return rows.length;
}

describe.each([
  ['before its batch is indexed', async () => undefined],
  ['in the FTS5 index', fillIndexBatch],
])('an entry %s', (_, prepareIndex) => {
  async function seedText(text: string, fields?: Partial<Entry>) {
    const services = await createTestServices();
    const entry = await seedEntry(services, NOON, text, fields);
    await prepareIndex(services);
    return { services, entry };
  }

  it.each([
    ['Walked up the ridge', 'walk'],
    ['Walked up the ridge', 'RIDGE walked'],
    ['An extraordinarily long word', 'extraordinar'],
    ['Café in Zürich', 'cafe zurich'],
    ['cafe', 'café'],
    ['Straße in Łódź', 'strasse lodz'],
    ['ΟΔΟΣ', 'οδός'],
    ['שָׁלוֹם', 'שלום'],
    ['I don’t mind', "don't"],
    ['今天去了公园Park✴️', '公园'],
    ['今天去了公园Park✴️', 'park'],
    ['今天去了公园Park✴️', '✴️'],
    ['Lunch with 👩‍👧', '👩‍👧'],
    ['She said "no"', '"no"'],
    ['5 * 3', '*'],
    ['well-known', 'well-kn'],
    ['50% off', '50%'],
    ['Near the river', 'NEAR'],
    ['this or that', 'OR'],
  ])('%p is found by %p', async (text, query) => {
    const { services } = await seedText(text);

    expect(await searchTexts(services, query)).toEqual([text]);
  });

  it.each([
    ['Walked up the ridge', 'idge'],
    ['Walked up the ridge', 'ridge valley'],
    ['Walked up the ridge', 'ridge OR valley'],
    ['Walked up the ridge', 'w*'],
    ['Walked up the ridge', '%'],
    ['500 words', '50%'],
    ['园里的公', '公园'],
    ['Walked up the ridge', '   '],
  ])('%p is not found by %p', async (text, query) => {
    const { services } = await seedText(text);

    expect(await searchTexts(services, query)).toEqual([]);
  });

  it('is found by its place name', async () => {
    const { services } = await seedText('Lunch', createPlaceFields('Café do Porto'));

    expect(await searchTexts(services, 'porto')).toEqual(['Lunch']);
  });

  it('is found only by the filter of its attachment', async () => {
    const { services } = await seedText('A photo _photo', createAttachmentFields('voice'));

    expect(await searchTexts(services, '', ['voice'])).toHaveLength(1);
    expect(await searchTexts(services, '', ['photo'])).toEqual([]);
  });

  it('must satisfy every filter', async () => {
    const { services } = await seedText('Lunch', createPlaceFields('Porto'));

    expect(await searchTexts(services, 'lunch', ['location'])).toEqual(['Lunch']);
    expect(await searchTexts(services, 'lunch', ['location', 'squope'])).toEqual([]);
  });

  it('leaves no trace of text that an edit removed', async () => {
    const { services, entry } = await seedText('zeppelin');

    await saveEntry(services, { ...entry, bodyRich: createBody('balloon'), plainText: 'balloon' });

    expect(await searchTexts(services, 'balloon')).toEqual(['balloon']);
    expect(await countTraces(services, 'zep')).toBe(0);
  });

  it('leaves no trace once deleted', async () => {
    const { services, entry } = await seedText('zeppelin');
    expect(await countTraces(services, 'zep')).toBeGreaterThan(0);

    await deleteStoredEntry(services, entry);

    expect(await searchTexts(services, 'zeppelin')).toEqual([]);
    expect(await countTraces(services, 'zep')).toBe(0);
  });

  it('leaves no trace after Delete all entries', async () => {
    const { services } = await seedText('zeppelin');

    await eraseAllEntries(services);

    expect(await countTraces(services, 'zep')).toBe(0);
  });
});

describe('searchEntries', () => {
  it('finds the latest autosave of an open entry', async () => {
    const services = await createTestServices();
    const entry = await writeTestEntry(services, 'first draft');

    await services.entries.saveContent(entry, createContent('second draft'));

    expect(await searchTexts(services, 'draft')).toEqual(['second draft']);
    expect(await searchTexts(services, 'first')).toEqual([]);
  });

  it('does not find an erased entry before the index is purged', async () => {
    const services = await createTestServices();
    await fillIndexBatch(services);

    await services.database.runTransaction((transaction) => eraseEntries(transaction, 'TRUE', []));

    expect(await searchTexts(services, 'filler')).toEqual([]);
  });

  it('keeps the other entries searchable after a purge', async () => {
    const services = await createTestServices();
    await fillIndexBatch(services);

    await purgeErasedData(services);

    expect(await searchTexts(services, 'filler')).toHaveLength(INDEX_BATCH_SIZE);
  });

  it('orders by creation time, not by arrival', async () => {
    const services = await createTestServices();
    await seedEntry(services, '2026-06-02T12:00:00Z', 'walk two');
    await seedEntry(services, '1965-06-01T12:00:00Z', 'walk one');
    await fillIndexBatch(services);
    await seedEntry(services, '2026-06-03T12:00:00Z', 'walk three');

    expect(await searchTexts(services, 'walk')).toEqual(['walk three', 'walk two', 'walk one']);
  });

  it('continues after the last entry of a page', async () => {
    const services = await createTestServices();
    const entries = await seedTexts(services, Array(PAGE_SIZE + 20).fill('walk'));
    const request = { query: 'walk', filters: [] };

    const firstPage = await searchEntries(services.database, request);
    const secondPage = await searchEntries(services.database, request, firstPage.at(-1));

    expect([...firstPage, ...secondPage]).toEqual(entries.reverse());
  });

  it('finds any visible text by itself', async () => {
    const services = await createTestServices();
    const visibleText = fc
      .oneof(fc.string({ unit: 'binary' }), fc.string(), fc.string({ unit: 'grapheme' }))
      .filter((text) => /[\p{L}\p{N}\p{P}\p{S}]/u.test(text));
    const texts = fc.sample(visibleText, 3 * INDEX_BATCH_SIZE);
    await seedTexts(services, texts);

    for (const text of texts) expect(await searchTexts(services, text)).toContain(text);
  });

  it('accepts a query of many thousand words', async () => {
    const services = await createTestServices();

    expect(await searchTexts(services, 'a '.repeat(5000))).toEqual([]);
  });
});
