import type { Account } from '@storefront/core/contract/accounts';
import type { CustomerContact, ShopCustomer } from '@storefront/core/contract/customers';
import { listedAs } from '../../db/lists';
import type { StoreTx } from '../../store/storeWriter';
import { findBuyerCustomer, findByContact, loadCustomer } from './queries';

type CustomerFields = Partial<Pick<ShopCustomer, 'name' | 'email' | 'phone' | 'isBusiness' | 'buyerUserId'>>;

export async function saveCustomer(tx: StoreTx, customer: ShopCustomer): Promise<ShopCustomer> {
  const { id, name, email, phone, buyerUserId } = customer;
  const editable = {
    name,
    email,
    phone,
    buyerUserId,
    isBusiness: Number(customer.isBusiness),
    ...listedAs(id, name, [name, email, phone]),
  };
  await tx.db
    .insertInto('customers')
    .values({ ...customer, ...editable })
    .onConflict(clash => clash.column('id').doUpdateSet(editable))
    .execute();
  tx.emit({ type: 'customer.changed', recordId: id });
  return customer;
}

export function addCustomer(tx: StoreTx, fields: CustomerFields & { name: string }): Promise<ShopCustomer> {
  const blank = { email: null, phone: null, isBusiness: false, buyerUserId: null, totalSpent: 0 };
  return saveCustomer(tx, { id: tx.newId(), storeId: tx.storeId, ...blank, ...fields, createdAt: tx.now });
}

/** Finds or makes a buyer's record. What the buyer types fills gaps, and never replaces what the seller has stored. */
export async function customerForBuyer(tx: StoreTx, buyer: Account, contact: CustomerContact): Promise<ShopCustomer> {
  const known = await findBuyerCustomer(tx, buyer);
  if (!known) return addCustomer(tx, { ...contact, email: buyer.email, buyerUserId: buyer.id });
  const phone = known.phone ?? contact.phone ?? null;
  return known.buyerUserId === buyer.id && phone === known.phone ? known : saveCustomer(tx, { ...known, phone, buyerUserId: buyer.id });
}

/** The customer that the seller picked, or the one that they typed, who gets a new record only if they have none. */
export async function customerForSeller(
  tx: StoreTx,
  named: { customerId?: string | null; customer?: CustomerContact }
): Promise<ShopCustomer> {
  if (named.customerId || !named.customer) return loadCustomer(tx, named.customerId ?? '');
  return (await findByContact(tx, named.customer)) ?? addCustomer(tx, named.customer);
}

export async function addToTotalSpent(tx: StoreTx, customerId: string, amount: number): Promise<void> {
  await tx.db
    .updateTable('customers')
    .set(eb => ({ totalSpent: eb('totalSpent', '+', amount) }))
    .where('id', '=', customerId)
    .execute();
  tx.emit({ type: 'customer.changed', recordId: customerId });
}
