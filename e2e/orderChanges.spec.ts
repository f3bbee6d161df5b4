import { placePaid } from '../server/testing/cards';
import { accessFaults, button, field } from './controls';
import { expect, test } from './fixtures';
import { orderPages, walk } from './orderPages';

/** On a tablet the products stand beside the form. */
async function addProduct(page, name: string) {
  const isPhone = page.viewportSize().width < 768;
  if (isPhone) await button(page, 'Add products').click();
  await page.getByRole('button', { name: `Add ${name},` }).click();
  if (isPhone) await button(page.getByRole('dialog'), /^Done/).click();
}

test('an edit of units, a charge, the note and the address is previewed to the cent @tablet', async ({ page, shop, open }) => {
  const { detail, inDetail, inSheet, preview, sheet } = orderPages(page);
  const [loaf, jam, tea, coupon] = await Promise.all([
    shop.addProduct({ price: 333 }),
    shop.addProduct({ name: 'Jam', price: 600 }),
    shop.addProduct({ name: 'Tea', price: 1250, stock: 1 }),
    shop.addCoupon({ value: 15 }),
  ]);
  const lines = [
    [loaf, 3],
    [jam, 1],
  ];
  const order = await walk(shop, placePaid(shop, lines, { couponCode: coupon.code }), 'accept');
  await open(`orders/${order.id}`);
  await inDetail('Edit').click();
  await expect(button(page, 'Save changes')).toBeDisabled();

  const items = page.getByTestId('edited-items');
  await button(items, 'More of Sourdough loaf').click();
  await button(items, 'Less of Jam').click();
  await items.getByRole('switch', { name: 'Back in stock: Jam' }).click();
  await addProduct(page, 'Tea');
  await button(items, 'More of Tea').click();
  await expect(page.getByText('Not enough Tea: adding 2, have 1')).toBeVisible();
  await button(items, 'Less of Tea').click();
  await button(items, 'Add a charge').click();
  await field(sheet, 'What for').fill('Delivery');
  await field(sheet, 'Price').fill('4');
  await inSheet('Add to the order').click();
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await field(page, 'Delivery address').fill('8 Alder Lane, Portland');
  await field(page, 'Customer’s note').fill('Ring twice');
  await expect(preview).toContainText(/To collect\$12\.36.*Written off.*1\s×\sJam.*Taken from stock: 1\s×\sSourdough loaf · 1\s×\sTea/);
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Save · $12.36 due').click();

  await expect(detail).toContainText('Part paid · $12.36 due');
  await expect(detail).toContainText(/Subtotal\$25\.82Coupon SAVE−\$3\.86Delivery\$4\.00Total\$25\.96/);
  expect(await shop.reload(order)).toMatchObject({ due: 1236, note: 'Ring twice', deliveryAddress: '8 Alder Lane, Portland' });
  expect(await Promise.all([loaf, jam, tea].map(shop.stockOf))).toEqual([6, 9, 0]);
});

test('more of an ordered product reads as one row, which is packed, edited and refunded as one', async ({ page, shop, open }) => {
  const { card, detail, fromMenu, inDetail, inSheet, openDetail, preview, sheet } = orderPages(page);
  const [loaf] = await Promise.all([shop.addProduct(), shop.addCoupon({ type: 'fixed', value: 300 })]);
  const order = await walk(shop, shop.place([[loaf, 3]], { couponCode: 'SAVE' }), 'accept');
  await shop.act(order, 'pack', { lineIds: [order.lines[0].id], packed: true });
  await shop.act(order, 'edit', { add: [{ productId: loaf.id, qty: 2 }] });
  await shop.act(order, 'payment', { method: 'cash' });
  await open('orders?tab=in_progress');
  await expect(card(order)).toContainText(/5\s×\sSourdough loaf/);
  await openDetail(order);
  await expect(detail.getByTestId('order-line')).toContainText(/^5\s×.*3 ordered, 2 added3 of 5 packed/);
  await detail.getByRole('checkbox').click();
  await expect(detail.getByRole('checkbox')).toBeChecked();

  await inDetail('Edit').click();
  await button(page.getByTestId('edited-items'), 'Less of Sourdough loaf').click();
  await button(page, 'Save and refund $10.00').click();
  await fromMenu('Refund');
  await button(sheet, 'Less of Sourdough loaf').click();
  await expect(preview).toContainText(/Hand back in cash\$28\.00.*Back in stock: 3\s×\sSourdough loaf$/);
  await inSheet('Refund $28.00').click();
  await expect(detail.getByTestId('order-line')).toContainText(/^1\s×.*3 ordered, 2 added, 4 refunded/);
});

test('an exchange on a fulfilled order refunds the difference', async ({ page, shop, open }) => {
  const { detail, fromMenu, preview, toast } = orderPages(page);
  const [loaf, rye] = await Promise.all([shop.addProduct(), shop.addProduct({ name: 'Rye', price: 600 })]);
  const order = await walk(shop, shop.place([[loaf, 1]]), 'accept', 'ready');
  await shop.act(order, 'fulfil', { collect: 'cash' });
  await open(`orders/${order.id}`);
  await fromMenu('Exchange items');
  await button(page, 'Less of Sourdough loaf').click();
  await addProduct(page, 'Rye');
  await expect(preview).toContainText('Hand back in cash$4.00');
  await button(page, 'Save and refund $4.00').click();
  await expect(toast).toContainText('$4.00 refunded');
  await expect(detail.getByTestId('refund-record')).toContainText(/In cash−\$4\.00Back in stock/);
  await expect(detail.getByRole('listitem').last()).toContainText(/Removed 1\s×\sSourdough loaf\sAdded 1\s×\sRye\sRefund of \$4\.00/);
  expect([await shop.stockOf(loaf), await shop.stockOf(rye)]).toEqual([10, 9]);
});

test('removing everything leads to Cancel, which keeps what was to be written off', async ({ page, shop, open }) => {
  const { detail, inDetail, inSheet, preview } = orderPages(page);
  const loaf = await shop.addProduct({ stock: 100 });
  const order = await walk(shop, shop.place([[loaf, 40]]), 'accept');
  await open(`orders/${order.id}`);
  await inDetail('Edit').click();
  await field(page, 'Quantity of Sourdough loaf').fill('25');
  await expect(preview).toContainText('To collect$250.00');
  await field(page, 'Quantity of Sourdough loaf').fill('0');
  await page.getByRole('switch', { name: 'Back in stock: Sourdough loaf' }).click();
  await field(page, 'Quantity of Sourdough loaf written off').fill('15');
  await button(page, 'Cancel order').click();
  await expect(preview).toContainText(/Back in stock: 25.*Written off.*15/);
  await inSheet('Cancel order').click();
  await expect(detail.getByRole('listitem').last()).toContainText('Cancelled');
  expect(await shop.stockOf(loaf)).toBe(85);
});

test('Undo is one tap after a step or a batch, and later in the menu', async ({ page, shop, open }) => {
  const { fromMenu, inSheet, openDetail, preview, step, tab, toast } = orderPages(page);
  const loaf = await shop.addProduct();
  const [first] = [await shop.place([[loaf, 2]]), await shop.place([[loaf, 1]])];
  const done = await walk(shop, shop.place([[loaf, 1]]), 'accept', 'ready');
  await shop.act(done, 'fulfil', { collect: 'cash' });
  await open('orders');

  await step(first, 'Accept').click();
  await button(toast, 'Undo').click();
  await expect(toast).toContainText('back to New');
  expect(await shop.stockOf(loaf)).toBe(9);

  await button(page, 'Select orders').click();
  await button(page, 'Select all').click();
  await button(page, 'Accept 2').click();
  await button(toast, 'Undo').click();
  await expect(toast).toContainText('Undone for 2 orders');
  await expect(tab('New 2')).toBeVisible();

  await tab('Done').click();
  await openDetail(done);
  await fromMenu('Undo Mark fulfilled');
  await expect(preview).toContainText('due again$10.00');
  await inSheet('Undo').click();
  await expect(toast).toContainText(/back to Ready.*\$10\.00 is due again/);
  expect(await shop.reload(done)).toMatchObject({ status: 'ready', due: 1000, payments: [] });
});

test('a slow second tap on Mark ready does not mark the order fulfilled', async ({ page, shop, open }) => {
  const { step } = orderPages(page);
  const order = await walk(shop, placePaid(shop, [[await shop.addProduct(), 1]]), 'accept');
  await open('orders?tab=in_progress');
  await step(order, 'Mark ready').click({ trial: true });
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 30_000);
  const reply = page.waitForResponse('**/ready');
  await step(order, 'Mark ready').click();
  await reply;
  await expect.poll(() => page.clock.runFor(5).then(() => step(order, 'Mark fulfilled').count())).toBe(1);
  await page.clock.runFor(800);
  await expect(step(order, 'Mark fulfilled')).toBeDisabled();
  await page.clock.resume();
  await expect(step(order, 'Mark fulfilled')).toBeEnabled();
});

test('a refund of an amount takes four taps from the list, and the amount', async ({ page, shop, open }) => {
  const { inDetail, inSheet, openDetail, preview, sheet, toast } = orderPages(page);
  const loaf = await shop.addProduct();
  const order = await walk(shop, shop.place([[loaf, 1]]), 'accept', 'ready');
  await shop.act(order, 'fulfil', { collect: 'cash' });
  await open('orders?tab=done');

  await openDetail(order);
  await inDetail('Refund').click();
  await sheet.getByRole('tab', { name: 'Amount' }).click();
  await expect(field(sheet, 'Amount')).toBeFocused();
  await page.keyboard.type('2');
  await expect(preview).toContainText(/Hand back in cash\$2\.00.*Stock does not change/);
  await inSheet('Refund $2.00').click();

  await expect(toast).toContainText('$2.00 refunded');
  expect(await shop.reload(order)).toMatchObject({ status: 'fulfilled', refunds: [{ amount: 200, lines: [] }] });
  expect(await shop.stockOf(loaf)).toBe(9);
});

test('a deposit is recorded, corrected from its row, and partly kept on cancelling', async ({ page, shop, open }) => {
  const { card, detail, fromMenu, inDetail, inSheet, openDetail, preview, sheet, toast } = orderPages(page);
  const order = await walk(shop, shop.place([[await shop.addProduct(), 3]]), 'accept');
  await open('orders?tab=in_progress');
  await openDetail(order);
  await inDetail('Record payment').click();
  await field(sheet, 'Amount').fill('31');
  await inSheet('Collected in cash').click();
  await expect(sheet).toContainText('up to $30.00');
  await field(sheet, 'Amount').fill('10');
  await inSheet('Collected in cash').click();
  await expect(card(order)).toContainText('Part paid');

  await detail.getByRole('button', { name: /^Correct this payment, Paid in cash/ }).click();
  await inSheet('It was a transfer').click();
  await expect(detail).toContainText('Paid by transfer');

  await fromMenu('Cancel order');
  await sheet.getByRole('radio', { name: 'Keep some' }).click();
  await field(sheet, 'Amount to keep').fill('4');
  await expect(preview).toContainText(/You keep\$4\.00.*Send back by transfer\$6\.00/);
  await inSheet('Cancel and refund $6.00').click();
  await expect(toast).toContainText('cancelled');
  await expect(detail).toContainText(/\$4\.00 kept.*You keep\$4\.00/);
  expect(await shop.reload(order)).toMatchObject({
    due: 0,
    payments: [{ method: 'transfer', amount: 1000 }],
    refunds: [{ toPayment: 600 }],
  });
});

test('a new order keeps the customer and offers their last address, and Order again repeats what is on sale', async ({
  page,
  shop,
  open,
}) => {
  const { detail, fromMenu } = orderPages(page);
  const [loaf, jam] = await Promise.all([shop.addProduct(), shop.addProduct({ name: 'Jam' })]);
  const lines = [loaf, jam].map(product => [product, 2]);
  const order = await shop.place(lines, { fulfilment: 'delivery', deliveryAddress: '8 Alder Lane', note: 'NUT ALLERGY' });
  await shop.seller.send('DELETE', `${shop.path}/products/${jam.id}`);
  await open(`customers/${order.customerId}`);
  await button(page, 'New order').click();
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await button(page, 'Last time: 8 Alder Lane').click();
  await expect(field(page, 'Delivery address')).toHaveValue('8 Alder Lane');

  page.on('dialog', dialog => dialog.accept());
  await page.goto(`${shop.seller.url}/app/orders/${order.id}`);
  await fromMenu('Order again');
  await expect(page.getByText(/Left out.*2\s×\sJam/)).toBeVisible();
  await button(page, 'Create order · $20.00').click();
  await expect(detail).toContainText(`#${order.number + 1}`);
  const { items } = await shop.seller.get(`${shop.path}/orders`);
  expect(items[0]).toMatchObject({
    customerId: order.customerId,
    deliveryAddress: '8 Alder Lane',
    note: 'NUT ALLERGY',
    lines: [{ productId: loaf.id, qty: 2 }],
  });
});
