import type { NodeDevice } from '../../dev/node/createNodeDevice';
import { CREDIT_PACKS, PRO_PLANS } from '../../src/models/Product';

export const [{ productId: PRO_YEARLY }, { productId: PRO_MONTHLY }] = PRO_PLANS;
export const [{ productId: ONE_CREDIT }, { productId: FIVE_CREDITS }] = CREDIT_PACKS;

export function getStoreTransactions({ billing }: NodeDevice) {
  return billing.state.getValue().transactions;
}

export function getLastTransaction(device: NodeDevice) {
  return getStoreTransactions(device).at(-1)!;
}
