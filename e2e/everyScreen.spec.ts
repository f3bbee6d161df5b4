import { offerService } from '../server/testing/bookings';
import { signIn } from '../server/testing/shop';
import { accessFaults } from './controls';
import { expect, test } from './fixtures';

const LONG_NAME = 'Stone-baked wholegrain sourdough with toasted seeds and a very long name';
const RAW_KEY = /\b[a-z]\w+\.[a-z]+[A-Z]\w*\b|\b(common|titles|orders|pos|catalog|bookings|settings)\.[a-z]\w+|\{\{/;

async function stockShop(shop) {
  const product = await shop.addProduct({ name: LONG_NAME, stock: 2, lowStockAt: 5, shippable: true, weightGrams: 500 });
  const delivery = { fulfilment: 'delivery', deliveryAddress: '5 Elm Street, Portland', deliveryLat: 45.53, deliveryLng: -122.66 };
  const order = await shop.act(await shop.place([[product, 1]], delivery), 'accept');
  await Promise.all([shop.place([[product, 3]]), shop.addCoupon(), shop.addGiftCard(2500), offerService(shop)]);
  return [
    ...['home', 'catalog', 'orders', 'pos', 'more', 'orders/new', 'orders/pick-list', 'product', 'service', 'bookings', 'bookings/new'],
    ...[
      'customers',
      'customer',
      'coupons',
      'coupon',
      'gift-cards',
      'runs',
      'runs/new',
      'settings',
      'settings/ordering',
      'takings',
      'takings/moves?from=2020-01-01&to=2099-01-01&kind=sale',
    ],
    ...[`orders/${order.id}`, `orders/${order.id}/delivery`, `product/${product.id}/stock`, `customers/${order.customerId}`],
  ];
}

async function inspect(page, screen) {
  await expect(page.getByRole('heading').last()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  expect.soft(await accessFaults(page), screen).toEqual([]);
  expect.soft(await page.locator('body').innerText(), screen).not.toMatch(RAW_KEY);
  expect.soft(await page.locator('body').innerText(), screen).not.toMatch(/Something went wrong|could not be loaded/);
}

for (const [colorScheme, width] of [
  ['light', 320],
  ['dark', 1180],
] as const) {
  test.describe(`${colorScheme}, ${width} px`, () => {
    test.use({ colorScheme, viewport: { width, height: 820 } });

    test('every screen passes axe, shows no raw key and calls no other host', async ({ page, context, site, shop, open }) => {
      test.setTimeout(300_000);
      const screens = await stockShop(shop);
      const hosts = new Set();
      context.on('request', request => request.url().startsWith('http') && hosts.add(new URL(request.url()).origin));
      await open();
      for (const screen of screens) {
        await page.goto(`${site.url}/app/${screen}`);
        await inspect(page, screen);
      }
      expect([...hosts]).toEqual([site.url]);
    });

    test('sign-in and Store Setup pass axe', async ({ page, site }) => {
      const { tokens } = await signIn(site);
      await page.goto(`${site.url}/app/`);
      await inspect(page, 'sign-in');
      await page.evaluate(saved => localStorage.setItem('sign-in', saved), JSON.stringify(tokens));
      await page.reload();
      await page.getByRole('button', { name: 'Next' }).click();
      await expect(page.getByText('Fill this in.')).toBeVisible();
      await inspect(page, 'setup');
    });
  });
}

test('an idle app does not render or fetch in a loop', async ({ page, shop, open }) => {
  await stockShop(shop);
  await page.clock.install();
  await open();
  for (const tab of ['Catalog', 'Orders', 'Pos', 'More', 'Home']) await page.getByTestId(`tab-${tab}`).click();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  const requests = [];
  page.on('request', request => requests.push(request.url()));
  await page.evaluate(() => {
    window.changes = 0;
    new MutationObserver(() => window.changes++).observe(document.body, { subtree: true, childList: true, attributes: true });
  });
  await page.clock.runFor(5000);
  // A clock that ticks over may cause a change or two. A loop causes hundreds.
  expect(await page.evaluate(() => window.changes)).toBeLessThan(10);
  expect(requests.length).toBeLessThan(5);
});
