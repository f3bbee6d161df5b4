import { sum, type ModelOrder } from './modelOrder';
import type { ModelShop } from './modelShop';
import { DAY, expectLike, type World } from './world';

export function compareOrder(order: ModelOrder, shown) {
  expectLike(shown, order.expected(), `order ${shown.number}`);
  order.shown = shown;
}

export async function reloadOrder(world: World, order: ModelOrder) {
  const { shop, shown, buyer } = order;
  const [actor, path] = order.isSeen ? [shop.seller, shop.path] : [buyer, '/buyer'];
  compareOrder(order, await world.must(actor, 'GET', `${path}/orders/${shown.id}`));
}

async function readAll(world: World, shop: ModelShop, list: string, query = '') {
  const records = {};
  for (let cursor = ''; cursor !== null;) {
    const page = await world.must(shop.seller, 'GET', `${shop.path}/${list}?limit=200&cursor=${cursor}${query}`);
    for (const item of page.items) records[item.id] = item;
    cursor = page.nextCursor;
  }
  return records;
}

const owedOn = (orders: ModelOrder[]) => sum(orders.map(order => (order.isIn('fulfilled') ? order.due : 0)));

async function compareTakings(world: World, shop: ModelShop, days?: string[]) {
  const byDay = shop.takingsByDay();
  for (const day of days ?? byDay.keys()) {
    const figure = (name: string) => byDay.get(day)?.[name] ?? 0;
    const byTender = (name: string) =>
      Object.fromEntries(['cash', 'card', 'transfer', 'giftCard'].map(by => [by, figure(`${name} ${by}`)]));
    const moved = { sales: figure('sales'), received: byTender('received'), returned: byTender('returned') };
    const expected = { ...moved, giftCardsSold: figure('giftCardsSold'), owed: owedOn(shop.orders) };
    expectLike(await world.must(shop.seller, 'GET', `${shop.path}/takings?from=${day}&to=${day}`), expected, `takings of ${day}`);
  }
}

/** Today's work includes what is left from earlier days. */
async function compareDayLists(world: World, shop: ModelShop) {
  const today = shop.day();
  for (const day of new Set([today, shop.day(shop.clock.now + DAY)])) {
    const isFor = (dueDay: string) => dueDay === day || (day === today && dueDay < today);
    const due = shop.orders.filter(order => order.tab() === 'in_progress' && isFor(shop.day(order.dueAt())));
    const listed = Object.values<{ id: string; dueAt: string }>(
      await readAll(world, shop, 'orders', `&tab=in_progress&sort=due&day=${day}`)
    );
    expectLike(listed.map(order => order.id).sort(), due.map(order => order.shown.id).sort(), `orders for ${day}`);
    expectLike(
      listed.map(order => Date.parse(order.dueAt)),
      due.map(order => order.dueAt()).sort((a, b) => a - b),
      `times on ${day}`
    );
  }
}

export async function compareShop(world: World, shop: ModelShop) {
  const compareList = async (list: string, records, expected) =>
    expectLike(await readAll(world, shop, list), Object.fromEntries(records.map(record => [record.id, expected(record)])), list);
  const seen = shop.orders.filter(order => order.isSeen);
  const products = shop.products.filter(product => !product.isDeleted);
  const isInShop = order => order.isIn('accepted', 'ready') || (order.isIn('out_for_delivery') && order.delivery.status !== 'picked_up');
  const inShop = seen.filter(isInShop).flatMap(order => order.lines);
  await compareList('products', products, product => ({
    stock: product.stock,
    price: product.price,
    held: sum(inShop.map(line => (line.product === product ? line.held : 0))),
  }));
  await compareList('coupons', shop.coupons, ({ used }) => ({ used }));
  await compareList('gift-cards', shop.giftCards, ({ balance, isVoid }) => ({
    balance,
    status: isVoid ? 'void' : balance > 0 ? 'active' : 'depleted',
  }));
  await compareList(
    'customers',
    shop.customers.filter(customer => customer.id),
    customer => {
      const orders = seen.filter(order => order.cart.customer === customer);
      return { totalSpent: sum(orders.map(order => order.kept())), owes: owedOn(orders) };
    }
  );

  const counts = { new: 0, in_progress: 0, done: 0, cancelled: 0 };
  for (const order of seen) counts[order.tab()]++;
  expectLike(await world.must(shop.seller, 'GET', `${shop.path}/orders?limit=1`), { counts }, 'orders');
  const summary = {
    salesToday: shop.takingsByDay().get(shop.day()).sales ?? 0,
    newOrders: counts.new,
    lowStock: products.filter(product => !product.madeToOrder && product.stock <= product.lowStockAt).length,
    toPrepare: seen.filter(order => order.isIn('accepted') && shop.day(order.dueAt()) <= shop.day()).length,
    late: seen.filter(
      order => (order.isIn('new', 'accepted') || order.isUndelivered()) && (order.readyBy ?? order.wantedAt ?? Infinity) < shop.clock.now
    ).length,
    awaitingPickup: seen.filter(order => order.isIn('ready') && order.fulfilment === 'pickup').length,
  };
  expectLike(await world.must(shop.seller, 'GET', `${shop.path}/summary`), summary, 'summary');
  await compareTakings(world, shop, [shop.day(), shop.day(shop.clock.now - DAY)]);
  await compareDayLists(world, shop);
}

/** Every order, every day's takings, and the processor's own books: each card refund moved its money exactly once. */
export async function compareAllOrders(world: World, shop: ModelShop) {
  await compareTakings(world, shop);
  const listed = await readAll(world, shop, 'orders');
  expectLike(Object.keys(listed).length, shop.orders.filter(order => order.isSeen).length, 'orders listed');
  for (const order of shop.orders) {
    if (order.isSeen) compareOrder(order, listed[order.shown.id]);
    else await reloadOrder(world, order);
    expectLike(world.bank.returned.get(order.shown.paymentRef) ?? 0, order.returnedToCard, `sent back for order ${order.shown.number}`);
  }
}
