import { accessFaults, button } from './controls';
import { expect, test } from './deliveringShop';
import { orderPages } from './orderPages';
import { catchPrinting } from './printing';

const USPS = '9400111201080805483016';
const numberField = page => page.getByRole('textbox', { name: 'Tracking number', exact: true });
const numbersOf = async (shop, order) => (await shop.reload(order)).parcels.map(parcel => parcel.trackingNumber);

test('an order is labelled and posted, the next takes three taps and a scan, and both can be put right', async ({
  page,
  context,
  shop,
  open,
}) => {
  const first = await shop.accepted(undefined, { customer: { name: 'Ann <b>Lee' }, deliveryAddress: '8 Alder Lane, Bend, OR 97701' });
  const second = await shop.accepted([[await shop.addProduct({ name: 'Mug' }), 1]]);
  const { card } = orderPages(page);
  const printed = await catchPrinting(page);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await open('orders?tab=in_progress');
  await button(card(first), /^Request delivery/).click();
  await page.getByRole('tab', { name: 'By post' }).click();
  await button(page, 'Copy address').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Ann <b>Lee\n8 Alder Lane\nBend, OR 97701');
  await button(page, 'Address label').click();
  expect(await printed()).toEqual([
    expect.stringContaining('1 Market Street, Portland Order #1001 Ann <b>Lee 8 Alder Lane Bend, OR 97701'),
  ]);
  await page.getByLabel('Carrier', { exact: true }).selectOption('USPS');
  await numberField(page).fill('9400 1112 0108 0805 4830 16');
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Mark as posted').click();
  await expect(card(first)).toHaveCount(0);

  await button(card(second), /^Send by post/).click();
  await button(page, 'Scan: Tracking number').click();
  // With no camera, the scanner's field takes the keys of a handheld one.
  await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
  await page.keyboard.type(`42097701${USPS}\n`);
  await expect(page.getByText(`${USPS} is already on order #${first.number}`)).toBeVisible();
  await button(page, 'Mark as posted').click();
  await expect(page.getByTestId('toast').last()).toContainText(`#${second.number} posted`);
  expect(await numbersOf(shop, second)).toEqual([USPS]);
  await button(page, 'Undo').click();
  await expect(button(card(second), /^Send by post/)).toBeVisible();

  await page.goto(page.url().replace(/orders.*/, `orders/${first.id}`));
  await button(page, 'Change tracking').click();
  await page.getByLabel('Carrier', { exact: true }).selectOption('Another carrier');
  await page.getByLabel('Carrier’s name').fill('Island Ferry');
  await button(page, 'Add a parcel').click();
  await page.getByLabel('Tracking link 2').fill('ferry.test/7');
  await button(page, 'Save tracking').click();
  await expect(page.getByText('Paste a link that starts with https://')).toBeVisible();
  await page.getByLabel('Tracking link 2').fill('https://ferry.test/7');
  await button(page, 'Save tracking').click();
  await expect(button(page.getByTestId('parcels'), 'Track Island Ferry')).toBeVisible();
  expect(await numbersOf(shop, first)).toEqual([USPS, null]);
});

test('each scan goes to the next selected order, and a number that comes twice is questioned @tablet', async ({ page, shop, open }) => {
  const orders = [];
  for (const house of [1, 2, 3, 4]) orders.push(await shop.accepted(undefined, { deliveryAddress: `${house} Alder Lane` }));
  const { card } = orderPages(page);
  const sheet = page.getByRole('dialog');
  await open('orders?tab=in_progress');
  await button(page, 'Select orders').click();
  for (const order of orders) await card(order).getByRole('checkbox').click();
  await button(page, 'Send 4 by post').click();
  await sheet.getByLabel('Carrier', { exact: true }).selectOption('UPS');
  await numberField(page).click();
  await page.keyboard.type('1Z0001\n1z0001\n');
  await expect(sheet).toContainText(`1z0001 is already on order #${orders[0].number}`);
  await expect(sheet.getByTestId('addressee')).toContainText('2 Alder Lane');
  expect(await accessFaults(page)).toEqual([]);

  await shop.act(orders[2], 'cancel');
  await expect(button(sheet, 'Mark 3 orders as posted')).toBeVisible();
  await page.keyboard.type('1Z0002\n1Z0004');
  await expect(sheet.getByTestId('addressee')).toContainText('4 Alder Lane');
  await button(sheet, 'Mark 3 orders as posted').click();
  await expect(page.getByTestId('toast').last()).toContainText('3 orders posted');
  expect(await Promise.all(orders.map(order => numbersOf(shop, order)))).toEqual([['1Z0001'], ['1Z0002'], [], ['1Z0004']]);
  await button(page, 'Undo').click();
  await expect(card(orders[3])).toBeVisible();
});

test('each address fits one label, on a sheet and on label printers', async ({ page, shop, open }) => {
  const long = 'c/o The Potters and Weavers Cooperative Workshop, Unit 14b, Old Brewery Estate, Fakenham, NR21 0AA, United Kingdom';
  const addresses = [
    long,
    '8 Alder Lane, Bend, OR 97701',
    'FLAT 2, 14 WOODMANSTERNE MEADOW ROAD, LONDON, EC1R 4TD',
    '12, rue de la Paix, 75002 Paris',
  ];
  for (const deliveryAddress of [...addresses, ...addresses]) await shop.accepted([[await shop.addProduct(), 1]], { deliveryAddress });
  const printed = await catchPrinting(page);
  await open('orders?tab=in_progress');
  for (const name of ['Select orders', 'Select all', 'Send 8 by post', '8 address labels']) await button(page, name).click();
  for (const format of ['A4', 'Letter']) expect(await printed({ format })).toHaveLength(1);
  for (const size of ['4in 6in', '6in 4in', '100mm 62mm', '89mm 36mm', '90mm 29mm']) {
    const [width, height] = size.split(' ');
    const labels = await printed({ width, height });
    expect(labels, size).toHaveLength(8);
    expect(labels[0]).toMatch(/Corner Pantry.*#1001.*United Kingdom/);
  }
});
