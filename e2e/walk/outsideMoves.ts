// What buyers and the shop's other programs do through the API, whatever the phones are showing.
import { sendOutcome } from '../../server/testing/cards';
import { listsOf, shortagesOf } from './facts';
import type { Move, Turn } from './moves';
import { BUYERS, type Truth } from './world';

const DELIVERY = { fulfilment: 'delivery', deliveryAddress: '8 Alder Lane', deliveryLat: 45.6, deliveryLng: -122.67 };

export async function placeOrder({ world, dice, truth }: Turn, fields = {}) {
  // Half are one product to pick up now, which makes the shortest card. Whether a list goes blank can depend on its cards' height.
  const isPlain = dice.chance(0.5);
  const products = new Set(Array.from({ length: isPlain ? 1 : 2 }, () => dice.pick(truth.products)));
  const wantedAt = world
    .time()
    .startOf('hour')
    .plus({ hours: dice.pick([1, 2, 4, 7, 26, 75]) });
  const byCard = dice.chance(0.4);
  const buyer = dice.pick(Object.keys(BUYERS));
  const body = world.shop.orderBody(
    [...products].map(product => [product, dice.between(1, 4)]),
    {
      customer: { name: buyer, phone: BUYERS[buyer] },
      ...(byCard && { paymentMethod: 'card' }),
      ...(dice.chance(0.25) && { couponCode: 'SAVE' }),
      ...(!isPlain && dice.chance(0.7) && { wantedAt: wantedAt.toUTC().toISO() }),
      ...(!isPlain && dice.chance(0.5) && DELIVERY),
      ...fields,
    }
  );
  if (!isPlain && dice.chance(0.4)) body.lines[0].note = 'For <b>Mum</b>';
  const { status, body: reply } = await world.as(buyer).send('POST', '/buyer/orders', body);
  if (status !== 201 && reply.code !== 'store_paused') throw new Error(`An order was refused: ${reply.message}`);
  if (status === 201) world.buyers.set(reply.id, buyer);
  if (reply.checkoutUrl) await sendOutcome(reply);
  return reply.number ?? reply.code;
}

const cancellable = (truth: Truth) =>
  listsOf(truth).New.filter(order => order.buyerId && !order.confirmedAt && order.payments.every(({ tender }) => tender === 'gateway'));
/** The shortages that an open sheet is about. */
const shownShortages = ({ world, truth }: Turn) =>
  truth.orders
    .filter(order => world.phones.some(({ sight, about }) => sight.sheet?.title.startsWith('Not enough') && about === order.number))
    .flatMap(order => shortagesOf(order, truth));

function setStock({ world, truth }: Turn, name: string, stock: number) {
  const product = truth.products.find(product => product.name === name);
  return world
    .as('seller')
    .patch(`${world.shop.path}/products/${product.id}`, { stock, expectedStock: product.stock })
    .then(() => `${name} ${stock}`);
}

export const OUTSIDE_MOVES: Record<string, Move> = {
  // The shop stays quiet, since faults hide in lists of no, one or two orders.
  'a buyer orders': { weight: 16, when: ({ truth }) => listsOf(truth).New.length < 2, play: placeOrder },
  'another buyer orders': { weight: 2, play: placeOrder },
  'a buyer cancels': {
    weight: 1,
    when: ({ truth }) => cancellable(truth).length,
    async play({ world, dice, truth }) {
      const order = dice.pick(cancellable(truth).slice(0, 3));
      await world.as(world.buyers.get(order.id)).post(`/buyer/orders/${order.id}/cancel`);
      return order.number;
    },
  },
  // Few orders would get as far as a driver by the sellers' moves alone.
  'orders go out with a driver': {
    weight: 3,
    when: ({ truth }) => !truth.orders.some(order => order.status === 'out_for_delivery') && !(truth.store.pausedUntil > truth.now),
    async play(turn) {
      const { world, dice, truth } = turn;
      const rye = truth.products.find(({ name }) => name === 'Rye');
      const numbers = [];
      for (let stops = dice.between(1, 2); stops > 0; stops--)
        numbers.push(
          await placeOrder(turn, { ...DELIVERY, paymentMethod: 'cash', lines: [{ productId: rye.id, qty: dice.between(1, 3) }] })
        );
      const orderIds = [...world.buyers.keys()].slice(-numbers.length);
      for (const id of orderIds) await world.as('seller').post(`/orders/${id}/accept`);
      await world.as('seller').post(`${world.shop.path}/runs`, { orderIds });
      return numbers.join(' and ');
    },
  },
  'the jam is counted': { weight: 2, play: turn => setStock(turn, 'Jam', turn.dice.between(0, 4)) },
  'stock moves under a sheet': {
    weight: 15,
    when: turn => shownShortages(turn).length,
    play(turn) {
      const [{ name, need }] = shownShortages(turn);
      return setStock(turn, name, need - turn.dice.between(0, 1));
    },
  },
};
