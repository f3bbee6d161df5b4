import type { Page } from '@storefront/core/contract/common';
import type { QueryOf } from '@storefront/core/contract/endpoints';
import type { ShopService } from '@storefront/core/contract/services';
import { found, missing } from '@storefront/core/rules/refusal';
import { matching, pageThrough } from '../../db/lists';
import type { StoreScope } from '../../store/storeWriter';
import type { Tables } from '../../db/tables';

function toService({ sortKey, searchText, deleted, ...row }: Tables['services']): ShopService {
  return { ...row, slots: JSON.parse(row.slots), active: row.active === 1 };
}

/** Deleted services are among them, because their bookings and sales can still be processed. */
export async function servicesById({ db, storeId }: StoreScope, ids: string[]): Promise<Map<string, ShopService & { deleted: boolean }>> {
  if (ids.length === 0) return new Map();
  const rows = await db.selectFrom('services').selectAll().where('storeId', '=', storeId).where('id', 'in', ids).execute();
  return new Map(rows.map(row => [row.id, { ...toService(row), deleted: row.deleted === 1 }]));
}

export async function loadServiceEvenIfDeleted(scope: StoreScope, id: string): Promise<ShopService & { deleted: boolean }> {
  return found((await servicesById(scope, [id])).get(id), 'service');
}

export async function loadService(scope: StoreScope, id: string): Promise<ShopService> {
  const { deleted, ...service } = await loadServiceEvenIfDeleted(scope, id);
  if (deleted) throw missing('service');
  return service;
}

export async function loadBookableService(scope: StoreScope, id: string): Promise<ShopService> {
  const service = await loadService(scope, id);
  if (!service.active) throw missing('service');
  return service;
}

export function listServices({ db, storeId }: StoreScope, query: QueryOf<'GET /stores/:id/services'>): Promise<Page<ShopService>> {
  let rows = db.selectFrom('services').selectAll().where('storeId', '=', storeId).where('deleted', '=', 0).where(matching(query.q));
  if (query.active !== undefined) rows = rows.where('active', '=', Number(query.active));
  return pageThrough(rows, ['sortKey', 'asc'], query, toService);
}

export async function countServices({ db, storeId }: StoreScope): Promise<number> {
  const { all } = await db
    .selectFrom('services')
    .select(eb => eb.fn.countAll<number>().as('all'))
    .where('storeId', '=', storeId)
    .where('deleted', '=', 0)
    .executeTakeFirstOrThrow();
  return all;
}
