import { accessFaults, button, field } from './controls';
import { expect, test } from './fixtures';
import { orderPages } from './orderPages';
import { ordersOf, tillOn } from './till';

const answer = (page, name) => page.getByRole('radio', { name }).click();

test('goods are received, wasted and counted from the catalog @tablet', async ({ page, shop, open }) => {
  const loaf = await shop.addProduct({ stock: 10 });
  await open('catalog');
  const sheet = page.getByRole('dialog');
  async function enter(shown, kind, units) {
    await button(page, `${shown} in stock. Change the stock`).click();
    await sheet.getByRole('tab', { name: kind }).click();
    await field(page, `Units ${kind.toLowerCase()}`).fill(units);
  }

  await enter(10, 'Received', '24');
  await shop.act(await shop.place([[loaf, 3]]), 'accept');
  await button(sheet, 'Save').dblclick();
  await enter(31, 'Wasted', '32');
  await button(sheet, 'Save').click();
  await expect(sheet).toContainText('The stock is only 31.');
  await field(page, 'Units wasted').fill('2');
  await button(sheet, 'Save').click();

  await enter(29, 'Counted', '30');
  await answer(page, 'Yes, included');
  await expect(sheet).toContainText('27 can be sold.');
  expect(await accessFaults(page)).toEqual([]);
  await shop.act(await shop.place([[loaf, 1]]), 'accept');
  await expect(sheet).toContainText('Open orders hold 4');
  await button(sheet, 'Save').click();
  await expect(sheet).toContainText('Choose one.');
  await answer(page, 'Yes, included');
  await button(sheet, 'Save').click();
  await expect(sheet).toContainText('It was 29 and is now 28.');
  await button(sheet, 'Save').click();
  await expect(button(page, /^26 in stock/)).toBeVisible();

  await button(page, /Sourdough/).click();
  await button(page, 'Stock history').click();
  await expect(page.getByText(/^(Received|Wasted|Count corrected)$/)).toHaveCount(3);
});

test('a shelf count of 60, typed in the editor, leaves the 11 that orders hold unsellable', async ({ page, shop, open }) => {
  const loaf = await shop.addProduct({ stock: 55 });
  await shop.act(await shop.place([[loaf, 11]]), 'accept');
  await open(`product/${loaf.id}`);
  await expect(page.getByText('Open orders hold 11 more.')).toBeVisible();
  await field(page, 'Stock').fill('60');
  await button(page, 'Save').click();
  await expect(page.getByText('Choose one.')).toBeVisible();
  await answer(page, 'Yes, included');
  await button(page, 'Save').click();
  await expect(field(page, 'Price')).toBeHidden();
  expect(await shop.stockOf(loaf)).toBe(49);
});

test("an order's recount asks about held units too", async ({ page, shop, open }) => {
  const { inSheet, sheet, step, toast } = orderPages(page);
  const loaf = await shop.addProduct({ stock: 4 });
  await shop.act(await shop.place([[loaf, 3]]), 'accept');
  const order = await shop.place([[loaf, 2]]);
  await open('orders');
  await step(order, 'Accept').click();
  await inSheet('Correct the count').click();
  await field(sheet, 'Sourdough loaf').fill('9');
  await answer(page, 'Yes, included');
  await inSheet('Save and accept').click();
  await expect(toast).toContainText('accepted');
  expect(await shop.stockOf(loaf)).toBe(4);
});

test('a cake that is made to order needs no count, and is never short on a card or at an offline till', async ({
  page,
  context,
  shop,
  open,
}) => {
  const { card } = orderPages(page);
  await open('product');
  await field(page, 'Name').fill('Cake');
  await field(page, 'Price').fill('30');
  await page.getByRole('switch', { name: 'Made to order' }).click();
  await expect(field(page, 'Stock')).toBeHidden();
  await button(page, 'Save').click();
  await expect(field(page, 'Price')).toBeHidden();

  const [cake] = (await shop.seller.get(`${shop.path}/products`)).items;
  const order = await shop.place([[cake, 2]]);
  await page.getByTestId('tab-Orders').click();
  for (const madeToOrder of [false, true]) {
    await shop.seller.patch(`${shop.path}/products/${cake.id}`, { madeToOrder });
    await expect(card(order).getByText('need 2')).toBeVisible({ visible: !madeToOrder });
  }

  await page.getByTestId('tab-Pos').click();
  const till = tillOn(page);
  await expect(till.tile('Cake')).toHaveAccessibleName('Cake, $30.00, Made to order');
  await context.setOffline(true);
  await till.sellForCash('Cake', 'Cake');
  await context.setOffline(false);
  await expect.poll(() => ordersOf(shop)).toMatchObject([{ channel: 'pos', total: 6000, attention: [] }, { status: 'new' }]);
});
