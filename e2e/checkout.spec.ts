import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { startCommand } from '../server/testing/process';
import { openShop } from '../server/testing/shop';
import { accessFaults } from './controls';
import { expect, test } from './fixtures';

const cardOrder = async shop => shop.place([[await shop.addProduct({ price: 1275 }), 2]], { paymentMethod: 'card' });

async function expectSound(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    expect(await accessFaults(page)).toEqual([]);
  }
  expect(await page.evaluate(() => document.documentElement.scrollWidth <= innerWidth)).toBe(true);
}

test('a buyer pays on the test gateway, whose pages keep names as text and hold at 320 px', async ({ page, site }) => {
  const name = `<img src=x> & "Sons" ${'W'.repeat(90)}`;
  const shop = await openShop(site, { name });
  const order = await cardOrder(shop);
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(order.checkoutUrl);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(`${name} · Order #${order.number}`);
  await expect(page.getByRole('main')).toContainText(/no money moves.*\$25\.50/s);
  await expectSound(page);

  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await expect(page.getByRole('main')).toContainText(/no money moves.*The shop has your order/s);
  await expectSound(page);
  expect(await shop.reload(order)).toMatchObject({ paymentStatus: 'paid' });
});

test('a decline stands when the buyer comes back, and a wrong link says so', async ({ page, shop }) => {
  const order = await cardOrder(shop);
  await page.goto(order.checkoutUrl);
  await page.getByRole('button', { name: 'Decline' }).click();
  await expect(page.getByRole('status')).toContainText('Nothing was charged');
  await page.goto(order.checkoutUrl);
  await expect(page.getByRole('status')).toContainText('Declined');
  await expect(page.getByRole('button')).toHaveCount(0);

  await page.goto(`${order.checkoutUrl}0`);
  await expect(page.getByRole('status')).toContainText('That payment was not found');
});

/** A stand-in for the imaginary processor of the manual, with one charge. */
async function startProcessor() {
  const charge = { id: 'ch_1', state: 'open', amount: 0, returnUrl: '' };
  const refunds = [];
  const server = createServer(async (request, response) => {
    const body = await text(request);
    const route = `${request.method} ${request.url.split('/')[1]}`;
    if (route === 'GET pay') return response.setHeader('content-type', 'text/html').end('<form method="post"><button>Pay</button></form>');
    if (route === 'POST pay') return response.writeHead(303, { location: Object.assign(charge, { state: 'captured' }).returnUrl }).end();
    if (route === 'PUT charges') Object.assign(charge, JSON.parse(body), { pageUrl: `${url}/pay` });
    if (route === 'POST refunds') refunds.push(JSON.parse(body));
    response.end(JSON.stringify(route.endsWith('charges') ? charge : { state: 'succeeded' }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return { url, refunds, stop: () => server.close().closeAllConnections() };
}

test("the manual's gateway module takes a payment, a refund and a payout account", async ({ page }) => {
  const folder = mkdtempSync(join(tmpdir(), 'storefront-gateway-'));
  const gateway = join(folder, 'gateway.mjs');
  writeFileSync(gateway, /```js\n(.*?)```/s.exec(readFileSync('docs/payments.md', 'utf8'))[1]);
  const processor = await startProcessor();
  const site = await startCommand(['serve', '--port', '0', '--data', folder], { PAYMENT_GATEWAY: gateway, PROCESSOR_URL: processor.url });
  try {
    const shop = await openShop(site);
    const order = await cardOrder(shop);
    await page.goto(order.checkoutUrl);
    await shop.buyer.post('/payments/webhook', { reference: order.paymentRef });
    await page.goto(`${order.checkoutUrl}/return`);
    await expect(page.getByRole('status')).toContainText('Not confirmed yet');
    await expectSound(page);

    await page.getByRole('link', { name: 'Go to the payment page' }).click();
    await page.getByRole('button', { name: 'Pay' }).click();
    await expect(page.getByRole('status')).toContainText('The shop has your order');

    await shop.act(order, 'reject', { reason: 'Sold out' });
    await expect.poll(async () => (await shop.reload(order)).paymentStatus).toBe('refunded');
    expect(processor.refunds).toEqual([{ charge: 'ch_1', amount: 2550 }]);
    expect((await shop.seller.put(`${shop.path}/payout`, { holder: 'Corner Pantry', number: '12345678' })).account.masked).toBe(
      '•••• 5678'
    );
  } finally {
    await site.stop();
    processor.stop();
    rmSync(folder, { recursive: true });
  }
});
