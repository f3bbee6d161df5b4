// A seller's actions. One that needs a sheet is two moves, so that others can act while the sheet is open.
import assert from 'node:assert/strict';
import { goTo, isFree, named, ordersAtHand, placeOrder, showCard, showDetail, showTab, type Move, type Turn } from './moves';
import { isClosed, isForToday, isIn, isInShop, linesOf, listsOf, money, numberInDetail, owedBy, shortagesOf, sum, valueOf } from './oracle';
import type { Phone, Truth } from './world';

const DETAIL = 'order-detail';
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
function onOrder(weight: number, suits: (order, turn: Turn) => unknown, act: (turn: Turn, order) => Promise<unknown>): Move {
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

const inDetail =
  (...names: RegExp[]) =>
  async (turn: Turn, order) => {
    await showDetail(turn, order);
    for (const [index, name] of names.entries()) await turn.phone.tap(name, index === 0 ? DETAIL : undefined);
  };
const fromMenu = (name: RegExp) => inDetail(/^More actions$/, name);

const isToConfirm = (order, { products, now }: Truth) =>
  order.status === 'new' &&
  !order.scheduled &&
  !isForToday(order, now) &&
  linesOf(order).some(line => products.some(({ id, madeToOrder }) => id === line.productId && !madeToOrder));

function stepOf(order, { truth }: Turn) {
  if (isToConfirm(order, truth)) return 'Confirm for ';
  if (order.status === 'new') return !order.scheduled && 'Accept';
  if (order.status === 'fulfilled') return order.due > 0 && `Collect ${money(order.due)}`;
  if (order.status === 'out_for_delivery') return 'Mark fulfilled';
  return order.fulfilment === 'pickup' && { accepted: 'Mark ready', ready: 'Mark fulfilled' }[order.status];
}
const takesOneTap = (order, turn: Turn) =>
  stepOf(order, turn) &&
  (isToConfirm(order, turn.truth) || !shortagesOf(order, turn.truth).length) &&
  (isIn(order, 'new', 'accepted') || !order.due);

/** In the detail if that is open, and otherwise on the card. */
async function takeStep(turn: Turn, order) {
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

async function createOrder(turn: Turn) {
  const label = await turn.phone.tap(/^Create order/);
  const { orders } = await turn.world.readTruth();
  assert.equal(orders.length, turn.truth.orders.length + 1, `"${label}" made no order.`);
  assert.ok(label.endsWith(money(valueOf(orders[0]))), `"${label}" made an order of ${money(valueOf(orders[0]))}.`);
  return orders[0];
}

const awaitsDriver = order => isIn(order, 'accepted', 'ready') && order.fulfilment === 'delivery';
const isUndoable = order => ['scheduled', 'accepted', 'ready', 'fulfilled'].includes(order.timeline.at(-1).type) && !order.delivery;
const isSelecting = ({ phone }: Turn) => phone.sight.text.includes(' selected|');

export const SELLER_MOVES: Record<string, Move> = {
  'takes the next step': onOrder(14, stepOf, takeStep),
  'takes the step of the open order': onOrder(
    12,
    (order, turn) => stepOf(order, turn) && numberInDetail(turn.phone.sight) === order.number,
    takeStep
  ),
  // A quiet shop's usual day. On the phone, the list empties while the detail covers it.
  'opens the only new order, accepts it and goes back': onOrder(
    12,
    (order, turn) => order.status === 'new' && listsOf(turn.truth).New.length === 1 && takesOneTap(order, turn),
    async (turn, order) => {
      await showTab(turn, 'New');
      await turn.phone.tap(/^#/, `order-${order.number}`);
      await send(turn, order, /^Accept$|^Confirm for /, DETAIL);
      if (turn.phone.name === 'phone') await turn.phone.tap(/back$/i);
      if (turn.dice.chance(0.5)) return `and ${await placeOrder(turn)} is placed`;
    }
  ),
  'accepts a short order': onOrder(6, (order, { truth }) => !order.scheduled && shortagesOf(order, truth).length, takeStep),
  'takes a step and undoes it': onOrder(1.5, takesOneTap, async (turn, order) => {
    await takeStep(turn, order);
    await send(turn, await present(turn, order), /^Undo$/);
    assert.equal((await present(turn, order)).status, order.status === 'out_for_delivery' ? 'ready' : order.status);
  }),
  'opens Undo': onOrder(1.5, isUndoable, fromMenu(/^Undo /)),
  'opens Reject': onOrder(1, order => order.status === 'new', inDetail(/^Reject$/)),
  'opens Cancel': onOrder(1.5, order => isIn(order, 'accepted', 'ready'), fromMenu(/^Cancel order$/)),
  'opens Record payment': onOrder(2, order => order.due > 1, fromMenu(/^Record payment$/)),
  'opens a payment': onOrder(
    2,
    order => !isClosed(order) && !order.refunds.length && order.payments.some(({ tender }) => tender !== 'gateway'),
    inDetail(/^Correct this payment/)
  ),
  'opens Refund': onOrder(1.5, order => order.status === 'fulfilled' && !order.delivery, inDetail(/^Refund$/)),
  'opens Refund an amount': onOrder(
    1.5,
    order => !isClosed(order) && order.status !== 'new' && valueOf(order) > 0,
    fromMenu(/^(Refund an amount|Give a discount)$/)
  ),
  'opens the time': onOrder(1.5, isInShop, inDetail(/^Change the time/)),
  'opens Promise a time': onOrder(1, order => order.status === 'new' && !order.scheduled, inDetail(/^Promise a time/)),
  'opens Edit': onOrder(
    2.5,
    order => isInShop(order) || (order.status === 'fulfilled' && !order.delivery),
    fromMenu(/^(Edit order|Exchange items)$/)
  ),
  'ticks a line': onOrder(
    2,
    order => order.status === 'accepted',
    async (turn, order) => {
      const { qty, name } = turn.dice.pick(linesOf(order));
      await showDetail(turn, order);
      return send(turn, order, named(`${qty} × ${name}`), DETAIL);
    }
  ),
  'orders again': onOrder(
    0.7,
    order => linesOf(order).every(({ name }) => name === 'Loaf' || name === 'Rye'),
    (turn, order) =>
      fromMenu(/^Order again$/)(turn, order)
        .then(() => createOrder(turn))
        .then(({ number }) => `as #${number}`)
  ),
  settles: onOrder(
    2,
    order => order.status === 'fulfilled' && order.due > 0,
    async (turn, order) => {
      const owed = owedBy(order.customerId, turn.truth);
      const amount = turn.dice.pick([owed, turn.dice.between(1, owed)]);
      await inDetail(new RegExp(`^${order.customer.name}`))(turn, order);
      await turn.phone.tap(/^Settle$/);
      await turn.phone.type(/^Amount received$/, typed(amount));
      await turn.phone.tap(named(`Record ${money(amount)}`));
      assert.equal(owedBy(order.customerId, await turn.world.readTruth()), owed - amount);
    }
  ),
  'sends a run': onOrder(3, awaitsDriver, async (turn, order) => {
    await showTab(turn, 'In progress');
    await turn.phone.tap(/^Select orders$/);
    await turn.phone.tap(/^Select (all|oldest)/);
    await turn.phone.tap(/^Send \d+ with driver$/);
    return send(turn, order, /^Confirm \d+ stops?$/);
  }),
  'takes an order for later': {
    weight: 0.7,
    when: isFree,
    async play(turn) {
      await goTo(turn.phone, 'Orders');
      await turn.phone.tap(/^New order$/);
      await turn.phone.type(/^Name$/, 'Cleo');
      await addProduct(turn.phone, 'Rye');
      const wantedAt = await typeLaterTime(turn, 'Wanted for');
      assert.equal((await createOrder(turn)).wantedAt, wantedAt);
    },
  },
  'switches Made to order': {
    weight: 0.5,
    when: isFree,
    async play({ world, phone, truth }) {
      const isMadeToOrder = ({ products }) => products.find(({ name }) => name === 'Cake').madeToOrder;
      await goTo(phone, 'Catalog');
      await phone.tap(/^(C )?Cake/);
      await phone.tap(/^Made to order$/);
      await phone.tap(/^Save$/);
      assert.equal(isMadeToOrder(await world.readTruth()), !isMadeToOrder(truth));
    },
  },
  'pauses or resumes': {
    weight: 0.7,
    when: isFree,
    async play({ world, phone, truth }) {
      const isPaused = ({ store, now }) => store.pausedUntil > now;
      await goTo(phone, 'Orders');
      for (const name of isPaused(truth) ? [/^Resume$/] : [/^Pause online orders$/, /^Pause orders$/]) await phone.tap(name);
      assert.equal(isPaused(await world.readTruth()), !isPaused(truth));
    },
  },
  selects: {
    weight: 2,
    when: turn => isFree(turn) && listsOf(turn.truth).New.length + listsOf(turn.truth)['In progress'].length,
    async play(turn) {
      const lists = listsOf(turn.truth);
      const tab = turn.dice.pick(['New', 'In progress'].filter(tab => lists[tab].length > 0));
      await showTab(turn, tab);
      await turn.phone.tap(/^Select orders$/);
      return turn.dice.chance(0.5)
        ? turn.phone.tap(/^Select all$/)
        : turn.phone.tap(/^#/, `order-${lists[tab][0].number}`).then(() => 'one');
    },
  },
  'sends the selection': {
    weight: 20,
    when: turn => isFree(turn) && isSelecting(turn) && /\|(Accept|Mark) [1-9]/.test(turn.phone.sight.text),
    play: ({ phone }) => phone.tap(/^(Accept \d+|Mark \d+ ready)$/),
  },
};
