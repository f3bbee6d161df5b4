import type { ModelOrder } from '../model/order';
import type { ModelShop } from '../model/shop';
import { merged, taxRowsOf } from '../model/tax';
import type { World } from '../world';
import { expectLike } from './expectLike';

export function compareOrder(order: ModelOrder, shown) {
  expectLike(shown, order.expected(), `order ${shown.number}`);
  order.shown = shown;
}

export async function reloadOrder(world: World, order: ModelOrder) {
  const { shop, shown, buyer } = order;
  const [actor, path] = order.isSeen ? [shop.seller, shop.path] : [buyer, '/buyer'];
  compareOrder(order, await world.must(actor, 'GET', `${path}/orders/${shown.id}`));
}

/** By the server's own figures, the refunds of an order that is refunded whole hold each percent's base and tax exactly. */
function expectAllTaxBack(world: World, { number, taxMode, lines, refunds }) {
  expectLike(merged(refunds.flatMap(refund => refund.taxes)), taxRowsOf(taxMode, lines), `the tax given back for order ${number}`);
  world.count(`refunded whole: tax ${taxMode}, ${refunds.length > 1 ? 'in steps' : 'at once'}`);
}

/** Every order, and the processor's own books: each card refund moved its money exactly once. */
export async function compareAllOrders(world: World, shop: ModelShop) {
  const listed = await world.readAll(shop, 'orders');
  const byId = new Map(listed.map(shown => [shown.id, shown]));
  expectLike(listed.length, shop.orders.filter(order => order.isSeen).length, 'the number of orders');
  for (const order of shop.orders) {
    if (order.isSeen) compareOrder(order, byId.get(order.shown.id));
    else await reloadOrder(world, order);
    expectLike(
      world.bank.returned.get(order.shown.paymentRef) ?? 0,
      order.returnedToCard,
      `the card refunds of order ${order.shown.number}`
    );
    if (order.cart.taxMode !== 'none' && order.isClosed() && order.value() === 0) expectAllTaxBack(world, order.shown);
  }
}
