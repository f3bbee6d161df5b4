import { sql } from 'kysely';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { StockMove } from '@storefront/core/contract/products';
import { holdsCouponUse, keptIn, keptTotal, salesValue } from '@storefront/core/rules/orders/orderFacts';
import { MINUTE } from '../../../time';
import { countCouponUse } from '../../coupons/actions';
import { addToTotalSpent } from '../../customers/actions';
import { moveGiftValue } from '../../giftCards/actions';
import { moveStock, type StockChange } from '../../products/stockLedger';
import type { StoreTx } from '../../../store/storeWriter';

/** Keeps something outside an order in step with it. `before` is null for a new order. */
export type OrderEffect = (tx: StoreTx, before: ShopOrder | null, after: ShopOrder) => Promise<void>;

const QUARTER_HOUR = 15 * MINUTE;

export const quarterHourOf = (instant: string): number => Math.floor(Date.parse(instant) / QUARTER_HOUR) * QUARTER_HOUR;

const growth = (before: ShopOrder | null, after: ShopOrder, measure: (order: ShopOrder) => number): number =>
  measure(after) - (before ? measure(before) : 0);

function stockCause(before: ShopOrder | null, after: ShopOrder): StockMove['cause'] {
  if (!before) return 'sale';
  if (before.status === 'new') return 'accept';
  return after.status === 'cancelled' ? 'cancel' : 'refund';
}

const followStock: OrderEffect = (tx, before, after) => {
  const changes = new Map<string, StockChange>();
  after.lines.forEach(({ productId, takenQty, restockedQty, writtenOffQty }, index) => {
    const earlier = before?.lines[index] ?? { takenQty: 0, restockedQty: 0, writtenOffQty: 0 };
    const change = restockedQty - earlier.restockedQty - (takenQty - earlier.takenQty);
    const writtenOff = writtenOffQty - earlier.writtenOffQty;
    if (!productId || (change === 0 && writtenOff === 0)) return;
    const sum = changes.get(productId) ?? { productId, orderId: after.id, cause: stockCause(before, after), change: 0, writtenOff: 0 };
    changes.set(productId, { ...sum, change: sum.change + change, writtenOff: sum.writtenOff + writtenOff });
  });
  return moveStock(tx, [...changes.values()]);
};

export const giftValueReturned = (before: ShopOrder | null, after: ShopOrder): number =>
  -growth(before, after, order => keptIn(order, 'giftCard'));

const followGiftCard: OrderEffect = async (tx, before, after) => {
  const change = giftValueReturned(before, after);
  if (after.giftCardId && change !== 0) await moveGiftValue(tx, after.giftCardId, change, after.id);
};

const followCoupon: OrderEffect = async (tx, before, after) => {
  const change = growth(before, after, order => Number(holdsCouponUse(order)));
  if (after.couponId && change !== 0) await countCouponUse(tx, after.couponId, change);
};

const followTotalSpent: OrderEffect = async (tx, before, after) => {
  for (const customerId of new Set([before?.customerId, after.customerId])) {
    const change = growth(before, after, order => (order.customerId === customerId && !order.unseen ? keptTotal(order) : 0));
    if (customerId && change !== 0) await addToTotalSpent(tx, customerId, change);
  }
};

const followSales: OrderEffect = async (tx, before, after) => {
  const amount = growth(before, after, salesValue);
  if (amount === 0 || !after.fulfilledAt) return;
  // A sale counts when it was made, which for an offline one is earlier than now. A refund counts now.
  const startMs = quarterHourOf(before?.fulfilledAt ? tx.now : after.fulfilledAt);
  await tx.db
    .insertInto('salesByQuarterHour')
    .values({ storeId: tx.storeId, startMs, amount })
    .onConflict(clash => clash.columns(['storeId', 'startMs']).doUpdateSet({ amount: sql`"salesByQuarterHour".amount + excluded.amount` }))
    .execute();
};

export const LEDGER_EFFECTS = [followStock, followGiftCard, followCoupon, followTotalSpent, followSales];
