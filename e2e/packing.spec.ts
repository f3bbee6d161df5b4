import { button } from './controls';
import { expect, test } from './fixtures';
import { orderPages, walk } from './orderPages';
import { catchPrinting } from './printing';

const DAY = 86_400_000;

test('the pick list adds up a day’s accepted orders, and its ticks show everywhere @tablet', async ({ page, shop, open }) => {
  const { detail } = orderPages(page);
  const [loaf, honey] = [await shop.addProduct(), await shop.addProduct({ name: 'Wild honey', sku: 'HN-1' })];
  const first = await shop.place([[loaf, 2]]);
  const second = await shop.place([
    [loaf, 3],
    [honey, 1],
  ]);
  const later = await walk(shop, shop.place([[honey, 4]], { wantedAt: new Date(Date.now() + 3 * DAY).toISOString() }), 'accept');
  await open('orders/pick-list');
  await expect(page.getByText('Today: nothing to pick')).toBeVisible();

  for (const order of [first, second]) await shop.act(order, 'accept');
  const rows = page.getByTestId('pick-item');
  await expect(page.getByText('Today: 6 items for 2 orders')).toBeVisible();
  await expect(rows).toHaveText([/^5Sourdough loaf2 orders/, /^1Wild honeyHN-11 order/]);
  await rows.first().click();
  await page.getByRole('checkbox', { name: /3\s×\sSourdough loaf for #1002/ }).click();
  await expect(rows.first()).toContainText('3 of 5 packed');
  await shop.act(first, 'pack', { lineIds: [first.lines[0].id] });
  await expect(rows.first()).toContainText('Packed');

  await button(page, 'Open order #1002').click();
  await expect(detail).toContainText('1 of 2 packed');
  await detail.getByRole('checkbox', { name: /Wild honey/ }).click();
  await expect(detail.getByText('Packed', { exact: true })).toBeVisible();
  await page.goBack();
  await shop.act(second, 'ready', { version: 2 });
  await expect(page.getByText('2 items for 1 order')).toBeVisible();

  await page.getByLabel('Day', { exact: true }).fill(later.dueAt.slice(0, 10));
  await expect(rows).toHaveText([/^4Wild honey/]);
});

test('a long pick list shows ten products on a phone, and prints with no row cut in two', async ({ page, shop, open }) => {
  const products = [];
  while (products.length < 45) products.push(await shop.addProduct({ name: `Jam no. ${10 + products.length}`, sku: 'JAM' }));
  await walk(shop, shop.place(products.map(product => [product, 2])), 'accept');
  const printedPages = await catchPrinting(page);
  await open('orders/pick-list');
  await expect(page.getByTestId('pick-item').filter({ hasText: 'Jam no. 19' })).toBeInViewport({ ratio: 1 });

  await button(page, 'Print the pick list').click();
  const pages = await printedPages();
  expect(pages.length).toBeGreaterThan(1);
  expect(pages[0]).toContain('Pick list');
  expect(pages.filter(text => !text.includes('Qty Item'))).toEqual([]);
  expect(pages.flatMap(text => text.match(/2 Jam no\. \d+ · JAM #1001 × 2/g))).toEqual(
    products.map(({ name }) => `2 ${name} · JAM #1001 × 2`)
  );
});

test('a buyer’s note is on the pick list, and on its printed page', async ({ page, shop, open }) => {
  await walk(shop, shop.place([[await shop.addProduct(), 1]], { note: '<b>NUT</b> ALLERGY' }), 'accept');
  const printedPages = await catchPrinting(page);
  await open('orders/pick-list');
  await page.getByRole('button', { name: /Sourdough loaf.*1 note from a buyer/ }).click();
  await expect(page.getByTestId('pick-order')).toContainText('<b>NUT</b> ALLERGY');
  await button(page, 'Print the pick list').click();
  expect(await printedPages()).toEqual([expect.stringContaining('Note on #1001: <b>NUT</b> ALLERGY')]);
});

test('the slips of a selection each start a page, and a long one names its order on every page', async ({ page, shop, open }) => {
  const { card } = orderPages(page);
  const loaf = await shop.addProduct({ stock: 100 });
  const short = await walk(shop, shop.place([[loaf, 1]], { note: 'NUT ALLERGY' }), 'accept', 'ready');
  const unticked = await walk(shop, shop.place([[loaf, 1]]), 'accept');
  const kinds = await Promise.all(Array.from({ length: 30 }, () => shop.addProduct()));
  await walk(shop, shop.place(kinds.map(kind => [kind, 1])), 'accept');
  await walk(shop, shop.place([[loaf, 7]], { fulfilment: 'delivery', deliveryAddress: '9 Elm Street' }), 'accept');
  const printedPages = await catchPrinting(page);
  await open('orders?tab=in_progress');
  await expect(card(short)).toBeVisible();
  await button(page, 'Select orders').click();
  await button(page, 'Select all').click();
  await card(unticked).getByRole('checkbox').click();
  await button(page, 'Print packing slips').click();
  await button(page, 'Print on one side').click();

  const pages = await printedPages();
  expect(pages.map(text => [...new Set(text.match(/#\d+/g))])).toEqual([['#1001'], ['#1003'], ['#1003'], ['#1004']]);
  expect(pages.map(text => text.split('Sourdough loaf').length - 1).reduce((sum, count) => sum + count)).toBe(32);
  expect(pages[0]).toMatch(/For pickup.*NUT ALLERGY.*Collect \$10\.00/);
  expect(pages[2]).toContain('Collect $300.00');
  expect(pages[3]).toMatch(/Deliver to.*9 Elm Street.*7 Sourdough loaf/);
  expect((await printedPages({ width: '58mm', height: '297mm' }))[0]).toMatch(/^Corner Pantry 1 Market Street, Portland Order #1001/);

  await button(page, 'Print packing slips').click();
  await button(page, 'Print on both sides').click();
  await expect(button(page, 'Print on both sides')).toBeHidden();
  expect((await printedPages()).map(text => text.match(/#\d+/)?.[0])).toEqual(['#1001', undefined, '#1003', '#1003', '#1004']);
});

test('the packing slip prints what is left and what is due, with names as text and no private note', async ({ page, shop, open }) => {
  const [loaf, honey] = [await shop.addProduct({ name: '<b>Rye</b> & co' }), await shop.addProduct({ name: 'Wild honey' })];
  const note = '<i>Ring twice</i> {{number}}';
  const lines = [
    [loaf, 3],
    [honey, 1],
  ];
  const order = await shop.place(lines, { note, fulfilment: 'delivery', deliveryAddress: '9 Elm Street, Portland' });
  await shop.act(order, 'accept', { remove: order.lines.map(line => ({ lineId: line.id, qty: 1 })) });
  await shop.act(order, 'notes', { text: 'Always pays late' });
  const printedPages = await catchPrinting(page);
  await open(`orders/${order.id}`);
  await orderPages(page).fromMenu('Packing slip');

  await expect(page.locator('iframe')).toHaveAttribute('data-printed', 'Order #1001');
  expect(await printedPages()).toEqual([expect.stringContaining('2 <b>Rye</b> & co')]);
  const slip = page.frameLocator('iframe').locator('body');
  await expect(slip.locator('td td')).toHaveText(['2', '<b>Rye</b> & co']);
  for (const text of ['Corner Pantry', 'Sample Buyer', '9 Elm Street, Portland', note, 'Collect $20.00'])
    await expect(slip).toContainText(text);
  await expect(slip).not.toContainText('Always pays late');
  // The server's content security policy lets the slip's own styles through.
  await expect(slip.locator('header')).toHaveCSS('display', 'flex');
});
