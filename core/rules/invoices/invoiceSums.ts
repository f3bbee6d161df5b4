import type { InvoiceLine, ShopInvoice } from '../../contract/invoices';
import type { OrderRefund, ShopOrder } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import { addedTax, grossOf } from '../money/tax';
import { isClosed } from '../orders/orderFacts';
import { remainingValue } from '../orders/orderMoney';
import { taxesOfLines } from '../orders/orderTaxes';
import { shownLines } from '../orders/statement';

export type InvoiceSums = Pick<ShopInvoice, 'kind' | 'lines' | 'taxes' | 'total'>;

const REDUCTION = 'Price reduction';

export const canInvoice = (order: ShopOrder): boolean => order.status !== 'new' && (!isClosed(order) || remainingValue(order) > 0);

const lineOf = ({ name, qty, unitPrice, net, taxPercent }: InvoiceLine): InvoiceLine => ({ name, qty, unitPrice, net, taxPercent });

/** Adds a line, at each percent, for the part of the total that no units account for, such as the refund of an amount. */
function balanced({ taxMode }: ShopOrder, sums: InvoiceSums, names: { more: string; less: string }): InvoiceSums {
  const rest = new Map(sums.taxes.map(row => [row.percent, taxMode === 'added' ? row.base : grossOf(row)]));
  if (taxMode === 'none') rest.set(0, sums.total);
  for (const { taxPercent, net } of sums.lines) rest.set(taxPercent, (rest.get(taxPercent) ?? 0) - net);
  const amounts = [...rest].flatMap(([taxPercent, net]) =>
    net === 0 ? [] : { name: net > 0 ? names.more : names.less, qty: 1, unitPrice: net, net, taxPercent }
  );
  return { ...sums, lines: [...sums.lines.map(lineOf), ...amounts] };
}

/** An invoice for the whole order as it stands. */
export function sumsOfOrder(order: ShopOrder): InvoiceSums {
  const [lines, more] = isClosed(order) ? [[], 'Kept on cancellation'] : [shownLines(order), 'Rounding'];
  return balanced(order, { kind: 'invoice', lines, taxes: order.taxes, total: remainingValue(order) }, { more, less: REDUCTION });
}

function sumsOfRefund(order: ShopOrder, refund: OrderRefund): InvoiceSums {
  const ordered = new Map(order.lines.map(line => [line.id, line]));
  const lines = refund.lines.flatMap(({ lineId, qty, amount }) => {
    const line = ordered.get(lineId);
    return line ? { ...line, qty, net: amount } : [];
  });
  const names = { more: REDUCTION, less: 'Kept, or credited earlier' };
  return balanced(order, { kind: 'credit_note', lines, taxes: refund.taxes, total: refund.amount }, names);
}

/** What a change to an invoiced order calls for: an invoice for the lines that it added, and a credit note for what it took off. */
export function sumsOfChange(before: ShopOrder, after: ShopOrder): InvoiceSums[] {
  const lines = after.lines.slice(before.lines.length);
  const total = sumOf(lines, line => line.net) + addedTax(lines, after.taxMode);
  const further = { kind: 'invoice', lines: lines.map(lineOf), taxes: taxesOfLines(after, lines), total } as const;
  const credits = after.refunds.slice(before.refunds.length).flatMap(refund => (refund.amount > 0 ? sumsOfRefund(after, refund) : []));
  return lines.length > 0 ? [further, ...credits] : credits;
}
