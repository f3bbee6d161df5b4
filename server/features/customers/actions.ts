import type { Account } from '@storefront/core/contract/accounts';
import type { CustomerContact, ShopCustomer } from '@storefront/core/contract/customers';
import { invalidField } from '@storefront/core/rules/refusal';
import { readPhone } from '@storefront/core/rules/text/phones';
import { listedAs, type Listed } from '../../db/lists';
import { prepared } from '../../db/prepared';
import { asStored, changeRecord, saveRecord } from '../../store/records';
import type { StoreTx } from '../../store/storeWriter';
import { findTypedCustomer, sameNameAndPhone } from './lookalikes';
import { findBuyerCustomer, loadCustomer } from './queries';

export const listedCustomer = ({ id, name, email, phone }: Pick<ShopCustomer, 'id' | 'name' | 'email' | 'phone'>): Listed =>
  listedAs(id, name, [name, email, phone]);

type CustomerFields = Partial<Omit<ShopCustomer, 'id' | 'storeId' | 'totalSpent' | 'owes' | 'createdAt'>>;

/** Saves all but the sums, which follow their orders. */
export async function saveCustomer(tx: StoreTx, customer: ShopCustomer): Promise<ShopCustomer> {
  const { id, storeId, totalSpent, owes, ...editable } = customer;
  await changeRecord(tx, 'customers', id, { ...asStored(editable), ...listedCustomer(customer) });
  return customer;
}

async function addCustomer(tx: StoreTx, fields: CustomerFields & { name: string }): Promise<ShopCustomer> {
  const blank = { email: null, phone: null, address: null, taxNumber: null, isBusiness: false, taxExempt: false, buyerUserId: null };
  const customer = { id: tx.newId(), storeId: tx.storeId, ...blank, ...fields, totalSpent: 0, createdAt: tx.now };
  await saveRecord(tx, 'customers', { ...asStored(customer), ...listedCustomer(customer) });
  return { ...customer, owes: 0 };
}

export function requirePhoneNumber(phone: string | null | undefined, field = 'phone'): void {
  if (phone && !readPhone(phone)) throw invalidField(field, 'That is not a phone number.');
}

/** Adds a customer, unless one has this name, phone and e-mail. A bare name can be two people's. */
export async function enterCustomer(
  tx: StoreTx,
  fields: CustomerFields & { name: string }
): Promise<{ customer: ShopCustomer; isNew: boolean }> {
  const { phone, email = null, isBusiness, taxExempt, address, taxNumber } = fields;
  requirePhoneNumber(phone);
  const known = (phone ?? email) ? (await sameNameAndPhone(tx, fields)).find(other => other.email === email) : undefined;
  if (!known) return { customer: await addCustomer(tx, fields), isNew: true };
  const given = Object.entries({ isBusiness, taxExempt, address, taxNumber }).filter(([, value]) => value);
  return { customer: given.length > 0 ? await saveCustomer(tx, { ...known, ...Object.fromEntries(given) }) : known, isNew: false };
}

/** Finds or makes a buyer's record. What the buyer types fills gaps, and never replaces what the seller has stored. */
export async function customerForBuyer(tx: StoreTx, buyer: Account, contact: CustomerContact): Promise<ShopCustomer> {
  const known = await findBuyerCustomer(tx, buyer);
  // Words in place of a number stay on the order, which is not refused for them.
  const phone = known?.phone ?? (contact.phone && readPhone(contact.phone) ? contact.phone : null);
  if (!known) return addCustomer(tx, { ...contact, phone, email: buyer.email, buyerUserId: buyer.id });
  return known.buyerUserId === buyer.id && phone === known.phone ? known : saveCustomer(tx, { ...known, phone, buyerUserId: buyer.id });
}

/** The customer that the seller picked, or the one that they typed, who gets a new record only if they have none. */
export async function customerForSeller(
  tx: StoreTx,
  named: { customerId?: string | null; customer?: CustomerContact }
): Promise<ShopCustomer> {
  if (named.customerId || !named.customer) return loadCustomer(tx, named.customerId ?? '');
  requirePhoneNumber(named.customer.phone, 'customer.phone');
  return (await findTypedCustomer(tx, named.customer)) ?? addCustomer(tx, named.customer);
}

const raiseTotalSpent = prepared((db, id: string, amount: number) =>
  db
    .updateTable('customers')
    .set(eb => ({ totalSpent: eb('totalSpent', '+', amount) }))
    .where('id', '=', id)
);

export async function addToTotalSpent(tx: StoreTx, customerId: string, amount: number): Promise<void> {
  await raiseTotalSpent(tx.db, customerId, amount);
  tx.emit({ type: 'customer.changed', recordId: customerId });
}
