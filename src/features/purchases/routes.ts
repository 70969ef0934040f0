import { CreditsStoreScreen } from './screens/CreditsStoreScreen';
import { PaywallScreen } from './screens/PaywallScreen';

export const purchasesRoutes = {
  Paywall: { screen: PaywallScreen, options: { presentation: 'fullScreenModal' } },
  CreditsStore: { screen: CreditsStoreScreen },
} as const;
