import { accessFaults, button, field } from './controls';
import { expect, test } from './fixtures';
import { orderPages, walk } from './orderPages';
import { catchPrinting } from './printing';
import { ordersOf, tillOn } from './till';

test('tax that is set in Settings reaches the editor, the offline till, its receipt and the order @tablet', async ({
  page,
  shop,
  open,
}) => {
  const [, book] = [await shop.addProduct({ name: 'Mug', price: 333 }), await shop.addProduct({ name: 'Book' })];
  const { sheet, inSheet } = orderPages(page);
  const printedPages = await catchPrinting(page);
  await open('settings');
  await button(page, /^Tax/).click();
  //shot tax0
  await sheet.getByRole('radio', { name: 'Added on top' }).click();
  await page.keyboard.type('8,875 %');
  await expect(sheet).toContainText('A price of $10.00 costs the buyer $10.89');
  await inSheet('Add a rate').click();
  await page.keyboard.type('101');
  await field(sheet, 'Name on receipts, rate 2').fill('Books');
  await field(sheet, 'Your tax number').fill('93-1234567');
  await inSheet('Save').click();
  await expect(sheet).toContainText('Enter 0 to 100');
  //shot tax1
  expect(await accessFaults(page)).toEqual([]);
  await field(sheet, 'Percent of rate 2').fill('4');
  await inSheet('Save').click();
  await expect(page.getByText('Added on top · Tax 8.875% · Books 4%')).toBeVisible();

  await page.goto(page.url().replace('settings', `product/${book.id}`));
  await page.getByRole('radio', { name: 'Books 4%' }).click();
  //shot editor
  await button(page, 'Save').click();
  await page.getByTestId('tab-Pos').click();
  const till = tillOn(page);
  for (const name of ['Mug', 'Mug', 'Mug', 'Book']) await till.tile(name).click();
  await expect(till.button('Charge $21.28')).toBeVisible();
  //shot till
  await page.context().setOffline(true);
  await till.sellForCash();
  await expect(till.sheet).toContainText(/Saved on this device.*Subtotal\$19\.99Tax 8\.875%\$0\.89Books 4%\$0\.40Total\$21\.28/);
  //shot receipt
  await till.button('Print receipt').click();
  expect((await printedPages())[0]).toMatch(/Tax number 93-1234567.*Tax 8\.875% \$0\.89 Books 4% \$0\.40 Total \$21\.28/);

  await shop.seller.send('PATCH', shop.path, { tax: { mode: 'none' } });
  await page.context().setOffline(false);
  await expect.poll(() => ordersOf(shop)).toMatchObject([{ taxAdded: 129, total: 2128, attention: [] }]);
});

test('a rate that is in use stays, and the sheet says what uses it', async ({ page, shop, open }) => {
  const rates = [
    { name: 'VAT', percent: 20 },
    { name: 'Reduced', percent: 5 },
    { name: 'Zero', percent: 0 },
  ];
  const { tax } = (await shop.seller.send('PATCH', shop.path, { tax: { mode: 'included', rates } })).body;
  const book = await shop.addProduct({ name: 'Book', taxRateId: tax.rates[1].id });
  const { sheet, inSheet } = orderPages(page);
  await open('settings');
  await button(page, /^Tax/).click();
  await inSheet('Remove rate 2').click();
  await inSheet('Save').click();
  await expect(sheet).toContainText('Book is taxed at “Reduced”');
  //shot inuse
  await shop.seller.send('DELETE', `${shop.path}/products/${book.id}`);
  await inSheet('Save').click();
  await expect(sheet).toBeHidden();
  expect((await shop.seller.get(shop.path)).tax.rates).toEqual([tax.rates[0], tax.rates[2]]);
});

test('an exchange explains an earlier refund, and its receipt shows what came back @tablet', async ({ page, shop, open }) => {
  await shop.seller.send('PATCH', shop.path, { tax: { mode: 'included', rates: [{ name: 'VAT', percent: 20 }] } });
  const [red, blue] = [await shop.addProduct({ name: 'Red mug' }), await shop.addProduct({ name: 'Blue mug' })];
  await shop.addProduct({ name: 'Cup', price: 600 });
  const order = await walk(shop, shop.place([[red, 1]]), 'accept', 'ready');
  await shop.act(order, 'fulfil', { collect: 'cash' });
  await shop.act(order, 'edit', { add: [{ productId: blue.id, qty: 1 }], remove: [{ lineId: order.lines[0].id, qty: 1 }] });
  const { detail, fromMenu, preview, sheet } = orderPages(page);
  const printedPages = await catchPrinting(page);
  await open(`orders/${order.id}`);
  await fromMenu('Receipt');
  expect((await printedPages())[0]).toMatch(/1 Blue mug \$10\.00 Total \$10\.00 Includes VAT 20% \$1\.67 .* Returned · .* 1\s×\sRed mug/);

  await shop.act(order, 'refund', { amount: 700 });
  await expect(detail).toContainText('Price lowered−$7.00Total$3.00Includes VAT 20%$0.50');
  //shot detail
  await fromMenu('Exchange items');
  await button(page, 'Less of Blue mug').click();
  const isPhone = page.viewportSize().width < 768;
  if (isPhone) await button(page, 'Add products').click();
  await page.getByRole('button', { name: 'Add Cup,' }).click();
  if (isPhone) await button(sheet, /^Done/).click();
  await expect(preview).toContainText(/\$7\.00 was already refunded.*Hand back in cash\$3\.00/);
  //shot exchange
});

test('goods that come back unpaid are not called refunded, nor a deleted product back in stock', async ({ page, shop, open }) => {
  const loaf = await shop.addProduct();
  const order = await walk(shop, shop.place([[loaf, 1]]), 'accept', 'ready', 'fulfil');
  await shop.act(order, 'edit', { add: [{ name: 'Gift wrap', qty: 1, unitPrice: 200 }] });
  await shop.seller.send('DELETE', `${shop.path}/products/${loaf.id}`);
  const { detail, inDetail, inSheet, sheet } = orderPages(page);
  await open(`orders/${order.id}`);
  await inDetail('Refund').click();
  await expect(sheet).toContainText('Deleted from the catalog');
  await expect(sheet).not.toContainText('Back in stock');
  //shot refund
  await inSheet('Take $12.00 off').click();
  await expect(detail).toContainText(/Returned.*Subtotal\$10\.00Gift wrap\$2\.00.*Deleted from the catalog/s);
  await expect(detail).not.toContainText(/Refunded|Back in stock|×\sGift wrap/);
  //shot returned
});

test('a refund names its tax and cannot leave only a charge, and Order again is priced with tax', async ({ page, shop, open }) => {
  await shop.seller.send('PATCH', shop.path, { tax: { mode: 'added', rates: [{ name: 'Sales tax', percent: 10 }] } });
  const order = await walk(shop, shop.place([[await shop.addProduct(), 1]]), 'accept');
  await shop.act(order, 'edit', { add: [{ name: 'Gift wrap', qty: 1, unitPrice: 200 }] });
  await shop.act(order, 'payment', { method: 'cash' });
  const { fromMenu, inDetail, inSheet, preview, sheet } = orderPages(page);
  await open(`orders/${order.id}`);
  await fromMenu('Refund');
  await inSheet('Less of Gift wrap').click();
  await expect(sheet).toContainText('That would leave only charges');
  await expect(inSheet('Refund $11.00')).toBeDisabled();
  await inSheet('More of Gift wrap').click();
  await expect(preview).toContainText('That includes $1.20 of tax');
  await inSheet('Refund $13.20').click();

  await inDetail('Order again').click();
  await expect(page.getByTestId('payment-terms')).toContainText('Subtotal$10.00Sales tax 10%$1.00Total$11.00');
  await button(page, /^Create.*\$11\.00/).click();
  await expect.poll(async () => (await ordersOf(shop))[0]).toMatchObject({ number: order.number + 1, total: 1100 });
});
