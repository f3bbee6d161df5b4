import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { BodyOf } from '@storefront/core/contract/endpoints';
import { conflict, invalidField } from '@storefront/core/rules/refusal';
import { ordersOfCustomer } from './queries';
import { saveOrder } from './saveOrder';
import type { StoreTx } from '../../store/storeWriter';
import { requirePhoneNumber, saveCustomer } from '../customers/actions';
import { loadCustomer } from '../customers/queries';

/** Only what the seller changed reaches an order, so the rest of what a buyer typed on it stays. */
async function* refreshOpenOrders(tx: StoreTx, before: ShopCustomer, after: ShopCustomer): AsyncGenerator<null> {
  const edited = (['name', 'phone', 'email'] as const).filter(field => before[field] !== after[field]);
  if (edited.length === 0) return;
  for await (const order of ordersOfCustomer(tx, after.id, ['new', 'in_progress'])) {
    const contact = order.customer;
    // A buyer reads their own order and its mail, so it keeps their verified address and never shows the seller's name for them.
    const fields = edited.filter(field => contact?.[field] !== after[field] && (field === 'phone' || !order.buyerId));
    if (!contact || fields.length === 0) continue;
    await saveOrder(tx, order, { ...order, customer: { ...contact, ...Object.fromEntries(fields.map(field => [field, after[field]])) } });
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
  yield* refreshOpenOrders(tx, before, after);
  return saveCustomer(tx, after);
}

/** Gives one record all that belongs to a second record of the same person, and deletes that. Its details only fill gaps. */
export async function* mergeCustomers(tx: StoreTx, keptId: string, goneId: string): AsyncGenerator<null, ShopCustomer> {
  const [kept, gone] = [await loadCustomer(tx, keptId), await loadCustomer(tx, goneId)];
  if (keptId === goneId) throw invalidField('customerId', 'Choose another customer than this one.');
  if (kept.buyerUserId && gone.buyerUserId)
    throw conflict('two_accounts', 'Each has a buyer account of their own, so they cannot be merged.');

  for await (const order of ordersOfCustomer(tx, goneId)) {
    await saveOrder(tx, order, { ...order, customerId: keptId });
    yield null;
  }
  for (const [table, type] of [
    ['bookings', 'booking.changed'],
    ['giftCards', 'gift_card.changed'],
  ] as const) {
    const moved = await tx.db.updateTable(table).set({ customerId: keptId }).where('customerId', '=', goneId).returning('id').execute();
    for (const { id } of moved) tx.emit({ type, recordId: id });
  }
  await tx.db.deleteFrom('customers').where('id', '=', goneId).execute();
  tx.emit({ type: 'customer.changed', recordId: goneId });
  return saveCustomer(tx, {
    ...(await loadCustomer(tx, keptId)),
    phone: kept.phone ?? gone.phone,
    email: kept.email ?? gone.email,
    buyerUserId: kept.buyerUserId ?? gone.buyerUserId,
    isBusiness: kept.isBusiness || gone.isBusiness,
    taxExempt: kept.taxExempt || gone.taxExempt,
  });
}
