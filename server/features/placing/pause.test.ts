import { later, MINUTE } from '@storefront/core/rules/time/durations';
import { useTestServer } from '../../testing/server';
import { openTill } from '../../testing/till';

const server = useTestServer();
const inMinutes = minutes => later(server.backend.now(), minutes * MINUTE);

async function pausedShop() {
  const shop = await openTill(server);
  const lines = [[await shop.addProduct(), 1]];
  const pause = { pausedUntil: inMinutes(30), pauseMessage: 'The oven is being mended.' };
  expect(await shop.seller.patch(shop.path, pause)).toMatchObject(pause);
  return { ...shop, lines, pause, order: (fields?) => shop.buyer.send('POST', '/buyer/orders', shop.orderBody(lines, fields)) };
}

test('buyers still see a paused store, and can order only for after the pause', async () => {
  const shop = await pausedShop();
  const card = await shop.addGiftCard(500);
  expect(await shop.buyer.get(`/buyer${shop.path}`)).toMatchObject(shop.pause);
  for (const fields of [{ giftCardCode: card.code }, { wantedAt: inMinutes(29) }, { wantedAt: inMinutes(-5) }, { paymentMethod: 'card' }]) {
    expect(await shop.order(fields)).toMatchObject({ status: 409, body: { code: 'store_paused', message: shop.pause.pauseMessage } });
  }
  expect((await shop.read(`gift-cards/${card.id}`)).balance).toBe(500);
  expect((await shop.read('customers')).items).toEqual([]);
  expect(await shop.order({ wantedAt: shop.pause.pausedUntil })).toMatchObject({ status: 201, body: { number: 1001 } });
});

test("the seller's own orders and the till go on, and another edit leaves the pause", async () => {
  const shop = await pausedShop();
  expect((await shop.seller.send('POST', `${shop.path}/orders`, shop.orderBody(shop.lines))).status).toBe(201);
  expect((await shop.sell(shop.lines)).status).toBe(201);
  expect(await shop.seller.patch(shop.path, { name: 'Corner Bakery' })).toMatchObject(shop.pause);
});

test.each([
  ['is resumed', shop => shop.seller.patch(shop.path, { pausedUntil: null })],
  ['runs out', () => server.advance(31 * MINUTE)],
])('a pause that %s ends, and its message does not return with the next', async (_, end) => {
  const shop = await pausedShop();
  await end(shop);
  for (const store of [await shop.seller.get(shop.path), await shop.buyer.get(`/buyer${shop.path}`)]) {
    expect(store).toMatchObject({ pausedUntil: null, pauseMessage: null });
  }
  expect((await shop.order()).status).toBe(201);
  expect((await shop.seller.patch(shop.path, { pausedUntil: inMinutes(5) })).pauseMessage).toBeNull();
  expect((await shop.order()).body.code).toBe('store_paused');
});
