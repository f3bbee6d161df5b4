import { fileURLToPath } from 'node:url';
import type { Browser, BrowserContextOptions } from '@playwright/test';
import { DateTime } from 'luxon';
import { clientFor } from '../../server/testing/client';
import { diceFor } from '../../server/testing/dice';
import { startTestServer } from '../../server/testing/server';
import { openShop, signIn } from '../../server/testing/shop';
import type { Driver } from './driverCash';
import { installClock } from './pageClock';
import { installNetwork } from './pageNetwork';
import { installQuiet } from './pageQuiet';
import { installProbe, type Probe, type Sight } from './probe';

export const ZONE = 'America/Los_Angeles';
/** The evenings before the store's clocks go back and forward. */
const STARTS = ['2027-11-06T20:01', '2027-03-13T20:01'];
/** On the shop's clock. A driver's minute to undo then ends between two moves. */
const MOVE_MS = 13_000;
const TAX_MODES = ['none', 'added', 'included'];
export const BUYERS = { Ada: '+1 503 555 0101', Ben: '+1 503 555 0102' };

const PHONES: Record<string, BrowserContextOptions> = {
  phone: { viewport: { width: 390, height: 844 }, timezoneId: 'Asia/Kathmandu' },
  tablet: { viewport: { width: 1180, height: 820 }, timezoneId: ZONE },
};

const PRODUCTS = [
  { name: 'Loaf', price: 333, stock: 5000 },
  { name: 'Rye', price: 1250, stock: 5000 },
  { name: 'Jam', price: 600, stock: 2 },
  { name: 'Cake', price: 2999, stock: 0, madeToOrder: true },
];

export type Phone = Awaited<ReturnType<typeof openPhone>>;
export type World = Awaited<ReturnType<typeof openWorld>>;
export type Truth = Awaited<ReturnType<World['readTruth']>>;

async function openPhone(browser: Browser, name: string, time: number) {
  // Drawing fewer pixels makes a move cheaper, and changes no layout.
  const context = await browser.newContext({ ...PHONES[name], locale: 'en-US', deviceScaleFactor: 0.5 });
  // tsx wraps named functions in a helper that the page lacks.
  await context.addInitScript(`{
    const __name = f => f;
    localStorage.walkTime ??= ${time};
    (${installQuiet})();
    (${installProbe})((${installClock})(), (${installNetwork})());
  }`);
  const page = await context.newPage();
  const errors: Error[] = [];
  page.on('pageerror', error => errors.push(error));
  page.on('dialog', dialog => void dialog.accept());
  const remote =
    <Name extends keyof Probe>(method: Name) =>
    (...parts: Parameters<Probe[Name]>): Promise<Awaited<ReturnType<Probe[Name]>>> =>
      page.evaluate(({ method, parts }) => window['probe'][method](...parts), { method, parts });
  return {
    name,
    page,
    errors,
    isOffline: false,
    /** What it showed after the last move. */
    sight: undefined as Sight,
    /** The number of the order that it last acted on, which is the one that an open sheet is about. */
    about: 0,
    /** The totals of the sales at its till that the server has yet to show. */
    sales: [] as string[],
    look: remote('look'),
    tap: remote('tap'),
    type: remote('type'),
    scrollList: remote('scrollList'),
    goBack: remote('goBack'),
    setLoss: remote('setLoss'),
    reconnect: remote('reconnect'),
    setClock: remote('setClock'),
  };
}

/** A shop on a server of its own, its buyers, and two signed-in phones, all on one clock. The seed chooses its tax and its fee. */
export async function openWorld(browser: Browser, seed: number) {
  let time = DateTime.fromISO(STARTS[seed % 2], { zone: ZONE });
  // The server's clock moves only with the walk, but no two of its readings are the same.
  let lastReading = 0;
  const now = () => new Date((lastReading = Math.max(lastReading + 1, time.toMillis()))).toISOString();
  const server = await startTestServer({ webDir: fileURLToPath(new URL('../../dist/web', import.meta.url)) }, { now });
  const shop = await openShop(server, { timeZone: ZONE });
  const rates = [
    { name: 'Sales tax', percent: 8.875 },
    { name: 'Bread tax', percent: 5 },
  ];
  const { tax } = await shop.seller.patch(shop.path, {
    deliveryRates: { base: 300, perKm: 50, perKg: 100 },
    ...(seed % 3 > 0 && { tax: { mode: TAX_MODES[seed % 3], rates } }),
    ...(seed % 4 > 0 && { ordering: { deliveryFee: 450, freeDeliveryFrom: 9000 } }),
  });
  for (const name of ['Cleo', 'Dov']) await shop.seller.post(`${shop.path}/customers`, { name });
  await shop.addCoupon({ value: 15 });
  for (const product of PRODUCTS) {
    const taxRateId = product.name === 'Loaf' ? tax.rates[1]?.id : undefined;
    await shop.addProduct({ ...product, taxRateId, shippable: true, weightGrams: 400 });
  }

  const phones: Phone[] = [];
  for (const name of Object.keys(PHONES)) {
    const phone = await openPhone(browser, name, time.toMillis());
    const { email } = shop.seller;
    await clientFor(server.url).post('/auth/email', { email });
    await phone.page.goto(`${server.url}/app/sign-in#${new URLSearchParams({ email, code: server.codeFor(email) })}`);
    await phone.page.getByTestId('tab-Orders').click({ timeout: 60_000 });
    await phone.page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
    phones.push(phone);
  }

  let lastEvent = 0;
  const tokens = { seller: shop.seller.tokens };
  for (const name of Object.keys(BUYERS)) tokens[name] = (await signIn(server, `${name.toLowerCase()}@example.test`)).tokens;
  const mergedInto = new Map<string, string>();
  const keptId = (id: string): string => (mergedInto.has(id) ? keptId(mergedInto.get(id)) : id);
  /** `who` is 'seller', or a buyer's name. */
  const as = (who: string) => clientFor(server.url, tokens[who].accessToken);
  // The test client's check of each reply against the contract would cost more than the move.
  const read = (path: string) =>
    server.app
      .inject({ url: shop.path + path, headers: { authorization: `Bearer ${tokens.seller.accessToken}` } })
      .then(reply => reply.json());

  return {
    dice: diceFor(String(seed)),
    shop,
    phones,
    as,
    drivers: [] as Driver[],
    /** By the id of each order that a buyer placed. */
    buyers: new Map<string, string>(),
    mergedInto,
    /** The ids of the orders that were matched with a sale at a till. */
    tillOrders: new Set<string>(),
    time: () => time,
    async passMove() {
      time = time.plus(MOVE_MS);
      await Promise.all(phones.map(phone => phone.setClock(time.toMillis(), false)));
    },
    /** It lands a minute past the next ten, so that no order falls due between two jumps, while the clocks differ by seconds. */
    async passHours(hours: number) {
      time = time.plus({ hours, minutes: 11 - (time.minute % 10) }).startOf('minute');
      for (const who of Object.keys(tokens)) {
        tokens[who] = await clientFor(server.url).post('/auth/refresh', { refreshToken: tokens[who].refreshToken });
      }
      await Promise.all(phones.map(phone => phone.setClock(time.toMillis(), true)));
    },
    /** The server's records, once its jobs have run. */
    async readTruth() {
      await server.runJobs();
      const orders = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await read(`/orders?limit=100${cursor && `&cursor=${encodeURIComponent(cursor)}`}`);
        orders.push(...page.items);
        cursor = page.nextCursor ?? null;
      }
      const [store, products, summary, runs, customers, feed] = await Promise.all(
        ['', '/products', '/summary', '/runs', '/customers', `/events?wait=0&after=${lastEvent}`].map(read)
      );
      lastEvent = Number(feed.cursor);
      return {
        now: now(),
        orders,
        store,
        products: products.items,
        summary,
        runs: runs.items,
        customers: customers.items,
        keptId,
        lastEvent,
      };
    },
    async close() {
      for (const phone of phones) await phone.page.context().close();
      await server.stop();
    },
  };
}
