import { need, sum, type ModelOrder } from './modelOrder';

export class ModelShop {
  products = [];
  coupons = [];
  runs = [];
  giftCards = [];
  customers = [];
  orders: ModelOrder[] = [];
  bookings = [];
  /** Online orders whose checkout has had no outcome, and card payments at the till that have no sale yet. */
  openCheckouts: ModelOrder[] = [];
  tillPayments = [];
  /** The dated takings of gift cards that were sold. */
  books = [];
  nextTurn = 0;
  pausedUntil = 0;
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

  /** Each day's figures, such as `sales` and `received cash`. */
  takingsByDay() {
    const days = new Map<string, Record<string, number>>([[this.day(), {}]]);
    for (const { day, name, amount } of [...this.books, ...this.orders.flatMap(order => order.entries())]) {
      days.set(day, { ...days.get(day), [name]: (days.get(day)?.[name] ?? 0) + amount });
    }
    return days;
  }

  needStock(lines, comingBack = _product => 0) {
    for (const { product } of lines.filter(line => line.product && !line.product.madeToOrder)) {
      need(sum(lines.filter(line => line.product === product).map(line => line.qty)) <= product.stock + comingBack(product), 'short_stock');
    }
  }

  /** Refuses what a connected order may not have. */
  needValid({ lines, subtotal, coupon, giftCard }, needValidTime = () => {}) {
    need(!lines.some(line => line.product.isDeleted), 'not_found');
    needValidTime();
    if (coupon) {
      need(this.day() >= coupon.startsAt, 'coupon_not_started');
      need(this.day() <= coupon.endsAt, 'coupon_expired');
      need(coupon.used < coupon.maxUses, 'coupon_used_up');
      need(subtotal >= coupon.minSubtotal, 'coupon_minimum');
    }
    if (giftCard) need(!giftCard.isVoid && giftCard.balance > 0, 'gift_card_unusable');
  }
}

export const priceFor = (customer, product) => (customer?.isBusiness ? product.wholesalePrice : null) ?? product.price;

export function priced({ wanted, customer, coupon, giftCard }, giftBalance = giftCard?.balance ?? 0) {
  const lines = wanted.map(line => ({ ...line, unitPrice: priceFor(customer, line.product) }));
  const subtotal = sum(lines.map(line => line.unitPrice * line.qty));
  const byPercent = () => Number((BigInt(subtotal) * BigInt(coupon.value)) / 100n);
  const discount = !coupon ? 0 : coupon.type === 'percent' ? byPercent() : Math.min(coupon.value, subtotal);
  return { lines, customer, coupon, giftCard, subtotal, discount, giftCardApplied: Math.min(giftBalance, subtotal - discount) };
}
