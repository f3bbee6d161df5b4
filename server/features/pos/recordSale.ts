import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { SaleBody } from '@storefront/core/contract/pos';
import type { ShopStore } from '@storefront/core/contract/stores';
import { percentBehind } from '@storefront/core/rules/money/pricing';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { catalogFlags, closeSale, couponFlags, receiptFlags, type SaleFacts } from '@storefront/core/rules/till/sale';
import { tieBookingToOrder } from '../bookings/actions';
import { findCoupon } from '../coupons/queries';
import { loadGiftCard } from '../giftCards/queries';
import { saveOrder } from '../orders/saveOrder';
import { stockFor } from '../products/queries';
import { putBackCounted } from '../products/stockLedger';
import { loadStore } from '../stores/queries';
import type { StoreTx } from '../../store/storeWriter';
import { checkedCart, listSale, receiptCart, type SaleCart } from './saleCart';

type Settlement = Pick<SaleFacts, 'soldAt' | 'tender'> &
  Pick<ShopOrder, 'paymentMethod'> &
  Partial<Pick<ShopOrder, 'paymentRef' | 'attention'>>;

/** Saves a sale that nothing can refuse any more. What no longer holds is flagged on its order. */
export async function saveSale(
  tx: StoreTx,
  store: ShopStore,
  { bookingId, ...cart }: SaleCart,
  settlement: Settlement
): Promise<ShopOrder> {
  const { soldAt, tender, attention = [], ...payment } = settlement;
  const coupon = cart.couponCode ? await findCoupon(tx, cart.couponCode) : undefined;
  const card = cart.giftCardId ? await loadGiftCard(tx, cart.giftCardId) : undefined;
  const draft = {
    ...cart,
    ...payment,
    couponPercent: cart.couponPercent ?? percentBehind(cart, coupon),
    storeId: store.id,
    number: ++tx.counters.lastNumber,
    attention: [...attention, ...couponFlags(cart, coupon, storeDay(soldAt, store.timeZone))],
  };
  const facts = { soldAt, tender, stock: await stockFor(tx, cart.lines), giftBalance: card?.status === 'active' ? card.balance : 0 };
  const order = await saveOrder(tx, null, closeSale(draft, facts, tx));
  if (bookingId) await tieBookingToOrder(tx, bookingId, order.id);
  return order;
}

/** A sale that has already happened, at its receipt's amounts. */
export async function recordReceipt(
  tx: StoreTx,
  body: SaleBody,
  offline: NonNullable<SaleBody['offline']>,
  paid: Omit<Settlement, 'soldAt'>
): Promise<ShopOrder> {
  const store = await loadStore(tx);
  const sale = await listSale(tx, store, body, true);
  // A phone whose clock runs ahead would otherwise book the sale on a day that has not come.
  const soldAt = offline.soldAt < tx.now ? offline.soldAt : tx.now;
  const isCustomerLost = Boolean(body.customerId) && !sale.names.customerId;
  const attention = [...(paid.attention ?? []), ...catalogFlags(sale.lines), ...receiptFlags({ isCustomerLost, soldAt }, tx.now)];
  await putBackCounted(tx, sale.lines, soldAt);
  return saveSale(tx, store, await receiptCart(tx, sale, body, offline), { ...paid, soldAt, attention });
}

/** A sale for cash or a gift card. */
export async function recordSale(tx: StoreTx, body: SaleBody): Promise<ShopOrder> {
  const { offline, paymentMethod } = body;
  const paid = { paymentMethod, tender: paymentMethod === 'cash' ? 'cash' : null } as const;
  if (offline) return recordReceipt(tx, body, offline, paid);
  const store = await loadStore(tx);
  return saveSale(tx, store, await checkedCart(tx, store, await listSale(tx, store, body), body), { ...paid, soldAt: tx.now });
}
