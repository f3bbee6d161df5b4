import { accessFaults, button } from './controls';
import { expect, test } from './deliveringShop';
import { orderPages } from './orderPages';

const northBy = (steps: number) => ({ deliveryLat: 45.5152 + steps / 100, deliveryLng: -122.6784 + steps ** 2 / 1000 });
const BY_ADDRESS = { deliveryLat: null, deliveryLng: null };
const stopOf = (driver, order) => driver.getByRole('region').filter({ hasText: `Order #${order.number}` });
const rowOf = (page, order) => page.getByTestId(/^stop-\d/).filter({ hasText: `#${order.number}`, visible: true });

test('a run with a delivered, a failed and a cancelled stop, as seller and driver at once @tablet', async ({
  page,
  context,
  driver,
  shop,
  open,
}) => {
  const orders = [];
  for (const steps of [1, 3, 2]) orders.push(await shop.accepted(undefined, { ...northBy(steps), deliveryAddress: `${steps} Alder Lane` }));
  const [delivered, cancelled, failed] = orders;
  const { card } = orderPages(page);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await open('orders?tab=in_progress');
  await button(page, 'Select orders').click();
  for (const order of orders) await card(order).getByRole('checkbox').click();

  await button(page, 'Send 3 with driver').click();
  await expect(page.getByTestId(/^stop-\d/)).toContainText(['1 Alder Lane', '2 Alder Lane', '3 Alder Lane']);
  await expect(page.getByText('$60.00')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Confirm 3 stops').dblclick();
  const summary = page.getByTestId('run-summary');
  await expect(summary).toContainText('3 to go');
  await button(page, 'Copy link').filter({ visible: true }).click();
  await expect(page.getByTestId('toast').last()).toContainText('link is copied');

  await driver.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await button(driver, 'Picked up').dblclick();
  for (const order of orders) await expect(rowOf(page, order)).toContainText('Picked up');
  await button(stopOf(driver, delivered), 'Delivered').click();
  await button(driver, 'Collected in cash').click();
  await expect(stopOf(driver, delivered)).toContainText('✓ Delivered');
  await driver.reload();
  await expect(stopOf(driver, delivered)).not.toContainText('Alder Lane');
  await expect(rowOf(page, delivered)).toContainText('$20.00 in cash');

  await button(stopOf(driver, failed), 'Failed').click();
  await button(driver, 'Nobody home').click();
  await expect(rowOf(page, failed)).toContainText('Nobody home');
  await expect(stopOf(driver, failed)).toContainText('Take the parcel back');

  // The driver's page still shows the stop that the shop now cancels.
  await shop.act(cancelled, 'cancel');
  await button(stopOf(driver, cancelled), 'Delivered').click();
  await button(driver, 'Collected in cash').click();
  await expect(stopOf(driver, cancelled)).toContainText('Cancelled by the shop');
  await expect(rowOf(page, cancelled)).toContainText('Took $20.00 too much');
  await expect(summary).toContainText(/Cash to hand in\s*\$40\.00/);
  expect(await accessFaults(page)).toEqual([]);

  await button(driver, 'I gave back $20.00').click();
  await expect(summary).toContainText('1 delivered · 1 failed · 1 called off');
  await expect(summary).toContainText(/Cash to hand in\s*\$20\.00/);
  await expect(driver.getByText('The run is finished')).toBeVisible();
  expect((await shop.seller.get(`${shop.path}/runs`)).items).toHaveLength(1);
});

test("cards say what blocks them, one form frees today's orders, and the seller reorders the stops", async ({ page, shop, open }) => {
  const [cake, pie] = [await shop.addProduct({ name: 'Cake' }), await shop.addProduct({ name: 'Pie', weightGrams: 400 })];
  const heavy = await shop.placeForDelivery([cake, pie].map(product => [product, 1]));
  const far = await shop.placeForDelivery([[cake, 1]], { ...BY_ADDRESS, deliveryAddress: '2 Oak St, Salem' });
  const neighbour = await shop.placeForDelivery(undefined, { ...BY_ADDRESS, deliveryAddress: '1200 NW Glisan, Pearl' });
  const { card, tab } = orderPages(page);
  await open('orders');
  await expect(card(heavy)).toContainText('Not shippable');
  await expect(card(far)).toContainText('69 km away');
  await expect(card(neighbour)).toContainText('Address not found');

  for (const order of [heavy, far, neighbour]) await shop.act(order, 'accept');
  await tab('In progress').click();
  await button(page, 'Delivery runs').click();
  await button(page, 'Send today’s with driver').click();
  await expect(page.getByText('3 orders cannot go yet')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await page.getByRole('textbox', { name: 'Cake' }).fill('900 g');
  await button(page, 'It is in my town: Portland, OR').click();
  await expect(rowOf(page, neighbour)).toContainText('Matched to Portland, OR');
  await expect(page.getByRole('textbox', { name: 'Pie' })).toHaveValue('400');
  await button(page, 'Save weights').click();

  const rows = page.getByTestId(/^stop-\d/).filter({ visible: true });
  const inOrder = (...orders) => expect(rows).toContainText(orders.map(order => `#${order.number}`));
  await inOrder(heavy, far, neighbour);
  await button(rowOf(page, neighbour), /earlier$/).click();
  await button(page, 'Confirm 3 stops').click();
  await expect(page.getByTestId('run-summary')).toBeVisible();
  await inOrder(heavy, neighbour, far);
  await button(rowOf(page, heavy), /later$/).click();
  await inOrder(neighbour, heavy, far);
  expect(await shop.seller.get(`${shop.path}/products/${cake.id}`)).toMatchObject({ shippable: true, weightGrams: 900 });
});

test("a stop that is left out of today's waits for the next run", async ({ page, shop, open }) => {
  const [morning, afternoon] = [await shop.accepted(undefined, northBy(1)), await shop.accepted(undefined, northBy(2))];
  await shop.accepted([[await shop.addProduct({ name: 'Cake' }), 1]]);
  await open('orders?tab=in_progress');
  await button(page, 'Delivery runs').click();
  await button(page, 'Send today’s with driver').click();
  await button(rowOf(page, morning), /out of this run$/).click();
  await expect(rowOf(page, morning)).toBeHidden();
  await button(page, 'Put back').click();
  await expect(button(page, 'Confirm 2 of 3 stops')).toBeVisible();

  await button(rowOf(page, afternoon), /out of this run$/).click();
  await button(page, 'Confirm 1 of 2 stops').click();
  await expect(page.getByTestId('run-summary')).toContainText('1 to go');
  expect([(await shop.reload(morning)).status, (await shop.reload(afternoon)).status]).toEqual(['out_for_delivery', 'accepted']);
});

test('a second tap on Delivered reaches no other stop, and the first can be undone', async ({ driver, shop }) => {
  const orders = [];
  for (const steps of [1, 2, 3, 4, 5])
    orders.push(await shop.act(await shop.accepted(undefined, northBy(steps)), 'payment', { method: 'card' }));
  const { id, driverUrl } = (await shop.tryRun(orders, { keepOrder: true })).body;
  const delivered = async () => (await shop.seller.get(`${shop.path}/runs/${id}`)).stops.map(stop => Number(stop.status === 'delivered'));
  await driver.setViewportSize({ width: 390, height: 844 });
  await driver.goto(driverUrl);
  await button(stopOf(driver, orders[1]), 'Delivered').click();
  await expect(stopOf(driver, orders[1])).toContainText('✓ Delivered');
  for (const other of await button(driver, 'Delivered').all()) await expect(other).not.toBeInViewport();

  await button(driver, 'Undo').click();
  await expect(button(stopOf(driver, orders[1]), 'Delivered')).toBeInViewport();
  expect(await delivered()).toEqual([0, 0, 0, 0, 0]);
  await button(stopOf(driver, orders[4]), 'Delivered').click();
  await expect(stopOf(driver, orders[4])).toContainText('✓ Delivered');
  for (const other of await button(driver, 'Delivered').all()) await expect(other).not.toBeInViewport();
  await driver.getByRole('link', { name: 'Next stop' }).click();
  await expect(button(stopOf(driver, orders[0]), 'Delivered')).toBeInViewport();
  expect(await delivered()).toEqual([0, 0, 0, 0, 1]);
});

test('a delivery that was called off at the door is paid, and the seller marks it fulfilled', async ({ page, driver, shop, open }) => {
  const { order, delivery } = await shop.outForDelivery();
  await driver.goto(delivery.driverUrl);
  await shop.move(delivery, 'cancelled');
  await open(`orders/${order.id}`);
  await button(driver, 'Delivered').click();
  await button(driver, 'Collected in cash').click();
  await expect(driver.getByText('You hold $20.00 in cash')).toBeVisible();
  await expect(page.getByText('The driver says that they delivered it')).toBeVisible();
  await button(page, 'Mark fulfilled').click();
  await expect.poll(() => shop.reload(order)).toMatchObject({ status: 'fulfilled', due: 0, attention: [] });
});
