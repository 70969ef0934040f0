import type { TFunction } from 'i18next';

import type { FormattedOffer, PackOffer } from './offers';

const MINUS_SIGN = '−';

export function formatBalance(balance: number): string {
  return String(balance).replace('-', MINUS_SIGN);
}

export function formatDelta(delta: number): string {
  return delta > 0 ? `+${delta}` : formatBalance(delta);
}

/** With a negative `balance`, the detail discloses how much of the pack remains. */
export function formatPackOffer(pack: PackOffer, balance: number, t: TFunction): FormattedOffer {
  const count = pack.creditCount;
  return {
    id: pack.id,
    title: t('purchases.credits.pack', { count }),
    detail:
      balance < 0
        ? t('purchases.credits.resultingBalance', { balance: formatBalance(balance + count) })
        : t('purchases.credits.packDetail', { count }),
    price: pack.displayPrice,
  };
}

export function formatBuyLabel(pack: PackOffer | undefined, t: TFunction): string {
  return pack
    ? t('purchases.credits.buy', { count: pack.creditCount, price: pack.displayPrice })
    : t('purchases.credits.choosePack');
}
