import { takesCardsOnline } from '../../gateways/payment/gateway';
import type { Api } from '../../http/api';
import { editStore, openStore } from './actions';
import { loadPublishedStore, loadStore, withoutEndedPause } from './queries';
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
  handle('GET /buyer/stores/:id', async ({ db, params }) => {
    const store = withoutEndedPause(await loadPublishedStore({ db, storeId: params.id }), backend.now());
    const { id, name, category, currency, audience, pickupAddress, timeZone, lat, lng, pausedUntil, pauseMessage } = store;
    return {
      id,
      name,
      category,
      currency,
      audience,
      pickupAddress,
      timeZone,
      lat,
      lng,
      pausedUntil,
      pauseMessage,
      takesCardsOnline: takesCardsOnline(backend.gateway),
    };
  });
}
