import type { SelectQueryBuilder } from 'kysely';
import type { Page } from '@storefront/core/contract/common';
import type { ShopDelivery, Trip } from '@storefront/core/contract/deliveries';
import type { QueryOf } from '@storefront/core/contract/endpoints';
import { isLive } from '@storefront/core/rules/delivery/deliverySteps';
import { found } from '@storefront/core/rules/refusal';
import type { Db } from '../../db/database';
import { matching, pageThrough } from '../../db/lists';
import type { Tables } from '../../db/tables';
import type { StoreScope } from '../../store/storeWriter';

type Row = Tables['deliveries'] & Pick<Tables['runs'], 'driverKey'>;

export const driverUrlOf = (key: string | null, publicUrl: string): string | null => key && `${publicUrl}/driver/${key}`;

/** Trips that release 0.1.0 saved do not say what their addresses matched. */
export const readTrip = (json: string): Trip => ({ pickupMatch: null, dropoffMatch: null, ...JSON.parse(json) });

export function toDelivery({ trip, driverKey, place, sortKey, searchText, ...row }: Row, publicUrl: string): ShopDelivery {
  return { ...row, ...readTrip(trip), driverUrl: isLive(row.status) ? driverUrlOf(driverKey, publicUrl) : null };
}

export const deliveriesOf = (db: Db): SelectQueryBuilder<Tables, 'deliveries', Row> =>
  db
    .selectFrom('deliveries')
    .selectAll()
    .select(eb => eb.selectFrom('runs').select('driverKey').whereRef('runs.id', '=', 'deliveries.runId').as('driverKey'));

export async function loadDelivery({ db, storeId }: StoreScope, id: string, publicUrl: string): Promise<ShopDelivery> {
  const row = await deliveriesOf(db).where('id', '=', id).where('storeId', '=', storeId).executeTakeFirst();
  return toDelivery(found(row, 'delivery'), publicUrl);
}

export function listDeliveries(
  { db, storeId }: StoreScope,
  query: QueryOf<'GET /stores/:id/deliveries'>,
  publicUrl: string
): Promise<Page<ShopDelivery>> {
  let rows = deliveriesOf(db).where('storeId', '=', storeId).where(matching(query.q));
  if (query.orderId) rows = rows.where('orderId', '=', query.orderId);
  if (query.status) rows = rows.where('status', '=', query.status);
  return pageThrough(rows, ['sortKey', 'desc'], query, row => toDelivery(row, publicUrl));
}
