import type { DeliveryUpdate, ShopDelivery } from '@storefront/core/contract/deliveries';
import { moveDelivery, startDelivery } from '@storefront/core/rules/delivery/deliverySteps';
import { listedAs } from '../../db/lists';
import { changeOrder } from '../orders/changeOrder';
import type { StoreTx } from '../../store/storeWriter';
import { loadDelivery } from './queries';
import { loadValidQuote } from './quotes';

export async function confirmDelivery(tx: StoreTx, orderId: string, quoteId: string, version?: number): Promise<ShopDelivery> {
  const { storeId, now, backend } = tx;
  const id = tx.newId();
  await changeOrder(tx, orderId, version, async order => {
    const { trip, quote } = await loadValidQuote(tx, order, quoteId);
    const listed = listedAs(id, now, [String(order.number), order.customer?.name ?? null, trip.dropoffAddress]);
    const row = { id, storeId, orderId, quote, trip: JSON.stringify(trip), reason: null, createdAt: now, updatedAt: now };
    await tx.db
      .insertInto('deliveries')
      .values({ ...row, ...listed, ...backend.courier.dispatch(trip), status: 'requested' })
      .execute();
    return startDelivery(order, id, tx);
  });
  return loadDelivery(tx, id, backend.publicUrl);
}

export async function updateDelivery(tx: StoreTx, id: string, update: DeliveryUpdate, version?: number): Promise<ShopDelivery> {
  const { orderId } = await loadDelivery(tx, id, tx.backend.publicUrl);
  await changeOrder(tx, orderId, version, order => moveDelivery(order, id, update, tx));
  return loadDelivery(tx, id, tx.backend.publicUrl);
}
