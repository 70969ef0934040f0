import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';

import { editSessionAtom } from '../atoms/editSessionAtom';
import { createEditSession } from '../core/journal/editSession';
import type { Entry } from '../models/Entry';
import { isComposerOpen } from './isComposerOpen';
import { useServices } from './useServices';

export function useOpenComposer(): (entry: Entry) => void {
  const services = useServices();
  const navigation = useNavigation();
  const setEditSession = useSetAtom(editSessionAtom);

  return (entry) => {
    // A double tap or a pressed reminder must not replace the text being written.
    if (isComposerOpen(navigation)) return;
    setEditSession(createEditSession(services, entry));
    navigation.navigate('Composer');
  };
}
