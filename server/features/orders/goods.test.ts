import { useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';

const server = useTestServer();

test('an offer to accept what is in stock is refused once that stock has changed', async () => {
  const shop = await openShop(server);
  const loaf = await shop.addProduct({ stock: 2 });
  const order = await shop.reload(await shop.place([[loaf, 4]]));
  const offer = { remove: [{ lineId: order.lines[0].id, qty: 2 }], expectedStock: order.shortages };
  const recount = (stock, expectedStock) => shop.seller.patch(`${shop.path}/products/${loaf.id}`, { stock, expectedStock });

  await recount(4, 2);
  expect(await shop.tryTo(order, 'accept', offer)).toMatchObject({ status: 409, body: { code: 'stock_changed' } });
  expect(await shop.reload(order)).toMatchObject({ status: 'new', refunds: [] });
  await recount(2, 4);
  expect(await shop.act(order, 'accept', offer)).toMatchObject({ status: 'accepted', due: 2000 });
});

test('a cancel splits a line into restocked and written off, and must name every unit', async () => {
  const shop = await openShop(server);
  const loaf = await shop.addProduct();
  const order = await shop.act(await shop.place([[loaf, 5]]), 'accept');
  const units = (qty, restock) => ({ lineId: order.lines[0].id, qty, restock });

  expect((await shop.tryTo(order, 'cancel', { lines: [units(3, true)] })).status).toBe(422);
  const cancelled = await shop.act(order, 'cancel', { lines: [units(3, true), units(2, false)] });
  expect(cancelled).toMatchObject({ status: 'cancelled', due: 0, lines: [{ restockedQty: 3, writtenOffQty: 2 }] });
  expect(await shop.stockOf(loaf)).toBe(8);
});

test('an order’s products leave out the deleted ones', async () => {
  const shop = await openShop(server);
  const products = [await shop.addProduct({ name: 'Jam' }), await shop.addProduct({ name: 'Tea' })];
  const order = await shop.place(products.map(product => [product, 1]));
  await shop.seller.send('DELETE', `${shop.path}/products/${products[0].id}`);
  expect((await shop.seller.get(`${shop.path}/orders/${order.id}/products`)).items).toMatchObject([{ name: 'Tea', stock: 10 }]);
});
