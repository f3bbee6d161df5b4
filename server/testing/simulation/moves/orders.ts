import { expectLike } from '../compare/expectLike';
import { reloadOrder } from '../compare/orders';
import { allowed, refusalsOf } from '../model/basics';
import type { ModelOrder } from '../model/order';
import type { ModelShop } from '../model/shop';
import type { World } from '../world';
import { act } from './act';
import { someVia } from './choices';
import * as delivery from './deliverySteps';
import * as money from './moneySteps';
import * as status from './statusSteps';

const ALL_STEPS = [...Object.values(status), ...Object.values(money), ...Object.values(delivery)];

function usualSteps(order: ModelOrder) {
  if (order.isIn('new')) return order.wantedAt && !order.isConfirmed ? [status.accept, status.schedule] : [status.accept];
  if (order.isIn('out_for_delivery')) return [delivery.moveDelivery];
  if (order.fulfilment === 'delivery') return [delivery.requestDelivery, delivery.requestDelivery, delivery.post];
  return [order.isIn('accepted') ? status.ready : status.fulfil];
}

/** The other steps that an order in this state is likely to take. */
function sideSteps(order: ModelOrder) {
  const always = [money.refundAmount, money.correctPayment, money.invoice];
  if (order.isClosed()) return always;
  return [
    ...always,
    ...[money.edit, money.edit, money.edit, money.refundSome, money.refundSome],
    order.due > 0 ? money.pay : money.refundAll,
    order.steps.at(-1)?.undo && [status.undo, status.undo],
    order.isInShop() && [status.cancel, order.fulfilment === 'pickup' ? delivery.switchToDelivery : delivery.switchToPickup],
    order.isConfirmed && order.isInShop() && [status.undo, status.promiseTime, status.schedule],
    order.parcels.length > 0 && [status.undo, delivery.post],
    order.shown.channel === 'pos' && money.attachCustomer,
  ].flatMap(steps => steps || []);
}

export async function advanceOrder(world: World, shop: ModelShop) {
  const waiting = shop.orders.filter(order => order.isSeen && order.isOpen() && !order.scheduled);
  const order = world.dice.recent(waiting, 12);
  if (order) await world.dice.pick(usualSteps(order))(world, order);
}

/** Often it stays with one order, so that some have long lives. */
export async function changeOrder(world: World, shop: ModelShop) {
  const canChange = (order?: ModelOrder) => order?.isSeen && (!order.isClosed() || order.kept() > 0);
  if (!canChange(world.inHand) || world.dice.chance(0.4)) world.inHand = world.dice.pick(shop.orders.slice(-25).filter(canChange));
  if (world.inHand) await world.dice.pick(sideSteps(world.inHand))(world, world.inHand);
}

export async function tryAnyStep(world: World, shop: ModelShop) {
  const order = world.dice.recent(shop.orders, world.dice.pick([25, 25, 200]));
  if (order) await world.dice.pick(ALL_STEPS)(world, order);
}

export async function handleFailedRefund(world: World, shop: ModelShop) {
  const order = shop.orders.find(({ refunds }) => refunds.some(refund => refund.status === 'failed'));
  if (!order) return;
  const index = world.dice.between(0, order.refunds.length - 1);
  const [action, via] = world.dice.chance(0.5) ? ['retry'] : ['settle', someVia(world)];
  await act(world, order, `refunds/${order.shown.refunds[index].id}/${action}`, { via }, () => {
    allowed(order.refunds[index].status === 'failed');
    if (action === 'retry') order.refunds[index].status = 'pending';
    else order.finishRefund(order.refunds[index], via);
  });
}

/** Each order of a batch is taken or held back by itself, in the order in which they reached the seller. */
export async function runBatch(world: World, shop: ModelShop) {
  const { dice } = world;
  const chosen = shop.orders.slice(-14).filter(order => order.isSeen && dice.chance(0.4));
  if (chosen.length === 0) return;
  // A buyer's reply does not tell the position.
  for (const order of chosen) if (!order.shown.position) await reloadOrder(world, order);
  chosen.sort((a, b) => a.shown.position - b.shown.position);
  const action = dice.pick(['accept', 'accept', 'ready', 'undo']);
  const body = { action, orders: chosen.map(({ shown }) => ({ id: shown.id })) };
  const heldBack = chosen.flatMap(order => {
    const [code] = refusalsOf(() => order[action === 'ready' ? 'markReady' : action]());
    if (!code) order.changed();
    return code ? [{ order: { id: order.shown.id }, refusal: { code } }] : [];
  });
  expectLike(await world.attempt(shop.seller, `${shop.path}/orders/batch`, body), { heldBack }, 'batch');
  for (const order of chosen) await reloadOrder(world, order);
}
