import { expectLike } from '../compare/expectLike';
import { allowed, need } from '../model/basics';
import { issueInvoice, reissueInvoice } from '../model/invoices';
import type { ModelOrder } from '../model/order';
import { recordOf } from '../model/shop';
import { takenByAmount } from '../model/tax';
import type { World } from '../world';
import { act, sendAction } from './act';
import { amountUpTo, METHODS, someCustomer, someItems, someUnits, someVia } from './choices';

export function edit(world: World, order: ModelOrder) {
  const kind = world.dice.pick(['add', 'remove', 'swap', 'swap', 'swap']);
  const { picks = [], lines = undefined } = kind === 'add' ? {} : someUnits(world, order);
  const { added = [], add = undefined } = kind === 'remove' ? {} : someItems(world, order, picks);
  const via = someVia(world);
  return act(world, order, 'edit', { remove: lines, add, via }, () => {
    order.shop.needValid({ lines: added });
    order.edit(added, picks, via);
  });
}

export function pay(world: World, order: ModelOrder) {
  const method = world.dice.pick(METHODS);
  const amount = world.dice.chance(0.6) ? amountUpTo(world, order.due) : undefined;
  return act(world, order, 'payment', { method, amount }, () => {
    allowed(order.due > 0);
    need((amount ?? 0) <= order.due, 'over_payment');
    order.pay(method, amount);
  });
}

export async function correctPayment(world: World, order: ModelOrder) {
  const index = world.dice.between(0, order.payments().length - 1);
  const [payment, method] = [order.payments()[index], world.dice.pick([...METHODS, 'none'])];
  if (payment)
    await act(world, order, `payments/${order.shown.payments[index].id}/correct`, { method }, () => order.correct(payment, method));
}

export function refundSome(world: World, order: ModelOrder) {
  const [{ picks, lines }, via] = [someUnits(world, order), someVia(world)];
  return act(world, order, 'refund', { lines, via }, () => order.refund(picks, via));
}

export function refundAmount(world: World, order: ModelOrder) {
  const [amount, via] = [amountUpTo(world, order.value()), someVia(world)];
  return act(world, order, 'refund', { amount, via }, () => {
    allowed(!order.isClosed() || order.kept() > 0);
    need(amount <= order.value(), 'over_refund');
    order.lowerValue(takenByAmount(order.left, amount), via);
    if (order.isClosed()) world.count('books: refund of what a cancel kept');
  });
}

export function refundAll(world: World, order: ModelOrder) {
  const [restock, via] = [world.dice.chance(0.7), someVia(world)];
  return act(world, order, 'refund', { restock, via }, () => order.refund(order.everything(restock), via));
}

export async function invoice(world: World, order: ModelOrder) {
  const reissue = world.dice.chance(0.4);
  const shown = await (order.firstInvoice && !reissue
    ? world.attempt(order.shop.seller, `/orders/${order.shown.id}/invoice`, {})
    : sendAction(world, order, 'invoice', { reissue }, () => issueInvoice(order)));
  if (shown) expectLike(shown, order.firstInvoice, 'invoice');
}

export function attachCustomer(world: World, order: ModelOrder) {
  const named = someCustomer(world, order.shop);
  return act(world, order, 'customer', { customerId: named.id }, () => {
    allowed(order.shown.channel === 'pos');
    if (order.customer === recordOf(named)) return;
    if (!order.isClosed()) reissueInvoice(order);
    order.customer = recordOf(named);
  });
}
