import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCommand, startCommand } from '../server/testing/process';
import { openShop, signIn } from '../server/testing/shop';
import { expect, openApp, test } from './fixtures';
import { orderPages } from './orderPages';
import { tillOn } from './till';

test('after a restore a phone starts afresh, and its queued sale is recorded', async ({ page, context }) => {
  const folder = mkdtempSync(join(tmpdir(), 'storefront-e2e-'));
  const serve = (data: string, port = '0') => startCommand(['serve', '--port', port, '--data', join(folder, data), '--no-rate-limit']);
  let server = await serve('first');
  try {
    const shop = await openShop(server);
    const honey = await shop.addProduct({ name: 'Honey' });
    const order = await shop.place([[honey, 1]]);
    await runCommand(['backup', join(folder, 'backup'), '--data', join(folder, 'first')]);

    await shop.addProduct({ name: 'Jam' });
    await shop.seller.patch(`${shop.path}/products/${honey.id}`, { price: 500 });
    for (const text of ['One', 'Two', 'Three']) await shop.act(order, 'notes', { text });
    await openApp(page, server, shop.seller.email, 'orders');
    const [orders, till] = [orderPages(page), tillOn(page)];
    await orders.step(order, 'Accept').click();
    await expect(orders.card(order)).toBeHidden();
    await page.getByTestId('tab-Pos').click();
    await till.sellForCash('Honey');
    await till.nextSale();
    await context.setOffline(true);
    await server.stop();
    await till.sellForCash('Jam');
    await till.nextSale();

    await runCommand(['restore', join(folder, 'backup'), '--data', join(folder, 'second')]);
    server = await serve('second', new URL(server.url).port);
    await context.setOffline(false);
    await page.getByLabel('E-mail address').fill(shop.seller.email);
    await page.getByRole('button', { name: 'Send code' }).click();
    await page.getByLabel('Six-digit code').fill(await server.codeFor(shop.seller.email));

    await page.getByTestId('tab-Pos').click();
    await expect(till.tile('Honey')).toHaveAccessibleName(/^Honey, \$10\.00/);
    await expect(till.tile('Jam')).toBeHidden();
    const seller = await signIn(server, shop.seller.email);
    await expect
      .poll(async () => (await seller.get(`${shop.path}/orders?tab=done`)).items)
      .toMatchObject([{ total: 1000, lines: [{ name: 'Jam' }], attention: [{ code: 'item_deleted' }] }]);

    // The order is back at a lower version than the phone has seen, and still moves.
    await page.getByTestId('tab-Orders').click();
    await orders.tab('New').click();
    await expect(orders.card(order)).toBeVisible();
    await seller.post(`/orders/${order.id}/accept`);
    await expect(orders.card(order)).toBeHidden();
  } finally {
    await server.stop();
    rmSync(folder, { recursive: true });
  }
});
