import { expect, test } from './fixtures';

test('the pick list adds up the accepted orders, follows them, and leads to each @tablet', async ({ page, shop, open }) => {
  const [loaf, honey] = [await shop.addProduct(), await shop.addProduct({ name: 'Wild honey', sku: 'HN-1' })];
  const first = await shop.place([[loaf, 2]]);
  const second = await shop.place([
    [loaf, 3],
    [honey, 1],
  ]);
  await open('orders/pick-list');
  await expect(page.getByText('Nothing to pick')).toBeVisible();

  for (const order of [first, second]) await shop.act(order, 'accept');
  await expect(page.getByText('6 items for 2 accepted orders')).toBeVisible();
  await expect(page.getByTestId('pick-item')).toHaveText(['5Sourdough loaf#1001 × 2#1002 × 3', '1Wild honeyHN-1#1002 × 1']);
  await shop.act(second, 'ready');
  await expect(page.getByText('2 items for 1 accepted order')).toBeVisible();
  await page.getByRole('button', { name: '#1001 × 2' }).click();
  await expect(page.getByRole('heading', { name: 'Order #1001' })).toBeVisible();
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
  await page.addInitScript(() => {
    const frameWindow = Object.getOwnPropertyDescriptor(HTMLIFrameElement.prototype, 'contentWindow').get;
    Object.defineProperty(HTMLIFrameElement.prototype, 'contentWindow', {
      get() {
        const frame = frameWindow.call(this);
        return Object.assign(frame, { print: () => (this.dataset.printed = frame.document.title) });
      },
    });
  });
  await open(`orders/${order.id}`);
  await page.getByRole('button', { name: 'Packing slip' }).click();

  await expect(page.locator('iframe')).toHaveAttribute('data-printed', 'Order #1001');
  const slip = page.frameLocator('iframe').locator('body');
  await expect(slip.locator('td')).toHaveText(['2', '<b>Rye</b> & co']);
  for (const text of ['Corner Pantry', 'Sample Buyer', '9 Elm Street, Portland', note, 'Collect $20.00'])
    await expect(slip).toContainText(text);
  await expect(slip).not.toContainText('Always pays late');
  // The server's content security policy lets the slip's own styles through.
  await expect(slip.locator('header')).toHaveCSS('display', 'flex');
});
