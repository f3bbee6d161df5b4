import { DAY, sum } from '../model/basics';
import type { ModelOrder } from '../model/order';
import type { ModelShop } from '../model/shop';
import type { World } from '../world';
import { compareTakings, owedOn } from './books';
import { expectLike } from './expectLike';

async function compareList(world: World, shop: ModelShop, list: string, records, expected) {
  const listed = new Map((await world.readAll(shop, list)).map(item => [item.id, item]));
  for (const record of records) expectLike(listed.get(record.id), expected(record), `${list}/${record.id}`);
}

async function compareRecords(world: World, shop: ModelShop, seen: ModelOrder[]) {
  const holds = order => order.isIn('accepted', 'ready') || (order.isIn('out_for_delivery') && order.delivery.status !== 'picked_up');
  const held = seen.filter(holds).flatMap(order => order.lines);
  const promised = seen.filter(order => order.scheduled).flatMap(order => order.lines);
  const products = shop.products.filter(product => !product.isDeleted);
  await compareList(world, shop, 'products', products, product => ({
    stock: product.stock,
    price: product.price,
    held: sum(held.map(line => (line.product === product ? line.held : 0))),
    promised: sum(promised.map(line => (line.product === product ? line.units.length : 0))),
  }));
  await compareList(world, shop, 'coupons', shop.coupons, ({ used }) => ({ used }));
  await compareList(world, shop, 'gift-cards', shop.giftCards, ({ balance, isVoid, row }) => ({
    balance,
    paidBy: row.tender,
    status: isVoid ? 'void' : balance > 0 ? 'active' : 'depleted',
  }));
  const customers = shop.customers.filter(customer => customer.id && !customer.mergedInto);
  await compareList(world, shop, 'customers', customers, customer => {
    const orders = seen.filter(order => order.customer === customer);
    return { totalSpent: sum(orders.map(order => order.kept())), owes: owedOn(orders) };
  });
}

async function compareCounts(world: World, shop: ModelShop, seen: ModelOrder[]) {
  const today = shop.day();
  const counts = { new: 0, in_progress: 0, done: 0, cancelled: 0 };
  for (const order of seen) if (!order.scheduled) counts[order.tab()]++;
  expectLike(await world.must(shop.seller, 'GET', `${shop.path}/orders?limit=1`), { counts }, 'the tabs');
  const open = seen.filter(order => order.isOpen());
  const canBeLate = open.filter(order => order.isIn('new', 'accepted') || order.fulfilment === 'delivery');
  const summary = {
    salesToday: shop.books.takings(today).sales,
    newOrders: counts.new,
    lowStock: shop.products.filter(product => !product.isDeleted && !product.madeToOrder && product.stock <= product.lowStockAt).length,
    toPrepare: open.filter(order => order.isIn('accepted') && shop.day(order.dueAt()) <= today).length,
    late: canBeLate.filter(order => (order.readyBy ?? order.wantedAt ?? Infinity) < shop.clock.now).length,
    awaitingPickup: open.filter(order => order.isIn('ready') && order.fulfilment === 'pickup').length,
  };
  expectLike(await world.must(shop.seller, 'GET', `${shop.path}/summary`), summary, 'the summary');
}

async function compareSoonestFirst(world: World, shop: ModelShop, query: string, orders: ModelOrder[]) {
  const listed = await world.readAll(shop, 'orders', `&${query}&fields=dueAt`);
  const shown = { ids: listed.map(order => order.id).sort(), times: listed.map(order => Date.parse(order.dueAt)) };
  const times = orders.map(order => order.dueAt()).sort((a, b) => a - b);
  expectLike(shown, { ids: orders.map(order => order.shown.id).sort(), times }, `orders?${query}`);
}

/** Today's work includes what is left from earlier days. */
async function compareDayLists(world: World, shop: ModelShop, seen: ModelOrder[]) {
  const today = shop.day();
  const inProgress = seen.filter(order => order.tab() === 'in_progress');
  for (const day of new Set([today, shop.day(shop.clock.now + DAY)])) {
    const isFor = (dueDay: string) => dueDay === day || (day === today && dueDay < today);
    const due = inProgress.filter(order => isFor(shop.day(order.dueAt())));
    await compareSoonestFirst(world, shop, `tab=in_progress&sort=due&day=${day}`, due);
  }
  const waiting = seen.filter(order => order.scheduled);
  await compareSoonestFirst(world, shop, 'scheduled=true', waiting);
}

export async function compareShop(world: World, shop: ModelShop) {
  const seen = shop.orders.filter(order => order.isSeen);
  await compareRecords(world, shop, seen);
  await compareCounts(world, shop, seen);
  await compareDayLists(world, shop, seen);
  for (const at of [shop.clock.now, shop.clock.now - DAY]) await compareTakings(world, shop, shop.day(at));
  expectLike((await world.must(shop.seller, 'GET', `${shop.path}/invoices?limit=1`)).items, shop.invoices.slice(-1), 'the last invoice');
}
