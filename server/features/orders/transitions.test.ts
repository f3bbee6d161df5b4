import { useTestServer } from '../../testing/server';
import { openShop, type Shop } from '../../testing/shop';

const server = useTestServer();
let shop: Shop;
let loaf;
beforeAll(async () => {
  shop = await openShop(server);
  loaf = await shop.addProduct({ stock: 100_000, shippable: true, weightGrams: 500 });
});

const STATUSES = ['new', 'accepted', 'ready', 'out_for_delivery', 'fulfilled', 'rejected', 'cancelled', 'refunded'];
const DELIVERY = { fulfilment: 'delivery', deliveryAddress: '2 Elm Street', deliveryLat: 45.52, deliveryLng: -122.6 };
const BODY = { reason: 'Closed', method: 'cash', parcels: [{ carrier: 'UPS' }] };

async function send(order) {
  const { quoteId } = await shop.seller.post('/deliveries', { orderId: order.id });
  return shop.seller.post('/deliveries', { orderId: order.id, quoteId });
}

async function orderIn(status: string, { byDelivery, isPaid }) {
  const order = await shop.place([[loaf, 2]], byDelivery || status === 'out_for_delivery' ? DELIVERY : {});
  if (isPaid || status === 'refunded') await shop.act(order, 'payment', BODY);
  const closing = { rejected: 'reject', cancelled: 'cancel', refunded: 'refund' }[status];
  if (status !== 'new') await shop.act(order, closing ?? 'accept', BODY);
  if (!closing && STATUSES.indexOf(status) >= STATUSES.indexOf('ready')) {
    const delivery = order.fulfilment === 'delivery' ? await send(order) : await shop.act(order, 'ready');
    if (status === 'fulfilled') await shop.act(order, 'fulfil');
    if (status === 'ready' && byDelivery) await shop.seller.post(`/deliveries/${delivery.id}/status`, { status: 'cancelled' });
  }
  return shop.reload(order);
}

// Written out by hand, apart from the table that the server enforces. A dash is a refusal, and `=` keeps the status.
// prettier-ignore
const TABLE = [
  // action   order                  new       accepted  ready     out       fulfilled rejected cancelled refunded
  ['accept',  {},                   'accepted  -         -         -         -         - - -'],
  ['reject',  {},                   'rejected  -         -         -         -         - - -'],
  ['ready',   {},                   '-         ready     -         -         -         - - -'],
  ['ready',   { byDelivery: true }, '-         -         -         -         -         - - -'],
  ['fulfil',  {},                   '-         -         fulfilled fulfilled -         - - -'],
  ['fulfil',  { byDelivery: true }, '-         -         -         fulfilled -         - - -'],
  ['post',    {},                   '-         -         -         -         -         - - -'],
  ['post',    { byDelivery: true }, '-         fulfilled fulfilled -         -         - - -'],
  ['pickup',  {},                   '-         -         -         -         -         - - -'],
  ['pickup',  { byDelivery: true }, '=         =         =         -         -         - - -'],
  ['cancel',  {},                   'cancelled cancelled cancelled cancelled -         - - -'],
  ['payment', {},                   '=         =         =         =         =         - - -'],
  ['payment', { isPaid: true },     '-         -         -         -         -         - - -'],
  ['refund',  { some: true },       '=         =         =         =         =         - - -'],
  ['refund',  { isPaid: true },     'refunded  refunded  refunded  refunded  refunded  - - -'],
  ['refund',  {},                   '-         -         -         -         refunded  - - -'],
];

const CELLS = TABLE.flatMap(([action, kind, row]) => row.split(/ +/).map((result, index) => [action, kind, STATUSES[index], result]));

test.each(CELLS)('%s %j from %s gives %s', async (action, kind, status, result) => {
  const order = await orderIn(status, kind);
  expect(order.status).toBe(status);
  const stock = await shop.stockOf(loaf);

  const reply = await shop.tryTo(order, action, { ...BODY, lines: kind.some && [{ lineId: order.lines[0].id, qty: 1 }] });

  if (result === '-') {
    expect(reply).toMatchObject({ status: 409, body: { code: 'wrong_status' } });
    expect([await shop.reload(order), await shop.stockOf(loaf)]).toEqual([order, stock]);
  } else {
    expect(reply).toMatchObject({ status: 200, body: { status: result === '=' ? status : result, version: order.version + 1 } });
    expect(await shop.reload(order)).toEqual(reply.body);
  }
});
