import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { SaleBody } from '@storefront/core/contract/pos';
import { percentBehind } from '@storefront/core/rules/money/pricing';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { catalogFlags, closeSale, couponFlags, receiptFlags, type SaleFacts } from '@storefront/core/rules/till/sale';
import { tieBookingToOrder } from '../bookings/actions';
import { findCoupon } from '../coupons/queries';
import { loadGiftCard } from '../giftCards/queries';
import { saveOrder } from '../orders/saveOrder';
import { stockFor } from '../products/queries';
import { putBackCounted } from '../products/stockLedger';
import { storeZone } from '../stores/queries';
import type { StoreTx } from '../../store/storeWriter';
import { checkedCart, listSale, receiptCart, type OfflineSale, type SaleCart } from './saleCart';

type Settlement = Pick<SaleFacts, 'soldAt' | 'tender'> &
  Pick<ShopOrder, 'paymentMethod'> &
  Partial<Pick<ShopOrder, 'paymentRef' | 'attention'>>;

/** Saves a sale that nothing can refuse any more. What no longer holds is flagged on its order. */
export async function saveSale(tx: StoreTx, { bookingId, ...cart }: SaleCart, settlement: Settlement): Promise<ShopOrder> {
  const { soldAt, tender, attention = [], ...payment } = settlement;
  const coupon = cart.couponCode ? await findCoupon(tx, cart.couponCode) : undefined;
  const card = cart.giftCardId ? await loadGiftCard(tx, cart.giftCardId) : undefined;
  const draft = {
    ...cart,
    ...payment,
    couponPercent: cart.couponPercent ?? percentBehind(cart, coupon),
    storeId: tx.storeId,
    number: ++tx.counters.lastNumber,
    attention: [...attention, ...couponFlags(cart, coupon, storeDay(soldAt, await storeZone(tx)))],
  };
  const facts = { soldAt, tender, stock: await stockFor(tx, cart.lines), giftBalance: card?.status === 'active' ? card.balance : 0 };
  const order = await saveOrder(tx, null, closeSale(draft, facts, tx));
  if (bookingId) await tieBookingToOrder(tx, bookingId, order.id);
  return order;
}

/** A sale that has already happened, at its receipt's amounts. */
export async function recordReceipt(tx: StoreTx, body: OfflineSale, paid: Omit<Settlement, 'soldAt'>): Promise<ShopOrder> {
  const sale = await listSale(tx, body, true);
  // A phone whose clock runs ahead would otherwise book the sale on a day that has not come.
  const soldAt = body.offline.soldAt < tx.now ? body.offline.soldAt : tx.now;
  const isCustomerLost = Boolean(body.customerId) && !sale.names.customerId;
  const attention = [...(paid.attention ?? []), ...catalogFlags(sale.lines), ...receiptFlags({ isCustomerLost, soldAt }, tx.now)];
  await putBackCounted(tx, sale.lines, soldAt);
  return saveSale(tx, await receiptCart(tx, sale, body), { ...paid, soldAt, attention });
}

/** A sale for cash or a gift card. */
export async function recordSale(tx: StoreTx, body: SaleBody): Promise<ShopOrder> {
  const { offline, paymentMethod } = body;
  const paid = { paymentMethod, tender: paymentMethod === 'cash' ? 'cash' : null } as const;
  if (offline) return recordReceipt(tx, { ...body, offline }, paid);
  return saveSale(tx, await checkedCart(tx, body), { ...paid, soldAt: tx.now });
}
