import { offerService } from '../server/testing/bookings';
import { accessFaults, button, field } from './controls';
import { expect, test } from './fixtures';
import { ordersOf, tillOn } from './till';

/** Taps, and taps the same spot again in the frame that shows `next`. It runs in the page, so load cannot stretch the gap. */
async function doubleTap(control, next: { text: string; shown: boolean }) {
  await control.click({ trial: true });
  const reached = await control.evaluate(async (element, { text, shown }) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    element.click();
    while (document.body.innerText.includes(text) !== shown) await new Promise(requestAnimationFrame);
    const under = document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement;
    under.click();
    return under.closest('button')?.innerText;
  }, next);
  expect(reached).toBeUndefined();
}

test('a double tap neither closes the sheet that it opened nor lands on what was under it @tablet', async ({ page, shop, open }) => {
  await shop.addProduct({ name: 'Honey' });
  await open('pos');
  const till = tillOn(page);
  await till.tile('Honey').click();
  await doubleTap(till.button(/^Charge \S+$/), { text: 'To pay', shown: true });
  await till.button(/^Take \S+ in cash$/).click();
  await doubleTap(till.button('New sale'), { text: 'Receipt', shown: false });
  await expect(page.getByTestId('tab-Pos')).toHaveAttribute('aria-selected', 'true');
  await expect(till.button('Charge')).toBeDisabled();
});

test('a double tap on Order again, or on Done in its products, creates no order', async ({ page, shop, open }) => {
  const order = await shop.place([[await shop.addProduct(), 1]]);
  await shop.act(order, 'reject', { reason: 'Closed' });
  await open(`orders/${order.id}`);
  await doubleTap(button(page, 'Order again'), { text: 'Create order', shown: true });
  await button(page, 'Add products').click();
  await doubleTap(button(page, 'Done · $10.00'), { text: 'Done · ', shown: false });
  await expect(button(page, 'Create order · $10.00')).toBeEnabled();
  expect(await ordersOf(shop)).toHaveLength(1);
});

test('a double tap in a sheet reaches neither the sheet that follows it nor the one below', async ({ page, open }) => {
  await open('gift-cards');
  await button(page, 'Issue gift card').last().click();
  await button(page, 'Choose a customer').click();
  await doubleTap(button(page, 'Add customer'), { text: 'New customer', shown: true });
  await field(page, 'Name').fill('Zed');
  await doubleTap(button(page, 'Save'), { text: 'New customer', shown: false });
  await expect(page.getByRole('dialog', { name: 'Issue gift card' })).toContainText('Zed');
});

test('a double tap on Book takes no step on the new booking', async ({ page, shop, open }) => {
  await offerService(shop);
  await open('bookings/new');
  await field(page, 'Name').fill('Zed');
  await button(page, 'Later week').click();
  await page.getByRole('radio', { name: '10:00 AM' }).click();
  await doubleTap(button(page, /^Book /), { text: 'Mark completed', shown: true });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a question above a sheet takes the focus, passes axe, and gives the sheet back', async ({ page, open }) => {
  await open('gift-cards');
  await button(page, 'Issue gift card').last().click();
  await field(page, 'Amount').fill('25');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Keep editing')).toBeFocused();
  expect(await accessFaults(page)).toEqual([]);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Amount')).toHaveValue('25');
  await expect(field(page, 'Amount')).toBeFocused();
});

test('the browser’s Back asks before it drops what was typed in a sheet', async ({ page, open }) => {
  await open('more');
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Store profile' }).click();
  await field(page, 'Store name').fill('Half typed');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Store name')).toHaveValue('Half typed');
});

test('Tab never reaches a screen that lies behind another', async ({ page, open }) => {
  await open('catalog');
  await expect(page.getByText('No products yet')).toBeVisible();
  await page.getByTestId('tab-More').click();
  for (let presses = 0; presses < 15; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  }
});

test('Space works tabs, radios and checkboxes', async ({ page, open }) => {
  await open('catalog');
  await page.getByRole('tab', { name: 'Services' }).press('Space');
  await expect(page.getByText('No services yet')).toBeVisible();
  await page.getByRole('radio', { name: 'Inactive' }).press('Space');
  await expect(page.getByText('Nothing is inactive')).toBeVisible();
  await button(page, 'Add service').last().press('Space');
  await page.getByRole('checkbox', { name: 'Sat' }).press('Space');
  await expect(page.getByRole('checkbox', { name: 'Sat' })).toBeChecked();
});
