import { daysAhead } from '../server/testing/bookings';
import { accessFaults, button, field } from './controls';
import { expect, test } from './fixtures';
import { orderPages, walk } from './orderPages';

const DELIVERY = { fulfilment: 'delivery', deliveryAddress: '9 Elm Street, Portland' };

test("the shop's terms are set on one screen @tablet", async ({ page, shop, open }) => {
  await open('settings');
  await button(page, /^Ordering/).click();
  for (const name of ['Offer pickup', 'Offer delivery']) await page.getByRole('switch', { name }).click();
  await expect(page.getByText('Offer pickup, delivery or both')).toBeVisible();
  await page.getByRole('switch', { name: 'Offer delivery' }).click();
  await page.getByRole('combobox', { name: 'Notice' }).selectOption({ label: '2 h' });
  await field(page, 'Delivery fee').fill('3,50');
  await field(page, 'Free delivery from').fill('$40');
  await field(page, 'Delivery radius').fill('5 miles');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a distance in kilometres')).toBeVisible();
  await field(page, 'Delivery radius').fill('7,5 km');

  await button(page, 'Add hours').click();
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await field(page, 'From').fill('8');
  await field(page, 'Until').fill('1pm');
  await page.getByLabel('Closed on').fill(daysAhead(10));
  await page.getByLabel('Up to and including').fill(daysAhead(12));
  await button(page, 'Add closed days').click();
  await expect(button(page, /^Open again/)).toHaveCount(1);
  await page.getByLabel('Closed on').fill(daysAhead(20));
  expect(await accessFaults(page)).toEqual([]);
  await shop.seller.patch(shop.path, { ordering: { deliveryMinimum: 1500 }, closedDays: [daysAhead(30)] });
  await button(page, 'Save').click();
  await expect(orderPages(page).toast).toContainText('Saved');
  expect(await shop.seller.get(shop.path)).toMatchObject({
    ordering: {
      ...{ pickup: false, delivery: true, noticeMinutes: 120, hours: [{ weekday: 6, start: '08:00', end: '13:00' }] },
      ...{ deliveryFee: 350, freeDeliveryFrom: 4000, deliveryMinimum: 1500, deliveryRadiusKm: 7.5 },
    },
    closedDays: [10, 11, 12, 20, 30].map(daysAhead),
  });

  await button(page, /^Ordering/).click();
  await field(page, 'Delivery fee').fill('');
  await button(page, 'Remove hours 1').click();
  await button(page, /^Open again/)
    .first()
    .click();
  await button(page, 'Save').click();
  await expect
    .poll(() => shop.seller.get(shop.path))
    .toMatchObject({ ordering: { deliveryFee: 0, hours: [] }, closedDays: [20, 30].map(daysAhead) });
});

test('an order for a later day is confirmed, waits under its day, and comes back to New @tablet', async ({ page, shop, open }) => {
  const { card, step, tab, toast } = orderPages(page);
  const loaf = await shop.addProduct({ stock: 5 });
  const wantedAt = `${daysAhead(3)}T10:00:00Z`;
  const lines = [{ productId: loaf.id, qty: 12, note: 'Score an M on top' }];
  const order = await shop.buyer.post('/buyer/orders', { ...shop.orderBody([], { wantedAt }), lines });
  const confirm = step(order, `Confirm for ${new Date(wantedAt).toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' })}`);
  await open('orders');
  await expect(card(order)).toContainText('“Score an M on top”');
  await expect(card(order)).not.toContainText('have 5');
  await confirm.click();
  await button(toast, 'Undo').click();
  await confirm.click();
  await expect(card(order)).toBeHidden();

  await tab('In progress 1').click();
  await expect(card(order)).toContainText('Confirmed');
  await button(page, /^Pick list for/).click();
  await expect(page.getByTestId('pick-item')).toContainText('12 needed · 5 in stock · 7 missing');
  await page.getByTestId('pick-item').click();
  await expect(page.getByTestId('pick-order')).toContainText('Score an M on top');
  await page.goBack();

  await shop.seller.post(`${shop.path}/products/${loaf.id}/stock`, { cause: 'received', qty: 10 });
  await shop.act(order, 'time', { readyBy: new Date().toISOString() });
  await expect(card(order)).toBeHidden();
  await tab('New').click();
  await expect(card(order)).toContainText('Confirmed');
  await step(order, 'Accept').click();
  await expect.poll(() => shop.stockOf(loaf)).toBe(3);
});

test('stock can be held now for a later day, and goods that are made to order are simply accepted', async ({ page, shop, open }) => {
  const { step, openDetail, fromMenu } = orderPages(page);
  const [loaf, cake] = [await shop.addProduct(), await shop.addProduct({ name: 'Cake', madeToOrder: true })];
  const later = { wantedAt: `${daysAhead(9)}T10:00:00Z` };
  const [loaves, cakes] = [await shop.place([[loaf, 2]], later), await shop.place([[cake, 1]], later)];
  await open('orders');
  await expect(step(cakes, 'Accept')).toBeVisible();
  await openDetail(loaves);
  await fromMenu('Accept and hold stock now');
  await expect.poll(() => shop.stockOf(loaf)).toBe(8);
});

test("of the selected orders, those for later are confirmed together, and today's stay ticked", async ({ page, shop, open }) => {
  const loaf = await shop.addProduct();
  for (const days of [2, 3]) await shop.place([[loaf, 4]], { wantedAt: `${daysAhead(days)}T10:00:00Z` });
  await shop.place([[loaf, 3]]);
  await open('orders');
  for (const name of ['Select orders', 'Select all', 'Confirm 2 for later']) await button(page, name).click();
  await expect(orderPages(page).toast).toContainText('2 orders confirmed');
  await button(page, 'Accept 1').click();
  await expect.poll(() => shop.seller.get(`${shop.path}/products/${loaf.id}`)).toMatchObject({ stock: 7, promised: 8 });
});

test('a switch to pickup gives the fee back, and a switch to delivery offers it', async ({ page, shop, open }) => {
  const { fromMenu, inDetail, inSheet, preview } = orderPages(page);
  await shop.seller.patch(shop.path, { ordering: { deliveryFee: 300 } });
  const order = await walk(shop, shop.place([[await shop.addProduct(), 1]], DELIVERY), 'accept');
  await shop.act(order, 'payment', { method: 'cash' });
  await open(`orders/${order.id}`);
  await fromMenu('Switch to pickup');
  await expect(preview).toContainText('$3.00');
  await inSheet('Switch to pickup').click();

  await inDetail('Edit').click();
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await expect(button(page, /^Save/)).not.toContainText('$');
  await page.getByRole('switch', { name: 'Add the delivery fee of $3.00' }).click();
  await button(page, /^Save.*\$3\.00/).click();
  await expect.poll(() => shop.reload(order)).toMatchObject({ fulfilment: 'delivery', due: 300, refunds: [{ toPayment: 300 }] });

  await shop.act(order, 'pickup');
  await button(page, 'Change the address, Pickup').click();
  await page.getByRole('switch', { name: 'Add the delivery fee of $3.00' }).click();
  await inSheet('Save').click();
  await expect.poll(() => shop.reload(order)).toMatchObject({ fulfilment: 'delivery', due: 300 });
});

test("one substitute's stock is not offered twice", async ({ page, shop, open }) => {
  const { step, sheet } = orderPages(page);
  const soldOut = await Promise.all(['Rye', 'Spelt'].map(name => shop.addProduct({ name, stock: 0 })));
  await shop.addProduct({ name: 'Wheat', stock: 3 });
  const order = await shop.place(soldOut.map(product => [product, 2]));
  await open('orders');
  await step(order, 'Accept').click();
  await button(sheet, /^Replace with.* Rye/).click();
  await button(sheet, /Wheat/).click();
  await button(sheet, /^Replace with.* Spelt/).click();
  await expect(sheet).toContainText(/Wheat\D*\b1\b/);
  await expect(button(sheet, /Wheat/)).toHaveCount(0);
});
