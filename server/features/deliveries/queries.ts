import type { Page } from '@storefront/core/contract/common';
import type { ShopDelivery, Trip } from '@storefront/core/contract/deliveries';
import type { QueryOf } from '@storefront/core/contract/endpoints';
import { isLive } from '@storefront/core/rules/delivery/deliverySteps';
import { found } from '@storefront/core/rules/refusal';
import { matching, pageThrough } from '../../db/lists';
import type { Tables } from '../../db/tables';
import { rowsOf, type Rows } from '../../store/records';
import type { StoreReader } from '../../store/storeWriter';

export type DeliveryRow = Tables['deliveries'] & Pick<Tables['runs'], 'driverKey'>;

export const driverUrlOf = (key: string | null, publicUrl: string): string | null => key && `${publicUrl}/driver/${key}`;

/** Trips that release 0.1.0 saved do not say what their addresses matched. */
export const readTrip = (json: string): Trip => ({ pickupMatch: null, dropoffMatch: null, ...JSON.parse(json) });

export function toDelivery({ trip, driverKey, place, sortKey, searchText, ...row }: DeliveryRow, publicUrl: string): ShopDelivery {
  return { ...row, ...readTrip(trip), driverUrl: isLive(row.status) ? driverUrlOf(driverKey, publicUrl) : null };
}

export const withDriverKeys = (rows: Rows<'deliveries', object>): Rows<'deliveries', DeliveryRow> =>
  rows.selectAll().select(eb => eb.selectFrom('runs').select('driverKey').whereRef('runs.id', '=', 'deliveries.runId').as('driverKey'));

export async function loadDelivery(reader: StoreReader, id: string): Promise<ShopDelivery> {
  const row = await withDriverKeys(rowsOf(reader, 'deliveries', { id })).executeTakeFirst();
  return toDelivery(found(row, 'delivery'), reader.backend.publicUrl);
}

export function listDeliveries(reader: StoreReader, query: QueryOf<'GET /stores/:id/deliveries'>): Promise<Page<ShopDelivery>> {
  const rows = rowsOf(reader, 'deliveries', { orderId: query.orderId, status: query.status }).where(matching(query.q));
  return pageThrough(withDriverKeys(rows), ['sortKey', 'desc'], query, row => toDelivery(row, reader.backend.publicUrl));
}
