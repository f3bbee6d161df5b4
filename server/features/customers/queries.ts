import { sql, type RawBuilder } from 'kysely';
import type { Account } from '@storefront/core/contract/accounts';
import type { ListQuery, Page } from '@storefront/core/contract/common';
import type { ShopCustomer } from '@storefront/core/contract/customers';
import { found } from '@storefront/core/rules/refusal';
import { matching, pageThrough } from '../../db/lists';
import { prepared } from '../../db/prepared';
import { rowsOf, type Rows } from '../../store/records';
import type { StoreScope } from '../../store/storeWriter';
import type { Tables } from '../../db/tables';

type CustomerRow = Tables['customers'] & Pick<ShopCustomer, 'owes'>;

// The literal 0 lets both databases use the index that holds only orders with a debt.
const OWES = sql<number>`(
  select coalesce(sum(owed), 0) from orders where "storeId" = customers."storeId" and "customerId" = customers.id and owed > 0)`.as('owes');

export const customersOf = (scope: StoreScope): Rows<'customers', CustomerRow> => rowsOf(scope, 'customers').selectAll().select(OWES);

export const toCustomer = ({ sortKey, searchText, ...row }: CustomerRow): ShopCustomer => ({
  ...row,
  isBusiness: row.isBusiness === 1,
  taxExempt: row.taxExempt === 1,
});

/** The id itself, or for a customer who was merged into another, that of the record that stayed. */
export const keptCustomerId = (id: string): RawBuilder<string> =>
  sql`coalesce((select "customerId" from "mergedCustomers" where id = ${id}), ${id})`;

const customerRows = prepared((db, storeId: string, id: string) => customersOf({ db, storeId }).where('id', '=', keptCustomerId(id)));

/** The record's own id differs from `id` after a merge, so callers go on with the record's. */
export async function findCustomer(scope: StoreScope, id: string): Promise<ShopCustomer | undefined> {
  const [row] = await customerRows(scope.db, scope.storeId, id);
  return row && toCustomer(row);
}

export const loadCustomer = async (scope: StoreScope, id: string): Promise<ShopCustomer> =>
  found(await findCustomer(scope, id), 'customer');

const tiedTo = prepared((db, storeId: string, buyerId: string) => customersOf({ db, storeId }).where('buyerUserId', '=', buyerId));

/** A buyer's record in a store: the one tied to their account, or else an untied one with their verified e-mail. */
export async function findBuyerCustomer(scope: StoreScope, buyer: Account): Promise<ShopCustomer | undefined> {
  const row =
    (await tiedTo(scope.db, scope.storeId, buyer.id))[0] ??
    (await customersOf(scope).where('email', '=', buyer.email).orderBy('id').execute()).find(customer => customer.buyerUserId === null);
  return row && toCustomer(row);
}

export function listCustomers(scope: StoreScope, query: ListQuery): Promise<Page<ShopCustomer>> {
  const rows = customersOf(scope).where(matching(query.q));
  return pageThrough(rows, ['sortKey', 'asc'], query, toCustomer);
}
