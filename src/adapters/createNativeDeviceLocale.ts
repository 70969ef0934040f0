import { uses24HourClock } from 'react-native-localize';

import type { DeviceLocale } from '../core/platform/DeviceLocale';
import NativeInksetDevice from './specs/NativeInksetDevice';

/** `pattern` is a Unicode date pattern: `d` is the day, `M` or `L` the month, `'…'` a literal. */
function isDayBeforeMonth(pattern: string): boolean {
  const fields = pattern.replace(/'[^']*'/g, '');
  return fields.search(/d/) < fields.search(/[ML]/);
}

export function createNativeDeviceLocale(): DeviceLocale {
  return {
    getRegionalFormat: () => ({
      uses24HourClock: uses24HourClock(),
      isDayBeforeMonth: isDayBeforeMonth(NativeInksetDevice.getDayMonthPattern()),
      firstWeekday: NativeInksetDevice.getFirstWeekday() - 1,
    }),
  };
}
