import assert from 'node:assert/strict';
import { sweepExpired } from '../../store/sweep';
import { need } from './modelOrder';
import { ModelShop } from './modelShop';
import { DAY, MINUTE, type World } from './world';

const SERVICE = { name: 'Class', price: 4500, durationMin: 60, bufferMin: 15, capacity: 2 };

const create = (world: World, shop: ModelShop, list: string, body: object) =>
  world.attempt(shop.seller, `${shop.path}/${list}`, body, () => {});

// The largest prices push the discount's arithmetic past 2^53.
const somePrice = ({ dice }: World) => dice.pick([0, 1, dice.between(2, 9999), dice.between(2, 9999), 333, dice.between(1, 10 ** 10)]);

export async function addProduct(world: World, shop: ModelShop) {
  const wholesalePrice = world.dice.chance(0.5) ? somePrice(world) : null;
  const fields = {
    name: 'Jam',
    price: somePrice(world),
    wholesalePrice,
    stock: world.dice.between(0, 100),
    lowStockAt: 5,
    madeToOrder: world.dice.chance(0.15),
  };
  const { id } = await create(world, shop, 'products', { ...fields, shippable: true, weightGrams: 300 });
  shop.products.push({ id, ...fields });
}

function receiveOrWaste(world: World, shop: ModelShop, product) {
  const [cause, qty] = [world.dice.pick(['received', 'wasted']), world.dice.between(1, 60)];
  return world.attempt(shop.seller, `${shop.path}/products/${product.id}/stock`, { cause, qty }, () => {
    need(!product.madeToOrder, 'wrong_status');
    need(cause === 'received' || qty <= product.stock, 'short_stock');
    product.stock += cause === 'received' ? qty : -qty;
  });
}

export async function editProduct(world: World, shop: ModelShop) {
  const { dice } = world;
  const product = dice.recent(shop.products, 8);
  if (product.isDeleted) return addProduct(world, shop);
  const path = `${shop.path}/products/${product.id}`;
  if (dice.chance(0.03)) {
    product.isDeleted = true;
    await addProduct(world, shop);
    return world.must(shop.seller, 'DELETE', path);
  }
  if (dice.chance(0.25)) return receiveOrWaste(world, shop, product);
  const edit = dice.chance(0.7)
    ? { stock: dice.between(0, 200) }
    : dice.pick([{ price: somePrice(world) }, { madeToOrder: dice.chance(0.3) }]);
  const isStale = 'stock' in edit && dice.chance(0.1);
  const { status } = await world.send(shop.seller, 'PATCH', path, { ...edit, expectedStock: product.stock + Number(isStale) });
  assert.equal(status, isStale ? 409 : 200);
  if (!isStale) Object.assign(product, edit, 'stock' in edit && { countedAt: world.clock.now });
}

export async function addCoupon(world: World, shop: ModelShop) {
  const { dice, clock } = world;
  const fields = {
    code: `SAVE${shop.coupons.length}`,
    ...(dice.chance(0.6) ? { type: 'percent', value: dice.between(1, 100) } : { type: 'fixed', value: dice.between(1, 5000) }),
    minSubtotal: dice.pick([0, 0, 2000]),
    startsAt: shop.day(clock.now + dice.between(-DAY, DAY / 8)),
    endsAt: shop.day(clock.now + dice.between(DAY / 8, DAY)),
    maxUses: dice.between(1, 12),
  };
  shop.coupons.push({ id: (await create(world, shop, 'coupons', fields)).id, ...fields, used: 0 });
}

export async function issueGiftCard(world: World, shop: ModelShop) {
  const initial = world.dice.between(1, 30_000);
  const paidBy = world.dice.pick(['cash', 'card', 'transfer', undefined]);
  const { id, code } = await create(world, shop, 'gift-cards', { initial, paidBy });
  if (paidBy) shop.books.push(...['giftCardsSold', `received ${paidBy}`].map(name => ({ name, amount: initial, day: shop.day() })));
  shop.giftCards.push({ id, code, initial, balance: initial });
}

export async function voidGiftCard(world: World, shop: ModelShop) {
  const card = world.dice.recent(shop.giftCards, 6);
  await world.must(shop.seller, 'PATCH', `${shop.path}/gift-cards/${card.id}`, { status: 'void' });
  card.isVoid = true;
}

export async function pauseOrResume(world: World, shop: ModelShop) {
  shop.pausedUntil = world.dice.chance(0.3) ? world.clock.now + world.dice.between(1, 30 * MINUTE) : 0;
  await world.must(shop.seller, 'PATCH', shop.path, { pausedUntil: shop.pausedUntil ? new Date(shop.pausedUntil).toISOString() : null });
}

export async function bookService(world: World, shop: ModelShop) {
  const { dice, clock } = world;
  const start = (Math.floor(clock.now / DAY) + 2) * DAY + (40 + dice.between(0, 15)) * 15 * MINUTE;
  const body = { serviceId: shop.serviceId, start: new Date(start).toISOString(), customerId: shop.customers[0].id };
  await world.attempt(shop.seller, `${shop.path}/bookings`, body, () => {
    const length = (SERVICE.durationMin + SERVICE.bufferMin) * MINUTE;
    for (let at = start; at < start + length; at += 15 * MINUTE) {
      need(shop.bookings.filter(other => other <= at && at < other + length).length < SERVICE.capacity, 'slot_full');
    }
    shop.bookings.push(start);
  });
}

export function jumpClock({ dice, clock }: World) {
  clock.latest = Math.max(clock.latest, clock.now);
  clock.now += dice.pick([dice.between(-20 * MINUTE, 0), dice.between(0, 45 * MINUTE), dice.between(0, DAY)]);
}

/** Waits out the longest backoff, so that every waiting refund meets the gateway in whatever state it is now. */
export async function runOutbox(world: World, _shop?: ModelShop, weather?: string) {
  const { dice, clock, bank, server, shops } = world;
  clock.now = Math.max(clock.latest, clock.now) + 5 * MINUTE + dice.between(1, MINUTE);
  bank.weather = weather ?? dice.pick(['up', 'up', 'down', 'deaf', 'refusing']);
  const orders = shops.flatMap(shop => shop.orders);
  const mayBeOverdue = orders.filter(order => !order.isSeen && order.refunds.some(({ status }) => status === 'pending'));
  for (const order of orders) {
    order.expireBy(clock.now);
    for (const refund of order.refunds.filter(({ status }) => status === 'pending' && bank.weather !== 'down')) {
      if (!refund.hasMoved && bank.weather !== 'refusing') {
        refund.hasMoved = true;
        order.returnedToCard += refund.card;
      }
      if (bank.weather !== 'deaf' && refund.hasMoved) order.finishRefund(refund);
      else if (bank.weather !== 'deaf') refund.status = 'failed';
      if (refund.status === 'failed') order.isSeen = true;
    }
  }
  await server.runJobs();
  // A refund that is overdue shows its order to the seller. That job runs beside the refund's own, and either may come first.
  for (const order of mayBeOverdue) {
    order.isSeen ||= (await world.send(order.shop.seller, 'GET', `${order.shop.path}/orders/${order.shown.id}`)).status === 200;
  }
  await sweepExpired(server.backend);
}

const withOrderIds = reply => JSON.parse(JSON.stringify(reply, (_name, value) => (value?.timeline ? value.id : value)));

/** A request that was stuck in the network arrives again. It does nothing, and gets its first answer with each order as it now stands. */
export async function replayOldRequest({ dice, clock, successes }: World) {
  const { at, once, reply } = dice.recent(successes, 200);
  if (Math.max(clock.latest, clock.now) - at <= DAY) assert.deepEqual(withOrderIds(await once()), withOrderIds(reply));
}

export async function openModelShop(world: World, timeZone: string) {
  const shop = new ModelShop(await world.signIn(`seller${world.shops.length}@example.test`), world.clock, timeZone);
  const profile = { name: 'Pantry', category: 'Grocery', currency: 'USD', audience: 'both', pickupAddress: '1 Market Street', timeZone };
  shop.id = (await world.must(shop.seller, 'POST', '/stores', { ...profile, lat: 45.5, lng: -122.6, published: true })).id;
  shop.path = `/stores/${shop.id}`;
  const slots = [0, 1, 2, 3, 4, 5, 6].map(weekday => ({ weekday, start: '00:00', end: '24:00' }));
  shop.serviceId = (await create(world, shop, 'services', { ...SERVICE, slots })).id;
  const business = await create(world, shop, 'customers', { name: 'Sample Café', isBusiness: true });
  shop.customers = [{ id: business.id, isBusiness: true, buyer: null }, ...world.buyers.map(buyer => ({ buyer }))];
  for (const add of [addProduct, addProduct, addProduct, addProduct, addCoupon, issueGiftCard]) await add(world, shop);
  world.shops.push(shop);
}
