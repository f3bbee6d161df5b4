import { randomUUID } from 'node:crypto';
import { signIn } from '../server/testing/shop';
import { expect, test } from './fixtures';
import { cutOffAfter } from './orderPages';
import { pickSheet } from './sheets';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Signs a new account in and fills in the first step. Returns a reader of what the server then holds. */
async function startSetup(page, site, email = `${randomUUID()}@example.test`) {
  await page.goto(`${site.url}/app/`);
  await page.getByLabel('E-mail address').fill(email);
  await press(page, 'Send code');
  await page.getByLabel('Six-digit code').fill(await site.codeFor(email));
  await page.getByLabel('Store name').fill('Padaria Central');
  await page.getByLabel('Category').selectOption('Food and drink');
  await page.getByLabel('Currency').selectOption('EUR');
  await page.getByLabel('Who do you sell to?').selectOption('both');
  await press(page, 'Next');
  return async (path = '') => {
    const seller = await signIn(site, email);
    return seller.get(`/stores/${seller.tokens.storeId}${path}`);
  };
}

async function typeAddress(page) {
  await page.getByLabel('Pickup address').fill('Rua Augusta 1, Lisbon');
  await press(page, 'Next');
}

async function typeProduct(page, price) {
  await page.getByLabel('Name', { exact: true }).fill('Pastel de nata');
  await page.getByLabel('Price').fill(price);
  await page.getByLabel('In stock').fill('12');
}

test.use({ timezoneId: 'Europe/Lisbon' });

test('1. New account, setup @tablet', async ({ page, site }) => {
  const read = await startSetup(page, site);
  await typeAddress(page);
  await press(page, 'Skip for now');

  await expect(page.getByText('Get ready for your first order')).toBeVisible();
  await expect(page.getByText('Your store is published')).toBeVisible();
  expect(await read()).toMatchObject({
    published: true,
    audience: 'both',
    timeZone: 'Europe/Lisbon',
    pickupAddress: 'Rua Augusta 1, Lisbon',
  });
});

test('the currency and the first product are there afterwards, on every screen', async ({ page, site }) => {
  await startSetup(page, site);
  await typeAddress(page);
  await typeProduct(page, '8,50');
  await press(page, 'Open my store');

  await expect(page.getByText('2 of 3 done')).toBeVisible();
  for (const screen of ['catalog', 'pos']) {
    await page.goto(`${site.url}/app/${screen}`);
    await expect(page.getByText('Pastel de nata')).toBeVisible();
    await expect(page.getByText('€8.50')).toBeVisible();
  }
});

test('a first service can be booked on weekdays', async ({ page, site }) => {
  const read = await startSetup(page, site);
  await typeAddress(page);
  await page.getByRole('radio', { name: 'Service' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Baking class');
  await page.getByLabel('Price').fill('40');
  await press(page, 'Open my store');

  await expect(page.getByText('2 of 3 done')).toBeVisible();
  const { items } = await read('/services');
  expect(items).toMatchObject([{ name: 'Baking class', price: 4000, durationMin: 60, slots: { length: 5 } }]);
});

test('lost replies and a change of currency lose nothing and double nothing', async ({ page, site }) => {
  const read = await startSetup(page, site);
  await typeAddress(page);
  await typeProduct(page, '20');

  const { mend } = await cutOffAfter(page, '**/stores');
  await press(page, 'Open my store');
  await expect(page.getByText('may have gone through')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Back');
  await page.getByLabel('Currency').selectOption('JPY');
  await press(page, 'Next');
  await press(page, 'Next');
  await expect(page.getByLabel('Price')).toHaveValue('20');

  await mend();
  await page.route('**/products', route => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Open my store');

  await expect(page.getByText('2 of 3 done')).toBeVisible();
  expect(await read()).toMatchObject({ currency: 'JPY', published: true });
  expect((await read('/products')).items).toMatchObject([{ price: 20, stock: 12 }]);
});

test('finishing after another phone opened the store changes nothing in it', async ({ page, site }) => {
  const email = `${randomUUID()}@example.test`;
  const read = await startSetup(page, site, email);
  await typeAddress(page);
  await typeProduct(page, '8,50');
  const otherPhone = await signIn(site, email);
  const profile = { name: 'Corner Pantry', category: 'Grocery', currency: 'JPY', audience: 'consumer', timeZone: 'Asia/Tokyo' };
  await otherPhone.post('/stores', { ...profile, pickupAddress: '1 Chome, Tokyo', published: false });
  const store = await read();
  await press(page, 'Open my store');

  await expect(page.getByTestId('toast').last()).toContainText('already set up on another phone');
  await expect(page.getByText('Corner Pantry').first()).toBeVisible();
  expect(await read()).toEqual(store);
  expect((await read('/products')).items).toEqual([]);
});

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 41.1496, longitude: -8.611 } });

  test("the address is prefilled, and the store keeps the phone's position", async ({ page, site }) => {
    const read = await startSetup(page, site);
    await expect(page.getByLabel('Pickup address')).toHaveValue(/Porto/);
    await press(page, 'Next');
    await press(page, 'Skip for now');
    await expect(page.getByText('Get ready for your first order')).toBeVisible();
    expect(await read()).toMatchObject({ lat: 41.1496, lng: -8.611 });
  });
});

test('the third step imports a sheet, in the currency of the first', async ({ page, site }) => {
  const read = await startSetup(page, site);
  await typeAddress(page);
  await pickSheet(page.getByRole('button', { name: 'Import products' }), 'Name;Price\nPastel de nata;1,20 €');
  await expect(page.getByText('€1.20')).toBeVisible();
  await press(page, 'Import 1 product');

  await expect(page.getByText('Get ready for your first order')).toBeVisible();
  expect((await read('/products')).items).toMatchObject([{ price: 120 }]);
});
