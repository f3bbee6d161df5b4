import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { startCluster, until, type Cluster } from './cluster';
import { diceFor } from './dice';
import { openTill } from './till';

const PHONES = 8;
const STOCK = 10 ** 8;
const GIFT = 10 ** 11;
const ONLINE_STORY = ['placed', 'paid', 'accepted', 'items_refunded', 'ready', 'fulfilled'];

/** Phones that take orders to the end, and send each request again under its key until it is answered. */
async function startRush(cluster: Cluster) {
  const shop = await openTill(cluster);
  const [loaf, coupon, card] = await Promise.all([shop.addProduct({ stock: STOCK }), shop.addCoupon(), shop.addGiftCard(GIFT)]);
  const rush = { shop, loaf, coupon, card, answered: 0, retried: 0, isOver: false, acknowledged: new Map() };

  async function insist(turn: number, client, path: string, body?: object) {
    const headers = { 'idempotency-key': randomUUID() };
    for (let tries = 0; ; tries++) {
      const reply = await cluster
        .via(turn + tries, client)
        .post(path, body, headers)
        // Only a broken connection has a cause. A refusal is a failure of the test.
        .catch(error => (error.cause ? undefined : Promise.reject(error)));
      if (reply !== undefined) {
        rush.answered++;
        rush.retried += Number(tries > 0);
        if (reply.timeline) rush.acknowledged.set(reply.id, reply);
        return reply;
      }
      assert.ok(tries < 2000, 'The server did not come back.');
      await pause(25);
    }
  }

  async function work(turn: number) {
    while (!rush.isOver) {
      const order = await insist(
        turn,
        shop.buyer,
        '/buyer/orders',
        shop.orderBody([[loaf, 3]], { paymentMethod: 'card', couponCode: coupon.code })
      );
      await insist(turn, undefined, new URL(order.checkoutUrl).pathname, { outcome: 'paid' });
      const steps = { accept: {}, refund: { lines: [{ lineId: order.lines[0].id, qty: 1 }] }, ready: {}, fulfil: {} };
      for (const [action, body] of Object.entries(steps)) await insist(turn, shop.seller, `/orders/${order.id}/${action}`, body);
      await insist(turn, shop.seller, '/pos/orders', shop.saleBody([[loaf, 1]], { giftCardCode: card.code }));
    }
  }
  return Object.assign(rush, { done: Promise.all(Array.from({ length: PHONES }, (_, turn) => work(turn))) });
}

async function verify(cluster: Cluster, { shop, loaf, coupon, card, acknowledged }: Awaited<ReturnType<typeof startRush>>) {
  const read = (path: string) => cluster.via(0, shop.seller).get(`${shop.path}/${path}`);
  for (const last of acknowledged.values()) {
    // A refund that a killed process had claimed waits for its lease to run out.
    const order = await until(() =>
      read(`orders/${last.id}`).then(found => found.refunds.every(({ status }) => status === 'done') && found)
    );
    assert.equal(JSON.stringify(order.timeline.slice(0, last.timeline.length)), JSON.stringify(last.timeline));
    const story = order.timeline.map(entry => entry.type);
    const isOnline = order.channel === 'online';
    assert.equal(String(story.filter(type => type !== 'refund_done')), String(isOnline ? ONLINE_STORY : ['sold']));
    assert.equal(story.filter(type => type === 'refund_done').length, Number(isOnline));
  }
  const pairs = acknowledged.size / 2;
  assert.deepEqual({ ...(await read('orders?limit=1')).counts }, { new: 0, in_progress: 0, done: 2 * pairs, cancelled: 0 });
  assert.equal((await read(`products/${loaf.id}`)).stock, STOCK - 3 * pairs);
  assert.equal((await read(`coupons/${coupon.id}`)).used, pairs);
  assert.equal((await read(`gift-cards/${card.id}`)).balance, GIFT - loaf.price * pairs);
}

/** Kills the server under load again and again. Throws unless every acknowledged action is there, once and whole. */
export async function crashRepeatedly(rounds: number, onRound = (_round: number) => {}) {
  const dice = diceFor('crashes');
  const cluster = await startCluster();
  const requireInvariants = async () => {
    const { code, output } = await cluster.check();
    assert.equal(code, 0, output);
  };
  try {
    const rush = await startRush(cluster);
    for (let round = 1; round <= rounds; round++) {
      const enough = rush.answered + dice.between(20, 300);
      await Promise.race([until(() => rush.answered >= enough), rush.done]);
      const victim = round % cluster.nodes.length;
      await cluster.nodes[victim].stop('SIGKILL');
      // In turn, `check` and the server are the first to open what the crash left.
      if (round % 2 === 1) await requireInvariants();
      await cluster.restart(victim);
      onRound(round);
    }
    rush.isOver = true;
    await rush.done;
    await verify(cluster, rush);
    await requireInvariants();
    return { actions: rush.answered, retried: rush.retried, orders: rush.acknowledged.size };
  } finally {
    await cluster.stop();
  }
}
