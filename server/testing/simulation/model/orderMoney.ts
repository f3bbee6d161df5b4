import { allowed, sum } from './basics';
import { followInvoice } from './invoices';
import { grossOf, less, merged, type TaxRow } from './tax';

const OPEN = ['new', 'accepted', 'ready', 'out_for_delivery'];

/** In the order in which a refund draws on them. */
const PURSES = ['cash', 'terminal', 'transfer', 'gateway', 'giftCard'];

export const tenderOf = (purse: string) => (purse === 'terminal' || purse === 'gateway' ? 'card' : purse);
export const purseOf = (method: string) => (method === 'card' ? 'terminal' : method);

/** An order's money: its value at each percent, what is due, and the sums that it took, each with what is left of it. */
export class OrderMoney {
  status = 'new';
  /** An online card order is kept from the seller and their books until it is paid. */
  isSeen = false;
  soldAt: number | undefined;
  left: TaxRow[];
  due: number;
  /** Oldest first. */
  sums = [];
  refunds = [];
  /** What the gateway should have sent back. */
  returnedToCard = 0;
  /** The steps that stand, each with how to take it back if it can be. */
  steps: { name: string; undo?: () => void }[] = [];
  firstInvoice;
  #unbooked = [];
  #counted: TaxRow[] = [];
  #joins = 0;

  constructor(
    readonly shop,
    readonly cart
  ) {
    this.left = cart.taxes;
    this.due = this.value();
  }

  isIn(...statuses: string[]) {
    return statuses.includes(this.status);
  }

  isOpen = () => OPEN.includes(this.status);
  isClosed = () => !this.isOpen() && this.status !== 'fulfilled';
  kept = () => sum(this.sums.map(taken => taken.left));
  value = () => grossOf(this.left);
  payments = () => this.sums.filter(taken => taken.purse !== 'giftCard');
  shownTaxes = (rows: TaxRow[]) => (this.cart.taxMode === 'none' ? [] : rows);

  book(fields) {
    const row = { at: this.shop.clock.now, ...fields };
    if (this.isSeen) this.shop.books.write(row);
    else this.#unbooked.push(row);
    return row;
  }

  /** Books the value, less what was `counted` before. */
  bookSale(at = this.shop.clock.now, counted: TaxRow[] = []) {
    const rows = less(this.left, counted);
    this.#counted = this.left;
    return this.book({ kind: 'sale', amount: grossOf(rows), taxes: this.shownTaxes(rows), at });
  }

  reachSeller() {
    this.isSeen = true;
    for (const row of this.#unbooked.splice(0)) this.shop.books.write(row);
  }

  take(purse: string, amount: number, at = this.shop.clock.now) {
    if (amount === 0) return undefined;
    const row = this.book({ kind: 'received', tender: tenderOf(purse), amount, at });
    const taken = { purse, amount, left: amount, at, row, joinedPurse: this.#joins++ };
    this.sums.push(taken);
    this.due -= amount;
    return taken;
  }

  pay(method: string, amount = this.due) {
    return this.take(purseOf(method), amount);
  }

  forget(taken) {
    if (!this.sums.includes(taken)) return;
    this.sums = this.sums.filter(other => other !== taken);
    this.due += taken.amount;
    this.shop.books.reverse(taken.row);
  }

  correct(taken, method: string) {
    allowed((!this.isClosed() || method !== 'none') && taken.purse !== 'gateway' && taken.left === taken.amount);
    if (method === 'none') return this.forget(taken);
    if (purseOf(method) === taken.purse) return;
    this.shop.books.reverse(taken.row);
    Object.assign(taken, { purse: purseOf(method), row: this.book({ ...taken.row, tender: method }), joinedPurse: this.#joins++ });
  }

  /** After a handover or a cancel, a change of value is a sale of its own day, and ends all undo. */
  changeSale() {
    if (this.soldAt === undefined && !this.isClosed()) return;
    this.bookSale(this.shop.clock.now, this.#counted);
    this.steps = [];
  }

  raiseValue(rows: TaxRow[]) {
    this.left = merged([...this.left, ...rows]);
    this.due += grossOf(rows);
    followInvoice(this, 'invoice', rows);
  }

  lowerValue(rows: TaxRow[], via?: string) {
    const amount = grossOf(rows);
    const fromDue = Math.min(amount, this.due);
    this.left = less(this.left, rows);
    this.due -= fromDue;
    const to = this.#payBack(amount - fromDue, via);
    this.changeSale();
    followInvoice(this, 'credit_note', rows);
    const parts = { amount, fromDue, toPayment: amount - fromDue - to.giftCard, toGiftCard: to.giftCard, taxes: this.shownTaxes(rows) };
    this.refunds.push({ ...parts, card: to.gateway, status: to.gateway > 0 ? 'pending' : 'done' });
  }

  #payBack(amount: number, via?: string) {
    const to = Object.fromEntries(PURSES.map(purse => [purse, 0]));
    const handedBack = { cash: 0, card: 0, transfer: 0, giftCard: 0 };
    let rest = amount;
    for (const taken of this.sums.toSorted((a, b) => PURSES.indexOf(a.purse) - PURSES.indexOf(b.purse) || a.joinedPurse - b.joinedPurse)) {
      const { purse } = taken;
      const part = Math.min(rest, taken.left);
      taken.left -= part;
      to[purse] += part;
      rest -= part;
      if (purse === 'gateway' || part === 0) continue;
      const tender = purse === 'giftCard' ? purse : (via ?? tenderOf(purse));
      handedBack[tender] += part;
      if (tender !== tenderOf(purse)) this.shop.count('books: handed back another way');
    }
    for (const [tender, part] of Object.entries(handedBack)) if (part > 0) this.book({ kind: 'returned', tender, amount: part });
    if (to.giftCard > 0) this.cart.giftCard.balance += to.giftCard;
    // The seller has to decide what becomes of value on a void card.
    if (to.giftCard > 0 && this.cart.giftCard.isVoid) this.reachSeller();
    return to;
  }

  finishRefund(refund, via = 'card') {
    refund.status = 'done';
    this.book({ kind: 'returned', tender: via, amount: refund.card });
  }

  payOnline() {
    if (this.isIn('new')) {
      this.take('gateway', this.due);
      return this.reachSeller();
    }
    // It was cancelled before the money came, so all of that goes back.
    const [refund] = this.refunds;
    this.due = refund.fromDue;
    this.take('gateway', this.due).left = 0;
    Object.assign(refund, { card: refund.fromDue, toPayment: refund.fromDue, fromDue: 0, status: 'pending' });
  }
}
