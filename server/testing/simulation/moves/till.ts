import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { compareOrder } from '../compare/orders';
import { DAY, iso, MINUTE, need, needAll } from '../model/basics';
import { priced } from '../model/lines';
import { ModelOrder } from '../model/order';
import { recordOf, type ModelShop } from '../model/shop';
import { takeStock } from '../model/stock';
import type { World } from '../world';
import { cartBody, countCart, someChoice, someExpectedTotal, someProducts } from './carts';
import { someCharge, someCustomer, somePercent, TAX_MODES } from './choices';

function someSale(world: World, shop: ModelShop, method: string) {
  const { dice } = world;
  const named = dice.chance(0.5) ? someCustomer(world, shop) : undefined;
  const [products, charge] = [someProducts(world, shop, named), someCharge(world, shop)];
  const service = { kind: 'service', product: shop.service, qty: dice.between(1, 2), unitPrice: shop.service.price };
  const choice = someChoice(
    world,
    shop,
    named,
    dice.pick([products, products, products, [charge, ...products], [...products, service], [charge]])
  );
  return { named, choice, body: { ...cartBody(shop, named, choice, method), offlineId: randomUUID() } };
}

/** A sale that the server may refuse. The till may show an old price. */
function someConnectedSale(world: World, shop: ModelShop, method: string) {
  const { named, choice, body } = someSale(world, shop, method);
  const cart = priced(choice);
  const expectedTotal = someExpectedTotal(world, cart);
  const isStale = cart.lines[0].product && world.dice.chance(0.05);
  if (isStale) body.lines[0].unitPrice++;
  const rule = () =>
    needAll(
      () => shop.needValid(cart),
      () => need(!isStale && (expectedTotal ?? cart.total) === cart.total, 'price_changed'),
      () => shop.needStock(cart.lines)
    );
  return { named, cart, body: { ...body, expectedTotal }, rule, soldAt: world.clock.now };
}

async function recordSale(world: World, shop: ModelShop, { named, cart, body, soldAt, rule = undefined }) {
  const shown = await world.attempt(shop.seller, '/pos/orders', body, rule);
  if (!shown) return;
  const order = new ModelOrder(shop, { ...cart, customer: recordOf(named) }, soldAt);
  order.reachSeller();
  order.take(body.paymentMethod === 'card' ? 'gateway' : 'cash', cart.total, soldAt);
  for (const { product, qty } of cart.lines) {
    if (!body.offline || !(product?.countedAt > soldAt) || product.madeToOrder) continue;
    // The count already lacks these units, so the sale takes none of it.
    product.stock += qty;
    world.count('offline: sold before a count');
  }
  takeStock(order.lines);
  order.sell(soldAt);
  compareOrder(order, shown);
  countCart(world, named, cart);
  // The queue sends it again, under no key.
  if (world.dice.chance(0.2)) assert.equal((await world.must(shop.seller, 'POST', '/pos/orders', body)).id, shown.id);
}

export const sellAtTill = (world: World, shop: ModelShop) => recordSale(world, shop, someConnectedSale(world, shop, 'cash'));

/** The phone believed an old gift balance and old tax, or is too old to know of tax. Its clock may be wrong. */
export function syncOfflineSale(world: World, shop: ModelShop) {
  const { dice, clock } = world;
  const { named, choice, body } = someSale(world, shop, 'cash');
  const onReceipt = dice.chance(0.6) ? dice.pick(TAX_MODES) : undefined;
  const taxMode = onReceipt ?? (shop.tax.mode === 'included' ? 'included' : 'none');
  const drafts = shop.withPercents(choice.drafts, taxMode, choice.customer);
  if (onReceipt) {
    const percents = taxMode === 'none' ? [0] : [somePercent(world), somePercent(world)];
    drafts.forEach((draft, index) => (draft.taxPercent = body.lines[index].taxPercent = dice.pick(percents)));
  }
  const cart = priced({ ...choice, drafts, taxMode }, choice.giftCard ? dice.between(1, choice.giftCard.initial) : 0);
  const soldAt = clock.now + dice.between(-dice.pick([DAY, 90 * MINUTE]), 60 * MINUTE);
  const offline = { soldAt: iso(soldAt), discount: cart.discount, giftCardApplied: cart.giftCardApplied, taxMode: onReceipt };
  world.count(`offline: ${onReceipt ? 'with' : 'without'} taxMode, tax ${taxMode}`);
  return recordSale(world, shop, { named, cart, body: { ...body, offline }, soldAt: Math.min(soldAt, clock.now) });
}

export async function chargeCardAtTill(world: World, shop: ModelShop) {
  const sale = someConnectedSale(world, shop, 'card');
  const charge = sale.cart.total > 0 && (await world.attempt(shop.seller, '/pos/charge', sale.body, sale.rule));
  if (!charge) return;
  const outcome = world.dice.pick(['paid', 'paid', 'paid', 'failed', 'stall']);
  await world.submitForm(charge.checkoutUrl, { outcome });
  const rule = () => need(outcome === 'paid', 'payment_not_paid');
  shop.tillPayments.push({ ...sale, body: { ...sale.body, paymentRef: charge.paymentRef }, rule });
}

/** Other things have happened since the charge, and a paid sale stands all the same. */
export async function finishCardSale(world: World, shop: ModelShop) {
  const sale = shop.tillPayments.shift();
  if (sale) await recordSale(world, shop, sale);
}
