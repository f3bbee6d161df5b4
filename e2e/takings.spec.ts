import { readFileSync } from 'node:fs';
import { button, field } from './controls';
import { expect, test } from './fixtures';
import { orderPages, walk } from './orderPages';

const DAY = 86_400_000;
const daysAgo = (count: number) => new Date(Date.now() - count * DAY).toISOString();

async function sellOffline(shop, product, qty: number, soldAt: string) {
  const lines = [{ productId: product.id, qty, unitPrice: product.price }];
  const offline = { soldAt, discount: 0, giftCardApplied: 0 };
  return shop.seller.post('/pos/orders', { storeId: shop.store.id, offlineId: soldAt, lines, paymentMethod: 'cash', offline });
}

test('Takings follows the day, opens what is behind a figure, and exports chosen days @tablet', async ({ page, shop, open }) => {
  const loaf = await shop.addProduct({ stock: 100 });
  await sellOffline(shop, loaf, 7, daysAgo(1));
  await sellOffline(shop, loaf, 4, daysAgo(10));
  const paid = await walk(shop, shop.place([[loaf, 3]], { customer: { name: 'Zoë' } }), 'accept', 'ready');
  await shop.act(paid, 'fulfil', { collect: 'cash' });
  await walk(shop, shop.place([[loaf, 2]]), 'accept', 'ready', 'fulfil');
  await open();
  await button(page, /Today’s sales/).click();
  const [sales, received] = [button(page, /^Sales/), page.getByTestId('received')];
  await expect(sales).toContainText('$50.00');
  await expect(button(page, /^Owed to you/)).toContainText('$20.00');

  await shop.act(paid, 'refund', { amount: 200 });
  await shop.seller.post(`${shop.path}/gift-cards`, { initial: 2500, paidBy: 'cash' });
  await expect(button(received, /^Cash/)).toHaveText(/\$53\.00 after refunds\$55\.00/);
  await expect(page.getByTestId('returned')).toContainText('Cash$2.00');
  await expect(page.getByRole('img', { name: /^Sales by hour, / })).toBeVisible();

  await button(received, /^Cash/).click();
  await expect(page.getByText('$55.00', { exact: true }).filter({ visible: true })).toBeVisible();
  await button(page, /^Gift card ending/).click();
  await page.getByRole('radio', { name: 'Card' }).click();
  await expect(page.getByRole('radio', { name: 'Card' })).toBeChecked();
  await button(page, 'Close').click();
  await expect(button(page, /Gift card sale reversed/)).toContainText('-$25.00');
  await button(page, new RegExp(`^Order #${paid.number}`)).click();
  await expect(orderPages(page).detail).toContainText('Zoë');
  await page.goBack();
  await page.goBack();
  await expect(button(received, /^Card/)).toContainText('$25.00');

  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await expect(sales).toContainText('$70.00');
  await page.getByRole('radio', { name: 'Choose days' }).click();
  await page.getByLabel('Last day').fill(daysAgo(12).slice(0, 10));
  await button(page, 'Show takings').click();
  await expect(page.getByText('That is before the first day.')).toBeVisible();
  await page.getByLabel('First day').fill(daysAgo(12).slice(0, 10));
  await page.getByLabel('Last day').fill(daysAgo(-5).slice(0, 10));
  await button(page, 'Show takings').click();
  await expect(sales).toContainText('$158.00');

  const download = page.waitForEvent('download');
  await button(page, /^Export/).click();
  const csv = readFileSync(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\ufeffDate,.*,Zoë,/s);
  const [, ...rows] = csv.trim().split('\r\n');
  expect(rows.reduce((sum, row) => sum + Number(row.split(',')[7]), 0)).toBe(158);
});

test('debts are listed apart from unfinished orders, and are settled from the customer', async ({ page, shop, open }) => {
  const { card, cards } = orderPages(page);
  const loaf = await shop.addProduct();
  const older = await walk(shop, shop.place([[loaf, 1]]), 'accept', 'ready', 'fulfil');
  const newer = await walk(shop, shop.place([[loaf, 3]]), 'accept', 'ready', 'fulfil');
  const unfinished = await walk(shop, shop.place([[loaf, 2]]), 'accept');
  await open('takings');
  await button(page, /^Owed to you/).click();
  await expect(page.getByRole('checkbox', { name: 'Fulfilled and owed 2' })).toBeChecked();
  await expect(cards).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Not finished 1' }).click();
  await expect(card(unfinished)).toBeVisible();
  await expect(cards).toHaveCount(1);

  await page.getByTestId('tab-More').click();
  await button(page, 'Customers').click();
  await button(page, /Owes \$40\.00/).click();
  await button(page, 'Settle').click();
  await field(page, 'Amount received').fill('41');
  await button(page, 'Record $41.00').click();
  await expect(page.getByText('That is more than the $40.00 owed.')).toBeVisible();
  await field(page, 'Amount received').fill('15');
  await page.getByRole('radio', { name: 'Transfer' }).click();
  await button(page, 'Record $15.00').click();
  await expect(button(page, new RegExp(`^Order #${newer.number}`))).toContainText('$25.00 due');
  expect((await shop.reload(older)).payments).toMatchObject([{ method: 'transfer', amount: 1000 }]);

  await button(page, 'Settle').click();
  await expect(button(page, 'Record $25.00')).toBeVisible();
  await shop.act(newer, 'payment', { method: 'cash' });
  await expect(page.getByText('Nothing is owed any more.')).toBeVisible();
});
