// A seller's moves that bear on an order's customer: settling, invoicing and merging.
import assert from 'node:assert/strict';
import { isClosed, money, owedBy, valueOf } from './facts';
import { awaitSight, named, type Move, type Turn } from './moves';
import { fromMenu, inDetail, onOrder, typed } from './orderTaps';
import type { Truth } from './world';

/** Two buyers with accounts of their own cannot be merged. */
function mergeable(order, { customers }: Truth) {
  const kept = customers.find(({ id }) => id === order.customerId);
  return customers.filter(other => kept && other !== kept && !(kept.buyerUserId && other.buyerUserId));
}

/** Folds another customer into this order's. */
async function merge(turn: Turn, order) {
  const { world, dice, truth } = turn;
  const { name } = dice.pick(mergeable(order, truth));
  await inDetail(new RegExp(`^${order.customer.name}`), /^Edit customer$/, /^Merge with another/, new RegExp(name), /^Merge$/)(turn, order);
  const after = await world.readTruth();
  const gone = truth.customers.filter(({ id }) => !after.customers.some(customer => customer.id === id));
  assert.deepEqual(
    gone.map(customer => customer.name),
    [name]
  );
  world.mergedInto.set(gone[0].id, order.customerId);
  const owners = ({ orders }: Truth) => orders.map(({ customerId }) => customerId);
  assert.deepEqual(owners(after), owners(truth).map(truth.keptId));
  return `takes in ${name}`;
}

export const CUSTOMER_MOVES: Record<string, Move> = {
  settles: {
    endsWithWrite: true,
    ...onOrder(
      2,
      order => order.status === 'fulfilled' && order.due > 0 && order.customerId,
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
  },
  invoices: onOrder(
    2.5,
    order => order.customerId && !order.invoiceNumber && order.status !== 'new' && !isClosed(order),
    async (turn, order) => {
      const { phone } = turn;
      await fromMenu(/^Invoice$/)(turn, order);
      const { sheet } = await awaitSight(phone, 'an invoice or its form', sight => /^Invoice ./.test(sight.sheet?.title ?? ''));
      if (sheet.text.includes('|Billing address')) await phone.type(/^Billing address$/, '2 Hill Road');
      if (sheet.title === 'Invoice details') await phone.tap(/^Issue invoice$/);
      const total = money(valueOf(order));
      return (await awaitSight(phone, `an invoice of ${total}`, sight => sight.sheet?.text.includes(`|Total|${total}|`))).sheet.title;
    }
  ),
  'merges customers': {
    ...onOrder(1.5, (order, { truth }) => mergeable(order, truth).length, merge),
    endsWithWrite: true,
  },
};
