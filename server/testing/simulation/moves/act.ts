import { compareOrder } from '../compare/orders';
import { need } from '../model/basics';
import type { ModelOrder } from '../model/order';
import type { World } from '../world';

/** Sends a seller's action, now and then from a phone that has not seen the latest version. `rule` applies it to the model. */
export function sendAction(world: World, order: ModelOrder, action: string, body: object, rule: () => unknown) {
  const isStale = world.dice.chance(0.03);
  const version = isStale ? order.shown.version - 1 : undefined;
  return world.attempt(order.shop.seller, `/orders/${order.shown.id}/${action}`, { ...body, version }, () => {
    need(order.isSeen, 'not_found');
    need(!isStale, 'order_changed');
    rule();
    order.changed();
  });
}

/** An action that answers with the order. */
export async function act(world: World, order: ModelOrder, action: string, body: object, rule: () => unknown) {
  const shown = await sendAction(world, order, action, body, rule);
  if (shown) compareOrder(order, shown);
}
