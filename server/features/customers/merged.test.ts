import { daysAhead, offerService } from '../../testing/bookings';
import { sendOutcome } from '../../testing/cards';
import { problemsIn, useTestServer } from '../../testing/server';
import { madeOffline, openTill } from '../../testing/till';

const server = useTestServer();

afterEach(async () => expect(await problemsIn(server.backend.database)).toEqual([]));

async function shopWithTwins(keptFields = {}, goneFields = {}) {
  const shop = await openTill(server);
  const add = fields => shop.seller.post(`${shop.path}/customers`, fields);
  const [loaf, kept, gone] = [
    await shop.addProduct(),
    await add({ name: 'Ana', ...keptFields }),
    await add({ name: 'Anna', ...goneFields }),
  ];
  const merge = (into = kept, other = gone) => shop.seller.post(`${shop.path}/customers/${into.id}/merge`, { customerId: other.id });
  async function orderFor({ id }, ...actions: string[]) {
    const order = await shop.seller.post(`${shop.path}/orders`, shop.orderBody([[loaf, 1]], { customer: undefined, customerId: id }));
    for (const action of actions) await shop.act(order, action);
    return order;
  }
  async function mailedOn(order, action: string) {
    server.advance(11_000);
    await server.runJobs();
    const sent = server.mails.length;
    await shop.act(order, action);
    await server.runJobs();
    return server.mails.slice(sent).map(mail => mail.to);
  }
  return { ...shop, add, loaf, kept, gone, merge, orderFor, mailedOn };
}

test('a merged id means the record that stayed in every body and address, also after a second merge', async () => {
  const shop = await shopWithTwins();
  const { seller, path, loaf, gone } = shop;
  const old = { customerId: gone.id };
  const sales = [1, 2].map(() => shop.saleBody([[loaf, 1]], { ...old, paymentMethod: 'card' }));
  const charges = await Promise.all(sales.map(sale => seller.post('/pos/charge', sale)));
  for (const charge of charges) await sendOutcome(charge);
  await shop.merge();
  const last = await shop.merge(await shop.add({ name: 'Ana Silva' }), gone);
  expect(await shop.merge()).toEqual(last);

  const { service } = await offerService(shop);
  const made = [
    await seller.post('/pos/orders', { ...sales[0], paymentRef: charges[0].paymentRef }),
    await seller.post(`/payments/${charges[1].paymentRef}/complete`),
    (await shop.sell([[loaf, 1]], old)).body,
    (await shop.sell([[loaf, 1]], { ...old, ...madeOffline() })).body,
    await shop.act((await shop.sell([[loaf, 1]])).body, 'customer', old),
    await shop.orderFor(gone, 'accept', 'ready', 'fulfil'),
    await seller.post(`${path}/bookings`, { serviceId: service.id, start: `${daysAhead(2)}T10:00:00Z`, ...old }),
    await seller.post(`${path}/gift-cards`, { initial: 100, ...old }),
    await seller.patch(`${path}/gift-cards/${(await shop.addGiftCard(100)).id}`, old),
  ];
  expect(made.map(record => record.customerId)).toEqual(Array(9).fill(last.id));

  const address = `${path}/customers/${gone.id}`;
  expect(await seller.get(address)).toMatchObject({ id: last.id, owes: 1000 });
  expect(await seller.patch(address, { address: '2 Hill Road' })).toMatchObject({ id: last.id, address: '2 Hill Road' });
  expect(await seller.post(`${address}/settle`, { method: 'cash', amount: 400 })).toMatchObject({ id: last.id, owes: 600 });
  await shop.addGiftCard(100);
  const sizes = ['orders', 'bookings', 'gift-cards', 'customers'].map(
    async list => (await shop.read(`${list}?customerId=${gone.id}`)).items.length
  );
  expect(await Promise.all(sizes)).toEqual([6, 1, 2, 1]);
  expect((await shop.read(`customers-like?name=Ana+Silva&except=${gone.id}`)).items).toEqual([]);
  expect((await seller.post(`${path}/till`, {})).customers[0].mergedIds.sort()).toEqual([shop.kept.id, gone.id]);

  const rival = await openTill(server);
  expect((await rival.seller.send('GET', `${rival.path}/customers/${gone.id}`)).status).toBe(404);
});

test.each([
  ['stays', { email: 'ana@example.test' }, {}],
  ['goes', {}, { email: 'ana@example.test' }],
])("both records' open orders are mailed after a merge, if the one that %s has an address", async (_which, keptFields, goneFields) => {
  const shop = await shopWithTwins(keptFields, goneFields);
  const orders = [await shop.orderFor(shop.kept), await shop.orderFor(shop.gone)];
  await shop.merge();
  for (const order of orders) expect(await shop.mailedOn(order, 'cancel')).toEqual(['ana@example.test']);
});

test('the refund of a fulfilled order is mailed to the corrected address, and the order keeps its name', async () => {
  const shop = await shopWithTwins({ email: 'typo@example.test' });
  const order = await shop.orderFor(shop.kept, 'accept', 'ready', 'fulfil');
  await shop.act(order, 'payment', { method: 'cash' });
  await shop.seller.patch(`${shop.path}/customers/${shop.kept.id}`, { name: 'Ana Silva', email: 'right@example.test' });
  expect(await shop.mailedOn(order, 'refund')).toEqual(['right@example.test']);
  expect((await shop.reload(order)).customer.name).toBe('Ana');
});

test('a paid card sale is recorded even if nothing remembers its merged customer', async () => {
  const shop = await shopWithTwins();
  const sale = shop.saleBody([[shop.loaf, 1]], { customerId: shop.gone.id, paymentMethod: 'card' });
  const charge = await shop.seller.post('/pos/charge', sale);
  await sendOutcome(charge);
  await server.backend.database.write(db => db.deleteFrom('customers').where('id', '=', shop.gone.id).execute());
  expect(await shop.seller.post('/pos/orders', { ...sale, paymentRef: charge.paymentRef })).toMatchObject({ customerId: null, due: 0 });
});
