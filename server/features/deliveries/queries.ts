import type { Page } from '@storefront/core/contract/common';
import type { ShopDelivery, Trip } from '@storefront/core/contract/deliveries';
import type { QueryOf } from '@storefront/core/contract/endpoints';
import { found } from '@storefront/core/rules/refusal';
import type { Backend } from '../../backend';
import { matching, pageThrough } from '../../db/lists';
import type { StoreScope } from '../../store/storeWriter';
import type { Tables } from '../../db/tables';

function toDelivery({ trip, driverKey, sortKey, searchText, ...row }: Tables['deliveries'], publicUrl: string): ShopDelivery {
  return { ...row, ...(JSON.parse(trip) as Trip), driverUrl: driverKey && `${publicUrl}/driver/${driverKey}` };
}

export async function loadDelivery({ db, storeId }: StoreScope, id: string, publicUrl: string): Promise<ShopDelivery> {
  const row = await db.selectFrom('deliveries').selectAll().where('id', '=', id).where('storeId', '=', storeId).executeTakeFirst();
  return toDelivery(found(row, 'delivery'), publicUrl);
}

/** The live delivery that a driver's link opens. */
export async function findByDriverKey({ database, publicUrl }: Backend, key: string): Promise<ShopDelivery | undefined> {
  if (!/^[\w-]+$/.test(key)) return undefined;
  const row = await database.db.selectFrom('deliveries').selectAll().where('driverKey', '=', key).executeTakeFirst();
  return row && toDelivery(row, publicUrl);
}

export function listDeliveries(
  { db, storeId }: StoreScope,
  query: QueryOf<'GET /stores/:id/deliveries'>,
  publicUrl: string
): Promise<Page<ShopDelivery>> {
  let rows = db.selectFrom('deliveries').selectAll().where('storeId', '=', storeId).where(matching(query.q));
  if (query.orderId) rows = rows.where('orderId', '=', query.orderId);
  if (query.status) rows = rows.where('status', '=', query.status);
  return pageThrough(rows, ['sortKey', 'desc'], query, row => toDelivery(row, publicUrl));
}
