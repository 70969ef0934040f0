import { listDayEntries } from '../src/core/journal/entryRepository';
import { createEditedEntry } from '../src/core/journal/entryVersions';
import type { Services } from '../src/core/services';
import { encodePayload, toRecordName } from '../src/core/sync/recordFormat';
import { EMPTY_CONTENT, type Entry } from '../src/models/Entry';
import { portableEntrySchema } from '../src/models/entrySchemas';
import { DAY_MS } from '../src/models/Time';
import type { FakeCloud } from './fakeCloud';
import { generateEntry } from './generateEntry';

const DEVICE_ID = 'second-device';

/** Writes to iCloud as another device would. The preview has one database, so it has no app. */
export interface FakeSecondDevice {
  writeEntry(text: string): void;
  /** Writes one locked entry for each of the previous `dayCount` days. */
  writePastEntries(dayCount: number): void;
  /** Replaces the text of today's latest entry, after or concurrently with this device's version. */
  editLatestEntry(text: string, isConcurrent: boolean): Promise<void>;
  writeNewerFormatRecord(): void;
}

export function createFakeSecondDevice(cloud: FakeCloud, services: Services): FakeSecondDevice {
  const { database, time, today } = services;

  function writeRecords(payloadsByName: [string, string][]): void {
    const { accountId } = cloud.getValue();
    const zone = cloud.server.getAccount(accountId).getZone();
    for (const [name, payload] of payloadsByName) zone.writeRecord(name, payload);
    cloud.server.pushes.emit({ accountId, sender: DEVICE_ID });
  }

  function uploadEntries(entries: Entry[]): void {
    writeRecords(
      entries.map((entry) => [
        toRecordName({ type: 'entry', id: entry.id }),
        encodePayload(portableEntrySchema, entry),
      ]),
    );
  }

  return {
    writeEntry(text) {
      const { dayKey, lockAt, utcOffsetMinutes } = today.getValue();
      const createdAt = Math.min(time.getNow(), lockAt - 1);
      const bodyRich = [{ text, marks: [] }];
      uploadEntries([generateEntry(createdAt, { dayKey, lockAt, utcOffsetMinutes, bodyRich })]);
    },

    writePastEntries(dayCount) {
      const noon = Date.parse(`${today.getValue().dayKey}T12:00:00Z`);
      uploadEntries(
        Array.from({ length: dayCount }, (_, index) =>
          generateEntry(noon - (index + 1) * DAY_MS, {
            bodyRich: [{ text: `Entry ${index + 1} from the second device.`, marks: [] }],
          }),
        ),
      );
    },

    async editLatestEntry(text, isConcurrent) {
      const [entry] = await listDayEntries(database, today.getValue().dayKey);
      if (!entry) throw new Error('today has no entry to edit');
      const content = { ...EMPTY_CONTENT, bodyRich: [{ text, marks: [] }] };
      const baseVersion = isConcurrent ? { ...entry, versionVector: {} } : entry;
      const updatedAt = Math.max(time.getNow(), entry.updatedAt + 1);
      const deviceId = `${DEVICE_ID}-${updatedAt}`;
      uploadEntries([createEditedEntry(entry, baseVersion, content, { updatedAt, deviceId })]);
    },

    writeNewerFormatRecord() {
      const name = toRecordName({ type: 'entry', id: 'newer-format' });
      writeRecords([[name, JSON.stringify({ formatVersion: 2, value: {} })]]);
    },
  };
}
