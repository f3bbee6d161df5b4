import { randomUUID } from 'node:crypto';
import { orderQuote } from '@storefront/core/contract/buyerOrder';
import { cancelAsBuyer } from '@storefront/core/rules/orders/orderSteps';
import type { Api } from '../../http/api';
import { readerOf } from '../../store/storeWriter';
import { mapInSlices } from '../../timeSlices';
import { buyerView } from '../orders/buyerView';
import { requireVersion } from '../orders/changeOrder';
import { enterOrder, placeBuyerOrder, quoteOrder } from './actions';
import { metersToDoor } from './distance';
import { listBuyerOrders, loadBuyerOrder, toOrder, withShortages } from '../orders/queries';
import { saveOrder } from '../orders/saveOrder';

export function placingRoutes({ handle, backend }: Api): void {
  handle('POST /stores/:id/orders', call => call.write(async tx => withShortages(tx, await enterOrder(tx, call.body))));
  handle('POST /buyer/orders', async ({ writeTo, account, body }) => {
    const cart = { meters: await metersToDoor(backend, body), ...body };
    return writeTo(body.storeId, async tx => buyerView(backend, await placeBuyerOrder(tx, account, cart)));
  });
  handle('POST /buyer/orders/quote', async ({ account, body }) => {
    const cart = { meters: await metersToDoor(backend, body), ...body };
    const reader = { newId: randomUUID, ...readerOf(backend, body.storeId) };
    return orderQuote.parse(buyerView(backend, await quoteOrder(reader, account, cart)));
  });
  handle('GET /buyer/orders', async ({ db, account, query }) => {
    const { items, nextCursor } = await listBuyerOrders(db, account.id, query);
    return { items: await mapInSlices(items, async row => buyerView(backend, toOrder(row))), nextCursor };
  });
  handle('GET /buyer/orders/:id', async ({ db, account, params }) => buyerView(backend, await loadBuyerOrder(db, account.id, params.id)));
  handle('POST /buyer/orders/:id/cancel', async ({ db, writeTo, account, params, body }) => {
    const { storeId } = await loadBuyerOrder(db, account.id, params.id);
    return writeTo(storeId, async tx => {
      const order = await loadBuyerOrder(tx.db, account.id, params.id);
      requireVersion(order, body.version);
      return buyerView(backend, await saveOrder(tx, order, cancelAsBuyer(order, tx)));
    });
  });
}
