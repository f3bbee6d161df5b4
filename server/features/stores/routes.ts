import { buyerStoreRecord, type BuyerStore, type ShopStore } from '@storefront/core/contract/stores';
import { takesCardsOnline } from '../../gateways/payment/gateway';
import type { Api } from '../../http/api';
import { editStore, openStore } from './actions';
import { listPublishedStores, loadPublishedStore, loadStore, withoutEndedPause } from './queries';
import { requireSeller } from './sellers';

export function storeRoutes({ handle, backend }: Api): void {
  handle('POST /stores', call =>
    call.writeAccount(async db => {
      await requireSeller(db, backend, call.account);
      return openStore(db, call.account.id, call.body, backend.now());
    })
  );
  handle('GET /stores/:id', async call => withoutEndedPause(await loadStore(call), backend.now()));
  handle('PATCH /stores/:id', call => call.write(tx => editStore(tx, call.body)));

  const forBuyer = (store: ShopStore): BuyerStore => {
    const all = {
      ...withoutEndedPause(store, backend.now()),
      taxMode: store.tax.mode,
      takesCardsOnline: takesCardsOnline(backend.gateway),
    };
    return Object.fromEntries(Object.entries(all).filter(([field]) => field in buyerStoreRecord.shape)) as BuyerStore;
  };
  handle('GET /buyer/stores', async ({ db, query }) => {
    const page = await listPublishedStores(db, query);
    return { ...page, items: page.items.map(forBuyer) };
  });
  handle('GET /buyer/stores/:id', ({ db, params }) => loadPublishedStore({ db, storeId: params.id }).then(forBuyer));
}
