// The model is a second, naive reading of the rules. It imports nothing from the product, so that they cannot share a mistake.

export class Refused extends Error {}

export function need(condition: unknown, code: string) {
  if (!condition) throw new Refused(code);
}

export const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

const isGoods = line => Boolean(line.product);

/** What each unit is worth after the discount, line by line. */
function unitWorths(lines, discount: number): number[][] {
  const totals = lines.map(line => BigInt(line.unitPrice * line.qty));
  const weights = totals.map((total, index) => (isGoods(lines[index]) ? total : 0n));
  const subtotal = weights.reduce((a, b) => a + b, 0n) || 1n;
  const shares = weights.map(total => (BigInt(discount) * total) / subtotal);
  const remainders = weights.map(total => (BigInt(discount) * total) % subtotal);
  for (let left = discount - sum(shares.map(Number)); left > 0; left--) {
    const largest = remainders.findIndex(remainder => remainders.every(other => other <= remainder));
    shares[largest]++;
    remainders[largest] = -1n;
  }
  return lines.map(({ qty }, index) => {
    const upTo = (units: number) => Number(((totals[index] - shares[index]) * BigInt(units)) / BigInt(qty));
    return Array.from({ length: qty }, (_, unit) => upTo(unit + 1) - upTo(unit));
  });
}

const OPEN = ['new', 'accepted', 'ready', 'out_for_delivery'];

const PURSES = ['cash', 'terminal', 'transfer', 'gateway', 'giftCard'];
const TENDER_OF = { terminal: 'card', gateway: 'card' };

const fullPrice = lines => sum(lines.map(line => line.unitPrice * line.qty));
const linesOf = (drafts, discount: number) => unitWorths(drafts, discount).map((units, index) => ({ ...drafts[index], units, held: 0 }));

/** An order is a list of units, each with its worth, what is due, and the sums that it took, each with what is left of it. */
export class ModelOrder {
  status = 'new';
  fulfilment = 'pickup';
  isSeen = true;
  wasSold = false;
  closedWithDue = false;
  /** What the gateway should have sent back. */
  returnedToCard = 0;
  /** In the order in which they joined their purse. */
  sums = [];
  refunds = [];
  /** Its dated sales and returns. */
  books = [];
  /** The steps that stand, each with how to take it back if it can be. */
  steps: { undo?: () => void }[] = [];
  subtotal: number;
  discount: number;
  due: number;
  lines;
  /** The last reply, which gives the ids. */
  shown;
  buyer;
  wantedAt: number | undefined;
  readyBy: number | undefined;
  delivery;
  pastDelivery;
  /** A driver handed it over after their delivery had ended. */
  isWithBuyer = false;
  checkoutUrl: string;

  constructor(
    readonly shop,
    readonly cart,
    readonly placedAt: number = shop.clock.now
  ) {
    this.lines = linesOf(cart.lines, cart.discount);
    [this.subtotal, this.discount, this.due] = [cart.subtotal, cart.discount, cart.subtotal - cart.discount];
    const gift = Math.min(cart.giftCardApplied, cart.giftCard?.isVoid ? 0 : (cart.giftCard?.balance ?? 0));
    this.take('giftCard', gift, placedAt);
    if (cart.giftCard) cart.giftCard.balance -= gift;
    if (cart.coupon) cart.coupon.used++;
    shop.orders.push(this);
  }

  isIn = (...statuses: string[]) => statuses.includes(this.status);
  isOpen = () => this.isIn(...OPEN);
  isClosed = () => !this.isIn(...OPEN, 'fulfilled');
  isUndelivered = () => this.isOpen() && this.fulfilment === 'delivery';
  kept = () => sum(this.sums.map(taken => taken.left));
  value = () => this.due + this.kept();
  dueAt = () => this.readyBy ?? this.wantedAt ?? this.placedAt;
  payments = () => this.sums.filter(taken => taken.purse !== 'giftCard').sort((a, b) => a.turn - b.turn);
  everything = (restock = true) => this.lines.map(line => ({ line, qty: line.units.length, restock }));
  leftAfter = (picks, line) => line.units.length - sum(picks.filter(pick => pick.line === line).map(pick => pick.qty));

  book(name: string, amount: number, at = this.shop.clock.now) {
    const entry = { name, amount, day: this.shop.day(at) };
    this.books.push(entry);
    return entry;
  }

  /** All that it puts in the shop's takings. */
  entries() {
    const received = this.sums.map(({ purse, amount, day }) => ({ name: `received ${TENDER_OF[purse] ?? purse}`, amount, day }));
    return this.isSeen ? [...this.books, ...received] : [];
  }

  take(purse: string, amount: number, at = this.shop.clock.now) {
    if (amount === 0) return undefined;
    const taken = { purse, amount, left: amount, at, day: this.shop.day(at), turn: this.shop.nextTurn++ };
    this.sums.push(taken);
    this.due -= amount;
    return taken;
  }

  pay(method: string, amount = this.due) {
    return this.take(method === 'card' ? 'terminal' : method, amount);
  }

  forget(taken) {
    if (!this.sums.includes(taken)) return;
    this.sums = this.sums.filter(other => other !== taken);
    this.due += taken.amount;
  }

  correct(taken, method: string) {
    need((!this.isClosed() || method !== 'none') && taken.purse !== 'gateway' && taken.left === taken.amount, 'wrong_status');
    const purse = method === 'card' ? 'terminal' : method;
    if (method === 'none') this.forget(taken);
    else if (purse !== taken.purse) this.sums = [...this.sums.filter(other => other !== taken), Object.assign(taken, { purse })];
  }

  takeStock(lines = this.lines) {
    for (const line of lines.filter(({ product }) => product && !product.madeToOrder)) {
      line.held = Math.min(line.units.length, line.product.stock);
      line.product.stock -= line.held;
    }
  }

  refundAmount(amount: number) {
    const fromDue = Math.min(amount, this.due);
    this.due -= fromDue;
    let rest = amount - fromDue;
    const to = Object.fromEntries(PURSES.map(purse => [purse, 0]));
    for (const taken of PURSES.flatMap(purse => this.sums.filter(other => other.purse === purse))) {
      const part = Math.min(rest, taken.left);
      taken.left -= part;
      to[taken.purse] += part;
      rest -= part;
    }
    for (const purse of PURSES) if (purse !== 'gateway') this.book(`returned ${TENDER_OF[purse] ?? purse}`, to[purse]);
    if (to.giftCard > 0) this.cart.giftCard.balance += to.giftCard;
    // The seller has to decide what becomes of value on a void card.
    if (to.giftCard > 0 && this.cart.giftCard.isVoid) this.isSeen = true;
    this.changeSale(-amount);
    const toPayment = amount - fromDue - to.giftCard;
    this.refunds.push({
      amount,
      fromDue,
      toPayment,
      toGiftCard: to.giftCard,
      card: to.gateway,
      status: to.gateway > 0 ? 'pending' : 'done',
    });
  }

  changeSale(amount: number) {
    if (!this.wasSold && !this.isClosed()) return;
    this.book('sales', amount);
    this.steps = [];
  }

  finishRefund(refund) {
    refund.status = 'done';
    this.book('returned card', refund.card);
  }

  giveBack(picks, keep = 0) {
    let worth = 0;
    for (const { line, qty, restock } of picks) {
      worth += sum(line.units.splice(0, qty));
      const returned = restock ? Math.min(qty, line.held) : 0;
      if (returned > 0) line.product.stock += returned;
      line.held = Math.min(line.held - returned, line.units.length);
    }
    this.refundAmount(Math.min(worth, this.value() - keep));
  }

  close(status: string, picks = this.everything(), keep = 0) {
    need(keep <= this.kept(), 'over_refund');
    this.closedWithDue = this.due > 0;
    this.giveBack(picks, keep);
    this.book('sales', keep);
    if (this.cart.coupon && !this.wasSold) this.cart.coupon.used--;
    if (this.isIn('out_for_delivery')) this.delivery.status = 'cancelled';
    this.status = status;
    this.steps = [];
  }

  takesAll(picks) {
    const left = this.lines.map(line => this.leftAfter(picks, line));
    need(Math.min(...left) >= 0, 'over_refund');
    return sum(left) === 0;
  }

  /** Until it is fulfilled, what is left must hold goods. */
  needSomethingLeft(added, removed) {
    const counts = line => this.isIn('fulfilled') || isGoods(line);
    const keepsSome = !this.takesAll(removed) && this.lines.some(line => counts(line) && this.leftAfter(removed, line) > 0);
    need(keepsSome || added.some(counts), 'nothing_left');
  }

  /** Adds lines and then removes units. Returns the new lines. */
  swap(added, removed) {
    const goods = this.lines.filter(isGoods);
    const leaving = line => line.units.length - this.leftAfter(removed, line);
    const out = sum(goods.map(line => line.unitPrice * leaving(line)));
    const worth = sum(goods.flatMap(line => line.units.slice(0, leaving(line))));
    const carried = sum(goods.flatMap(line => line.units.slice(leaving(line)).map(unit => line.unitPrice - unit)));
    const [full, goodsIn] = [fullPrice(added), fullPrice(added.filter(isGoods))];
    const { coupon } = this.cart;
    const offered =
      coupon?.type === 'percent'
        ? out - worth + Math.floor((coupon.value * (goodsIn - out)) / 100)
        : Math.min(this.cart.discount - carried, out - worth + Math.max(0, goodsIn - out));
    const discount = Math.max(0, Math.min(goodsIn, offered));
    const lines = linesOf(added, discount);
    this.lines.push(...lines);
    this.subtotal += full;
    this.discount += discount;
    this.due += full - discount;
    this.changeSale(full - discount);
    if (removed.length > 0) this.giveBack(removed);
    return lines;
  }

  edit(added, removed) {
    need(this.isIn('new', 'accepted', 'ready', 'fulfilled'), 'wrong_status');
    this.needSomethingLeft(added, removed);
    if (this.isIn('new')) return void this.swap(added, removed);
    this.shop.needStock(added, product => this.comingBack(removed, product));
    this.takeStock(this.swap(added, removed));
  }

  comingBack(picks, product) {
    let back = 0;
    for (const line of this.lines.filter(other => other.product === product)) {
      let [held, left] = [line.held, line.units.length];
      for (const { qty, restock } of picks.filter(pick => pick.line === line)) {
        const returned = restock ? Math.min(qty, held) : 0;
        [back, left, held] = [back + returned, left - qty, Math.min(held - returned, left - qty)];
      }
    }
    return back;
  }

  accept(added, removed) {
    need(this.isIn('new'), 'wrong_status');
    this.needSomethingLeft(added, removed);
    this.shop.needStock([...this.lines.map(line => ({ product: line.product, qty: this.leftAfter(removed, line) })), ...added]);
    this.swap(added, removed);
    this.takeStock();
    this.moveTo('accepted', () => {
      for (const line of this.lines.filter(({ held }) => held > 0)) [line.product.stock, line.held] = [line.product.stock + line.held, 0];
      Object.assign(this, { status: 'new', readyBy: undefined });
    });
  }

  markReady() {
    need(this.isIn('accepted') && this.fulfilment === 'pickup', 'wrong_status');
    this.moveTo('ready', () => (this.status = 'accepted'));
  }

  moveTo(status: string, undo?: () => void) {
    this.status = status;
    this.steps.push({ undo });
  }

  undo() {
    need(this.steps.at(-1)?.undo, 'wrong_status');
    this.steps.pop().undo();
  }

  refund(picks) {
    need(!this.isClosed(), 'wrong_status');
    if (!this.takesAll(picks)) {
      this.needSomethingLeft([], picks);
      return this.giveBack(picks);
    }
    need(this.due === 0 || this.isIn('fulfilled'), 'wrong_status');
    this.close('refunded', picks);
  }

  fulfil(collect?: string, at?: number) {
    const collected = collect && this.pay(collect);
    const wasDelivered = this.isIn('out_for_delivery');
    if (wasDelivered) this.delivery.status = 'delivered';
    if (wasDelivered) this.delivery.recordedByShop = collected;
    this.wasSold = true;
    const sale = this.book('sales', this.value(), at);
    this.moveTo('fulfilled', () => {
      if (!this.delivery?.payments.includes(collected)) this.forget(collected);
      this.books = this.books.filter(entry => entry !== sale);
      Object.assign(this, { status: 'ready', wasSold: false }, wasDelivered && { pastDelivery: this.delivery, delivery: undefined });
    });
  }

  expireBy(now: number) {
    if (!this.isSeen && this.isIn('new') && now >= this.placedAt + 30 * 60_000) this.close('cancelled');
  }

  payOnline() {
    if (this.isIn('new')) {
      this.take('gateway', this.due);
      this.isSeen = true;
      return;
    }
    const [refund] = this.refunds;
    this.due = refund.fromDue;
    this.take('gateway', this.due).left = 0;
    Object.assign(refund, { card: refund.fromDue, toPayment: refund.fromDue, fromDue: 0, status: 'pending' });
  }

  tab() {
    if (!this.isSeen) return null;
    if (this.wasSold) return 'done';
    return this.isIn('new') ? 'new' : this.isOpen() ? 'in_progress' : 'cancelled';
  }

  paymentStatus() {
    if (!this.isClosed()) return this.due > 0 ? 'unpaid' : 'paid';
    if (this.kept() > 0 || this.refunds.some(refund => refund.status !== 'done')) return 'paid';
    return this.closedWithDue && this.payments().length === 0 ? 'unpaid' : 'refunded';
  }

  /** The fields that the server's order must have. */
  expected() {
    const { subtotal, discount } = this;
    const { giftCardApplied } = this.cart;
    const iso = (at: number) => new Date(at).toISOString();
    return {
      ...{ subtotal, discount, giftCardApplied, total: subtotal - discount - giftCardApplied, dueAt: iso(this.dueAt()) },
      ...{ status: this.status, fulfilment: this.fulfilment, due: this.due, paymentStatus: this.paymentStatus() },
      delivery: this.delivery ? { status: this.delivery.status } : null,
      lines: this.lines.map(({ qty, unitPrice, units }) => ({ qty, unitPrice, refundedQty: qty - units.length })),
      payments: this.payments().map(({ purse, amount, at }) => ({ method: TENDER_OF[purse] ?? purse, amount, at: iso(at) })),
      refunds: this.refunds.map(({ card, hasMoved, ...refund }) => refund),
    };
  }
}
