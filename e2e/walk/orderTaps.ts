// What the sellers' moves on an order share: choosing the order, reaching its buttons, and checking what a button promised.
import assert from 'node:assert/strict';
import { isForToday, isIn, linesOf, money, numberInDetail, shortagesOf, sum } from './facts';
import { named, ordersAtHand, showCard, showDetail, type Move, type Turn } from './moves';
import type { Phone, Truth } from './world';

export const DETAIL = 'order-detail';
export const typed = (cents: number) => (cents / 100).toFixed(2);
export const present = async ({ world }: Turn, order) => (await world.readTruth()).orders.find(({ id }) => id === order.id);

/** Taps what sends an action. The server must take it, and move the money that the button named. */
export async function send(turn: Turn, order, name: RegExp, within?: string) {
  const label = await turn.phone.tap(name, within);
  const after = await present(turn, order);
  assert.ok(after.version + after.packingVersion > order.version + order.packingVersion, `"${label}" did nothing to #${order.number}.`);
  const returned = sum(after.refunds.slice(order.refunds.length).map(refund => refund.amount - refund.fromDue));
  assert.equal(money(returned), label.match(/refund (\$[\d.,]+)/i)?.[1] ?? money(0), `"${label}" returned ${money(returned)}.`);
  if (label.endsWith(' due')) assert.ok(label.includes(money(after.due)), `"${label}" left ${money(after.due)} due.`);
  return label;
}

/** A move on any order at hand that it suits. */
export function onOrder(weight: number, suits: (order, turn: Turn) => unknown, act: (turn: Turn, order) => Promise<unknown>): Move {
  const suited = (turn: Turn) => ordersAtHand(turn).filter(order => suits(order, turn));
  return {
    weight,
    when: turn => !turn.phone.sight.sheet && suited(turn).length,
    async play(turn) {
      const order = turn.dice.pick(suited(turn));
      return `#${order.number} ${(await act(turn, order)) ?? ''}`;
    },
  };
}

export const inDetail =
  (...names: RegExp[]) =>
  async (turn: Turn, order) => {
    await showDetail(turn, order);
    for (const [index, name] of names.entries()) await turn.phone.tap(name, index === 0 ? DETAIL : undefined);
  };
export const fromMenu = (name: RegExp) => inDetail(/^More actions$/, name);

export const isToConfirm = (order, { products, now }: Truth) =>
  order.status === 'new' &&
  !order.scheduled &&
  !isForToday(order, now) &&
  linesOf(order).some(line => products.some(({ id, madeToOrder }) => id === line.productId && !madeToOrder));

export function stepOf(order, { truth }: Turn) {
  if (isToConfirm(order, truth)) return 'Confirm for ';
  if (order.status === 'new') return !order.scheduled && 'Accept';
  if (order.status === 'fulfilled') return order.due > 0 && `Collect ${money(order.due)}`;
  if (order.status === 'out_for_delivery' || (order.status === 'ready' && order.timeline.at(-1).type === 'driver_delivered'))
    return 'Mark fulfilled';
  return order.fulfilment === 'pickup' && { accepted: 'Mark ready', ready: 'Mark fulfilled' }[order.status];
}
export const takesOneTap = (order, turn: Turn) =>
  stepOf(order, turn) &&
  (isToConfirm(order, turn.truth) || !shortagesOf(order, turn.truth).length) &&
  (isIn(order, 'new', 'accepted') || !order.due);

/** In the detail if that is open, and otherwise on the card. */
export async function takeStep(turn: Turn, order) {
  const isOpen = numberInDetail(turn.phone.sight) === order.number;
  await (isOpen ? showDetail : showCard)(turn, order);
  const step = stepOf(order, turn);
  const name = isToConfirm(order, turn.truth) ? /^Confirm for / : named(isOpen ? step : `${step}, order #${order.number}`);
  const within = isOpen ? DETAIL : `order-${order.number}`;
  return takesOneTap(order, turn) ? send(turn, order, name, within) : turn.phone.tap(name, within);
}

export async function addProduct(phone: Phone, name: string) {
  if (phone.name === 'phone') await phone.tap(/^Add products$/);
  await phone.tap(new RegExp(`^Add ${name},`));
  if (phone.name === 'phone') await phone.tap(/^Done/);
}

/** Tomorrow or the day after, at a time that no change of the clocks skips or repeats. */
export async function typeLaterTime({ world, dice, phone }: Turn, label: string) {
  const time = world
    .time()
    .plus({ days: dice.between(1, 2) })
    .set({ hour: dice.pick([0, 3, 9, 23]), minute: 30 });
  await phone.type(named(`${label}: day`), time.toISODate());
  await phone.type(named(`${label}: time`), time.toFormat('h:mm a'));
  return time.startOf('minute').toUTC().toISO();
}

export const isUndoable = order => ['scheduled', 'accepted', 'ready', 'fulfilled'].includes(order.timeline.at(-1).type);
