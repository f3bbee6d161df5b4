import type { Account } from '@storefront/core/contract/accounts';
import type { ListQuery, Page } from '@storefront/core/contract/common';
import type { CustomerContact, ShopCustomer } from '@storefront/core/contract/customers';
import { plainDigits } from '@storefront/core/rules/money/amounts';
import { found } from '@storefront/core/rules/refusal';
import { listedAs, matching, pageThrough } from '../../db/lists';
import type { StoreScope } from '../../store/storeWriter';
import type { Tables } from '../../db/tables';

const toCustomer = ({ sortKey, searchText, ...row }: Tables['customers']): ShopCustomer => ({
  ...row,
  isBusiness: row.isBusiness === 1,
});

export async function loadCustomer({ db, storeId }: StoreScope, id: string): Promise<ShopCustomer> {
  const row = await db.selectFrom('customers').selectAll().where('storeId', '=', storeId).where('id', '=', id).executeTakeFirst();
  return toCustomer(found(row, 'customer'));
}

/** A buyer's record in a store: the one tied to their account, or else an untied one with their verified e-mail. */
export async function findBuyerCustomer({ db, storeId }: StoreScope, buyer: Account): Promise<ShopCustomer | undefined> {
  const inStore = db.selectFrom('customers').selectAll().where('storeId', '=', storeId);
  const row =
    (await inStore.where('buyerUserId', '=', buyer.id).executeTakeFirst()) ??
    (await inStore.where('email', '=', buyer.email).orderBy('id').execute()).find(customer => customer.buyerUserId === null);
  return row && toCustomer(row);
}

/** The record with this name and phone, however they are spelled. With no phone, only one that has no e-mail to tell it apart. */
export async function findByContact({ db, storeId }: StoreScope, { name, phone }: CustomerContact): Promise<ShopCustomer | undefined> {
  const { sortKey } = listedAs('', name, []);
  const digitsOf = (number?: string | null): string => plainDigits(number ?? '').replace(/\D/g, '');
  const namesakes = await db
    .selectFrom('customers')
    .selectAll()
    .where('storeId', '=', storeId)
    .where(eb => eb.between('sortKey', sortKey, `${sortKey}~`))
    .orderBy('sortKey')
    .execute();
  const row = namesakes.find(other => digitsOf(other.phone) === digitsOf(phone) && (digitsOf(phone) !== '' || other.email === null));
  return row && toCustomer(row);
}

export function listCustomers({ db, storeId }: StoreScope, query: ListQuery): Promise<Page<ShopCustomer>> {
  const rows = db.selectFrom('customers').selectAll().where('storeId', '=', storeId).where(matching(query.q));
  return pageThrough(rows, ['sortKey', 'asc'], query, toCustomer);
}
