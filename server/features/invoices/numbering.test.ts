// With TEST_DATABASE_URL, these requests are shared between two processes.
import { useCluster } from '../../testing/cluster';
import { openShop } from '../../testing/shop';

const cluster = useCluster();

const oneTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1);

async function shopWithOrders(count: number) {
  const shop = await openShop(cluster);
  const loaf = await shop.addProduct({ stock: count });
  const orders = await Promise.all(oneTo(count).map(async () => shop.act(await shop.place([[loaf, 1]]), 'accept')));
  const send = (turn: number, order, action: string, body = {}, key?: string) =>
    cluster.via(turn, shop.seller).send('POST', `/orders/${order.id}/${action}`, body, key ? { 'idempotency-key': key } : {});
  const numbers = async () =>
    (await cluster.via(0, shop.seller).get(`${shop.path}/invoices?limit=200`)).items.map(({ number }) => number).reverse();
  return { orders, send, numbers };
}

test('twenty requests at once give one order one invoice, and twenty orders the next twenty numbers', async () => {
  const {
    orders: [first, ...rest],
    send,
    numbers,
  } = await shopWithOrders(21);
  const same = await Promise.all(oneTo(20).map(turn => send(turn, first, 'invoice')));
  expect(same.map(({ status, body }) => `${status} ${body.number}`).sort()).toEqual([...Array(19).fill('200 1'), '201 1']);
  await Promise.all(rest.map((order, turn) => send(turn, order, 'invoice')));
  expect(await numbers()).toEqual(oneTo(21));
});

test('a kill among invoices and credit notes leaves no gap or repeat, and keeps each one that was answered', async () => {
  const { orders, send, numbers } = await shopWithOrders(20);
  const steps = [
    ['invoice', {}],
    ['refund', { amount: 100 }],
    ['invoice', { reissue: true }],
    ['refund', { amount: 100 }],
  ] as const;
  const answered = new Map();
  let killing: Promise<void>;
  async function work(order, turn: number) {
    for (const [index, [action, body]] of steps.entries()) {
      const key = `${order.id} ${index}`;
      const { id, number } = (await send(turn, order, action, body, key)).body;
      if (answered.has(key)) expect({ id, number }).toEqual(answered.get(key));
      if (answered.set(key, { id, number }).size === 25) killing ??= cluster.nodes[0].stop('SIGKILL');
    }
  }
  const outcomes = await Promise.allSettled(orders.map(work));
  expect(outcomes.map(outcome => outcome.status)).toContain('rejected');
  await killing;
  await cluster.restart(0);
  const kept = await numbers();
  expect(kept).toEqual(oneTo(kept.length));

  await Promise.all(orders.map(work));
  expect(await numbers()).toEqual(oneTo(100));
  expect(await cluster.check()).toMatchObject({ code: 0 });
});
