import { DAY, iso, MINUTE, need } from '../model/basics';
import type { ModelShop } from '../model/shop';
import type { World } from '../world';
import { someCustomer, somePrice, someRateId } from './choices';

export async function addProduct(world: World, shop: ModelShop) {
  const { dice } = world;
  const fields = {
    name: 'Jam',
    price: somePrice(world),
    wholesalePrice: dice.chance(0.5) ? somePrice(world) : null,
    taxRateId: someRateId(world, shop),
    stock: dice.between(0, 100),
    lowStockAt: 5,
    madeToOrder: dice.chance(0.15),
  };
  const { id } = await world.attempt(shop.seller, `${shop.path}/products`, { ...fields, shippable: true, weightGrams: 300 });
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

function countStock(world: World, shop: ModelShop, product) {
  const body = { stock: world.dice.between(0, 200), expectedStock: product.stock + Number(world.dice.chance(0.1)) };
  return world.patch(shop.seller, `${shop.path}/products/${product.id}`, body, () => {
    need(body.expectedStock === product.stock, 'stock_changed');
    Object.assign(product, { stock: body.stock, countedAt: world.clock.now });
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
  if (dice.chance(0.2)) return receiveOrWaste(world, shop, product);
  if (dice.chance(0.55)) return countStock(world, shop, product);
  const madeToOrder = dice.chance(0.3);
  const noticeMinutes = madeToOrder && dice.chance(0.3) ? dice.between(1, 600) : null;
  const edit = dice.pick([{ price: somePrice(world) }, { taxRateId: someRateId(world, shop) }, { madeToOrder, noticeMinutes }]);
  return world.patch(shop.seller, path, edit, () => Object.assign(product, edit));
}

export async function addCoupon(world: World, shop: ModelShop) {
  const { dice, clock } = world;
  const fields = {
    code: `SAVE${shop.coupons.length}`,
    ...(dice.chance(0.5) ? { type: 'percent', value: dice.between(1, 100) } : { type: 'fixed', value: dice.between(1, 5000) }),
    minSubtotal: dice.pick([0, 0, 2000]),
    startsAt: shop.day(clock.now + dice.between(-DAY, DAY / 8)),
    endsAt: shop.day(clock.now + dice.between(DAY / 8, DAY)),
    maxUses: dice.between(1, 20),
  };
  shop.coupons.push({ id: (await world.attempt(shop.seller, `${shop.path}/coupons`, fields)).id, ...fields, used: 0 });
}

export async function addService(world: World, shop: ModelShop) {
  const slots = [0, 1, 2, 3, 4, 5, 6].map(weekday => ({ weekday, start: '00:00', end: '24:00' }));
  const fields = { name: 'Class', price: 4500, taxRateId: null, durationMin: 60, bufferMin: 15, capacity: 2, slots };
  // On an order, a service is like a product that moves no stock.
  shop.service = { id: (await world.attempt(shop.seller, `${shop.path}/services`, fields)).id, ...fields, madeToOrder: true };
}

export function editService(world: World, shop: ModelShop) {
  const edit = { price: somePrice(world), taxRateId: someRateId(world, shop) };
  return world.patch(shop.seller, `${shop.path}/services/${shop.service.id}`, edit, () => Object.assign(shop.service, edit));
}

export async function bookService(world: World, shop: ModelShop) {
  const { dice, clock } = world;
  const { id, durationMin, bufferMin, capacity } = shop.service;
  const start = (Math.floor(clock.now / DAY) + 2) * DAY + (40 + dice.between(0, 15)) * 15 * MINUTE;
  const body = { serviceId: id, start: iso(start), customerId: someCustomer(world, shop).id };
  await world.attempt(shop.seller, `${shop.path}/bookings`, body, () => {
    need(!shop.closedDays.includes(shop.day(start)), 'outside_hours');
    const length = (durationMin + bufferMin) * MINUTE;
    for (let at = start; at < start + length; at += 15 * MINUTE) {
      need(shop.bookings.filter(other => other <= at && at < other + length).length < capacity, 'slot_full');
    }
    shop.bookings.push(start);
  });
}
