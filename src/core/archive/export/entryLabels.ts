import type { TFunction } from 'i18next';

import type { Attachment } from '../../../models/Attachment';
import type { Entry } from '../../../models/Entry';
import type { Location } from '../../../models/Location';
import { SECOND_MS } from '../../../models/Time';
import { formatDuration } from '../../attachments/formatDuration';
import type { CoreServices } from '../../coreServices';
import { wasEditedAfterLock } from '../../journal/entryLock';
import { formatCoordinates } from '../../location/formatCoordinates';
import { createFormatters, type Formatters } from '../../time/formatters';
import { getMinuteOfDay } from '../../time/wallClock';

/** The wording that the Markdown files and the PDF share. Every result is unescaped text. */
export interface EntryLabels extends Formatters {
  t: TFunction;
  /** "4:12 pm · Day One" */
  formatHeading(entry: Entry): string;
  /** "Voice note, 1:05" */
  formatAttachment(attachment: Attachment): string;
  formatLocation(location: Location): string;
}

export function createEntryLabels({ dependencies, translator }: CoreServices): EntryLabels {
  const { t } = translator;
  const formatters = createFormatters(dependencies.deviceLocale.getRegionalFormat(), t);
  return {
    ...formatters,
    t,
    formatHeading: (entry) =>
      [
        formatters.formatMinuteOfDay(getMinuteOfDay(entry.createdAt, entry.utcOffsetMinutes)),
        entry.source === 'dayOne' && t('archive.document.fromDayOne'),
        wasEditedAfterLock(entry) && t('archive.document.editedAfterLock'),
      ]
        .filter(Boolean)
        .join(' · '),
    formatAttachment({ kind, durationSec }) {
      const name = t(`archive.mediaKind.${kind}`);
      return durationSec === null ? name : `${name}, ${formatDuration(durationSec * SECOND_MS)}`;
    },
    formatLocation: (location) =>
      [location.placeName, formatCoordinates(location, t)].filter(Boolean).join(' · '),
  };
}
