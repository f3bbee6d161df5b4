import { subscribe } from 'node:diagnostics_channel';
import { clientFor } from '../testing/client';
import { furnishShop, type FurnishedShop } from '../testing/furnishedShop';
import { documentedRoutes, placesIn, requestOf, rowReader, sampleFor, valueAt, withValueAt } from '../testing/sampleRequests';
import { problemsIn, useTestServer } from '../testing/server';
import { signIn } from '../testing/shop';
import { madeOffline } from '../testing/till';

/** Open to anyone. Where one names a record, its link is the secret. */
const OPEN = [
  ...['GET /health', 'GET /openapi.json', 'POST /auth/email', 'POST /auth/verify', 'POST /auth/refresh', 'POST /payments/webhook'],
  ...['GET /checkout/{ref}', 'POST /checkout/{ref}', 'GET /checkout/{ref}/return', 'GET /photos/{file}'],
];
const UNDOCUMENTED = ['GET /driver/:key', 'POST /driver/:key'];
/** Any account may browse a published store and order from it. */
const SHOP_WINDOW = /^GET \/buyer\/stores\/|^POST \/buyer\/(orders|orders\/quote|bookings)$/;
const NAMES_A_RECORD = /^id$|[a-z](Ids?|Ref|Code)$|^photos$/;
const TESTED_APART = ['offlineId', 'paymentRef'];
const SECRET_WORD = 'Zebrano';

const served = new Map();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', route => served.set(`${route.method} ${route.url}`, route))
);

const server = useTestServer();
let routes: Awaited<ReturnType<typeof documentedRoutes>>;
let victim: FurnishedShop;
let rowsOf: (storeId: string) => Promise<string>;

beforeAll(async () => {
  routes = await documentedRoutes(server.url);
  victim = await furnishShop(server, SECRET_WORD);
  rowsOf = await rowReader(server.backend.database.db);
});

const closedRoutes = () => routes.filter(({ name }) => !OPEN.includes(name));
const idsIn = (text: string): string[] => text.match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];

/** Sends a request that must neither change the victim's rows nor bring back anything of theirs. */
async function intrude(client, name: string, sample) {
  const request = requestOf(name, sample);
  const before = await rowsOf(victim.store.id);
  const reply = await client.send(...request);
  // The list of published stores gives their ids, and nothing else of theirs may show there.
  const listed = name === 'GET /buyer/stores' ? victim.store.id : '';
  const [sent, received] = [JSON.stringify(request) + listed, JSON.stringify(reply.body)];
  const leaks = [...idsIn(before), SECRET_WORD, victim.giftCard.code].filter(secret => received.includes(secret) && !sent.includes(secret));
  expect({ name, leaks, isUnchanged: (await rowsOf(victim.store.id)) === before }).toEqual({ name, leaks: [], isUnchanged: true });
  return reply;
}

test('no route escapes these tests', () => {
  const routed = [...served.values()].filter(({ method }) => method !== 'HEAD');
  expect(routed.filter(route => route.schema?.hide).map(({ method, url }) => `${method} ${url}`)).toEqual(UNDOCUMENTED);
  expect(routes).toHaveLength(routed.length - UNDOCUMENTED.length);
  expect(routes.flatMap(route => (route.isOpen ? route.name : [])).sort()).toEqual([...OPEN].sort());

  for (const { name, bodySchema, queryNames } of routes) {
    const fields = placesIn(bodySchema).flatMap(place => (place.at(-2) === 'properties' ? place.at(-1) : []));
    const sampled = placesIn(sampleFor(name, victim)).map(place => place.at(-1));
    const unsampled = [...fields, ...queryNames].filter(field => NAMES_A_RECORD.test(field) && !sampled.includes(field));
    expect({ name, unsampled }).toEqual({ name, unsampled: [] });
  }
});

test('a visitor gets 401', async () => {
  for (const { name } of closedRoutes()) {
    for (const token of [undefined, victim.seller.tokens.refreshToken]) {
      expect([name, (await intrude(clientFor(server.url, token), name, sampleFor(name, victim))).status]).toEqual([name, 401]);
    }
  }
});

test.each([
  ['a stranger who buys', () => signIn(server), SHOP_WINDOW],
  ["the store's own buyer", async () => victim.buyer, /^\w+ \/buyer\//],
  ["another store's owner", async () => (await furnishShop(server, 'Rival')).seller, SHOP_WINDOW],
])("%s gets 404 for the store's records", async (_who, signInAs, allowed) => {
  const client = await signInAs();
  for (const { name } of closedRoutes().filter(route => !allowed.test(route.name))) {
    const sample = sampleFor(name, victim);
    if (idsIn(JSON.stringify(sample)).length > 0) expect([name, (await intrude(client, name, sample)).status]).toEqual([name, 404]);
  }
});

/** What a batch of sales says of one that alone would be 404 or 422. */
const UNKNOWN = ['not_found', 'invalid', 'coupon_unknown', 'gift_card_unusable'];

test("an owner cannot slip another store's id or code into a request of their own", async () => {
  for (const { name } of closedRoutes()) {
    const own = await furnishShop(server, 'Own');
    const client = name.includes(' /buyer/') ? own.buyer : own.seller;
    const [mine, theirs] = [sampleFor(name, own), sampleFor(name, victim)];
    for (const place of placesIn(mine)) {
      const foreign = valueAt(theirs, place);
      const isBrowsing = SHOP_WINDOW.test(name) && place.join() === 'params,id';
      const field = String(place[1] === 'sales' ? place[3] : place[1]);
      if (typeof foreign !== 'string' || foreign === valueAt(mine, place) || TESTED_APART.includes(field) || isBrowsing) continue;
      const { status, body } = await intrude(client, name, withValueAt(mine, place, foreign));
      // A filter just finds nothing.
      const isFilter = place[0] === 'query' || place[1] === 'offlineIds';
      const isRefused = [404, 422].includes(status) || body.code === 'quote_expired' || UNKNOWN.includes(body.refused?.[0]?.refusal.code);
      expect({ name, place, status, isHarmless: isRefused || (isFilter && status === 200) }).toEqual({
        name,
        place,
        status,
        isHarmless: true,
      });
    }
    // The refusals above prove something only if the same request, with the owner's own ids, gets through.
    const { status, body } = await intrude(client, name, mine);
    const getsThrough = status < 300 || status === 409 || ['not_a_photo', 'unreadable_sheet'].includes(body.code);
    expect({ name, code: body.code, getsThrough }).toEqual({ name, code: body.code, getsThrough: true });
  }
  expect(await problemsIn(server.backend.database)).toEqual([]);
}, 600_000);

test("a sale gains nothing from another store's offlineId, card payment, coupon or gift card", async () => {
  const own = await furnishShop(server, 'Own');
  const sell = fields => intrude(own.seller, 'POST /pos/orders', { params: {}, body: own.saleBody([[own.product, 2]], fields) });
  expect((await sell({ offlineId: victim.sale.offlineId })).status).toBe(201);
  expect((await sell({ paymentMethod: 'card', paymentRef: victim.payment.paymentRef })).body.code).toBe('payment_not_paid');
  const codes = { couponCode: victim.coupon.code, giftCardCode: victim.giftCard.code };
  expect((await sell({ ...codes, ...madeOffline({ giftCardApplied: 500 }) })).body).toMatchObject({
    couponId: null,
    giftCardId: null,
    due: 500,
  });
});
