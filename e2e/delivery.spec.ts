import { accessFaults, button } from './controls';
import { expect, test } from './deliveringShop';

const BY_ADDRESS = { deliveryLat: null, deliveryLng: null };
const panel = page => page.getByTestId('delivery-panel').filter({ visible: true });
const stepDone = (page, name: string) =>
  panel(page)
    .getByRole('listitem')
    .filter({ hasText: name })
    .filter({ hasText: /\d:\d\d/ });

test('Delivery request @tablet', async ({ page, shop, open }) => {
  const order = await shop.accepted();
  await open(`orders/${order.id}`);
  await button(page, /^Request delivery/).click();
  await expect(page.getByRole('img', { name: /10 km/ })).toBeVisible();
  await expect(page.getByText('1 Market Street, Portland')).toBeVisible();
  await expect(page.getByText('1.5 kg')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Confirm delivery · $9.50').dblclick();
  await expect(stepDone(page, 'Requested')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  expect((await shop.reload(order)).status).toBe('out_for_delivery');
  expect((await shop.seller.get(`${shop.path}/deliveries`)).items).toMatchObject([{ orderId: order.id, status: 'requested', quote: 950 }]);

  await button(page, 'Done').click();
  await expect(page.getByText('Out for delivery').filter({ visible: true }).first()).toBeVisible();
});

test("the driver's link moves the order on, live, and never has the buyer pay twice", async ({ page, context, driver, shop, open }) => {
  const { order, delivery } = await shop.outForDelivery();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await open(`orders/${order.id}`);
  await button(page, 'Copy link').click();
  await expect(page.getByTestId('toast').last()).toContainText('link is copied');

  await driver.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(driver.getByText('8 Alder Lane, Vancouver')).toBeVisible();
  await expect(driver.getByRole('link', { name: 'Call +1 503 555 0100' })).toHaveAttribute('href', 'tel:+15035550100');
  await button(driver, 'Picked up').click();
  await expect(stepDone(page, 'Picked up')).toBeVisible();

  await button(driver, 'Delivered').click();
  await shop.act(order, 'payment', { method: 'card' });
  await button(driver, 'Collected in cash').click();
  await expect(driver.getByRole('alert')).toContainText(['Nothing is due now', 'You took $20.00 that is not due. Give it back']);
  await expect(page.getByText('Driver took too much', { exact: true }).filter({ visible: true })).toBeVisible();
  await button(driver, 'I gave back $20.00').click();
  await expect(driver.getByRole('alert')).toHaveText([/Nothing is due now\. Check it and tap Delivered again/]);
  await button(driver, 'Delivered').click();
  await expect(stepDone(page, 'Delivered')).toBeVisible();
  expect(await shop.reload(order)).toMatchObject({ status: 'fulfilled', attention: [], paid: { cash: 0, terminal: 2000 } });

  await driver.goto(delivery.driverUrl);
  await expect(driver.getByText('✓ Delivered')).toBeVisible();
});

test('the driver fails, and the seller sees why and sends it again', async ({ page, driver, shop, open }) => {
  const { order, delivery } = await shop.outForDelivery();
  await open(`orders/${order.id}`);
  await driver.goto(delivery.driverUrl);
  await button(driver, 'Failed').click();
  // A tap beside the question closes it, and presses nothing behind it.
  const behind = await button(driver, 'Picked up').boundingBox();
  await driver.mouse.click(behind.x + 10, behind.y + 10);
  await expect(button(driver, 'Back')).toBeHidden();
  await button(driver, 'Failed').click();
  await driver.getByLabel('Another reason').fill('Dog at the gate');
  await button(driver, 'Report as failed').click();

  await expect(stepDone(page, 'Failed')).toContainText('Dog at the gate');
  await expect(stepDone(page, 'Picked up')).toHaveCount(0);
  await button(page, 'Send again').click();
  await expect(page.getByText('The last delivery failed')).toBeVisible();
  await button(page, /^Confirm delivery · /).click();
  await expect(button(panel(page), 'Copy link')).toBeVisible();
  await expect(stepDone(page, 'Failed')).toHaveCount(0);
  expect(await shop.reload(order)).toMatchObject({ status: 'out_for_delivery', attention: [] });
});

test("the driver's pages are accessible in light and dark", async ({ page, shop }) => {
  const { delivery } = await shop.outForDelivery();
  for (const [colorScheme, action] of [
    ['light', 'Delivered'],
    ['dark', 'Failed'],
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.goto(delivery.driverUrl);
    expect(await accessFaults(page)).toEqual([]);
    await button(page, action).click();
    await expect(button(page, 'Back')).toBeVisible();
    expect(await accessFaults(page)).toEqual([]);
  }
});

test("the seller reports in the driver's place: picked up, failed, called off", async ({ page, shop, open }) => {
  const { order } = await shop.outForDelivery();
  await open(`orders/${order.id}`);
  await button(page, 'Mark picked up').click();
  await expect(stepDone(page, 'Picked up')).toBeVisible();
  await button(page, 'Mark failed').click();
  await page.getByRole('radio', { name: 'Nobody home' }).click();
  await button(page.getByRole('dialog'), 'Mark failed').click();
  await expect(stepDone(page, 'Failed')).toContainText('Nobody home');

  await shop.send(order);
  await button(page, 'Call off').click();
  await button(page.getByRole('dialog'), 'Call off').click();
  await expect(stepDone(page, 'Called off')).toBeVisible();
  expect(await shop.reload(order)).toMatchObject({ status: 'ready', attention: [] });
});

test('each blocker is named and fixed on the spot', async ({ page, shop, open }) => {
  await shop.seller.patch(shop.path, { pickupAddress: 'The old mill' });
  const cake = await shop.addProduct({ name: 'Carrot cake' });
  const order = await shop.accepted([[cake, 2]], { ...BY_ADDRESS, deliveryAddress: '40 London Road' });
  await open(`orders/${order.id}/delivery`);
  await expect(page.getByText('What does one weigh?')).toBeVisible();
  await expect(button(page, 'Confirm delivery')).toBeDisabled();
  expect(await accessFaults(page)).toEqual([]);

  await page.getByRole('textbox', { name: 'Carrot cake' }).fill('1 200');
  await button(page, 'Save weights').click();

  await button(page, 'Fix address: The old mill').click();
  await page.getByLabel('Coordinates').fill('north of town');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter the latitude and then the longitude')).toBeVisible();
  await page.getByLabel('Coordinates').fill('45.5152, -122.6784');
  await button(page, 'Save').click();

  await button(page, 'Fix address: 40 London Road').click();
  await page.getByLabel('Address', { exact: true }).fill('40 London Road, beaverton or 97005');
  await button(page, 'Save').click();

  await expect(page.getByText('Approximate', { exact: true })).toHaveCount(1);
  await expect(page.getByText('Matched to Beaverton, OR')).toBeVisible();
  await expect(page.getByText('2.4 kg')).toBeVisible();
  await button(page, /^Confirm delivery · /).click();
  await expect(stepDone(page, 'Requested')).toBeVisible();
});

test('a changed address keeps its pin or drops it, as the seller says', async ({ page, shop, open }) => {
  const order = await shop.accepted();
  await open(`orders/${order.id}/delivery`);
  await button(page, 'Edit the drop-off address').click();
  await expect(page.getByLabel('Coordinates')).toHaveValue('45.605132, -122.6784');
  await page.getByLabel('Address', { exact: true }).fill('8 Alder Lane, Apt 4, Vancouver');
  await button(page, 'Save').click();
  await button(page, 'Keep the pin').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await shop.reload(order)).toMatchObject({ deliveryAddress: '8 Alder Lane, Apt 4, Vancouver', deliveryLat: 45.605132 });

  await button(page, 'Edit the drop-off address').click();
  await page.getByLabel('Address', { exact: true }).fill('2 Oak St, Salem');
  await button(page, 'Save').click();
  await button(page, 'It is another place').click();
  await expect(page.getByRole('img', { name: /About 69.\d km/ })).toBeVisible();
});

test('an order that cannot be delivered is switched to pickup', async ({ page, shop, open }) => {
  const order = await shop.accepted([[await shop.addProduct({ name: 'Wedding cake' }), 1]]);
  await open(`orders/${order.id}`);
  await button(page, /^Request delivery/).click();
  await expect(page.getByRole('textbox', { name: 'Wedding cake' })).toBeVisible();
  await button(page, 'Switch to pickup').click();
  await button(page.getByRole('dialog'), 'Switch to pickup').click();
  await expect(button(page, /^Mark ready/)).toBeVisible();
  expect((await shop.reload(order)).fulfilment).toBe('pickup');
});

test('a quote that another phone has outdated is renewed, and offline nothing is shown as sent', async ({ page, context, shop, open }) => {
  const order = await shop.accepted();
  await open(`orders/${order.id}/delivery`);
  await expect(button(page, 'Confirm delivery · $9.50')).toBeVisible();
  const { due } = await shop.act(order, 'refund', { lines: [{ lineId: order.lines[0].id, qty: 1 }] });
  // The quote is renewed for the restocked product, and once more when the changed order arrives.
  await expect(page.getByText('Driver collects').locator('..')).toContainText(`$${(due / 100).toFixed(2)}`);
  await expect(button(page, 'Confirm delivery · $8.75')).toBeEnabled();

  await context.setOffline(true);
  await button(page, 'Confirm delivery · $8.75').click();
  await expect(page.getByTestId('toast').last()).toContainText('No connection');
  expect((await shop.reload(order)).status).toBe('accepted');
});
