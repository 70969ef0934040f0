import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Checkout } from '../hooks/useCheckout';
import { PaywallLink } from './PaywallLink';

interface PaywallLinksProps {
  /** Adds Restore. */
  checkout?: Checkout;
}

export function PaywallLinks({ checkout }: PaywallLinksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {checkout && (
        <PaywallLink
          label={t('purchases.paywall.restore')}
          color="onSurface"
          isBusy={checkout.isRestoring}
          disabled={checkout.isBuying}
          onPress={checkout.restorePurchases}
        />
      )}
      <PaywallLink
        label={t('purchases.paywall.terms')}
        onPress={() => navigation.navigate('Terms')}
      />
      <PaywallLink
        label={t('purchases.paywall.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
