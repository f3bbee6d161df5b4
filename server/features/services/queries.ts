import type { Page } from '@storefront/core/contract/common';
import type { QueryOf } from '@storefront/core/contract/endpoints';
import type { ShopService } from '@storefront/core/contract/services';
import { found, missing } from '@storefront/core/rules/refusal';
import { matching, pageThrough } from '../../db/lists';
import { rowsOf } from '../../store/records';
import type { StoreScope } from '../../store/storeWriter';
import type { Tables } from '../../db/tables';

function toService({ sortKey, searchText, deleted, ...row }: Tables['services']): ShopService {
  return { ...row, slots: JSON.parse(row.slots), active: row.active === 1 };
}

/** Deleted services are among them, because their bookings and sales can still be processed. */
export async function servicesById(scope: StoreScope, ids: string[]): Promise<Map<string, ShopService & { deleted: boolean }>> {
  if (ids.length === 0) return new Map();
  const rows = await rowsOf(scope, 'services').selectAll().where('id', 'in', ids).execute();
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

export function listServices(scope: StoreScope, query: QueryOf<'GET /stores/:id/services'>): Promise<Page<ShopService>> {
  let rows = rowsOf(scope, 'services', { deleted: 0 }).selectAll().where(matching(query.q));
  if (query.active !== undefined) rows = rows.where('active', '=', Number(query.active));
  return pageThrough(rows, ['sortKey', 'asc'], query, toService);
}
