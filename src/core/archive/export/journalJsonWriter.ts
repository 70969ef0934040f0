import { z } from 'zod';

import type { Timestamp } from '../../../models/Time';
import type { FileStore } from '../../platform/FileStore';
import {
  type ArchivedEntry,
  archivedEntrySchema,
  getPartFileName,
  JOURNAL_FORMAT,
  JOURNAL_FORMAT_VERSION,
  MAX_PART_LENGTH,
} from '../journalFormat';

/** The buffered length at which text is appended to the file. */
const FLUSH_LENGTH = 500_000;

export interface JournalJsonWriter {
  writeEntry(entry: ArchivedEntry): Promise<void>;
  close(): Promise<void>;
}

/** Streams `journal.json`, one entry a line, and continues in a new part at `maxPartLength`. */
export function createJournalJsonWriter(
  fileStore: FileStore,
  outputDirectory: string,
  exportedAt: Timestamp,
  maxPartLength = MAX_PART_LENGTH,
): JournalJsonWriter {
  let partNumber = 1;
  let partLength = 0;
  let buffer = createPartOpening();

  function createPartOpening(): string {
    return [
      '{',
      `  "format": "${JOURNAL_FORMAT}",`,
      `  "version": ${JOURNAL_FORMAT_VERSION},`,
      `  "exportedAt": "${new Date(exportedAt).toISOString()}",`,
      `  "partNumber": ${partNumber},`,
      '  "entries": [',
    ].join('\n');
  }

  async function flushBuffer(): Promise<void> {
    await fileStore.appendText(`${outputDirectory}/${getPartFileName(partNumber)}`, buffer);
    buffer = '';
  }

  async function closePart(hasNextPart: boolean): Promise<void> {
    buffer += `\n  ],\n  "hasNextPart": ${hasNextPart}\n}\n`;
    await flushBuffer();
  }

  return {
    async writeEntry(entry) {
      const json = JSON.stringify(z.encode(archivedEntrySchema, entry));
      if (partLength > 0 && partLength + json.length > maxPartLength) {
        await closePart(true);
        partNumber += 1;
        partLength = 0;
        buffer = createPartOpening();
      }
      buffer += `${partLength > 0 ? ',' : ''}\n    ${json}`;
      partLength += json.length;
      if (buffer.length >= FLUSH_LENGTH) await flushBuffer();
    },
    close: () => closePart(false),
  };
}
