import { useEffect, useMemo, useState } from 'react';

import type { Services } from '../core/services';
import { createFormatters, type Formatters } from '../core/time/formatters';

/** Formatters for the device's region, which can change while the app is in the background. */
export function useRegionalFormatters({ dependencies, translator }: Services): Formatters {
  const { appLifecycle, deviceLocale } = dependencies;
  const [regionalFormat, setRegionalFormat] = useState(() => deviceLocale.getRegionalFormat());
  const { uses24HourClock, isDayBeforeMonth, firstWeekday } = regionalFormat;

  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === 'active') setRegionalFormat(deviceLocale.getRegionalFormat());
      }),
    [appLifecycle, deviceLocale],
  );

  return useMemo(
    () => createFormatters({ uses24HourClock, isDayBeforeMonth, firstWeekday }, translator.t),
    [uses24HourClock, isDayBeforeMonth, firstWeekday, translator],
  );
}
