import type { i18n } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Dependencies } from '../core/platform/Dependencies';
import { openServices, type Services, startServices } from '../core/services';

interface Startup {
  services: Services | null;
  /** Null unless opening the journal failed. */
  error: unknown;
  retry(): void;
}

export function useStartup(
  dependencies: Dependencies,
  translator: i18n,
  onReady?: (services: Services) => void,
): Startup {
  const [services, setServices] = useState<Services | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const notifyReady = useEffectEvent((readyServices: Services) => onReady?.(readyServices));

  useEffect(() => {
    openServices(dependencies, translator).then(setServices, setError);
  }, [dependencies, translator, attemptCount]);

  useEffect(() => {
    if (!services) return;
    const stopServices = startServices(services);
    notifyReady(services);
    return stopServices;
  }, [services]);

  function retry(): void {
    setError(null);
    setAttemptCount(attemptCount + 1);
  }

  return { services, error, retry };
}
