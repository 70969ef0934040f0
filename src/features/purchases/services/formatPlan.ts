import { daysInWeek } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import type { TrialPeriod } from '../../../core/platform/Billing';
import type { FormattedOffer, PlanOffer } from './offers';

function formatTrial({ unit, count }: TrialPeriod, t: TFunction): string {
  return unit === 'week'
    ? t('purchases.paywall.trial.day', { count: count * daysInWeek })
    : t(`purchases.paywall.trial.${unit}`, { count });
}

export function formatPlanOffer(plan: PlanOffer, t: TFunction): FormattedOffer {
  return {
    id: plan.id,
    title: t(`purchases.paywall.plan.${plan.period}`),
    detail:
      plan.monthlyDisplayPrice === null
        ? t(`purchases.paywall.billingPeriod.${plan.period}`)
        : t('purchases.paywall.price.monthly', { price: plan.monthlyDisplayPrice }),
    price: plan.displayPrice,
    badge: plan.freeTrial ? formatTrial(plan.freeTrial, t) : undefined,
  };
}

export function formatRenewalTerms(plan: PlanOffer, t: TFunction): string {
  const price = t(`purchases.paywall.price.${plan.period}`, { price: plan.displayPrice });
  return plan.freeTrial
    ? t('purchases.paywall.renewalAfterTrial', { price, trial: formatTrial(plan.freeTrial, t) })
    : t('purchases.paywall.renewal', { price });
}
