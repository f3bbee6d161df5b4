import { expect, test } from './fixtures';
import { loseSignal, ordersOf, tillOn } from './till';

test('8. Offline sale and sync @tablet', async ({ page, context, shop, open }) => {
  const honey = await shop.addProduct({ name: 'Honey', stock: 5 });
  await open('pos');
  const till = tillOn(page);
  await loseSignal(page);
  await till.sellForCash('Honey', 'Honey');
  await expect(till.sheet).toContainText('Saved on this device');

  await page.reload();
  await expect(page.getByText('1 sale waiting to sync')).toBeVisible();
  await expect(till.tile('Honey')).toHaveAccessibleName('Honey, $10.00, 3 left');
  expect(await shop.stockOf(honey)).toBe(5);

  await page.getByTestId('tab-More').click();
  await context.setOffline(false);
  await expect(page.getByTestId('tab-Pos')).not.toContainText('1');
  await page.waitForFunction(() => !Object.keys(localStorage).some(key => /^(queued|synced)-sale/.test(key)));
  await page.getByTestId('tab-Pos').click();
  await expect(till.tile('Honey')).toHaveAccessibleName('Honey, $10.00, 3 left');
  expect(await ordersOf(shop)).toMatchObject([{ total: 2000, attention: [] }]);
  expect(await shop.stockOf(honey)).toBe(3);
});

test('9. Offline card sale', async ({ page, shop, open }) => {
  await shop.addProduct({ name: 'Honey' });
  await open('pos');
  const till = tillOn(page);
  await loseSignal(page);
  await till.tile('Honey').click();
  await till.payBy('Card');
  await expect(page.getByText('Card payments need a connection')).toBeVisible();
  await expect(till.button('Charge $10.00 to card')).toBeDisabled();
});

test('offline, a gift card spends its last synced balance once, and a receipt takes a customer', async ({ page, context, shop, open }) => {
  await shop.addProduct({ name: 'Honey' });
  const card = await shop.addGiftCard(1000);
  const noor = await shop.seller.post(`${shop.path}/customers`, { name: 'Noor Haddad' });
  await open('pos');
  const till = tillOn(page);
  await loseSignal(page);
  const tryCard = async () => {
    await till.tile('Honey').click();
    await till.payBy('Gift card');
    await till.enterCode('Gift card', card.code);
  };
  await tryCard();
  await till.button('Pay $10.00 by gift card').click();
  await till.button('Attach customer').click();
  await till.button('Noor Haddad').click();
  await till.nextSale();
  await tryCard();
  await expect(till.sheet).toContainText('without enough balance');

  await context.setOffline(false);
  await expect.poll(() => ordersOf(shop)).toMatchObject([{ paymentMethod: 'gift_card', due: 0, customerId: noor.id, attention: [] }]);
});

test('a sale whose reply is lost is neither lost nor doubled', async ({ page, shop, open }) => {
  const honey = await shop.addProduct({ name: 'Honey', stock: 5 });
  await open('pos');
  await page.route('**/pos/orders', route => route.fetch().then(() => route.abort()), { times: 1 });
  const till = tillOn(page);
  await till.sellForCash('Honey');
  await expect(till.sheet).toContainText('Order #1001', { timeout: 30_000 });
  await till.nextSale();
  await expect(till.tile('Honey')).toHaveAccessibleName(/4 left/);
  expect(await ordersOf(shop)).toHaveLength(1);
  expect(await shop.stockOf(honey)).toBe(4);
});

test('a malformed sale stays in view with its reason, and blocks no other', async ({ page, context, shop, open }) => {
  await shop.addProduct({ name: 'Honey' });
  await open('pos');
  const till = tillOn(page);
  await loseSignal(page);
  for (let sale = 0; sale < 3; sale++) await till.sellForCash('Honey').then(till.nextSale);
  await page.evaluate(() => {
    const queued = Object.entries(localStorage).filter(([key]) => key.startsWith('queued-sale'));
    const [key, text] = queued.sort(([, a], [, b]) => JSON.parse(a).sale.soldAt.localeCompare(JSON.parse(b).sale.soldAt))[0];
    localStorage[key] = text.replace('"qty":1', '"qty":0');
  });
  await page.reload();
  await expect(page.getByText('3 sales waiting to sync')).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByText('1 sale could not sync')).toBeVisible();
  await expect(page.getByText('waiting to sync')).toBeHidden();
  await till.sellForCash('Honey').then(till.nextSale);
  expect(await ordersOf(shop)).toHaveLength(3);
  await till.button('View').click();
  await expect(till.sheet).toContainText('Too small');
  await till.button('Discard').click();
  await page.getByRole('dialog', { name: 'Discard this sale?' }).getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Every sale has synced')).toBeVisible();
});

test('a queued sale outlives a forced sign-out, and syncs after the next sign-in', async ({ page, context, shop, open }) => {
  await shop.addProduct({ name: 'Honey' });
  await open('pos');
  await loseSignal(page);
  await tillOn(page).sellForCash('Honey');
  await page.evaluate(() => {
    localStorage['sign-in'] = JSON.stringify({ ...JSON.parse(localStorage['sign-in']), accessToken: 'expired', refreshToken: 'revoked' });
  });
  await page.reload();
  await expect(page.getByText('1 sale waiting to sync')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  const tillKeys = () => page.evaluate(() => Object.keys(localStorage).flatMap(key => /^(till|queued|synced)/.exec(key)?.[1] ?? []));
  await expect.poll(tillKeys).toEqual(['queued']);
  expect(await ordersOf(shop)).toEqual([]);

  await open();
  await expect.poll(() => ordersOf(shop)).toHaveLength(1);
});

test('selling more than is in stock offline is warned of beside the items and at Charge', async ({ page, shop, open }) => {
  await shop.addProduct({ name: 'Honey', stock: 1 });
  await open('pos');
  const till = tillOn(page);
  await loseSignal(page);
  await till.tile('Honey').click({ clickCount: 2 });
  await expect(page.getByText('Honey: only 1 in stock.')).toBeVisible();
  await till.charge();
  await expect(till.sheet).toContainText('Honey: only 1 in stock.');
  await expect(till.button('Take $20.00 in cash')).toBeEnabled();
});
