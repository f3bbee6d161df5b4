// The second half of a seller's action: what is chosen, typed and sent in a sheet or on the Edit screen.
import assert from 'node:assert/strict';
import { isFree, named, type Move, type Turn } from './moves';
import { feeOf, heldOf, isInShop, linesOf, money, shortagesOf, sum, valueOf } from './facts';
import { addProduct, present, send, typed, typeLaterTime } from './orderTaps';

/** A move that finishes what the phone has open, on the order as it now stands. */
function answer(title: RegExp, act: (turn: Turn, order) => Promise<unknown>, suits: (order, turn: Turn) => unknown = () => true): Move {
  const orderOf = ({ phone, truth }: Turn) => truth.orders.find(({ number }) => number === phone.about);
  return {
    weight: 14,
    endsWithWrite: true,
    when: turn => title.test(turn.phone.sight.sheet?.title ?? '') && suits(orderOf(turn), turn),
    play: turn => act(turn, orderOf(turn)),
  };
}

const SHORT = /^Not enough stock/;
const COLLECTED = [/^Collected on card/, /^Collected in cash$/, /^Received by transfer$/];
const offers = (words: string) => (_, turn: Turn) => turn.phone.sight.sheet.text.includes(words);
const editedOrder = ({ phone, truth }: Turn) => truth.orders.find(({ id }) => phone.sight.path === `orders/${id}/edit`);

export const ANSWERS: Record<string, Move> = {
  'accepts what is in stock': answer(SHORT, (turn, order) => send(turn, order, /^Accept what is/), offers('|Accept what is')),
  'accepts what stock now covers': answer(/^Accept order/, (turn, order) => send(turn, order, /^Accept$/)),
  substitutes: answer(SHORT, async (turn, order) => {
    await turn.phone.tap(/^Replace with…/);
    await turn.phone.tap(turn.dice.pick([/^(L )?Loaf/, /^(R )?Rye/]));
    if (turn.dice.chance(0.5)) await turn.phone.tap(/^Its own/);
    return send(turn, order, /^Replace and accept/);
  }),
  rejects: answer(/^Reject order/, (turn, order) => turn.phone.tap(/^We are closed$/).then(() => send(turn, order, /^Reject (order|and)/))),
  cancels: answer(/^Cancel order/, (turn, order) => send(turn, order, /^Cancel (order|and)/), offers('|Do the items go back')),
  'cancels what a driver had': answer(
    /^Cancel order/,
    (turn, order) => turn.phone.tap(/^Yes, they came back$/).then(() => send(turn, order, /^Cancel (order|and)/)),
    offers('Did the goods come back?')
  ),
  'calls off': answer(/^Call off/, (turn, order) => send(turn, order, /^Call off$/)),
  'switches to pickup': answer(/^Switch to pickup/, async (turn, order) => {
    await turn.phone.tap(/^Switch to pickup$/);
    const after = await present(turn, order);
    assert.deepEqual([after.fulfilment, feeOf(after)], ['pickup', 0]);
  }),
  'cancels and keeps money': answer(
    /^Cancel order/,
    async (turn, order) => {
      const keep = turn.dice.between(1, heldOf(order));
      await turn.phone.tap(/^Keep some$/);
      await turn.phone.type(/^Amount to keep$/, typed(keep));
      return send(turn, order, named(keep < heldOf(order) ? `Cancel and refund ${money(heldOf(order) - keep)}` : 'Cancel order'));
    },
    (order, turn) => heldOf(order) > 0 && offers('|Do the items go back')(order, turn)
  ),
  fulfils: answer(/^Did you collect/, (turn, order) => send(turn, order, turn.dice.pick([...COLLECTED, /^Pay later$/, /^Pay later$/]))),
  'records a payment': answer(/^How was it paid/, async (turn, order) => {
    const amount = turn.dice.chance(0.7) ? turn.dice.between(1, order.due) : order.due;
    // The whole is what the field offers by itself.
    if (amount < order.due) await turn.phone.type(/^Amount$/, typed(amount));
    await send(turn, order, turn.dice.pick(COLLECTED));
    assert.equal((await present(turn, order)).due, order.due - amount);
    return money(amount);
  }),
  'corrects a payment': answer(/^Correct this/, (turn, order) => send(turn, order, turn.dice.pick([/^It was /, /^It was never made$/]))),
  undoes: answer(/^Undo /, (turn, order) => send(turn, order, /^Undo$/)),
  'refunds the items': answer(
    /^Refund order/,
    (turn, order) => send(turn, order, /^(Refund \$|Take \$)/),
    (_, { phone }) => /\|(Refund|Take) \$/.test(phone.sight.sheet.text)
  ),
  'refunds an amount': answer(
    /^Refund order/,
    async (turn, order) => {
      const amount = turn.dice.between(1, valueOf(order));
      await turn.phone.type(/^Amount$/, typed(amount));
      const label = await send(turn, order, /^(Refund \$|Take \$)/);
      assert.equal(valueOf(await present(turn, order)), valueOf(order) - amount);
      return label;
    },
    offers('The buyer keeps the items')
  ),
  'promises a time': answer(
    /^When will/,
    async (turn, order) => {
      if (turn.dice.chance(0.5)) return send(turn, order, turn.dice.pick([/^In 30 min/, /^In 4 h/]));
      const readyBy = await typeLaterTime(turn, 'Another day or time');
      await send(turn, order, /^(Accept with|Confirm with|Promise) this time$/);
      assert.equal((await present(turn, order)).readyBy, readyBy);
    },
    (order, { truth }) => shortagesOf(order, truth).length === 0
  ),
  edits: {
    weight: 60,
    endsWithWrite: true,
    when: turn => isFree(turn) && editedOrder(turn) && (isInShop(editedOrder(turn)) || editedOrder(turn).status === 'fulfilled'),
    async play(turn) {
      const order = editedOrder(turn);
      const lines = linesOf(order);
      const { name } = turn.dice.pick(lines);
      const removes = turn.dice.chance(0.6);
      if (removes) await turn.phone.tap(named(`Less of ${name}`));
      if (!removes || sum(lines.map(line => line.qty)) === 1 || turn.dice.chance(0.5))
        await addProduct(turn.phone, name === 'Rye' ? 'Loaf' : 'Rye');
      return send(turn, order, /^Save/);
    },
  },
};
