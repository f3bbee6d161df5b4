import { allowed, iso, MINUTE, need, sum } from './basics';
import { addedLines, expectedLine, isGoods, totalsOf, withUnits } from './lines';
import { OrderMoney, tenderOf } from './orderMoney';
import { comingBack, removeUnits, returnStock, takeStock } from './stock';
import { takenByAmount, takenByUnits, taxRowsOf } from './tax';

/** An order's lines and steps. A pick is `{line, qty, restock}`. */
export class ModelOrder extends OrderMoney {
  fulfilment = 'pickup';
  closedWithDue = false;
  lines;
  customer;
  /** The last reply, which gives the ids. */
  shown;
  buyer;
  wantedAt: number | undefined;
  readyBy: number | undefined;
  /** The `readyBy` that was promised by itself, and not with a confirmation. */
  promised: number | undefined;
  isConfirmed = false;
  scheduled = false;
  parcels = [];
  delivery;
  pastDelivery;
  /** A driver handed it over after their delivery had ended. */
  isWithBuyer = false;
  /** A driver's report, while it is the last thing that happened to the order. */
  lastReport;
  hadReportUndone = false;
  checkoutUrl: string;

  constructor(
    shop,
    cart,
    readonly placedAt: number = shop.clock.now
  ) {
    super(shop, cart);
    this.lines = cart.lines.map(withUnits);
    this.customer = cart.customer;
    const gift = Math.min(cart.giftCardApplied, cart.giftCard?.isVoid ? 0 : (cart.giftCard?.balance ?? 0));
    this.take('giftCard', gift, placedAt);
    if (cart.giftCard) cart.giftCard.balance -= gift;
    if (cart.coupon) cart.coupon.used++;
    shop.orders.push(this);
  }

  isInShop = () => this.isIn('new', 'accepted', 'ready');
  canGoOut = () => this.isIn('accepted', 'ready') && this.fulfilment === 'delivery';
  dueAt = () => this.readyBy ?? this.wantedAt ?? this.placedAt;
  shouldWait = () => this.isConfirmed && this.isIn('new') && this.shop.day(this.dueAt()) > this.shop.day();
  everything = (restock = true) => this.lines.map(line => ({ line, qty: line.units.length, restock }));
  fees = () => this.everything().filter(({ line, qty }) => line.kind === 'delivery' && qty > 0);
  leftAfter = (picks, line) => line.units.length - sum(picks.filter(pick => pick.line === line).map(pick => pick.qty));

  /** Follows every change. */
  changed() {
    this.scheduled = this.shouldWait();
    this.lastReport = undefined;
  }

  giveBack(picks, via?: string) {
    this.lowerValue(takenByUnits(this.left, taxRowsOf(this.cart.taxMode, removeUnits(picks))), via);
  }

  close(status: string, { picks = this.everything(), keep = 0, via = undefined } = {}) {
    need(keep <= this.kept(), 'over_refund');
    this.closedWithDue = this.due > 0;
    removeUnits(picks);
    this.lowerValue(takenByAmount(this.left, this.value() - keep), via);
    this.bookSale();
    if (this.cart.coupon && this.soldAt === undefined) this.cart.coupon.used--;
    if (this.isIn('out_for_delivery')) this.delivery.status = 'cancelled';
    Object.assign(this, { status, steps: [] });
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

  refund(picks, via?: string) {
    allowed(!this.isClosed());
    if (!this.takesAll(picks)) {
      this.needSomethingLeft([], picks);
      return this.giveBack(picks, via);
    }
    allowed(this.due === 0 || this.isIn('fulfilled'));
    this.close('refunded', { picks, via });
  }

  /** Adds lines and then removes units. Returns the new lines. */
  swap(added, removed, via?: string) {
    const { taxMode } = this.cart;
    const going = line => line.units.length - this.leftAfter(removed, line);
    const leaving = this.lines.map(line => line.units.slice(0, going(line)));
    const staying = this.lines.flatMap(line => line.units.slice(going(line)));
    const lines = addedLines(this.cart, this.shop.withPercents(added, taxMode, this.customer), leaving, staying).map(withUnits);
    this.lines.push(...lines);
    if (added.length > 0) this.raiseValue(taxRowsOf(taxMode, lines));
    if (removed.length > 0) this.giveBack(removed, via);
    else if (added.length > 0) this.changeSale();
    if (added.length > 0 && removed.length > 0) this.shop.count(`swaps: tax ${taxMode}, coupon ${this.cart.coupon?.type ?? 'none'}`);
    return lines;
  }

  edit(added, removed, via?: string) {
    allowed(this.isInShop() || this.isIn('fulfilled'));
    this.needSomethingLeft(added, removed);
    if (this.isIn('new')) return void this.swap(added, removed, via);
    this.shop.needStock(added, product => comingBack(removed, product));
    takeStock(this.swap(added, removed, via));
  }

  step(name: string, changes: object, undo: () => unknown) {
    Object.assign(this, changes);
    this.steps.push({ name, undo });
  }

  undo() {
    allowed(this.steps.at(-1)?.undo);
    const { name, undo } = this.steps.pop();
    this.shop.count(`undo: ${name}`);
    undo();
  }

  schedule(readyBy?: number) {
    allowed(this.isIn('new') && !this.scheduled);
    need(this.shop.day(readyBy ?? this.dueAt()) > this.shop.day(), 'due_today');
    this.step('schedule', { isConfirmed: true, readyBy: readyBy ?? this.readyBy }, () =>
      Object.assign(this, { isConfirmed: false, readyBy: this.promised, steps: [] })
    );
  }

  accept(added = [], removed = [], via?: string) {
    allowed(this.isIn('new'));
    this.needSomethingLeft(added, removed);
    this.shop.needStock([...this.lines.map(line => ({ product: line.product, qty: this.leftAfter(removed, line) })), ...added]);
    this.swap(added, removed, via);
    takeStock(this.lines);
    this.step('accept', { status: 'accepted' }, () => {
      for (const line of this.lines) returnStock(line);
      Object.assign(this, { status: 'new', promised: undefined }, !this.isConfirmed && { readyBy: undefined });
    });
  }

  markReady() {
    allowed(this.isIn('accepted') && this.fulfilment === 'pickup');
    this.step('ready', { status: 'ready' }, () => (this.status = 'accepted'));
  }

  /** Books the sale. Returns how to take that back. */
  sell(at = this.shop.clock.now) {
    const sale = this.bookSale(at);
    Object.assign(this, { status: 'fulfilled', soldAt: at });
    return () => {
      this.shop.books.reverse(sale);
      this.soldAt = undefined;
    };
  }

  fulfil(collect?: string) {
    const collected = collect && this.pay(collect);
    const wasDelivered = this.isIn('out_for_delivery');
    if (wasDelivered) Object.assign(this.delivery, { status: 'delivered', recordedByShop: collected });
    const unsell = this.sell();
    this.step('fulfil', {}, () => {
      if (!this.delivery?.payments.includes(collected)) this.forget(collected);
      unsell();
      Object.assign(this, { status: 'ready' }, wasDelivered && { pastDelivery: this.delivery, delivery: undefined });
    });
    return unsell;
  }

  post(parcels) {
    if (this.isIn('fulfilled') && this.parcels.length > 0) return void (this.parcels = parcels);
    allowed(this.canGoOut());
    const unsell = this.sell();
    this.steps.push({ name: 'send' });
    this.step('post', { parcels }, () => {
      unsell();
      Object.assign(this, { status: 'ready', parcels: [] });
    });
  }

  expireBy(now: number) {
    if (!this.isSeen && this.isIn('new') && now >= this.placedAt + 30 * MINUTE) this.close('cancelled');
  }

  tab() {
    if (!this.isSeen || this.scheduled) return null;
    if (this.soldAt !== undefined) return 'done';
    return this.isIn('new') ? 'new' : this.isOpen() ? 'in_progress' : 'cancelled';
  }

  paymentStatus() {
    if (!this.isClosed()) return this.due > 0 ? 'unpaid' : 'paid';
    if (this.kept() > 0 || this.refunds.some(refund => refund.status !== 'done')) return 'paid';
    return this.closedWithDue && this.payments().length === 0 ? 'unpaid' : 'refunded';
  }

  /** The fields that the server's order must have. */
  expected() {
    const { status, fulfilment, due, scheduled, parcels } = this;
    return {
      ...totalsOf(this.cart.taxMode, this.lines, this.cart.giftCardApplied),
      ...{ status, fulfilment, due, scheduled, parcels, dueAt: iso(this.dueAt()), paymentStatus: this.paymentStatus() },
      customerId: this.customer?.id ?? null,
      taxes: this.shownTaxes(this.left),
      delivery: this.delivery ? { status: this.delivery.status } : null,
      lines: this.lines.map(line => Object.assign(expectedLine(line), { refundedQty: line.qty - line.units.length })),
      payments: this.payments().map(({ purse, amount, at }) => ({ method: tenderOf(purse), amount, at: iso(at) })),
      refunds: this.refunds.map(({ card, hasMoved, ...refund }) => refund),
    };
  }
}
