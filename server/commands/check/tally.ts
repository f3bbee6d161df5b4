import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { unitsPromised } from '@storefront/core/rules/orders/laterDay';
import { hasReachedSeller, holdsCouponUse } from '@storefront/core/rules/orders/orderFacts';
import { keptIn, keptTotal } from '@storefront/core/rules/orders/orderMoney';
import { unitsOnHold } from '@storefront/core/rules/till/stockCounts';

/** Sums by key. A key that was never added to is 0. */
export class Tally extends Map<string, number> {
  of(key: string): number {
    return this.get(key) ?? 0;
  }

  add(key: string | null, amount: number): void {
    if (key !== null) this.set(key, this.of(key) + amount);
  }
}

/** What the orders say that the other tables should hold. */
export class OrderTotals {
  stockTaken = new Tally();
  stockHeld = new Tally();
  stockPromised = new Tally();
  giftValueKept = new Tally();
  couponUses = new Tally();
  onlineCouponUses = new Tally();
  /** By payment. */
  paidByCard = new Tally();
  spent = new Tally();
  /** By store and name of the counter. */
  counts = new Tally();

  add(order: ShopOrder): void {
    for (const line of order.lines) this.stockTaken.add(line.productId, line.takenQty - line.restockedQty);
    for (const [productId, units] of unitsOnHold(order)) this.stockHeld.add(productId, units);
    for (const [productId, units] of unitsPromised(order)) this.stockPromised.add(productId, units);
    this.giftValueKept.add(order.giftCardId, keptIn(order, 'giftCard'));
    this.couponUses.add(order.couponId, Number(holdsCouponUse(order)));
    if (order.channel === 'online') this.onlineCouponUses.add(order.couponId, Number(holdsCouponUse(order)));
    this.paidByCard.add(order.paymentRef, order.paid.gateway);
    if (hasReachedSeller(order)) this.spent.add(order.customerId, keptTotal(order));
  }
}
