import { need, sum, type ModelOrder } from './modelOrder';

export class ModelShop {
  products = [];
  coupons = [];
  giftCards = [];
  customers = [];
  orders: ModelOrder[] = [];
  bookings = [];
  /** Online orders whose checkout has had no outcome, and card payments at the till that have no sale yet. */
  openCheckouts: ModelOrder[] = [];
  tillPayments = [];
  salesByDay = new Map<string, number>();
  calendar: Intl.DateTimeFormat;
  id: string;
  path: string;
  serviceId: string;

  constructor(
    readonly seller,
    readonly clock: { now: number },
    timeZone: string
  ) {
    this.calendar = new Intl.DateTimeFormat('sv-SE', { timeZone });
  }

  day = (at = this.clock.now) => this.calendar.format(at);

  countSale(amount: number, at?: number) {
    this.salesByDay.set(this.day(at), (this.salesByDay.get(this.day(at)) ?? 0) + amount);
  }

  needStock(lines) {
    for (const { product } of lines) {
      need(sum(lines.filter(line => line.product === product).map(line => line.qty)) <= product.stock, 'short_stock');
    }
  }

  /** Refuses what a connected order may not have. */
  needValid({ lines, subtotal, coupon, giftCard }) {
    need(!lines.some(line => line.product.isDeleted), 'not_found');
    if (coupon) {
      need(this.day() >= coupon.startsAt, 'coupon_not_started');
      need(this.day() <= coupon.endsAt, 'coupon_expired');
      need(coupon.used < coupon.maxUses, 'coupon_used_up');
      need(subtotal >= coupon.minSubtotal, 'coupon_minimum');
    }
    if (giftCard) need(!giftCard.isVoid && giftCard.balance > 0, 'gift_card_unusable');
  }
}

export function priced({ wanted, customer, coupon, giftCard }, giftBalance = giftCard?.balance ?? 0) {
  const lines = wanted.map(line => ({
    ...line,
    unitPrice: (customer?.isBusiness ? line.product.wholesalePrice : null) ?? line.product.price,
  }));
  const subtotal = sum(lines.map(line => line.unitPrice * line.qty));
  const byPercent = () => Number((BigInt(subtotal) * BigInt(coupon.value)) / 100n);
  const discount = !coupon ? 0 : coupon.type === 'percent' ? byPercent() : Math.min(coupon.value, subtotal);
  return { lines, customer, coupon, giftCard, subtotal, discount, giftCardApplied: Math.min(giftBalance, subtotal - discount) };
}
