import { sql } from 'kysely';
import { problemsIn, useTestServer } from '../../testing/server';
import { openTill } from '../../testing/till';

const server = useTestServer();

afterEach(async () => expect(await problemsIn(server.backend.database)).toEqual([]));

const RATES = [
  { name: 'VAT', percent: 20 },
  { name: 'Reduced', percent: 5.5 },
];

/** An accepted order of 3 mugs at 333 and a book at 800, with 10% off. */
async function shopWithOrder(mode = 'none') {
  const shop = await openTill(server);
  const settings = { legalName: 'Corner Pantry Ltd', invoiceNote: 'Pay to account 1234', tax: { mode, number: 'GB1', rates: RATES } };
  const { tax } = await shop.seller.patch(shop.path, settings);
  const mug = await shop.addProduct({ name: 'Mug', price: 333 });
  const book = await shop.addProduct({ name: 'Book', price: 800, taxRateId: tax.rates[1].id });
  await shop.addCoupon();
  const order = await shop.act(
    await shop.place(
      [
        [mug, 3],
        [book, 1],
      ],
      { couponCode: 'SAVE' }
    ),
    'accept'
  );
  const editBuyer = fields => shop.seller.patch(`${shop.path}/customers/${order.customerId}`, fields);
  const invoices = async (query = '') => (await shop.read(`invoices?${query}`)).items.reverse();
  return { ...shop, mug, book, order, editBuyer, invoices };
}

const outline = ({ number, kind, total, corrects }) => [number, kind, total, corrects];
const sum = (items, of) => items.reduce((total, item) => total + of(item), 0);

test('an invoice holds the order and both parties as they were, and asking again gives the same one', async () => {
  const shop = await shopWithOrder('added');
  await shop.editBuyer({ name: 'Café Ltd', address: '2 Hill Road', taxNumber: 'GB2' });
  const { status, body: invoice } = await shop.tryTo(shop.order, 'invoice');
  expect(status).toBe(201);
  expect(invoice).toMatchObject({
    kind: 'invoice',
    number: 1,
    corrects: null,
    suppliedOn: null,
    seller: { name: 'Corner Pantry Ltd', address: '1 Market Street, Portland', taxNumber: 'GB1' },
    buyer: { name: 'Café Ltd', address: '2 Hill Road', taxNumber: 'GB2' },
    lines: [
      { name: 'Mug', qty: 3, unitPrice: 333, net: 900, taxPercent: 20 },
      { name: 'Book', qty: 1, unitPrice: 800, net: 720, taxPercent: 5.5 },
    ],
    taxes: [
      { name: 'VAT', percent: 20, base: 900, tax: 180 },
      { name: 'Reduced', percent: 5.5, base: 720, tax: 40 },
    ],
    total: 1840,
  });

  await shop.editBuyer({ address: 'Elsewhere' });
  await shop.act(shop.order, 'undo');
  expect(await shop.tryTo(shop.order, 'invoice')).toMatchObject({ status: 200, body: invoice });
  expect([await shop.invoices(), await shop.read(`invoices/${invoice.id}`)]).toEqual([[invoice], invoice]);
});

test('a new order, one closed with nothing kept and a sale with no customer are refused, and take no number', async () => {
  const shop = await shopWithOrder('included');
  const refusalFor = async order => (await shop.tryTo(order, 'invoice')).body.code;
  const waiting = await shop.place([[shop.mug, 1]]);
  expect(await refusalFor(waiting)).toBe('wrong_status');
  expect(await refusalFor(await shop.act(waiting, 'cancel'))).toBe('wrong_status');
  expect(await refusalFor((await shop.sell([[shop.mug, 1]])).body)).toBe('no_customer');

  await shop.act(shop.order, 'payment', { method: 'cash' });
  await shop.act(shop.order, 'cancel', { keep: 540 });
  const kept = [300, 240].map(net => ({ name: 'Kept on cancellation', net }));
  expect(await shop.act(shop.order, 'invoice')).toMatchObject({ number: 1, total: 540, lines: kept });
});

test.each(['none', 'included', 'added'])(
  'with tax %s, credit notes and further invoices follow each change, and each adds up',
  async mode => {
    const shop = await shopWithOrder(mode);
    const oneMug = [{ lineId: shop.order.lines[0].id, qty: 1 }];
    await shop.act(shop.order, 'refund', { amount: 101 });
    await shop.act(shop.order, 'invoice');
    for (const [action, body, issued] of [
      ['edit', { remove: oneMug, add: [{ productId: shop.book.id, qty: 2 }] }, ['invoice', 'credit_note']],
      ['edit', { add: [{ name: 'Wrapping', qty: 1, unitPrice: 150 }] }, ['invoice']],
      ['ready', {}, []],
      ['fulfil', { collect: 'cash' }, []],
      ['undo', {}, []],
      ['fulfil', { collect: 'cash' }, []],
      ['refund', { lines: oneMug }, ['credit_note']],
      ['refund', { amount: 777 }, ['credit_note']],
      ['invoice', { reissue: true }, ['credit_note', 'invoice']],
      ['refund', {}, ['credit_note']],
    ] as const) {
      const before = await shop.invoices();
      await shop.act(shop.order, action, body);
      const kinds = (await shop.invoices()).slice(before.length).map(invoice => invoice.kind);
      expect([action, kinds, await problemsIn(server.backend.database)]).toEqual([action, issued, []]);
    }
    const all = await shop.invoices(`orderId=${shop.order.id}`);
    expect(all.map(invoice => invoice.corrects)).toEqual([null, 1, 1, 1, 1, 1, 1, null, 8]);
    expect(sum(all, ({ kind, total }) => (kind === 'invoice' ? total : -total))).toBe(0);
    expect(all[7].suppliedOn).toBe((await shop.reload(shop.order)).fulfilledAt.slice(0, 10));
    for (const { lines, taxes, total } of all) {
      expect(sum(lines, line => line.net) + (mode === 'added' ? sum(taxes, row => row.tax) : 0)).toBe(total);
      expect(sum(taxes, row => row.base + row.tax)).toBe(mode === 'none' ? 0 : total);
    }
  }
);

test('another customer on a sale gets a new invoice and the first is credited, but a merge issues nothing', async () => {
  const shop = await shopWithOrder();
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(name => shop.seller.post(`${shop.path}/customers`, { name })));
  const { body: sale } = await shop.sell([[shop.book, 1]], { customerId: ana.id });
  await shop.act(sale, 'invoice');
  await shop.act(sale, 'customer', { customerId: ben.id });
  const anas = await shop.invoices(`customerId=${ana.id}`);
  expect(anas.map(outline)).toEqual([
    [1, 'invoice', 800, null],
    [2, 'credit_note', 800, 1],
  ]);
  expect(anas[1].buyer.name).toBe('Ana');
  expect(await shop.act(sale, 'invoice')).toMatchObject({ number: 3, corrects: null, buyer: { name: 'Ben' } });

  const all = await shop.invoices();
  await shop.seller.post(`${shop.path}/customers/${ana.id}/merge`, { customerId: ben.id });
  expect(await shop.invoices(`customerId=${ben.id}`)).toEqual(all);
});

test('the mail is the whole invoice, with what is due now, and a name stays text in it', async () => {
  const shop = await shopWithOrder('included');
  await shop.seller.patch(shop.path, { notifications: { buyerMail: false } });
  await shop.editBuyer({ name: '<b>Café</b> & Co', email: null });
  const { id } = await shop.act(shop.order, 'invoice');
  const send = () => shop.seller.send('POST', `${shop.path}/invoices/${id}/mail`);
  expect((await send()).body.code).toBe('no_email');

  await shop.editBuyer({ email: 'accounts@example.test' });
  await shop.act(shop.order, 'payment', { method: 'cash', amount: 500 });
  expect((await send()).status).toBe(200);
  await server.runJobs();
  const mail = server.mails.find(({ to }) => to === 'accounts@example.test');
  expect(mail.subject).toBe('Invoice 1 from Corner Pantry');
  for (const words of ['<b>Café</b> & Co', 'Total: $16.20', 'VAT 20% of $7.50: $1.50', 'Due: $11.20', 'Pay to account 1234']) {
    expect(mail.text).toContain(words);
  }
  expect(mail.html).toContain('&lt;b&gt;Café&lt;/b&gt; &amp; Co');

  await shop.act(shop.order, 'refund', { amount: 200 });
  const [credit] = (await shop.seller.get(`${shop.path}/invoices`)).items;
  await shop.seller.post(`${shop.path}/invoices/${credit.id}/mail`);
  await server.runJobs();
  expect(server.mails.at(-1).text).toMatch(/^Credit note 2.*Corrects invoice 1.*Total credited: \$2\.00.*Due: \$9\.20/s);
});

test('check names a lost credit note, in the numbering and at each percent', async () => {
  const shop = await shopWithOrder('added');
  await shop.act(shop.order, 'invoice');
  await shop.act(shop.order, 'refund', { lines: [{ lineId: shop.order.lines[0].id, qty: 1 }] });
  const { database } = server.backend;
  const lose = sql`delete from invoices where "storeId" = ${shop.store.id} and number = 2 returning *`;
  const { rows } = await database.write(db => lose.execute(db));
  expect(await problemsIn(database)).toEqual(
    [
      'come to 1840, not 1480',
      'at 20%, its invoices less its credit notes are off by 300 in base and 60 in tax',
      'gave out 2 invoice numbers',
    ].map(words => expect.stringContaining(words))
  );
  await database.write(db => db.insertInto('invoices').values(rows).execute());
});
