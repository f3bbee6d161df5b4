import { need, sum } from './basics';
import { ModelBooks } from './books';
import { fullPrice, isGoods } from './lines';
import type { ModelOrder } from './order';
import { NO_TERMS } from './terms';

export const priceFor = (customer, product) => (customer?.isBusiness ? product.wholesalePrice : null) ?? product.price;

/** The record that stayed, for one that was merged. */
export const recordOf = customer => (customer?.mergedInto ? recordOf(customer.mergedInto) : customer);

export class ModelShop {
  products = [];
  coupons = [];
  runs = [];
  giftCards = [];
  /** Merged records too. */
  customers = [];
  orders: ModelOrder[] = [];
  bookings = [];
  invoices = [];
  /** Online orders whose checkout has had no outcome, and card payments at the till that have no sale yet. */
  openCheckouts: ModelOrder[] = [];
  tillPayments = [];
  books = new ModelBooks(this);
  tax = { mode: 'none', rates: [] };
  ordering = NO_TERMS;
  closedDays: string[] = [];
  pausedUntil = 0;
  wallClock: Intl.DateTimeFormat;
  id: string;
  path: string;
  service;

  constructor(
    readonly seller,
    readonly clock: { now: number },
    /** Counts that a case came up. */
    readonly count: (outcome: string) => void
  ) {}

  moveTo(timeZone: string) {
    this.wallClock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  }

  localTime = (at: number) => this.wallClock.format(at);
  day = (at = this.clock.now) => this.localTime(at).slice(0, 10);

  /** Gives items today's percents, for an order in `mode`. */
  withPercents(items, mode: string, customer) {
    const { rates } = this.tax;
    const paysNone = mode === 'none' || (mode === 'added' && customer?.taxExempt);
    return items.map(item => {
      const rate = rates.find(({ id }) => id === (item.product ?? item).taxRateId) ?? rates[0];
      return { ...item, taxPercent: paysNone ? 0 : (rate?.percent ?? 0) };
    });
  }

  /** The rates that something names, with null for the first. */
  ratesInUse() {
    const named = [this.service, ...this.products.filter(product => !product.isDeleted)].map(item => item.taxRateId);
    const { deliveryFee, deliveryTaxRateId } = this.ordering;
    return deliveryFee > 0 || deliveryTaxRateId ? [...named, deliveryTaxRateId] : named;
  }

  needStock(lines, comingBack = _product => 0) {
    for (const { product } of lines.filter(line => line.product && !line.product.madeToOrder)) {
      need(sum(lines.filter(line => line.product === product).map(line => line.qty)) <= product.stock + comingBack(product), 'short_stock');
    }
  }

  /** Refuses what a connected order may not have. */
  needValid({ lines, coupon, giftCard }) {
    need(!lines.some(line => line.product?.isDeleted), 'not_found');
    if (coupon) {
      need(this.day() >= coupon.startsAt, 'coupon_not_started');
      need(this.day() <= coupon.endsAt, 'coupon_expired');
      need(coupon.used < coupon.maxUses, 'coupon_used_up');
      need(fullPrice(lines.filter(isGoods)) >= coupon.minSubtotal, 'coupon_minimum');
    }
    if (giftCard) need(!giftCard.isVoid && giftCard.balance > 0, 'gift_card_unusable');
  }
}
