import sharp from 'sharp';
import { openShop } from '../server/testing/shop';
import { button, field } from './controls';
import { expect, openApp, test } from './fixtures';
import { tillOn } from './till';

const firstProduct = async shop => (await shop.seller.get(`${shop.path}/products`)).items[0];

const rowOf = (page, name) => page.getByRole('group', { name, exact: true });

async function save(page) {
  await button(page, 'Save').click();
  await expect(field(page, 'Price')).toBeHidden();
}

test('Adding a product', async ({ page, open }) => {
  await open('catalog');
  await expect(page.getByText('No products yet')).toBeVisible();
  await button(page, 'Add product').last().click();
  await field(page, 'Name').fill('Fig jam');
  await field(page, 'Price').fill('6.50');
  await field(page, 'Stock').fill('3');
  await save(page);
  await expect(rowOf(page, 'Fig jam')).toContainText('3 in stock');
  await page.getByTestId('tab-Pos').click();
  await expect(tillOn(page).tile('Fig jam')).toContainText('$6.50');
});

test('every field is saved, and an error stands beside its field and loses nothing', async ({ page, shop, open }) => {
  await shop.addProduct({ name: 'Plum jam', sku: 'fj-1', barcode: '036000291452' });
  await open('product');
  const typed = { Description: 'Made in August', Price: '1.250', 'Wholesale price': '0', Stock: '12', 'Low stock at': '4', SKU: 'FJ-1' };
  for (const [name, text] of Object.entries({ ...typed, Barcode: '0036000291452', Weight: '340 g' })) await field(page, name).fill(text);
  await page.getByRole('switch', { name: 'Shippable' }).click();
  await expect(page.getByText('“Plum jam” has this barcode too.')).toBeVisible();
  await expect(page.getByText('“Plum jam” has this SKU too.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: /./ })).toHaveText(['Fill this in.', /could mean two amounts/]);

  await field(page, 'Name').fill('Fig jam');
  await field(page, 'Price').fill('12,5');
  await field(page, 'Wholesale price').fill('13');
  await expect(page.getByText('above the retail price')).toBeVisible();
  await field(page, 'Wholesale price').fill('0');
  await save(page);
  expect(await firstProduct(shop)).toMatchObject({
    name: 'Fig jam',
    description: 'Made in August',
    price: 1250,
    wholesalePrice: 0,
    stock: 12,
    lowStockAt: 4,
    sku: 'FJ-1',
    barcode: '0036000291452',
    weightGrams: 340,
    shippable: true,
    active: true,
  });
});

for (const [currency, spellings, price, shown] of [
  ['EUR', ['8,50', '8.50', ' 8,5 '], 850, '8.50'],
  ['JPY', ['1500'], 1500, '1500'],
  ['JOD', ['20'], 20000, '20'],
] as const) {
  test(`a price typed in ${currency} is ${price}, also after it is reopened and saved`, async ({ page, site }) => {
    const shop = await openShop(site, { currency });
    const { id } = await shop.addProduct();
    await openApp(page, site, shop.seller.email, 'catalog');
    for (const typed of spellings) {
      await shop.seller.patch(`${shop.path}/products/${id}`, { price: 1000 });
      await button(page, /Sourdough/).click();
      await expect(field(page, 'Price')).toHaveValue(/^10*$/);
      await field(page, 'Price').fill(typed);
      await save(page);
      await button(page, /Sourdough/).click();
      await expect(field(page, 'Price')).toHaveValue(shown);
      // Also differs from the save before it, which the app would otherwise take for a double tap.
      await field(page, 'SKU').fill(`as ${typed}.`);
      await save(page);
      expect((await firstProduct(shop)).price).toBe(price);
    }
  });
}

test('an editor that opened at stock 10 saves a new name and keeps the 7 that an order left', async ({ page, shop, open }) => {
  const loaf = await shop.addProduct({ stock: 10 });
  await page.route('**/events?after=*', () => {});
  await open(`product/${loaf.id}`);
  await field(page, 'Name').fill('Rye loaf');
  await shop.act(await shop.place([[loaf, 3]]), 'accept');
  await expect(field(page, 'Stock')).toHaveValue('10');
  await save(page);
  expect(await firstProduct(shop)).toMatchObject({ name: 'Rye loaf', stock: 7 });
});

for (const count of [7, 12]) {
  test(`a count that went stale is explained, and the seller saves with ${count}`, async ({ page, shop, open }) => {
    const loaf = await shop.addProduct({ stock: 11 });
    await open(`product/${loaf.id}`);
    await field(page, 'Name').fill('Rye loaf');
    await shop.act(await shop.place([[loaf, 1]]), 'accept');
    await expect(field(page, 'Stock')).toHaveValue('10');
    await field(page, 'Stock').fill('12');
    await shop.act(await shop.place([[loaf, 3]]), 'accept');
    await page.getByRole('radio', { name: 'No, set aside' }).click();
    await button(page, 'Save').click();
    await expect(page.getByText('It was 10 and is now 7.')).toBeVisible();
    await button(page, `Save with ${count}`).click();
    await expect(field(page, 'Price')).toBeHidden();
    expect(await firstProduct(shop)).toMatchObject({ name: 'Rye loaf', stock: count });
  });
}

test('photos are added up to five, and a file that is no photo is named', async ({ page, shop, open }) => {
  const buffer = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'tan' } })
    .png()
    .toBuffer();
  const photo = { name: 'loaf.png', mimeType: 'image/png', buffer };
  async function choose(files) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add photo').click();
    await (await chooser).setFiles(files);
  }
  await open(`product/${(await shop.addProduct()).id}`);
  await choose([{ ...photo, buffer: Buffer.from('not a picture') }, photo]);
  await expect(button(page, /^Remove photo/)).toHaveCount(1);
  await expect(page.getByText('That file is not a JPEG, PNG, WebP or GIF photo.')).toBeVisible();
  await choose(Array(5).fill(photo));
  await expect(button(page, /^Remove photo/)).toHaveCount(5);
  await expect(page.getByText('5 photos at most')).toBeVisible();
  await button(page, 'Remove photo 1').click();
  await save(page);
  expect(new Set((await firstProduct(shop)).photos).size).toBe(4);
  await page.getByTestId('tab-Catalog').click();
  await expect(button(page, /Sourdough/).locator('img')).toHaveJSProperty('naturalWidth', 60);
});

test('the catalog is searched, filtered and paged @tablet', async ({ page, shop, open }) => {
  await Promise.all(Array.from({ length: 60 }, (_, index) => shop.addProduct({ name: `Bun ${index + 10}` })));
  await shop.addProduct({ name: 'Éclair', stock: 2, lowStockAt: 2 });
  await shop.addProduct({ name: 'Stollen', active: false });
  await open('catalog?lowStock=true');
  await expect(button(page, /Éclair|Bun|Stollen/)).toHaveText([/Éclair/]);
  await expect(rowOf(page, 'Éclair')).toContainText('2 left');
  await page.getByRole('radio', { name: 'Inactive' }).click();
  await expect(button(page, /Éclair|Bun|Stollen/)).toHaveText([/Stollen/]);
  await page.getByRole('radio', { name: 'All' }).click();
  await button(page, /Bun 12/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /Stollen/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await page.getByRole('searchbox').fill('ECLA');
  await expect(button(page, /Éclair/)).toBeInViewport();
  await page.getByRole('tab', { name: 'Services' }).click();
  await expect(page.getByText('No services yet')).toBeVisible();
  await button(page, 'Add service').first().click();
  await expect(page).toHaveURL(/\/service/);
});

test('the stock history leads to the order behind a change', async ({ page, shop, open }) => {
  const loaf = await shop.addProduct({ stock: 10 });
  const order = await shop.act(await shop.place([[loaf, 3]]), 'accept');
  await open(`product/${loaf.id}`);
  await button(page, 'Stock history').click();
  await expect(page.getByText('Opening stock')).toBeVisible();
  await shop.act(order, 'refund', { lines: [{ lineId: order.lines[0].id, qty: 1, restock: false }] });
  await expect(button(page, /Taken off order/)).toContainText('1 written off');
  await expect(button(page, /accepted/)).toContainText('−37 in stock');
  await button(page, /accepted/).click();
  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}$`));
});

test('leaving with changes and deleting both ask first', async ({ page, shop, open }) => {
  await shop.addProduct();
  await open('catalog');
  await button(page, /Sourdough/).click();
  await field(page, 'Name').fill('Rye');
  await page.getByRole('link', { name: /back/i }).click();
  await button(page, 'Keep editing').click();
  await button(page, 'Delete product').click();
  await button(page, 'Cancel').click();
  expect(await firstProduct(shop)).toBeDefined();
  await button(page, 'Delete product').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No products yet')).toBeVisible();
});

test('with no camera, the barcode is typed', async ({ page, open }) => {
  await open('product');
  await button(page, 'Scan a barcode').click();
  await expect(page.getByText('Type the code that is printed under the bars.')).toBeVisible();
  await field(page, 'Type the code').fill(' 4006381333931 ');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Barcode')).toHaveValue('4006381333931');
});
