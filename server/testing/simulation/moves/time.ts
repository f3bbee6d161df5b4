import assert from 'node:assert/strict';
import { sweepExpired } from '../../../store/sweep';
import { DAY, MINUTE } from '../model/basics';
import type { ModelShop } from '../model/shop';
import type { World } from '../world';

export function jumpClock({ dice, clock }: World) {
  clock.latest = Math.max(clock.latest, clock.now);
  clock.now += dice.pick([dice.between(-20 * MINUTE, 0), dice.between(0, 45 * MINUTE), dice.between(0, DAY)]);
}

const isRefunding = ({ refunds }) => refunds.some(({ status }) => status === 'pending');

/** Waits out the longest backoff, so that every waiting refund meets the gateway in whatever state it is now. */
export async function runOutbox(world: World, _shop?: ModelShop, weather?: string) {
  const { dice, clock, bank, server, shops } = world;
  clock.now = Math.max(clock.latest, clock.now) + 5 * MINUTE + dice.between(1, MINUTE);
  bank.weather = weather ?? dice.pick(['up', 'up', 'down', 'deaf', 'refusing']);
  const orders = shops.flatMap(shop => shop.orders);
  const mayBeOverdue = orders.filter(order => !order.isSeen && isRefunding(order));
  // An overdue refund flags its order, at a time that the rules leave open. These are the orders on which that change shows.
  const watched = orders.filter(order => order.isSeen && isRefunding(order) && (order.lastReport || order.isConfirmed));
  const versionOf = async ({ shop, shown }) => (await world.must(shop.seller, 'GET', `${shop.path}/orders/${shown.id}`)).version;
  const versions = [];
  for (const order of watched) versions.push(await versionOf(order));
  for (const order of orders) {
    order.expireBy(clock.now);
    if (order.scheduled && !order.shouldWait()) {
      order.changed();
      world.count('later days: back in New on its day');
    }
    for (const refund of order.refunds.filter(({ status }) => status === 'pending' && bank.weather !== 'down')) {
      if (!refund.hasMoved && bank.weather !== 'refusing') {
        refund.hasMoved = true;
        order.returnedToCard += refund.card;
      }
      if (bank.weather !== 'deaf' && refund.hasMoved) order.finishRefund(refund);
      else if (bank.weather !== 'deaf') refund.status = 'failed';
      if (refund.status !== 'pending') order.changed();
      if (refund.status === 'failed') order.reachSeller();
    }
  }
  await server.runJobs();
  for (const [index, order] of watched.entries()) if ((await versionOf(order)) > versions[index]) order.changed();
  // A refund that is overdue shows its order to the seller. That job runs beside the refund's own, and either may come first.
  for (const order of mayBeOverdue) {
    const { status } = await world.send(order.shop.seller, 'GET', `${order.shop.path}/orders/${order.shown.id}`);
    if (status === 200) order.reachSeller();
  }
  await sweepExpired(server.backend);
}

const withOrderIds = reply => JSON.parse(JSON.stringify(reply, (_name, value) => (value?.timeline ? value.id : value)));

/** A request that was stuck in the network arrives again. It does nothing, and gets its first answer with each order as it now stands. */
export async function replayOldRequest({ dice, clock, successes }: World) {
  const { at, once, reply } = dice.recent(successes, 200);
  if (Math.max(clock.latest, clock.now) - at <= DAY) assert.deepEqual(withOrderIds(await once()), withOrderIds(reply));
}
