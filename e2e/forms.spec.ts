import { field } from './controls';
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
  await expect(page.getByTestId('toast')).toContainText('Saved');
  expect(await shop.seller.get(`${shop.path}/coupons/${coupon.id}`)).toMatchObject({ code: 'SUMMER', value: 25, active: false });

  await page.goto(`${site.url}/app/settings`);
  await page.getByRole('button', { name: /Store profile/ }).click();
  await page.getByLabel('Store name').fill('Corner Deli');
  await shop.seller.patch(shop.path, { audience: 'business', timeZone: 'Asia/Tokyo' });
  await save(page);
  await expect(page.getByTestId('toast')).toContainText('Saved');
  expect(await shop.seller.get(shop.path)).toMatchObject({ name: 'Corner Deli', audience: 'business', timeZone: 'Asia/Tokyo' });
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
