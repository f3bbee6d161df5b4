import type { ListQuery, Page } from '@storefront/core/contract/common';
import type { ShopStore } from '@storefront/core/contract/stores';
import { requireRate } from '@storefront/core/rules/money/tax';
import { isPausedAt } from '@storefront/core/rules/orders/pause';
import { found, missing } from '@storefront/core/rules/refusal';
import { storeDay } from '@storefront/core/rules/time/calendar';
import type { Db } from '../../db/database';
import { matching, pageThrough } from '../../db/lists';
import { prepared } from '../../db/prepared';
import type { Tables } from '../../db/tables';
import type { StoreReader, StoreScope, StoreTx } from '../../store/storeWriter';

const storeRow = prepared((db, id: string) => db.selectFrom('stores').selectAll().where('id', '=', id));

function toStore({ sortKey, searchText, ...row }: Tables['stores']): ShopStore {
  return {
    ...row,
    published: row.published === 1,
    deliveryRates: JSON.parse(row.deliveryRates),
    notifications: JSON.parse(row.notifications),
    tax: JSON.parse(row.tax),
    ordering: JSON.parse(row.ordering),
    closedDays: JSON.parse(row.closedDays),
  };
}

export const loadStore = async ({ db, storeId, known = {} }: StoreScope): Promise<ShopStore> =>
  (known.store ??= toStore(found((await storeRow(db, storeId))[0], 'store')));

export const storeZone = async (scope: StoreScope): Promise<string> => (await loadStore(scope)).timeZone;

export const storeToday = async (reader: StoreReader): Promise<string> => storeDay(reader.now, await storeZone(reader));

/** The only way to change a store's row, since its writer keeps a copy. */
export async function changeStore({ db, storeId, known = {} }: StoreTx, fields: Partial<Tables['stores']>): Promise<void> {
  await db.updateTable('stores').set(fields).where('id', '=', storeId).execute();
  known.store = undefined;
}

export async function requireStoreRate(scope: StoreScope, taxRateId: string | null | undefined): Promise<void> {
  if (taxRateId) requireRate((await loadStore(scope)).tax, taxRateId);
}

export const listPublishedStores = (db: Db, query: ListQuery): Promise<Page<ShopStore>> =>
  pageThrough(db.selectFrom('stores').selectAll().where('published', '=', 1).where(matching(query.q)), ['sortKey', 'asc'], query, toStore);

export const withoutEndedPause = (store: ShopStore, now: string): ShopStore =>
  store.pausedUntil && !isPausedAt(store, now) ? { ...store, pausedUntil: null, pauseMessage: null } : store;

/** To a buyer, an unpublished store does not exist. */
export async function loadPublishedStore(scope: StoreScope): Promise<ShopStore> {
  const store = await loadStore(scope);
  if (!store.published) throw missing('store');
  return store;
}

export async function ownerAddress({ db }: StoreScope, { ownerId }: ShopStore): Promise<string> {
  return (await db.selectFrom('accounts').select('email').where('id', '=', ownerId).executeTakeFirstOrThrow()).email;
}
