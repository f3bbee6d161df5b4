// A seller's actions on orders and on the shop. One that needs a sheet is two moves, so that others can act while the sheet is open.
import assert from 'node:assert/strict';
import { isClosed, isIn, isInShop, linesOf, listsOf, money, numberInDetail, shortagesOf, valueOf } from './facts';
import { goTo, isFree, named, showDetail, showTab, type Move, type Turn } from './moves';
import {
  addProduct,
  DETAIL,
  fromMenu,
  inDetail,
  isToConfirm,
  isUndoable,
  onOrder,
  present,
  send,
  stepOf,
  takesOneTap,
  takeStep,
  typeLaterTime,
} from './orderTaps';
import { placeOrder } from './outsideMoves';

async function createOrder(turn: Turn) {
  const label = await turn.phone.tap(/^Create order/);
  const { orders } = await turn.world.readTruth();
  assert.equal(orders.length, turn.truth.orders.length + 1, `"${label}" made no order.`);
  assert.ok(label.endsWith(money(valueOf(orders[0]))), `"${label}" made an order of ${money(valueOf(orders[0]))}.`);
  return orders[0];
}

const isSelecting = ({ phone }: Turn) => phone.sight.text.includes(' selected|');

export const SELLER_MOVES: Record<string, Move> = {
  'takes the next step': { ...onOrder(14, stepOf, takeStep), endsWithWrite: true },
  'confirms for a later day': { ...onOrder(4, (order, { truth }) => isToConfirm(order, truth), takeStep), endsWithWrite: true },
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
  'opens Cancel': onOrder(1.5, order => isIn(order, 'accepted', 'ready', 'out_for_delivery'), fromMenu(/^Cancel order$/)),
  'opens Record payment': onOrder(2, order => order.due > 1, fromMenu(/^Record payment$/)),
  'opens a payment': onOrder(
    2,
    order => !isClosed(order) && !order.refunds.length && order.payments.some(({ tender }) => tender !== 'gateway'),
    inDetail(/^Correct this payment/)
  ),
  'opens Refund': onOrder(1.5, order => order.status === 'fulfilled' && order.fulfilment === 'pickup', inDetail(/^Refund$/)),
  'opens Refund an amount': onOrder(
    1.5,
    order => !isClosed(order) && order.status !== 'new' && valueOf(order) > 0,
    fromMenu(/^(Refund an amount|Give a discount)$/)
  ),
  'opens the time': onOrder(1.5, isInShop, inDetail(/^Change the time/)),
  'opens Promise a time': onOrder(1, order => order.status === 'new' && !order.scheduled, inDetail(/^Promise a time/)),
  'opens Edit': onOrder(
    2.5,
    order => isInShop(order) || (order.status === 'fulfilled' && order.fulfilment === 'pickup'),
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
    order => order.customer && linesOf(order).every(({ name }) => name === 'Loaf' || name === 'Rye'),
    (turn, order) =>
      fromMenu(/^Order again$/)(turn, order)
        .then(() => createOrder(turn))
        .then(({ number }) => `as #${number}`)
  ),
  'takes an order for later': {
    weight: 1.5,
    when: isFree,
    async play(turn) {
      await goTo(turn.phone, 'Orders');
      await turn.phone.tap(/^New order$/);
      await turn.phone.type(/^Name$/, turn.dice.pick(['Cleo', 'Dov', 'Eve']));
      await addProduct(turn.phone, 'Rye');
      await turn.phone.tap(/^Add a note to an item$/);
      await turn.phone.type(/^Note for Rye$/, 'Sliced');
      const wantedAt = await typeLaterTime(turn, 'Wanted for');
      const order = await createOrder(turn);
      assert.deepEqual([order.wantedAt, order.lines[0].note], [wantedAt, 'Sliced']);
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
    endsWithWrite: true,
    when: turn => isFree(turn) && isSelecting(turn) && /\|(Accept|Mark) [1-9]/.test(turn.phone.sight.text),
    play: ({ phone }) => phone.tap(/^(Accept \d+|Mark \d+ ready)$/),
  },
};
