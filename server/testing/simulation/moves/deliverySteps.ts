import { reloadOrder } from '../compare/orders';
import { allowed, need } from '../model/basics';
import { startRun } from '../model/driver';
import type { ModelOrder } from '../model/order';
import { feeItems } from '../model/terms';
import type { World } from '../world';
import { act } from './act';
import { ADDRESSES, someVia } from './choices';

const DELIVERY_STATUSES = ['requested', 'assigned', 'picked_up', 'delivered', 'failed', 'cancelled'];

/** By its own route, which adds no fee, or by an edit that may. */
export function switchToDelivery(world: World, order: ModelOrder) {
  const { km, ...address } = world.dice.pick(ADDRESSES);
  function switchOver() {
    allowed(order.isInShop());
    order.fulfilment = 'delivery';
  }
  if (world.dice.chance(0.5)) return act(world, order, 'address', address, switchOver);
  const [deliveryFee, isPickup] = [world.dice.between(1, 900), order.fulfilment === 'pickup'];
  return act(world, order, 'edit', { deliveryFee, ...(isPickup && { ...address, fulfilment: 'delivery' }) }, () => {
    if (isPickup) switchOver();
    order.edit(feeItems(order.shop, deliveryFee), []);
    world.count('fees: added by an edit');
  });
}

export function switchToPickup(world: World, order: ModelOrder) {
  const via = someVia(world);
  const [action, body] =
    world.dice.chance(0.7) || order.fulfilment === 'pickup' ? ['pickup', { via }] : ['edit', { fulfilment: 'pickup', via }];
  return act(world, order, action, body, () => {
    allowed(order.isInShop() && order.fulfilment === 'delivery');
    if (order.fees().length > 0) world.count('fees: refunded by a switch');
    order.swap([], order.fees(), via);
    order.fulfilment = 'pickup';
  });
}

export function post(world: World, order: ModelOrder) {
  const { dice } = world;
  const someParcel = () => ({ carrier: dice.pick(['UPS', 'Town Couriers']), trackingNumber: `T${dice.between(1, 10 ** 12)}` });
  const parcels = Array.from({ length: dice.between(1, 2) }, someParcel);
  return act(world, order, 'post', { parcels }, () => order.post(parcels));
}

export async function requestDelivery(world: World, order: ModelOrder) {
  const { seller } = order.shop;
  const orderId = order.shown.id;
  const quote = await world.attempt(seller, '/deliveries', { orderId }, () => {
    need(order.isSeen, 'not_found');
    allowed(order.canGoOut());
  });
  if (!quote) return;
  const delivery = await world.attempt(seller, '/deliveries', { orderId, quoteId: quote.quoteId });
  startRun(order.shop, delivery.runId, delivery.driverUrl, [[order, delivery.id]]);
  await reloadOrder(world, order);
}

/** From the app, and sometimes about a delivery that ended long ago. */
export async function moveDelivery(world: World, order: ModelOrder) {
  const { dice } = world;
  const delivery = (dice.chance(0.3) && order.pastDelivery) || order.delivery;
  if (!delivery) return;
  const status = dice.pick([...DELIVERY_STATUSES, 'delivered']);
  const collect = dice.pick(['cash', 'card', undefined]);
  const [from, to] = [DELIVERY_STATUSES.indexOf(delivery.status), DELIVERY_STATUSES.indexOf(status)];
  await world.attempt(order.shop.seller, `/deliveries/${delivery.id}/status`, { status, collect }, () => {
    allowed(from <= 2 && to > from);
    order.changed();
    if (status === 'delivered') return order.fulfil(collect);
    delivery.status = status;
    if (to > 2) order.status = 'ready';
  });
  await reloadOrder(world, order);
}
