import sharp from 'sharp';
import { uploadPhoto } from '../server/testing/furnishedShop';
import { button, field } from './controls';
import { expect, test } from './fixtures';

const save = page => page.getByRole('button', { name: 'Save' }).click();

test("a form left open keeps another phone's edits", async ({ page, site, shop, open }) => {
  const coupon = await shop.addCoupon({ code: 'SPRING' });
  // With the feed cut, this phone cannot have heard of the other's edits.
  await page.route('**/events*', () => {});
  await open('coupons');
  await page.getByText('SPRING').click();
  await field(page, 'Code').fill('SUMMER');
  await shop.seller.patch(`${shop.path}/coupons/${coupon.id}`, { value: 25, active: false });
  await save(page);
  await expect(page.getByTestId('toast').last()).toContainText('Saved');
  expect(await shop.seller.get(`${shop.path}/coupons/${coupon.id}`)).toMatchObject({ code: 'SUMMER', value: 25, active: false });

  await page.goto(`${site.url}/app/settings`);
  await page.getByRole('button', { name: /Store profile/ }).click();
  await page.getByLabel('Store name').fill('Corner Deli');
  await shop.seller.patch(shop.path, { audience: 'business', timeZone: 'Asia/Tokyo' });
  await save(page);
  await expect(page.getByTestId('toast').last()).toContainText('Saved');
  expect(await shop.seller.get(shop.path)).toMatchObject({ name: 'Corner Deli', audience: 'business', timeZone: 'Asia/Tokyo' });
});

test('hidden fields follow another phone, photos from both are kept, and a price that both changed is asked about', async ({
  page,
  shop,
  open,
}) => {
  const buffer = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'tan' } })
    .png()
    .toBuffer();
  const path = `${shop.path}/products/${(await shop.addProduct({ madeToOrder: true, stock: 0, price: 400 })).id}`;
  await open(path.replace(/.*products/, 'product'));
  await field(page, 'Name').fill('Rye loaf');
  await field(page, 'Price').fill('4.50');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (await chooser).setFiles({ name: 'loaf.png', mimeType: 'image/png', buffer });
  await expect(button(page, /^Remove photo/)).toHaveCount(1);

  const url = await uploadPhoto(shop.seller);
  await shop.seller.patch(path, { madeToOrder: false, stock: 20, expectedStock: 0, lowStockAt: 3, photos: [url], price: 500 });
  await expect(field(page, 'Stock')).toHaveValue('20');
  await save(page);
  await expect(page.getByText('Another device changed this to “5”.')).toBeInViewport();
  expect(await shop.seller.get(path)).toMatchObject({ price: 500, photos: [url] });
  await button(page, 'Keep mine').click();
  await save(page);
  await expect(page.getByTestId('toast').last()).toContainText('Saved');
  expect(await shop.seller.get(path)).toMatchObject({
    name: 'Rye loaf',
    price: 450,
    stock: 20,
    lowStockAt: 3,
    photos: [url, expect.any(String)],
  });
});

test('a new closing time keeps the day that another phone added, also with the feed cut', async ({ page, shop, open }) => {
  const slot = (weekday, end) => ({ weekday, start: '09:00', end });
  const { id } = await shop.seller.post(`${shop.path}/services`, {
    name: 'Cut',
    price: 900,
    durationMin: 30,
    capacity: 1,
    slots: [slot(1, '17:00')],
  });
  await page.route('**/events*', () => {});
  await open(`service/${id}`);
  await field(page, 'Until').fill('18:00');
  await field(page, 'Name').fill('Trim');
  await shop.seller.patch(`${shop.path}/services/${id}`, { name: 'Haircut', slots: [slot(1, '17:00'), slot(6, '17:00')] });
  await save(page);
  await button(page, 'Use theirs').click();
  await expect(field(page, 'Name')).toHaveValue('Haircut');
  await expect(field(page, 'Until')).toHaveCount(2);
  await save(page);
  await expect(page.getByTestId('toast').last()).toContainText('Saved');
  expect(await shop.seller.get(`${shop.path}/services/${id}`)).toMatchObject({
    name: 'Haircut',
    slots: [slot(1, '18:00'), slot(6, '17:00')],
  });
});

test('a problem is scrolled into view, clear of Save', async ({ page, open }) => {
  await page.setViewportSize({ width: 390, height: 460 });
  await open('coupons');
  await page.getByRole('button', { name: 'Add coupon' }).last().click();
  await field(page, 'Code').fill('NIL');
  await page.getByRole('radio', { name: /amount/i }).click();
  await field(page, 'Amount off').fill('0.00');
  await field(page, 'Code').scrollIntoViewIfNeeded();
  await save(page);
  await expect(page.getByText('Enter an amount above zero.')).toBeInViewport({ ratio: 1 });
});

test('a problem that still stands comes back into view at each Save', async ({ page, open }) => {
  await open('service');
  await field(page, 'Name').fill('Tasting');
  await field(page, 'Price').fill('12');
  await page.getByRole('button', { name: 'Add hours' }).click();
  await field(page, 'From').last().fill('18:00');
  await field(page, 'Until').last().fill('20:00');
  const problem = page.getByText('Choose at least one day.');
  for (let saves = 0; saves < 2; saves++) {
    await field(page, 'Name').scrollIntoViewIfNeeded();
    await expect(problem).not.toBeInViewport();
    await save(page);
    await expect(problem).toBeInViewport({ ratio: 1 });
  }
});

test('a warning is scrolled to when it answers typing, and not when a form opens with it', async ({ page, shop, open }) => {
  await shop.addProduct({ name: 'Tea', sku: 'T1' });
  await shop.addProduct({ name: 'Honey', sku: 'H1' });
  const twin = await shop.addProduct({ name: 'Green tea', sku: 'T1' });
  await open(`product/${twin.id}`);
  await expect(page.getByText('“Tea” has this SKU too.')).toBeAttached();
  await page.evaluate(() => new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(drawn)))));
  await expect(field(page, 'Name')).toBeInViewport();

  await field(page, 'SKU').evaluate(input => input.scrollIntoView({ block: 'end' }));
  await field(page, 'SKU').fill('H1');
  await expect(page.getByText('“Honey” has this SKU too.')).toBeInViewport({ ratio: 1 });
});
