import type { ReactElement } from 'react';

import { findCreditPack, findProPlan } from '../../src/models/Product';
import { DAY_MS, MINUTE_MS } from '../../src/models/Time';
import { PURCHASE_OUTCOMES } from '../fakeBilling';
import { PanelButton } from './PanelButton';
import type { PanelProps } from './PanelProps';
import { PanelSection } from './PanelSection';
import { PanelSelect } from './PanelSelect';
import { PanelToggle } from './PanelToggle';

const EXPIRY_OFFSETS = [
  { label: 'Expire Pro now', offsetMs: 0 },
  { label: 'Expire Pro in 1 minute', offsetMs: MINUTE_MS },
  { label: 'Expire Pro in 30 days', offsetMs: 30 * DAY_MS },
];

export function BillingControls({ dependencies: { billing, clock } }: PanelProps): ReactElement {
  const state = billing.state.getValue();
  const paidTransactions = state.transactions.filter(({ revokedAt }) => revokedAt === null);
  const subscription = paidTransactions.filter(({ productId }) => findProPlan(productId)).at(-1);
  const pack = paidTransactions.filter(({ productId }) => findCreditPack(productId)).at(-1);
  const hasPendingPurchase = state.pendingProductIds.length > 0;

  return (
    <PanelSection title="App Store">
      <PanelSelect
        label="Purchase outcome"
        value={state.purchaseOutcome}
        options={PURCHASE_OUTCOMES}
        onChange={(purchaseOutcome) => billing.setBehavior({ purchaseOutcome })}
      />
      <PanelToggle
        label="Store reachable"
        value={state.isReachable}
        onChange={(isReachable) => billing.setBehavior({ isReachable })}
      />
      <PanelToggle
        label="Store replies after 3 s"
        value={state.isSlow}
        onChange={(isSlow) => billing.setBehavior({ isSlow })}
      />
      <PanelButton
        label="Approve Ask to Buy"
        disabled={!hasPendingPurchase}
        onClick={billing.approvePendingPurchases}
      />
      <PanelButton
        label="Decline Ask to Buy"
        disabled={!hasPendingPurchase}
        onClick={billing.declinePendingPurchases}
      />
      <PanelButton
        label="Refund last credit pack"
        disabled={!pack}
        onClick={() => pack && billing.refundTransaction(pack.id)}
      />
      <PanelButton
        label="Refund Pro"
        disabled={!subscription}
        onClick={() => subscription && billing.refundTransaction(subscription.id)}
      />
      {EXPIRY_OFFSETS.map(({ label, offsetMs }) => (
        <PanelButton
          key={label}
          label={label}
          disabled={!subscription}
          onClick={() => billing.setExpiry(clock.getDeviceTime() + offsetMs)}
        />
      ))}
    </PanelSection>
  );
}
