import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PRO_PLANS } from '../../../models/Product';
import { spacing, typography } from '../../../theme';
import { useOffersQuery } from '../hooks/purchaseQueries';
import { useCheckout } from '../hooks/useCheckout';
import { formatPlanOffer, formatRenewalTerms } from '../services/formatPlan';
import { CheckoutBanner } from './CheckoutBanner';
import { OfferList } from './OfferList';
import { PaywallLayout } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';

/** The Paywall of a free user. */
export function ProOffer(): ReactElement {
  const { t } = useTranslation();
  const plansQuery = useOffersQuery(PRO_PLANS);
  const checkout = useCheckout();
  const [selectedId, setSelectedId] = useState<string>();
  const plan = plansQuery.data?.find(({ id }) => id === selectedId) ?? plansQuery.data?.[0];

  const footer = (
    <>
      {checkout.notice && <CheckoutBanner notice={checkout.notice} />}
      {!plansQuery.isLoadingError && (
        <>
          <Button
            label={t('purchases.paywall.buy')}
            isBusy={checkout.isBuying}
            disabled={!plan || checkout.isRestoring}
            onPress={() => plan && checkout.buyProduct(plan.id)}
          />
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.terms}
          >
            {plan && formatRenewalTerms(plan, t)}
          </AppText>
        </>
      )}
      <PaywallLinks checkout={checkout} />
    </>
  );

  return (
    <PaywallLayout
      ringProgress={5 / 6}
      title={t('purchases.paywall.title')}
      message={t('purchases.paywall.message')}
      footer={footer}
    >
      <OfferList
        label={t('purchases.paywall.plans')}
        query={plansQuery}
        skeletonCount={PRO_PLANS.length}
        formatOffer={(item) => formatPlanOffer(item, t)}
        selectedId={plan?.id}
        disabled={checkout.isBuying}
        onSelect={setSelectedId}
      />
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  // Two lines are reserved while the plans load, so that the button does not move.
  terms: { minHeight: 2 * typography.caption.lineHeight, marginTop: spacing.sm },
});
