import { useEffect } from 'react';

import { useToast } from '../../../hooks/useToast';

/** Deletes the temporary files of `resource` when it is replaced or the component unmounts. */
export function useDiscardOnUnmount(resource: { discard(): Promise<void> } | null): void {
  const { showError } = useToast();
  useEffect(
    () => () => {
      resource?.discard().catch(showError);
    },
    [resource, showError],
  );
}
