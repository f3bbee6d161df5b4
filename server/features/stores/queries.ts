import type { ShopStore } from '@storefront/core/contract/stores';
import { isPausedAt } from '@storefront/core/rules/orders/pause';
import { found, missing } from '@storefront/core/rules/refusal';
import { prepared } from '../../db/prepared';
import type { StoreScope } from '../../store/storeWriter';

const storeRow = prepared((db, id: string) => db.selectFrom('stores').selectAll().where('id', '=', id));

export async function loadStore({ db, storeId }: StoreScope): Promise<ShopStore> {
  const row = found((await storeRow(db, storeId))[0], 'store');
  return {
    ...row,
    published: row.published === 1,
    deliveryRates: JSON.parse(row.deliveryRates),
    notifications: JSON.parse(row.notifications),
  };
}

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
