import { placePaid } from '../server/testing/cards';
import { expect, test } from './fixtures';
import { cutOffAfter, orderPages, walk } from './orderPages';

test('the question about money follows what is due, and goes once another phone has collected it', async ({ page, shop, open }) => {
  const { sheet, step, toast } = orderPages(page);
  const order = await walk(shop, shop.place([[await shop.addProduct(), 3]]), 'accept', 'ready');
  await open('orders?tab=in_progress');
  await step(order, 'Mark fulfilled').click();
  await expect(sheet).toContainText('$30.00');

  await shop.act(order, 'refund', { lines: [{ lineId: order.lines[0].id, qty: 1 }] });
  await expect(sheet).toContainText('$20.00');
  await expect(toast).toContainText('Items removed');

  await shop.act(order, 'fulfil', { collect: 'cash' });
  await expect(sheet).toBeHidden();
  await expect(toast).toContainText('Already fulfilled');
});

test('a refund whose reply is lost is not offered again once the feed tells of it', async ({ page, shop, open }) => {
  const { detail, inDetail, inSheet, sheet, toast } = orderPages(page);
  const order = await walk(shop, shop.place([[await shop.addProduct(), 3]]), 'accept', 'ready');
  await shop.act(order, 'fulfil', { collect: 'cash' });
  await open(`orders/${order.id}`);
  await cutOffAfter(page, '**/refund');
  await inDetail('Refund').click();
  await inSheet('Less of Sourdough loaf').click();
  await inSheet('Refund $20.00').click();

  await expect(sheet).toBeHidden();
  await expect(toast).toContainText('Items refunded');
  await expect(detail.getByRole('listitem').last()).toContainText('Refund of $20.00');
});

test('a sheet’s own action is not taken for another phone’s when the feed is quicker than the reply', async ({ page, shop, open }) => {
  const { detail, fromMenu, inSheet, toast } = orderPages(page);
  const order = await walk(shop, shop.place([[await shop.addProduct(), 1]]), 'accept');
  await open(`orders/${order.id}`);
  await page.route('**/cancel', async route => {
    const response = await route.fetch();
    await expect(detail).toContainText('Cancelled');
    await route.fulfill({ response });
  });
  await fromMenu('Cancel order');
  await inSheet('Cancel order').click();
  await expect(toast).toContainText(`Order #${order.number} cancelled`);
});

test('the reason and the button stay in view in the room that a keyboard leaves', async ({ page, shop, open }) => {
  const { fromMenu, inSheet, sheet } = orderPages(page);
  const [loaf, card] = await Promise.all([shop.addProduct(), shop.addGiftCard(500)]);
  const order = await walk(shop, placePaid(shop, [[loaf, 2]], { giftCardCode: card.code }), 'accept');
  await open(`orders/${order.id}`);
  await fromMenu('Cancel order');
  await page.setViewportSize({ width: 320, height: 320 });
  await sheet.getByRole('textbox').click();
  await expect(sheet.getByRole('textbox')).toBeInViewport({ ratio: 0.9 });
  await expect(inSheet('Cancel and refund $20.00')).toBeInViewport({ ratio: 1 });
});

test('rejecting an order taken by phone says that no mail will tell the customer', async ({ page, shop, open }) => {
  const { inDetail, sheet } = orderPages(page);
  const order = await shop.seller.post(`${shop.path}/orders`, shop.orderBody([[await shop.addProduct(), 1]]));
  await open(`orders/${order.id}`);
  await inDetail('Reject').click();
  await expect(sheet).toContainText('tell them yourself');
});

test('a deleted product cannot be recounted, and the ways on are named', async ({ page, shop, open }) => {
  const { inSheet, sheet, step, toast } = orderPages(page);
  const loaf = await shop.addProduct({ stock: 1 });
  const order = await shop.place([[loaf, 2]]);
  await shop.seller.send('DELETE', `${shop.path}/products/${loaf.id}`);
  await open('orders');
  await step(order, 'Accept').click();
  await inSheet('Correct the count').click();
  await sheet.getByLabel('Sourdough loaf').fill('5');
  await page.keyboard.press('Enter');
  await expect(toast).toContainText('A deleted product cannot be recounted');
});

test('cancelling for missing stock asks what becomes of the units', async ({ page, shop, open }) => {
  const { fromMenu, inSheet, sheet, toast } = orderPages(page);
  const loaf = await shop.addProduct();
  const order = await walk(shop, shop.place([[loaf, 3]]), 'accept');
  await open(`orders/${order.id}`);
  await fromMenu('Cancel order');
  await sheet.getByRole('radio', { name: 'Out of stock' }).click();
  await expect(inSheet('Cancel order')).toBeDisabled();
  await sheet.getByRole('radio', { name: 'No, write them off' }).click();
  await inSheet('Cancel order').click();
  await expect(toast).toContainText('cancelled');
  expect(await shop.stockOf(loaf)).toBe(7);
});

test('a half-typed note waits under a new order that is opened, and an order that its buyer cancels says so @tablet', async ({
  page,
  shop,
  open,
}) => {
  const { detail, fromMenu, openDetail, sheet } = orderPages(page);
  const loaf = await shop.addProduct();
  const first = await shop.place([[loaf, 1]]);
  await open('orders');
  await openDetail(first);
  await fromMenu('Add a private note');
  await sheet.getByLabel('Note', { exact: true }).fill('Ring twi');

  const second = await shop.place([[loaf, 2]]);
  await page
    .getByTestId('alert')
    .last()
    .getByRole('button', { name: `New order #${second.number}` })
    .click();
  await expect(detail).toContainText(`#${second.number}`);
  await expect(sheet).toBeHidden();
  await shop.buyer.post(`/buyer/orders/${first.id}/cancel`);
  await page.goBack();
  await expect(sheet.getByLabel('Note', { exact: true })).toHaveValue('Ring twi');
  await expect(detail).toContainText('The buyer cancelled this order at');
});
