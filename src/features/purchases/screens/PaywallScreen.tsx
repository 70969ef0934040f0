import type { ReactElement } from 'react';

import { DarkThemeScope } from '../../../theme';
import { ProMembership } from '../components/ProMembership';
import { ProOffer } from '../components/ProOffer';
import { useProStatus } from '../hooks/useProStatus';

export function PaywallScreen(): ReactElement {
  const status = useProStatus();
  return (
    <DarkThemeScope>
      {status === 'free' ? <ProOffer /> : <ProMembership status={status} />}
    </DarkThemeScope>
  );
}
