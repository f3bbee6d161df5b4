import { takesCardsOnline } from '../../gateways/payment/gateway';
import type { Api } from '../../http/api';
import { editStore, openStore } from './actions';
import { loadPublishedStore, loadStore } from './queries';

export function storeRoutes({ handle, backend }: Api): void {
  handle('POST /stores', call => call.writeAccount(db => openStore(db, call.account.id, call.body, backend.now())));
  handle('GET /stores/:id', loadStore);
  handle('PATCH /stores/:id', call => call.write(tx => editStore(tx, call.body)));
  handle('GET /buyer/stores/:id', async ({ db, params }) => {
    const { id, name, category, currency, audience, pickupAddress, timeZone, lat, lng } = await loadPublishedStore({
      db,
      storeId: params.id,
    });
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
      takesCardsOnline: takesCardsOnline(backend.gateway),
    };
  });
}
