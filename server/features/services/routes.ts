import type { Api } from '../../http/api';
import { loadPublishedStore } from '../stores/queries';
import { addService, hideService } from './actions';
import { listServices, loadService } from './queries';

export function serviceRoutes({ handle }: Api): void {
  handle('GET /stores/:id/services', call => listServices(call, call.query));
  handle('POST /stores/:id/services', call => call.write(tx => addService(tx, call.body)));
  handle('GET /stores/:id/services/:serviceId', call => loadService(call, call.params.serviceId));
  handle('DELETE /stores/:id/services/:serviceId', call => call.write(tx => hideService(tx, call.params.serviceId)));

  handle('GET /buyer/stores/:id/services', async ({ db, params, query }) => {
    const scope = { db, storeId: params.id };
    await loadPublishedStore(scope);
    return listServices(scope, { ...query, active: true });
  });
}
