import { button } from './controls';
import { expect, test } from './fixtures';
import { orderPages, walk } from './orderPages';

test('a list whose last row went while it was covered shows the next one', async ({ page, shop, open }) => {
  const { card, inDetail, openDetail } = orderPages(page);
  const errors = [];
  page.on('pageerror', error => errors.push(error));
  const loaf = await shop.addProduct();
  await shop.addCoupon();
  const order = await shop.place([[loaf, 1]]);
  await open('orders');
  await openDetail(order);
  await inDetail('Accept').click();
  await expect(inDetail('Mark ready')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('No new orders')).toBeVisible();
  await expect(card(await shop.place([[loaf, 1]]))).toBeInViewport();

  for (const [screen, row, kind, addAnother] of [
    ['coupons', /SAVE/, 'coupon', () => shop.addCoupon({ code: 'ANOTHER' })],
    ['catalog', /Sourdough/, 'product', () => shop.addProduct({ name: 'ANOTHER' })],
  ] as const) {
    await page.goto(new URL(screen, page.url()).href);
    await button(page, row).click();
    await button(page, `Delete ${kind}`).click();
    await button(page, 'Delete').click();
    await expect(page.getByText(`No ${kind}s yet`)).toBeVisible();
    await addAnother();
    await expect(button(page, /ANOTHER/)).toBeInViewport();
  }
  expect(errors).toEqual([]);
});

test('each list keeps its place while one of its rows is open', async ({ page, shop, open }) => {
  for (let number = 10; number < 40; number++) {
    const name = `Row${number}`;
    const [product] = await Promise.all([shop.addProduct({ name }), shop.addCoupon({ code: name })]);
    await shop.seller.post(`${shop.path}/orders`, shop.orderBody([[product, 1]], { customer: { name } }));
  }
  await open('orders');

  for (const screen of ['orders', 'catalog', 'coupons', 'customers']) {
    await page.goto(new URL(screen, page.url()).href);
    await expect(button(page, /Row\d\d/i).first()).toBeVisible();
    const row = button(page, /Row38/i);
    await page.mouse.move(195, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(row).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass({ intervals: [0] });
    await expect(button(page, /Row10/i)).not.toBeInViewport();
    // A trial click waits until the row has stopped moving.
    await row.click({ trial: true });
    const { y } = await row.boundingBox();
    const address = page.url();
    await row.click();
    await expect(page).not.toHaveURL(address);
    await expect(row).toBeHidden();
    await page.goBack();
    await expect.poll(async () => (await row.boundingBox())?.y, screen).toBeCloseTo(y, -1);
  }
});

test('a card shows the whole note, the street and the first items, and an order that another phone takes leaves the selection', async ({
  page,
  shop,
  open,
}) => {
  const { card } = orderPages(page);
  const loaf = await shop.addProduct({ stock: 100 });
  const note = `${'Please ring twice and leave it with the neighbour if nobody is in. '.repeat(2)}NUT ALLERGY`;
  const lines = await Promise.all([1, 2, 3, 4, 5, 6].map(async qty => [await shop.addProduct({ name: `Jam ${qty}` }), qty]));
  const long = await shop.place(lines, { note, fulfilment: 'delivery', deliveryAddress: '9 Elm Street' });
  const others = [await shop.place([[loaf, 1]]), await shop.place([[loaf, 1]])];
  await open('orders');
  await expect(card(long)).toContainText(/9 Elm Street.*3\s×\sJam 3\+3 more/);
  const isWhole = await card(long)
    .getByText(note)
    .evaluate(text => text.scrollHeight <= text.clientHeight && text.scrollWidth <= text.clientWidth);
  expect(isWhole).toBe(true);

  await button(page, 'Select orders').click();
  await button(page, 'Select all').click();
  await expect(button(page, 'Accept 3')).toBeVisible();
  await shop.act(others[0], 'accept');
  await expect(button(page, 'Accept 2')).toBeVisible();
  await shop.act(others[0], 'undo');
  await expect(card(others[0]).getByRole('checkbox')).not.toBeChecked();
  await expect(button(page, 'Accept 2')).toBeVisible();
});

test('a list draws its rows while it is still being scrolled', async ({ page, shop, open }) => {
  const loaf = await shop.addProduct();
  const orders = [];
  while (orders.length < 20) orders.push(await shop.place([[loaf, 1]]));
  await open('orders');
  const { card } = orderPages(page);

  // It keeps moving, with never a pause that counts as the end of the scroll.
  await card(orders[0]).evaluate((list: HTMLElement) => {
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    let frames = 0;
    const move = () => {
      list.scrollTop = frames < 50 ? 40 * ++frames : 2000 - 20 * (++frames % 2);
      requestAnimationFrame(move);
    };
    move();
  });
  await expect(card(orders[14])).toBeInViewport();
});

test('In progress shows three whole deliveries and one pick list, and its Undo lies over no button @tablet', async ({
  page,
  shop,
  open,
}) => {
  const { card, step, toast } = orderPages(page);
  const lines = await Promise.all(
    ['Rye', 'Jam'].map(async name => [await shop.addProduct({ name, shippable: true, weightGrams: 500 }), 1])
  );
  const inMinutes = minutes => ({ wantedAt: new Date(Date.now() + minutes * 60_000).toISOString() });
  const delivery = { fulfilment: 'delivery', deliveryAddress: '5 Elm Street', deliveryLat: 45.53, deliveryLng: -122.66 };
  const orders = await Promise.all(
    [-9, -8, -7].map(minutes => walk(shop, shop.place(lines, { ...delivery, ...inMinutes(minutes) }), 'accept'))
  );
  const pickup = await walk(shop, shop.place(lines), 'accept');
  await open('orders?tab=in_progress');
  for (const order of orders) await expect(step(order, 'Request delivery')).toBeInViewport({ ratio: 1 });
  await expect(card(orders[0])).not.toContainText('Accepted');
  await expect(page.getByText('Pick list')).toHaveCount(1);

  await step(pickup, 'Mark ready').click();
  await toast.getByRole('button', { name: 'Undo' }).click({ trial: true });
  const [{ y, height }, tabs] = [await toast.boundingBox(), await page.getByRole('tab', { name: /^In progress/ }).boundingBox()];
  expect(y + height).toBeLessThanOrEqual(tabs.y);
  await button(page, 'Pause online orders').click();
  await page.getByRole('radio', { name: '1 hour' }).click();
  await button(page, 'Pause orders').click();
  await expect(page.getByText('Online orders are paused until').last()).toBeVisible();
  expect((Date.parse((await shop.seller.get(shop.path)).pausedUntil) - Date.now()) / 3_600_000).toBeCloseTo(1, 1);
});

test('a note of 2,000 characters leaves Accept in view, and is whole in the order', async ({ page, shop, open }) => {
  const { card, step, openDetail, detail } = orderPages(page);
  const cakes = await Promise.all([1, 2, 3, 4].map(size => shop.addProduct({ name: `Cake ${size}` })));
  const lines = cakes.map(cake => ({ productId: cake.id, qty: 1, note: 'Happy birthday '.repeat(13) }));
  const order = await shop.place([], { lines, note: `${'Ring twice. '.repeat(166)}NO NUTS!` });
  await open('orders');
  await expect(step(order, 'Accept')).toBeInViewport({ ratio: 1 });
  await expect(card(order)).toContainText('read the whole note');
  await openDetail(order);
  await expect(detail).toContainText(order.note);
});
