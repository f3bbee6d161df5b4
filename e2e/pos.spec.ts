import { daysAhead, offerService } from '../server/testing/bookings';
import { openShop } from '../server/testing/shop';
import { field } from './controls';
import { expect, openApp, test } from './fixtures';
import { ordersOf, tillOn } from './till';

test('a one-item cash sale takes 3 taps, and then the cart is empty and the stock has fallen @tablet', async ({ page, shop, open }) => {
  await shop.addProduct({ name: 'Honey', price: 650, stock: 3 });
  await open('pos');
  const till = tillOn(page);

  await till.tile('Honey').tap();
  await till.button('Charge $6.50').tap();
  await till.button('Take $6.50 in cash').tap();

  await expect(till.sheet).toContainText('Order #1001');
  await till.nextSale();
  await expect(till.tile('Honey')).toHaveAccessibleName('Honey, $6.50, 2 left');
  await expect(till.button('Charge')).toBeDisabled();
  expect(await ordersOf(shop)).toMatchObject([{ channel: 'pos', total: 650, paymentStatus: 'paid', attention: [] }]);
});

test('3. Low stock', async ({ page, shop, open }) => {
  await shop.addProduct({ name: 'Honey', stock: 3, lowStockAt: 2 });
  await open('pos');
  const till = tillOn(page);
  await till.sellForCash('Honey', 'Honey');
  await till.nextSale();
  await page.getByTestId('tab-Home').click();
  await expect(page.getByRole('button', { name: /^Honey.*1 left/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Low stock/i }).first()).toContainText('1');
});

test('5. Percent coupon @tablet', async ({ page, shop, open }) => {
  await shop.addProduct({ name: 'Hamper', price: 2000 });
  await shop.addCoupon({ code: 'TEN', value: 10, minSubtotal: 5000 });
  await open('pos');
  const till = tillOn(page);
  await till.tile('Hamper').click({ clickCount: 2 });
  await till.viewCart();
  await till.enterCode('Coupon', 'ten ');
  await expect(page.getByText('minimum not met: add $10.00 more')).toBeVisible();
  await expect(till.totals).toHaveText('Total$40.00');

  await till.button('More of Hamper').click();
  await till.button('Apply Coupon').click();
  await expect(till.totals).toHaveText('Subtotal$60.00Discount−$6.00Total$54.00');
  await expect(page.getByText('−$6.00', { exact: true })).toHaveCount(2);

  await till.button('Less of Hamper').last().click();
  await expect(page.getByText('minimum not met')).toBeVisible();
  await expect(till.button('Charge $40.00')).toBeDisabled();
  await till.button('More of Hamper').click();
  await till.sellForCash();
  expect(await ordersOf(shop)).toMatchObject([{ subtotal: 6000, discount: 600, total: 5400 }]);
});

test('6. Split gift card', async ({ page, shop, open }) => {
  await shop.addProduct({ name: 'Hamper', price: 2500 });
  const card = await shop.addGiftCard(1000);
  await open('pos');
  const till = tillOn(page);
  await till.tile('Hamper').click();
  await till.payBy('Gift card');
  await till.enterCode('Gift card', card.code.toLowerCase().replace(/.{4}/g, '$& '));
  await expect(till.sheet).toContainText('The gift card pays $10.00');
  await till.sheet.getByRole('tab', { name: 'Cash' }).click();
  await till.button('Take $15.00 in cash').click();

  await expect(till.sheet).toContainText('Order #1001');
  expect(await ordersOf(shop)).toMatchObject([{ giftCardApplied: 1000, total: 1500, paymentMethod: 'cash' }]);
  expect(await shop.seller.get(`${shop.path}/gift-cards/${card.id}`)).toMatchObject({ balance: 0, status: 'depleted' });
});

test('cash shows the change, and too little is not taken', async ({ page, shop, open }) => {
  await shop.addProduct({ name: 'Honey', price: 864 });
  await open('pos');
  const till = tillOn(page);
  await till.tile('Honey').click();
  await till.charge();
  for (const key of ['8', 'Decimal mark', '7', 'Delete the last digit', '5']) await till.button(key).click();
  await expect(page.getByTestId('cash-figures')).toHaveText('Cash received$8.50Short by$0.14');
  await expect(till.button('Take $8.64 in cash')).toBeDisabled();
  await page.getByRole('radio', { name: '$20.00' }).click();
  await till.button('Take $8.64 in cash').dblclick();
  await expect(till.sheet).toContainText('Change $11.36');
  expect(await ordersOf(shop)).toHaveLength(1);
});

test('a business customer in the cart pays wholesale, and one on the receipt changes no price', async ({ page, shop, open }) => {
  await shop.addProduct({ name: 'Honey', price: 1000, wholesalePrice: 700 });
  const cafe = await shop.seller.post(`${shop.path}/customers`, { name: 'Harbour Café', isBusiness: true });
  await open('pos');
  const till = tillOn(page);
  await till.tile('Honey').click();
  await till.viewCart();
  await till.button('Add customer').click();
  await till.button(/Harbour Café/).click();
  await expect(page.getByText('Wholesale prices')).toBeVisible();
  await till.sellForCash();
  await till.nextSale();

  await till.sellForCash('Honey');
  await till.button('Attach customer').click();
  await till.button(/Harbour Café/).click();
  await expect(till.sheet).toContainText('CustomerHarbour Café');
  expect(await ordersOf(shop)).toMatchObject([1000, 700].map(total => ({ total, customerId: cafe.id })));
});

test('a barcode is found with or without its leading zero, however it is scanned', async ({ page, shop, open }) => {
  await shop.addProduct({ name: 'Honey', barcode: '036000291452' });
  await shop.addProduct({ name: 'Jam', barcode: '0012345678905' });
  await shop.addProduct({ name: 'Crème brûlée' });
  await open('pos');
  const till = tillOn(page);
  const search = page.getByRole('searchbox');
  await search.fill('brulee');
  await expect(till.tile('Honey')).toBeHidden();
  await till.tile('Crème brûlée').click();
  await till.button('Clear search').click();
  await till.tile('Crème brûlée').click();

  // The tile still has the focus, and the scanner's Enter must not press it.
  await page.keyboard.type('0036000291452\n');
  await expect(till.tile('Honey')).toHaveAccessibleName(/1 in the cart/);
  await search.pressSequentially('012345678905\n');
  await expect(search).toHaveValue('');
  await till.button('Scan a barcode').click();
  await till.sheet.getByRole('textbox').fill('036000291452');
  await page.keyboard.press('Enter');
  await expect(till.button('View cart, 5 items')).toBeVisible();
  await expect(till.tile('Honey')).toHaveAccessibleName(/2 in the cart/);
  await expect(till.tile('Jam')).toHaveAccessibleName(/1 in the cart/);

  await search.pressSequentially('4006381333931\n');
  await expect(page.getByTestId('toast').last()).toContainText('No product has the code 4006381333931');
});

test('the grid scrolls to the end of a long catalog', async ({ page, shop, open }) => {
  await Promise.all(Array.from({ length: 130 }, (_, index) => shop.addProduct({ name: `Jar ${100 + index}` })));
  await open('pos');
  const till = tillOn(page);
  await till.tile('Jar 100').hover();
  await expect.poll(() => page.mouse.wheel(0, 20_000).then(() => till.tile('Jar 229').isVisible())).toBe(true);
});

test('the cart survives a restart, and a shortage offers its fix', async ({ page, shop, open }) => {
  const honey = await shop.addProduct({ name: 'Honey', stock: 2 });
  await open('pos');
  const till = tillOn(page);
  await till.tile('Honey').click({ clickCount: 2 });
  await expect(till.button('Charge $20.00')).toBeVisible();
  await page.reload();
  await shop.act(await shop.place([[honey, 1]]), 'accept');
  await expect(till.tile('Honey')).toHaveAccessibleName(/1 left, 2 in the cart/);
  await till.charge();
  await expect(page.getByText('Honey: only 1 in stock.')).toBeVisible();
  await till.button('Sell 1').click();
  await till.sellForCash();
  expect(await shop.stockOf(honey)).toBe(0);
});

test('a price that changes while the buyer pays is refused, and the cart stays', async ({ page, shop, open }) => {
  const honey = await shop.addProduct({ name: 'Honey' });
  await open('pos');
  const till = tillOn(page);
  await till.tile('Honey').click();
  await till.charge();
  await shop.seller.patch(`${shop.path}/products/${honey.id}`, { price: 1200 });
  await till.button('Take $10.00 in cash').click();
  await expect(till.sheet).toContainText('Check the total and charge again');
  expect(await ordersOf(shop)).toEqual([]);
  await till.button('Take $12.00 in cash').click();
  await expect(till.sheet).toContainText('Paid $12.00');
  expect(await ordersOf(shop)).toHaveLength(1);
});

test('charging a booking brings its service and customer, and ties the sale to it', async ({ page, shop, open }) => {
  const { book, reload } = await offerService(shop);
  const booking = await book(`${daysAhead(2)}T10:00:00Z`, 'Noor Haddad');
  await open(`pos?bookingId=${booking.id}`);
  await expect(page.getByText('Noor Haddad')).toBeVisible();
  await tillOn(page).sellForCash();
  const [order] = await ordersOf(shop);
  expect(order).toMatchObject({ total: 4500, customerId: booking.customerId });
  expect((await reload(booking)).orderId).toBe(order.id);
});

test('a customer is in sight, and neither they nor the search pass to the next buyer', async ({ page, shop, open }) => {
  await shop.addProduct({ name: 'Honey', price: 1000, wholesalePrice: 700 });
  await shop.addProduct({ name: 'Jam' });
  await shop.seller.post(`${shop.path}/customers`, { name: 'Harbour Café', isBusiness: true });
  await open('pos');
  const till = tillOn(page);
  await till.tile('Honey').click();
  await till.viewCart();
  await till.button('Add customer').click();
  await till.button(/Harbour Café/).click();
  await till.button('Back to the items').click();
  await expect(page.getByText('Wholesale prices')).toBeVisible();
  await till.button('Less of Honey').dblclick();
  await expect(till.tile('Honey')).toHaveAccessibleName('Honey, $10.00, 10 left');

  await page.getByRole('searchbox').fill('hon');
  await expect(till.tile('Jam')).toBeHidden();
  await till.sellForCash('Honey');
  await till.nextSale();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(till.tile('Jam')).toBeVisible();
  expect(await ordersOf(shop)).toMatchObject([{ total: 1000, customerId: null }]);
});

test('codes that were typed without Apply count at Charge, or say why not', async ({ page, shop, open }) => {
  for (const name of ['Honey', 'Jam', 'Tea']) await shop.addProduct({ name });
  await shop.addCoupon({ code: 'TEN', value: 10 });
  const card = await shop.addGiftCard(5000);
  await open('pos');
  const till = tillOn(page);
  for (const name of ['Honey', 'Jam', 'Tea']) await till.tile(name).click();
  await till.viewCart();
  await till.button('Less of Honey').dblclick();
  await field(page, 'Coupon').fill('TWENTY');
  await till.button('Back to the items').click();
  await till.button('Charge $20.00').click();
  await expect(page.getByText('There is no coupon with that code.')).toBeVisible();
  await expect(till.sheet).toBeHidden();

  await field(page, 'Coupon').fill('ten');
  await field(page, 'Gift card').fill(card.code);
  await till.charge();
  await till.button('Pay $18.00 by gift card').click();
  await expect(till.sheet).toContainText(`Left on gift card ••${card.code.slice(-4)}$32.00`);
  expect(await ordersOf(shop)).toMatchObject([{ discount: 200, giftCardApplied: 1800 }]);
});

test('a scan is never cash: it joins the sale that is being charged, and starts the next one on a receipt', async ({
  page,
  shop,
  open,
}) => {
  await shop.addProduct({ name: 'Honey', price: 500, barcode: '96385074' });
  await open('pos');
  const till = tillOn(page);
  await till.tile('Honey').click();
  await till.charge();
  for (const key of '20') await till.button(key).click();
  await page.keyboard.type('96385074\n');
  await expect(page.getByTestId('cash-figures')).toHaveText('Cash received$20.00Change$10.00');
  await till.button('Take $10.00 in cash').click();
  await expect(till.sheet).toContainText('Change $10.00');

  await page.keyboard.type('96385074\n');
  await expect(till.sheet).toBeHidden();
  await expect(till.button('Charge $5.00')).toBeVisible();
});

test.describe('on an Indonesian phone', () => {
  test.use({ locale: 'id-ID' });
  test('100.000 rupiah pay for 25.000', async ({ page, site }) => {
    const shop = await openShop(site, { currency: 'IDR' });
    await shop.addProduct({ name: 'Kopi', price: 2_500_000 });
    await openApp(page, site, shop.seller.email, 'pos');
    const till = tillOn(page);
    await till.tile('Kopi').click();
    await till.button(/^Charge Rp/).click();
    for (const key of '100000') await till.button(key).click();
    await expect(till.button('Decimal mark')).toHaveText(',');
    await till.button(/^Take Rp/).click();
    await expect(till.sheet).toContainText('Change Rp 75.000,00');
  });
});
