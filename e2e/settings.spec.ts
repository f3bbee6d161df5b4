import { clientFor } from '../server/testing/client';
import { expect, test } from './fixtures';

const openRow = (page, name) => page.getByRole('button', { name }).click();
const inDialog = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true });

async function save(page) {
  await inDialog(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('the profile, address, rates and switches are saved @tablet', async ({ page, shop, open }) => {
  await open('settings');
  await openRow(page, 'Store profile');
  await page.getByLabel('Store name').fill('Corner Deli');
  await openRow(page, 'Time zone: UTC');
  await page.getByRole('searchbox', { name: 'Search by city or country' }).fill('new york');
  await openRow(page, 'America/New York');
  await expect(page.getByText('Bookings and promised times will move')).toBeInViewport();
  await save(page);
  await expect(page.getByTestId('toast').last()).toContainText('Saved');
  await expect(page.getByText('Corner Deli · USD · America/New York')).toBeVisible();

  await openRow(page, 'Pickup address');
  await page.getByRole('textbox', { name: 'Pickup address' }).fill('1 Market Street, Suite 4, Portland');
  await inDialog(page, 'Save').click();
  await inDialog(page, 'Keep the pin').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await shop.seller.get(shop.path)).toMatchObject({ pickupAddress: expect.stringContaining('Suite 4'), lat: shop.store.lat });
  await openRow(page, 'Pickup address');
  await page.getByRole('textbox', { name: 'Pickup address' }).fill('5 Pike Street, Seattle');
  await inDialog(page, 'Save').click();
  await inDialog(page, 'It is another place').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await openRow(page, 'Delivery rates');
  await page.getByLabel('Each delivery').fill('3,5');
  await save(page);

  for (const name of ['Published', 'New order alerts']) {
    await page.getByRole('switch', { name }).click();
    await expect(page.getByRole('switch', { name })).not.toBeChecked();
  }
  expect(await shop.seller.get(shop.path)).toMatchObject({
    pickupAddress: '5 Pike Street, Seattle',
    lat: null,
    published: false,
    deliveryRates: { base: 350, perKm: 0 },
    notifications: { newOrderAlert: false, newBookingAlert: true },
  });
});

test('a locked currency is refused beside its field, and closing asks first', async ({ page, shop, open }) => {
  await shop.addProduct();
  await open('settings');
  await openRow(page, 'Store profile');
  await page.getByLabel('Currency').selectOption('EUR');
  await inDialog(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('The currency cannot change');
  await inDialog(page, 'Close').click();
  await inDialog(page, 'Keep editing').click();
  await expect(page.getByLabel('Currency')).toHaveValue('EUR');
});

test('offline, a switch stays as it was and says why', async ({ page, context, open }) => {
  await open('settings');
  await expect(page.getByRole('switch', { name: 'Published' })).toBeChecked();
  await context.setOffline(true);
  await page.getByRole('switch', { name: 'Published' }).click();
  await expect(page.getByTestId('toast').last()).toContainText('No connection to the server');
  await expect(page.getByRole('switch', { name: 'Published' })).toBeChecked();
});

test('the payout account is shown masked, and its number is not kept on the device', async ({ page, open }) => {
  await open('settings');
  await openRow(page, /Payout account Add the account/);
  await page.getByLabel('Account holder').fill('Corner Pantry Ltd');
  await page.getByLabel('IBAN or account number').fill('DE89 3704 0044 0532 0130 00');
  await save(page);
  await expect(page.getByText(/Corner Pantry Ltd · \D*3000$/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('0532');
});

test('signing out ends the sign-in and leaves nothing of the store on the device', async ({ page, site, open }) => {
  await open('settings');
  await page.waitForFunction(() => localStorage['saved-reads']?.includes('Corner Pantry'));
  const { accessToken } = await page.evaluate(() => JSON.parse(localStorage['sign-in']));
  await openRow(page, 'Sign out');
  await inDialog(page, 'Sign out').click();

  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expect(page).toHaveURL(`${site.url}/app/`);
  await page.waitForFunction(() => localStorage['saved-reads']?.includes('/health'));
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Corner Pantry|accessToken/);
  await expect.poll(async () => (await clientFor(site.url, accessToken).send('GET', '/account')).status).toBe(401);
});

test('deleting the account waits for open orders, and names the gift value owed', async ({ page, shop, open }) => {
  await shop.addGiftCard(2500);
  const order = await shop.place([[await shop.addProduct(), 1]]);
  await open('settings');
  await openRow(page, 'Delete account');
  await expect(page.getByText('1 order is still open.')).toBeVisible();
  await expect(inDialog(page, 'Delete for good')).toBeDisabled();
  await inDialog(page, 'Close').click();

  await shop.act(order, 'reject', { reason: 'Closing down' });
  await openRow(page, 'Delete account');
  await expect(page.getByText('Your gift cards still hold $25.00')).toBeVisible();
  await inDialog(page, 'Delete for good').click();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByText('Your sign-in has ended')).toBeHidden();
  expect((await shop.seller.send('GET', '/account')).status).toBe(401);
});

test('the second half of a double tap on Delete account does not reach Delete for good', async ({ page, shop, open }) => {
  await page.clock.install();
  await open('settings');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  // With the page's timers held, the moment after the first tap lasts as long as the test needs.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await openRow(page, 'Delete account');
  const { x, y, width, height } = await inDialog(page, 'Delete for good').boundingBox();
  const reachesButton = () =>
    page.evaluate(([left, top]) => !!document.elementFromPoint(left, top).closest('button'), [x + width / 2, y + height / 2]);
  expect(await reachesButton()).toBe(false);

  await page.clock.resume();
  await expect.poll(reachesButton).toBe(true);
  await inDialog(page, 'Delete for good').click();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect((await shop.seller.send('GET', '/account')).status).toBe(401);
});
