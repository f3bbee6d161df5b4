import type { Page } from '@playwright/test';
import { daysAhead, offerService } from '../server/testing/bookings';
import { placePaid } from '../server/testing/cards';
import { button, field } from './controls';
import { expect, test } from './fixtures';
import { orderPages } from './orderPages';

/** Watches the real audio element, wake lock and notifications, and lets the test hide the tab. */
async function watchDevice(page: Page) {
  await page.addInitScript(() => {
    const device = (window['device'] = { audio: undefined, locks: 0, isHidden: false, notifications: [] });
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      device.audio = this;
      return play.call(this);
    };
    navigator.wakeLock.request = async () => (device.locks++, { release: async () => void device.locks-- }) as WakeLockSentinel;
    Object.defineProperty(document, 'hidden', { get: () => device.isHidden });
    Object.defineProperty(document, 'visibilityState', { get: () => (device.isHidden ? 'hidden' : 'visible') });
    // A headless browser shows no notification.
    Object.defineProperty(Notification, 'permission', { get: () => sessionStorage.permission ?? 'default' });
    Notification.requestPermission = async () => (sessionStorage.permission = 'granted');
    ServiceWorkerRegistration.prototype.showNotification = async (title, { body }) => void device.notifications.push(`${title}: ${body}`);
  });
  return {
    banner: page.getByTestId('alert'),
    sound: () =>
      page.evaluate(() => {
        const { audio } = window['device'];
        return !audio || audio.paused || !(audio.duration > 1) ? 'silent' : audio.loop ? 'ringing' : 'once';
      }),
    locks: () => page.evaluate(() => window['device'].locks),
    notifications: () => page.evaluate(() => window['device'].notifications),
    setHidden: (isHidden: boolean) =>
      page.evaluate(hidden => {
        window['device'].isHidden = hidden;
        document.dispatchEvent(new Event('visibilitychange'));
      }, isHidden),
  };
}

test('an order rings on every screen until it is seen, and moves and covers nothing @tablet', async ({ page, shop, open }) => {
  const { banner, sound } = await watchDevice(page);
  const { card, detail } = orderPages(page);
  const lines = [[await shop.addProduct(), 1]];
  const earlier = await shop.place(lines);
  await open();
  await page.getByTestId('tab-Orders').click();
  const accept = card(earlier)
    .getByRole('button', { name: /^Accept/ })
    .first();
  await expect(accept).toBeVisible();
  const before = await accept.boundingBox();

  const order = await shop.place(lines);
  await expect(banner).toContainText(`New order #${order.number}`);
  await expect.poll(sound).toBe('ringing');
  await expect(page).toHaveTitle('(2) Orders · Corner Pantry');
  expect(await accept.boundingBox()).toEqual(before);

  await page.getByRole('button', { name: 'New order', exact: true }).click();
  await expect(page).toHaveTitle('(2) New order · Corner Pantry');
  await page.getByRole('link', { name: /back/i }).click();
  // Coming back to the list that shows it counts as seeing it.
  await expect(banner).toBeEmpty();
  await expect.poll(sound).toBe('silent');

  await page.getByTestId('tab-More').click();
  const next = await shop.place(lines);
  await expect(banner).toContainText(`New order #${next.number}`);
  await page.getByRole('button', { name: 'Gift cards' }).click();
  await page
    .getByRole('button', { name: /^Issue/ })
    .first()
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: `New order #${next.number}` })
    .click();
  await expect(page).toHaveURL(new RegExp(next.id));
  await expect(detail.last()).toContainText('Sourdough loaf');
  await expect.poll(sound).toBe('silent');
});

test('a toast and an alert are both in reach', async ({ page, shop, open }) => {
  const { step, toast, detail } = orderPages(page);
  const lines = [[await shop.addProduct(), 1]];
  const earlier = await shop.place(lines);
  await open('orders');
  await expect(step(earlier, 'Accept')).toBeVisible();
  const order = await shop.place(lines);
  const alert = page.getByTestId('alert').getByRole('button', { name: `New order #${order.number}` });
  await expect(alert).toBeVisible();

  await step(earlier, 'Accept').click();
  await toast.getByRole('button', { name: 'Undo' }).click({ trial: true });
  await alert.click();
  await expect(detail).toContainText(`#${order.number}`);
});

test('orders that came while the app was closed ring, seen ones do not, and an answer elsewhere ends it', async ({ page, shop, open }) => {
  const { banner, sound } = await watchDevice(page);
  const lines = [[await shop.addProduct(), 1]];
  await shop.place(lines);
  await open('home');
  const home = page.url();
  await page.goto('about:blank');
  const missed = [await shop.place(lines), await shop.place(lines)];
  await page.goto(home);
  await expect(banner).toContainText('2 new orders');
  await page.getByTestId('tab-More').click();
  await expect.poll(sound).toBe('ringing');

  await shop.act(missed[0], 'accept');
  await expect(banner).toContainText(`New order #${missed[1].number}`);
  await shop.buyer.post(`/buyer/orders/${missed[1].id}/cancel`);
  await expect(banner).toContainText(`The buyer cancelled order #${missed[1].number}`);
  await expect.poll(sound).toBe('silent');
});

test('what buyers did while the app was closed is told in turn, each until it is opened', async ({ page, shop, open }) => {
  const { banner, sound } = await watchDevice(page);
  const { request } = await offerService(shop);
  const [order, booking] = [await shop.place([[await shop.addProduct(), 1]]), await request(`${daysAhead(3)}T10:00:00Z`)];
  await open('home');
  const home = page.url();
  await page.goto('about:blank');
  await shop.buyer.post(`/buyer/orders/${order.id}/cancel`);
  await shop.buyer.post(`/buyer/bookings/${booking.id}/cancel`);
  for (const hour of [12, 14]) await request(`${daysAhead(3)}T${hour}:00:00Z`);
  await page.goto(home);
  await page.getByTestId('tab-More').click();
  await expect.poll(sound).toBe('ringing');

  await banner.getByRole('button', { name: '2 new booking requests' }).click();
  await expect(page.getByTestId('booking')).toHaveCount(2);
  await banner.getByRole('button', { name: '2 cancelled by buyers' }).click();
  await expect(page.getByText('The buyer cancelled this booking.')).toBeVisible();
  await banner.getByRole('button', { name: `The buyer cancelled order #${order.number}` }).click();
  await expect(page).toHaveURL(new RegExp(order.id));
  await expect(banner).toBeEmpty();
});

test('an alert lasts while a search, a long list or a half-filled form keeps its orders out of view @tablet', async ({
  page,
  shop,
  open,
}) => {
  const { card } = orderPages(page);
  const banner = page.getByTestId('alert');
  const lines = [[await shop.addProduct(), 1]];
  const typedIn = shop.orderBody(lines, { customer: { name: 'Maya Chen' } });
  await Promise.all(Array.from({ length: 55 }, () => shop.seller.post(`${shop.path}/orders`, typedIn)));
  await open('orders');
  const news = banner.getByRole('button', { name: '2 new orders' });
  async function twoOrders() {
    const orders = [await shop.place(lines), await shop.place(lines)];
    await expect(news).toBeVisible();
    return orders;
  }
  async function expectInView(orders) {
    for (const order of orders) await expect(card(order)).toBeInViewport({ ratio: 0.75 });
    await expect(banner).toBeEmpty();
  }

  for (const search of ['', 'maya']) {
    await page.getByRole('searchbox', { name: 'Search all orders' }).fill(search);
    await page.getByTestId('tab-Catalog').click();
    const orders = await twoOrders();
    await page.getByRole('heading', { name: 'Catalog' }).click({ trial: true });
    await button(page, 'Add product').click({ trial: true });
    // After a reload, the two lie beyond the list's first page.
    if (!search) await page.evaluate(() => localStorage.removeItem('saved-reads')).then(() => page.reload());
    await expect(news).toBeVisible();
    await page.getByTestId('tab-Orders').click();
    await expect(card({ number: search ? 1055 : 1001 })).toBeInViewport();
    // Longer than a row in view takes to count as seen.
    await page.waitForTimeout(600);
    await news.click();
    await expectInView(orders);
  }

  await page.getByTestId('tab-Catalog').click();
  await button(page, 'Add product').click();
  await field(page, 'Name').fill('Half typed');
  const orders = await twoOrders();
  await news.click();
  await button(page, 'Keep editing').click();
  await news.click();
  await button(page, 'Discard').click();
  await expectInView(orders);
});

test('a failed delivery alerts until its card is tapped, though its order was open beside the list @tablet', async ({
  page,
  shop,
  open,
}) => {
  const { banner } = await watchDevice(page);
  const parcel = await shop.addProduct({ shippable: true, weightGrams: 500 });
  const address = { fulfilment: 'delivery', deliveryAddress: '5 Elm Street', deliveryLat: 45.53, deliveryLng: -122.66 };
  const order = await shop.act(await shop.place([[parcel, 1]], address), 'accept');
  const { quoteId } = await shop.seller.post('/deliveries', { orderId: order.id });
  const delivery = await shop.seller.post('/deliveries', { orderId: order.id, quoteId });
  await open('orders?tab=in_progress');
  const card = orderPages(page).card(order);
  await expect(card).toBeVisible();

  await shop.seller.post(`/deliveries/${delivery.id}/status`, { status: 'failed', reason: 'Nobody home' });
  await expect(banner).toContainText(`Not deliveredOrder #${order.number} · Sample Buyer`);
  await card.getByText(`#${order.number}`).click();
  await expect(banner).toBeEmpty();
});

test('a refused refund alerts, also when the first read of it fails', async ({ page, shop, open }) => {
  const { banner } = await watchDevice(page);
  const order = await placePaid(shop, [[await shop.addProduct(), 1]], {}, 'paid_refund_fails');
  await open();
  await page.route(/\/alerts$/, route => route.abort());
  const failedRead = page.waitForEvent('requestfailed', request => request.url().endsWith('/alerts'));
  await shop.act(order, 'reject', { reason: 'Closed' });
  await failedRead;
  await expect.poll(async () => (await shop.reload(order)).refunds[0].status).toBe('failed');
  await page.unroute(/\/alerts$/);
  await banner.getByRole('button', { name: 'A refund was refused' }).click();
  await expect(page).toHaveURL(new RegExp(order.id));
  await expect(banner).toBeEmpty();
});

test('Settings tests the volume, keeps the screen on, and lets a hidden tab notify', async ({ page, shop, open }) => {
  const { sound, locks, notifications, setHidden } = await watchDevice(page);
  await open('pos');
  await expect.poll(locks).toBe(1);
  await setHidden(true);
  await expect.poll(locks).toBe(0);
  await setHidden(false);
  await expect.poll(locks).toBe(1);
  await page.getByTestId('tab-More').click();
  await expect.poll(locks).toBe(0);

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Test the volume' }).click();
  await expect.poll(() => page.evaluate(() => window['device'].audio?.played.length)).toBe(1);
  await expect.poll(sound).toBe('silent');
  await page.getByRole('switch', { name: 'Keep the screen on' }).click();
  await page.getByRole('button', { name: 'Allow notifications' }).click();
  await expect(page.getByText('This browser notifies you')).toBeVisible();

  await page.goto(page.url().replace('settings', 'orders'));
  await expect(page.getByText('No new orders')).toBeVisible();
  expect(await locks()).toBe(0);
  await setHidden(true);
  const order = await shop.place([[await shop.addProduct(), 1]]);
  await expect.poll(notifications).toEqual([`New order #${order.number}: Sample Buyer`]);
});

test('the browser reads the manifest without a fault, and finds its icons', async ({ page, context, open }) => {
  await open();
  const { url, data, errors } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect([display, icons.map(icon => icon.sizes)]).toEqual(['standalone', ['192x192', '512x512']]);
  for (const { src } of icons) expect((await page.request.get(new URL(src, url).href)).headers()['content-type']).toBe('image/png');
});
