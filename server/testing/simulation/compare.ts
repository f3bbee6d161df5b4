import { sum, type ModelOrder } from './modelOrder';
import type { ModelShop } from './modelShop';
import { expectLike, type World } from './world';

export function compareOrder(order: ModelOrder, shown) {
  expectLike(shown, order.expected(), `order ${shown.number}`);
  order.shown = shown;
}

export async function reloadOrder(world: World, order: ModelOrder) {
  const { shop, shown, buyer } = order;
  const [actor, path] = order.isSeen ? [shop.seller, shop.path] : [buyer, '/buyer'];
  compareOrder(order, await world.must(actor, 'GET', `${path}/orders/${shown.id}`));
}

async function readAll(world: World, shop: ModelShop, list: string) {
  const records = {};
  for (let cursor = ''; cursor !== null;) {
    const page = await world.must(shop.seller, 'GET', `${shop.path}/${list}?limit=200&cursor=${cursor}`);
    for (const item of page.items) records[item.id] = item;
    cursor = page.nextCursor;
  }
  return records;
}

export async function compareShop(world: World, shop: ModelShop) {
  const compareList = async (list: string, records, expected) =>
    expectLike(await readAll(world, shop, list), Object.fromEntries(records.map(record => [record.id, expected(record)])), list);
  const seen = shop.orders.filter(order => order.isSeen);
  const products = shop.products.filter(product => !product.isDeleted);
  await compareList('products', products, ({ stock, price }) => ({ stock, price }));
  await compareList('coupons', shop.coupons, ({ used }) => ({ used }));
  await compareList('gift-cards', shop.giftCards, ({ balance, isVoid }) => ({
    balance,
    status: isVoid ? 'void' : balance > 0 ? 'active' : 'depleted',
  }));
  await compareList(
    'customers',
    shop.customers.filter(customer => customer.id),
    customer => ({ totalSpent: sum(seen.filter(order => order.cart.customer === customer).map(order => order.kept())) })
  );

  const counts = { new: 0, in_progress: 0, done: 0, cancelled: 0 };
  for (const order of seen) counts[order.tab()]++;
  expectLike(await world.must(shop.seller, 'GET', `${shop.path}/orders?limit=1`), { counts }, 'orders');
  const summary = {
    salesToday: shop.salesByDay.get(shop.day()) ?? 0,
    newOrders: counts.new,
    lowStock: products.filter(product => product.stock <= product.lowStockAt).length,
  };
  expectLike(await world.must(shop.seller, 'GET', `${shop.path}/summary`), summary, 'summary');
}

/** Every order, and the processor's own books: each card refund moved its money exactly once. */
export async function compareAllOrders(world: World, shop: ModelShop) {
  const listed = await readAll(world, shop, 'orders');
  expectLike(Object.keys(listed).length, shop.orders.filter(order => order.isSeen).length, 'orders listed');
  for (const order of shop.orders) {
    if (order.isSeen) compareOrder(order, listed[order.shown.id]);
    else await reloadOrder(world, order);
    expectLike(world.bank.returned.get(order.shown.paymentRef) ?? 0, order.returnedToCard, `sent back for order ${order.shown.number}`);
  }
}
