import { DAY, later } from '@storefront/core/rules/time/durations';
import { pruneEvents } from '../../store/feed';
import { useTestServer } from '../../testing/server';
import { openShop, type Shop } from '../../testing/shop';

const server = useTestServer();
const feed = (shop: Shop, query = '') => shop.seller.get(`${shop.path}/events${query}`);
const placedIn = ({ events }) => events.filter(event => event.type === 'order.placed').map(event => event.orderId);

test("a waiting phone hears of its own store's order, and of no other", async () => {
  const [shop, other] = await Promise.all([openShop(server), openShop(server)]);
  const loaf = await shop.addProduct();
  const { cursor } = await feed(shop);
  const waiting = feed(shop, `?after=${cursor}&wait=25`);
  await other.place([[await other.addProduct(), 1]]);
  const order = await shop.place([[loaf, 1]]);
  expect(placedIn(await waiting)).toEqual([order.id]);
});

test('after a break, every event comes once', async () => {
  const shop = await openShop(server);
  const loaf = await shop.addProduct();
  let { cursor } = await feed(shop);
  const orders = await Promise.all(Array.from({ length: 230 }, () => shop.place([[loaf, 1]])));
  const heard = [];
  for (let answer; (answer = await feed(shop, `?after=${cursor}`)).events.length > 0; cursor = answer.cursor)
    heard.push(...placedIn(answer));
  expect(heard.sort()).toEqual(orders.map(order => order.id).sort());
});

test('a wait with no event ends empty, and a refused action is no event', async () => {
  const shop = await openShop(server);
  const order = await shop.place([[await shop.addProduct({ stock: 0 }), 1]]);
  const { cursor } = await feed(shop);
  await shop.tryTo(order, 'accept');
  expect(await feed(shop, `?after=${cursor}&wait=0.05`)).toEqual({ events: [], cursor });
});

test('a cursor from before a restored backup asks the phone to read everything again', async () => {
  expect(await feed(await openShop(server), '?after=999')).toEqual({ events: [{ type: 'feed.reset' }], cursor: '0' });
});

test('events go after a week, and a cursor or a till from before them starts afresh', async () => {
  const shop = await openShop(server);
  const loaf = await shop.addProduct();
  const stale = (await feed(shop)).cursor;
  for (const price of [1, 2, 3]) await shop.seller.patch(`${shop.path}/products/${loaf.id}`, { price });
  const { cursor } = await feed(shop);
  const pruneIn = days => pruneEvents(server.backend.database, later(server.backend.now(), days * DAY));
  await pruneIn(7);
  expect((await feed(shop, `?after=${stale}`)).events).toEqual(Array(3).fill({ type: 'product.changed', recordId: loaf.id }));

  await pruneIn(9);
  const order = await shop.place([[loaf, 1]]);
  const [behind, inStep] = [await feed(shop, `?after=${stale}`), await feed(shop, `?after=${cursor}`)];
  expect(behind.events).toEqual([{ type: 'feed.reset' }, ...inStep.events]);
  expect(placedIn(inStep)).toEqual([order.id]);
  const changedSince = async since => (await shop.seller.post(`${shop.path}/till`, { since: Number(since) })).changedIds;
  expect([await changedSince(stale), await changedSince(cursor)]).toEqual([null, [order.customerId]]);
});
