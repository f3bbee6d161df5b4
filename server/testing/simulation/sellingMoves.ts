import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { compareOrder, reloadOrder } from './compare';
import { ModelOrder, need } from './modelOrder';
import { priced, type ModelShop } from './modelShop';
import { DAY, MINUTE, type World } from './world';

function choose({ dice }: World, shop: ModelShop, customer) {
  const products = dice.chance(0.1) ? shop.products : shop.products.filter(product => !product.isDeleted);
  const wanted = Array.from({ length: dice.between(1, 3) }, () => ({ product: dice.recent(products, 6), qty: dice.between(1, 5) }));
  const coupon = dice.chance(0.3) ? dice.recent(shop.coupons, 3) : undefined;
  return { wanted, customer, coupon, giftCard: dice.chance(0.3) ? dice.recent(shop.giftCards, 4) : undefined };
}

const bodyFor = (shop: ModelShop, cart, paymentMethod: string) => ({
  storeId: shop.id,
  lines: cart.lines.map(({ product, qty, unitPrice }) => ({ productId: product.id, qty, unitPrice })),
  customerId: cart.customer?.id,
  couponCode: cart.coupon?.code.toLowerCase(),
  giftCardCode: cart.giftCard?.code,
  paymentMethod,
});

/** From the buyer app, or taken by phone if there is no buyer. */
export async function placeOrder(world: World, shop: ModelShop) {
  const { dice } = world;
  const buyer = dice.chance(0.85) ? dice.pick(world.buyers) : null;
  const cart = priced(
    choose(
      world,
      shop,
      shop.customers.find(customer => customer.buyer === buyer)
    )
  );
  const fulfilment = dice.pick(['pickup', 'delivery']);
  const address = { deliveryAddress: '2 Hill Road', deliveryLat: 45.53, deliveryLng: -122.66 };
  const wantedAt = dice.chance(0.3) ? world.clock.now + dice.between(-30 * MINUTE, 2 * DAY) : undefined;
  const details = { fulfilment, ...address, wantedAt: wantedAt && new Date(wantedAt).toISOString(), customer: { name: 'Sample Buyer' } };
  const body = { ...bodyFor(shop, cart, dice.pick(['cash', 'card'])), ...details };
  let order: ModelOrder;
  const shown = await world.attempt(buyer ?? shop.seller, buyer ? '/buyer/orders' : `${shop.path}/orders`, body, () => {
    const { now } = world.clock;
    shop.needValid(cart, () => need((wantedAt ?? now) >= now - 15 * MINUTE, 'invalid'));
    need(!buyer || Math.max(now, wantedAt ?? now) >= shop.pausedUntil, 'store_paused');
    order = Object.assign(new ModelOrder(shop, cart), { buyer, fulfilment, wantedAt });
    order.isSeen = !(buyer && body.paymentMethod === 'card' && order.due > 0);
  });
  if (!shown) return;
  cart.customer.id = shown.customerId;
  compareOrder(order, shown);
  // Some buyers walk away from the checkout.
  if (!order.isSeen && dice.chance(0.95)) shop.openCheckouts.push(Object.assign(order, { checkoutUrl: shown.checkoutUrl }));
}

export async function finishCheckout(world: World, shop: ModelShop) {
  const { dice } = world;
  const [order] = shop.openCheckouts.splice(dice.between(0, shop.openCheckouts.length - 1), 1);
  if (!order) return;
  const isPaid = dice.chance(0.85);
  if (isPaid) {
    order.expireBy(world.clock.now);
    order.payOnline();
  } else if (order.isOpen()) order.close('cancelled');
  assert.equal(await world.submitForm(order.checkoutUrl, { outcome: isPaid ? 'paid' : 'failed' }), 200);
  // The first outcome stands.
  if (dice.chance(0.2)) await world.submitForm(order.checkoutUrl, { outcome: dice.pick(['paid', 'failed']) });
  await reloadOrder(world, order);
}

async function recordSale(world: World, shop: ModelShop, cart, body, soldAt: number, rule = () => {}) {
  let order: ModelOrder;
  const shown = await world.attempt(shop.seller, '/pos/orders', body, () => {
    rule();
    order = new ModelOrder(shop, cart, soldAt);
    const total = cart.subtotal - cart.discount - cart.giftCardApplied;
    order.take(body.paymentMethod === 'card' ? 'gateway' : 'cash', total, soldAt);
    // A later count already lacks what was sold offline.
    for (const { product, qty } of cart.lines)
      if (body.offline && product?.countedAt > soldAt && !product.madeToOrder) product.stock += qty;
    order.takeStock();
    order.fulfil(undefined, soldAt);
    order.steps = [];
  });
  if (!shown) return;
  compareOrder(order, shown);
  // The queue sends it again, under no key.
  if (world.dice.chance(0.2)) assert.equal((await world.must(shop.seller, 'POST', '/pos/orders', body)).id, shown.id);
}

const walkIn = (world: World, shop: ModelShop) => choose(world, shop, world.dice.chance(0.3) ? shop.customers[0] : undefined);
const saleBody = (shop: ModelShop, cart, method: string) => ({ ...bodyFor(shop, cart, method), offlineId: randomUUID() });

export function sellAtTill(world: World, shop: ModelShop) {
  const cart = priced(walkIn(world, shop));
  const body = saleBody(shop, cart, 'cash');
  const isStale = world.dice.chance(0.05);
  if (isStale) body.lines[0].unitPrice++;
  return recordSale(world, shop, cart, body, world.clock.now, () => {
    shop.needValid(cart);
    need(!isStale, 'price_changed');
    shop.needStock(cart.lines);
  });
}

/** The phone believed an old gift balance, and its clock may be wrong. */
export function syncOfflineSale(world: World, shop: ModelShop) {
  const { dice, clock } = world;
  const choice = walkIn(world, shop);
  const cart = priced(choice, choice.giftCard ? dice.between(1, choice.giftCard.initial) : 0);
  const soldAt = clock.now + dice.between(-DAY, 60 * MINUTE);
  const offline = { soldAt: new Date(soldAt).toISOString(), discount: cart.discount, giftCardApplied: cart.giftCardApplied };
  return recordSale(world, shop, cart, { ...saleBody(shop, cart, 'cash'), offline }, Math.min(soldAt, clock.now));
}

export async function chargeCardAtTill(world: World, shop: ModelShop) {
  const cart = priced(walkIn(world, shop));
  if (cart.subtotal === cart.discount + cart.giftCardApplied) return;
  const body = saleBody(shop, cart, 'card');
  const charge = await world.attempt(shop.seller, '/pos/charge', body, () => {
    shop.needValid(cart);
    shop.needStock(cart.lines);
  });
  if (!charge) return;
  const outcome = world.dice.pick(['paid', 'paid', 'paid', 'failed', 'stall']);
  await world.submitForm(charge.checkoutUrl, { outcome });
  shop.tillPayments.push({ cart, body: { ...body, paymentRef: charge.paymentRef }, isPaid: outcome === 'paid', at: world.clock.now });
}

/** Other things have happened since the charge, and a paid sale stands all the same. */
export async function finishCardSale(world: World, shop: ModelShop) {
  const payment = shop.tillPayments.shift();
  if (!payment) return;
  await recordSale(world, shop, payment.cart, payment.body, payment.at, () => need(payment.isPaid, 'payment_not_paid'));
}
