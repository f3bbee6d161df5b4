import { compareOrder } from '../compare/orders';
import { allowed, iso, need } from '../model/basics';
import type { ModelOrder } from '../model/order';
import type { World } from '../world';
import { act } from './act';
import { amountUpTo, METHODS, someItems, someLaterTime, someUnits, someVia } from './choices';

export function accept(world: World, order: ModelOrder) {
  const { picks = [], lines = undefined } = world.dice.chance(0.2) ? someUnits(world, order) : {};
  const { added = [], add = undefined } = world.dice.chance(0.15) ? someItems(world, order, picks) : {};
  const via = someVia(world);
  return act(world, order, 'accept', { remove: lines, add, via }, () => {
    order.shop.needValid({ lines: added });
    order.accept(added, picks, via);
  });
}

export function schedule(world: World, order: ModelOrder) {
  const readyBy = world.dice.chance(0.5) ? someLaterTime(world) : undefined;
  return act(world, order, 'schedule', { readyBy: iso(readyBy) }, () => order.schedule(readyBy));
}

export function promiseTime(world: World, order: ModelOrder) {
  const readyBy = someLaterTime(world);
  return act(world, order, 'time', { readyBy: iso(readyBy) }, () => {
    allowed(order.isInShop());
    order.readyBy = order.promised = readyBy;
  });
}

export const ready = (world: World, order: ModelOrder) => act(world, order, 'ready', {}, () => order.markReady());

export const undo = (world: World, order: ModelOrder) => act(world, order, 'undo', {}, () => order.undo());

export function fulfil(world: World, order: ModelOrder) {
  const collect = world.dice.pick([...METHODS, undefined, undefined]);
  return act(world, order, 'fulfil', { collect }, () => {
    allowed(order.isIn('out_for_delivery') || (order.isIn('ready') && (order.fulfilment === 'pickup' || order.isWithBuyer)));
    order.fulfil(collect);
  });
}

export function reject(world: World, order: ModelOrder) {
  const via = someVia(world);
  return act(world, order, 'reject', { reason: 'Sold out', via }, () => {
    allowed(order.isIn('new'));
    order.close('rejected', { via });
  });
}

export function cancel(world: World, order: ModelOrder) {
  const [restock, via] = [world.dice.chance(0.7), someVia(world)];
  const keep = world.dice.chance(order.kept() > 0 ? 0.7 : 0.1) ? amountUpTo(world, order.kept()) : undefined;
  return act(world, order, 'cancel', { restock, keep, via }, () => {
    allowed(order.isOpen());
    order.close('cancelled', { picks: order.everything(restock), keep, via });
  });
}

export async function cancelAsBuyer(world: World, order: ModelOrder) {
  const buyer = world.dice.chance(0.7) && order.buyer ? order.buyer : world.dice.pick(world.buyers);
  const shown = await world.attempt(buyer, `/buyer/orders/${order.shown.id}/cancel`, {}, () => {
    need(buyer === order.buyer, 'not_found');
    allowed(order.isIn('new') && !order.isConfirmed && order.payments().every(payment => payment.purse === 'gateway'));
    order.close('cancelled');
  });
  if (shown) compareOrder(order, shown);
}
