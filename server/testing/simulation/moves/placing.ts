import assert from 'node:assert/strict';
import { expectLike } from '../compare/expectLike';
import { compareOrder, reloadOrder } from '../compare/orders';
import { DAY, iso, MINUTE, need, needAll } from '../model/basics';
import { expectedLine, priced, totalsOf } from '../model/lines';
import { ModelOrder } from '../model/order';
import type { ModelShop } from '../model/shop';
import { feeItems, needWithinTerms, usualFee } from '../model/terms';
import type { World } from '../world';
import { cartBody, countCart, someChoice, someExpectedTotal, someProducts } from './carts';
import { ADDRESSES, someCustomer } from './choices';

async function compareQuote(world: World, buyer, body, { taxMode, lines, taxes, giftCardApplied }, rule: () => void) {
  const quote = await world.ask(buyer, '/buyer/orders/quote', body, rule);
  const expected = { ...totalsOf(taxMode, lines, giftCardApplied), lines: lines.map(expectedLine), taxes: taxMode === 'none' ? [] : taxes };
  if (quote) expectLike(quote, expected, 'quote');
}

/** From the buyer app, or taken by phone if there is no buyer. */
export async function placeOrder(world: World, shop: ModelShop) {
  const { dice } = world;
  const { now } = world.clock;
  const buyer = dice.chance(0.75) ? dice.pick(world.buyers) : null;
  const named = buyer ? shop.customers.find(customer => customer.buyer === buyer && !customer.mergedInto) : someCustomer(world, shop);
  const choice = someChoice(world, shop, named, someProducts(world, shop, named));
  const fulfilment = dice.pick(['pickup', 'delivery']);
  const { km, ...address } = dice.pick(ADDRESSES);
  const wantedAt = dice.chance(0.4) ? now + dice.between(-30 * MINUTE, dice.pick([DAY / 8, DAY, 2 * DAY])) : undefined;
  const deliveryFee = buyer ? undefined : dice.pick([undefined, undefined, 0, dice.between(1, 900)]);
  const fee = feeItems(shop, fulfilment === 'delivery' ? (deliveryFee ?? usualFee(shop, choice)) : 0);
  const cart = priced({ ...choice, drafts: [...choice.drafts, ...shop.withPercents(fee, choice.taxMode, choice.customer)] });
  const expectedTotal = someExpectedTotal(world, cart);
  const details = { fulfilment, ...address, deliveryFee, expectedTotal, wantedAt: iso(wantedAt), customer: { name: 'Sample Buyer' } };
  const body = { ...cartBody(shop, named, choice, dice.pick(['cash', 'card'])), ...details };
  const rule = () =>
    needAll(
      () => shop.needValid(cart),
      () => need((wantedAt ?? now) >= now - 15 * MINUTE, 'invalid'),
      () => buyer && needWithinTerms(shop, cart, { fulfilment, km, wantedAt }),
      () => need((expectedTotal ?? cart.total) === cart.total, 'price_changed')
    );

  if (buyer && dice.chance(0.25)) await compareQuote(world, buyer, body, cart, rule);
  const shown = await world.attempt(buyer ?? shop.seller, buyer ? '/buyer/orders' : `${shop.path}/orders`, body, rule);
  if (!shown) return;
  const order = Object.assign(new ModelOrder(shop, cart), { buyer, fulfilment, wantedAt });
  if (!(buyer && body.paymentMethod === 'card' && order.due > 0)) order.reachSeller();
  cart.customer.id ??= shown.customerId;
  compareOrder(order, shown);
  countCart(world, named, cart);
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
