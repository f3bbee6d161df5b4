import { withDeliveries } from '../server/testing/deliveries';
import { button, field } from './controls';
import { expect, test } from './fixtures';
import { orderPages, walk } from './orderPages';

// The store's zone is chosen so that it is about noon there, far from a change of day. The phone is never in it.
const offset = 12 - new Date().getUTCHours() || 1;
const zone = `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset)}`;
const HOUR = 3_600_000;
const dayIn = (days: number) => new Date(Date.now() + (offset + 24 * days) * HOUR).toISOString().slice(0, 10);
const onDay = (days: number, hour: number) => new Date(Date.parse(dayIn(days)) + (hour - offset) * HOUR).toISOString();
const inMinutes = (minutes: number) => ({ wantedAt: new Date(Date.now() + minutes * 60_000).toISOString() });

test.beforeEach(({ shop }) => shop.seller.patch(shop.path, { timeZone: zone }));

test('an order is taken for a later day, and its promise is moved, all on the store’s clock @tablet', async ({ page, shop, open }) => {
  const { card, detail, inSheet, sheet, step, tab } = orderPages(page);
  await shop.addProduct();
  const day = dayIn(9);
  const dayName = new Date(day).toLocaleDateString('en-US', { weekday: 'short', month: 'short', day: 'numeric', timeZone: 'UTC' });
  await open('orders/new');
  await field(page, 'Name').fill('Maya Chen');
  const isPhone = page.viewportSize().width < 768;
  if (isPhone) await button(page, 'Add products').click();
  await button(page, /Sourdough loaf/).click();
  if (isPhone) await button(sheet, /^Done/).click();
  await page.getByLabel('Wanted for: day').fill(day);
  await button(page, /^Create/).click();
  await expect(page.getByText(/^Add a time, such as/)).toBeVisible();
  await field(page, 'Wanted for: time').fill('10');
  await expect(page.getByText(/10:00\sAM, on the store’s clock/)).toBeVisible();
  await button(page, /^Create/).click();
  await expect(detail).toContainText(`Wanted ${dayName}, 10:00`);
  const [order] = (await shop.seller.get(`${shop.path}/orders`)).items;
  expect(order.wantedAt).toBe(onDay(9, 10));

  await page.goto(new URL('../orders', page.url()).href);
  await expect(card(order)).toContainText(`Wanted ${dayName}, 10:00`);
  await step(order, 'Promise a time').click();
  await button(sheet, /^As wanted/).click();
  await tab('In progress').click();
  await expect(card(order)).toContainText('Confirmed');
  await expect(page.getByRole('heading', { name: dayName })).toBeVisible();

  await card(order).getByRole('button').first().click();
  await button(detail, /^Change the time/).click();
  await field(sheet, 'Another day or time: time').fill('3');
  await expect(sheet).toContainText(`${dayName}, 3:00`);
  await sheet.getByLabel('Another day or time: day').clear();
  await inSheet('Promise this time').click();
  await expect(sheet).toContainText(/Today, 3:00\sAM has passed/);
  await sheet.getByLabel('Another day or time: day').fill(dayIn(1));
  await field(sheet, 'Another day or time: time').fill('3.30pm');
  await inSheet('Promise this time').click();
  await expect(detail).toContainText(/Ready by Tomorrow, 3:30\sPM/);
  expect((await shop.reload(order)).readyBy).toBe(onDay(1, 15.5));
});

test('In progress runs by due time with the late first, and Select all takes only what a chip shows', async ({ page, shop, open }) => {
  const { card, tab } = orderPages(page);
  const loaf = await shop.addProduct({ stock: 1000 });
  const accepted = (fields = {}, ...more) => walk(shop, shop.place([[loaf, 1]], fields), 'accept', ...more);
  const tomorrow = await accepted({ wantedAt: onDay(1, 0) });
  const delivery = await accepted({ wantedAt: onDay(4, 9), fulfilment: 'delivery', deliveryAddress: '9 Elm Street' });
  // More than a page of orders is due before the late one.
  const promised = inMinutes(-11).wantedAt;
  for (let count = 0; count < 52; count++) await shop.act(await accepted({}, 'ready'), 'time', { readyBy: promised });
  const late = await accepted(inMinutes(-10));
  const today = await accepted(inMinutes(120));
  await open('orders?tab=in_progress');
  await expect(card(late)).toBeInViewport();
  await expect(card(late)).toContainText(/1\d min late/);
  await expect(page.getByRole('heading', { name: 'Late' })).toBeInViewport();

  const chip = name => page.getByRole('checkbox', { name, exact: true });
  await expect(chip('Ready 52')).toBeVisible();
  await chip('Delivery 1').click();
  await expect(page.getByTestId(/^order-\d+$/)).toHaveText([new RegExp(`#${delivery.number}`)]);
  await chip('To prepare 2').click();
  await expect(card(today)).toBeVisible();
  await button(page, 'Select orders').click();
  await button(page, 'Select all').click();
  await button(page, 'Mark 2 ready').click();
  await expect(page.getByText('Nothing to prepare today')).toBeVisible();
  await expect(chip('Ready 54')).toBeVisible();
  await expect(tab('In progress 56')).toBeVisible();
  expect((await shop.reload(tomorrow)).status).toBe('accepted');
});

test('as time passes, an order turns late, tomorrow becomes today, and one that nobody collected says so', async ({ page, shop, open }) => {
  const { card, step } = orderPages(page);
  const loaf = await shop.addProduct();
  const waiting = await walk(shop, shop.place([[loaf, 1]]), 'accept', 'ready');
  const soon = await walk(shop, shop.place([[loaf, 1]], inMinutes(60)), 'accept');
  await walk(shop, shop.place([[loaf, 1]], { wantedAt: onDay(1, 20) }), 'accept');
  const unlisted = await walk(shop, shop.place([[loaf, 1]], { customer: { name: 'No Phone' } }), 'accept', 'ready');
  await page.clock.install();
  await open('orders?tab=in_progress');
  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
  await expect(card(soon)).not.toContainText('late');

  await page.clock.fastForward(23.5 * 3_600_000);
  await expect(card(soon)).toContainText('22 h late');
  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeHidden();
  await expect(card(waiting)).toContainText('Not collected for 23 h');
  // This server sends no mail.
  await expect(step(waiting, 'Text buyer')).toBeVisible();
  await expect(step(unlisted, 'E-mail buyer')).toBeVisible();
});

test('an order that is out for delivery still shows its time, and that it is late', async ({ page, shop, open }) => {
  const { order } = await (await withDeliveries(shop)).outForDelivery(inMinutes(-10));
  await open(`orders/${order.id}`);
  await expect(orderPages(page).detail).toContainText('min late · Wanted');
  await expect(button(page, /^Change the time/)).toHaveCount(0);
});

test('a sheet that is left open offers times from now, and no wanted time that has passed', async ({ page, shop, open }) => {
  const order = await walk(shop, shop.place([[await shop.addProduct(), 1]], inMinutes(60)), 'accept');
  await page.clock.install();
  await open(`orders/${order.id}`);
  await button(page, /^Change the time/).click();
  await expect(button(page, /^As wanted/)).toBeVisible();

  await page.clock.fastForward(2 * 3_600_000);
  await expect(button(page, /^As wanted/)).toBeHidden();
  await button(page, /^In 30 min/).click();
  await expect(button(page, /^In 30 min/)).toBeHidden();
  const { readyBy, createdAt } = await shop.reload(order);
  expect(Date.parse(readyBy) - Date.parse(createdAt)).toBeGreaterThanOrEqual(150 * 60_000);
});
