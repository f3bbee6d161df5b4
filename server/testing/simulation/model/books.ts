import { merged, negated } from './tax';

/** A shop's money ledger, which is only added to. A row is `{kind, tender, amount, taxes, at}`. */
export class ModelBooks {
  rows = [];

  constructor(readonly shop) {}

  /** A row's day is fixed now, unless it brings the day of the row that it corrects. */
  write(row) {
    row.day ??= this.shop.day(row.at);
    const written = { tender: null, taxes: [], isReversal: false, ...row, bookedAt: this.shop.clock.now, bookedOn: this.shop.day() };
    if (written.amount !== 0 || written.taxes.length > 0) this.rows.push(written);
    return row;
  }

  reverse(row) {
    this.write({ ...row, amount: 0 - row.amount, taxes: negated(row.taxes ?? []), isReversal: true });
  }

  days = () => [...new Set<string>(this.rows.map(row => row.day))].sort();

  takings(from: string, to = from) {
    const rows = this.rows.filter(({ day }) => from <= day && day <= to);
    const byTender = () => ({ cash: 0, card: 0, transfer: 0, giftCard: 0 });
    const figures = { sales: 0, giftCardsSold: 0, received: byTender(), returned: byTender() };
    for (const { kind, tender, amount } of rows) {
      if (kind === 'sale') figures.sales += amount;
      if (kind === 'giftCardSold') figures.giftCardsSold += amount;
      if (tender) figures[kind === 'returned' ? 'returned' : 'received'][tender] += amount;
    }
    return { ...figures, taxes: merged(rows.flatMap(row => row.taxes)), bookedLater: rows.filter(row => row.bookedOn > to).length };
  }
}
