import { button, field } from './controls';
import { expect, test } from './fixtures';
import { cutOffAfter, holdEvents, orderPages, walk } from './orderPages';
import { ordersOf, tillOn } from './till';

test('an Accept whose reply is lost is shown as accepted, at once or when the connection is back', async ({ page, shop, open }) => {
  const { card, step, toast } = orderPages(page);
  const loaf = await shop.addProduct();
  const [first, second] = [await shop.place([[loaf, 1]]), await shop.place([[loaf, 1]])];
  await holdEvents(page);
  await open('orders');
  await page.route('**/accept', route => route.fetch().then(() => route.abort()), { times: 1 });
  await step(first, 'Accept').click();
  await expect(toast).toContainText(`Order #${first.number} accepted`);

  const { mend } = await cutOffAfter(page, '**/accept');
  await step(second, 'Accept').click();
  await expect(toast).toContainText('may have gone through');
  await mend();
  await expect(toast).toContainText(`Order #${second.number} accepted`);
  await expect(card(second)).toBeHidden();
  expect(await shop.stockOf(loaf)).toBe(8);
});

test('a new product saved again with changed fields is one product, with the changes', async ({ page, shop, open }) => {
  await open('product');
  await field(page, 'Name').fill('Rye');
  await field(page, 'Price').fill('4');
  await page
    .getByRole('textbox', { name: /^(In stock|Stock)/ })
    .first()
    .fill('3');
  const { mend } = await cutOffAfter(page, '**/stores/*/products');
  await button(page, 'Save').click();
  await expect(page.getByText('may have gone through')).toBeVisible();

  await field(page, 'Name').fill('Rye loaf');
  await page
    .getByRole('textbox', { name: /^(In stock|Stock)/ })
    .first()
    .fill('5');
  await mend();
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toBeHidden();
  expect((await shop.seller.get(`${shop.path}/products`)).items).toMatchObject([{ name: 'Rye loaf', price: 400, stock: 5 }]);
});

test('a settlement whose reply is lost is reported after a reload', async ({ page, shop, open }) => {
  const order = await walk(shop, shop.place([[await shop.addProduct(), 3]]), 'accept', 'ready', 'fulfil');
  await open(`customers/${order.customerId}`);
  const { mend } = await cutOffAfter(page, '**/settle');
  await button(page, 'Settle').click();
  await button(page, 'Record $30.00').click();
  await expect(orderPages(page).toast).toContainText('No answer');
  page.on('dialog', dialog => dialog.accept());
  await page.goto('about:blank');
  await mend();
  await page.goto(`${shop.seller.url}/app/`);
  await expect(orderPages(page).toast).toContainText('when the app closed did go through');
});

test('a batch whose reply comes late still names the order that was held back', async ({ page, shop, open }) => {
  const lines = [[await shop.addProduct({ stock: 2 }), 1]];
  for (let count = 0; count < 3; count++) await shop.place(lines);
  await open('orders');
  await button(page, 'Select orders').click();
  await button(page, 'Select all').click();
  const { mend } = await cutOffAfter(page, '**/orders/batch');
  await button(page, 'Accept 3').click();
  await expect(orderPages(page).toast).toContainText('may have gone through');
  await mend();
  await expect(orderPages(page).sheet).toContainText(/1 order was held back.*2 orders accepted.*#1003.*need 1, have 0/);
});

test('goods received, entered again after a lost reply and a reload, are received once', async ({ page, shop, open }) => {
  const loaf = await shop.addProduct({ stock: 10 });
  await open('catalog');
  async function receive() {
    await button(page, /in stock. Change the stock/).click();
    await field(page, 'Units received').fill('5');
    await button(page, 'Save').click();
  }
  await cutOffAfter(page, '**/products/*/stock');
  await receive();
  await expect(orderPages(page).toast).toContainText('may have gone through');
  page.on('dialog', dialog => dialog.accept());
  await page.reload();
  await receive();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await shop.stockOf(loaf)).toBe(15);
});

test('an offline sale is sent by another tab once its own is closed', async ({ page, context, shop, open }) => {
  await shop.addProduct({ name: 'Honey' });
  await open('pos');
  const other = await context.newPage();
  await other.goto(page.url());
  for (const tab of [page, other]) await expect(tillOn(tab).tile('Honey')).toBeVisible();
  await context.setOffline(true);
  await expect(other.getByText('Offline. Showing')).toBeVisible();
  await tillOn(other).sellForCash('Honey');
  await expect(tillOn(other).sheet).toContainText('Saved on this device');
  await other.close();
  await context.setOffline(false);
  await expect.poll(() => ordersOf(shop)).toMatchObject([{ total: 1000 }]);
});
