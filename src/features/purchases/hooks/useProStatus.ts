import { getProStatus, type ProStatus } from '../../../core/billing/proStatus';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { useTimeSelector } from '../../../hooks/useTimeSelector';

export function useProStatus(): ProStatus {
  const entitlement = useObservable(useServices().purchases.entitlement);
  return useTimeSelector((now) => getProStatus(entitlement, now));
}
