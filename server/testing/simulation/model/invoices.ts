import { allowed, need, needAll } from './basics';
import { grossOf, type TaxRow } from './tax';

function issue(order, kind: string, rows: TaxRow[]) {
  const { shop } = order;
  // What an exchange adds is handed over there and then.
  const suppliedAt = order.firstInvoice && kind === 'invoice' ? shop.clock.now : order.soldAt;
  const fields = {
    kind,
    number: shop.invoices.length + 1,
    orderId: order.shown.id,
    corrects: order.firstInvoice?.number ?? null,
    suppliedOn: order.soldAt === undefined ? null : shop.day(suppliedAt),
    taxes: order.shownTaxes(rows),
    total: grossOf(rows),
  };
  shop.invoices.push(fields);
  shop.count(`invoices: ${order.firstInvoice ? `a further ${kind}` : 'a first one'}`);
  return fields;
}

/** Once an order has an invoice, each change of its value gets one more, or a credit note. */
export function followInvoice(order, kind: 'invoice' | 'credit_note', rows: TaxRow[]) {
  if (order.firstInvoice && (kind === 'invoice' || grossOf(rows) > 0)) issue(order, kind, rows);
}

export function reissueInvoice(order) {
  if (!order.firstInvoice) return;
  order.shop.count('invoices: reissued');
  issue(order, 'credit_note', order.left);
  order.firstInvoice = undefined;
  order.firstInvoice = issue(order, 'invoice', order.left);
}

export function issueInvoice(order) {
  needAll(
    () => allowed(!order.isIn('new') && (!order.isClosed() || order.value() > 0)),
    () => need(order.customer, 'no_customer')
  );
  reissueInvoice(order);
  order.firstInvoice ??= issue(order, 'invoice', order.left);
}
