import { randomUUID } from 'node:crypto';
import { problemsIn, useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';

const server = useTestServer();
afterEach(async () => expect(await problemsIn(server.backend.database)).toEqual([]));

/** Kathmandu is 5:45 ahead, so the shop opens at 23:30 on 10 March. */
async function lateShop(fields = {}) {
  server.setTime('2031-03-10T17:45:00Z');
  const shop = await openShop(server, { timeZone: 'Asia/Kathmandu', ...fields });
  const loaf = await shop.addProduct({ price: 1250, stock: 10_000 });
  const days = (from: string, to: string) => `from=2031-${from}&to=2031-${to}`;
  const read = (part: string, from = '03-10', to = '03-11', more = '') =>
    shop.seller.get(`${shop.path}/takings${part}?${days(from, to)}${more}`);
  const sell = (qty: number, more = {}) =>
    shop.seller.post('/pos/orders', {
      storeId: shop.store.id,
      offlineId: randomUUID(),
      lines: [{ productId: loaf.id, qty, unitPrice: 1250 }],
      paymentMethod: 'cash',
      ...more,
    });
  return { ...shop, loaf, read, sell, days, issue: body => shop.seller.post(`${shop.path}/gift-cards`, body) };
}

/** On the 10th a cash sale and a gift card sold, and on the 11th a refund and a sale by that card. */
async function tradedShop() {
  const shop = await lateShop();
  const customer = await shop.seller.post(`${shop.path}/customers`, { name: '=SUM(A1), "Zoë"' });
  const sale = await shop.sell(2, { customerId: customer.id });
  const card = await shop.issue({ initial: 5000, paidBy: 'card' });
  await shop.issue({ initial: 700 });
  server.setTime('2031-03-10T18:20:00Z');
  await shop.act(sale, 'refund', { amount: 205 });
  server.advance(60_000);
  await shop.sell(1, { paymentMethod: 'gift_card', giftCardCode: card.code });
  return { ...shop, sale, card };
}

test('a gift card that was paid for is money received and no sale, on its own day even when corrected', async () => {
  const shop = await tradedShop();
  const firstDay = () => shop.read('', '03-10', '03-10');
  expect(await firstDay()).toMatchObject({ sales: 2500, received: { cash: 2500, card: 5000 }, giftCardsSold: 5000 });
  await shop.seller.patch(`${shop.path}/gift-cards/${shop.card.id}`, { paidBy: 'cash' });
  await shop.seller.patch(`${shop.path}/gift-cards/${shop.card.id}`, { status: 'void' });
  expect(await firstDay()).toMatchObject({ received: { cash: 7500, card: 0 }, giftCardsSold: 5000 });
  await shop.seller.patch(`${shop.path}/gift-cards/${shop.card.id}`, { paidBy: null });
  expect(await firstDay()).toMatchObject({ received: { cash: 2500, card: 0 }, giftCardsSold: 0 });
});

test("the chart runs by the store's hours, days or months", async () => {
  const shop = await tradedShop();
  expect(await shop.read('/chart', '03-10', '03-10')).toEqual({ unit: 'hour', sales: { 23: 2500 } });
  expect(await shop.read('/chart', '03-11', '03-11')).toEqual({ unit: 'hour', sales: { '00': 1045 } });
  expect(await shop.read('/chart')).toEqual({ unit: 'day', sales: { '2031-03-10': 2500, '2031-03-11': 1045 } });
  expect(await shop.read('/chart', '01-01', '12-31')).toEqual({ unit: 'month', sales: { '2031-03': 3545 } });
});

test('each figure is the sum of the moves behind it, page by page', async () => {
  const shop = await tradedShop();
  async function behind(filter: string) {
    const moves = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await shop.read('/moves', '03-10', '03-11', `&limit=1${filter}${cursor && `&cursor=${cursor}`}`);
      moves.push(...page.items);
      cursor = page.nextCursor;
    }
    return moves;
  }
  const sum = async filter => (await behind(filter)).reduce((total, move) => total + move.amount, 0);
  const takings = await shop.read('');
  expect([await sum('&kind=sale'), await sum('&kind=giftCardSold')]).toEqual([takings.sales, takings.giftCardsSold]);
  for (const kind of ['received', 'returned']) {
    for (const [tender, amount] of Object.entries(takings[kind])) expect(await sum(`&kind=${kind}&tender=${tender}`)).toBe(amount);
  }
  expect(await behind('')).toHaveLength(7);
  expect((await behind('&kind=sale')).map(move => move.amount)).toEqual([1250, -205, 2500]);
  expect(await behind('&kind=returned')).toMatchObject([{ orderId: shop.sale.id, orderNumber: shop.sale.number }]);
});

test('the spreadsheet has major units and local times, and keeps names as text', async () => {
  const shop = await tradedShop();
  const response = await fetch(`${server.url}${shop.path}/takings.csv?${shop.days('03-10', '03-11')}`, {
    headers: { authorization: `Bearer ${shop.seller.token}` },
  });
  expect(response.headers.get('content-disposition')).toBe('attachment; filename="takings-2031-03-10-to-2031-03-11.csv"');
  const [heading, ...rows] = Buffer.from(await response.arrayBuffer())
    .toString()
    .split('\r\n');
  expect(heading).toBe('\ufeffDate,Time,Type,Order,Gift card,Customer,Method,Sales,Received,Returned,Gift cards sold,Currency,Booked');
  const name = `"'=SUM(A1), ""Zoë"""`;
  expect(rows.sort()).toEqual([
    '',
    `2031-03-10,23:30,Gift card sold,,Ending ${shop.card.code.slice(-4)},,Card,,50.00,,50.00,USD,2031-03-10 23:30`,
    `2031-03-10,23:30,Payment,1001,,${name},Cash,,25.00,,,USD,2031-03-10 23:30`,
    `2031-03-10,23:30,Sale,1001,,${name},,25.00,,,,USD,2031-03-10 23:30`,
    `2031-03-11,00:05,Refund,1001,,${name},Cash,,,2.05,,USD,2031-03-11 00:05`,
    `2031-03-11,00:05,Sale reduced,1001,,${name},,-2.05,,,,USD,2031-03-11 00:05`,
    '2031-03-11,00:06,Payment,1002,,,Gift card,,12.50,,,USD,2031-03-11 00:06',
    '2031-03-11,00:06,Sale,1002,,,,12.50,,,,USD,2031-03-11 00:06',
  ]);
});

test('a long spreadsheet misses no row, even where moves share an instant, and days with none give the heading', async () => {
  const shop = await lateShop({ currency: 'JPY' });
  const offline = { soldAt: '2031-03-10T12:00:00.000Z', discount: 0, giftCardApplied: 0 };
  await Promise.all(Array.from({ length: 130 }, () => shop.sell(1, { offline })));
  const rows = (await shop.read('.csv')).trim().split('\r\n').slice(1);
  expect([rows.length, new Set(rows).size, rows.filter(row => row.endsWith(',Cash,,1250,,,JPY,2031-03-10 23:30')).length]).toEqual([
    260, 260, 130,
  ]);
  expect(await shop.read('.csv', '01-01', '01-02')).toMatch(/^Date,.*Booked\r\n$/);
  expect((await shop.seller.send('GET', `${shop.path}/takings.csv?${shop.days('03-11', '03-10')}`)).status).toBe(422);
});
