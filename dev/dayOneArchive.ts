import { strToU8, zipSync } from 'fflate';

/** Maps a path in a ZIP file to its bytes, or to text that is stored as UTF-8. */
export type ZipContents = Record<string, Uint8Array | string>;

export function createZip(contents: ZipContents): Uint8Array {
  const files = Object.entries(contents).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(files), { level: 1 });
}

/** An entry as Day One writes it. Entry `index` is dated `index` days after 1 March 2021. */
export function createDayOneEntry(index: number, fields: object = {}): object {
  return {
    uuid: index.toString(16).toUpperCase().padStart(32, '0'),
    creationDate: new Date(Date.UTC(2021, 2, 1 + index, 9)).toISOString().replace('.000', ''),
    timeZone: 'Europe/London',
    text: `Entry ${index}`,
    ...fields,
  };
}

export function createDayOneJson(entries: unknown[]): string {
  return JSON.stringify({ metadata: { version: '1.0' }, entries }, null, 2);
}

export function createDayOneZip(entries: unknown[], mediaFiles: ZipContents = {}): Uint8Array {
  return createZip({ 'Journal.json': createDayOneJson(entries), ...mediaFiles });
}
