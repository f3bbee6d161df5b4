import type { ShopService } from '@storefront/core/contract/services';
import type { Api } from '../../http/api';
import { freeTimes, freeTimesToMove } from '../bookings/schedule';
import { loadPublishedStore } from '../stores/queries';
import type { StoreScope } from '../../store/storeWriter';
import { addService, editService, hideService } from './actions';
import { listServices, loadBookableService, loadService } from './queries';

export function serviceRoutes({ handle, backend }: Api): void {
  const named = (call: StoreScope & { params: { serviceId: string } }): Promise<ShopService> => loadService(call, call.params.serviceId);

  handle('GET /stores/:id/services', call => listServices(call, call.query));
  handle('POST /stores/:id/services', call => call.write(tx => addService(tx, call.body)));
  handle('GET /stores/:id/services/:serviceId', named);
  handle('PATCH /stores/:id/services/:serviceId', call => call.write(tx => editService(tx, call.params.serviceId, call.body)), named);
  handle('DELETE /stores/:id/services/:serviceId', call => call.write(tx => hideService(tx, call.params.serviceId)));
  handle(
    'GET /stores/:id/services/:serviceId/free-times',
    async call => {
      const { day, bookingId } = call.query;
      if (bookingId) return freeTimesToMove(call, call.params.serviceId, bookingId, day, backend.now());
      return freeTimes(call, await named(call), day, backend.now());
    },
    named
  );

  handle('GET /buyer/stores/:id/services', async ({ db, params, query }) => {
    const scope = { db, storeId: params.id };
    await loadPublishedStore(scope);
    return listServices(scope, { ...query, active: true });
  });
  handle('GET /buyer/stores/:id/services/:serviceId/free-times', async ({ db, params, query }) => {
    const scope = { db, storeId: params.id };
    await loadPublishedStore(scope);
    return freeTimes(scope, await loadBookableService(scope, params.serviceId), query.day, backend.now());
  });
}
