// Cash sales at the till, with and without a connection. Filling the cart and charging it are two moves, so that others can act between.
import assert from 'node:assert/strict';
import { money } from './facts';
import { awaitSight, goTo, isFree, named, PATIENCE, type Move, type Turn } from './moves';
import type { World } from './world';

/** The server's records, once it has every sale of each till that is online, at its receipt's total, and no sale twice. */
export async function awaitSales(world: World) {
  for (const start = Date.now(); ; await new Promise(resolve => setTimeout(resolve, 100))) {
    const truth = await world.readTruth();
    const sold = truth.orders.filter(order => order.channel === 'pos' && !world.tillOrders.has(order.id));
    for (const order of sold) {
      const till = world.phones
        .toSorted((a, b) => Number(a.isOffline) - Number(b.isOffline))
        .find(phone => phone.sales.includes(money(order.total)));
      assert.ok(till, `No till sold #${order.number} for ${money(order.total)}.`);
      till.sales.splice(till.sales.indexOf(money(order.total)), 1);
      world.tillOrders.add(order.id);
    }
    const missing = world.phones.flatMap(phone => (phone.isOffline ? [] : phone.sales));
    if (missing.length === 0) return truth;
    assert.ok(Date.now() - start < PATIENCE, `The sales of ${missing} never reached the server.`);
  }
}

async function fillCart({ phone, dice }: Turn) {
  await goTo(phone, 'POS');
  for (let taps = dice.between(1, 2); taps > 0; taps--) await phone.tap(dice.pick([/^Loaf, /, /^Rye, /]));
}

async function takeCash({ phone }: Turn) {
  const total = (await phone.tap(/^Charge \$/)).replace('Charge ', '');
  await phone.tap(named(`Take ${total} in cash`));
  await awaitSight(phone, `a receipt of ${total}`, ({ sheet }) => sheet?.title === 'Receipt' && sheet.text.includes(`|Total|${total}|`));
  phone.sales.push(total);
  await phone.tap(/^New sale$/);
  return total;
}

const CUSTOMER = /\|(Ada|Ben|Cleo|Dov|Eve)\|/;
const hasCart = (turn: Turn) => isFree(turn) && turn.phone.sight.path === 'pos' && turn.phone.sight.text.includes('|Charge $');

export const TILL_MOVES: Record<string, Move> = {
  'fills a cart': { weight: 2.5, when: isFree, play: fillCart },
  'adds a custom amount': {
    weight: 15,
    when: hasCart,
    async play({ phone }) {
      await phone.tap(/^Custom amount$/);
      await phone.type(/^Amount$/, '1.05');
      await phone.tap(/^Add to cart$/);
    },
  },
  'names the cart’s customer': {
    weight: 20,
    when: turn => hasCart(turn) && !CUSTOMER.test(turn.phone.sight.text),
    async play({ phone, dice, truth }) {
      if (phone.name === 'phone') await phone.tap(/^View cart/);
      await phone.tap(/^Add customer$/);
      await phone.tap(new RegExp(dice.pick(truth.customers).name));
      if (phone.name === 'phone') await phone.tap(/^Back to/);
    },
  },
  'takes cash at the till': { weight: 70, when: hasCart, endsWithWrite: true, play: takeCash },
};

export const OFFLINE_TILL_MOVES: Record<string, Move> = {
  'sells offline': {
    weight: 3,
    when: turn => isFree(turn) && turn.phone.sight.badge !== undefined,
    play: turn => fillCart(turn).then(() => takeCash(turn)),
  },
};
