import { useNavigation } from '@react-navigation/native';

import { getErrorCode } from '../core/errors';
import { useOpenComposer } from './useOpenComposer';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Every way to a new entry goes through the returned function. */
export function useStartEntry(): () => Promise<void> {
  const { entries } = useServices();
  const navigation = useNavigation();
  const openComposer = useOpenComposer();
  const { showError } = useToast();

  return async () => {
    try {
      openComposer(await entries.createDraft());
    } catch (error) {
      if (getErrorCode(error) === 'FREE_LIMIT_REACHED') navigation.navigate('Paywall');
      else showError(error);
    }
  };
}
