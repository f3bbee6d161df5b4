import { isDeepStrictEqual } from 'node:util';
import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { BodyOf } from '@storefront/core/contract/endpoints';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { conflict, invalidField } from '@storefront/core/rules/refusal';
import { dialString, readPhone } from '@storefront/core/rules/text/phones';
import { ordersOfCustomer } from './queries';
import { saveOrder } from './saveOrder';
import type { StoreTx } from '../../store/storeWriter';
import { requirePhoneNumber, saveCustomer } from '../customers/actions';
import { loadCustomer } from '../customers/queries';

type Contact = Partial<NonNullable<ShopOrder['customer']>>;

/**
 * The order with those of the changes that reach it. A finished order takes only the e-mail, since a refund still mails its buyer.
 * A buyer reads their own order and its mail, so it keeps their verified address and never shows the seller's words about them.
 */
function withContact(order: ShopOrder, changes: Contact): ShopOrder {
  const isOpen = order.fulfilledAt === null && !isClosed(order);
  const reaches = { name: isOpen && !order.buyerId, phone: isOpen, email: !order.buyerId };
  const hasRemark = order.buyerId && changes.phone && !readPhone(changes.phone)?.isAlone;
  const shown = hasRemark ? { ...changes, phone: dialString(changes.phone) } : changes;
  const taken = Object.entries(shown).filter(([field]) => reaches[field as keyof Contact]);
  return { ...order, customer: order.customer && { ...order.customer, ...Object.fromEntries(taken) } };
}

async function* changeOrders(tx: StoreTx, orders: AsyncIterable<ShopOrder>, change: (order: ShopOrder) => ShopOrder): AsyncGenerator<null> {
  for await (const order of orders) {
    const changed = change(order);
    if (!isDeepStrictEqual(changed, order)) await saveOrder(tx, order, changed);
    yield null;
  }
}

/** The record is saved last, so that an edit that was cut short can be made again. */
export async function* editCustomer(
  tx: StoreTx,
  id: string,
  body: BodyOf<'PATCH /stores/:id/customers/:customerId'>
): AsyncGenerator<null, ShopCustomer> {
  const before = await loadCustomer(tx, id);
  if (body.phone !== before.phone) requirePhoneNumber(body.phone);
  const after = { ...before, ...body };
  // Only what the seller changed reaches an order, so the rest of what a buyer typed on it stays.
  const edited = (['name', 'phone', 'email'] as const).filter(field => before[field] !== after[field]);
  const changes = Object.fromEntries(edited.map(field => [field, after[field]]));
  const orders = ordersOfCustomer(tx, before.id, edited.includes('email') ? undefined : ['new', 'scheduled', 'in_progress']);
  if (edited.length > 0) yield* changeOrders(tx, orders, order => withContact(order, changes));
  return saveCustomer(tx, after);
}

/** Gives one record all that belongs to a second record of the same person, and deletes that. Its details only fill gaps. */
export async function* mergeCustomers(tx: StoreTx, keptId: string, goneId: string): AsyncGenerator<null, ShopCustomer> {
  const [kept, gone] = [await loadCustomer(tx, keptId), await loadCustomer(tx, goneId)];
  if (keptId === goneId) throw invalidField('customerId', 'Choose another customer than this one.');
  if (kept.id === gone.id) return kept;
  if (kept.buyerUserId && gone.buyerUserId)
    throw conflict('two_accounts', 'Each has a buyer account of their own, so they cannot be merged.');

  const [phone, email] = [kept.phone ?? gone.phone, kept.email ?? gone.email];
  for (const { id } of kept.phone === phone && kept.email === email ? [gone] : [kept, gone]) {
    yield* changeOrders(tx, ordersOfCustomer(tx, id), order =>
      withContact({ ...order, customerId: kept.id }, order.customer?.phone ? { email } : { email, phone })
    );
  }
  for (const [table, type] of [
    ['bookings', 'booking.changed'],
    ['giftCards', 'gift_card.changed'],
    ['invoices', null],
    ['mergedCustomers', null],
  ] as const) {
    const moved = await tx.db.updateTable(table).set({ customerId: kept.id }).where('customerId', '=', gone.id).returning('id').execute();
    for (const { id } of moved) if (type) tx.emit({ type, recordId: id });
  }
  await tx.db.insertInto('mergedCustomers').values({ id: gone.id, storeId: tx.storeId, customerId: kept.id }).execute();
  await tx.db.deleteFrom('customers').where('id', '=', gone.id).execute();
  tx.emit({ type: 'customer.changed', recordId: gone.id });
  return saveCustomer(tx, {
    ...(await loadCustomer(tx, kept.id)),
    phone,
    email,
    address: kept.address ?? gone.address,
    taxNumber: kept.taxNumber ?? gone.taxNumber,
    buyerUserId: kept.buyerUserId ?? gone.buyerUserId,
    isBusiness: kept.isBusiness || gone.isBusiness,
    taxExempt: kept.taxExempt || gone.taxExempt,
  });
}
