import { placePaid } from '../server/testing/cards';
import { expect, test } from './fixtures';
import { holdEvents, orderPages } from './orderPages';

const setStock = (shop, product, stock) =>
  shop.seller.patch(`${shop.path}/products/${product.id}`, { stock, expectedStock: product.stock });

test('Stock shortage: accepting 2 with 1 in stock is blocked and the line is highlighted @tablet', async ({ page, shop, open }) => {
  const { card, detail, inDetail, inSheet, openDetail, sheet } = orderPages(page);
  const [tart, loaf] = await Promise.all([shop.addProduct({ name: 'Lemon tart', stock: 1 }), shop.addProduct()]);
  const order = await shop.place([
    [tart, 2],
    [loaf, 1],
  ]);
  await open('orders');
  await expect(card(order)).toContainText('Lemon tart: need 2, have 1');

  await openDetail(order);
  await inDetail('Accept').click();
  await expect(sheet.getByRole('alert')).toContainText('Lemon tartNeed 2, have 1');
  await inSheet('Close').click();
  await expect(detail.getByTestId('short-line')).toContainText(/Lemon tart.*Need 2, have 1/);
  await expect(detail.getByTestId('short-line')).toHaveCSS('background-color', 'rgb(255, 235, 238)');
  await expect(detail.getByTestId('order-line')).toContainText('Sourdough loaf');
  expect(await shop.reload(order)).toMatchObject({ status: 'new' });
  expect([await shop.stockOf(tart), await shop.stockOf(loaf)]).toEqual([1, 10]);
});

test('a shortage comes and goes on the card as stock changes', async ({ page, shop, open }) => {
  const { card, step } = orderPages(page);
  const loaf = await shop.addProduct({ stock: 3 });
  const [first, second] = [await shop.place([[loaf, 2]]), await shop.place([[loaf, 2]])];
  await open('orders');
  await expect(card(second)).not.toContainText('need');

  await step(first, 'Accept').click();
  await expect(card(second)).toContainText('need 2, have 1');
  await setStock(shop, { ...loaf, stock: 1 }, 6);
  await expect(card(second)).not.toContainText('need');
});

test('accepting what is in stock refunds the rest and keeps the coupon and the promised time', async ({ page, shop, open }) => {
  const { inSheet, preview, sheet, step, toast } = orderPages(page);
  const [loaf, coupon] = await Promise.all([shop.addProduct({ stock: 1 }), shop.addCoupon({ minSubtotal: 3000 })]);
  const order = await placePaid(shop, [[loaf, 3]], { couponCode: coupon.code });
  await open('orders');
  await step(order, 'Promise a time').click();
  await sheet.getByRole('button', { name: /In 1 h/ }).click();
  await expect(preview).toContainText('Back to the buyer’s card$18.00');
  await inSheet('Accept what is in stock, refund $18.00').click();

  await expect(toast).toContainText('accepted');
  expect(await shop.reload(order)).toMatchObject({ status: 'accepted', readyBy: expect.any(String), refunds: [{ toPayment: 1800 }] });
  expect(await shop.stockOf(loaf)).toBe(0);
});

test('correcting the count accepts the order, unless the count has moved meanwhile', async ({ page, shop, open }) => {
  const { inSheet, sheet, step, toast } = orderPages(page);
  const loaf = await shop.addProduct({ stock: 1 });
  const order = await shop.place([[loaf, 2]]);
  await open('orders');
  await step(order, 'Accept').click();
  await inSheet('Correct the count').click();
  await sheet.getByLabel('Sourdough loaf').fill(' 5 ');

  await setStock(shop, loaf, 0);
  await expect(sheet).toContainText('Stock says 0');
  await inSheet('Save and accept').click();
  await expect(toast).toContainText('The stock count changed');
  expect(await shop.stockOf(loaf)).toBe(0);

  await inSheet('Save and accept').click();
  await expect(toast).toContainText('accepted');
  expect(await shop.stockOf(loaf)).toBe(3);
});

test('an order with nothing in stock can only be recounted or rejected', async ({ page, shop, open }) => {
  const { inSheet, sheet, step, tab } = orderPages(page);
  const order = await shop.place([[await shop.addProduct({ stock: 0 }), 2]]);
  await open('orders');
  await step(order, 'Accept').click();
  await expect(sheet).toContainText('None of this order is in stock');
  await expect(inSheet('Accept what is in stock')).toBeHidden();

  await inSheet('Reject order').click();
  await expect(sheet.getByRole('radio', { name: 'Out of stock' })).toBeChecked();
  await inSheet('Reject order').click();
  await expect(tab('Cancelled 1')).toBeVisible();
  expect(await shop.reload(order)).toMatchObject({ status: 'rejected', rejectReason: 'Out of stock' });
});

test('the sheet says so when another phone brings stock up to the order', async ({ page, shop, open }) => {
  const { inSheet, sheet, step, toast } = orderPages(page);
  const loaf = await shop.addProduct({ stock: 2 });
  const order = await placePaid(shop, [[loaf, 4]]);
  await open('orders');
  await step(order, 'Accept').click();
  await expect(inSheet('Accept what is in stock, refund $20.00')).toBeVisible();
  await setStock(shop, loaf, 4);
  await expect(sheet).toContainText('Stock now covers this order');
  await inSheet('Accept').click();
  await expect(toast).toContainText('accepted');
  expect(await shop.reload(order)).toMatchObject({ status: 'accepted', refunds: [] });
});

test('a phone that has not heard of the new stock has its offer refused, and then says so', async ({ page, shop, open }) => {
  const { inSheet, sheet, step } = orderPages(page);
  const loaf = await shop.addProduct({ stock: 2 });
  const order = await placePaid(shop, [[loaf, 4]]);
  await holdEvents(page);
  await open('orders');
  await step(order, 'Accept').click();
  await inSheet('Accept what is in stock, refund $20.00').click({ trial: true });
  await setStock(shop, loaf, 4);
  await inSheet('Accept what is in stock, refund $20.00').click();
  await expect(sheet).toContainText('Stock now covers this order');
  expect(await shop.reload(order)).toMatchObject({ status: 'new', refunds: [] });
});

test('a substitute takes four taps from the list, and moves no money @tablet', async ({ page, shop, open }) => {
  const { card, detail, inSheet, openDetail, preview, sheet, step, tab } = orderPages(page);
  const [loaf, rye, coupon] = await Promise.all([
    shop.addProduct({ stock: 1 }),
    shop.addProduct({ name: 'Rye', price: 1200 }),
    shop.addCoupon(),
  ]);
  const order = await placePaid(shop, [[loaf, 3]], { couponCode: coupon.code });
  await open('orders');

  await step(order, 'Accept').click();
  await inSheet('Replace with… Sourdough loaf').click();
  await sheet.getByRole('button', { name: /Rye/ }).click();
  await expect(preview).toContainText(/comes to\$27\.00.*nothing goes back.*Taken from stock: 2\s×\sRye/);
  await inSheet('Replace and accept').click();

  await tab('In progress 1').click();
  await expect(card(order)).toContainText(/\$27\.00.*1\s×\sSourdough loaf.*2\s×\sRye/);
  await openDetail(order);
  await expect(detail).toContainText('3 ordered, 2 replaced');
  expect(await shop.reload(order)).toMatchObject({ status: 'accepted', due: 0, refunds: [{ toPayment: 0 }] });
  expect([await shop.stockOf(loaf), await shop.stockOf(rye)]).toEqual([0, 8]);
});
