import type { ShopOrder, TimelineEntry } from '@storefront/core/contract/orderRecord';
import type { StockMove } from '@storefront/core/contract/products';
import { unitsPromised } from '@storefront/core/rules/orders/laterDay';
import { moneyMovesOf } from '@storefront/core/rules/orders/moneyMoves';
import { hasReachedSeller, holdsCouponUse, owedOn } from '@storefront/core/rules/orders/orderFacts';
import { keptIn, keptTotal } from '@storefront/core/rules/orders/orderMoney';
import { unitsOnHold } from '@storefront/core/rules/till/stockCounts';
import { bookChange } from '../../books/ledger';
import { countCouponUse } from '../../coupons/actions';
import { addToTotalSpent } from '../../customers/actions';
import { moveGiftValue } from '../../giftCards/actions';
import { moveStock, type StockChange } from '../../products/stockLedger';
import type { StoreTx } from '../../../store/storeWriter';

/** Keeps something outside an order in step with it. `before` is null for a new order. */
export type OrderEffect = (tx: StoreTx, before: ShopOrder | null, after: ShopOrder) => Promise<void>;

const growth = (before: ShopOrder | null, after: ShopOrder, measure: (order: ShopOrder) => number): number =>
  measure(after) - (before ? measure(before) : 0);

const STOCK_CAUSES: Partial<Record<TimelineEntry['type'], StockMove['cause']>> = {
  sold: 'sale',
  accepted: 'accept',
  stock_missing: 'count',
  fulfilled: 'handover',
  edited: 'edit',
  undone: 'undo',
  cancelled: 'cancel',
};

/** By product, how a count of an order's units has changed. */
function unitGrowth(before: ShopOrder | null, after: ShopOrder, unitsOf: typeof unitsOnHold): Map<string, number> {
  const changes = unitsOf(after);
  for (const [id, units] of unitsOf(before)) changes.set(id, (changes.get(id) ?? 0) - units);
  return new Map([...changes].filter(([, change]) => change !== 0));
}

const followStock: OrderEffect = (tx, before, after) => {
  const cause = STOCK_CAUSES[after.timeline.at(-1)?.type ?? 'refunded'] ?? 'refund';
  const linesBefore = new Map(before?.lines.map(line => [line.id, line]));
  const changes = new Map<string, StockChange>();
  after.lines.forEach(({ id, productId, takenQty, restockedQty, writtenOffQty }) => {
    const earlier = linesBefore.get(id) ?? { takenQty: 0, restockedQty: 0, writtenOffQty: 0 };
    const change = restockedQty - earlier.restockedQty - (takenQty - earlier.takenQty);
    const writtenOff = writtenOffQty - earlier.writtenOffQty;
    if (!productId || (change === 0 && writtenOff === 0)) return;
    const sum = changes.get(productId) ?? { productId, orderId: after.id, cause, change: 0, writtenOff: 0 };
    changes.set(productId, { ...sum, change: sum.change + change, writtenOff: sum.writtenOff + writtenOff });
  });
  const moves = [...changes.values()].filter(({ change, writtenOff }) => change !== 0 || writtenOff !== 0);
  return moveStock(tx, moves, unitGrowth(before, after, unitsOnHold), unitGrowth(before, after, unitsPromised));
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
    const change = growth(before, after, order => (order.customerId === customerId && hasReachedSeller(order) ? keptTotal(order) : 0));
    if (customerId && change !== 0) await addToTotalSpent(tx, customerId, change);
  }
};

/** What a customer owes is read from their orders, so a change needs only an event. */
const announceDebt: OrderEffect = async (tx, before, after) => {
  if (after.customerId && growth(before, after, owedOn) !== 0) tx.emit({ type: 'customer.changed', recordId: after.customerId });
};

const followMoney: OrderEffect = (tx, before, after) =>
  bookChange(tx, { orderNumber: after.number }, before ? moneyMovesOf(before) : [], moneyMovesOf(after));

export const LEDGER_EFFECTS = [followStock, followMoney, followGiftCard, followCoupon, followTotalSpent, announceDebt];
