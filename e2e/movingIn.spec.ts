import { readFile } from 'node:fs/promises';
import { accessFaults, button, field } from './controls';
import { expect, test } from './fixtures';
import { pickSheet } from './sheets';
import { loseSignal, ordersOf, tillOn } from './till';

const SHEET = `Name,Variant,Category,Price,Stock,Barcode
Linen shirt,S,Clothes,40,3,
Linen shirt,M,Clothes,42,0,4006381333931
Linen shirt,L,Clothes,42,5,
Honey,,Pantry,8.50,6,036000291452
Apron,,,15,2,
Tea,,Pantry,"1,250",2,`;

async function stock(shop) {
  const headers = { authorization: `Bearer ${shop.seller.token}` };
  await fetch(`${shop.seller.url}${shop.path}/products/import`, { method: 'POST', headers, body: SHEET });
  return (await shop.seller.get(`${shop.path}/products`)).items;
}

test('a sheet is previewed and imported, and its export is a stocktake @tablet', async ({ page, open }) => {
  await open('catalog');
  const sheet = page.getByRole('dialog');
  await expect(page.getByText('No products yet')).toBeVisible();
  await pickSheet(button(page, 'Import products'), 'PK\x03\x04');
  await expect(sheet.getByRole('alert')).toContainText('not a CSV file');
  await pickSheet(button(sheet, 'Choose another file'), SHEET);
  await expect(sheet).toContainText(/5 new.*1 skipped.*Linen shirt - S.*Row 7: Price "1,250" could mean two numbers/);
  expect(await accessFaults(page)).toEqual([]);
  await button(sheet, 'Import 5 products').click();

  await button(page, 'Linen shirt 3 variants · 8 in stock').click();
  await expect(page.getByRole('group', { name: 'M', exact: true })).toContainText('Out of stock');
  await page.getByRole('radio', { name: 'Pantry' }).click();
  await expect(page.getByText('Linen shirt')).toBeHidden();

  await button(page, 'Import and export').click();
  const download = page.waitForEvent('download');
  await button(sheet, /^Export products/).click();
  const exported = await readFile(await (await download).path(), 'utf8');
  await button(page, 'Import and export').click();
  await pickSheet(button(sheet, /^Import products/), exported.replace('8.50,6,0,', '$&4'));
  await expect(sheet).toContainText('5 the same');
  await sheet.getByRole('switch', { name: 'Replace stock' }).click();
  await expect(sheet).toContainText('1 changed');
  await button(sheet, 'Import 1 product').click();
  await expect(page.getByRole('group', { name: 'Honey' })).toContainText('4 in stock');
});

test('the editor suggests categories, and adds a variant without losing what was typed @tablet', async ({ page, shop, open }) => {
  await stock(shop);
  await open('catalog');
  await button(page, /^Apron/).click();
  await button(page, 'Clothes').click();
  await button(page, 'Add a variant').click();
  const sheet = page.getByRole('dialog');
  await field(sheet, 'The variant you have').fill('Blue');
  await field(sheet, 'New variant').fill('Red');
  await field(sheet, 'Stock').fill('4');
  await button(sheet, 'Save').click();
  await expect(field(page, 'Name')).toHaveValue('Apron - Blue');
  await button(page, 'Save').click();
  await expect(button(page, 'Apron 2 variants · 6 in stock')).toBeVisible();
  const { items } = await shop.seller.get(`${shop.path}/products?family=Apron`);
  expect(items).toMatchObject([{ category: 'Clothes' }, { name: 'Apron - Red', price: 1500 }]);
});

test("an order's picker opens a family, and Replace offers that family first", async ({ page, shop, open }) => {
  const order = await shop.place([[(await stock(shop)).find(product => product.variant === 'M'), 1]]);
  await open(`orders/${order.id}`);
  await button(page, /^Accept/).click();
  await button(page, 'Replace with… Linen shirt - M').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /in stock/ })).toHaveText([/- S/, /- L/, /Apron/, /Honey/]);

  await page.goto(page.url().replace(/orders\/.*/, 'orders/new'));
  await button(page, 'Add products').click();
  await button(page, /^Linen shirt 3 variants/).click();
  await button(page, /^Add Linen shirt - L, .*5 in stock/).click();
  await expect(field(page.getByRole('dialog'), 'Quantity of Linen shirt - L')).toHaveValue('1');
});

test('offline, the till sells a variant and a custom amount, and Catalog follows @tablet', async ({ page, context, shop, open }) => {
  await stock(shop);
  await open('pos');
  const till = tillOn(page);
  await loseSignal(page);
  await page.getByRole('radio', { name: 'Clothes' }).click();
  await expect(till.tile('Honey')).toBeHidden();
  await till.button('Linen shirt, 3 variants, From $40.00, 8 left').click();
  await till.button(/^L 5 left/).click();
  for (const name of ['', 'Gift wrap']) {
    await till.button('Custom amount').click();
    await field(page, 'Amount').fill('2,50');
    await field(page, 'Name on the receipt').fill(name);
    await till.button('Add to cart').click();
  }
  await till.sellForCash();
  await till.nextSale();
  await expect(till.button('Charge')).toBeDisabled();

  await page.getByTestId('tab-Catalog').click();
  await page.getByRole('radio', { name: 'Clothes' }).click();
  await expect(button(page, 'Linen shirt 3 variants · 7 in stock')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Honey' })).toBeHidden();
  await context.setOffline(false);
  const charge = { kind: 'charge', unitPrice: 250 };
  const lines = [{ name: 'Linen shirt - L' }, { ...charge, name: 'Custom amount' }, { ...charge, name: 'Gift wrap' }];
  await expect.poll(() => ordersOf(shop)).toMatchObject([{ total: 4700, attention: [], lines }]);
});

test('no field of the till keeps a scan, and Sell anyway corrects the count @tablet', async ({ page, shop, open }) => {
  const medium = (await stock(shop)).find(product => product.variant === 'M');
  const card = await shop.addGiftCard(20_000);
  await open('pos');
  const till = tillOn(page);
  const scan = (code: string) => page.keyboard.type(`${code}\n`);
  const honey = field(page, 'Quantity of Honey');
  await till.tile('Honey').click();
  await till.viewCart();
  await honey.click();
  await scan('036000291452');
  await expect(honey).toHaveValue('2');
  await honey.click();
  await scan('99999999');
  await expect(page.getByText('No product has the code')).toBeVisible();
  await expect(honey).toHaveValue('2');
  await field(page, 'Coupon').click();
  await scan('4006381333931');
  await expect(field(page, 'Coupon')).toHaveValue('');

  await till.button('Sell anyway').dblclick();
  await till.payBy('Gift card');
  await expect(field(till.sheet, 'Gift card')).toBeFocused();
  await scan(card.code);
  await till.button('Pay $59.00 by gift card').click();
  await expect(till.sheet.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  const history = await shop.seller.get(`${shop.path}/products/${medium.id}/stock-history`);
  expect(history.items.map(move => `${move.cause} ${move.change}`)).toEqual(['sale -1', 'found 1', 'imported 0']);
});

test('a key that comes in the same moment as the focus replaces the old quantity, and is kept', async ({ page, shop, open }) => {
  await stock(shop);
  await open('pos');
  const till = tillOn(page);
  const honey = field(page, 'Quantity of Honey');
  await till.tile('Honey').click();
  await till.viewCart();
  await honey.evaluate(async input => {
    input.focus();
    document.execCommand('insertText', false, '2');
    await new Promise(resolve => setTimeout(resolve));
  });
  await page.keyboard.type('5');
  await expect(honey).toHaveValue('25');
});
