import type { ShopInvoice } from '@storefront/core/contract/invoices';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { canInvoice, sumsOfChange, sumsOfOrder, type InvoiceSums } from '@storefront/core/rules/invoices/invoiceSums';
import { conflict } from '@storefront/core/rules/refusal';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { listedAs } from '../../../db/lists';
import { rowsOf } from '../../../store/records';
import type { StoreScope, StoreTx } from '../../../store/storeWriter';
import { loadCustomer } from '../../customers/queries';
import { loadStore } from '../../stores/queries';

/** Who an invoice is from and to, and its days. */
type Heading = Pick<ShopInvoice, 'seller' | 'buyer' | 'issuedOn' | 'suppliedOn'> & { customerId: string };

async function headingOf(tx: StoreTx, { customerId, fulfilledAt }: ShopOrder): Promise<Heading> {
  if (!customerId) throw conflict('no_customer', 'An invoice needs a customer. Attach one to this sale first.');
  const [store, { name, address, taxNumber }] = [await loadStore(tx), await loadCustomer(tx, customerId)];
  return {
    customerId,
    seller: { name: store.legalName ?? store.name, address: store.pickupAddress, taxNumber: store.tax.number },
    buyer: { name, address, taxNumber },
    issuedOn: storeDay(tx.now, store.timeZone),
    suppliedOn: fulfilledAt && storeDay(fulfilledAt, store.timeZone),
  };
}

/** The number is taken in the store's own transaction, so one that fails leaves no gap. */
async function issue(
  tx: StoreTx,
  order: ShopOrder,
  { customerId, ...content }: Heading & InvoiceSums,
  corrects: number | null
): Promise<number> {
  const { id: orderId, number: orderNumber, taxMode } = order;
  const [id, number] = [tx.newId(), (tx.counters.lastInvoice ?? 0) + 1];
  tx.counters.lastInvoice = number;
  const invoice: ShopInvoice = { id, number, issuedAt: tx.now, orderId, orderNumber, corrects, taxMode, ...content };
  const { searchText } = listedAs(id, '', [String(number), String(orderNumber), content.buyer.name]);
  const row = { id, storeId: tx.storeId, number, orderId, customerId, searchText, record: JSON.stringify(invoice) };
  await tx.db.insertInto('invoices').values(row).execute();
  return number;
}

export async function invoiceNumbered(scope: StoreScope, number: number): Promise<{ invoice: ShopInvoice; customerId: string }> {
  const row = await rowsOf(scope, 'invoices', { number }).selectAll().executeTakeFirstOrThrow();
  return { invoice: JSON.parse(row.record), customerId: row.customerId };
}

/** Issues a first invoice. What was invoiced before is credited, to the buyer that it named. The order that is returned must be saved. */
export async function invoiceAnew(tx: StoreTx, order: ShopOrder): Promise<ShopOrder & { invoiceNumber: number }> {
  if (!canInvoice(order)) throw conflict('wrong_status', 'An order that is new, or closed with nothing kept, cannot be invoiced.');
  const whole = { ...(await headingOf(tx, order)), ...sumsOfOrder(order) };
  if (order.invoiceNumber) {
    const { invoice: earlier, customerId } = await invoiceNumbered(tx, order.invoiceNumber);
    await issue(tx, order, { ...whole, kind: 'credit_note', customerId, seller: earlier.seller, buyer: earlier.buyer }, earlier.number);
  }
  return { ...order, invoiceNumber: await issue(tx, order, whole, null) };
}

/** Keeps an invoiced order's invoices, less its credit notes, equal to its value, and made out to its customer. */
export async function followInvoices(tx: StoreTx, before: ShopOrder | null, after: ShopOrder): Promise<ShopOrder> {
  if (!before?.invoiceNumber) return after;
  for (const sums of sumsOfChange(before, after)) {
    const heading = await headingOf(tx, after);
    // What an exchange adds is handed over there and then.
    const suppliedOn = heading.suppliedOn && sums.kind === 'invoice' ? heading.issuedOn : heading.suppliedOn;
    await issue(tx, after, { ...heading, ...sums, suppliedOn }, before.invoiceNumber);
  }
  const hasOtherCustomer = after.timeline.slice(before.timeline.length).some(entry => entry.type === 'customer_attached');
  return hasOtherCustomer && canInvoice(after) ? invoiceAnew(tx, after) : after;
}
