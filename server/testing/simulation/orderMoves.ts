import assert from 'node:assert/strict';
import { compareOrder, reloadOrder } from './compare';
import { need, type ModelOrder } from './modelOrder';
import type { ModelShop } from './modelShop';
import type { World } from './world';

const DELIVERY_STAGES = ['requested', 'assigned', 'picked_up', 'delivered', 'failed', 'cancelled'];

const allowed = (condition: boolean) => need(condition, 'wrong_status');

/** Now and then the phone has not seen the latest version. */
async function act(world: World, order: ModelOrder, action: string, body: object, rule: () => unknown) {
  const isStale = world.dice.chance(0.03);
  const version = isStale ? order.shown.version - 1 : undefined;
  const shown = await world.attempt(order.shop.seller, `/orders/${order.shown.id}/${action}`, { ...body, version }, () => {
    need(order.isSeen, 'not_found');
    need(!isStale, 'order_changed');
    rule();
  });
  if (shown) compareOrder(order, shown);
}

function someUnits({ dice }: World, order: ModelOrder) {
  const picks = Array.from({ length: dice.between(1, 2) }, () => {
    const index = dice.between(0, order.lines.length - 1);
    return { line: order.lines[index], lineId: order.shown.lines[index].id, qty: dice.between(1, 2), restock: dice.chance(0.7) };
  });
  return { picks, lines: picks.map(({ line, ...named }) => named) };
}

const STEPS: Record<string, (world: World, order: ModelOrder) => Promise<unknown>> = {
  accept(world, order) {
    const { picks = [], lines = undefined } = world.dice.chance(0.2) ? someUnits(world, order) : {};
    return act(world, order, 'accept', { remove: lines }, () => order.accept(picks));
  },
  reject: (world, order) =>
    act(world, order, 'reject', { reason: 'Sold out' }, () => {
      allowed(order.isIn('new'));
      order.close('rejected');
    }),
  ready: (world, order) =>
    act(world, order, 'ready', {}, () => {
      allowed(order.isIn('accepted') && order.fulfilment === 'pickup');
      order.status = 'ready';
    }),
  pickup: (world, order) =>
    act(world, order, 'pickup', {}, () => {
      allowed(order.isIn('new', 'accepted', 'ready') && order.fulfilment === 'delivery');
      order.fulfilment = 'pickup';
    }),
  fulfil(world, order) {
    const collect = world.dice.pick(['cash', 'card', undefined]);
    return act(world, order, 'fulfil', { collect }, () => {
      allowed(order.isIn('out_for_delivery') || (order.isIn('ready') && order.fulfilment === 'pickup'));
      order.fulfil(Boolean(collect));
    });
  },
  payment: (world, order) =>
    act(world, order, 'payment', { method: world.dice.pick(['cash', 'card']) }, () => {
      allowed(order.due > 0);
      order.collect();
    }),
  cancel(world, order) {
    const restock = world.dice.chance(0.7);
    return act(world, order, 'cancel', { restock }, () => {
      allowed(order.isOpen());
      order.close('cancelled', order.everything(restock));
    });
  },
  refundSome(world, order) {
    const { picks, lines } = someUnits(world, order);
    return act(world, order, 'refund', { lines }, () => order.refund(picks));
  },
  refundAll(world, order) {
    const restock = world.dice.chance(0.7);
    return act(world, order, 'refund', { restock }, () => order.refund(order.everything(restock)));
  },
  async cancelAsBuyer(world, order) {
    const buyer = world.dice.chance(0.7) && order.buyer ? order.buyer : world.dice.pick(world.buyers);
    const shown = await world.attempt(buyer, `/buyer/orders/${order.shown.id}/cancel`, {}, () => {
      need(buyer === order.buyer, 'not_found');
      allowed(order.isIn('new') && !order.hasRecordedPayment);
      order.close('cancelled');
    });
    if (shown) compareOrder(order, shown);
  },
  async requestDelivery(world, order) {
    const { seller } = order.shop;
    const orderId = order.shown.id;
    const quote = await world.attempt(seller, '/deliveries', { orderId }, () => {
      need(order.isSeen, 'not_found');
      allowed(order.isIn('accepted', 'ready') && order.fulfilment === 'delivery');
    });
    if (!quote) return;
    const delivery = await world.attempt(seller, '/deliveries', { orderId, quoteId: quote.quoteId }, () => {});
    order.status = 'out_for_delivery';
    order.pastDelivery = order.delivery;
    order.delivery = { id: delivery.id, link: delivery.driverUrl, status: 'requested' };
    await reloadOrder(world, order);
  },
  /** From the driver's page or the app, and sometimes about a delivery that ended long ago. */
  async moveDelivery(world, order) {
    const { dice } = world;
    const delivery = (dice.chance(0.3) && order.pastDelivery) || order.delivery;
    if (!delivery) return;
    const status = dice.pick([...DELIVERY_STAGES, 'delivered']);
    const collect = dice.pick(['cash', 'card', undefined]);
    const [from, to] = [DELIVERY_STAGES.indexOf(delivery.status), DELIVERY_STAGES.indexOf(status)];
    const isLive = from <= 2;
    const move = () => {
      if (status === 'delivered') return order.fulfil(Boolean(collect));
      delivery.status = status;
      if (to > 2) order.status = 'ready';
    };
    if (['picked_up', 'delivered', 'failed'].includes(status) && dice.chance(0.5)) {
      const answer = await world.submitForm(delivery.link, {
        stop: delivery.id,
        status,
        collect: (isLive && collect) || 'none',
        due: String(order.due),
        reason: 'Away',
      });
      assert.ok(answer < 400 || (!isLive && answer === 404), `The driver's page answered ${answer} to ${status} after ${delivery.status}.`);
      if (isLive) move();
    } else {
      await world.attempt(order.shop.seller, `/deliveries/${delivery.id}/status`, { status, collect }, () => {
        allowed(isLive && to > from);
        move();
      });
    }
    await reloadOrder(world, order);
  },
};

function usualStep({ status, fulfilment }: ModelOrder) {
  if (status === 'new') return 'accept';
  if (status === 'out_for_delivery') return 'moveDelivery';
  if (fulfilment === 'delivery') return 'requestDelivery';
  return status === 'accepted' ? 'ready' : 'fulfil';
}

export async function advanceOrder(world: World, shop: ModelShop) {
  const waiting = shop.orders.filter(order => order.isSeen && order.isOpen());
  const order = world.dice.recent(waiting, 12);
  if (order) await STEPS[usualStep(order)](world, order);
}

export async function tryAnyStep(world: World, shop: ModelShop) {
  const order = world.dice.recent(shop.orders, 25);
  if (order) await STEPS[world.dice.pick([...Object.keys(STEPS), 'refundSome', 'refundSome', 'refundSome'])](world, order);
}

export async function handleFailedRefund(world: World, shop: ModelShop) {
  const order = shop.orders.find(({ refunds }) => refunds.some(refund => refund.status === 'failed'));
  if (!order) return;
  const index = world.dice.between(0, order.refunds.length - 1);
  const [action, status] = world.dice.chance(0.7) ? ['retry', 'pending'] : ['settle', 'done'];
  await act(world, order, `refunds/${order.shown.refunds[index].id}/${action}`, {}, () => {
    allowed(order.refunds[index].status === 'failed');
    order.refunds[index].status = status;
  });
}
