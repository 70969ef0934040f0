import { DARK_MODAL_OPTIONS } from '../../theme';
import { CreditsStoreScreen } from './screens/CreditsStoreScreen';
import { PaywallScreen } from './screens/PaywallScreen';

export const purchasesRoutes = {
  Paywall: { screen: PaywallScreen, options: DARK_MODAL_OPTIONS },
  CreditsStore: { screen: CreditsStoreScreen },
};
