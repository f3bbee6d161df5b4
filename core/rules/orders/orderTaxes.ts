import type { OrderLine, ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import type { TaxRow } from '../../contract/tax';
import { baseOf, lessTaxes, sumTaxes } from '../money/tax';

/** The base and tax, at each percent, of some of an order's lines or units. */
export function taxesOfLines(order: ShopOrder, lines: readonly Pick<OrderLine, 'net' | 'tax' | 'taxPercent'>[]): TaxRow[] {
  if (order.taxMode === 'none' || lines.length === 0) return [];
  // A percent that has been refunded whole has its name only on those refunds.
  const names = new Map([...order.refunds.flatMap(refund => refund.taxes), ...order.taxes].map(row => [row.percent, row.name]));
  return sumTaxes(
    lines.map(line => ({
      name: names.get(line.taxPercent) ?? '',
      percent: line.taxPercent,
      base: baseOf(line, order.taxMode),
      tax: line.tax,
    }))
  );
}

/** What one step did to the order's base and tax: the lines that it added, less its refund. All steps together lead to `order.taxes`. */
export function taxChangeOf(order: ShopOrder, { lineIds = [], refundId }: TimelineEntry): TaxRow[] {
  const added = order.lines.filter(line => lineIds.includes(line.id));
  return lessTaxes(taxesOfLines(order, added), order.refunds.find(refund => refund.id === refundId)?.taxes ?? []);
}
