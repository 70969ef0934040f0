import type { DeviceLocale, RegionalFormat } from '../../src/core/platform/DeviceLocale';

interface LocaleWithWeekInfo extends Intl.Locale {
  /** `firstDay` runs from 1 for Monday to 7 for Sunday. Firefox lacks the method. */
  getWeekInfo?(): { firstDay: number };
}

export function createBrowserLocale(): DeviceLocale {
  const locale: LocaleWithWeekInfo = new Intl.Locale(
    new Intl.DateTimeFormat().resolvedOptions().locale,
  );
  const partTypes = new Intl.DateTimeFormat(locale).formatToParts(0).map((part) => part.type);
  const regionalFormat: RegionalFormat = {
    uses24HourClock: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
    isDayBeforeMonth: partTypes.indexOf('day') < partTypes.indexOf('month'),
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
  };
  return { getRegionalFormat: () => regionalFormat };
}
