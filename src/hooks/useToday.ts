import type { Today } from '../core/journal/today';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

export function useToday(): Today {
  return useObservable(useServices().today);
}
