import type { BodyOf } from '../../contract/endpoints';
import type { ShopOrder } from '../../contract/orderRecord';
import { changed, type Moment } from '../orders/orderChange';
import { fulfilOrder } from '../orders/orderSteps';
import { canTake, statusAfter } from '../orders/transitions';
import { parcelOf } from './carriers';

/** Hands an order to a postal carrier, which fulfils it. On an order that was posted already, it replaces the parcels. */
export function postOrder(order: ShopOrder, body: BodyOf<'POST /orders/:id/post'>, moment: Moment): ShopOrder {
  const parcels = body.parcels.map(parcelOf);
  if (JSON.stringify(parcels) === JSON.stringify(order.parcels) && canTake(order, 'replaceParcels')) return order;
  const text = parcels.map(({ carrier, trackingNumber }) => [carrier, trackingNumber].filter(Boolean).join(' ')).join('\n');
  if (canTake(order, 'replaceParcels')) return changed(order, { parcels }, { type: 'parcels_replaced', text }, moment);
  return fulfilOrder(changed(order, { status: statusAfter(order, 'post'), parcels }, { type: 'posted', text }, moment), null, moment);
}
