import { randomUUID } from 'node:crypto';
import { placePaid } from '../server/testing/cards';
import { madeOffline } from '../server/testing/till';
import { field } from './controls';
import { expect, test } from './fixtures';
import { cutOffAfter, holdEvents, orderPages, walk } from './orderPages';

const sell = (shop, lines, fields = {}) =>
  shop.seller.post('/pos/orders', {
    storeId: shop.store.id,
    offlineId: randomUUID(),
    lines: lines.map(([product, qty]) => ({ productId: product.id, qty, unitPrice: product.price })),
    paymentMethod: 'cash',
    ...fields,
  });

test('a full refund takes two taps, and returns each tender its own part @tablet', async ({ page, shop, open }) => {
  const { detail, inDetail, inSheet, preview } = orderPages(page);
  const [loaf, gift] = await Promise.all([shop.addProduct({ price: 1250 }), shop.addGiftCard(1000)]);
  const order = await walk(shop, placePaid(shop, [[loaf, 2]], { giftCardCode: gift.code }), 'accept', 'ready', 'fulfil');
  await open(`orders/${order.id}`);

  await inDetail('Refund').click();
  await expect(preview).toContainText(/buyer’s card\$15\.00.*gift card\$10\.00.*Back in stock: 2\s×\sSourdough loaf/);
  await inSheet('Refund $25.00').click();

  await expect(detail.getByTestId('refund-record')).toContainText('Done');
  await expect(inDetail('Refund')).toBeHidden();
  expect(await shop.reload(order)).toMatchObject({ status: 'refunded', refunds: [{ toPayment: 1500, toGiftCard: 1000 }] });
  expect(await shop.stockOf(loaf)).toBe(10);
});

test('a sale refunded one unit at a time returns 966, 967 and 967', async ({ page, shop, open }) => {
  const { detail, inDetail, inSheet, preview } = orderPages(page);
  const [loaf, coupon] = await Promise.all([shop.addProduct(), shop.addCoupon({ type: 'fixed', value: 100 })]);
  const sale = await sell(shop, [[loaf, 3]], { couponCode: coupon.code });
  await open(`orders/${sale.id}`);

  for (const [index, amount] of ['$9.66', '$9.67', '$9.67'].entries()) {
    await inDetail('Refund').click();
    for (let left = 3 - index; left > 1; left--) await inSheet('Less of Sourdough loaf').click();
    await expect(preview).toContainText(`Hand back in cash${amount}`);
    await inSheet(`Refund ${amount}`).click();
    await expect(detail.getByTestId('refund-record')).toHaveCount(index + 1);
  }
  expect(await shop.reload(sale)).toMatchObject({ status: 'refunded', refunds: [{ amount: 966 }, { amount: 967 }, { amount: 967 }] });
});

test('one line is refunded at its discounted price, written off, and not offered again', async ({ page, shop, open }) => {
  const { inDetail, inSheet, preview, sheet, toast } = orderPages(page);
  const [jam, tea, coupon] = await Promise.all([
    shop.addProduct({ name: 'Jam', price: 600 }),
    shop.addProduct({ name: 'Tea', price: 400 }),
    shop.addCoupon(),
  ]);
  const sale = await sell(
    shop,
    [jam, tea].map(product => [product, 1]),
    { couponCode: coupon.code }
  );
  await open(`orders/${sale.id}`);
  await inDetail('Refund').click();
  await inSheet('Select none').click();
  await expect(inSheet('Choose the items')).toBeDisabled();
  await inSheet('More of Jam').click();
  await expect(inSheet('More of Jam')).toBeDisabled();
  await sheet.getByRole('switch', { name: 'Back in stock: Jam' }).click();
  await expect(preview).toContainText(/Written off.*1\s×\sJam/);
  await inSheet('Refund $5.40').click();

  await expect(toast).toContainText('$5.40 refunded');
  expect(await shop.stockOf(jam)).toBe(9);
  await inDetail('Refund').click();
  await expect(inSheet('Refund $3.60')).toBeVisible();
  await expect(sheet).not.toContainText('Jam');
});

test('typing 0 leaves a line out of a refund, and another is split into restocked and written off', async ({ page, shop, open }) => {
  const { inDetail, inSheet, preview, sheet, toast } = orderPages(page);
  const [jam, honey] = await Promise.all(['Jam', 'Honey'].map(name => shop.addProduct({ name, price: 100, stock: 20 })));
  const sale = await sell(shop, [
    [jam, 12],
    [honey, 3],
  ]);
  await open(`orders/${sale.id}`);
  await inDetail('Refund').click();
  await field(sheet, 'Quantity of Jam').fill('0');
  await expect(field(sheet, 'Quantity of Jam')).toHaveValue('0');
  await sheet.getByRole('switch', { name: 'Back in stock: Honey' }).click();
  await inSheet('Less of Honey written off').click();
  await expect(preview).toContainText(/Back in stock: 1\s×\sHoney.*Written off.*2\s×\sHoney/);
  await inSheet('Refund $3.00').click();
  await expect(toast).toContainText('$3.00 refunded');
  expect([await shop.stockOf(jam), await shop.stockOf(honey)]).toEqual([8, 18]);
});

test('a preview names the coupon, a deleted product and a void gift card, and a refused refund is never called refunded', async ({
  page,
  shop,
  open,
}) => {
  const { detail, inDetail, inSheet, preview, toast } = orderPages(page);
  const [loaf, gift, coupon] = await Promise.all([shop.addProduct({ price: 999 }), shop.addGiftCard(500), shop.addCoupon({ value: 15 })]);
  const codes = { giftCardCode: gift.code, couponCode: coupon.code };
  const order = await walk(shop, placePaid(shop, [[loaf, 1]], codes, 'paid_refund_fails'), 'accept', 'ready', 'fulfil');
  await open(`orders/${order.id}`);
  await inDetail('Refund').click();
  await expect(preview).toContainText('$9.99, less $1.49 for coupon SAVE');
  await shop.seller.send('DELETE', `${shop.path}/products/${loaf.id}`);
  await shop.seller.patch(`${shop.path}/gift-cards/${gift.id}`, { status: 'void' });
  await expect(preview).toContainText(/void gift card.*Deleted from the catalog/);
  await expect(preview).not.toContainText(/Back in stock|Back to the gift card/);

  await inSheet('Refund $8.50').click();
  await expect(detail).toContainText('The card refund of $3.50 was refused');
  await expect(detail).not.toContainText('Refunded');
  await expect(toast).not.toContainText(/refunded|pending/);
});

test('a refund whose reply is lost happens once, however it is repeated', async ({ page, shop, open }) => {
  const { inDetail, inSheet, toast } = orderPages(page);
  const sale = await sell(shop, [[await shop.addProduct({ price: 400 }), 5]]);
  await holdEvents(page);
  await open(`orders/${sale.id}`);
  await cutOffAfter(page, '**/refund');
  await inDetail('Refund').click();
  for (let left = 5; left > 1; left--) await inSheet('Less of Sourdough loaf').click();
  await inSheet('Refund $4.00').click();
  await expect(toast).toContainText('may have gone through');

  await inSheet('Refund $4.00').click();
  await expect(toast).toContainText('$4.00 refunded');
  expect((await shop.reload(sale)).refunds).toHaveLength(1);
});

test('a double tap on Refund only opens the sheet', async ({ page, shop, open }) => {
  const { inDetail, inSheet } = orderPages(page);
  const sale = await sell(shop, [[await shop.addProduct(), 1]]);
  await open(`orders/${sale.id}`);
  await inDetail('Refund').click({ trial: true });
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 30_000);
  await inDetail('Refund').dblclick();
  await page.clock.resume();
  await inSheet('Refund $10.00').click({ trial: true });
  expect((await shop.reload(sale)).refunds).toEqual([]);
});

async function refusedRefund(shop) {
  const order = await placePaid(shop, [[await shop.addProduct(), 3]], {}, 'paid_refund_fails');
  await walk(shop, order, 'accept', 'ready', 'fulfil', 'refund');
  await expect.poll(async () => (await shop.reload(order)).refunds[0].status).toBe('failed');
  return order;
}

test('a refused card refund is flagged, cannot be dismissed, and Retry clears it @tablet', async ({ page, shop, open }) => {
  const { card, detail, inDetail, openDetail } = orderPages(page);
  const order = await refusedRefund(shop);
  await open('orders');
  await page.getByRole('checkbox', { name: 'Needs attention 1' }).click();
  await expect(card(order)).toContainText('Refund failed');
  await openDetail(order);
  await expect(detail.getByRole('alert')).toContainText('The card refund of $30.00 was refused');
  await expect(inDetail('Dismiss')).toBeHidden();

  await inDetail('Retry refund').click();
  await expect(detail.getByTestId('refund-record')).toContainText('Done');
  await expect(card(order)).toHaveCount(0);
  expect(await shop.reload(order)).toMatchObject({ paymentStatus: 'refunded', attention: [] });
});

test('a refused card refund can be marked as returned by hand', async ({ page, shop, open }) => {
  const { detail, inDetail, inSheet, sheet } = orderPages(page);
  const order = await refusedRefund(shop);
  await open(`orders/${order.id}`);
  await inDetail('Returned by hand').click();
  await expect(sheet).toContainText('Did you return $30.00 yourself?');
  await inSheet('Yes, it is returned').click();
  await expect(detail.getByTestId('refund-record')).toContainText('DoneIn cash−$30.00');
  await expect(detail.getByRole('listitem').last()).toContainText('Returned by hand');
  expect(await shop.reload(order)).toMatchObject({ paymentStatus: 'refunded', attention: [] });
});

test('an offline shortfall needs attention until it is dismissed', async ({ page, shop, open }) => {
  const { detail, inDetail, openDetail } = orderPages(page);
  const sale = await sell(shop, [[await shop.addProduct({ stock: 1 }), 2]], madeOffline());
  await open('orders?filter=attention');
  await openDetail(sale);
  await expect(detail).toContainText('Sold more than was in stock');
  await inDetail('Dismiss').click();
  await expect(inDetail('Dismiss')).toBeHidden();

  await page.getByRole('link', { name: /back/i }).click();
  await expect(page.getByText('No order needs attention')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Needs attention', exact: true })).toBeChecked();
});
